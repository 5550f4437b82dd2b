from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from runeline.search.job_store import claim_next_job
from runeline.search.models import Job
from runeline.search.runner import JobRunner
from tests.helpers import wait_until
from tests.search.helpers import (
    ONLINE_START,
    age_jobs,
    finish_with_route,
    get_job,
    run_jobs,
    submit_search,
)


@pytest.fixture
def call_api(app):
    """Send a request from another thread, so that it shares no database session with the step."""
    with ThreadPoolExecutor(1) as executor:
        yield lambda method, path: executor.submit(
            app.test_client().open, path, method=method
        ).result()


def record_job(job_ids, claim, _check_cancelled):
    job_ids.append(str(claim.job_id))
    finish_with_route(claim)


def test_worker_runs_all_jobs_oldest_first(app, client):
    expected_job_ids = [submit_search(client) for _ in range(3)]
    job_ids = []

    run_jobs(app, partial(record_job, job_ids))

    assert job_ids == expected_job_ids


def test_concurrent_workers_run_each_job_once(app, client):
    expected_job_ids = [submit_search(client) for _ in range(12)]
    job_ids = []

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: run_jobs(app, partial(record_job, job_ids)), range(4)))

    assert sorted(job_ids) == sorted(expected_job_ids)


@pytest.mark.parametrize(
    ("overrides", "queue", "expected_status"),
    [({}, "search", "searching"), ({"start": ONLINE_START}, "download", "preparing")],
)
def test_claimed_job_has_status_of_its_queue(app, client, overrides, queue, expected_status):
    job_id = submit_search(client, **overrides)

    with app.app_context():
        claim_next_job(queue)

    assert get_job(client, job_id)["status"] == expected_status


def test_search_worker_leaves_job_that_needs_download(app, client):
    job_id = submit_search(client, start=ONLINE_START)

    run_jobs(app, queue="search")

    assert get_job(client, job_id)["status"] == "queued"


def test_job_cancelled_in_queue_is_not_run(app, client):
    client.delete(f"/search/{submit_search(client)}")

    with app.app_context():
        assert claim_next_job("search") is None


def test_cancel_interrupts_running_step(app, client, call_api):
    job_id = submit_search(client)
    error_names = []

    def cancel_and_wait(_claim, check_cancelled):
        call_api("DELETE", f"/search/{job_id}")
        try:
            wait_until(check_cancelled)
        except Exception as error:
            error_names.append(type(error).__name__)
            raise

    run_jobs(app, cancel_and_wait)

    assert error_names == ["JobInterruptedError"]


def test_late_result_does_not_overwrite_cancelled(app, client, call_api):
    job_id = submit_search(client)

    def cancel_and_finish(claim, _check_cancelled):
        call_api("DELETE", f"/search/{job_id}")
        finish_with_route(claim)

    run_jobs(app, cancel_and_finish)

    job = get_job(client, job_id)
    assert (job["status"], job["suggestions"]) == ("cancelled", [])


def test_result_after_deadline_is_discarded(app, client):
    job_id = submit_search(client)

    def finish_late(claim, _check_cancelled):
        age_jobs(app, Job.created_at, seconds=301)
        finish_with_route(claim)

    run_jobs(app, finish_late)

    assert get_job(client, job_id)["reason"] == "timeout"


def test_error_in_step_fails_only_its_job(app, client):
    job_ids = [submit_search(client, targetKm=target_km) for target_km in (3, 5)]

    def fail_short_search(claim, _check_cancelled):
        if claim.request.target_km == 3:
            raise ZeroDivisionError
        finish_with_route(claim)

    run_jobs(app, fail_short_search)

    jobs = [get_job(client, job_id) for job_id in job_ids]
    assert [(job["status"], job["reason"]) for job in jobs] == [
        ("failed", "internal_error"),
        ("done", None),
    ]


def test_stopping_worker_gives_its_job_back(app, client):
    job_id = submit_search(client)

    def stop_worker(_claim, check_cancelled):
        runner.stop()
        check_cancelled()

    runner = JobRunner(app, "search", stop_worker)
    runner.run_queued_jobs()

    assert get_job(client, job_id)["status"] == "queued"
