"""An endless, irregular street network for the Overpass stand-in and the tile stand-in.

Junctions are the points of a global lattice, bent by smooth waves and jittered by a hash of their
row and column, so every box gives the same streets wherever it overlaps another.
"""

import math
import zlib
from collections.abc import Iterator
from functools import lru_cache
from typing import NamedTuple

ROW_SPACING_DEG = 0.0009
COLUMN_SPACING_DEG = 0.0012
COLUMN_COUNT = round(360 / COLUMN_SPACING_DEG)
MAX_LAT = 84
# The most rows or columns, in strides, that a street reaches from its lattice point.
MARGIN = 4
MAIN_STREET_INTERVAL = 8
GAP_PROBABILITY = 0.1
PRIVATE_PROBABILITY = 0.02
TRAIL_PROBABILITY = 0.3
LOCKED_GATE_PROBABILITY = 0.005
# The Ténéré desert has no streets, for trying a search that finds nothing.
EMPTY_LAT_RANGE = (17, 23)
EMPTY_LON_RANGE = (9, 13)


class Junction(NamedTuple):
    node_id: int
    lon: float
    lat: float


class Street(NamedTuple):
    way_id: int
    tags: dict[str, str]
    junctions: tuple[Junction, Junction]


def hash_to_fraction(purpose: str, number: int) -> float:
    """Return a reproducible value in [0, 1)."""
    # CRC-32 is linear, so a multiplication mixes its bits.
    return zlib.crc32(f"{purpose}{number}".encode()) ** 2 * 2654435761 % 2**40 / 2**40


def compute_lat(row: float) -> float:
    return row * ROW_SPACING_DEG - 90


def compute_stride(row: int) -> int:
    """Return the columns between two junctions of row, which keeps blocks near 100 m wide."""
    return int(2 ** round(math.log2(0.8 / math.cos(math.radians(compute_lat(row))))))


@lru_cache(maxsize=4096)
def build_junction(row: int, column: int) -> Junction:
    column %= COLUMN_COUNT
    node_id = row * COLUMN_COUNT + column + 1
    stride = compute_stride(row)
    # Both wavelengths divide COLUMN_COUNT, so the waves continue across the antimeridian.
    phase = math.tau * column / stride
    row_shift = math.sin(phase / 30 + row / 17) + 0.3 * math.sin(phase / 12)
    column_shift = math.sin(row / 4.3 + phase / 50) + 0.3 * math.sin(row / 1.9)
    row_shift += 0.4 * (hash_to_fraction("lat", node_id) - 0.5)
    column_shift += 0.4 * (hash_to_fraction("lon", node_id) - 0.5)
    lon = (column + stride * column_shift) * COLUMN_SPACING_DEG % 360 - 180
    return Junction(node_id, round(lon, 7), round(compute_lat(row + row_shift), 7))


def choose_street_tags(way_id: int, line: int, name_suffix: str) -> dict[str, str] | None:
    """Return the tags of a street along the row or column numbered line, or None for a gap."""
    name = f"Demo {name_suffix} {line % 1000}"
    if line % MAIN_STREET_INTERVAL == 0:
        is_secondary = line % (3 * MAIN_STREET_INTERVAL) == 0
        return {"highway": "secondary" if is_secondary else "tertiary", "name": name}
    fraction = hash_to_fraction("street", way_id)
    if fraction < GAP_PROBABILITY:
        return None
    if fraction < GAP_PROBABILITY + PRIVATE_PROBABILITY:
        return {"highway": "service", "access": "private"}
    return {"highway": "residential", "name": name}


def generate_block(row: int, column: int) -> Iterator[Street]:
    """Yield the streets along the south and west sides of a block, and the trail across it."""
    stride = compute_stride(row)
    south_west, south_east = build_junction(row, column), build_junction(row, column + stride)
    way_id = 3 * south_west.node_id
    if tags := choose_street_tags(way_id, row, "Street"):
        yield Street(way_id, tags, (south_west, south_east))
    north_stride = compute_stride(row + 1)
    if column % north_stride != 0:
        return
    north_west = build_junction(row + 1, column)
    if tags := choose_street_tags(way_id + 1, column % COLUMN_COUNT // stride, "Avenue"):
        yield Street(way_id + 1, tags, (south_west, north_west))
    fraction = hash_to_fraction("trail", way_id)
    if fraction < TRAIL_PROBABILITY / 2:
        yield Street(way_id + 2, {"highway": "footway"}, (south_east, north_west))
    elif fraction < TRAIL_PROBABILITY:
        north_east = build_junction(row + 1, column + north_stride)
        yield Street(way_id + 2, {"highway": "path"}, (south_west, north_east))


def has_streets(row: int, column: int) -> bool:
    lon = column % COLUMN_COUNT * COLUMN_SPACING_DEG - 180
    is_empty_lat = EMPTY_LAT_RANGE[0] < compute_lat(row) < EMPTY_LAT_RANGE[1]
    return not (is_empty_lat and EMPTY_LON_RANGE[0] < lon < EMPTY_LON_RANGE[1])


def generate_streets(south: float, west: float, north: float, east: float) -> Iterator[Street]:
    """Yield the streets in a box and a few beyond it. west > east crosses the antimeridian."""
    first_row = math.floor((max(south, -MAX_LAT) + 90) / ROW_SPACING_DEG) - MARGIN
    last_row = math.ceil((min(north, MAX_LAT) + 90) / ROW_SPACING_DEG) + MARGIN
    east += 360 if west > east else 0
    for row in range(first_row, last_row):
        if abs(compute_lat(row)) > MAX_LAT:
            continue
        stride = compute_stride(row)
        first_block = math.floor((west + 180) / COLUMN_SPACING_DEG / stride) - MARGIN
        last_block = math.ceil((east + 180) / COLUMN_SPACING_DEG / stride) + MARGIN
        for column in range(first_block * stride, last_block * stride, stride):
            if has_streets(row, column):
                yield from generate_block(row, column)


def has_locked_gate(junction: Junction) -> bool:
    return hash_to_fraction("gate", junction.node_id) < LOCKED_GATE_PROBABILITY
