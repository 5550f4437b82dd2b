import pytest

from runeline.path_data.regions import list_regions
from runeline_dev.sample_region import seed_extracts, seed_sample_region
from tests.path_data.extracts import A, B, Extract, load_prepared_network

pytestmark = pytest.mark.usefixtures("app_context")


def test_sample_region_has_the_streets_of_central_gothenburg():
    seed_sample_region()

    assert len(load_prepared_network(57.7, 11.97, 1000).segments) > 5000


def test_seeding_imports_each_extract_once(tmp_path):
    Extract().add_way(A, B).write(tmp_path / "graz.osm.pbf")
    seed_extracts(tmp_path)
    (first_id,) = [region.id for region in list_regions()]

    seed_extracts(tmp_path)

    assert [region.id for region in list_regions()] == [first_id]
