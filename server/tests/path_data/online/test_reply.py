import json
from datetime import UTC, datetime

import pytest

from runeline.path_data.errors import DownloadError
from runeline.path_data.overpass_reply import parse_reply


def build_way(node_ids, **overrides):
    return {
        "type": "way",
        "id": 1,
        "nodes": node_ids,
        "geometry": [{"lat": 47.07, "lon": 15.43 + node_id / 1000} for node_id in node_ids],
        "tags": {"highway": "residential"},
    } | overrides


def parse_node_id_pairs(*elements):
    segments = parse_reply(json.dumps({"elements": elements}).encode()).segments
    return segments["node_ids"].tolist()


def test_refused_way_is_left_out():
    private_way = build_way([2, 3], tags={"highway": "service", "access": "private"})

    assert parse_node_id_pairs(build_way([1, 2]), private_way) == [[1, 2]]


def test_barrier_after_its_way_cuts_it():
    wall = {"type": "node", "id": 3, "lat": 47.07, "lon": 15.433, "tags": {"barrier": "wall"}}

    assert parse_node_id_pairs(build_way([1, 2, 3, 4]), wall) == [[1, 2]]


def test_null_in_geometry_is_a_missing_node():
    way = build_way([1, 2, 3])
    way["geometry"][0] = None

    assert parse_node_id_pairs(way) == [[2, 3]]


def test_data_date_is_the_timestamp_of_the_database():
    body = b'{"osm3s": {"timestamp_osm_base": "2026-03-04T05:06:07Z"}, "elements": []}'

    assert parse_reply(body).data_date == datetime(2026, 3, 4, 5, 6, 7, tzinfo=UTC)


@pytest.mark.parametrize(
    "reply",
    [
        None,
        [],
        {},
        {"elements": None},
        {"elements": {}},
        {"elements": [1]},
        {"elements": [], "remark": "runtime error: Query run out of memory"},
        {"elements": [], "osm3s": {"timestamp_osm_base": "unknown"}},
        {"elements": [build_way([1, 2], geometry=None)]},
        {"elements": [build_way([1, 2], geometry=[{"lat": 1, "lon": 1}])]},
        {"elements": [build_way([1, 2], geometry=[{"lat": 91, "lon": 1}] * 2)]},
        {"elements": [build_way([1, 2], geometry=[{"lat": "north", "lon": 1}] * 2)]},
        {"elements": [build_way([1, 2], nodes=[1, 2**70])]},
    ],
)
def test_unexpected_json_is_an_invalid_reply(reply):
    with pytest.raises(DownloadError) as error:
        parse_reply(json.dumps(reply).encode())

    assert error.value.reason == "invalid_reply"
