import pytest
from sqlalchemy import make_url

from runeline.app import create_command_app
from runeline.path_data.coverage import is_start_prepared
from tests.path_data.extracts import (
    LAT,
    LON,
    A,
    B,
    C,
    Extract,
    build_generated_extract,
    list_segments,
    load_prepared_network,
    write_poly,
)


@pytest.fixture
def extract_path(tmp_path):
    return Extract().add_way(A, B).write(tmp_path / "graz.osm.pbf", "2026-03-04T05:06:07Z")


def assert_one_line_error(result, expected_text):
    assert result.exit_code == 1
    (line,) = result.output.splitlines()
    assert expected_text in line


def test_list_shows_an_imported_region(run_regions, extract_path):
    run_regions("import", extract_path)

    expected_start = "graz: 1 segments in 1 tiles, coverage by tiles, data date 2026-03-04"
    assert run_regions("list").output.startswith(expected_start)


def test_list_says_when_there_is_no_region(run_regions):
    assert run_regions("list").output == "No regions.\n"


def test_name_option_names_the_region(run_regions, extract_path):
    assert run_regions("import", extract_path, "--name", " Süd'; --").output.startswith("Süd'; --:")


def test_poly_option_sets_the_coverage(run_regions, app_context, extract_path, tmp_path):
    run_regions("import", extract_path, "--poly", write_poly(tmp_path / "a.poly", 15, 47, 16, 48))

    assert is_start_prepared(47.9, 15.9)


def test_blank_name_is_refused(run_regions, extract_path):
    assert_one_line_error(run_regions("import", extract_path, "--name", " "), "name must have 1 to")


def test_delete_ends_the_coverage(run_regions, app_context, extract_path):
    run_regions("import", extract_path)

    run_regions("delete", "graz")

    assert not is_start_prepared(LAT, LON)


def test_delete_of_an_unknown_region_fails(run_regions):
    assert_one_line_error(run_regions("delete", "graz"), "No region is called 'graz'")


def test_unknown_file_suffix_is_refused(run_regions, extract_path):
    path = extract_path.rename(extract_path.with_name("graz.zip"))

    assert_one_line_error(run_regions("import", path), "graz.zip must end in one of .osm.pbf")


def test_extract_without_a_permitted_way_is_refused(run_regions, tmp_path):
    path = Extract().add_way(A, B, highway="motorway").write(tmp_path / "graz.osm")

    assert_one_line_error(run_regions("import", path), "has no way that runners may use")


def test_extract_with_a_negative_node_id_is_refused(run_regions, tmp_path):
    path = Extract(first_id=-1).add_way(A, B, C).write(tmp_path / "graz.osm")

    assert_one_line_error(run_regions("import", path), "Node ids must be positive, got -1. Run")


@pytest.mark.parametrize("suffix", [".osm.pbf", ".osm", ".osm.gz", ".osm.bz2"])
def test_truncated_extract_is_refused(run_regions, tmp_path, suffix):
    path = build_generated_extract(LAT, LON, 1).write(tmp_path / f"graz{suffix}")
    path.write_bytes(path.read_bytes()[:-100])

    assert_one_line_error(run_regions("import", path), f"graz{suffix} is corrupt or truncated")


@pytest.mark.parametrize("content", [b"", b"<html>Not Found</html>"])
@pytest.mark.parametrize("suffix", [".osm.pbf", ".osm"])
def test_file_of_another_kind_is_refused(run_regions, tmp_path, suffix, content):
    path = tmp_path / f"graz{suffix}"
    path.write_bytes(content)

    assert_one_line_error(run_regions("import", path), "is corrupt or truncated")


def test_latitude_beyond_90_is_refused(run_regions, tmp_path):
    path = Extract().add_way(A, B).write(tmp_path / "graz.osm")
    path.write_text(path.read_text().replace(f'lat="{LAT}"', 'lat="100"'))

    assert_one_line_error(run_regions("import", path), "invalid location")


def test_corrupt_extract_keeps_the_stored_region(run_regions, app_context, extract_path):
    run_regions("import", extract_path)
    content = Extract().add_way(B, C).write(extract_path).read_bytes()
    extract_path.write_bytes(content[:-20] + bytes(20))

    assert_one_line_error(run_regions("import", extract_path), "No region was changed")
    assert list_segments(load_prepared_network()) == [(A, B)]


def test_unreachable_database_gives_one_line(tmp_path):
    app = create_command_app(f"postgresql+psycopg2:///runeline?host={tmp_path}")

    result = app.test_cli_runner().invoke(args=["regions", "list"])

    assert_one_line_error(result, "PostgreSQL is unavailable. Start it, or set DATABASE_URL")


def test_database_without_tables_gives_one_line(database_url):
    url = make_url(database_url).set(database="postgres").render_as_string(hide_password=False)

    result = create_command_app(url).test_cli_runner().invoke(args=["regions", "list"])

    assert_one_line_error(result, "Run `flask db upgrade`")
