from datetime import timedelta

import jwt
import pytest

from tests.auth.helpers import build_headers, create_tokens, get_error
from tests.helpers import run_concurrently

UNAUTHORIZED = (401, "unauthorized")


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def tokens(app, clock):
    return create_tokens(app)


def list_routes(client, tokens):
    return client.get("/routes", headers=build_headers(tokens["accessToken"]))


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", headers=build_headers(tokens["refreshToken"]))


def sign_out(client, tokens):
    return client.post("/auth/logout", headers=build_headers(tokens["refreshToken"]))


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a b", "Bearer a.b.c", "Basic YTpi"])
def test_malformed_authorization_header_returns_401(client, header):
    assert get_error(client.get("/routes", headers={"Authorization": header})) == UNAUTHORIZED


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_our_signature_returns_401(client, tokens, key, algorithm):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    response = list_routes(client, {"accessToken": jwt.encode(claims, key, algorithm)})

    assert get_error(response) == UNAUTHORIZED


def test_refresh_token_is_no_access_token(client, tokens):
    assert get_error(list_routes(client, {"accessToken": tokens["refreshToken"]})) == UNAUTHORIZED


def test_access_token_is_no_refresh_token(client, tokens):
    response = refresh_tokens(client, {"refreshToken": tokens["accessToken"]})

    assert get_error(response) == UNAUTHORIZED


def test_access_token_has_expired_after_16_minutes(client, tokens, clock):
    clock.shift(timedelta(minutes=16))

    assert get_error(list_routes(client, tokens)) == UNAUTHORIZED


def test_refresh_replaces_an_expired_access_token(client, tokens, clock):
    clock.shift(timedelta(days=89))

    assert list_routes(client, refresh_tokens(client, tokens).json).status_code == 200


def test_refresh_rotates_the_refresh_token(client, tokens):
    assert refresh_tokens(client, tokens).json["refreshToken"] != tokens["refreshToken"]


def test_refresh_survives_lost_replies_days_apart(client, tokens, clock):
    for _ in range(2):
        refresh_tokens(client, tokens)
        clock.shift(timedelta(days=3))

    successor = refresh_tokens(client, tokens).json

    assert refresh_tokens(client, successor).status_code == 200


def test_repeated_refresh_invalidates_the_lost_successor(client, tokens):
    lost_successor = refresh_tokens(client, tokens).json
    refresh_tokens(client, tokens)

    assert get_error(refresh_tokens(client, lost_successor)) == UNAUTHORIZED


def test_reuse_after_the_successor_was_used_ends_the_session(client, tokens):
    latest = refresh_tokens(client, refresh_tokens(client, tokens).json).json

    refresh_tokens(client, tokens)

    assert get_error(list_routes(client, latest)) == UNAUTHORIZED


def test_concurrent_refreshes_with_one_token_all_succeed(app, tokens):
    responses = run_concurrently(lambda _: refresh_tokens(app.test_client(), tokens), 4)

    assert [response.status_code for response in responses] == [200] * 4


def test_session_ends_after_90_days_without_refresh(client, tokens, clock):
    clock.shift(timedelta(days=90))

    assert get_error(refresh_tokens(client, tokens)) == UNAUTHORIZED


def test_session_ends_after_365_days_despite_refreshes(client, tokens, clock):
    for _ in range(4):
        clock.shift(timedelta(days=73))
        tokens = refresh_tokens(client, tokens).json
    clock.shift(timedelta(days=73))

    assert get_error(refresh_tokens(client, tokens)) == UNAUTHORIZED


@pytest.mark.parametrize("use_token", [list_routes, refresh_tokens])
def test_sign_out_invalidates_the_token_at_once(client, tokens, use_token):
    sign_out(client, tokens)

    assert get_error(use_token(client, tokens)) == UNAUTHORIZED


def test_sign_out_works_after_a_lost_refresh_reply(client, tokens):
    lost_successor = refresh_tokens(client, tokens).json

    sign_out(client, tokens)

    assert get_error(refresh_tokens(client, lost_successor)) == UNAUTHORIZED


def test_sign_out_keeps_other_devices_signed_in(app, client, tokens):
    other_device_tokens = create_tokens(app)

    sign_out(client, tokens)

    assert list_routes(client, other_device_tokens).status_code == 200
