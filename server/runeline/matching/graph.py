"""Builds the directed street graph around the start."""

from typing import NamedTuple

import numpy as np

from runeline.arrays import BoolArray, ByteArray, FloatArray, IndexArray, PointArray
from runeline.matching.kernels import compile_kernel
from runeline.matching.network import PathNetwork, SegmentFlag
from runeline.matching.projection import project_coordinates


class Graph(NamedTuple):
    """Adjacency lists: node n has the edges first_edges[n] to first_edges[n + 1] - 1."""

    points: PointArray
    first_edges: IndexArray
    targets: IndexArray
    lengths_m: FloatArray
    flags: ByteArray


class Walk(NamedTuple):
    """edges[k] leads to nodes[k], so edges[0] is not a step. A closed walk ends where it began."""

    nodes: IndexArray
    edges: IndexArray


def build_graph(network: PathNetwork, lat: float, lon: float, radius_m: float) -> Graph:
    """Return the network within radius_m of (lat, lon), without dead ends, with its node ids."""
    points = project_coordinates(network.coordinates, lat, lon)
    is_inside = points.real**2 + points.imag**2 <= radius_m**2
    first_nodes, second_nodes = np.ascontiguousarray(network.segments.T, np.int32)
    is_usable = is_inside[first_nodes] & is_inside[second_nodes] & (first_nodes != second_nodes)
    remove_dead_ends(first_nodes, second_nodes, is_usable, len(points))

    is_two_way = is_usable & (network.flags & SegmentFlag.ONE_WAY.value == 0)
    sources = np.concatenate([first_nodes[is_usable], second_nodes[is_two_way]])
    targets = np.concatenate([second_nodes[is_usable], first_nodes[is_two_way]])
    flags = np.concatenate([network.flags[is_usable], network.flags[is_two_way]])
    return assemble_graph(
        points, sources, targets, np.abs(points[targets] - points[sources]), flags
    )


def assemble_graph(
    points: PointArray,
    sources: IndexArray,
    targets: IndexArray,
    lengths_m: FloatArray,
    flags: ByteArray,
) -> Graph:
    first_edges, order = group_by_key(sources, len(points))
    return Graph(points, first_edges, targets[order], lengths_m[order], flags[order])


@compile_kernel
def group_by_key(keys: IndexArray, key_count: int) -> tuple[IndexArray, IndexArray]:
    """Counting sort: return where each key's group starts, and the stable order of the items."""
    starts = np.zeros(key_count + 1, np.int32)
    for key in keys:
        starts[key + 1] += 1
    for key in range(key_count):
        starts[key + 1] += starts[key]
    next_slots = starts.copy()
    order = np.empty(len(keys), np.int32)
    for index, key in enumerate(keys):
        order[next_slots[key]] = index
        next_slots[key] += 1
    return starts, order


@compile_kernel
def remove_dead_ends(
    first_nodes: IndexArray, second_nodes: IndexArray, is_usable: BoolArray, node_count: int
) -> None:
    """Clear is_usable for each undirected segment that only leads to a dead end."""
    degrees = np.zeros(node_count, np.int32)
    # The exclusive or of a node's segments is its last segment once its degree is 1.
    segment_xors = np.zeros(node_count, np.int64)
    for segment in range(len(is_usable)):
        if is_usable[segment]:
            for node in (first_nodes[segment], second_nodes[segment]):
                degrees[node] += 1
                segment_xors[node] ^= segment
    for leaf in range(node_count):
        node = leaf
        while degrees[node] == 1:
            segment = segment_xors[node]
            is_usable[segment] = False
            degrees[node] = 0
            node = first_nodes[segment] + second_nodes[segment] - node
            degrees[node] -= 1
            segment_xors[node] ^= segment
