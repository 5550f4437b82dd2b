"""The limits that all workers share: one request at a time, pauses and the daily budget.

Each function commits on a connection of its own.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from runeline.config import get_settings
from runeline.database import db
from runeline.path_data.errors import DownloadError
from runeline.path_data.models import OverpassUsage
from runeline.path_data.online_tiles import get_source_url
from runeline.path_data.overpass_client import BYTES_PER_MB

MAX_PAUSE_S = 24 * 3600


@contextmanager
def try_request_lock() -> Iterator[bool]:
    """Yield whether this caller holds the lock. PostgreSQL releases it if the process dies."""
    lock_key = func.hashtext(f"overpass {get_source_url()}")
    with db.engine.connect() as connection:
        yield bool(connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def get_remaining_pause_s() -> float:
    remaining_s = func.extract("epoch", OverpassUsage.paused_until - func.now())
    query = select(remaining_s).where(OverpassUsage.source_url == get_source_url())
    with db.engine.connect() as connection:
        return max(float(connection.scalar(query) or 0), 0)


def update_usage(**values: object) -> None:
    with db.engine.begin() as connection:
        connection.execute(
            update(OverpassUsage).filter_by(source_url=get_source_url()).values(**values)
        )


def pause_requests(duration_s: float) -> None:
    update_usage(paused_until=func.now() + timedelta(seconds=min(duration_s, MAX_PAUSE_S)))


def count_bytes(byte_count: int) -> None:
    update_usage(byte_count=OverpassUsage.byte_count + byte_count)


def count_request() -> None:
    """Take one request from today's budget, or raise. The caller must hold the request lock."""
    settings = get_settings()
    new_day = {"day": func.current_date(), "request_count": 0, "byte_count": 0}
    with db.engine.begin() as connection:
        connection.execute(
            insert(OverpassUsage)
            .values(source_url=get_source_url(), paused_until=func.now(), **new_day)
            .on_conflict_do_update(
                index_elements=[OverpassUsage.source_url],
                set_=new_day,
                where=OverpassUsage.day < func.current_date(),
            )
        )
        usage = connection.execute(
            select(OverpassUsage).filter_by(source_url=get_source_url())
        ).one()
    if usage.request_count >= settings.overpass_daily_request_limit:
        raise DownloadError("budget_exhausted", "OVERPASS_DAILY_REQUEST_LIMIT is reached")
    if usage.byte_count >= settings.overpass_daily_limit_mb * BYTES_PER_MB:
        raise DownloadError("budget_exhausted", "OVERPASS_DAILY_LIMIT_MB is reached")
    update_usage(request_count=OverpassUsage.request_count + 1)
