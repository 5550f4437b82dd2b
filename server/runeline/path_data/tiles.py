"""The tile format: the segments of one cell as arrays that load without parsing."""

import struct
from dataclasses import dataclass

import numpy as np

from runeline.arrays import ByteArray, IndexArray
from runeline.path_data.grid import compute_cells
from runeline.path_data.segments import NodeIdArray, SegmentArray

FORMAT_VERSION = 1
# Format version, border node count, node count, segment count.
HEADER = struct.Struct("<4I")


@dataclass(frozen=True)
class Tile:
    """A segment belongs to the tile of its first node.

    Both ends of a segment that crosses a cell border are border nodes of both tiles. Only border
    nodes keep their OpenStreetMap id, which is all that joining tiles needs.
    """

    border_node_ids: NodeIdArray
    # Indices into positions, parallel to border_node_ids.
    border_indices: IndexArray
    # Shape (node_count, 2): longitude and latitude in 1e-7 degrees.
    positions: IndexArray
    # Shape (segment_count, 2): indices into positions.
    segments: IndexArray
    # Shape (segment_count,): SegmentFlag bits.
    flags: ByteArray


def build_tile(cell: int, segments: SegmentArray) -> Tile:
    """Return the tile of cell, given every segment that has an end in it."""
    node_ids, node_indices = np.unique_inverse(segments["node_ids"])
    positions = np.empty((len(node_ids), 2), np.int32)
    positions[node_indices] = segments["positions"]
    is_inside = (compute_cells(positions) == cell)[node_indices]
    is_owned = is_inside[:, 0]
    border_indices = np.unique(node_indices[~(is_owned & is_inside[:, 1])])
    return Tile(
        border_node_ids=node_ids[border_indices],
        border_indices=border_indices.astype(np.int32),
        positions=positions,
        segments=node_indices.compress(is_owned, axis=0).astype(np.int32),
        flags=segments["flags"][is_owned],
    )


def encode_tile(tile: Tile) -> bytes:
    counts = len(tile.border_node_ids), len(tile.positions), len(tile.segments)
    return b"".join(
        [
            HEADER.pack(FORMAT_VERSION, *counts),
            tile.border_node_ids.astype("<i8").tobytes(),
            tile.border_indices.astype("<i4").tobytes(),
            tile.positions.astype("<i4").tobytes(),
            tile.segments.astype("<i4").tobytes(),
            tile.flags.tobytes(),
        ]
    )


def decode_tile(data: bytes) -> Tile:
    """Return a tile whose arrays are read-only views of data."""
    version, border_count, node_count, segment_count = HEADER.unpack_from(data)
    if version != FORMAT_VERSION:
        raise ValueError(f"tile format version must be {FORMAT_VERSION}, got {version}")
    positions_offset = HEADER.size + 12 * border_count
    segments_offset = positions_offset + 8 * node_count
    return Tile(
        border_node_ids=np.frombuffer(data, "<i8", border_count, HEADER.size),
        border_indices=np.frombuffer(data, "<i4", border_count, HEADER.size + 8 * border_count),
        positions=np.frombuffer(data, "<i4", 2 * node_count, positions_offset).reshape(-1, 2),
        segments=np.frombuffer(data, "<i4", 2 * segment_count, segments_offset).reshape(-1, 2),
        flags=np.frombuffer(data, np.uint8, segment_count, segments_offset + 8 * segment_count),
    )
