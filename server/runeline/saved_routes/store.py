"""Reads and writes an account's routes. Every query is scoped to user_id."""

import uuid
from collections.abc import Sequence

import orjson
from sqlalchemy import select

from runeline.auth.users import lock_user
from runeline.database import db
from runeline.errors import ApiError
from runeline.saved_routes.models import MAX_ROUTE_COUNT, SavedRoute
from runeline.saved_routes.schemas import NewRoute


def list_routes(user_id: uuid.UUID) -> Sequence[SavedRoute]:
    """Return the routes, newest first."""
    return db.session.scalars(
        select(SavedRoute)
        .filter_by(user_id=user_id)
        .order_by(SavedRoute.created_at.desc(), SavedRoute.id)
    ).all()


def get_route(user_id: uuid.UUID, route_id: uuid.UUID) -> SavedRoute:
    route = db.session.get(SavedRoute, (user_id, route_id))
    if route is None:
        raise ApiError(404, "not_found", f"This account has no route with id {route_id}")
    return route


def find_free_slot(user_id: uuid.UUID) -> int:
    used_slots = db.session.scalars(select(SavedRoute.slot).filter_by(user_id=user_id))
    free_slots = set(range(MAX_ROUTE_COUNT)).difference(used_slots)
    if not free_slots:
        raise ApiError(409, "route_limit_reached", f"Limit of {MAX_ROUTE_COUNT} reached")
    return min(free_slots)


def add_route(user_id: uuid.UUID, new_route: NewRoute) -> SavedRoute:
    """Store new_route in a free slot, or return the stored route that already has its id."""
    route_id = new_route.id or uuid.uuid4()
    lock_user(user_id)
    if stored_route := db.session.get(SavedRoute, (user_id, route_id)):
        return stored_route
    route = SavedRoute(
        user_id=user_id,
        id=route_id,
        slot=find_free_slot(user_id),
        coordinates_json=orjson.dumps(new_route.coordinates).decode(),
        **new_route.model_dump(exclude={"id", "coordinates"}),
    )
    db.session.add(route)
    db.session.flush()
    return route


def rename_route(user_id: uuid.UUID, route_id: uuid.UUID, name: str) -> SavedRoute:
    lock_user(user_id)
    route = get_route(user_id, route_id)
    route.name = name
    db.session.flush()
    return route


def delete_route(user_id: uuid.UUID, route_id: uuid.UUID) -> None:
    lock_user(user_id)
    db.session.delete(get_route(user_id, route_id))
