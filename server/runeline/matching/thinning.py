"""Thins the street graph to the scale of a drawing.

Nearby nodes merge into clusters, so a junction with its pavements and crossings becomes one
node, and the thinned graph has about the same size at every target distance.
"""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components

from runeline.arrays import FloatArray, IndexArray
from runeline.matching.graph import Graph, assemble_graph, group_by_key, remove_dead_ends
from runeline.matching.kernels import compile_kernel
from runeline.matching.network import SegmentFlag

MAX_CLUSTER_QUEUE_LENGTH = 1 << 16
# Between junctions, centres lie this many times farther apart.
BEND_SPACING_RATIO = 2.0


@dataclass(frozen=True)
class ThinnedGraph:
    # One node for each cluster, sorted from south to north.
    graph: Graph
    # The street node at the centre of each cluster.
    centre_nodes: IndexArray
    # Cluster c holds the street nodes members[first_members[c] : first_members[c + 1]].
    first_members: IndexArray
    members: IndexArray


def thin_graph(streets: Graph, radius_m: float, min_component_m: float) -> ThinnedGraph:
    """Merge nodes within radius_m along the streets, and drop what no route can use."""
    node_count = len(streets.points)
    degrees = np.diff(streets.first_edges)
    sources = np.repeat(np.arange(node_count, dtype=np.int32), degrees)
    # Road junctions become centres first, then other junctions, then the bends between them.
    road_degrees = np.bincount(
        sources[streets.flags & SegmentFlag.TRAIL.value == 0], minlength=node_count
    )
    priorities = (4 * (road_degrees > 2) + np.minimum(degrees, 4)).astype(np.int8)
    order = np.argsort(-priorities, kind="stable")[: np.count_nonzero(degrees)].astype(np.int32)
    node_centres, distances_m = grow_clusters(streets, order, radius_m)

    centre_nodes = np.flatnonzero(node_centres == np.arange(node_count)).astype(np.int32)
    centre_nodes = centre_nodes[np.argsort(streets.points.imag[centre_nodes])]
    # A node that no edge leaves can have the centre -1. Those share one extra cluster.
    clusters_by_centre = np.full(node_count + 1, len(centre_nodes), np.int32)
    clusters_by_centre[centre_nodes] = np.arange(len(centre_nodes))
    node_clusters = clusters_by_centre[node_centres]

    is_link = node_clusters[sources] != node_clusters[streets.targets]
    links = np.flatnonzero(is_link & (node_centres[streets.targets] >= 0))
    link_sources, link_targets = sources[links], streets.targets[links]
    graph = assemble_graph(
        streets.points[centre_nodes],
        node_clusters[link_sources],
        node_clusters[link_targets],
        distances_m[link_sources] + streets.lengths_m[links] + distances_m[link_targets],
        streets.flags[links],
    )
    first_members, members = group_by_key(node_clusters, len(centre_nodes) + 1)
    return ThinnedGraph(prune_graph(graph, min_component_m), centre_nodes, first_members, members)


@compile_kernel
def grow_clusters(
    graph: Graph, order: IndexArray, radius_m: float
) -> tuple[IndexArray, FloatArray]:
    """Return each node's nearest centre and its distance. Unclaimed nodes become centres."""
    _, first_edges, targets, lengths_m, _ = graph
    centres = np.full(len(graph.points), -1, np.int32)
    distances_m = np.full(len(graph.points), radius_m * BEND_SPACING_RATIO)
    queue = np.empty(MAX_CLUSTER_QUEUE_LENGTH, np.int32)
    for centre in order:
        is_junction = first_edges[centre + 1] - first_edges[centre] > 2
        if centres[centre] >= 0 and (distances_m[centre] < radius_m or not is_junction):
            continue
        centres[centre], distances_m[centre], queue[0] = centre, 0.0, centre
        head, tail = 0, 1
        while head < tail:
            node = queue[head]
            head += 1
            for edge in range(first_edges[node], first_edges[node + 1]):
                target, distance_m = targets[edge], distances_m[node] + lengths_m[edge]
                if distance_m < distances_m[target] and tail < len(queue):
                    centres[target], distances_m[target], queue[tail] = centre, distance_m, target
                    tail += 1
    return centres, distances_m


@compile_kernel
def find_shortest_links(graph: Graph) -> tuple[IndexArray, IndexArray]:
    """Return the source and index of the shortest edge from each node to each neighbour."""
    _, first_edges, targets, lengths_m, _ = graph
    sources = np.empty(len(targets), np.int32)
    edges = np.empty(len(targets), np.int32)
    count = 0
    for node in range(len(graph.points)):
        first_slot = count
        for edge in range(first_edges[node], first_edges[node + 1]):
            slot = first_slot
            while slot < count and targets[edges[slot]] != targets[edge]:
                slot += 1
            if slot == count or lengths_m[edge] < lengths_m[edges[slot]]:
                sources[slot], edges[slot] = node, edge
            count = max(count, slot + 1)
    return sources[:count], edges[:count]


def prune_graph(graph: Graph, min_component_m: float) -> Graph:
    """Drop parallel edges, dead ends, and components with less than min_component_m of ways."""
    node_count = len(graph.points)
    sources, edges = find_shortest_links(graph)
    targets, lengths_m = graph.targets[edges], graph.lengths_m[edges]

    is_usable = sources < targets
    remove_dead_ends(sources, targets, is_usable, node_count)
    adjacency = csr_array(
        (np.ones(is_usable.sum()), (sources[is_usable], targets[is_usable])),
        shape=(node_count, node_count),
    )
    component_count, components = connected_components(adjacency, directed=False)
    component_lengths_m = np.bincount(components[sources], lengths_m * is_usable, component_count)
    is_node_kept = component_lengths_m[components] >= min_component_m
    is_kept = is_node_kept[sources] & is_node_kept[targets]
    return assemble_graph(
        graph.points,
        sources[is_kept],
        targets[is_kept],
        lengths_m[is_kept],
        graph.flags[edges[is_kept]],
    )
