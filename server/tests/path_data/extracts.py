"""Writes small extracts, and describes loaded networks in terms that a test can compare."""

from dataclasses import dataclass, field

import numpy as np
import osmium
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from runeline.path_data.grid import compute_enclosing_box, list_cells_within
from runeline.path_data.networks import load_network
from runeline.path_data.region_import import import_region
from runeline_dev.generated_streets import generate_streets

# A start in the middle of a cell, and points about 100 m apart in that cell, as (lon, lat).
LAT, LON = 47.07, 15.43
A, B, C, D, E, F = ((round(LON + 0.001 * index, 3), LAT) for index in range(6))


@dataclass
class Extract:
    """Ways share a node wherever they are given the same point, or the same id from add_node."""

    first_id: int = 1
    is_sorted: bool = False
    nodes: dict = field(default_factory=dict)
    ways: list = field(default_factory=list)
    ids_by_point: dict = field(default_factory=dict)

    def add_node(self, point, **tags):
        node_id = self.first_id + len(self.nodes)
        self.nodes[node_id] = (point, tags)
        self.ids_by_point.setdefault(point, node_id)
        return node_id

    def get_node_id(self, node):
        return node if isinstance(node, int) else self.ids_by_point.get(node) or self.add_node(node)

    def add_way(self, *nodes, **tags):
        node_ids = [self.get_node_id(node) for node in nodes]
        self.ways.append((node_ids, tags or {"highway": "residential"}))
        return self

    def write(self, path, data_date=None):
        header = osmium.io.Header()
        if self.is_sorted:
            header.set("sorting", "Type_then_ID")
        if data_date:
            header.set("osmosis_replication_timestamp", data_date)
        with osmium.SimpleWriter(path, header=header, overwrite=True) as writer:
            for node_id, (point, tags) in self.nodes.items():
                writer.add_node(osmium.osm.mutable.Node(id=node_id, location=point, tags=tags))
            for way_id, (node_ids, tags) in enumerate(self.ways, start=1):
                writer.add_way(osmium.osm.mutable.Way(id=way_id, nodes=node_ids, tags=tags))
        return path


def write_poly(path, west, south, east, north):
    points = [(west, south), (east, south), (east, north), (west, north)]
    path.write_text("title\n1\n" + "".join(f" {lon} {lat}\n" for lon, lat in points) + "END\nEND\n")
    return path


def build_generated_extract(lat, lon, radius_m):
    """Return the Overpass stand-in's streets around a start."""
    extract = Extract()
    for street in generate_streets(*compute_enclosing_box(list_cells_within(lat, lon, radius_m))):
        extract.add_way(*((point.lon, point.lat) for point in street.junctions), **street.tags)
    return extract


def import_generated_region(directory, lat, lon, radius_m):
    extract = build_generated_extract(lat, lon, radius_m)
    return import_region(extract.write(directory / "generated.osm.pbf"))


def list_segments(network):
    """Return the sorted segments, each as a pair of (lon, lat)."""
    pairs = network.coordinates[network.segments].tolist()
    return sorted((tuple(first), tuple(second)) for first, second in pairs)


def load_prepared_network(lat=LAT, lon=LON, radius_m=5000, mode="roads_trails"):
    return load_network("prepared", lat, lon, radius_m, mode)


def count_components(network):
    """Return the number of connected groups of segments."""
    node_count = len(network.coordinates)
    graph = coo_array((np.ones(len(network.segments)), network.segments.T), (node_count,) * 2)
    return len(np.unique(connected_components(graph, directed=False)[1][network.segments]))
