"""Simultaneous requests, spread over two gunicorn processes on one database."""

import uuid
from collections import Counter

import pytest
import requests

from runeline.auth.models import User
from runeline.config import Settings
from runeline.saved_routes.models import SavedRoute
from tests.api_process import run_api_process
from tests.auth.helpers import build_headers
from tests.helpers import count_rows, run_concurrently
from tests.saved_routes.helpers import build_route, save_routes

REQUEST_COUNT = 50
TIMEOUT_S = 60


@pytest.fixture(scope="module")
def api_urls(default_setting_values):
    settings = Settings(**default_setting_values)
    with run_api_process(settings) as first, run_api_process(settings) as second:
        for url in (first, second):
            requests.get(f"{url}/health", timeout=TIMEOUT_S).raise_for_status()
        yield [first, second]


@pytest.fixture
def send_concurrently(api_urls, tokens):
    """A function that sends each (method, path, body) at the same moment."""
    headers = build_headers(tokens["accessToken"]) | {"Connection": "close"}

    def send_requests(calls):
        def send_request(index):
            method, path, body = calls[index]
            url = api_urls[index % 2] + path
            return requests.request(method, url, json=body, headers=headers, timeout=TIMEOUT_S)

        return run_concurrently(send_request, len(calls))

    return send_requests


def build_saves(count=REQUEST_COUNT, **overrides):
    return [("POST", "/routes", build_route(**overrides))] * count


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_one_of_50_saves_gets_the_last_slot(app, account_client, send_concurrently):
    save_routes(account_client, 19)

    responses = send_concurrently(build_saves())

    outcomes = Counter((item.status_code, item.json().get("message")) for item in responses)
    assert outcomes == {(201, None): 1, (409, "Limit of 20 reached"): 49}
    assert count_rows(app, SavedRoute) == 20


def test_20_of_50_saves_fill_an_empty_account(app, send_concurrently):
    responses = send_concurrently(build_saves())

    assert count_statuses(responses) == {201: 20, 409: 30}
    assert count_rows(app, SavedRoute) == 20


def test_50_retries_of_the_20th_save_all_succeed(app, account_client, send_concurrently):
    save_routes(account_client, 19)

    responses = send_concurrently(build_saves(id=str(uuid.uuid4())))

    assert count_statuses(responses) == {201: 50}
    assert count_rows(app, SavedRoute) == 20


def test_saves_take_at_most_the_slots_that_deletions_free(app, account_client, send_concurrently):
    routes = save_routes(account_client, 20)
    deletions = [("DELETE", f"/routes/{route['id']}", None) for route in routes[:5]]

    statuses = count_statuses(send_concurrently(deletions + build_saves(45)))

    assert statuses == Counter({204: 5, 201: statuses[201], 409: 45 - statuses[201]})
    assert count_rows(app, SavedRoute) == 15 + statuses[201] <= 20


def test_one_of_many_deletions_of_a_route_succeeds(route, send_concurrently):
    responses = send_concurrently([("DELETE", f"/routes/{route['id']}", None)] * 10)

    assert count_statuses(responses) == {204: 1, 404: 9}


def test_account_deletion_among_saves_leaves_no_row(app, send_concurrently):
    responses = send_concurrently([*build_saves(10), ("DELETE", "/account", None), *build_saves(9)])

    assert set(count_statuses(responses)) <= {201, 204, 401}
    assert (count_rows(app, User), count_rows(app, SavedRoute)) == (0, 0)
