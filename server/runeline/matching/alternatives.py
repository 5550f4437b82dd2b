"""Looks for other motifs and distances that work where a search found nothing."""

from collections.abc import Callable
from dataclasses import replace

from runeline.matching.network import PathNetwork
from runeline.matching.pipeline import SearchPass, SearchQuery, match_outline
from runeline.matching.refinement import Round
from runeline.matching.results import Alternative, Route
from runeline.motifs.outlines import PRESET_OUTLINES
from runeline.schemas import MAX_TARGET_KM, MIN_TARGET_KM

MAX_ALTERNATIVE_COUNT = 3
# The presets that need the fewest streets.
SIMPLE_MOTIF_IDS = ("lightning", "arrow", "fish", "heart", "bone")
# A longer route has more streets to choose from; a shorter one may fit a small town.
DISTANCE_RATIOS = (1.5, 0.6, 2.0, 3.0)
PASSES = (SearchPass((0.96, 1.04, 1.12), 100, (Round(6, 3), Round(2, 12))),)


def round_to_target_km(distance_km: float) -> float:
    """Return the nearest distance that the app's slider offers."""
    return min(MAX_TARGET_KM, max(MIN_TARGET_KM, round(2 * distance_km) / 2))


def build_alternative(motif_id: str, route: Route) -> Alternative:
    """Name the route by its own distance, since the runner did not ask for the one searched."""
    target_km = round_to_target_km(route.distance_km)
    deviation_pct = round(abs(route.distance_km / target_km - 1) * 100, 2)
    return Alternative(motif_id, target_km, replace(route, deviation_pct=deviation_pct))


def list_alternative_queries(query: SearchQuery) -> list[SearchQuery]:
    """Return the queries to try, the smallest change first."""
    distances_km = [round_to_target_km(query.target_km * ratio) for ratio in DISTANCE_RATIOS]
    choices = [(query.motif_id, distance_km) for distance_km in distances_km]
    for distance_km in (query.target_km, *distances_km):
        choices += [(motif_id, distance_km) for motif_id in SIMPLE_MOTIF_IDS]
    outlines = PRESET_OUTLINES | {query.motif_id: query.outline}
    return [
        replace(query, motif_id=motif_id, outline=outlines[motif_id], target_km=distance_km)
        for motif_id, distance_km in dict.fromkeys(choices)
        if (motif_id, distance_km) != (query.motif_id, query.target_km)
    ]


def find_alternatives(
    query: SearchQuery,
    load_network: Callable[[float], PathNetwork],
    check_cancelled: Callable[[], None],
) -> list[Alternative]:
    """Return up to MAX_ALTERNATIVE_COUNT routes, each for a different motif."""
    alternatives: list[Alternative] = []
    loaded_radius_m = query.radius_m
    network = load_network(loaded_radius_m)
    for other in list_alternative_queries(query):
        if any(alternative.motif_id == other.motif_id for alternative in alternatives):
            continue
        check_cancelled()
        if other.radius_m > loaded_radius_m:
            loaded_radius_m = other.radius_m
            network = load_network(loaded_radius_m)
        if routes := match_outline(other, network, PASSES, check_cancelled):
            alternatives.append(build_alternative(other.motif_id, routes[0]))
        if len(alternatives) == MAX_ALTERNATIVE_COUNT:
            break
    return alternatives
