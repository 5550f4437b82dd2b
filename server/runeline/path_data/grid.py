"""The global grid of 0.02 by 0.02 degree cells. A cell is numbered row * COLUMN_COUNT + column."""

import math
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray

from runeline.arrays import FloatArray, IndexArray
from runeline.matching.projection import METRES_PER_DEGREE

# A position is [lon, lat] as 32-bit integers in OpenStreetMap's resolution.
UNITS_PER_DEGREE = 10_000_000
CELLS_PER_DEGREE = 50
CELL_SIZE_UNITS = UNITS_PER_DEGREE // CELLS_PER_DEGREE
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
ROW_COUNT = 180 * CELLS_PER_DEGREE


class Box(NamedTuple):
    """A box in degrees, in Overpass's order. It crosses the antimeridian if west > east."""

    south: float
    west: float
    north: float
    east: float


def convert_to_positions(coordinates: FloatArray) -> IndexArray:
    return np.rint(coordinates * UNITS_PER_DEGREE).astype(np.int32)


def compute_cells(positions: IndexArray) -> IndexArray:
    """Return the cell of each position, for an array whose last axis is [lon, lat]."""
    columns = (positions[..., 0] // CELL_SIZE_UNITS + COLUMN_COUNT // 2) % COLUMN_COUNT
    rows = np.minimum(positions[..., 1] // CELL_SIZE_UNITS + ROW_COUNT // 2, ROW_COUNT - 1)
    return np.asarray(rows * COLUMN_COUNT + columns, np.int32)


def compute_cell(lat: float, lon: float) -> int:
    return int(compute_cells(convert_to_positions(np.array([lon, lat]))))


def list_cells_within(lat: float, lon: float, radius_m: float) -> list[int]:
    """Return every cell that has a point within radius_m of (lat, lon)."""
    radius_deg = radius_m / METRES_PER_DEGREE
    first_row = max(math.floor((lat - radius_deg + 90) * CELLS_PER_DEGREE), 0)
    last_row = math.floor((lat + radius_deg + 90) * CELLS_PER_DEGREE)
    cells: list[int] = []
    for row in range(min(first_row, ROW_COUNT - 1), min(last_row + 1, ROW_COUNT)):
        south, north = row / CELLS_PER_DEGREE - 90, (row + 1) / CELLS_PER_DEGREE - 90
        lat_gap_deg = max(south - lat, lat - north, 0)
        # The latitude nearest to a pole gives the widest range of longitudes.
        lon_scale = math.cos(math.radians(max(abs(south), abs(north), abs(lat))))
        half_width_deg = math.sqrt(max(radius_deg**2 - lat_gap_deg**2, 0)) / lon_scale
        first_column = math.floor((lon - half_width_deg + 180) * CELLS_PER_DEGREE)
        last_column = math.floor((lon + half_width_deg + 180) * CELLS_PER_DEGREE)
        columns = range(first_column, min(last_column + 1, first_column + COLUMN_COUNT))
        cells.extend(row * COLUMN_COUNT + column % COLUMN_COUNT for column in columns)
    return cells


def list_cells_by_direction(cell: int, cell_count: int) -> list[list[int]]:
    """Return the next cell_count cells to the north, east, south and west of cell."""
    row, column = divmod(cell, COLUMN_COUNT)
    return [
        [
            (row + step * row_step) * COLUMN_COUNT + (column + step * column_step) % COLUMN_COUNT
            for step in range(1, cell_count + 1)
        ]
        for row_step, column_step in ((1, 0), (0, 1), (-1, 0), (0, -1))
    ]


def build_cell_polygons(cells: list[int]) -> NDArray[np.object_]:
    """Return the outline of each cell in [lon, lat] degrees."""
    rows, columns = np.divmod(cells, COLUMN_COUNT)
    wests, souths = columns / CELLS_PER_DEGREE - 180, rows / CELLS_PER_DEGREE - 90
    return shapely.box(wests, souths, wests + 1 / CELLS_PER_DEGREE, souths + 1 / CELLS_PER_DEGREE)


def compute_enclosing_box(cells: list[int]) -> Box:
    """Return the smallest box around cells."""
    rows = [cell // COLUMN_COUNT for cell in cells]
    columns = np.unique(np.array(cells) % COLUMN_COUNT)
    # The box leaves out the widest gap between two columns, wherever on the globe that is.
    gap_index = int(np.diff(columns, prepend=columns[-1] - COLUMN_COUNT).argmax())
    return Box(
        south=(min(rows) - ROW_COUNT // 2) / CELLS_PER_DEGREE,
        west=(int(columns[gap_index]) - COLUMN_COUNT // 2) / CELLS_PER_DEGREE,
        north=(max(rows) + 1 - ROW_COUNT // 2) / CELLS_PER_DEGREE,
        east=(int(columns[gap_index - 1]) + 1 - COLUMN_COUNT // 2) / CELLS_PER_DEGREE,
    )


def list_cells_in_box(box: Box) -> list[int]:
    """Return the cells of a box whose edges lie on the grid."""
    first_row, end_row = (round((lat + 90) * CELLS_PER_DEGREE) for lat in (box.south, box.north))
    east = box.east if box.east > box.west else box.east + 360
    first_column, end_column = (round((lon + 180) * CELLS_PER_DEGREE) for lon in (box.west, east))
    return [
        row * COLUMN_COUNT + column % COLUMN_COUNT
        for row in range(first_row, end_row)
        for column in range(first_column, end_column)
    ]
