"""Rasters that say how well the streets near each cell follow each direction."""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from runeline.arrays import ByteArray
from runeline.matching.graph import Graph
from runeline.matching.kernels import compile_kernel

DIRECTION_COUNT = 12
MAX_COST = 255
# Cost of a street at right angles to the direction, and of one a tenth of the drawing away.
PERPENDICULAR_COST = 100.0
TENTH_DISTANCE_COST = 300.0


class CostField(NamedTuple):
    # Shape (DIRECTION_COUNT, side, side), indexed by direction, row and column. The start is at
    # the middle cell.
    costs: ByteArray
    cell_m: float


def build_cost_field(graph: Graph, radius_m: float, cell_m: float, size_m: float) -> CostField:
    """Return the least angle cost plus squared distance cost over all streets, for each cell."""
    side = 2 * math.ceil(radius_m / cell_m) + 1
    street_directions = rasterise_streets(graph, side, cell_m)

    directions = np.arange(DIRECTION_COUNT)
    gaps = np.abs(directions[:, None] - directions)
    angle_costs = (
        np.minimum(gaps, DIRECTION_COUNT - gaps) * 2 * PERPENDICULAR_COST / DIRECTION_COUNT
    )
    has_direction = (np.arange(1 << DIRECTION_COUNT)[:, None] >> directions) & 1 == 1
    costs_by_mask = np.where(has_direction, angle_costs[:, None], MAX_COST).min(axis=2)
    costs = costs_by_mask.astype(np.uint8).take(street_directions, axis=1)

    cell_cost = TENTH_DISTANCE_COST * (10 * cell_m / size_m) ** 2
    for stride in (1, side):
        costs = spread_costs(costs.ravel(), stride, cell_cost).reshape(costs.shape)
    return CostField(costs, cell_m)


@compile_kernel
def rasterise_streets(graph: Graph, side: int, cell_m: float) -> NDArray[np.uint16]:
    """Return, for each cell, one bit for each direction in which a street crosses it."""
    points, first_edges, targets, _, _ = graph
    masks = np.zeros((side, side), np.uint16)
    middle = complex(side / 2, side / 2)
    for node in range(len(points)):
        for edge in range(first_edges[node], first_edges[node + 1]):
            if targets[edge] < node:
                continue
            start = points[node] / cell_m + middle
            vector = (points[targets[edge]] - points[node]) / cell_m
            angle = math.atan2(vector.imag, vector.real)
            bit = 1 << (round(angle / math.pi * DIRECTION_COUNT) % DIRECTION_COUNT)
            step_count = int(1.5 * abs(vector)) + 1
            for step in range(step_count):
                point = start + vector * ((step + 0.5) / step_count)
                if 0 <= point.real < side and 0 <= point.imag < side:
                    masks[int(point.imag), int(point.real)] |= bit
    return masks


@compile_kernel
def spread_costs(costs: ByteArray, stride: int, cell_cost: float) -> ByteArray:
    """One axis of a squared distance transform, on the flattened rasters.

    Costs leak across the raster's borders, which lie beyond every placement.
    """
    spread = costs.copy()
    for distance in range(1, int(math.sqrt(MAX_COST / cell_cost)) + 1):
        extra_cost = np.uint16(cell_cost * distance * distance)
        shift = distance * stride
        for source, target in ((costs[shift:], spread[:-shift]), (costs[:-shift], spread[shift:])):
            for index in range(len(source)):
                target[index] = min(target[index], source[index] + extra_cost)
    return spread
