from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, update

from runeline.database import db
from runeline.rate_limits import (
    PostgresStorage,
    RateLimitCounter,
    delete_expired_counters,
    limit_requests,
    limiter,
)
from tests.helpers import execute_statement
from tests.search.helpers import build_body

BEHIND_ONE_PROXY = pytest.mark.parametrize("setting_overrides", [{"trusted_proxy_count": 1}])
LIMITS_DISABLED = pytest.mark.parametrize("setting_overrides", [{"rate_limit_enabled": False}])


@limit_requests("1 per minute")
def get_optional():
    return ""


@limiter.limit("1 per minute")
def get_mandatory():
    return ""


@pytest.fixture(autouse=True)
def add_limited_views(app):
    app.add_url_rule("/optional", view_func=get_optional)
    app.add_url_rule("/mandatory", view_func=get_mandatory)


def send_request(client, address="192.0.2.1", forwarded_for=None, path="/optional"):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    return client.get(path, headers=headers, environ_base={"REMOTE_ADDR": address})


def expire_counters(app):
    execute_statement(app, update(RateLimitCounter).values(expires_at=func.now()))


def test_exceeded_limit_returns_429_with_retry_after(client):
    send_request(client)

    response = send_request(client)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 61


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status_code"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_limit_counts_by_ipv4_address_or_ipv6_network(
    client, first_address, second_address, expected_status_code
):
    send_request(client, first_address)

    assert send_request(client, second_address).status_code == expected_status_code


def test_forwarded_header_is_ignored_without_trusted_proxy(client):
    send_request(client, forwarded_for="198.51.100.1")

    assert send_request(client, forwarded_for="198.51.100.2").status_code == 429


@BEHIND_ONE_PROXY
def test_clients_behind_trusted_proxy_have_separate_counters(client):
    send_request(client, forwarded_for="198.51.100.1")

    assert send_request(client, forwarded_for="198.51.100.2").status_code == 200


@BEHIND_ONE_PROXY
def test_only_address_added_by_trusted_proxy_counts(client):
    send_request(client, forwarded_for="203.0.113.1, 198.51.100.1")

    assert send_request(client, forwarded_for="203.0.113.2, 198.51.100.1").status_code == 429


def test_limit_resets_after_its_window(app, client):
    send_request(client)

    expire_counters(app)

    assert [send_request(client).status_code for _ in range(2)] == [200, 429]


@LIMITS_DISABLED
def test_setting_switches_off_optional_limit(client):
    send_request(client)

    assert send_request(client).status_code == 200


@LIMITS_DISABLED
def test_setting_leaves_mandatory_limit_on(client):
    send_request(client, path="/mandatory")

    assert send_request(client, path="/mandatory").status_code == 429


def test_concurrent_hits_are_counted_exactly(app):
    def count_hit(_index):
        with app.app_context():
            return PostgresStorage().incr("key", expiry=60)

    with ThreadPoolExecutor(8) as executor:
        assert sorted(executor.map(count_hit, range(40))) == list(range(1, 41))


def test_counter_holds_no_client_address(client, app_context):
    send_request(client, "192.0.2.1")

    assert b"192.0.2.1" not in db.session.scalars(select(RateLimitCounter.key_digest)).one()


def test_cleanup_deletes_only_expired_counters(app, client, app_context):
    send_request(client, "192.0.2.1")
    expire_counters(app)
    send_request(client, "192.0.2.2")

    delete_expired_counters()

    assert db.session.scalar(select(func.count()).select_from(RateLimitCounter)) == 1


def test_search_is_refused_after_200_requests_in_a_minute(app, client):
    body = build_body(mode="roads")
    client.post("/search", json=body)
    execute_statement(app, update(RateLimitCounter).values(hit_count=199))

    assert [client.post("/search", json=body).status_code for _ in range(2)] == [202, 429]
