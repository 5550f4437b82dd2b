import numpy as np
import pytest

from runeline.matching.network import SegmentFlag
from tests.matching.networks import Streets, build_ring, place_motif

FLAG_FIELDS = [
    (SegmentFlag.STEPS, "steps_m"),
    (SegmentFlag.TUNNEL, "tunnel_m"),
    (SegmentFlag.MAIN_ROAD, "main_road_m"),
]


def build_twin_rings(node_count=200):
    """Return two hearts about 5 m apart, with a link at every tenth node."""
    heart = place_motif("heart", 5)
    streets = build_ring(heart, node_count) + build_ring(heart * 1.007, node_count)
    links = np.arange(0, node_count, 10)[:, None] + [0, node_count]
    return Streets(
        streets.points,
        np.concatenate([streets.segments, links]),
        np.concatenate([streets.flags, np.zeros(len(links), np.uint8)]),
    )


@pytest.mark.parametrize(("flag", "field"), FLAG_FIELDS)
def test_flagged_length_is_reported(flag, field):
    streets = build_ring(place_motif("heart", 5), node_count=200)
    streets = streets.flag_segments(np.isin(np.arange(200), [30, 31, 32, 33]), flag)

    assert getattr(streets.search().suggestions[0], field) == pytest.approx(100, abs=1)


@pytest.mark.parametrize(("flag", "field"), FLAG_FIELDS)
@pytest.mark.parametrize("flagged_ring", [0, 1])
def test_flagged_way_is_avoided_where_an_equal_line_exists(flag, field, flagged_ring):
    streets = build_twin_rings()
    streets = streets.flag_segments(np.arange(len(streets.flags)) // 200 == flagged_ring, flag)

    assert getattr(streets.search().suggestions[0], field) == 0


def test_route_keeps_to_one_pavement():
    streets = build_twin_rings()
    streets = streets.flag_segments(np.arange(len(streets.flags)) >= 400, SegmentFlag.CROSSING)

    nodes = streets.list_route_nodes(streets.search().suggestions[0])

    assert len({node // 200 for node in nodes}) == 1


def test_turn_count_is_the_number_of_corners_after_the_start():
    # The pin is beside the middle of the arrow's base, so the route passes all seven corners.
    arrow = place_motif("arrow", 5)
    base_middle = complex(arrow.real[arrow.imag == arrow.imag.min()].mean(), arrow.imag.min())
    streets = build_ring(arrow - base_middle, node_count=1000)

    assert streets.search("arrow").suggestions[0].turn_count == 7
