"""The tables of search jobs and of the workers that run them."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, String, Text, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from runeline.database import Base
from runeline.path_data.networks import Source
from runeline.search.schemas import Reason, Status

QueueName = Literal["search", "download"]
ACTIVE_STATUSES: tuple[Status, ...] = ("queued", "preparing", "searching")


class Job(Base):
    """The source of truth for a search. A broker message only wakes a worker to read it."""

    __tablename__ = "search_jobs"
    __table_args__ = (
        Index(
            "ix_search_jobs_queue",
            "queue",
            "created_at",
            postgresql_where=text("queue IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The SearchRequest without its id.
    parameters: Mapped[dict[str, object]] = mapped_column(JSONB)
    status: Mapped[Status] = mapped_column(String)
    source: Mapped[Source | None] = mapped_column(String)
    reason: Mapped[Reason | None] = mapped_column(String)
    max_distance_km: Mapped[float | None]
    # The response body of a finished search, serialised once by the worker.
    response_json: Mapped[str | None] = mapped_column(Text)
    # The queue whose workers have the next step. Null once the job is final.
    queue: Mapped[QueueName | None] = mapped_column(String)
    # Differs for each claim, so a worker that lost the job cannot write to it.
    claim_id: Mapped[UUID | None]
    heartbeat_at: Mapped[datetime | None]
    was_reclaimed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)


class SearchWorker(Base):
    """A worker process that has compiled its kernels and consumes the search queue."""

    __tablename__ = "search_workers"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    heartbeat_at: Mapped[datetime]
