"""Flask-Limiter with counters in PostgreSQL, so that every API process shares them."""

import time
from datetime import datetime, timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from typing import cast

from flask import Flask, Response, request
from flask_limiter import Limiter, RateLimitExceeded, RequestLimit, RouteLimit
from limits.storage import Storage
from sqlalchemy import case, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Mapped, mapped_column

from runeline.config import get_settings
from runeline.database import Base, db
from runeline.digests import compute_digest
from runeline.errors import ApiError, build_error_response

# A subscriber gets a whole /64, and can use any address in it.
IPV6_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # Keys hold client addresses, so only their HMAC is stored.
    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime]


class PostgresStorage(Storage):
    """Fixed-window counters. Each call commits by itself, apart from the request's session."""

    STORAGE_SCHEME = ["postgresql"]  # noqa: RUF012

    @property
    def base_exceptions(self) -> type[Exception]:
        return SQLAlchemyError

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        counter = RateLimitCounter
        window_end = func.now() + timedelta(seconds=expiry)
        is_expired = counter.expires_at <= func.now()
        statement = (
            insert(counter)
            .values(key_digest=compute_digest(key), hit_count=amount, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[counter.key_digest],
                set_={
                    "hit_count": case((is_expired, amount), else_=counter.hit_count + amount),
                    "expires_at": case((is_expired, window_end), else_=counter.expires_at),
                },
            )
            .returning(counter.hit_count)
        )
        with db.engine.begin() as connection:
            return connection.execute(statement).scalar_one()

    def read_window(self, key: str) -> tuple[int, float]:
        """Return the hit count and the end of the current window, as a Unix time."""
        statement = select(RateLimitCounter.hit_count, RateLimitCounter.expires_at).where(
            RateLimitCounter.key_digest == compute_digest(key),
            RateLimitCounter.expires_at > func.now(),
        )
        with db.engine.connect() as connection:
            row = connection.execute(statement).first()
        return (row.hit_count, row.expires_at.timestamp()) if row else (0, time.time())

    def get(self, key: str) -> int:
        return self.read_window(key)[0]

    def get_expiry(self, key: str) -> float:
        return self.read_window(key)[1]

    def check(self) -> bool:
        return True

    def reset(self) -> int:
        with db.engine.begin() as connection:
            return connection.execute(delete(RateLimitCounter)).rowcount

    def clear(self, key: str) -> None:
        with db.engine.begin() as connection:
            connection.execute(delete(RateLimitCounter).filter_by(key_digest=compute_digest(key)))


def get_client_network() -> str:
    """Return the client's IPv4 address or IPv6 network."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        # A Unix socket, or a proxy that forwards no address: such clients share one counter.
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)


limiter = Limiter(get_client_network, storage_uri="postgresql://")


def handle_breach(error: RateLimitExceeded) -> Response:
    reset_at = cast(RequestLimit, limiter.current_limit).reset_at
    retry_after_s = max(1, reset_at - int(time.time()))
    return build_error_response(
        ApiError(429, "rate_limited", f"Rate limit of {error.description} exceeded", retry_after_s)
    )


def init_rate_limits(app: Flask) -> None:
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, handle_breach)


def limit_requests(limit: str, scope: str | None = None) -> RouteLimit:
    """Return a limit per client that RATE_LIMIT_ENABLED switches off, unlike limiter.limit."""
    return limiter.limit(
        limit, scope=scope, exempt_when=lambda: not get_settings().rate_limit_enabled
    )


def delete_expired_counters() -> None:
    db.session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < func.now()))
