"""Turns the router's walk into a clean route: no spurs, no small loops, and exactly one lap."""

import numpy as np

from runeline.arrays import IndexArray
from runeline.matching.kernels import compile_kernel
from runeline.matching.routing import Walk
from runeline.matching.template import MAX_SMALL_LOOP_LENGTH, Guide

# How far the guide indices of the same edge may differ between two laps.
MAX_LAP_INDEX_ERROR = 3


@compile_kernel
def erase_small_loops(walk: Walk, guide: Guide, positions: IndexArray) -> Walk:
    """Cut out each short part that returns to a node, unless the outline loops there too.

    positions is scratch space with one non-negative value for each node.
    """
    nodes, edges, indices = walk.nodes.copy(), walk.edges.copy(), walk.indices.copy()
    count = 0
    for step, node in enumerate(walk.nodes):
        position = positions[node]
        if position < count and nodes[position] == node:
            first_index, index = indices[position], walk.indices[step]
            is_small = (index - first_index) * guide.spacing <= MAX_SMALL_LOOP_LENGTH
            if is_small and not (index > first_index and guide.is_looped[(first_index + index) // 2]):
                count = position + 1
                continue
        nodes[count], edges[count], indices[count] = node, walk.edges[step], walk.indices[step]
        positions[node] = count
        count += 1
    return Walk(nodes[:count], edges[:count], indices[:count])


@compile_kernel
def extract_lap(walk: Walk, lap_index_count: int) -> Walk:
    """Return the closed part of a walk that goes round more than once, or an empty walk.

    The best walk tends to repeat itself where its laps overlap, so the lap is cut at the repeated
    edge nearest to the middle of the overlap. Its first and last nodes are equal.
    """
    nodes, edges, indices = walk
    start, stop = 0, 0
    best_offset = np.inf
    first_match = 0
    for first in range(1, len(nodes)):
        expected_index = indices[first] + lap_index_count
        while first_match < len(nodes) and indices[first_match] < expected_index - MAX_LAP_INDEX_ERROR:
            first_match += 1
        for second in range(first_match, len(nodes)):
            if indices[second] > expected_index + MAX_LAP_INDEX_ERROR:
                break
            offset = abs(indices[first] + indices[second] - indices[-1])
            if edges[first] == edges[second] and offset < best_offset:
                start, stop, best_offset = first, second + 1, offset
    return Walk(nodes[start:stop], edges[start:stop], indices[start:stop])
