import pytest

from runeline.path_data.coverage import is_start_prepared
from runeline.path_data.errors import RegionImportError
from tests.path_data.extracts import LAT, LON, A, B, Extract, write_poly


def test_start_near_a_street_is_prepared(import_extract):
    import_extract(Extract().add_way(A, B))

    assert is_start_prepared(LAT + 0.005, LON)


def test_start_in_an_empty_cell_beside_a_street_is_prepared(import_extract):
    import_extract(Extract().add_way((15.439, LAT), (15.4399, LAT)))

    assert is_start_prepared(LAT, 15.441)


def test_start_far_from_the_only_street_of_its_cell_is_not_prepared(import_extract):
    import_extract(Extract().add_way((15.421, 47.061), (15.422, 47.061)))

    assert not is_start_prepared(47.079, 15.439)


def build_shore_extract(directions):
    """Return a street two cells away from the start in each (east, north) direction."""
    extract = Extract()
    for east, north in directions:
        lon, lat = LON + 0.04 * east, LAT + 0.04 * north
        extract.add_way((lon, lat), (lon + 0.001, lat))
    return extract


def test_start_in_a_gap_with_streets_on_every_side_is_prepared(import_extract):
    import_extract(build_shore_extract([(0, 1), (1, 0), (0, -1), (-1, 0)]))

    assert is_start_prepared(LAT, LON)


def test_start_in_a_gap_that_is_open_on_one_side_is_not_prepared(import_extract):
    import_extract(build_shore_extract([(0, 1), (1, 0), (0, -1)]))

    assert not is_start_prepared(LAT, LON)


def test_start_between_distant_streets_is_not_prepared(import_extract):
    import_extract(Extract().add_way(A, B).add_way((16, 48), (16.001, 48)))

    assert not is_start_prepared(47.5, 15.7)


def test_start_inside_the_boundary_is_prepared_without_streets(import_extract, tmp_path):
    import_extract(Extract().add_way(A, B), poly_path=write_poly(tmp_path / "a", 15, 47, 16, 48))

    assert is_start_prepared(47.5, 15.7)


def test_start_outside_the_boundary_is_not_prepared_despite_streets(import_extract, tmp_path):
    poly_path = write_poly(tmp_path / "a", 15, 47, 15.4305, 48)
    import_extract(Extract().add_way(A, B), poly_path=poly_path)

    assert not is_start_prepared(LAT, B[0])


@pytest.mark.parametrize("lon", [180, -180])
def test_start_on_the_antimeridian_is_prepared(import_extract, lon):
    import_extract(Extract().add_way((-179.999, 1), (-179.998, 1)))

    assert is_start_prepared(1, lon)


def test_boundary_of_another_area_is_refused(import_extract, tmp_path):
    with pytest.raises(RegionImportError, match="boundary contains no way of region"):
        import_extract(
            Extract().add_way(A, B), poly_path=write_poly(tmp_path / "a", 47, 15, 48, 16)
        )
