"""Finds the walk that follows a placed outline best.

A state is an edge together with the guide point that its end is matched to. That index only
advances, which keeps the order of a self-crossing stroke. States are settled index by index, and
only the cheapest of each index are extended. Distances are in units of the drawing's longer
side, and costs in the units of the distortion measure, times length.
"""

import heapq
import math
from typing import NamedTuple

import numpy as np

from runeline.arrays import BoolArray, FloatArray, IndexArray
from runeline.matching.graph import Graph
from runeline.matching.kernels import compile_kernel, compute_dot, square_norm
from runeline.matching.placement import Placement
from runeline.matching.template import Guide

MAX_DEVIATION = 0.18
# The most of the outline that one edge may skip, beyond its own length, by cutting a corner.
MAX_SKIPPED_LENGTH = 0.3
# Queue keys are index * INDEX_STRIDE + cost, so that one comparison orders by both.
INDEX_STRIDE = 1024.0


class Weights(NamedTuple):
    route_distance: float = 8.0
    outline_distance: float = 8.0
    # Beyond this distance the cost grows with the fourth power, which limits the worst deviation.
    tolerance: float = 0.07
    sideways: float = 0.03
    no_progress: float = 0.04
    length: float = 0.002
    turn: float = 0.0004
    beam_cost: float = 0.02
    beam_count: int = 24
    node_based: bool = True
    skip: float = 0.3
    # Mean cost for each unit of outline beyond which a walk is hopeless.
    max_mean_cost: float = 0.15


class Walk(NamedTuple):
    """Parallel arrays: edges[k] leads to nodes[k], which is matched to guide point indices[k]."""

    nodes: IndexArray
    edges: IndexArray
    indices: IndexArray


@compile_kernel
def compute_distance_cost(squared_distance: float, tolerance: float) -> float:
    return squared_distance * (1 + squared_distance / (tolerance * tolerance))


