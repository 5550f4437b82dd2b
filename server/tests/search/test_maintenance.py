import pytest
from sqlalchemy import select, text

from runeline.database import db
from runeline.maintenance import delete_expired_rows, sweep_jobs
from runeline.search.job_store import claim_next_job, renew_claim
from runeline.search.models import Job
from tests.helpers import execute_statement
from tests.search.helpers import (
    age_jobs,
    delete_messages,
    finish_with_route,
    get_job,
    list_message_queues,
    submit_search,
)

pytestmark = pytest.mark.usefixtures("app_context")


def simulate_dead_worker(app):
    """Claim the next job, let its heartbeat go stale and sweep."""
    claim = claim_next_job("search")
    age_jobs(app, Job.heartbeat_at, seconds=11)
    sweep_jobs()
    return claim


def test_sweep_requeues_job_with_stale_heartbeat(app, client):
    job_id = submit_search(client)

    simulate_dead_worker(app)

    assert get_job(client, job_id)["status"] == "queued"


def test_sweep_fails_job_that_lost_two_workers(app, client):
    job_id = submit_search(client)

    simulate_dead_worker(app)
    simulate_dead_worker(app)

    job = get_job(client, job_id)
    assert (job["status"], job["reason"]) == ("failed", "internal_error")


def test_sweep_leaves_job_with_renewed_heartbeat(app, client):
    job_id = submit_search(client)
    claim = claim_next_job("search")
    age_jobs(app, Job.heartbeat_at, seconds=11)

    renew_claim(claim)
    sweep_jobs()

    assert get_job(client, job_id)["status"] == "searching"


def test_worker_cannot_finish_job_that_another_reclaimed(app, client):
    job_id = submit_search(client)
    stale_claim = simulate_dead_worker(app)
    claim_next_job("search")

    finish_with_route(stale_claim)

    assert get_job(client, job_id)["status"] == "searching"


def test_sweep_fails_overdue_job(app, client):
    submit_search(client)
    age_jobs(app, Job.created_at, seconds=301)

    sweep_jobs()

    assert db.session.execute(select(Job.status, Job.reason)).one() == ("failed", "timeout")


def test_sweep_replaces_lost_message(app, client):
    submit_search(client)
    delete_messages(app)

    sweep_jobs()

    assert list_message_queues(app) == ["search"]


def test_sweep_without_waiting_jobs_wakes_no_worker(app, client):
    submit_search(client)
    claim_next_job("search")
    delete_messages(app)

    sweep_jobs()

    assert list_message_queues(app) == []


@pytest.mark.parametrize(("age_hours", "expected_status_code"), [(23.9, 200), (24.1, 404)])
def test_job_is_deleted_after_24_hours(app, client, age_hours, expected_status_code):
    job_id = submit_search(client)
    age_jobs(app, Job.created_at, hours=age_hours)

    delete_expired_rows()

    assert client.get(f"/search/{job_id}").status_code == expected_status_code


def test_cleanup_deletes_only_consumed_messages(app, client):
    submit_search(client)
    execute_statement(app, text("UPDATE kombu_message SET visible = false"))
    submit_search(client)

    delete_expired_rows()

    assert list_message_queues(app) == ["search"]
