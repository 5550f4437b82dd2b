"""The state changes of job rows. Each is one conditional statement, committed with its NOTIFY."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, cast
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Text, delete, func, select, update

from runeline.database import db
from runeline.path_data.networks import Source
from runeline.search.models import ACTIVE_STATUSES, Job, QueueName
from runeline.search.schemas import Reason, SearchRequest, Status

JOB_CHANNEL = "search_jobs"
JOB_TIMEOUT = timedelta(seconds=300)
HEARTBEAT_TIMEOUT = timedelta(seconds=10)
JOB_RETENTION = timedelta(hours=24)

RUNNING_STATUSES: dict[QueueName, Status] = {"download": "preparing", "search": "searching"}
UNCLAIMED: dict[str, Any] = {"claim_id": None, "heartbeat_at": None}
FINAL: dict[str, Any] = {**UNCLAIMED, "queue": None}
IS_ACTIVE = Job.status.in_(ACTIVE_STATUSES)
IS_OVERDUE = Job.created_at < func.now() - JOB_TIMEOUT
NOTIFICATION = func.pg_notify(JOB_CHANNEL, Job.id.cast(Text))


@dataclass(frozen=True)
class Claim:
    """A worker's right to one job, which ends when the job is cancelled, overdue or reclaimed."""

    id: UUID
    job_id: UUID
    request: SearchRequest
    source: Source
    created_at: datetime

    @property
    def condition(self) -> ColumnElement[bool]:
        return (Job.id == self.job_id) & (Job.claim_id == self.id) & ~IS_OVERDUE


def update_jobs(condition: ColumnElement[bool], *, notify: bool = True, **values: object) -> int:
    """Set values in the jobs that match condition, and return their count."""
    statement = update(Job).where(condition).values(values)
    rows = db.session.connection().execute(statement.returning(NOTIFICATION if notify else Job.id))
    row_count = len(rows.all())
    db.session.commit()
    return row_count


def find_job(job_id: UUID) -> Job | None:
    """Return the job. Its deadline holds even while no periodic task runs."""
    job = db.session.get(Job, job_id)
    if job and job.status in ACTIVE_STATUSES and job.created_at < datetime.now(UTC) - JOB_TIMEOUT:
        fail_overdue_jobs()
    return job


def count_jobs(queue: QueueName) -> int:
    return db.session.execute(select(func.count()).where(Job.queue == queue)).scalar_one()


def cancel_job(job_id: UUID) -> None:
    update_jobs((Job.id == job_id) & IS_ACTIVE, status="cancelled", **FINAL)


def claim_next_job(queue: QueueName) -> Claim | None:
    """Claim the oldest waiting job of queue that no other worker is claiming."""
    claim_id = uuid4()
    next_job_id = (
        select(Job.id)
        .where(Job.queue == queue, Job.claim_id.is_(None), ~IS_OVERDUE)
        .order_by(Job.created_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    statement = (
        update(Job)
        .where(Job.id == next_job_id)
        .values(status=RUNNING_STATUSES[queue], claim_id=claim_id, heartbeat_at=func.now())
        .returning(Job.id, Job.parameters, Job.source, Job.created_at, NOTIFICATION)
    )
    row = db.session.connection().execute(statement).first()
    db.session.commit()
    if row is None:
        return None
    request = SearchRequest.model_validate(row.parameters)
    return Claim(claim_id, row.id, request, cast(Source, row.source), row.created_at)


def renew_claim(claim: Claim) -> bool:
    """Write a heartbeat, and return whether the claim still holds."""
    return update_jobs(claim.condition, notify=False, heartbeat_at=func.now()) == 1


def release_claim(claim: Claim) -> None:
    """Give an unfinished job back to its queue."""
    update_jobs(claim.condition, status="queued", **UNCLAIMED)


def move_to_search_queue(claim: Claim) -> None:
    # A free worker claims the job within milliseconds, so an event would only flicker.
    update_jobs(claim.condition, notify=False, status="queued", queue="search", **UNCLAIMED)


def finish_job(
    claim: Claim, status: Status, reason: Reason | None, response_json: str | None = None
) -> None:
    update_jobs(claim.condition, status=status, reason=reason, response_json=response_json, **FINAL)


def fail_overdue_jobs() -> int:
    return update_jobs(IS_ACTIVE & IS_OVERDUE, status="failed", reason="timeout", **FINAL)


def reclaim_stale_jobs() -> int:
    """Requeue the jobs of dead workers. One that loses two workers may be the cause, and fails."""
    is_stale = Job.queue.is_not(None) & (Job.heartbeat_at < func.now() - HEARTBEAT_TIMEOUT)
    update_jobs(is_stale & Job.was_reclaimed, status="failed", reason="internal_error", **FINAL)
    return update_jobs(
        is_stale & ~Job.was_reclaimed, status="queued", was_reclaimed=True, **UNCLAIMED
    )


def list_waiting_queues() -> list[QueueName]:
    """Return the queues that hold an unclaimed job."""
    queues = db.session.scalars(
        select(Job.queue).where(Job.queue.is_not(None), Job.claim_id.is_(None)).distinct()
    )
    return [queue for queue in queues if queue]


def delete_expired_jobs() -> None:
    db.session.execute(delete(Job).where(Job.created_at < func.now() - JOB_RETENTION))
