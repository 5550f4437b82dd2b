import uuid
from functools import partial

import flask_migrate
import pytest
from click import ClickException
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy import text

from runeline.app import create_command_app
from runeline.broker import get_celery
from runeline.search.schemas import SearchRequest
from runeline.search.submission import choose_initial_state, insert_job
from tests.helpers import execute_statement, wait_until
from tests.search.helpers import build_body


def test_job_finishes_after_worker_is_killed(deployment):
    job_id = deployment.start_blocked_search()

    deployment.search_worker.kill()
    deployment.search_worker.wait()
    deployment.unblock_search(job_id)
    deployment.start_search_worker()
    deployment.skip_heartbeat_timeout()

    assert deployment.wait_for_final_status(job_id) == "done"


def test_job_finishes_after_its_message_is_lost(deployment):
    request = SearchRequest.model_validate(build_body())

    with deployment.app.app_context():
        job = insert_job(request, choose_initial_state(request))

    assert deployment.wait_for_final_status(job.id) == "done"


def test_job_finishes_after_database_was_down_when_its_result_was_ready(deployment, cluster):
    job_id = deployment.start_blocked_search()

    cluster.stop()
    deployment.unblock_search(job_id)
    wait_until(lambda: "the sweep will requeue" in deployment.log_path.read_text())
    cluster.start()
    deployment.skip_heartbeat_timeout()

    assert deployment.wait_for_final_status(job_id) == "done"


def test_requests_return_503_while_database_is_down(deployment, cluster):
    job_path = f"/search/{uuid.uuid4()}"
    cluster.stop()

    responses = [
        deployment.request("GET", "/health"),
        deployment.request("POST", "/search", json=build_body()),
        deployment.request("GET", job_path),
        deployment.request("DELETE", job_path),
        deployment.request("GET", "/places?q=graz"),
        deployment.request("POST", "/auth/code", json={"email": "anna@example.com"}),
    ]

    errors = {(response.status_code, response.json()["code"]) for response in responses}
    assert errors == {(503, "database_unavailable")}


def test_request_returns_503_while_database_does_not_answer(deployment, cluster):
    # A pooled connection is the hard case, because libpq's connect_timeout does not cover it.
    wait_until(lambda: deployment.request("GET", "/health").ok)

    with cluster.suspend():
        response = deployment.request("GET", "/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_migration_by_a_role_without_privileges_gives_one_line(deployment, cluster):
    execute_statement(deployment.app, text("CREATE ROLE guest LOGIN"))
    app = create_command_app(cluster.url.replace("runeline@", "guest@"))

    with app.app_context(), pytest.raises(ClickException, match="must own the database"):
        flask_migrate.upgrade()


def test_new_search_finishes_after_database_restart(deployment, cluster):
    cluster.stop()
    cluster.start()

    assert deployment.wait_for_final_status(deployment.submit_search()) == "done"


def test_cancel_frees_worker_for_next_job(deployment):
    blocking_job_id = deployment.start_blocked_search()
    job_id = deployment.submit_search()

    deployment.request("DELETE", f"/search/{blocking_job_id}")

    assert deployment.wait_for_final_status(job_id) == "done"


def test_terminated_worker_gives_its_job_back(deployment):
    job_id = deployment.start_blocked_search()

    deployment.search_worker.terminate()
    deployment.search_worker.wait()

    assert deployment.get_status(job_id) == "queued"
    deployment.unblock_search(job_id)


def test_running_worker_reports_that_it_is_ready(deployment):
    assert wait_until(lambda: deployment.request("GET", "/health").json()["workerReady"])


def test_long_lived_publisher_recovers_after_failed_publish(deployment, cluster):
    """The scheduler keeps one producer for its whole life."""
    celery = get_celery(deployment.app)
    with celery.connection_for_write() as connection:
        publish = partial(
            celery.send_task, "sweep_jobs", queue="maintenance", producer=connection.Producer()
        )
        publish()
        cluster.stop()
        with pytest.raises(BrokerError):
            publish()
        cluster.start()

        assert publish().id
