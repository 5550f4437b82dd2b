"""Finds the positions, rotations and sizes at which an outline lies best on the streets."""

import math
from collections.abc import Callable
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from runeline.arrays import ByteArray, FloatArray, IndexArray, PointArray
from runeline.matching.cost_field import DIRECTION_COUNT, build_cost_field
from runeline.matching.extent import MAX_START_DISTANCE_M
from runeline.matching.graph import Graph
from runeline.matching.kernels import compile_kernel, square_norm
from runeline.matching.template import Template

CostSums = NDArray[np.uint16]

ROTATION_STEP_DEGREES = 5
CELLS_PER_SIZE = 48
MAX_CENTRE_RADIUS_CELLS = 96
VECTOR_LENGTH = 64
# The sums have 16 bits, so this must stay below 257.
MAX_SAMPLE_COUNT = 72
MAX_MEAN_COST = 130
MAX_PLACEMENT_COUNT = 20_000


class Placement(NamedTuple):
    """Maps an outline point p to the ground: factor * p + offset, in metres from the start."""

    factor: complex
    offset: complex


class RankedPlacements(NamedTuple):
    """Placements as parallel arrays, best first."""

    factors: PointArray
    offsets: PointArray
    start_distances_m: FloatArray


def rank_placements(
    graph: Graph, template: Template, sizes_m: FloatArray, check_cancelled: Callable[[], None]
) -> RankedPlacements:
    """Oriented chamfer matching: return the local minima of the outline's summed street cost."""
    stride = math.ceil(len(template.guide.points) / MAX_SAMPLE_COUNT)
    points, tangents = template.guide.points[::stride], template.guide.tangents[::stride]
    size_m = float(sizes_m.mean())
    reach_m = np.abs(points).max() * sizes_m.max()
    centre_radius_m = MAX_START_DISTANCE_M + reach_m
    cell_m = max(size_m / CELLS_PER_SIZE, centre_radius_m / MAX_CENTRE_RADIUS_CELLS)
    radius = math.ceil(2 * centre_radius_m / cell_m / VECTOR_LENGTH - 1e-9) * VECTOR_LENGTH // 2
    field = build_cost_field(graph, reach_m + (radius + 2) * cell_m, cell_m, size_m)

    rotation_count = round(360 / template.symmetry_order / ROTATION_STEP_DEGREES)
    angles = np.arange(rotation_count) * 2 * np.pi / template.symmetry_order / rotation_count
    factors = np.outer(np.exp(1j * angles), sizes_m).astype(np.complex128)
    sums = np.full((rotation_count, 2 * radius + 1, 2 * radius + 1), 0xFFFF, np.uint16)
    size_indices = np.zeros(sums.shape, np.uint8)
    side = field.costs.shape[1]
    cells = np.round(factors[:, :, None] * points / cell_m) + complex(side // 2, side // 2)
    turns = (np.angle(tangents) + angles[:, None, None]) / np.pi
    directions = np.round(turns * DIRECTION_COUNT) % DIRECTION_COUNT
    sample_cells = ((directions * side + cells.imag) * side + cells.real).astype(np.int32)
    for index in range(rotation_count):
        check_cancelled()
        sum_costs(field.costs, sample_cells[index], sums[index], size_indices[index])

    minima = find_local_minima(sums, MAX_MEAN_COST * len(points))
    minima = minima[np.argsort(sums.ravel()[minima], kind="stable")[:MAX_PLACEMENT_COUNT]]
    rotations, rows, columns = np.unravel_index(minima, sums.shape)
    factors = factors[rotations, size_indices.ravel()[minima]]
    offsets = ((columns - radius) + 1j * (rows - radius)) * cell_m
    start_points = np.ascontiguousarray(points if template.is_closed else template.outline[[0, -1]])
    distances_m = measure_start_distances(start_points, factors, offsets)
    is_reachable = distances_m <= MAX_START_DISTANCE_M
    return RankedPlacements(factors[is_reachable], offsets[is_reachable], distances_m[is_reachable])


@compile_kernel
def sum_costs(
    costs: ByteArray, sample_cells: IndexArray, best_sums: CostSums, size_indices: ByteArray
) -> None:
    """Store the best size's cost for each translation within a disc, at one rotation.

    sample_cells holds, for each size, the flat cell index of each sample at zero translation.
    Whole rows are summed at once, which compiles to vector instructions.
    """
    flat_costs = costs.ravel()
    radius = len(best_sums) // 2
    row_buffer = np.empty(len(best_sums), np.uint16)
    for row in range(-radius, radius + 1):
        # Whole vectors only: a scalar remainder would take as long as the rest of the row.
        half_vector_count = math.ceil(math.sqrt(radius * radius - row * row) / (VECTOR_LENGTH // 2))
        half_width = min(radius, half_vector_count * VECTOR_LENGTH // 2)
        row_sums = row_buffer[: 2 * half_width]
        best_row_sums = best_sums[row + radius, radius - half_width :]
        row_size_indices = size_indices[row + radius, radius - half_width :]
        for size_index in range(len(sample_cells)):
            row_sums[:] = 0
            row_offset = row * costs.shape[2] - half_width
            for cell in sample_cells[size_index]:
                sample_costs = flat_costs[cell + row_offset :]
                for column in range(len(row_sums)):
                    row_sums[column] += sample_costs[column]
            for column in range(len(row_sums)):
                is_better = row_sums[column] < best_row_sums[column]
                row_size_indices[column] = size_index if is_better else row_size_indices[column]
                best_row_sums[column] = min(best_row_sums[column], row_sums[column])


def find_local_minima(sums: CostSums, max_sum: int) -> NDArray[np.intp]:
    """Return the flat indices of the cells that no neighbour in rotation or position beats."""
    lowest = np.minimum(
        np.minimum(np.roll(sums, 1, axis=0), np.roll(sums, -1, axis=0)), sums
    ).ravel()
    for stride in (1, sums.shape[2]):
        lowest[stride:] = np.minimum(lowest[stride:], lowest[:-stride])
        lowest[:-stride] = np.minimum(lowest[:-stride], lowest[stride:])
    return np.flatnonzero((sums.ravel() == lowest) & (lowest < max_sum))


@compile_kernel
def measure_start_distances(
    points: PointArray, factors: PointArray, offsets: PointArray
) -> FloatArray:
    """Return the distance from the start to the nearest of points, for each placement."""
    distances_m = np.empty(len(factors))
    for index in range(len(factors)):
        squared_distance = np.inf
        for point in points:
            placed = factors[index] * point + offsets[index]
            squared_distance = min(squared_distance, square_norm(placed))
        distances_m[index] = math.sqrt(squared_distance)
    return distances_m
