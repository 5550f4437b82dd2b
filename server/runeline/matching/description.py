"""Turns a chosen candidate into the route that the runner gets."""

import numpy as np
import shapely

from runeline.arrays import FloatArray, PointArray
from runeline.matching.candidates import Candidate
from runeline.matching.graph import Graph
from runeline.matching.network import SegmentFlag
from runeline.matching.results import Route

COORDINATE_DECIMALS = 6
# A turn is a change of direction that remains after wiggles of this size are smoothed away.
TURN_TOLERANCE_M = 8.0
MIN_TURN_DEGREES = 45.0


def describe_route(
    candidate: Candidate, streets: Graph, coordinates: FloatArray, is_closed: bool
) -> Route:
    """coordinates holds [lon, lat] for each node of streets."""
    nodes, edges, start = candidate.walk.nodes, candidate.walk.edges[1:], candidate.start_step
    if is_closed:
        nodes = np.concatenate([nodes[start:-1], nodes[: start + 1]])
    elif start > 0:
        nodes = nodes[::-1]

    def measure_flagged_m(flag: SegmentFlag) -> int:
        is_flagged = streets.flags[edges] & flag.value > 0
        return round(float(streets.lengths_m[edges][is_flagged].sum()))

    return Route(
        coordinates=coordinates[nodes].round(COORDINATE_DECIMALS),
        distance_km=round(candidate.length_m / 1000, 3),
        deviation_pct=round(candidate.deviation_pct, 2),
        score=round(candidate.similarity.score),
        upright_bearing=round(candidate.tilt_degrees % 360, 1) % 360,
        start_distance_m=round(candidate.start_distance_m),
        turn_count=count_turns(streets.points[nodes]),
        steps_m=measure_flagged_m(SegmentFlag.STEPS),
        tunnel_m=measure_flagged_m(SegmentFlag.TUNNEL),
        main_road_m=measure_flagged_m(SegmentFlag.MAIN_ROAD),
    )


def count_turns(points: PointArray) -> int:
    line = shapely.linestrings(points.real, points.imag)
    x, y = shapely.get_coordinates(
        shapely.simplify(line, TURN_TOLERANCE_M, preserve_topology=False)
    ).T
    vectors = np.diff(x + 1j * y)
    turn_degrees = np.abs(np.angle(vectors[1:] * vectors[:-1].conj(), deg=True))
    return int((turn_degrees >= MIN_TURN_DEGREES).sum())
