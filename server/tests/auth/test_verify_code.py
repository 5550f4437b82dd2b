from collections import Counter
from datetime import timedelta

import pytest

from tests.auth.helpers import (
    EMAIL,
    OTHER_EMAIL,
    build_headers,
    get_error,
    receive_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.helpers import run_concurrently


@pytest.fixture
def code(client, inbox, clock):
    return receive_code(client, inbox)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_wrong_codes(client, code, count):
    return [get_error(verify_code(client, get_wrong_code(code))) for _ in range(count)]


def test_verify_returns_the_session_fields(client, code):
    body = verify_code(client, code).json

    assert (set(body), body["email"]) == ({"accessToken", "refreshToken", "userId", "email"}, EMAIL)


def test_verify_returns_a_working_access_token(client, code):
    token = verify_code(client, code).json["accessToken"]

    assert client.get("/routes", headers=build_headers(token)).status_code == 200


def test_verify_forbids_caching_of_the_tokens(client, code):
    assert verify_code(client, code).headers["Cache-Control"] == "no-store"


def test_address_in_another_case_is_the_same_account(client, inbox):
    first_session = sign_in(client, inbox)

    second_session = sign_in(client, inbox, " Anna@Example.COM ")

    assert second_session["userId"] == first_session["userId"]


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "{}\u00a0{}"])
def test_verify_accepts_a_pasted_code(client, code, template):
    assert verify_code(client, template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize("malformed_code", ["12345", "1234567", "12345a", "١٢٣٤٥٦", 123456])
def test_verify_refuses_a_malformed_code(client, malformed_code):
    response = verify_code(client, malformed_code)

    assert (response.status_code, list(response.json["fields"])) == (422, ["code"])


def test_verify_refuses_the_code_of_another_address(client, code):
    assert get_error(verify_code(client, code, OTHER_EMAIL)) == (400, "code_expired")


def test_code_works_once(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_works_just_before_10_minutes(client, code, clock):
    clock.shift(599)

    assert verify_code(client, code).status_code == 200


def test_code_expires_after_10_minutes(client, code, clock):
    clock.shift(600)

    assert get_error(verify_code(client, code)) == (400, "code_expired")


def test_code_works_after_four_wrong_attempts(client, code):
    submit_wrong_codes(client, code, 4)

    assert verify_code(client, code).status_code == 200


def test_fifth_wrong_attempt_reports_too_many_attempts(client, code):
    errors = submit_wrong_codes(client, code, 5)

    assert errors == [(400, "code_invalid")] * 4 + [(429, "too_many_attempts")]


def test_code_is_refused_after_five_wrong_attempts(client, code):
    submit_wrong_codes(client, code, 5)

    assert get_error(verify_code(client, code)) == (429, "too_many_attempts")


def test_new_code_works_after_five_wrong_attempts(client, inbox, code, clock):
    submit_wrong_codes(client, code, 5)
    clock.shift(60)

    assert verify_code(client, receive_code(client, inbox)).status_code == 200


def test_concurrent_wrong_attempts_are_all_counted(app, code):
    errors = run_concurrently(lambda _: submit_wrong_codes(app.test_client(), code, 1)[0], 12)

    assert Counter(errors) == {(400, "code_invalid"): 4, (429, "too_many_attempts"): 8}


def test_concurrent_correct_attempts_create_one_session(app, code):
    statuses = run_concurrently(lambda _: verify_code(app.test_client(), code).status_code, 8)

    assert Counter(statuses) == {200: 1, 400: 7}


class TestDailyFailureCap:
    @pytest.fixture
    def last_code(self, client, inbox, clock):
        """The last of five codes, each of which was entered wrongly four times."""
        for _ in range(5):
            clock.shift(60)
            code = receive_code(client, inbox)
            submit_wrong_codes(client, code, 4)
        return code

    def test_correct_code_is_refused(self, client, last_code):
        assert get_error(verify_code(client, last_code)) == (429, "sign_in_locked")

    def test_resend_is_refused_until_the_first_failure_is_a_day_old(self, client, last_code):
        response = request_code(client)

        assert get_error(response) == (429, "sign_in_locked")
        assert int(response.headers["Retry-After"]) == 24 * 3600 - 4 * 60

    def test_sign_in_works_a_day_later(self, client, inbox, clock, last_code):
        clock.shift(timedelta(days=1))

        assert sign_in(client, inbox)["email"] == EMAIL
