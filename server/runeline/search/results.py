"""Converts the routes of a search into the response body that its job stores."""

from uuid import UUID

from runeline.matching.results import Route, SearchResult
from runeline.path_data.networks import Source
from runeline.search.job_store import Claim, finish_job
from runeline.search.responses import STATUS_TEXTS
from runeline.search.schemas import Alternative, SearchJob, Status, Suggestion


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


def store_result(claim: Claim, result: SearchResult) -> None:
    job = build_finished_job(claim, result)
    finish_job(claim, job.status, job.reason, job.model_dump_json(by_alias=True))
