"""Turns permitted ways into straight segments, each assigned to a cell of the grid."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from runeline.arrays import BoolArray, FloatArray, IndexArray
from runeline.matching.network import SegmentFlag
from runeline.matching.projection import METRES_PER_DEGREE
from runeline.path_data import access
from runeline.path_data.grid import UNITS_PER_DEGREE, compute_cells, convert_to_positions

NodeIdArray = NDArray[np.int64]
# A one-dimensional array of SEGMENT_DTYPE.
SegmentArray = NDArray[np.void]

SEGMENT_DTYPE = np.dtype(
    [
        ("node_ids", np.int64, (2,)),
        ("positions", np.int32, (2, 2)),
        ("cell", np.int32),
        ("flags", np.uint8),
    ]
)
ANTIMERIDIAN_UNITS = 180 * UNITS_PER_DEGREE


class WayAttributes(NamedTuple):
    flags: int
    is_reversed: bool


@dataclass(frozen=True)
class WayBatch:
    """Permitted ways, with the nodes of all of them concatenated."""

    attributes: list[WayAttributes]
    node_counts: list[int]
    node_ids: NodeIdArray
    # Shape (len(node_ids), 2): longitude and latitude in degrees, NaN for a missing node.
    coordinates: FloatArray


def classify_way(tags: access.Tags) -> WayAttributes | None:
    """Return the attributes of a way, or None if runners may not use it."""
    if not access.is_way_permitted(tags):
        return None
    return WayAttributes(access.compute_way_flags(tags), access.is_way_reversed(tags))


def find_long_tunnels(ways: WayBatch, way_indices: IndexArray, starts: IndexArray) -> BoolArray:
    """Return for each way whether its segments that begin at starts exceed the tunnel limit."""
    first, second = ways.coordinates[starts], ways.coordinates[starts + 1]
    east = ((second[:, 0] - first[:, 0] + 180) % 360 - 180) * np.cos(np.radians(first[:, 1]))
    lengths_m = np.hypot(east, second[:, 1] - first[:, 1]) * METRES_PER_DEGREE
    way_lengths_m = np.bincount(way_indices[starts], lengths_m, minlength=len(ways.node_counts))
    return way_lengths_m > access.MAX_TUNNEL_LENGTH_M


def unify_antimeridian_nodes(node_ids: NodeIdArray, positions: IndexArray) -> NodeIdArray:
    """Return node_ids with one negative id for each latitude at which nodes lie on 180 degrees.

    OpenStreetMap splits a way at the antimeridian into two ways that share no node.
    """
    is_on_antimeridian = np.abs(positions[:, 0]) == ANTIMERIDIAN_UNITS
    return np.where(is_on_antimeridian, positions[:, 1] - np.int64(ANTIMERIDIAN_UNITS), node_ids)


def build_segments(ways: WayBatch, blocked_node_ids: NodeIdArray) -> SegmentArray:
    """Return the segments of ways that touch no missing node and no blocked node.

    A segment whose ends lie in two cells is returned once for each cell.
    """
    way_flags = np.array([way.flags for way in ways.attributes], np.uint8)
    is_way_reversed = np.array([way.is_reversed for way in ways.attributes], np.bool_)
    way_indices = np.repeat(np.arange(len(way_flags), dtype=np.int32), ways.node_counts)

    is_located = ~np.isnan(ways.coordinates[:, 0])
    is_start = (way_indices[:-1] == way_indices[1:]) & (ways.node_ids[:-1] != ways.node_ids[1:])
    starts = np.flatnonzero(is_start & is_located[:-1] & is_located[1:]).astype(np.int32)

    tunnel_starts = starts[way_flags[way_indices[starts]] & SegmentFlag.TUNNEL.value != 0]
    is_unusable = find_long_tunnels(ways, way_indices, tunnel_starts)[way_indices]
    is_unusable |= find_members(ways.node_ids, blocked_node_ids)
    starts = starts[~(is_unusable[starts] | is_unusable[starts + 1])]

    positions = convert_to_positions(np.nan_to_num(ways.coordinates))
    cells = compute_cells(positions)
    crossing_starts = starts[cells[starts] != cells[starts + 1]]
    segment_cells = np.concatenate([cells[starts], cells[crossing_starts + 1]])
    starts = np.concatenate([starts, crossing_starts])
    is_reversed = is_way_reversed[way_indices[starts]]
    node_indices = np.column_stack([starts + is_reversed, starts + ~is_reversed])

    segments = np.empty(len(starts), SEGMENT_DTYPE)
    segments["node_ids"] = unify_antimeridian_nodes(ways.node_ids, positions).take(node_indices)
    segments["positions"] = positions.take(node_indices, axis=0)
    segments["cell"] = segment_cells
    segments["flags"] = way_flags[way_indices[starts]]
    return segments


def find_members(values: NDArray[np.int64], sorted_values: NDArray[np.int64]) -> BoolArray:
    """Return np.isin(values, sorted_values) without sorting either array again."""
    if len(sorted_values) == 0:
        return np.zeros(len(values), np.bool_)
    candidates = sorted_values.take(sorted_values.searchsorted(values), mode="clip")
    return np.asarray(candidates == values)


def group_segments(segments: SegmentArray, keys: NDArray[np.integer]) -> dict[int, SegmentArray]:
    """Return the segments of each distinct key, in their original order."""
    order = np.argsort(keys, kind="stable")
    distinct_keys, counts = np.unique_counts(keys)
    groups = np.split(segments.take(order), np.cumsum(counts))[:-1]
    return dict(zip(distinct_keys.tolist(), groups, strict=True))
