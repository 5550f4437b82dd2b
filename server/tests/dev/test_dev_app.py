import pytest

from runeline.maintenance import sweep_jobs
from runeline.search.job_store import claim_next_job
from runeline_dev.app import create_dev_app
from runeline_dev.canned_jobs import CANNED_JOB_HEADER, STATES
from runeline_dev.dev_settings import DevSettings
from tests.search.helpers import (
    build_body,
    get_job,
)

PREVIEW_ORIGIN = "http://localhost:8082"


@pytest.fixture
def dev_client(app, settings):
    return create_dev_app(settings, DevSettings()).test_client()


def submit_canned_job(client, name, **overrides):
    return client.post("/search", json=build_body(**overrides), headers={CANNED_JOB_HEADER: name})


@pytest.mark.parametrize("name", STATES)
def test_canned_job_has_its_status(dev_client, name):
    job_id = submit_canned_job(dev_client, name).json["id"]

    assert get_job(dev_client, job_id)["status"] == STATES[name]["status"]


@pytest.mark.parametrize(
    ("name", "field", "expected_count"),
    [("done", "suggestions", 6), ("empty_alternatives", "alternatives", 3)],
)
def test_canned_result_has_routes(dev_client, name, field, expected_count):
    job_id = submit_canned_job(dev_client, name).json["id"]

    assert len(get_job(dev_client, job_id)[field]) == expected_count


@pytest.mark.parametrize(
    ("name", "expected_status_code"), [("queue_full", 503), ("rate_limited", 429), ("other", 400)]
)
def test_canned_refusal_has_its_status_code(dev_client, name, expected_status_code):
    assert submit_canned_job(dev_client, name).status_code == expected_status_code


def test_invalid_request_for_canned_job_returns_422(dev_client):
    assert submit_canned_job(dev_client, "done", targetKm=50).status_code == 422


def test_no_worker_takes_canned_job(dev_client, app_context):
    submit_canned_job(dev_client, "queued")

    sweep_jobs()

    assert claim_next_job("search") is None


def test_launcher_option_chooses_canned_job_for_every_search(app, settings):
    client = create_dev_app(settings, DevSettings(dev_canned_job="failed")).test_client()

    assert client.post("/search", json=build_body()).json["status"] == "failed"


def test_production_ignores_canned_job_header(client):
    assert submit_canned_job(client, "done", mode="roads").json["status"] == "unsupported"


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://localhost.example.com:8082", None)],
)
def test_dev_api_allows_only_local_origins(dev_client, origin, expected_header):
    response = dev_client.get("/health", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


def test_production_allows_no_browser_origin(client):
    response = client.get("/health", headers={"Origin": PREVIEW_ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers
