"""Joins tiles into a network: by node id within a source, by coordinates across sources."""

import numpy as np
from numpy.typing import NDArray

from runeline.arrays import FloatArray, IndexArray
from runeline.matching.network import PathNetwork, SegmentFlag
from runeline.path_data.grid import UNITS_PER_DEGREE, convert_to_positions
from runeline.path_data.segments import find_members
from runeline.path_data.tiles import Tile

KeyArray = NDArray[np.int64]

EMPTY_NETWORK = PathNetwork(np.empty((0, 2)), np.empty((0, 2), np.int32), np.empty(0, np.uint8))


def join_tiles(tiles: list[Tile]) -> PathNetwork:
    """Return the network of one or more tiles of a single source."""
    node_offsets = np.cumsum([0, *(len(tile.positions) for tile in tiles)], dtype=np.int32)
    offset_tiles = list(zip(node_offsets, tiles, strict=False))
    segments = np.concatenate([tile.segments + offset for offset, tile in offset_tiles])
    border_indices = np.concatenate([tile.border_indices + offset for offset, tile in offset_tiles])

    # Every copy of a border node is replaced with its first copy, and stays in the network unused.
    border_nodes = np.unique_all(np.concatenate([tile.border_node_ids for tile in tiles]))
    replacements = np.arange(node_offsets[-1], dtype=np.int32)
    replacements[border_indices] = border_indices[border_nodes.indices][
        border_nodes.inverse_indices
    ]
    return PathNetwork(
        coordinates=np.concatenate([tile.positions for tile in tiles]) / UNITS_PER_DEGREE,
        segments=replacements.take(segments),
        flags=np.concatenate([tile.flags for tile in tiles]),
    )


def remove_trails(network: PathNetwork) -> PathNetwork:
    is_road = network.flags & SegmentFlag.TRAIL.value == 0
    segments = network.segments.compress(is_road, axis=0)
    return PathNetwork(network.coordinates, segments, network.flags[is_road])


def compute_pair_keys(first: IndexArray, second: IndexArray) -> KeyArray:
    return (first.astype(np.int64) << 32) + second


def compute_segment_keys(segments: IndexArray) -> KeyArray:
    """Return a key for each segment that does not depend on its direction."""
    first, second = segments.T
    return compute_pair_keys(np.minimum(first, second), np.maximum(first, second))


def index_joinable_nodes(network: PathNetwork, other: FloatArray) -> tuple[KeyArray, KeyArray]:
    """Return the sorted position keys and indices of the nodes within the bounds of other.

    Distinct nodes at one position, such as those of a bridge and the road below it, are left out:
    coordinates cannot tell which of them another source means.
    """
    is_candidate = np.zeros(len(network.coordinates), np.bool_)
    is_candidate[network.segments] = True
    for values, other_values in zip(network.coordinates.T, other.T, strict=True):
        is_candidate &= (values >= other_values.min()) & (values <= other_values.max())
    indices = np.flatnonzero(is_candidate)
    keys = compute_pair_keys(*convert_to_positions(network.coordinates.take(indices, axis=0)).T)
    order = keys.argsort()
    keys, indices = keys[order], indices[order]
    is_unambiguous = np.ones(len(keys), np.bool_)
    repeats = np.flatnonzero(keys[1:] == keys[:-1])
    is_unambiguous[repeats] = is_unambiguous[repeats + 1] = False
    return keys[is_unambiguous], indices[is_unambiguous]


def merge_networks(preferred: PathNetwork, other: PathNetwork) -> PathNetwork:
    """Return the union of two sources. A segment that both have keeps the flags of preferred."""
    preferred_keys, preferred_indices = index_joinable_nodes(preferred, other.coordinates)
    other_keys, other_indices = index_joinable_nodes(other, preferred.coordinates)
    _, preferred_matches, other_matches = np.intersect1d(
        preferred_keys, other_keys, assume_unique=True, return_indices=True
    )
    preferred_count = len(preferred.coordinates)
    replacements = np.arange(len(other.coordinates), dtype=np.int32) + preferred_count
    replacements[other_indices[other_matches]] = preferred_indices[preferred_matches]
    other_segments = replacements.take(other.segments)

    is_new = np.maximum(*other_segments.T) >= preferred_count
    joined_keys = compute_segment_keys(other_segments.compress(~is_new, axis=0))
    is_new[~is_new] = ~find_members(joined_keys, np.sort(compute_segment_keys(preferred.segments)))
    return PathNetwork(
        coordinates=np.concatenate([preferred.coordinates, other.coordinates]),
        segments=np.concatenate([preferred.segments, other_segments.compress(is_new, axis=0)]),
        flags=np.concatenate([preferred.flags, other.flags[is_new]]),
    )
