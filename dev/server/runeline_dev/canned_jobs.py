"""Answers POST /search with a job in a chosen state, so that each Results state can be seen.

A canned job is a real row without a queue: no worker takes it, and everything else treats it
like any other job.
"""

from functools import partial
from uuid import uuid4

import numpy as np
from flask import Flask, Response, request
from pydantic import ValidationError

from runeline.arrays import PointArray
from runeline.errors import ApiError
from runeline.matching.extent import compute_size_m
from runeline.matching.projection import METRES_PER_DEGREE
from runeline.matching.results import Alternative, Route, SearchResult
from runeline.motifs.outlines import PRESET_OUTLINES, get_outline
from runeline.search.job_store import Claim, update_jobs
from runeline.search.models import Job
from runeline.search.results import build_finished_job
from runeline.search.schemas import SearchRequest, Start
from runeline.search.submission import insert_job
from runeline.search.views import build_job_response

CANNED_JOB_HEADER = "X-Canned-Job"
RETRY_AFTER_S = 30

STATES: dict[str, dict[str, object]] = {
    "queued": {"status": "queued"},
    "preparing": {"status": "preparing", "source": "online"},
    "searching": {"status": "searching"},
    "searching_online": {"status": "searching", "source": "online"},
    "done": {"status": "done"},
    "empty": {"status": "empty", "reason": "no_match"},
    "empty_alternatives": {"status": "empty", "reason": "no_match"},
    "too_long": {
        "status": "empty",
        "source": "online",
        "reason": "too_long_for_online",
        "max_distance_km": 28,
    },
    "unsupported": {"status": "unsupported", "source": None},
    "failed": {"status": "failed", "reason": "internal_error"},
    "download_failed": {"status": "failed", "source": "online", "reason": "download_failed"},
    "download_budget_exhausted": {
        "status": "failed",
        "source": "online",
        "reason": "download_budget_exhausted",
    },
    "timeout": {"status": "failed", "reason": "timeout"},
    "cancelled": {"status": "cancelled"},
}
REFUSAL_STATUS_CODES = {"queue_full": 503, "rate_limited": 429}
CANNED_JOB_NAMES = [*STATES, *REFUSAL_STATUS_CODES]


def draw_route(outline: PointArray, start: Start, target_km: float, rank: int) -> Route:
    """Return the bare outline as a route. A higher rank is longer, further away and turned more."""
    distance_km = target_km * (1 + 0.015 * rank)
    bearing = 50.0 * rank
    start_distance_m = 150 * rank
    points = (outline - outline[0]) * compute_size_m(outline, distance_km, detour_factor=1)
    points = (points + start_distance_m) * np.exp(-1j * np.radians(bearing)) / METRES_PER_DEGREE
    lons = (start.lon + points.real / np.cos(np.radians(start.lat)) + 180) % 360 - 180
    lats = np.clip(start.lat + points.imag, -90, 90)
    return Route(
        coordinates=np.column_stack([lons, lats]).round(6),
        distance_km=round(distance_km, 2),
        deviation_pct=1.5 * rank,
        score=92 - 5 * rank,
        upright_bearing=bearing,
        start_distance_m=start_distance_m,
        turn_count=30 + 4 * rank,
        steps_m=20 * (rank % 2),
        tunnel_m=0,
        main_road_m=120 * rank,
    )


def build_result(name: str, search: SearchRequest) -> SearchResult | None:
    start, target_km = search.start, search.target_km
    if name == "done":
        outline = get_outline(search.motif_id, search.custom_points)
        return SearchResult([draw_route(outline, start, target_km, rank) for rank in range(6)], [])
    if name == "empty_alternatives":
        motif_ids = [motif_id for motif_id in PRESET_OUTLINES if motif_id != search.motif_id][-3:]
        alternatives = [
            Alternative(
                motif_id, target_km, draw_route(PRESET_OUTLINES[motif_id], start, target_km, rank)
            )
            for rank, motif_id in enumerate(motif_ids)
        ]
        return SearchResult([], alternatives)
    return None


def insert_canned_job(name: str, search: SearchRequest) -> Job:
    job = insert_job(search, {"source": "prepared", **STATES[name]})
    if result := build_result(name, search):
        claim = Claim(uuid4(), job.id, search, "prepared", job.created_at)
        job.response_json = build_finished_job(claim, result).model_dump_json(by_alias=True)
        update_jobs(Job.id == job.id, response_json=job.response_json)
    return job


def answer_search(default_name: str | None) -> Response | None:
    """Return the canned job that the request or default_name asks for, or None for a real one."""
    name = request.headers.get(CANNED_JOB_HEADER, default_name)
    if request.method != "POST" or request.endpoint != "search.create_search" or not name:
        return None
    if name not in CANNED_JOB_NAMES:
        message = f"{CANNED_JOB_HEADER} must be one of {', '.join(CANNED_JOB_NAMES)}"
        raise ApiError(400, "bad_request", message)
    if name in REFUSAL_STATUS_CODES:
        raise ApiError(REFUSAL_STATUS_CODES[name], name, "Canned refusal", RETRY_AFTER_S)
    try:
        search = SearchRequest.model_validate(request.get_json(force=True))
    except ValidationError:
        # The real view reports the invalid fields.
        return None
    return build_job_response(insert_canned_job(name, search), 202)


def init_canned_jobs(app: Flask, default_name: str | None) -> None:
    app.before_request(partial(answer_search, default_name))
