import math

import pytest
from pydantic import ValidationError

from runeline.saved_routes.schemas import NewRoute
from tests.auth.helpers import get_error
from tests.saved_routes.helpers import build_coordinates, build_route, save_route


def list_invalid_fields(**overrides):
    with pytest.raises(ValidationError) as error:
        NewRoute.model_validate(build_route(**overrides))
    return [item["loc"][0] for item in error.value.errors()]


@pytest.mark.parametrize(
    "name", ["x", "x" * 60, "🏃" * 60, "❤️" * 30, "👩‍👩‍👧", "東京のハート", "قلب", "5,2\u00a0km"]
)
def test_valid_name_is_kept_as_typed(name):
    assert NewRoute.model_validate(build_route(name=name)).name == name


@pytest.mark.parametrize("padding", [" ", "\r\n", "\t", "\u00a0", "\u3000", "\ufeff"])
def test_name_is_trimmed_before_it_is_counted(padding):
    assert NewRoute.model_validate(build_route(name=padding + "x" * 60 + padding)).name == "x" * 60


@pytest.mark.parametrize(
    "name",
    ["", " \u00a0", "x" * 61, "🏃" * 61, "a\0b", "a\nb", "a\x85", "a\ufffe", "a\ud83d", None, 5],
    ids=ascii,
)
def test_invalid_name_is_refused(name):
    assert list_invalid_fields(name=name) == ["name"]


@pytest.mark.parametrize(
    "point",
    [[181, 0], [0, -91], [math.nan, 0], [0, math.inf], [0], [0, 0, 0], ["1", 0], [True, 0], None],
    ids=str,
)
def test_invalid_point_is_refused_at_its_first_occurrence(point):
    assert list_invalid_fields(coordinates=[[0, 0], point, point]) == ["coordinates"]


@pytest.mark.parametrize("count", [0, 1, 20_001])
def test_invalid_point_count_is_refused(count):
    assert list_invalid_fields(coordinates=build_coordinates(count)) == ["coordinates"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1"),
        ("motifId", "circle"),
        ("distanceKm", 0),
        ("targetKm", 43),
        ("mode", "bike"),
        ("uprightBearing", -1),
    ],
)
def test_value_out_of_range_is_refused(field, value):
    assert list_invalid_fields(**{field: value}) == [field]


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/routes"), ("PATCH", "/routes/{}"), ("POST", "/gpx")]
)
def test_every_endpoint_applies_the_name_rule(account_client, route, method, path):
    body = build_route(name="x" * 61)

    response = account_client.open(path.format(route["id"]), method=method, json=body)

    assert (response.status_code, list(response.json["fields"])) == (422, ["name"])


def test_oversized_body_gets_413(account_client):
    response = save_route(account_client, name="x" * 2_000_000)

    assert get_error(response) == (413, "body_too_large")
