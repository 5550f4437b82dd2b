"""Produces an example route by running its search on the prepared regions."""

from runeline.examples.schemas import ExampleRoute, ExampleSelection
from runeline.matching.search import SearchQuery, find_routes
from runeline.motifs.outlines import PRESET_OUTLINES
from runeline.path_data.coverage import is_start_prepared
from runeline.path_data.networks import load_network


class ExampleError(Exception):
    """A selected route cannot be produced. The message names the example and the cause."""


def generate_example(selection: ExampleSelection) -> ExampleRoute:
    lat, lon, motif_id = selection.lat, selection.lon, selection.motif_id
    if not is_start_prepared(lat, lon):
        raise ExampleError(f"{selection.id}: no prepared region covers {selection.town}")
    suggestions = find_routes(
        SearchQuery(lat, lon, motif_id, PRESET_OUTLINES[motif_id], selection.target_km),
        load_network=lambda radius_m: load_network("prepared", lat, lon, radius_m, selection.mode),
        check_cancelled=lambda: None,
    ).suggestions
    if selection.suggestion_index >= len(suggestions):
        raise ExampleError(
            f"{selection.id}: suggestionIndex is {selection.suggestion_index}, "
            f"but the search found {len(suggestions)} routes"
        )
    route = suggestions[selection.suggestion_index]
    return ExampleRoute(
        id=selection.id,
        town=selection.town,
        name=selection.name,
        motif_id=motif_id,
        coordinates=route.coordinates.tolist(),
        distance_km=route.distance_km,
        target_km=selection.target_km,
        mode=selection.mode,
        upright_bearing=route.upright_bearing,
        checked_visually=True,
    )
