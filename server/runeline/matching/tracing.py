"""Turns a placement into a walk: first on the thinned graph, then on the streets along it."""

import math
from typing import NamedTuple

import numpy as np

from runeline.arrays import BoolArray, IndexArray, PointArray
from runeline.matching.graph import Graph, Walk
from runeline.matching.kernels import compile_kernel, square_norm
from runeline.matching.placement import Placement
from runeline.matching.preferences import WAY_COSTS
from runeline.matching.routing import Weights, Workspace, create_workspace, follow_guide
from runeline.matching.template import Guide, Template
from runeline.matching.thinning import ThinnedGraph
from runeline.matching.walks import extract_lap

# A closed outline is followed for a lap and this much more, from one of several starts.
LAP_OVERLAP = 0.25
LAP_START_COUNT = 5
START_RADIUS = 0.15
START_NODE_COUNT = 8
MIN_WALK_NODE_COUNT = 3


class Layer(NamedTuple):
    graph: Graph
    is_allowed: BoolArray
    workspace: Workspace


def create_layer(graph: Graph, is_allowed: bool) -> Layer:
    return Layer(graph, np.full(len(graph.points), is_allowed), create_workspace(graph))


class Tracer:
    """Traces one outline at any placement. lap_start picks where a closed outline begins."""

    def __init__(self, streets: Graph, thinned: ThinnedGraph, template: Template) -> None:
        self.street_node_count = len(streets.points)
        self._thinned = thinned
        self._is_closed = template.is_closed
        self._guides = build_lap_guides(template)
        self._linked_clusters = np.flatnonzero(np.diff(thinned.graph.first_edges)).astype(np.int32)
        self._thinned_layer = create_layer(thinned.graph, is_allowed=True)
        self._street_layer = create_layer(streets, is_allowed=False)

    def trace_thinned(self, placement: Placement, weights: Weights, lap_start: int) -> Walk | None:
        guide = self._guides[lap_start % len(self._guides)]
        start_clusters = self._find_start_clusters(guide, placement, self._linked_clusters)
        return self._find_walk(self._thinned_layer, guide, placement, weights, start_clusters)

    def trace_streets(self, placement: Placement, weights: Weights, lap_start: int) -> Walk | None:
        """Route on the streets within the clusters that the thinned walk passes.

        That corridor keeps the router from going up one pavement and back down the other.
        """
        thinned_walk = self.trace_thinned(placement, weights, lap_start)
        if thinned_walk is None:
            return None
        thinned, guide = self._thinned, self._guides[lap_start % len(self._guides)]
        start_clusters = self._find_start_clusters(guide, placement, np.sort(thinned_walk.nodes))
        start_nodes = thinned.centre_nodes[start_clusters]
        corridor = list_members(thinned.first_members, thinned.members, thinned_walk.nodes)
        self._street_layer.is_allowed[corridor] = True
        walk = self._find_walk(self._street_layer, guide, placement, weights, start_nodes)
        self._street_layer.is_allowed[corridor] = False
        return walk

    def _find_walk(
        self, layer: Layer, guide: Guide, placement: Placement, weights: Weights, starts: IndexArray
    ) -> Walk | None:
        graph, is_allowed, workspace = layer
        walk = follow_guide(
            graph, guide, placement, weights, WAY_COSTS, starts, is_allowed, workspace
        )
        if self._is_closed and len(walk.nodes):
            walk = extract_lap(walk)
        return walk if len(walk.nodes) >= MIN_WALK_NODE_COUNT else None

    def _find_start_clusters(
        self, guide: Guide, placement: Placement, clusters: IndexArray
    ) -> IndexArray:
        start_point = placement.factor * guide.points[0] + placement.offset
        radius_m = START_RADIUS * abs(placement.factor)
        return find_nearest_nodes(self._thinned.graph.points, clusters, start_point, radius_m)


def build_lap_guides(template: Template) -> list[Guide]:
    guide = template.guide
    if not template.is_closed:
        return [guide]
    count = len(guide.points)
    guides = []
    for lap_start in range(LAP_START_COUNT):
        first_index = lap_start * count // LAP_START_COUNT
        order = (first_index + np.arange(math.ceil(count * (1 + LAP_OVERLAP)))) % count
        guides.append(
            guide._replace(
                points=guide.points[order],
                tangents=guide.tangents[order],
                weights=guide.weights[order],
                is_looped=guide.is_looped[order],
                skip_counts=guide.skip_counts[order],
            )
        )
    return guides


@compile_kernel
def find_nearest_nodes(
    points: PointArray, nodes: IndexArray, centre: complex, radius_m: float
) -> IndexArray:
    """Return the nearest of nodes within radius_m of centre. nodes run from south to north."""
    low, high = 0, len(nodes)
    while low < high:
        middle = (low + high) // 2
        if points[nodes[middle]].imag < centre.imag - radius_m:
            low = middle + 1
        else:
            high = middle
    nearest_nodes = np.full(START_NODE_COUNT, -1, np.int32)
    squared_distances = np.full(START_NODE_COUNT, radius_m * radius_m)
    farthest_slot = 0
    for node in nodes[low:]:
        if points[node].imag > centre.imag + radius_m:
            break
        squared_distance = square_norm(points[node] - centre)
        if squared_distance < squared_distances[farthest_slot]:
            nearest_nodes[farthest_slot], squared_distances[farthest_slot] = node, squared_distance
            farthest_slot = int(squared_distances.argmax())
    return nearest_nodes[nearest_nodes >= 0]


@compile_kernel
def list_members(
    first_members: IndexArray, members: IndexArray, clusters: IndexArray
) -> IndexArray:
    nodes = np.empty((first_members[clusters + 1] - first_members[clusters]).sum(), np.int32)
    count = 0
    for cluster in clusters:
        for slot in range(first_members[cluster], first_members[cluster + 1]):
            nodes[count] = members[slot]
            count += 1
    return nodes
