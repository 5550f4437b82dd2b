from datetime import timedelta

import numpy as np
import shapely
from sqlalchemy import text, update

from runeline.database import db
from runeline.matching.results import Route, SearchResult
from runeline.path_data.models import Region
from runeline.search.models import Job
from runeline.search.results import store_result
from runeline.search.runner import JobRunner
from tests.helpers import execute_statement

PREPARED_START = {"lat": 47.070714, "lon": 15.439504}
ONLINE_START = {"lat": -33.8688, "lon": 151.2093}
ROUTE = Route(
    coordinates=np.array([[15.439504, 47.070714], [15.44, 47.08], [15.439504, 47.070714]]),
    distance_km=5.1,
    deviation_pct=2.0,
    score=87,
    upright_bearing=15.0,
    start_distance_m=120,
    turn_count=31,
    steps_m=10,
    tunnel_m=20,
    main_road_m=30,
)


def build_body(**overrides):
    defaults = {"start": PREPARED_START, "motifId": "heart", "targetKm": 5, "mode": "roads_trails"}
    return defaults | overrides


def submit_search(client, **overrides):
    response = client.post("/search", json=build_body(**overrides))
    assert response.status_code == 202, response.json
    return response.json["id"]


def get_job(client, job_id):
    return client.get(f"/search/{job_id}").json


def add_prepared_region(app):
    with app.app_context():
        db.session.add(Region(name="graz", coverage=shapely.box(15, 47, 16, 48).wkb))
        db.session.commit()


def age_jobs(app, column, **duration):
    """Move a timestamp of every job into the past."""
    execute_statement(app, update(Job).values({column: column - timedelta(**duration)}))


def delete_messages(app):
    execute_statement(app, text("DELETE FROM kombu_message"))


def list_message_queues(app):
    query = text("SELECT name FROM kombu_message JOIN kombu_queue ON queue_id = kombu_queue.id")
    with app.app_context():
        return db.session.scalars(query).all()


def finish_with_route(claim, _check_cancelled=None):
    store_result(claim, SearchResult([ROUTE], []))


def run_jobs(app, step=finish_with_route, queue="search"):
    JobRunner(app, queue, step).run_queued_jobs()
