"""The entry point of the algorithm."""

import math
from collections.abc import Callable

import numpy as np

from runeline.matching.alternatives import find_alternatives
from runeline.matching.candidates import GOOD_DISTORTION, HIT_DISTORTION, MAX_DISTORTION
from runeline.matching.network import PathNetwork
from runeline.matching.pipeline import SearchPass, SearchQuery, match_outline
from runeline.matching.projection import METRES_PER_DEGREE
from runeline.matching.refinement import Round
from runeline.matching.results import SearchResult
from runeline.motifs.outlines import PRESET_OUTLINES

__all__ = ["SearchQuery", "compile_kernels", "find_routes"]

PASSES = (
    SearchPass(
        size_ratios=(0.94, 1.0, 1.06, 1.12),
        placement_count=240,
        rounds=(Round(30, 2), Round(15, 8), Round(5, 32)),
    ),
    # Where streets are sparse, other sizes find more than a deeper look at the same ones.
    SearchPass(
        size_ratios=(0.88, 0.91, 0.97, 1.03, 1.09, 1.15),
        placement_count=400,
        rounds=(Round(40, 3), Round(20, 12), Round(6, 50)),
        cluster_ratio=0.7,
        distortion_range=(GOOD_DISTORTION, math.inf),
    ),
    # A last effort where a little less distortion decides whether the shape reads.
    SearchPass(
        size_ratios=(0.925, 0.955, 0.985, 1.015, 1.045, 1.075),
        placement_count=400,
        rounds=(Round(30, 4), Round(15, 24), Round(5, 100)),
        cluster_ratio=0.6,
        distortion_range=(HIT_DISTORTION - 0.3, MAX_DISTORTION),
    ),
)


def find_routes(
    query: SearchQuery,
    load_network: Callable[[float], PathNetwork],
    check_cancelled: Callable[[], None],
) -> SearchResult:
    """Return the suggestions for query, or alternatives if there are none.

    load_network returns at least the segments within a radius in metres of the start.
    check_cancelled is called between the many short steps, and raises to end the search.
    """
    suggestions = match_outline(query, load_network(query.radius_m), PASSES, check_cancelled)
    alternatives = [] if suggestions else find_alternatives(query, load_network, check_cancelled)
    return SearchResult(suggestions, alternatives)


def compile_kernels() -> None:
    """Search a small street grid, so that the first job finds every kernel compiled."""
    side, block_m = 16, 50
    nodes = np.arange(side * side, dtype=np.int32).reshape(side, side)
    pairs = [(nodes[:-1], nodes[1:]), (nodes[:, :-1], nodes[:, 1:])]
    segments = np.concatenate([np.stack(pair, axis=-1).reshape(-1, 2) for pair in pairs])
    coordinates = np.stack(np.divmod(nodes.ravel(), side), axis=-1) * block_m / METRES_PER_DEGREE
    network = PathNetwork(coordinates, segments, np.zeros(len(segments), np.uint8))
    query = SearchQuery(0.0, 0.0, "arrow", PRESET_OUTLINES["arrow"], 2.0)
    match_outline(
        query, network, (SearchPass((1.0,), 20, (Round(3, 2), Round(2, 8))),), lambda: None
    )
