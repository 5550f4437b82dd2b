"""Turns a request into a job row: chooses the source of path data and the first queue."""

import math
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert

from runeline.broker import wake_worker
from runeline.config import get_settings
from runeline.database import db
from runeline.errors import ApiError
from runeline.matching.extent import compute_max_distance_km, compute_search_radius_m
from runeline.motifs.outlines import get_outline
from runeline.path_data.coverage import is_start_prepared
from runeline.path_data.online_tiles import MAX_ONLINE_RADIUS_M, is_area_cached
from runeline.search.job_store import count_jobs, find_job
from runeline.search.models import Job, QueueName
from runeline.search.schemas import SearchRequest

QUEUE_RETRY_AFTER_S = 30


def compute_online_radius_m(request: SearchRequest) -> float:
    outline = get_outline(request.motif_id, request.custom_points)
    return min(MAX_ONLINE_RADIUS_M, compute_search_radius_m(outline, request.target_km))


def dump_parameters(request: SearchRequest) -> dict[str, object]:
    return request.model_dump(mode="json", exclude={"id"})


def build_queued_state(queue: QueueName) -> dict[str, object]:
    """Return the state of a job that waits in queue, or refuse it when the queue is full."""
    queue_limit = get_settings().search_queue_limit
    if count_jobs(queue) >= queue_limit:
        message = f"The {queue} queue holds its limit of {queue_limit} jobs"
        raise ApiError(503, "queue_full", message, QUEUE_RETRY_AFTER_S)
    return {"status": "queued", "queue": queue}


def choose_initial_state(request: SearchRequest) -> dict[str, object]:
    """Return the columns of a new job. What needs no search is answered without a worker."""
    lat, lon = request.start.lat, request.start.lon
    if is_start_prepared(lat, lon):
        return {"source": "prepared", **build_queued_state("search")}
    if request.mode == "roads":
        return {"status": "unsupported"}
    outline = get_outline(request.motif_id, request.custom_points)
    max_distance_km = compute_max_distance_km(outline, MAX_ONLINE_RADIUS_M)
    if request.target_km > max_distance_km:
        return {
            "source": "online",
            "status": "empty",
            "reason": "too_long_for_online",
            # Rounded down, so that a search for the reported distance is accepted.
            "max_distance_km": math.floor(max_distance_km),
        }
    is_cached = is_area_cached(lat, lon, compute_online_radius_m(request))
    return {"source": "online", **build_queued_state("search" if is_cached else "download")}


def insert_job(request: SearchRequest, state: dict[str, object]) -> Job:
    """Store the job, or return the one that a concurrent request with the same id stored."""
    job_id = request.id or uuid4()
    job = db.session.scalar(
        insert(Job)
        .values(id=job_id, parameters=dump_parameters(request), **state)
        .on_conflict_do_nothing()
        .returning(Job)
    ) or db.session.get_one(Job, job_id)
    # A detached job keeps its values, which the commit would expire.
    db.session.expunge(job)
    db.session.commit()
    return job


def submit_job(request: SearchRequest) -> Job:
    """Return a new job, or the existing one when the request repeats a client id."""
    job = find_job(request.id) if request.id else None
    if job is None:
        job = insert_job(request, choose_initial_state(request))
        if job.queue:
            wake_worker(job.queue)
    if job.parameters != dump_parameters(request):
        raise ApiError(409, "job_id_conflict", "id belongs to a search with other parameters")
    return job
