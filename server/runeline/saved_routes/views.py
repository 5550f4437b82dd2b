"""The saved-route and GPX endpoints."""

import uuid

import orjson
from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response

from runeline.auth.tokens import (
    ACCESS_TOKEN,
    get_current_session,
    require_access_token,
)
from runeline.database import db
from runeline.saved_routes import store
from runeline.saved_routes.gpx import GPX_MEDIA_TYPE
from runeline.saved_routes.models import MAX_ROUTE_COUNT
from runeline.saved_routes.responses import (
    build_gpx_response,
    build_list_response,
    build_route_response,
)
from runeline.saved_routes.schemas import GpxRequest, NewRoute, RouteRename, SavedRouteBody

blueprint = APIBlueprint("saved_routes", __name__, tag="Saved routes")


@blueprint.get("/routes")
@require_access_token
@blueprint.output(list[SavedRouteBody])  # type: ignore[arg-type]
@blueprint.doc(security=ACCESS_TOKEN, responses={304: "The ETag still matches"})
def list_routes() -> Response:
    """List the account's routes, newest first."""
    return build_list_response(store.list_routes(get_current_session().user_id))


@blueprint.post("/routes")
@require_access_token
@blueprint.input(NewRoute)
@blueprint.output(SavedRouteBody, 201)
@blueprint.doc(
    security=ACCESS_TOKEN,
    responses={409: "route_limit_reached"},
    extensions={"x-max-route-count": MAX_ROUTE_COUNT},
)
def create_route(json_data: NewRoute) -> Response:
    """Save a route."""
    route = store.add_route(get_current_session().user_id, json_data)
    response = build_route_response(route, 201)
    db.session.commit()
    return response


@blueprint.patch("/routes/<uuid:id>")
@require_access_token
@blueprint.input(RouteRename)
@blueprint.output(SavedRouteBody)
@blueprint.doc(security=ACCESS_TOKEN)
def rename_route(id: uuid.UUID, json_data: RouteRename) -> Response:  # noqa: A002
    """Rename a route."""
    route = store.rename_route(get_current_session().user_id, id, json_data.name)
    response = build_route_response(route)
    db.session.commit()
    return response


@blueprint.delete("/routes/<uuid:id>")
@require_access_token
@blueprint.output(EmptySchema, 204)
@blueprint.doc(security=ACCESS_TOKEN)
def delete_route(id: uuid.UUID) -> str:  # noqa: A002
    """Delete a route, which frees its slot."""
    store.delete_route(get_current_session().user_id, id)
    db.session.commit()
    return ""


@blueprint.get("/routes/<uuid:id>/gpx")
@require_access_token
@blueprint.output(FileSchema(), content_type=GPX_MEDIA_TYPE)
@blueprint.doc(security=ACCESS_TOKEN)
def export_saved_route(id: uuid.UUID) -> Response:  # noqa: A002
    """Export a saved route as GPX 1.1."""
    route = store.get_route(get_current_session().user_id, id)
    return build_gpx_response(route.name, orjson.loads(route.coordinates_json))


@blueprint.post("/gpx")
@require_access_token
@blueprint.input(GpxRequest)
@blueprint.output(FileSchema(), content_type=GPX_MEDIA_TYPE)
@blueprint.doc(security=ACCESS_TOKEN)
def export_unsaved_route(json_data: GpxRequest) -> Response:
    """Export any route as GPX 1.1, without storing it."""
    return build_gpx_response(json_data.name, json_data.coordinates)
