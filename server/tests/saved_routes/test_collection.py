import gzip
import uuid
from datetime import datetime

import pytest

from runeline.saved_routes.schemas import SavedRouteBody
from tests.auth.helpers import create_tokens, get_error
from tests.saved_routes.helpers import (
    build_coordinates,
    build_route,
    create_account_client,
    save_route,
    save_routes,
)

ROUTE_ENDPOINTS = [("PATCH", "/routes/{}"), ("DELETE", "/routes/{}"), ("GET", "/routes/{}/gpx")]
OTHER_ENDPOINTS = [
    ("GET", "/routes"),
    ("POST", "/routes"),
    ("POST", "/gpx"),
    ("DELETE", "/account"),
]


def test_save_returns_the_submitted_fields(account_client, tokens):
    body = build_route(id=str(uuid.uuid4()))

    response = account_client.post("/routes", json=body)

    assert response.status_code == 201
    assert response.json.items() >= (body | {"userId": tokens["userId"]}).items()


def test_route_body_matches_the_published_schema(route):
    assert SavedRouteBody.model_validate(route).model_dump(mode="json", by_alias=True) == route


def test_save_keeps_the_points_of_a_custom_drawing(account_client):
    points = [[index / 63, index % 2] for index in range(64)]

    save_route(account_client, motifId="custom", customPoints=points)

    assert account_client.get("/routes").json[0]["customPoints"] == points


def test_save_rounds_coordinates_to_six_decimals(account_client):
    response = save_route(account_client, coordinates=[[15.12345678, -47.00000049], [180, 1e-6]])

    assert response.json["coordinates"] == [[15.123457, -47], [180, 1e-6]]


def test_save_allows_duplicate_names(account_client, route):
    assert save_route(account_client, name=route["name"]).status_code == 201


def test_list_is_newest_first_when_a_slot_is_reused(account_client):
    first, second = save_routes(account_client, 2)
    account_client.delete(f"/routes/{first['id']}")
    third = save_route(account_client).json

    assert account_client.get("/routes").json == [third, second]


def test_list_keeps_every_coordinate_of_the_longest_route(account_client):
    coordinates = build_coordinates(20_000)
    save_route(account_client, coordinates=coordinates)

    assert account_client.get("/routes").json[0]["coordinates"] == coordinates


def test_second_device_lists_the_same_route(app, route):
    assert create_account_client(app, create_tokens(app)).get("/routes").json == [route]


def test_list_is_compressed_on_request(account_client):
    save_route(account_client, coordinates=build_coordinates(100))

    response = account_client.get("/routes", headers={"Accept-Encoding": "gzip, deflate, br"})

    assert gzip.decompress(response.data) == account_client.get("/routes").data


def test_list_forbids_caching(account_client):
    assert account_client.get("/routes").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("encoding", ["gzip", "identity"])
def test_unchanged_list_returns_304(account_client, encoding):
    save_route(account_client, coordinates=build_coordinates(100))
    headers = {"Accept-Encoding": encoding}
    etag = account_client.get("/routes", headers=headers).headers["ETag"]

    response = account_client.get("/routes", headers=headers | {"If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/routes"), ("PATCH", "/routes/{}"), ("DELETE", "/routes/{}")]
)
def test_change_invalidates_the_etag(account_client, route, method, path):
    etag = account_client.get("/routes").headers["ETag"]

    account_client.open(path.format(route["id"]), method=method, json=build_route(name="New"))

    assert account_client.get("/routes", headers={"If-None-Match": etag}).status_code == 200


def test_rename_changes_only_the_name_and_update_time(account_client, route):
    renamed = account_client.patch(f"/routes/{route['id']}", json={"name": " Sunday "}).json

    assert renamed == route | {"name": "Sunday", "updatedAt": renamed["updatedAt"]}
    assert datetime.fromisoformat(renamed["updatedAt"]) > datetime.fromisoformat(route["updatedAt"])


def test_delete_removes_only_that_route(account_client):
    deleted, kept = save_routes(account_client, 2)

    response = account_client.delete(f"/routes/{deleted['id']}")

    assert (response.status_code, account_client.get("/routes").json) == (204, [kept])


@pytest.mark.parametrize(("method", "path"), ROUTE_ENDPOINTS + OTHER_ENDPOINTS)
def test_guest_gets_401(client, method, path):
    response = client.open(path.format(uuid.uuid4()), method=method, json=build_route())

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("method", "path"), ROUTE_ENDPOINTS)
def test_route_of_another_user_gets_404(other_client, route, method, path):
    response = other_client.open(path.format(route["id"]), method=method, json={"name": "Mine"})

    assert get_error(response) == (404, "not_found")


def test_list_omits_routes_of_other_users(other_client, route):
    assert other_client.get("/routes").json == []


def test_save_with_the_id_of_another_user_returns_nothing_of_theirs(other_client, route):
    body = build_route(id=route["id"], name="Mine", coordinates=[[1, 2], [3, 4]])

    response = other_client.post("/routes", json=body)

    assert response.status_code == 201
    assert response.json.items() >= body.items()


def test_save_with_the_id_of_another_user_overwrites_nothing(account_client, other_client, route):
    save_route(other_client, id=route["id"], name="Mine")

    assert account_client.get("/routes").json == [route]
