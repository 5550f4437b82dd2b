import uuid

import pytest
from sqlalchemy import text

from tests.helpers import execute_statement, wait_until
from tests.search.helpers import get_job, run_jobs, submit_search


@pytest.fixture
def connect_socket(app):
    sockets = []

    def connect(auth):
        sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


def receive_jobs_until(socket, status):
    jobs = []

    def has_status():
        jobs.extend(event["args"][0] for event in socket.get_received())
        return jobs and jobs[-1]["status"] == status

    wait_until(has_status)
    return jobs


def test_socket_receives_job_that_finished_before_it_connected(app, client, connect_socket):
    job_id = submit_search(client)
    run_jobs(app)

    socket = connect_socket({"jobId": job_id})

    assert receive_jobs_until(socket, "done")[0] == get_job(client, job_id)


def test_socket_receives_result(app, client, connect_socket):
    job_id = submit_search(client)
    socket = connect_socket({"jobId": job_id})

    run_jobs(app)

    assert receive_jobs_until(socket, "done")[-1] == get_job(client, job_id)


def test_socket_receives_no_other_job(app, client, connect_socket):
    submit_search(client)
    job_id = submit_search(client)
    socket = connect_socket({"jobId": job_id})

    run_jobs(app)

    assert {job["id"] for job in receive_jobs_until(socket, "done")} == {job_id}


def test_socket_receives_change_made_while_listener_was_disconnected(app, client, connect_socket):
    job_id = submit_search(client)
    socket = connect_socket({"jobId": job_id})
    terminate_listeners = text(
        "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity"
        " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
    )
    # The listener repeats the job once it has connected.
    wait_until(lambda: len(socket.queue) == 2)

    execute_statement(app, terminate_listeners)
    client.delete(f"/search/{job_id}")

    assert receive_jobs_until(socket, "cancelled")[-1]["id"] == job_id


@pytest.mark.parametrize("auth", [None, "text", {"jobId": 1}, {"jobId": str(uuid.uuid4())}])
def test_socket_without_known_job_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()
