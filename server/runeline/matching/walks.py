"""Cuts and joins walks."""

import numpy as np

from runeline.matching.graph import Walk
from runeline.matching.kernels import compile_kernel

# A lap holds at least this fraction of the steps of a walk that goes round a little more than once.
MIN_LAP_FRACTION = 0.5
# The largest fraction of a walk's steps that one section may replace.
MAX_SECTION_FRACTION = 0.4


@compile_kernel
def extract_lap(walk: Walk) -> Walk:
    """Return the closed part of a walk that goes round more than once, or an empty walk.

    The best walk tends to repeat itself where its laps overlap, so the lap is cut at the repeated
    edge nearest to the middle of the overlap. Its first and last nodes are equal.
    """
    nodes, edges = walk
    count = len(nodes)
    start, stop = 0, 0
    best_offset = count
    for first in range(1, count):
        # Both ends are equally far from the middle of the overlap when first + second is count.
        lowest = max(first + int(MIN_LAP_FRACTION * count) + 1, count - first - best_offset + 1)
        for second in range(lowest, min(count, count - first + best_offset)):
            if edges[first] == edges[second] and abs(first + second - count) < best_offset:
                start, stop, best_offset = first, second + 1, abs(first + second - count)
    return Walk(nodes[start:stop], edges[start:stop])


@compile_kernel
def list_sections(walk: Walk, variant: Walk, node_count: int) -> list[Walk]:
    """Return each part of variant that leaves walk, up to the node where it next rejoins."""
    is_on_walk = np.zeros(node_count, np.bool_)
    for node in walk.nodes:
        is_on_walk[node] = True
    sections = []
    first = -1
    for step, node in enumerate(variant.nodes):
        if is_on_walk[node]:
            if 0 <= first < step - 1:
                sections.append(
                    Walk(variant.nodes[first : step + 1], variant.edges[first : step + 1])
                )
            first = step
    return sections


@compile_kernel
def splice_section(walk: Walk, section: Walk) -> Walk:
    """Return walk with the part between the ends of section replaced, or an empty walk."""
    nodes, edges = walk
    step_count = len(nodes) - 1
    first = last = match_count = 0
    for step in range(1, len(nodes)):
        first = step if nodes[step] == section.nodes[0] else first
        last = step if nodes[step] == section.nodes[-1] else last
        match_count += (first == step) + (last == step)
    # A node that the walk passes twice does not tell where the section belongs.
    is_unambiguous = match_count == 2 and first > 0 and last > 0
    is_short = 0 < (last - first) % step_count <= MAX_SECTION_FRACTION * step_count
    if not (is_unambiguous and is_short and (first < last or nodes[0] == nodes[-1])):
        return Walk(nodes[:0], edges[:0])
    # A section across the seam of a closed walk moves the seam to the section's end.
    start, rest = (0, last + 1) if first < last else (last, len(nodes))
    return Walk(
        np.concatenate((nodes[start : first + 1], section.nodes[1:], nodes[rest:])),
        np.concatenate((edges[start : first + 1], section.edges[1:], edges[rest:])),
    )
