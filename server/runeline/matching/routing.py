"""Finds the walk that follows a placed outline best.

A label is a node together with the guide point that it is matched to. That index only advances,
which keeps the order of a self-crossing stroke. Labels are extended index by index, and only
those within a beam of the cheapest. Distances are in units of the drawing's longer side, and
costs in units of distortion times length.
"""

import math
from typing import Any, NamedTuple, TypeAlias

import numpy as np
from numpy.typing import NDArray

from runeline.arrays import BoolArray, FloatArray, IndexArray, PointArray
from runeline.matching.graph import Graph, Walk
from runeline.matching.kernels import compile_kernel, compute_dot, square_norm
from runeline.matching.placement import Placement
from runeline.matching.template import Guide

MAX_DEVIATION = 0.18
# Beyond this distance a miss costs its fourth power, which limits the worst deviation.
SOFT_DEVIATION = 0.1
# A walk may use up the cost limit of this much outline in advance.
COST_ALLOWANCE_LENGTH = 0.8
MAX_LABEL_COUNT = 1 << 16

LINK_FIELDS = ("node", "edge", "index", "parent", "next_of_index", "previous_of_node")
LABEL_TYPE = np.dtype([("cost", np.float64), *((name, np.int32) for name in LINK_FIELDS)])
# Numba reads record fields as attributes, which NumPy's types cannot express.
Labels: TypeAlias = "np.ndarray[Any, Any]"


class Weights(NamedTuple):
    # For the squared distance of the route from the outline, and of the outline from the route.
    route_miss: float
    outline_miss: float
    # For length across the outline's direction, and for length that makes no progress along it.
    sideways: float
    no_progress: float
    # For each right angle.
    turn: float
    # How much more costly than the cheapest at its index a label may be.
    beam: float
    # The cost for each unit of outline at which the search gives up.
    max_mean_cost: float


class Workspace(NamedTuple):
    """Memory that follow_guide reuses. Nothing in it needs resetting between calls."""

    labels: Labels
    latest_labels: IndexArray


def create_workspace(graph: Graph) -> Workspace:
    return Workspace(np.empty(MAX_LABEL_COUNT, LABEL_TYPE), np.zeros(len(graph.points), np.int32))


@compile_kernel
def follow_guide(
    graph: Graph,
    guide: Guide,
    placement: Placement,
    weights: Weights,
    way_costs: FloatArray,
    start_nodes: IndexArray,
    is_allowed: BoolArray,
    workspace: Workspace,
) -> Walk:
    """Return the cheapest walk over allowed nodes from a start node to the guide's end.

    The walk is empty if there is none. way_costs is the cost of a unit length for each
    combination of segment flags.
    """
    points, first_edges, targets, lengths_m, flags = graph
    guide_points, tangents, point_weights, is_looped, skip_counts, spacing, loop_gap = guide
    labels, latest_labels = workspace
    last_index = len(guide_points) - 1
    inverse_factor = 1 / placement.factor
    inverse_size = abs(inverse_factor)
    miss_weights = point_weights * spacing * weights.outline_miss

    # A label is dropped above the limit of its index, which falls as cheaper labels get that far.
    limits = (np.arange(last_index + 1) * spacing + COST_ALLOWANCE_LENGTH) * weights.max_mean_cost
    # Each index has a queue of labels, which begins with an empty label in the slot of that index.
    tails = np.arange(last_index + 1)
    for index in range(last_index + 1):
        append_label(labels, tails, index, np.inf, -1, -1, index, -1, -1)
    label_count = last_index + 1
    for node in start_nodes:
        miss = compute_miss((points[node] - placement.offset) * inverse_factor - guide_points[0])
        append_label(labels, tails, label_count, miss * miss_weights[0], node, -1, 0, -1, -1)
        latest_labels[node] = label_count
        label_count += 1

    for index in range(last_index):
        slot = index
        while labels[slot].next_of_index >= 0:
            slot = labels[slot].next_of_index
            label = labels[slot]
            if label.cost > limits[index]:
                continue
            previous_node = labels[label.parent].node if label.parent >= 0 else label.node
            point = (points[label.node] - placement.offset) * inverse_factor
            heading = (points[label.node] - points[previous_node]) * inverse_factor
            point_miss = compute_miss(point - guide_points[index])
            for edge in range(first_edges[label.node], first_edges[label.node + 1]):
                target = targets[edge]
                if not is_allowed[target] or (target == previous_node and not is_looped[index]):
                    continue
                end = (points[target] - placement.offset) * inverse_factor
                length = lengths_m[edge] * inverse_size
                edge_cost = label.cost + length * way_costs[flags[edge]]
                edge_cost += weights.turn * measure_turn(heading, end - point)

                # The end is matched to its nearest guide point, and to any across a corner.
                end_index = find_match(guide_points, end, index, last_index, True)
                stop_index = min(last_index, end_index + skip_counts[end_index])
                for match_index in range(index, stop_index + 1):
                    if match_index > index:
                        miss = compute_segment_miss(guide_points[match_index], point, end)
                        edge_cost += miss * miss_weights[match_index]
                    if match_index < end_index:
                        continue
                    gap = end - guide_points[end_index]
                    along = (end - point) * (tangents[index] + tangents[end_index]).conjugate()
                    cost = (
                        edge_cost
                        + weights.route_miss * length * (point_miss + compute_miss(gap)) / 2
                        + weights.sideways * abs(along.imag / 2)
                        + weights.no_progress * (length - along.real / 2)
                    )
                    is_close = square_norm(gap) < MAX_DEVIATION**2
                    if is_close and cost <= limits[end_index] and label_count < len(labels):
                        latest = latest_labels[target]
                        latest = (
                            latest if latest < label_count and labels[latest].node == target else -1
                        )
                        is_behind = compute_dot(gap, tangents[end_index]) < -spacing
                        if admit_label(
                            labels, latest, slot, end_index, cost, is_behind, is_looped, loop_gap
                        ):
                            append_label(
                                labels,
                                tails,
                                label_count,
                                cost,
                                target,
                                edge,
                                end_index,
                                slot,
                                latest,
                            )
                            latest_labels[target] = label_count
                            label_count += 1
                            for passed in range(index + 1, end_index + 1):
                                limits[passed] = min(limits[passed], cost + weights.beam)
                    end_index = find_match(guide_points, end, end_index + 1, stop_index, False)
                    if end_index > stop_index:
                        break
    return trace_back(labels, last_index)


