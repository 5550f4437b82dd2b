"""Records which search workers are alive and ready."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from runeline.database import db
from runeline.search.models import SearchWorker

WORKER_HEARTBEAT_INTERVAL_S = 5
IS_ALIVE = SearchWorker.heartbeat_at > func.now() - timedelta(
    seconds=3 * WORKER_HEARTBEAT_INTERVAL_S
)


def register_worker(worker_id: UUID) -> None:
    db.session.execute(
        insert(SearchWorker)
        .values(id=worker_id, heartbeat_at=func.now())
        .on_conflict_do_update(index_elements=["id"], set_={"heartbeat_at": func.now()})
    )
    db.session.commit()


def unregister_worker(worker_id: UUID) -> None:
    db.session.execute(delete(SearchWorker).filter_by(id=worker_id))
    db.session.commit()


def is_worker_ready() -> bool:
    return db.session.execute(select(exists().where(IS_ALIVE))).scalar_one()


def delete_dead_workers() -> None:
    db.session.execute(delete(SearchWorker).where(~IS_ALIVE))
