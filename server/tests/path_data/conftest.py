import pytest

from runeline.path_data.region_import import import_region


@pytest.fixture
def import_extract(app_context, tmp_path):
    """Return a function that imports an Extract as a region."""

    def write_and_import(extract, name="region", poly_path=None, data_date=None):
        path = extract.write(tmp_path / f"{name}.osm.pbf", data_date)
        return import_region(path, poly_path=poly_path)

    return write_and_import


@pytest.fixture
def run_regions(app):
    """Return a function that runs `flask regions` with its arguments."""
    return lambda *arguments: app.test_cli_runner().invoke(args=["regions", *map(str, arguments)])
