from collections import Counter
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import text

from runeline.auth.models import User
from runeline.database import db
from tests.auth.helpers import (
    EMAIL,
    OTHER_EMAIL,
    get_error,
    read_code,
    receive_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.helpers import count_rows, run_concurrently


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        (" Anna@Example.COM \n", "anna@example.com"),
        ("anna.maria+run@example.com", "anna.maria+run@example.com"),
        ("o'brien@example.com", "o'brien@example.com"),
        ("anna@Müller.de", "anna@xn--mller-kva.de"),
    ],
)
def test_send_code_mails_the_normalised_address(client, inbox, email, expected_recipient):
    request_code(client, email)

    assert [mail.to for mail in inbox.list_mails()] == [expected_recipient]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "anna",
        "anna@example",
        "Anna <anna@example.com>",
        "anna@example.com, ben@example.com",
        "anna@example.com\r\nBcc: ben@example.com",
        "=?utf-8?q?ben?=@example.com",
        "jürgen@example.com",
        "a" * 250 + "@example.com",
    ],
)
def test_send_code_refuses_anything_but_one_bare_address(client, email):
    response = request_code(client, email)

    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


def test_send_code_keeps_leading_zeros(client, inbox, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _bound: 42)

    assert receive_code(client, inbox) == "000042"


def test_send_code_creates_no_account(app, client):
    request_code(client)

    assert count_rows(app, User) == 0


def test_send_code_answers_known_and_unknown_addresses_alike(client, inbox):
    sign_in(client, inbox)

    known, unknown = request_code(client), request_code(client, OTHER_EMAIL)

    assert (known.status, known.data) == (unknown.status, unknown.data)


def test_stored_digests_are_useless_under_another_secret_key(client, inbox, settings):
    code = receive_code(client, inbox)
    settings.secret_key = SecretStr("another-secret-key-of-at-least-32-characters")

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_stored_row_holds_no_address(app_context, client):
    request_code(client)

    row = db.session.scalar(text("SELECT state::text FROM sign_in_states state"))

    assert EMAIL not in row
    assert EMAIL.encode().hex() not in row


def test_resend_within_60_seconds_is_refused_with_the_remaining_time(client, clock):
    request_code(client)
    clock.shift(18)

    response = request_code(client)

    assert get_error(response) == (429, "resend_too_soon")
    assert response.headers["Retry-After"] == "42"


def test_resend_succeeds_after_60_seconds(client, clock):
    request_code(client)
    clock.shift(60)

    assert request_code(client).status_code == 204


def test_resend_succeeds_at_once_after_the_code_is_used(client, inbox):
    sign_in(client, inbox)

    assert request_code(client).status_code == 204


def test_resend_invalidates_the_previous_code(client, inbox, clock, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _bound: next(numbers))
    previous_code = receive_code(client, inbox)
    clock.shift(60)
    request_code(client)

    assert get_error(verify_code(client, previous_code)) == (400, "code_invalid")


def test_refused_resend_keeps_the_code_valid(client, inbox):
    request_code(client)
    request_code(client)

    assert verify_code(client, read_code(inbox)).status_code == 200


def test_concurrent_requests_send_one_mail(app, inbox):
    responses = run_concurrently(lambda _: request_code(app.test_client()), 4)

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 3}
    assert len(inbox.list_mails()) == 1


@pytest.mark.parametrize(
    "limit_overrides", [{"sign_in_codes_per_email_per_hour": 1, "rate_limit_enabled": False}]
)
class TestLimitPerEmail:
    def test_further_code_is_refused(self, client, clock):
        request_code(client)
        clock.shift(timedelta(minutes=59))

        assert get_error(request_code(client)) == (429, "rate_limited")

    def test_limit_ends_after_an_hour(self, client, clock):
        request_code(client)
        clock.shift(timedelta(hours=1))

        assert request_code(client).status_code == 204


def create_client(app, address):
    client = app.test_client()
    client.environ_base["REMOTE_ADDR"] = address
    return client


@pytest.mark.parametrize(
    "limit_overrides", [{"sign_in_codes_per_ip_per_hour": 1, "rate_limit_enabled": False}]
)
class TestLimitPerClient:
    def test_further_code_is_refused(self, client):
        request_code(client)

        response = request_code(client, OTHER_EMAIL)

        assert get_error(response) == (429, "rate_limited")
        assert int(response.headers["Retry-After"]) > 3000

    def test_another_client_is_served(self, app, client):
        request_code(client)

        assert request_code(create_client(app, "192.0.2.1"), OTHER_EMAIL).status_code == 204

    def test_refused_request_does_not_count(self, client):
        request_code(client, "anna")

        assert request_code(client).status_code == 204


@pytest.mark.parametrize(
    "limit_overrides", [{"sign_in_codes_per_hour": 1, "rate_limit_enabled": False}]
)
def test_total_limit_applies_across_clients(app, client):
    request_code(client)

    response = request_code(create_client(app, "192.0.2.1"), OTHER_EMAIL)

    assert get_error(response) == (429, "rate_limited")
