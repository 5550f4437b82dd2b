"""The work of the periodic tasks."""

import logging

from runeline.auth.cleanup import delete_expired_auth_rows
from runeline.broker import delete_consumed_messages, wake_worker
from runeline.database import db
from runeline.path_data.online_tiles import delete_expired_online_tiles
from runeline.rate_limits import delete_expired_counters
from runeline.search import job_store
from runeline.search.worker_registry import delete_dead_workers

CLEANUP_FUNCTIONS = (
    job_store.delete_expired_jobs,
    delete_consumed_messages,
    delete_dead_workers,
    delete_expired_counters,
    delete_expired_auth_rows,
    delete_expired_online_tiles,
)

logger = logging.getLogger(__name__)


def sweep_jobs() -> None:
    """Fail overdue jobs, requeue those of dead workers, and make up for lost messages."""
    if overdue_count := job_store.fail_overdue_jobs():
        logger.warning("%d jobs passed their deadline", overdue_count)
    if reclaimed_count := job_store.reclaim_stale_jobs():
        logger.warning("%d jobs lost their worker and were requeued", reclaimed_count)
    for queue in job_store.list_waiting_queues():
        wake_worker(queue)


def delete_expired_rows() -> None:
    for delete_rows in CLEANUP_FUNCTIONS:
        delete_rows()
        db.session.commit()
