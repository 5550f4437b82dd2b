import numpy as np
import pytest

from runeline.matching.projection import project_coordinates
from runeline.search.download_step import run_download
from runeline.search.search_step import run_search
from tests.path_data.extracts import import_generated_region
from tests.search.helpers import ONLINE_START, PREPARED_START, get_job, run_jobs, submit_search


@pytest.fixture
def setting_overrides(overpass):
    return {"overpass_url": overpass.url}


def test_search_on_prepared_region_finds_routes(app, client, tmp_path):
    with app.app_context():
        import_generated_region(tmp_path, **PREPARED_START, radius_m=1500)
    job_id = submit_search(client)

    run_jobs(app, run_search)

    assert {item["source"] for item in get_job(client, job_id)["suggestions"]} == {"prepared"}


def test_online_routes_stay_within_5_km_of_start(app, client):
    job_id = submit_search(client, start=ONLINE_START, targetKm=15)

    run_jobs(app, run_download, "download")
    run_jobs(app, run_search)

    suggestions = get_job(client, job_id)["suggestions"]
    coordinates = np.concatenate([item["coordinates"] for item in suggestions])
    assert np.abs(project_coordinates(coordinates, **ONLINE_START)).max() <= 5000


def test_search_without_streets_ends_empty(app, client):
    job_id = submit_search(client)

    run_jobs(app, run_search)

    assert get_job(client, job_id)["status"] == "empty"
