import uuid

import pytest

from runeline.matching.results import Alternative, SearchResult
from runeline.search.models import Job
from runeline.search.results import store_result
from tests.search.helpers import ROUTE, age_jobs, get_job, run_jobs, submit_search


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_unknown_job_returns_404(client, method):
    response = client.open(f"/search/{uuid.uuid4()}", method=method)

    assert (response.status_code, response.json["code"]) == (404, "job_not_found")


def test_job_response_is_not_cacheable(client):
    response = client.get(f"/search/{submit_search(client)}")

    assert response.headers["Cache-Control"] == "no-store"


def test_done_job_lists_suggestions(app, client):
    job_id = submit_search(client)

    run_jobs(app)

    assert get_job(client, job_id)["suggestions"] == [
        {
            "id": f"{job_id}-0",
            "requestId": job_id,
            "coordinates": ROUTE.coordinates.tolist(),
            "distanceKm": 5.1,
            "deviationPct": 2.0,
            "score": 87,
            "uprightBearing": 15.0,
            "source": "prepared",
            "startDistanceM": 120,
            "turnCount": 31,
            "stepsM": 10,
            "tunnelM": 20,
            "mainRoadM": 30,
        }
    ]


def test_search_without_routes_ends_empty(app, client):
    job_id = submit_search(client)

    run_jobs(app, lambda claim, _: store_result(claim, SearchResult([], [])))

    job = get_job(client, job_id)
    assert (job["status"], job["reason"]) == ("empty", "no_match")


def test_empty_job_lists_alternatives(app, client):
    job_id = submit_search(client)
    result = SearchResult([], [Alternative("arrow", 7.5, ROUTE)])

    run_jobs(app, lambda claim, _: store_result(claim, result))

    (alternative,) = get_job(client, job_id)["alternatives"]
    assert (alternative["motifId"], alternative["targetKm"]) == ("arrow", 7.5)
    assert alternative["suggestion"]["coordinates"] == ROUTE.coordinates.tolist()


def test_cancel_ends_queued_job(client):
    job_id = submit_search(client)

    response = client.delete(f"/search/{job_id}")

    assert (response.status_code, get_job(client, job_id)["status"]) == (204, "cancelled")


def test_cancel_leaves_finished_job_unchanged(app, client):
    job_id = submit_search(client)
    run_jobs(app)

    response = client.delete(f"/search/{job_id}")

    assert (response.status_code, get_job(client, job_id)["status"]) == (204, "done")


def test_job_is_active_just_before_its_deadline(app, client):
    job_id = submit_search(client)

    age_jobs(app, Job.created_at, seconds=280)

    assert get_job(client, job_id)["status"] == "queued"


def test_reading_overdue_job_fails_it_without_periodic_task(app, client):
    job_id = submit_search(client)

    age_jobs(app, Job.created_at, seconds=301)

    job = get_job(client, job_id)
    assert (job["status"], job["reason"]) == ("failed", "timeout")