@compile_kernel
def compute_miss(gap: complex) -> float:
    squared_distance = square_norm(gap)
    return squared_distance * (1 + squared_distance / SOFT_DEVIATION**2)


@compile_kernel
def compute_segment_miss(point: complex, start: complex, end: complex) -> float:
    vector = end - start
    fraction = compute_dot(point - start, vector) / (square_norm(vector) + 1e-18)
    return compute_miss(point - start - vector * min(1.0, max(0.0, fraction)))


@compile_kernel
def measure_turn(heading: complex, vector: complex) -> float:
    """Return 0 for straight on, 1 for a right angle and 2 for turning back."""
    lengths = math.sqrt(square_norm(heading) * square_norm(vector) + 1e-30)
    return 1 - compute_dot(heading, vector) / lengths


@compile_kernel
def find_match(
    guide_points: PointArray, point: complex, index: int, stop_index: int, is_falling: bool
) -> int:
    """Return the next index at which the distance to point stops falling, or stop_index + 1.

    is_falling tells whether the distance was falling on arrival at index. The guide's last point
    counts as a match while the distance still falls there.
    """
    last_index = len(guide_points) - 1
    distance = square_norm(point - guide_points[min(index, last_index)])
    while index <= stop_index:
        next_distance = square_norm(point - guide_points[min(index + 1, last_index)])
        if is_falling and next_distance >= distance:
            break
        is_falling = next_distance < distance
        index, distance = index + 1, next_distance
    return index


@compile_kernel
def admit_label(
    labels: Labels,
    latest: int,
    parent: int,
    index: int,
    cost: float,
    is_behind: bool,
    is_looped: BoolArray,
    loop_gap: int,
) -> bool:
    """Compare a new label with the others of its node, from latest back, and retire a costlier one.

    It is refused if an equal label is cheaper, if it only falls back to a node that was already
    reached, or if it closes a spur or a small loop that the outline does not have.
    """
    other = latest
    while other >= 0:
        gap = index - labels[other].index
        if gap == 0:
            if labels[other].cost <= cost:
                return False
            labels[other].cost = np.inf
        elif 0 < gap <= loop_gap and not is_looped[index - gap // 2]:
            ancestor = parent
            while ancestor > other and not is_behind:
                ancestor = labels[ancestor].parent
            if is_behind or ancestor == other:
                return False
        other = labels[other].previous_of_node
    return True


@compile_kernel
def append_label(
    labels: Labels,
    tails: NDArray[np.intp],
    slot: int,
    cost: float,
    node: int,
    edge: int,
    index: int,
    parent: int,
    previous_of_node: int,
) -> None:
    labels[tails[index]].next_of_index = slot
    tails[index] = slot
    label = labels[slot]
    label.cost, label.node, label.edge, label.index = cost, node, edge, index
    label.parent, label.next_of_index, label.previous_of_node = parent, -1, previous_of_node


@compile_kernel
def trace_back(labels: Labels, last_index: int) -> Walk:
    """Return the walk to the cheapest label in the queue of last_index."""
    best_slot = slot = last_index
    while slot >= 0:
        best_slot = slot if labels[slot].cost < labels[best_slot].cost else best_slot
        slot = labels[slot].next_of_index
    step_count, slot = 0, best_slot
    while slot > last_index:
        step_count, slot = step_count + 1, labels[slot].parent
    nodes, edges = np.empty(step_count, np.int32), np.empty(step_count, np.int32)
    slot = best_slot
    for step in range(step_count - 1, -1, -1):
        nodes[step], edges[step], slot = labels[slot].node, labels[slot].edge, labels[slot].parent
    return Walk(nodes, edges)
