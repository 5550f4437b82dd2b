"""A grid of half degrees, through which an index finds the places around a point."""

import math
from typing import NamedTuple

from runeline.matching.projection import METRES_PER_DEGREE

CELLS_PER_DEGREE = 2
COLUMN_COUNT = 360 * CELLS_PER_DEGREE


class Position(NamedTuple):
    lat: float
    lon: float


def compute_cell(lat: float, lon: float) -> int:
    row, column = int((lat + 90) * CELLS_PER_DEGREE), math.floor(lon * CELLS_PER_DEGREE)
    return row * COLUMN_COUNT + column % COLUMN_COUNT


def list_cells_around(position: Position, radius_deg: float) -> list[int]:
    """Return the cells within radius_deg of position. radius_deg is at most the cell size."""
    offsets = (-radius_deg, 0, radius_deg)
    lat, lon = position
    return sorted({compute_cell(lat + north, lon + east) for north in offsets for east in offsets})


def compute_distance_km(first: Position, second: Position) -> float:
    """Return the distance on a plane, which is accurate enough to rank by."""
    east = math.remainder(first.lon - second.lon, 360)
    east *= math.cos(math.radians((first.lat + second.lat) / 2))
    return math.hypot(east, first.lat - second.lat) * METRES_PER_DEGREE / 1000
