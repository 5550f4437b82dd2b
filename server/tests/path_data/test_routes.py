"""The search on stored path data."""

from functools import partial
from itertools import pairwise

import numpy as np

from runeline.matching.search import SearchQuery, find_routes
from runeline.motifs.outlines import get_outline
from runeline.path_data.networks import load_network
from tests.path_data.extracts import LAT, Extract, build_generated_extract

# On a cell border.
BORDER_LON = 15.44
FORBIDDEN_TAGS = [
    {"highway": "motorway"},
    {"route": "ferry"},
    {"highway": "residential", "access": "private"},
    {"highway": "path", "sac_scale": "alpine_hiking"},
]


def list_streets():
    """Return the points and tags of the generated streets in a strip along BORDER_LON."""
    extract = build_generated_extract(LAT, BORDER_LON, 1)
    streets = [([extract.nodes[node_id][0] for node_id in ids], tags) for ids, tags in extract.ways]
    return [street for street in streets if abs(street[0][0][0] - BORDER_LON) < 0.011]


def find_heart_routes():
    query = SearchQuery(LAT, BORDER_LON, "heart", get_outline("heart", None), target_km=5)
    load = partial(load_network, "prepared", LAT, BORDER_LON, mode="roads_trails")
    return find_routes(query, load, check_cancelled=lambda: None).suggestions


def build_segment_key(points):
    return frozenset(map(tuple, np.round(points, 6).tolist()))


def test_route_crosses_the_border_of_two_regions(import_extract):
    west, east = Extract(), Extract()
    for points, tags in list_streets():
        (west if points[0][0] < BORDER_LON else east).add_way(*points, **tags)
    import_extract(west, "west")
    import_extract(east, "east")

    lons = find_heart_routes()[0].coordinates[:, 0]

    assert lons.min() < BORDER_LON - 0.003
    assert lons.max() > BORDER_LON + 0.003


def test_routes_use_no_forbidden_way_and_no_locked_gate(import_extract):
    streets = list_streets()
    extract = Extract()
    gate_points = {points[0] for points, _ in streets[::97]}
    for point in sorted(gate_points):
        extract.add_node(point, barrier="gate", locked="yes")
    permitted_keys = set()
    for index, (points, tags) in enumerate(streets):
        is_forbidden = index % 11 == 0
        extract.add_way(*points, **(FORBIDDEN_TAGS[index % 4] if is_forbidden else tags))
        if not is_forbidden and "access" not in tags and gate_points.isdisjoint(points):
            permitted_keys.add(build_segment_key(points))
    import_extract(extract)

    routes = find_heart_routes()

    used_keys = {
        build_segment_key(pair) for route in routes for pair in pairwise(route.coordinates)
    }
    assert used_keys
    assert used_keys <= permitted_keys
