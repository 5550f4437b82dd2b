import uuid
from datetime import timedelta

import pytest
from sqlalchemy import update

from runeline.search.models import SearchWorker
from runeline.search.worker_registry import register_worker
from tests.helpers import execute_statement

pytestmark = pytest.mark.usefixtures("app_context")


def test_health_without_worker_is_200_and_not_ready(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"workerReady": False})


def test_health_is_not_cacheable(client):
    assert client.get("/health").headers["Cache-Control"] == "no-store"


def test_health_with_worker_heartbeat_is_ready(client):
    register_worker(uuid.uuid4())

    assert client.get("/health").json == {"workerReady": True}


def test_health_with_stale_worker_heartbeat_is_not_ready(app, client):
    register_worker(uuid.uuid4())
    stale_time = SearchWorker.heartbeat_at - timedelta(seconds=16)

    execute_statement(app, update(SearchWorker).values(heartbeat_at=stale_time))

    assert client.get("/health").json == {"workerReady": False}
