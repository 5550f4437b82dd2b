from itertools import groupby
from typing import get_args

import numpy as np
import pytest
import shapely

from runeline.examples.storage import SELECTION_FILE, read_example_routes, read_selections
from runeline.matching.projection import project_coordinates
from runeline.motifs.outlines import PRESET_OUTLINES, PresetMotifId

ROUTES = read_example_routes()
for_each_route = pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.id)


def project_route(route):
    lon, lat = route.coordinates[0]
    return project_coordinates(np.array(route.coordinates), lat, lon)


def build_normalised_line(points):
    """Return points as a line with its centroid at the origin and a mean radius of 1."""
    line = shapely.linestrings(points.real, points.imag)
    samples = shapely.line_interpolate_point(line, np.linspace(0, 1, 200), normalized=True)
    coordinates = shapely.get_coordinates(samples)
    coordinates -= coordinates.mean(axis=0)
    return shapely.linestrings(coordinates / np.linalg.norm(coordinates, axis=1).mean())


def test_list_examples_covers_every_motif(client):
    motif_ids = {route["motifId"] for route in client.get("/examples").json}
    assert motif_ids == set(get_args(PresetMotifId))


def test_list_examples_is_grouped_by_town(client):
    towns = [town for town, _ in groupby(route["town"] for route in client.get("/examples").json)]
    assert towns == ["Wien", "Graz", "Linz", "Salzburg", "Innsbruck"]


def test_list_examples_returns_304_for_its_etag(client):
    etag = client.get("/examples").headers["ETag"]
    assert client.get("/examples", headers={"If-None-Match": etag}).status_code == 304


def test_example_ids_are_unique():
    assert len({route.id for route in ROUTES}) == len(ROUTES)


def test_examples_are_those_of_the_selection_file():
    expected = [(entry.id, entry.name) for entry in read_selections(SELECTION_FILE)]
    assert [(route.id, route.name) for route in ROUTES] == expected


@for_each_route
def test_example_distance_is_the_length_of_its_coordinates(route):
    length_km = np.abs(np.diff(project_route(route))).sum() / 1000
    assert route.distance_km == pytest.approx(length_km, rel=0.01)


@for_each_route
def test_example_follows_its_motif_when_turned_upright(route):
    upright_points = project_route(route) * np.exp(1j * np.radians(route.upright_bearing))
    outline = PRESET_OUTLINES[route.motif_id]
    lines = build_normalised_line(upright_points), build_normalised_line(outline)
    assert shapely.hausdorff_distance(*lines) < 0.3
