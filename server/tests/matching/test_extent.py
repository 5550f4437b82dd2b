import pytest

from runeline.matching.extent import compute_max_distance_km
from runeline.motifs.outlines import PRESET_OUTLINES
from tests.matching.networks import build_town


@pytest.mark.parametrize("motif_id", ["heart", "star", "bone"])
def test_route_of_the_max_distance_is_found_within_the_radius(motif_id):
    target_km = compute_max_distance_km(PRESET_OUTLINES[motif_id], radius_m=5000)
    streets = build_town(radius_m=5000, block_m=200)

    routes = streets.search(motif_id, target_km, max_radius_m=5000).suggestions

    assert routes[0].deviation_pct <= 5


@pytest.mark.parametrize("motif_id", ["heart", "star", "bone"])
def test_route_well_beyond_the_max_distance_is_not_on_target(motif_id):
    # Staircases along a grid lengthen a route by up to 41%.
    target_km = 1.6 * compute_max_distance_km(PRESET_OUTLINES[motif_id], radius_m=5000)
    streets = build_town(radius_m=5000, block_m=200)

    routes = streets.search(motif_id, target_km, max_radius_m=5000).suggestions

    assert all(route.deviation_pct > 5 for route in routes)
