"""How tiles and regions connect."""

import pytest

from runeline.matching.network import SegmentFlag
from tests.path_data.extracts import (
    LAT,
    LON,
    A,
    B,
    C,
    D,
    Extract,
    build_generated_extract,
    count_components,
    list_segments,
    load_prepared_network,
    write_poly,
)

# In the cells east and north of A's.
EAST, NORTH = (15.45, LAT), (LON, 47.09)
OLD_DATE, NEW_DATE = "2020-01-01T00:00:00Z", "2026-01-01T00:00:00Z"


def build_bridge_extract():
    """Return two ways that each have a node of their own at B."""
    extract = Extract().add_way(A, B, C)
    return extract.add_way(NORTH, extract.add_node(B), (15.431, 47.069))


def test_ways_connect_across_tile_borders(import_extract):
    import_extract(Extract().add_way(A, EAST).add_way(EAST, (15.451, LAT)).add_way(NORTH, A))

    assert count_components(load_prepared_network()) == 1


def test_segment_across_a_tile_border_is_loaded_once(import_extract):
    import_extract(Extract().add_way(A, EAST))

    assert list_segments(load_prepared_network()) == [(A, EAST)]


def test_distinct_nodes_at_one_position_stay_apart(import_extract):
    import_extract(build_bridge_extract())

    assert count_components(load_prepared_network()) == 2


def test_tiles_beyond_the_radius_are_not_loaded(import_extract):
    import_extract(Extract().add_way(A, B).add_way(EAST, (15.451, LAT)))

    assert list_segments(load_prepared_network(radius_m=500)) == [(A, B)]


def test_network_without_data_is_empty(app_context):
    assert load_prepared_network().segments.shape == (0, 2)


@pytest.mark.parametrize(("lat", "lon"), [(0, 0), (-16.8, 180), (78.2, 15.6)])
def test_every_permitted_street_is_loaded_anywhere_on_the_globe(import_extract, lat, lon):
    extract = build_generated_extract(lat, lon, 100)
    import_extract(extract)

    expected_segments = sorted(
        tuple(extract.nodes[node_id][0] for node_id in node_ids)
        for node_ids, tags in extract.ways
        if "access" not in tags
    )
    assert list_segments(load_prepared_network(lat, lon)) == expected_segments


def test_ways_that_are_split_at_the_antimeridian_connect(import_extract):
    extract = Extract().add_way((179.999, -16.8), (180, -16.8))
    import_extract(extract.add_way((-180, -16.8), (-179.999, -16.8)))

    assert count_components(load_prepared_network(-16.8, 179.999)) == 1


def test_neighbouring_regions_connect_at_identical_coordinates(import_extract):
    import_extract(Extract().add_way(A, B), "west")
    import_extract(Extract(first_id=100).add_way(B, EAST), "east")

    assert count_components(load_prepared_network()) == 1


def test_equal_node_ids_of_two_regions_do_not_connect(import_extract):
    import_extract(Extract().add_way(A, NORTH), "first")
    import_extract(Extract().add_way(B, EAST), "second")

    assert count_components(load_prepared_network()) == 2


def test_segment_of_three_overlapping_regions_is_loaded_once(import_extract):
    import_extract(Extract().add_way(A, B, C), "first")
    import_extract(Extract().add_way(B, C, D), "second")
    import_extract(Extract().add_way(D, C, B), "third")

    assert list_segments(load_prepared_network()) == [(A, B), (B, C), (C, D)]


def test_bridge_in_two_overlapping_regions_does_not_connect_to_the_road_below(import_extract):
    import_extract(build_bridge_extract(), "first")
    import_extract(build_bridge_extract(), "second")

    assert count_components(load_prepared_network()) == 2


def test_newer_region_decides_the_flags_of_a_shared_segment(import_extract):
    import_extract(Extract().add_way(A, B, highway="path"), "recent", data_date=NEW_DATE)
    import_extract(Extract().add_way(A, B), "dated", data_date=OLD_DATE)

    assert load_prepared_network().flags.tolist() == [SegmentFlag.TRAIL]


def test_newer_region_hides_older_ways_in_the_cells_inside_its_boundary(import_extract, tmp_path):
    poly_path = write_poly(tmp_path / "new.poly", 15.41, 47.05, 15.445, 47.085)
    import_extract(Extract().add_way(A, B, C).add_way(EAST, NORTH), "dated", data_date=OLD_DATE)
    recent = Extract().add_way(A, B).add_way(B, C, highway="service", access="private")
    import_extract(recent, "recent", poly_path, NEW_DATE)

    assert list_segments(load_prepared_network()) == [(A, B), (EAST, NORTH)]