@compile_kernel
def follow_guide(
    graph: Graph,
    guide: Guide,
    placement: Placement,
    weights: Weights,
    way_costs: FloatArray,
    start_nodes: IndexArray,
    is_allowed: BoolArray,
    settled_indices: IndexArray,
) -> Walk:
    """Return the cheapest walk from a start node to the guide's end, or an empty one.

    way_costs is the cost of a unit length for each combination of segment flags. is_allowed
    restricts the nodes. settled_indices is scratch space with -1 for each edge, and is restored.
    """
    points, first_edges, targets, lengths_m, flags = graph
    guide_points, tangents, point_weights, is_looped, spacing = guide
    last_index = len(guide_points) - 1
    inverse_factor = 1 / placement.factor
    inverse_size = abs(inverse_factor)
    tolerance = weights.tolerance

    capacity = 200 * len(guide_points)
    reached_index = 0
    states = Walk(
        np.empty(capacity, np.int32), np.empty(capacity, np.int32), np.empty(capacity, np.int32)
    )
    state_nodes, state_edges, state_indices = states
    parents = np.empty(capacity, np.int32)
    # The lowest cost at which each index has been reached or passed.
    best_costs = (np.arange(len(guide_points)) * spacing + 1.0) * weights.max_mean_cost
    settled_counts = np.zeros(len(guide_points), np.int32)

    queue = [(0.0, 0, 0, 0) for _ in range(0)]
    for start_node in start_nodes:
        point = (points[start_node] - placement.offset) * inverse_factor
        squared_distance = square_norm(point - guide_points[0])
        if squared_distance < MAX_DEVIATION**2:
            cost = compute_distance_cost(squared_distance, tolerance) * weights.outline_distance
            heapq.heappush(queue, (cost * point_weights[0] * spacing, start_node + 0, -1, -1))

    state_count = 0
    final_state = -1
    while queue and final_state < 0:
        key, node, arrival_edge, parent = heapq.heappop(queue)
        index = int(key / INDEX_STRIDE)
        cost = key - index * INDEX_STRIDE
        if cost > best_costs[index] + weights.beam_cost:
            continue
        if settled_counts[index] >= weights.beam_count and index < reached_index - 1:
            continue
        if state_count == capacity:
            break
        slot = node if weights.node_based else arrival_edge
        if parent >= 0:
            if settled_indices[slot] == index:
                continue
            settled_indices[slot] = index
        settled_counts[index] += 1
        state = state_count
        state_count += 1
        state_nodes[state], state_edges[state] = node, arrival_edge
        state_indices[state], parents[state] = index, parent
        if index == last_index:
            final_state = state

        previous_node = state_nodes[parent] if parent >= 0 else node
        point = (points[node] - placement.offset) * inverse_factor
        heading = (points[node] - points[previous_node]) * inverse_factor
        squared_heading = square_norm(heading)
        point_cost = compute_distance_cost(square_norm(point - guide_points[index]), tolerance)
        for edge in range(first_edges[node], first_edges[node + 1]):
            target = targets[edge]
            if not is_allowed[target] or (target == previous_node and not is_looped[index]):
                continue
            end = (points[target] - placement.offset) * inverse_factor
            vector = end - point
            squared_chord = square_norm(vector) + 1e-18
            length = lengths_m[edge] * inverse_size
            turn_cosine = compute_dot(heading, vector) / math.sqrt(
                squared_heading * squared_chord + 1e-30
            )
            edge_cost = cost + weights.turn * (1 - turn_cosine)
            edge_cost += length * (weights.length + way_costs[flags[edge]])

            # The edge's end may be matched to each guide point ahead that is locally nearest.
            farthest_index = min(last_index, index + int((length + weights.skip) / spacing))
            charged_index = index
            distance_before = np.inf
            distance_after = square_norm(end - guide_points[index])
            for end_index in range(index, farthest_index + 1):
                squared_distance = distance_after
                is_last = end_index == last_index
                distance_after = np.inf if is_last else square_norm(end - guide_points[end_index + 1])
                is_nearest = distance_before > squared_distance <= distance_after
                distance_before = squared_distance
                if not (is_nearest or is_last) or squared_distance > MAX_DEVIATION**2:
                    continue

                while charged_index < end_index:
                    charged_index += 1
                    offset = guide_points[charged_index] - point
                    fraction = min(1.0, max(0.0, compute_dot(offset, vector) / squared_chord))
                    miss = compute_distance_cost(square_norm(offset - vector * fraction), tolerance)
                    edge_cost += (
                        weights.outline_distance * spacing * point_weights[charged_index] * miss
                    )
                along = vector * (tangents[index] + tangents[end_index]).conjugate() * 0.5
                end_point_cost = compute_distance_cost(squared_distance, tolerance)
                end_cost = (
                    edge_cost
                    + weights.route_distance * length * 0.5 * (point_cost + end_point_cost)
                    + weights.sideways * abs(along.imag)
                    + weights.no_progress * (length - along.real)
                )
                if end_cost > best_costs[end_index] + weights.beam_cost:
                    continue
                reached_index = max(reached_index, end_index)
                for passed_index in range(index + 1, end_index + 1):
                    best_costs[passed_index] = min(best_costs[passed_index], end_cost)
                heapq.heappush(queue, (end_index * INDEX_STRIDE + end_cost, target + 0, edge + 0, state))

    for state in range(state_count):
        settled_indices[state_edges[state]] = -1
        settled_indices[state_nodes[state]] = -1
    return trace_back(states, parents, final_state)


@compile_kernel
def trace_back(states: Walk, parents: IndexArray, final_state: int) -> Walk:
    path = np.empty(len(parents), np.int32)
    first = len(path)
    state = final_state
    while state >= 0:
        first -= 1
        path[first] = state
        state = parents[state]
    path = path[first:]
    return Walk(states.nodes[path], states.edges[path], states.indices[path])
