"""Routes the best placements on the thinned graph, to see which deserve refinement."""

from collections.abc import Callable

import numpy as np

from runeline.matching.candidates import MAX_DISTORTION, Candidate, Evaluator
from runeline.matching.placement import Placement, RankedPlacements
from runeline.matching.preferences import create_weights
from runeline.matching.selection import NEAR_START_DISTANCE_M, UPRIGHT_TILT_DEGREES, Category
from runeline.matching.template import Template, compute_tilt
from runeline.matching.tracing import Tracer

CATEGORY_SHARES = {Category.ANY: 0.6, Category.NEAR: 0.2, Category.UPRIGHT: 0.2}
# Refinement takes about this much distortion off a coarse route at most.
MAX_REFINEMENT_GAIN = 2.5


def screen_placements(
    placements: RankedPlacements,
    count: int,
    tracer: Tracer,
    evaluator: Evaluator,
    template: Template,
    check_cancelled: Callable[[], None],
) -> list[Candidate]:
    """Route count placements, the best of each category, and return the promising results."""
    factors, offsets, start_distances_m = placements
    is_unused = np.ones(len(factors), np.bool_)
    category_masks = {
        Category.ANY: is_unused.copy(),
        Category.NEAR: start_distances_m <= NEAR_START_DISTANCE_M,
        Category.UPRIGHT: np.abs(compute_tilt(np.angle(factors), template)) <= UPRIGHT_TILT_DEGREES,
    }
    coarse_routes = []
    for category, share in CATEGORY_SHARES.items():
        indices = np.flatnonzero(category_masks[category] & is_unused)[: round(count * share)]
        is_unused[indices] = False
        # The better the category's best route, the sooner the router gives up on the others.
        best_distortion = MAX_DISTORTION
        for index in indices.tolist():
            check_cancelled()
            placement = Placement(complex(factors[index]), complex(offsets[index]))
            walk = tracer.trace_thinned(placement, create_weights(best_distortion), index)
            coarse_route = None if walk is None else evaluator.evaluate_walk(walk)
            if (
                coarse_route
                and coarse_route.similarity.distortion < MAX_DISTORTION + MAX_REFINEMENT_GAIN
            ):
                coarse_routes.append(coarse_route)
                best_distortion = min(best_distortion, coarse_route.similarity.distortion)
    return coarse_routes
