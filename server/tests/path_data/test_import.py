"""What an imported extract turns into."""

import sys
from xml.etree import ElementTree

import pytest
from sqlalchemy import select

from runeline.database import db
from runeline.matching.network import SegmentFlag
from runeline.path_data import extract_reader
from runeline.path_data.region_import import import_region
from runeline.places.models import LocalName
from tests.path_data.extracts import A, B, C, D, E, Extract, F, list_segments, load_prepared_network

MISSING_NODE_ID = 999


def list_places():
    query = select(LocalName.name, LocalName.lon, LocalName.lat).distinct()
    return {name: pytest.approx((lon, lat)) for name, lon, lat in db.session.execute(query)}


@pytest.mark.parametrize("suffix", [".osm.pbf", ".osm", ".osm.gz", ".osm.bz2"])
def test_each_format_gives_the_segments_of_its_ways(app_context, tmp_path, suffix):
    import_region(Extract().add_way(A, B, C).write(tmp_path / f"town{suffix}"))

    assert list_segments(load_prepared_network()) == [(A, B), (B, C)]


def test_extract_with_the_sorted_header_gives_the_segments_of_its_ways(app_context, tmp_path):
    import_region(Extract(is_sorted=True).add_way(A, B, C).write(tmp_path / "town.osm.pbf"))

    assert list_segments(load_prepared_network()) == [(A, B), (B, C)]


def test_progress_reaches_100_percent_on_a_terminal(import_extract, capsys, monkeypatch):
    monkeypatch.setattr(sys.stderr, "isatty", lambda: True)

    import_extract(Extract().add_way(A, B))

    output = capsys.readouterr().err
    assert "Reading: 100%" in output
    assert "Storing: 100%" in output


def test_refused_way_is_left_out(import_extract):
    import_extract(Extract().add_way(A, B).add_way(B, C, highway="motorway"))

    assert list_segments(load_prepared_network()) == [(A, B)]


def test_roads_mode_leaves_out_trails(import_extract):
    import_extract(Extract().add_way(A, B).add_way(B, C, highway="path"))

    assert list_segments(load_prepared_network(mode="roads")) == [(A, B)]


def test_segment_has_the_flags_of_its_way(import_extract):
    import_extract(Extract().add_way(A, B, highway="steps"))

    assert load_prepared_network().flags.tolist() == [SegmentFlag.TRAIL | SegmentFlag.STEPS]


def test_way_with_missing_nodes_keeps_its_complete_parts(import_extract):
    extract = Extract().add_way(
        MISSING_NODE_ID, A, B, MISSING_NODE_ID + 1, C, D, MISSING_NODE_ID + 2
    )
    import_extract(
        extract.add_way(MISSING_NODE_ID, MISSING_NODE_ID + 3, highway="path", name="Gone")
    )

    assert list_segments(load_prepared_network()) == [(A, B), (C, D)]


def test_nodes_after_their_way_are_located_and_block_it(app_context, tmp_path):
    extract = Extract()
    extract.add_node(D, barrier="wall")
    path = extract.add_way(A, B, C, D).write(tmp_path / "town.osm")
    document = ElementTree.parse(path)
    wall, node_a, node_b, node_c, way = document.getroot()
    document.getroot()[:] = [node_b, node_a, way, node_c, wall]
    document.write(path)

    import_region(path)

    assert list_segments(load_prepared_network()) == [(A, B), (B, C)]


def test_ways_without_two_distinct_nodes_give_no_segment(import_extract):
    import_extract(Extract().add_way().add_way(A).add_way(B, B).add_way(C, D))

    assert list_segments(load_prepared_network()) == [(C, D)]


def test_blocked_node_cuts_its_way(import_extract):
    extract = Extract()
    extract.add_node(C, barrier="gate", locked="yes")
    import_extract(extract.add_way(A, B, C, D, E))

    assert list_segments(load_prepared_network()) == [(A, B), (D, E)]


def test_open_gate_keeps_its_way(import_extract):
    extract = Extract()
    extract.add_node(B, barrier="gate")
    import_extract(extract.add_way(A, B, C))

    assert list_segments(load_prepared_network()) == [(A, B), (B, C)]


def test_blocked_node_cuts_a_way_of_a_later_block(import_extract, monkeypatch):
    monkeypatch.setattr(extract_reader, "BLOCK_SIZE_BYTES", 1)
    extract = Extract()
    extract.add_node(C, barrier="wall")
    extract.add_node(F, barrier="wall")
    import_extract(extract.add_way(A, B, C).add_way(D, E, F))

    assert list_segments(load_prepared_network()) == [(A, B), (D, E)]


def test_tunnel_over_200_m_is_left_out(import_extract):
    # Neighbouring points are 76 m apart.
    extract = Extract().add_way(A, B, C, D, highway="footway", tunnel="yes")
    import_extract(extract.add_way(D, E, F, highway="footway", tunnel="yes"))

    assert list_segments(load_prepared_network()) == [(D, E), (E, F)]


def test_long_building_passage_is_kept(import_extract):
    import_extract(Extract().add_way(A, F, highway="footway", tunnel="building_passage"))

    assert list_segments(load_prepared_network()) == [(A, F)]


@pytest.mark.parametrize(("value", "expected_segment"), [("yes", (A, B)), ("-1", (B, A))])
def test_one_way_segment_points_in_the_permitted_direction(import_extract, value, expected_segment):
    import_extract(Extract().add_way(A, B, highway="footway", **{"oneway:foot": value}))

    assert list_segments(load_prepared_network()) == [expected_segment]


def test_separators_in_a_tag_value_stay_text(import_extract):
    name = "Straße 1,access=no %20% 東京 N\u2028x"
    import_extract(Extract().add_way(A, B, highway="residential", name=name))

    assert list(list_places()) == [name]


def test_streets_parks_and_districts_enter_the_place_index(import_extract):
    extract = Extract().add_way(MISSING_NODE_ID, A, B, C, highway="residential", name="Herrengasse")
    extract.add_way(C, E, MISSING_NODE_ID, leisure="park", name="Stadtpark")
    extract.add_node(F, place="suburb", name="Lend")
    import_extract(extract)

    assert list_places() == {"Herrengasse": B, "Stadtpark": D, "Lend": F}


def test_reimport_replaces_the_places(import_extract):
    import_extract(Extract().add_way(A, B, highway="residential", name="Old Street"))
    import_extract(Extract().add_way(A, B, highway="residential", name="New Street"))

    assert list(list_places()) == ["New Street"]
