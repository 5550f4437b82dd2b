"""Judges a walk: its likeness, its distance, and how pleasant it is to run."""

import cmath
import math
from dataclasses import dataclass

import numpy as np

from runeline.arrays import FloatArray, PointArray
from runeline.matching.extent import MAX_START_DISTANCE_M
from runeline.matching.graph import Graph
from runeline.matching.kernels import compile_kernel, compute_dot, square_norm
from runeline.matching.polylines import count_longest_run, mark_close_samples, resample_polyline
from runeline.matching.preferences import WAY_COSTS
from runeline.matching.routing import Walk
from runeline.matching.similarity import Similarity, SimilarityMeter
from runeline.matching.template import Template

# Limits of any suggestion.
MIN_SCORE = 55
MAX_DISTORTION = 8.2
MAX_DEVIATION_PCT = 14.5
MAX_RETRACE_FRACTION = 0.0175
# Limits of a route that reads as the shape at a glance and is on distance.
CLEAR_DISTORTION = 7.0
ON_TARGET_DEVIATION_PCT = 4.8

SAMPLE_COUNT = 400
# Two pavements of one street count as the same line.
SAME_LINE_DISTANCE_M = 12.0

# Exchange rates into points of distortion.
SCORE_POINT_COST = 0.02
DEVIATION_PCT_COST = 0.1
OFF_TARGET_PCT_COST = 0.25
TURNS_PER_KM_COST = 0.04
RETRACE_PCT_COST = 0.15
INVALID_COST = 2.0


@dataclass(frozen=True)
class Candidate:
    walk: Walk
    # SAMPLE_COUNT points at equal arc length.
    samples: PointArray
    similarity: Similarity
    length_m: float
    deviation_pct: float
    start_distance_m: float
    # Compass bearing of the shape's up direction nearest to north, from -180 to 180.
    tilt_degrees: float
    is_valid: bool
    # Lower is better.
    cost: float

    @property
    def is_hit(self) -> bool:
        return (
            self.similarity.distortion <= CLEAR_DISTORTION
            and self.deviation_pct <= ON_TARGET_DEVIATION_PCT
        )


class Judge:
    def __init__(self, template: Template, target_m: float) -> None:
        self._template = template
        self._target_m = target_m
        self._meter = SimilarityMeter(template)
        self._max_retrace_fraction = max(MAX_RETRACE_FRACTION, template.retrace_fraction)

    def judge_walk(self, graph: Graph, walk: Walk) -> Candidate:
        template = self._template
        points = graph.points[walk.nodes]
        similarity = self._meter.measure_route(points)
        length_m, way_cost, turning, nearest_m = summarise_walk(graph, walk, WAY_COSTS)
        deviation_pct = abs(length_m / self._target_m - 1) * 100
        start_distance_m = nearest_m if template.is_closed else abs(points[0])

        samples = resample_polyline(points, SAMPLE_COUNT, template.is_closed, 0.0)
        spacing_m = length_m / SAMPLE_COUNT
        tolerance_m = max(SAME_LINE_DISTANCE_M, 0.6 * spacing_m)
        min_gap = math.ceil(3 * tolerance_m / spacing_m)
        is_retraced = mark_close_samples(samples, samples, tolerance_m, min_gap)
        retrace_fraction = count_longest_run(is_retraced) / SAMPLE_COUNT

        is_runnable = (
            retrace_fraction <= self._max_retrace_fraction
            and start_distance_m <= MAX_START_DISTANCE_M
        )
        cost = (
            similarity.distortion
            + SCORE_POINT_COST * (100 - similarity.score)
            + DEVIATION_PCT_COST * deviation_pct
            + OFF_TARGET_PCT_COST * max(0.0, deviation_pct - ON_TARGET_DEVIATION_PCT)
            + 100 * way_cost / length_m
            + TURNS_PER_KM_COST * 1000 * turning / length_m
            + RETRACE_PCT_COST * 100 * max(0.0, retrace_fraction - template.retrace_fraction)
            + (0.0 if is_runnable else INVALID_COST)
        )
        is_valid = (
            is_runnable
            and similarity.score >= MIN_SCORE
            and similarity.distortion <= MAX_DISTORTION
            and deviation_pct <= MAX_DEVIATION_PCT
        )
        tilt_degrees = compute_tilt(cmath.phase(similarity.placement.factor), template)
        return Candidate(
            walk,
            samples,
            similarity,
            length_m,
            deviation_pct,
            start_distance_m,
            float(tilt_degrees),
            is_valid,
            cost,
        )


def compute_tilt(angle: float | FloatArray, template: Template) -> float | FloatArray:
    """Convert an anticlockwise rotation in radians to the equivalent bearing nearest to north."""
    period = 360 / template.symmetry_order
    return (-angle * 180 / np.pi + period / 2) % period - period / 2


@compile_kernel
def summarise_walk(
    graph: Graph, walk: Walk, way_costs: FloatArray
) -> tuple[float, float, float, float]:
    """Return length, way cost times length, turning in right angles, and distance to the start."""
    points, nodes = graph.points, walk.nodes
    length_m = way_cost = turning = 0.0
    squared_nearest = square_norm(points[nodes[0]])
    heading = 0j
    for step in range(1, len(nodes)):
        vector = points[nodes[step]] - points[nodes[step - 1]]
        step_m = math.sqrt(square_norm(vector))
        length_m += step_m
        way_cost += step_m * way_costs[graph.flags[walk.edges[step]]]
        squared_nearest = min(squared_nearest, square_norm(points[nodes[step]]))
        direction = vector * (1 / (step_m + 1e-9))
        turning += 1 - compute_dot(heading, direction)
        heading = direction
    return length_m, way_cost, turning, math.sqrt(squared_nearest)
