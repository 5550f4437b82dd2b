"""Evaluates a walk: its likeness, its distance, and how pleasant it is to run."""

import cmath
import math
from dataclasses import dataclass

import numpy as np

from runeline.arrays import BoolArray, FloatArray, PointArray
from runeline.matching.extent import MAX_START_DISTANCE_M
from runeline.matching.graph import Graph, Walk
from runeline.matching.kernels import compile_kernel, compute_dot, square_norm
from runeline.matching.network import SegmentFlag
from runeline.matching.polylines import (
    count_longest_run,
    is_simple_polyline,
    mark_close_samples,
    resample_polyline,
)
from runeline.matching.preferences import WAY_COSTS
from runeline.matching.similarity import Similarity, SimilarityMeter
from runeline.matching.template import Template, compute_tilt

# Limits of any suggestion.
MIN_SCORE = 55
MAX_DISTORTION = 7.8
MAX_WORST_DISTORTION = 8.2
MAX_DEVIATION_PCT = 14.5
MAX_RETRACE_FRACTION = 0.0175
# Limits of a hit: a route that reads as the shape at a glance and is on distance.
HIT_DISTORTION = 7.0
HIT_DEVIATION_PCT = 4.8
# Above this the likeness is marginal, and counts for more against comfort.
GOOD_DISTORTION = 6.4

SAMPLE_COUNT = 400
# The two pavements of a narrow street count as the same line.
SAME_LINE_DISTANCE_M = 12.0

# Weights, in points of distortion.
MARGINAL_DISTORTION_COST = 1.5
SCORE_POINT_COST = 0.04
DEVIATION_PCT_COST = 0.06
OFF_TARGET_PCT_COST = 0.5
TURNS_PER_KM_COST = 0.05
CONTACT_PCT_COST = 0.2
UNUSABLE_COST = 3.0


@dataclass(frozen=True)
class Candidate:
    walk: Walk
    # SAMPLE_COUNT points at equal arc length.
    samples: PointArray
    similarity: Similarity
    length_m: float
    deviation_pct: float
    # The step of the walk at which the runner starts.
    start_step: int
    start_distance_m: float
    # Compass bearing of the shape's up direction, from -180 to 180.
    tilt_degrees: float
    # Whether it starts near enough and retraces no more than the outline does.
    is_usable: bool
    # Lower is better.
    cost: float

    @property
    def is_valid(self) -> bool:
        return (
            self.is_usable
            and self.similarity.score >= MIN_SCORE
            and self.similarity.distortion <= MAX_DISTORTION
            and self.deviation_pct <= MAX_DEVIATION_PCT
        )

    @property
    def is_hit(self) -> bool:
        return (
            self.is_valid
            and self.similarity.distortion <= HIT_DISTORTION
            and self.deviation_pct <= HIT_DEVIATION_PCT
        )


class Evaluator:
    """Evaluates walks on one graph against one outline and target distance."""

    def __init__(self, graph: Graph, template: Template, target_m: float) -> None:
        self._graph = graph
        self._template = template
        self._target_m = target_m
        self._meter = SimilarityMeter(template)

    def evaluate_walk(self, walk: Walk, max_cost: float = math.inf) -> Candidate | None:
        """Return the candidate, or None as soon as its cost is known to reach max_cost."""
        template = self._template
        points = self._graph.points[walk.nodes]
        similarity = self._meter.measure_route(points)
        length_m, way_cost, turning = summarise_walk(self._graph, walk, WAY_COSTS)
        deviation_pct = abs(length_m / self._target_m - 1) * 100
        cost = (
            similarity.distortion
            + MARGINAL_DISTORTION_COST * max(0.0, similarity.distortion - GOOD_DISTORTION)
            + SCORE_POINT_COST * (100 - similarity.score)
            + DEVIATION_PCT_COST * deviation_pct
            + OFF_TARGET_PCT_COST * max(0.0, deviation_pct - HIT_DEVIATION_PCT)
            + 100 * way_cost / length_m
            + TURNS_PER_KM_COST * 1000 * turning / length_m
        )
        if not cost < max_cost:
            return None

        samples = resample_polyline(points, SAMPLE_COUNT, template.is_closed, 0.0)
        is_retraced = mark_retraced_samples(samples, length_m)
        retrace_fraction = count_longest_run(is_retraced) / SAMPLE_COUNT
        contact_fraction = np.count_nonzero(is_retraced) / SAMPLE_COUNT
        start_step = find_start_step(self._graph, walk, template.is_closed)
        start_distance_m = abs(complex(points[start_step]))
        is_usable = (
            retrace_fraction <= max(MAX_RETRACE_FRACTION, template.retrace_fraction)
            and start_distance_m <= MAX_START_DISTANCE_M
        )
        cost += CONTACT_PCT_COST * 100 * max(0.0, contact_fraction - template.retrace_fraction)
        cost += 0.0 if is_usable else UNUSABLE_COST
        if not cost < max_cost:
            return None
        return Candidate(
            walk=walk,
            samples=samples,
            similarity=similarity,
            length_m=length_m,
            deviation_pct=deviation_pct,
            start_step=start_step,
            start_distance_m=start_distance_m,
            tilt_degrees=compute_tilt(cmath.phase(similarity.placement.factor), template),
            is_usable=is_usable,
            cost=cost,
        )

    def is_presentable(self, candidate: Candidate) -> bool:
        """Run the checks that are too slow for every walk.

        A route may touch or cross itself, at a bridge for example, only if the outline does. A
        marginal route must keep its likeness wherever sampling starts.
        """
        points = self._graph.points[candidate.walk.nodes]
        if self._template.is_simple and not is_simple_polyline(points):
            return False
        return (
            candidate.similarity.distortion <= HIT_DISTORTION
            or self._meter.measure_worst_distortion(points) <= MAX_WORST_DISTORTION
        )


def mark_retraced_samples(samples: PointArray, length_m: float) -> BoolArray:
    """Mark where the route touches, crosses or runs along another part of itself."""
    spacing_m = length_m / len(samples)
    tolerance_m = max(SAME_LINE_DISTANCE_M, 0.6 * spacing_m)
    min_gap = math.ceil(3 * tolerance_m / spacing_m)
    return mark_close_samples(samples, samples, tolerance_m, min_gap)


def find_start_step(graph: Graph, walk: Walk, is_closed: bool) -> int:
    """Return the step nearest the pin: any of a loop, or an end of an open walk."""
    points = graph.points[walk.nodes]
    if is_closed:
        return int((points.real**2 + points.imag**2).argmin())
    is_reversible = not (graph.flags[walk.edges[1:]] & SegmentFlag.ONE_WAY.value).any()
    return len(points) - 1 if is_reversible and abs(points[-1]) < abs(points[0]) else 0


@compile_kernel
def summarise_walk(graph: Graph, walk: Walk, way_costs: FloatArray) -> tuple[float, float, float]:
    """Return the length, the way cost times length, and the turning in right angles."""
    points, nodes = graph.points, walk.nodes
    length_m = way_cost = turning = 0.0
    heading = 0j
    for step in range(1, len(nodes)):
        vector = points[nodes[step]] - points[nodes[step - 1]]
        step_m = math.sqrt(square_norm(vector))
        length_m += step_m
        way_cost += step_m * way_costs[graph.flags[walk.edges[step]]]
        direction = vector * (1 / (step_m + 1e-9))
        turning += 1 - compute_dot(heading, direction)
        heading = direction
    return length_m, way_cost, turning
