from concurrent.futures import ThreadPoolExecutor

import pytest

from runeline.search.download_step import run_download
from runeline.search.job_store import claim_next_job
from runeline_dev.overpass_stand_in import Step
from tests.helpers import wait_until
from tests.search.helpers import (
    delete_messages,
    get_job,
    list_message_queues,
    run_jobs,
    submit_search,
)

# The stand-in has no streets here, which keeps its replies quick.
ONLINE_SEARCH = {"start": {"lat": 20, "lon": 11}, "targetKm": 2}


@pytest.fixture
def daily_request_limit():
    return 10


@pytest.fixture
def setting_overrides(overpass, daily_request_limit):
    return {"overpass_url": overpass.url, "overpass_daily_request_limit": daily_request_limit}


@pytest.fixture
def slow_download(app, client, overpass):
    """The id of a job whose download has begun, and the future of the worker that runs it."""
    overpass.steps.append(Step(delay_s=60))
    job_id = submit_search(client, **ONLINE_SEARCH)
    with ThreadPoolExecutor(1) as executor:
        worker = executor.submit(run_downloads, app)
        wait_until(lambda: overpass.requests)
        yield job_id, worker
        overpass.delays_ended.set()
        submit_search(client, **ONLINE_SEARCH)
        # This waits for the request, which must not write to the next test's database.
        run_downloads(app)


def run_downloads(app):
    run_jobs(app, run_download, "download")


def test_finished_download_wakes_search_worker(app, client):
    submit_search(client, **ONLINE_SEARCH)
    delete_messages(app)

    run_downloads(app)

    assert list_message_queues(app) == ["search"]


def test_claimed_online_job_says_that_it_searches_online(app, client):
    job_id = submit_search(client, **ONLINE_SEARCH)
    run_downloads(app)

    with app.app_context():
        claim_next_job("search")

    assert get_job(client, job_id)["statusText"] == "Searching online…"


def test_search_on_cached_tiles_skips_download_queue(app, client):
    submit_search(client, **ONLINE_SEARCH)
    run_downloads(app)
    delete_messages(app)

    submit_search(client, **ONLINE_SEARCH)

    assert list_message_queues(app) == ["search"]


def test_roads_search_on_cached_tiles_is_unsupported(app, client):
    submit_search(client, **ONLINE_SEARCH)
    run_downloads(app)

    job_id = submit_search(client, **ONLINE_SEARCH, mode="roads")

    assert get_job(client, job_id)["status"] == "unsupported"


def test_ten_first_searches_in_one_town_cause_one_download(app, client, overpass):
    for _ in range(10):
        submit_search(client, **ONLINE_SEARCH)

    run_downloads(app)

    assert len(overpass.requests) == 1


@pytest.mark.parametrize("behaviour", ["remark", "html", "truncated_json"])
def test_bad_reply_fails_job(app, client, overpass, behaviour):
    overpass.default_step = Step(behaviour)
    job_id = submit_search(client, **ONLINE_SEARCH)

    run_downloads(app)

    job = get_job(client, job_id)
    assert (job["status"], job["reason"]) == ("failed", "download_failed")


@pytest.mark.parametrize("daily_request_limit", [0])
def test_exhausted_budget_fails_job_with_its_own_reason(app, client):
    job_id = submit_search(client, **ONLINE_SEARCH)

    run_downloads(app)

    assert get_job(client, job_id)["reason"] == "download_budget_exhausted"


def test_cancel_frees_worker_before_reply_arrives(client, overpass, slow_download):
    job_id, worker = slow_download

    client.delete(f"/search/{job_id}")
    worker.result()

    assert overpass.requests[0].answered_at is None


def test_download_of_cancelled_job_is_reused(app, client, overpass, slow_download):
    job_id, worker = slow_download
    client.delete(f"/search/{job_id}")
    worker.result()

    overpass.delays_ended.set()
    submit_search(client, **ONLINE_SEARCH)
    run_downloads(app)

    assert len(overpass.requests) == 1


def test_search_on_prepared_data_finishes_during_slow_download(app, client, slow_download):
    job_ids = [slow_download[0], submit_search(client)]

    run_jobs(app)

    assert [get_job(client, job_id)["status"] for job_id in job_ids] == ["preparing", "done"]
