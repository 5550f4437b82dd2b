"""Serialises saved routes without parsing their coordinates."""

from collections.abc import Sequence

import orjson
from flask import Response, request
from werkzeug.http import generate_etag

from runeline.saved_routes.gpx import GPX_MEDIA_TYPE, build_content_disposition, build_gpx
from runeline.saved_routes.models import SavedRoute
from runeline.saved_routes.schemas import SavedRouteSummary


def serialise_route(route: SavedRoute) -> dict[str, object]:
    """Return the fields of `SavedRouteBody`, for orjson."""
    summary = SavedRouteSummary.model_validate(route).model_dump(mode="json", by_alias=True)
    return summary | {"coordinates": orjson.Fragment(route.coordinates_json)}


def build_route_response(route: SavedRoute, status_code: int = 200) -> Response:
    return Response(orjson.dumps(serialise_route(route)), status_code, mimetype="application/json")


def build_list_response(routes: Sequence[SavedRoute]) -> Response:
    """Return the routes with an ETag, or 304 when the request's If-None-Match has that ETag."""
    body = orjson.dumps([serialise_route(route) for route in routes])
    response = Response(body, mimetype="application/json")
    # A weak ETag is the same for the plain and the compressed body.
    response.set_etag(generate_etag(body), weak=True)
    response.make_conditional(request)
    return response


def build_gpx_response(name: str, coordinates: list[tuple[float, float]]) -> Response:
    headers = {"Content-Disposition": build_content_disposition(name)}
    return Response(build_gpx(name, coordinates), mimetype=GPX_MEDIA_TYPE, headers=headers)
