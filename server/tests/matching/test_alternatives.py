import pytest

from tests.matching.networks import build_ring, build_town, place_motif


def list_choices(result):
    return [(alternative.motif_id, alternative.target_km) for alternative in result.alternatives]


def test_other_motif_is_offered_where_only_it_fits():
    result = build_ring(place_motif("fish", 5)).search("star", 5)

    assert list_choices(result) == [("fish", 5)]


def test_other_distance_is_offered_where_only_it_fits():
    result = build_ring(place_motif("star", 10)).search("star", 5)

    assert list_choices(result) == [("star", 10)]


def test_alternative_is_named_by_its_own_distance():
    result = build_ring(place_motif("star", 9.1)).search("star", 5)

    assert list_choices(result) == [("star", 9)]


def test_alternative_deviation_is_relative_to_the_distance_that_it_names():
    route = build_ring(place_motif("star", 9.1)).search("star", 5).alternatives[0].route

    assert route.deviation_pct == pytest.approx((route.distance_km / 9 - 1) * 100, abs=0.01)


def test_at_most_three_alternatives_are_offered():
    result = build_town(radius_m=3000, block_m=150).search("leaf", 2)

    assert len(result.alternatives) == 3


def test_search_with_suggestions_has_no_alternatives():
    assert build_town().search().alternatives == []
