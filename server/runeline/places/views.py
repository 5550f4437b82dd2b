"""The place search endpoint."""

from apiflask import APIBlueprint

from runeline.places.grid import Position
from runeline.places.schemas import Place, PlaceQuery
from runeline.places.search import search_places

blueprint = APIBlueprint("places", __name__)


@blueprint.get("/places")
@blueprint.input(PlaceQuery, location="query")
@blueprint.output(list[Place])  # type: ignore[arg-type]
def list_places(query_data: PlaceQuery) -> list[Place]:
    """Return up to five places, ranked by match, size and nearness. Towns © GeoNames, CC BY 4.0."""
    lat, lon = query_data.lat, query_data.lon
    position = None if lat is None or lon is None else Position(lat, lon)
    return search_places(query_data.q, position, query_data.language)
