"""Builds the response body of a job."""

from runeline.search.models import Job
from runeline.search.schemas import SearchJob, Status

STATUS_TEXTS: dict[Status, str] = {
    "queued": "Waiting to start…",
    "preparing": "Preparing path data for this region…",
    "searching": "Searching for routes…",
    "done": "Routes found",
    "empty": "No recognisable route here",
    "unsupported": "Road-only search isn't available here yet, try Roads + trails",
    "failed": "The search didn't finish",
    "cancelled": "Search cancelled",
}


def get_status_text(job: Job) -> str:
    if job.status == "searching" and job.source == "online":
        return "Searching online…"
    if job.reason == "timeout":
        return "The search took too long"
    return STATUS_TEXTS[job.status]


def serialise_job(job: Job) -> str:
    """Return the job as the JSON of a SearchJob."""
    if job.response_json:
        return job.response_json
    return SearchJob(
        id=job.id,
        status=job.status,
        status_text=get_status_text(job),
        source=job.source,
        reason=job.reason,
        max_distance_km=job.max_distance_km,
        created_at=job.created_at,
        suggestions=[],
        alternatives=[],
    ).model_dump_json(by_alias=True)
