import pytest

from runeline.path_data.errors import RegionImportError
from runeline.path_data.regions import is_start_prepared
from tests.path_data.extracts import LAT, LON, A, B, Extract, write_poly


def test_start_in_a_cell_with_streets_is_prepared(import_extract):
    import_extract(Extract().add_way(A, B))

    assert is_start_prepared(LAT + 0.005, LON)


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
