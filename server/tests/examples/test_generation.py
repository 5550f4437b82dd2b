import json

import pytest

from tests.path_data.extracts import LAT, LON, import_generated_region

SELECTION = {
    "id": "graz-heart",
    "town": "Graz",
    "name": "Grazer Herz",
    "motifId": "heart",
    "lat": LAT,
    "lon": LON,
    "targetKm": 5,
    "mode": "roads_trails",
    "suggestionIndex": 0,
}


@pytest.fixture
def output_path(tmp_path):
    path = tmp_path / "routes.json"
    path.write_text("previous")
    return path


@pytest.fixture
def region(app_context, tmp_path):
    import_generated_region(tmp_path, LAT, LON, radius_m=1200)


def run_generate(app, output_path, **overrides):
    selection_path = output_path.with_name("selection.json")
    selection_path.write_text(json.dumps([SELECTION | overrides]))
    options = ["--selection", str(selection_path), "--output", str(output_path)]
    return app.test_cli_runner().invoke(args=["examples", "generate", *options])


def test_generate_writes_the_selected_route(app, region, output_path):
    run_generate(app, output_path)
    (route,) = json.loads(output_path.read_bytes())["routes"]
    assert (route["id"], route["distanceKm"]) == ("graz-heart", pytest.approx(5, rel=0.15))


def test_generate_names_a_suggestion_index_beyond_the_results(app, region, output_path):
    result = run_generate(app, output_path, suggestionIndex=6)
    assert "graz-heart: suggestionIndex is 6" in result.output


def test_generate_names_the_town_without_a_region(app, output_path):
    assert "no prepared region covers Graz" in run_generate(app, output_path).output


def test_failed_generation_keeps_the_previous_file(app, output_path):
    run_generate(app, output_path, targetKm=50)
    assert output_path.read_text() == "previous"
