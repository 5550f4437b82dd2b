"""Builds the response body of a job."""

from uuid import UUID

from runeline.matching.results import Route, SearchResult
from runeline.path_data.networks import Source
from runeline.search.job_store import Claim
from runeline.search.models import Job
from runeline.search.schemas import Alternative, SearchJob, Status, Suggestion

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


def build_suggestion(route: Route, index: int, job_id: UUID, source: Source) -> Suggestion:
    fields = vars(route) | {"coordinates": route.coordinates.tolist()}
    return Suggestion(id=f"{job_id}-{index}", request_id=job_id, source=source, **fields)


def build_finished_job(claim: Claim, result: SearchResult) -> SearchJob:
    status: Status = "done" if result.suggestions else "empty"
    return SearchJob(
        id=claim.job_id,
        status=status,
        status_text=STATUS_TEXTS[status],
        source=claim.source,
        reason=None if result.suggestions else "no_match",
        max_distance_km=None,
        created_at=claim.created_at,
        suggestions=[
            build_suggestion(route, index, claim.job_id, claim.source)
            for index, route in enumerate(result.suggestions)
        ],
        alternatives=[
            Alternative.model_validate(
                {
                    "motif_id": alternative.motif_id,
                    "target_km": alternative.target_km,
                    "suggestion": build_suggestion(
                        alternative.route, index, claim.job_id, claim.source
                    ),
                }
            )
            for index, alternative in enumerate(result.alternatives)
        ],
    )
