import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from runeline.search.job_store import count_jobs
from tests.search.helpers import (
    ONLINE_START,
    build_body,
    get_job,
    list_message_queues,
    run_jobs,
    submit_search,
)

QUEUE_LIMIT_OF_ONE = pytest.mark.parametrize("setting_overrides", [{"search_queue_limit": 1}])


def test_search_in_prepared_region_returns_queued_job(client):
    response = client.post("/search", json=build_body())

    assert response.status_code == 202
    assert response.json == {
        "id": response.json["id"],
        "status": "queued",
        "statusText": "Waiting to start…",
        "source": "prepared",
        "reason": None,
        "maxDistanceKm": None,
        "createdAt": response.json["createdAt"],
        "suggestions": [],
        "alternatives": [],
    }


def test_search_in_prepared_region_wakes_search_worker(app, client):
    submit_search(client)

    assert list_message_queues(app) == ["search"]


def test_search_outside_prepared_regions_wakes_download_worker(app, client):
    submit_search(client, start=ONLINE_START)

    assert list_message_queues(app) == ["download"]


def test_roads_search_outside_prepared_regions_is_unsupported_at_once(client):
    response = client.post("/search", json=build_body(start=ONLINE_START, mode="roads"))

    assert (response.json["status"], response.json["source"]) == ("unsupported", None)


def test_online_search_beyond_radius_is_empty_at_once(client):
    job = client.post("/search", json=build_body(start=ONLINE_START, targetKm=42)).json

    assert (job["status"], job["reason"]) == ("empty", "too_long_for_online")


def test_online_search_for_reported_max_distance_is_accepted(client):
    refused_job = client.post("/search", json=build_body(start=ONLINE_START, targetKm=42)).json

    job_id = submit_search(client, start=ONLINE_START, targetKm=refused_job["maxDistanceKm"])

    assert get_job(client, job_id)["status"] == "queued"


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"start": {"lat": 91, "lon": 0}}, "start.lat"),
        ({"start": {"lat": 0, "lon": -180.5}}, "start.lon"),
        ({"start": {"lat": float("nan"), "lon": 0}}, "start.lat"),
        ({"start": {"lat": True, "lon": 0}}, "start.lat"),
        ({"targetKm": 1.5}, "targetKm"),
        ({"targetKm": 42.5}, "targetKm"),
        ({"mode": "motorways"}, "mode"),
        ({"motifId": "circle"}, "motifId"),
        ({"motifId": "custom"}, "customPoints"),
        ({"motifId": "custom", "customPoints": None}, "customPoints"),
        ({"motifId": "custom", "customPoints": [[0, 0], [1, 1]]}, "customPoints"),
        ({"motifId": "custom", "customPoints": [[0.5, 0.5]] * 64}, "customPoints"),
        ({"id": "1"}, "id"),
    ],
)
def test_invalid_field_returns_422_that_names_it(client, overrides, field):
    response = client.post("/search", json=build_body(**overrides))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_custom_points_of_a_preset_are_ignored(client):
    assert client.post("/search", json=build_body(customPoints=[])).status_code == 202


def test_repeated_client_id_returns_existing_job(app, client):
    job_id = submit_search(client, id=str(uuid.uuid4()))
    run_jobs(app)

    response = client.post("/search", json=build_body(id=job_id))

    assert (response.status_code, response.json["status"]) == (202, "done")


def test_concurrent_requests_with_one_client_id_store_one_job(app):
    job_id = str(uuid.uuid4())

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: submit_search(app.test_client(), id=job_id), range(8)))

    with app.app_context():
        assert count_jobs("search") == 1


def test_client_id_with_other_parameters_returns_409(client):
    job_id = submit_search(client, id=str(uuid.uuid4()))

    response = client.post("/search", json=build_body(id=job_id, targetKm=10))

    assert (response.status_code, response.json["code"]) == (409, "job_id_conflict")


@QUEUE_LIMIT_OF_ONE
def test_full_queue_returns_503_with_retry_after(client):
    submit_search(client)

    response = client.post("/search", json=build_body())

    assert (response.status_code, response.json["code"]) == (503, "queue_full")
    assert int(response.headers["Retry-After"]) > 0


@QUEUE_LIMIT_OF_ONE
def test_full_queue_accepts_repeated_client_id(client):
    job_id = submit_search(client, id=str(uuid.uuid4()))

    assert client.post("/search", json=build_body(id=job_id)).status_code == 202


@QUEUE_LIMIT_OF_ONE
def test_full_download_queue_accepts_search_in_prepared_region(client):
    submit_search(client, start=ONLINE_START)

    assert client.post("/search", json=build_body()).status_code == 202


@QUEUE_LIMIT_OF_ONE
def test_cancelled_job_frees_its_queue_slot(client):
    client.delete(f"/search/{submit_search(client)}")

    assert client.post("/search", json=build_body()).status_code == 202


def test_search_is_stored_when_publishing_fails(app, client):
    app.extensions["celery"].conf.broker_write_url = "sqla+postgresql+psycopg2:///?host=/missing"

    job_id = submit_search(client)

    assert (list_message_queues(app), get_job(client, job_id)["status"]) == ([], "queued")
