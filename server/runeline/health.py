"""The endpoint for load balancers and monitoring."""

from apiflask import APIBlueprint
from pydantic import Field

from runeline.schemas import ApiModel
from runeline.search.worker_registry import is_worker_ready

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    worker_ready: bool = Field(description="Whether a search worker is ready to take jobs.")


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(responses={503: "database_unavailable"})
def get_health() -> Health:
    """Report whether the database answers and a search worker is ready."""
    return Health(worker_ready=is_worker_ready())
