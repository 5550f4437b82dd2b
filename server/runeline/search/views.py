"""The search endpoints. They need no sign-in: a job's random id is the key to it."""

from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from runeline.errors import ApiError
from runeline.rate_limits import limit_requests
from runeline.search import job_store
from runeline.search.models import Job
from runeline.search.responses import serialise_job
from runeline.search.schemas import SearchJob, SearchRequest
from runeline.search.submission import submit_job

# Fifty runners behind one address can each search four times a minute, and forty times an hour.
SEARCH_RATE_LIMIT = "200 per minute;2000 per hour"

blueprint = APIBlueprint("search", __name__, url_prefix="/search")


def build_job_response(job: Job, status_code: int = 200) -> Response:
    return Response(serialise_job(job), status_code, mimetype="application/json")


def require_job(job_id: UUID) -> Job:
    job = job_store.find_job(job_id)
    if job is None:
        raise ApiError(404, "job_not_found", "No job has this id. Jobs are kept for 24 hours")
    return job


@blueprint.post("")
@limit_requests(SEARCH_RATE_LIMIT)
@blueprint.input(SearchRequest)
@blueprint.output(SearchJob, 202)
@blueprint.doc(
    responses={
        409: "job_id_conflict",
        429: "rate_limited",
        503: "queue_full or database_unavailable",
    }
)
def create_search(json_data: SearchRequest) -> Response:
    """Start a search.

    The job is already final when the request is unsupported or too long for online data.
    """
    return build_job_response(submit_job(json_data), 202)


@blueprint.get("/<uuid:id>")
@blueprint.output(SearchJob)
def get_search(id: UUID) -> Response:  # noqa: A002
    """Get a search's status and results."""
    return build_job_response(require_job(id))


@blueprint.delete("/<uuid:id>")
@blueprint.output(EmptySchema, 204)
def cancel_search(id: UUID) -> str:  # noqa: A002
    """Cancel a search. A finished one stays as it is."""
    require_job(id)
    job_store.cancel_job(id)
    return ""
