from xml.etree import ElementTree

import pytest
from werkzeug.http import parse_options_header

from runeline.saved_routes.gpx import build_content_disposition, build_gpx
from tests.saved_routes.helpers import COORDINATES, build_route, save_route

NAMESPACES = {"": "http://www.topografix.com/GPX/1/1"}
MARKUP_NAME = '<b>&"Herz"/../❤️'


def parse_gpx(name="Heart", coordinates=COORDINATES):
    return ElementTree.fromstring(build_gpx(name, coordinates))


def list_points(root):
    points = root.findall("trk/trkseg/trkpt", NAMESPACES)
    return [[point.get("lon"), point.get("lat")] for point in points]


def get_file_name(header):
    return parse_options_header(header)[1]["filename"]


def test_root_declares_gpx_1_1():
    root = parse_gpx()

    assert (root.tag, root.get("version")) == (f"{{{NAMESPACES['']}}}gpx", "1.1")


def test_file_has_one_named_track_and_no_extensions():
    tags = [element.tag.partition("}")[2] for element in parse_gpx().iter()]

    assert tags == [
        *["gpx", "metadata", "name", "copyright", "license", "link"],
        *["trk", "name", "trkseg", "trkpt", "trkpt", "trkpt"],
    ]


def test_file_credits_openstreetmap():
    author = parse_gpx().find("metadata/copyright", NAMESPACES).get("author")

    assert author == "OpenStreetMap contributors"


def test_small_coordinates_have_no_exponent():
    assert list_points(parse_gpx(coordinates=[(1e-6, -2e-5)])) == [["0.000001", "-0.00002"]]


def test_longitude_180_is_written_as_minus_180():
    assert list_points(parse_gpx(coordinates=[(180.0, 1.5)])) == [["-180", "1.5"]]


@pytest.mark.parametrize(
    ("name", "expected_file_name"),
    [
        ("Heart 5.2 km", "Heart 5.2 km.gpx"),
        ("St. Pölten; Herz, 5 km", "St. Pölten; Herz, 5 km.gpx"),
        ("東京", "東京.gpx"),
        (MARKUP_NAME, "_b_&_Herz____❤️.gpx"),
        ("..", "_.gpx"),
        (".hidden.", "_hidden_.gpx"),
        ("C:\\run #1 100%", "C__run _1 100_.gpx"),
        ("run\u202eexe", "run_exe.gpx"),
    ],
)
def test_file_name_replaces_unsafe_characters(name, expected_file_name):
    assert get_file_name(build_content_disposition(name)) == expected_file_name


@pytest.fixture(params=["saved", "unsaved"])
def export_response(request, account_client):
    if request.param == "unsaved":
        return account_client.post("/gpx", json=build_route(name=MARKUP_NAME))
    route = save_route(account_client, name=MARKUP_NAME).json
    return account_client.get(f"/routes/{route['id']}/gpx")


def test_export_has_one_point_per_coordinate(export_response):
    points = list_points(ElementTree.fromstring(export_response.data))

    assert [[float(lon), float(lat)] for lon, lat in points] == COORDINATES


def test_export_keeps_markup_in_the_name_as_text(export_response):
    root = ElementTree.fromstring(export_response.data)

    assert root.findtext("trk/name", namespaces=NAMESPACES) == MARKUP_NAME


def test_export_is_a_named_gpx_attachment(export_response):
    assert export_response.mimetype == "application/gpx+xml"
    assert export_response.headers["Content-Disposition"] == (
        'attachment; filename="_b_&_Herz______.gpx"; '
        "filename*=UTF-8''_b_%26_Herz____%E2%9D%A4%EF%B8%8F.gpx"
    )


def test_unsaved_export_stores_nothing(account_client):
    account_client.post("/gpx", json=build_route())

    assert account_client.get("/routes").json == []
