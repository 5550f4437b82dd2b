import uuid

import pytest
from psycopg2.errors import CheckViolation, UniqueViolation
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from runeline.database import db
from tests.saved_routes.helpers import build_route, save_route, save_routes


@pytest.fixture
def routes(account_client):
    """A full collection, oldest first."""
    return save_routes(account_client, 20)


def test_21st_route_is_refused(account_client, routes):
    response = save_route(account_client)

    assert response.status_code == 409
    assert response.json == {"code": "route_limit_reached", "message": "Limit of 20 reached"}


def test_refused_save_changes_nothing(account_client, routes):
    save_route(account_client)

    assert account_client.get("/routes").json == routes[::-1]


def test_limit_is_per_account(other_client, routes):
    assert save_route(other_client).status_code == 201


def test_delete_frees_exactly_one_slot(account_client, routes):
    account_client.delete(f"/routes/{routes[7]['id']}")

    assert [save_route(account_client).status_code for _ in range(2)] == [201, 409]


@pytest.mark.parametrize(
    ("method", "path"), [("PATCH", "/routes/{}"), ("GET", "/routes/{}/gpx"), ("POST", "/gpx")]
)
def test_rename_and_export_work_at_the_limit(account_client, routes, method, path):
    response = account_client.open(path.format(routes[0]["id"]), method=method, json=build_route())

    assert response.status_code == 200


def test_retried_save_stores_one_route(account_client, route):
    save_route(account_client, id=route["id"])

    assert account_client.get("/routes").json == [route]


def test_retry_of_the_20th_save_succeeds(account_client, routes):
    response = save_route(account_client, id=routes[-1]["id"])

    assert (response.status_code, response.json) == (201, routes[-1])


def test_late_retry_does_not_undo_a_rename(account_client, route):
    account_client.patch(f"/routes/{route['id']}", json={"name": "Renamed"})

    assert save_route(account_client, id=route["id"]).json["name"] == "Renamed"


def test_refused_id_can_be_saved_once_a_slot_is_free(account_client, routes):
    route_id = str(uuid.uuid4())
    save_route(account_client, id=route_id)
    account_client.delete(f"/routes/{routes[0]['id']}")

    assert save_route(account_client, id=route_id).json["id"] == route_id


def test_id_of_a_deleted_route_can_be_saved_again(account_client, route):
    account_client.delete(f"/routes/{route['id']}")

    assert save_route(account_client, id=route["id"], name="Again").json["name"] == "Again"


@pytest.mark.parametrize(
    ("slot", "expected_error"), [(-1, CheckViolation), (19, UniqueViolation), (20, CheckViolation)]
)
def test_database_refuses_a_21st_row_from_plain_sql(app, routes, slot, expected_error):
    statement = text("""
        INSERT INTO saved_routes (user_id, id, slot, name, motif_id, coordinates_json,
            distance_km, target_km, mode, upright_bearing)
        SELECT id, gen_random_uuid(), :slot, 'Extra', 'heart', '[]', 5, 5, 'roads', 0 FROM users
    """)

    with app.app_context(), pytest.raises(IntegrityError) as error:
        db.session.execute(statement, {"slot": slot})

    assert isinstance(error.value.orig, expected_error)
