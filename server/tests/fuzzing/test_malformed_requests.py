"""Input that a generator working from the schema rarely or never produces."""

import json
from urllib.parse import quote

import pytest

from tests.auth.helpers import get_error
from tests.fuzzing.operations import OPERATIONS, VALID_BODIES, list_operation_labels

MARKER = "marker"
# Raw JSON text, since json.dumps cannot write several of these.
EXTREME_VALUES = [
    *[r'"a\u0000b"', r'"\ud800"', r'"a\udfff@example.com"', r'"\uffff"', '""'],
    *["NaN", "Infinity", "-Infinity", "1e999", "5e-324", "-0.0", "9" * 400, "9" * 5000],
    *["null", "true", "[]", "{}", r'{"\ud800": 1}', "[" * 500 + "]" * 500],
    '"' + "a\u0301\u0323" * 100_000 + '"',
]
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"name": "Hea',
    "not UTF-8": b'{"name": "\xff\xfe"}',
    "NUL bytes": b"\0" * 64,
    "not an object": b"[1]",
    "deep arrays": b"[" * 100_000 + b"]" * 100_000,
    "deep objects": b'{"a":' * 100_000 + b"1" + b"}" * 100_000,
}
VALID_QUERY = {"q": "graz", "lat": "47", "lon": "15"}
# Percent-encoded, since urlencode cannot write invalid UTF-8.
EXTREME_PARAMETERS = [
    *["%00", "graz%00", "%ED%A0%80", "%FF", "%25", "_", "%5C", "%27", "%20", "%CC%81", ""],
    *["nan", "inf", "1e999", "9" * 400, "a" * 3000, quote("\ufdfa" * 60)],
]


def generate_marked_copies(value):
    """Yield value with MARKER in place of itself, of each field, and of each list's first item."""
    yield MARKER
    if isinstance(value, dict):
        for key, item in value.items():
            yield from (value | {key: copy} for copy in generate_marked_copies(item))
    elif isinstance(value, list):
        yield from ([copy, *value[1:]] for copy in generate_marked_copies(value[0]))


@pytest.fixture
def send_body(account_client, existing_id, label):
    method, path = label.format(id=existing_id).split()
    return lambda body: account_client.open(
        path, method=method, data=body, content_type="application/json"
    )


@pytest.mark.parametrize("label", list_operation_labels("requestBody"))
class TestBody:
    def test_valid_body_passes_validation(self, label, send_body):
        assert send_body(json.dumps(VALID_BODIES[label])).status_code != 422

    def test_extreme_value_in_any_field_causes_no_server_error(self, label, send_body):
        bodies = (
            json.dumps(copy).replace(f'"{MARKER}"', value)
            for copy in generate_marked_copies(VALID_BODIES[label])
            for value in EXTREME_VALUES
        )

        assert [body[:300] for body in bodies if send_body(body).status_code >= 500] == []

    def test_malformed_body_is_refused(self, send_body):
        statuses = {name: send_body(body).status_code for name, body in MALFORMED_BODIES.items()}

        assert set(statuses.values()) <= {400, 422}, statuses

    def test_huge_body_is_refused(self, send_body):
        assert get_error(send_body(b" " * 20_000_000)) == (413, "body_too_large")


def test_invalid_json_is_named_as_the_cause(client):
    assert client.post("/search", data=b"{").json["message"] == "The body is not valid JSON"


def test_huge_chunked_body_is_refused(client):
    response = client.post(
        "/search",
        data=b" " * 2_000_000,
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert get_error(response) == (413, "body_too_large")


def build_url(path, parameter, value):
    if parameter["in"] == "path":
        return path.format(id=value)
    query = VALID_QUERY | {parameter["name"]: value}
    return path + "?" + "&".join(f"{name}={text}" for name, text in query.items())


@pytest.mark.parametrize("label", list_operation_labels("parameters"))
def test_extreme_parameter_causes_no_server_error(account_client, label):
    method, path = label.split()
    urls = [
        build_url(path, parameter, value)
        for parameter in OPERATIONS[label]["parameters"]
        for value in EXTREME_PARAMETERS
    ]

    assert [url for url in urls if account_client.open(url, method=method).status_code >= 500] == []
