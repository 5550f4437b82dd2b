import uuid

import pytest

from runeline.auth.models import SignInState, User, UserSession
from runeline.auth.users import delete_user
from runeline.saved_routes.models import SavedRoute
from runeline.saved_routes.schemas import NewRoute
from runeline.saved_routes.store import add_route
from tests.auth.helpers import (
    OTHER_EMAIL,
    build_headers,
    commit_while_blocking,
    create_tokens,
    get_error,
    sign_in,
)
from tests.helpers import count_rows
from tests.saved_routes.helpers import build_route, create_account_client, save_route


@pytest.fixture
def tokens(client, inbox):
    return sign_in(client, inbox)


def test_delete_account_removes_every_row_about_the_user(app, account_client):
    save_route(account_client)

    response = account_client.delete("/account")

    row_counts = [count_rows(app, model) for model in (User, UserSession, SignInState, SavedRoute)]
    assert (response.status_code, row_counts) == (204, [0, 0, 0, 0])


def test_delete_account_ends_the_sessions_of_other_devices(app, client, account_client):
    headers = build_headers(create_tokens(app)["accessToken"])

    account_client.delete("/account")

    assert get_error(client.get("/routes", headers=headers)) == (401, "unauthorized")


def test_delete_account_keeps_other_accounts(app, account_client):
    other_client = create_account_client(app, create_tokens(app, OTHER_EMAIL))
    route = save_route(other_client).json

    account_client.delete("/account")

    assert other_client.get("/routes").json == [route]


def test_sign_in_after_deletion_shows_an_empty_collection(app, client, inbox, account_client):
    save_route(account_client)
    account_client.delete("/account")

    assert create_account_client(app, sign_in(client, inbox)).get("/routes").json == []


def test_delete_account_removes_a_route_whose_save_is_in_flight(app, tokens, account_client):
    with app.app_context():
        add_route(uuid.UUID(tokens["userId"]), NewRoute.model_validate(build_route()))
        response = commit_while_blocking(lambda: account_client.delete("/account"))

    assert (response.status_code, count_rows(app, SavedRoute)) == (204, 0)


def test_save_is_refused_when_a_deletion_is_in_flight(app, tokens, account_client):
    with app.app_context():
        delete_user(uuid.UUID(tokens["userId"]))
        response = commit_while_blocking(lambda: save_route(account_client))

    assert (response.status_code, count_rows(app, SavedRoute)) == (401, 0)


def test_refresh_is_refused_when_a_deletion_is_in_flight(app, client, tokens):
    headers = build_headers(tokens["refreshToken"])
    with app.app_context():
        delete_user(uuid.UUID(tokens["userId"]))
        response = commit_while_blocking(lambda: client.post("/auth/refresh", headers=headers))

    assert get_error(response) == (401, "unauthorized")
