"""The endpoints of the tile stand-in."""

from pathlib import Path

from apiflask import APIBlueprint
from flask import Response, abort

from runeline.path_data.coverage import is_start_prepared
from runeline.schemas import ApiModel, Latitude, Longitude
from runeline_dev.tiles.geometry import Tile
from runeline_dev.tiles.renderer import TileRenderer

MAX_ZOOM = 16
MAX_AGE_S = 600


class PointQuery(ApiModel):
    lat: Latitude
    lon: Longitude


def create_tile_blueprint(
    extract_directory: Path | None, has_generated_streets: bool
) -> APIBlueprint:
    blueprint = APIBlueprint("dev_tiles", __name__, url_prefix="/dev", enable_openapi=False)
    renderer = TileRenderer(extract_directory, has_generated_streets)

    @blueprint.get(f"/tiles/<int(max={MAX_ZOOM}):zoom>/<int:x>/<int:y>.pbf")
    def get_tile(zoom: int, x: int, y: int) -> Response:
        if max(x, y) >= 2**zoom:
            abort(404)
        body = renderer.render_tile(Tile(zoom, x, y))
        response = Response(body, mimetype="application/vnd.mapbox-vector-tile")
        # In online mode, any search may download the streets of this tile.
        response.cache_control.max_age = MAX_AGE_S if has_generated_streets else 0
        return response

    @blueprint.get("/demo-streets")
    @blueprint.input(PointQuery, location="query")
    def get_demo_street_status(query_data: PointQuery) -> dict[str, bool]:
        """Return whether a search that starts at the point runs on generated streets."""
        is_prepared = is_start_prepared(query_data.lat, query_data.lon)
        return {"isDemo": has_generated_streets and not is_prepared}

    return blueprint
