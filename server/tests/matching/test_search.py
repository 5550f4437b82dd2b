from dataclasses import replace

import numpy as np
import pytest
import shapely

from runeline.matching.network import PathNetwork
from runeline.matching.search import SearchQuery, find_routes
from runeline.motifs.outlines import PRESET_OUTLINES
from tests.matching.networks import (
    BOW_TIE,
    CIRCLE,
    LETTER_M,
    build_line,
    build_outline,
    build_ring,
    build_town,
    place_motif,
)

EARTH_RADIUS_KM = 6371.0


def measure_great_circle_km(coordinates):
    lons, lats = np.radians(coordinates).T
    vectors = np.array([np.cos(lats) * np.cos(lons), np.cos(lats) * np.sin(lons), np.sin(lats)])
    return EARTH_RADIUS_KM * np.linalg.norm(np.diff(vectors), axis=0).sum()


@pytest.mark.parametrize("motif_id", PRESET_OUTLINES)
def test_shape_planted_in_noise_is_found(motif_id):
    planted = place_motif(motif_id, 5, bearing=130, centre=700 - 400j)
    streets = build_town(radius_m=2500, block_m=140, missing_fraction=0.25) + build_ring(planted)

    route = streets.search(motif_id).suggestions[0]

    found = build_line(streets.project_route(route))
    assert shapely.hausdorff_distance(found, build_line(planted)) < 20


def test_upright_bearing_is_the_direction_of_the_shapes_top():
    route = build_ring(place_motif("heart", 5, bearing=130)).search().suggestions[0]

    assert route.upright_bearing == pytest.approx(130, abs=1)


def test_upright_bearing_of_a_symmetric_shape_is_the_one_nearest_to_north():
    route = build_ring(place_motif("star", 5, bearing=150)).search("star").suggestions[0]

    assert route.upright_bearing == pytest.approx(150 - 2 * 72, abs=1)


def test_circle_is_refused_as_a_heart():
    assert build_ring(CIRCLE * 5000 / np.pi).search("heart").suggestions == []


def test_route_that_crosses_itself_on_a_bridge_is_refused_as_a_heart():
    heart = place_motif("heart", 5)
    direction = (heart[13] - heart[12]) / abs(heart[13] - heart[12])
    ramp = heart[12] + direction * np.array([40, 40 + 25j, 15 + 25j, 15 - 15j])

    assert build_ring(np.insert(heart, 13, ramp), node_count=1000).search().suggestions == []


def test_shape_beyond_two_kilometres_is_refused():
    assert build_ring(place_motif("heart", 5, centre=3000)).search().suggestions == []


def test_shape_far_off_the_target_distance_is_refused():
    assert build_ring(place_motif("heart", 4.1)).search(target_km=5).suggestions == []


def test_same_request_gives_the_same_routes():
    first, second = (build_town().search().suggestions for _ in range(2))

    assert first
    assert [route.coordinates.tolist() for route in first] == [
        route.coordinates.tolist() for route in second
    ]


def test_routes_stay_within_max_radius():
    streets = build_town()

    routes = streets.search(max_radius_m=1000).suggestions

    assert max(np.abs(streets.project_route(route)).max() for route in routes) <= 1000


def test_open_drawing_ends_away_from_its_start():
    streets = build_town()

    points = streets.project_route(streets.search("custom", 4, LETTER_M).suggestions[0])

    assert abs(points[-1] - points[0]) > 700


def test_open_route_starts_at_the_end_nearer_the_pin():
    streets = build_town()

    routes = streets.search("custom", 4, LETTER_M).suggestions

    ends = [streets.project_route(route)[[0, -1]] for route in routes]
    assert [abs(first) <= abs(last) for first, last in ends] == [True] * 6


def test_self_crossing_drawing_crosses_itself():
    streets = build_town()

    points = streets.project_route(streets.search("custom", 5, BOW_TIE).suggestions[0])

    assert not shapely.is_simple(build_line(points))


def test_scribble_has_no_suggestions():
    scribble = np.random.default_rng(0).random((64, 2)) @ [1, 1j]

    assert build_town().search("custom", 5, scribble).suggestions == []


def test_short_winding_scribble_has_no_suggestions():
    scribble = np.cumsum(np.random.default_rng(0).normal(0, 0.08, (64, 2)) @ [1, 1j])

    assert build_town(block_m=30).search("custom", 12, scribble).suggestions == []


def test_drawn_stem_is_run_out_and_back():
    streets = build_town()
    letter_t = build_outline((0, 1), (1, 1), (0.5, 1), (0.5, 0))

    nodes = streets.list_route_nodes(streets.search("custom", 4, letter_t).suggestions[0])

    assert len(set(nodes)) < 0.9 * len(nodes)


def test_empty_network_has_no_routes():
    network = PathNetwork(np.empty((0, 2)), np.empty((0, 2), np.int32), np.empty(0, np.uint8))
    query = SearchQuery(0, 0, "heart", PRESET_OUTLINES["heart"], 5)

    result = find_routes(query, lambda _: network, lambda: None)

    assert (result.suggestions, result.alternatives) == ([], [])


def test_cancellation_ends_the_search():
    def raise_cancellation():
        raise InterruptedError

    streets = build_town()
    query = SearchQuery(streets.lat, streets.lon, "heart", PRESET_OUTLINES["heart"], 5)

    with pytest.raises(InterruptedError):
        find_routes(query, lambda _: streets.build_network(), raise_cancellation)


@pytest.mark.parametrize(
    ("lat", "lon"),
    [(78.2, 15.6), (-33.9, 151.2), (-16.8, 179.999), (65.0, -180.0)],
    ids=["high latitude", "southern hemisphere", "antimeridian", "on the antimeridian"],
)
class TestGeometry:
    @pytest.fixture
    def route(self, lat, lon):
        streets = replace(build_ring(place_motif("heart", 20, bearing=70)), lat=lat, lon=lon)
        return streets.search(target_km=20).suggestions[0]

    def test_distance_is_the_great_circle_length(self, route):
        expected_km = measure_great_circle_km(route.coordinates)

        assert route.distance_km == pytest.approx(expected_km, rel=0.002)

    def test_shape_keeps_its_proportions(self, route):
        assert route.score >= 98

    def test_upright_bearing_is_true(self, route):
        assert route.upright_bearing == pytest.approx(70, abs=1)
