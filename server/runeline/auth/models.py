"""The tables of accounts, sessions and sign-in codes."""

import uuid
from datetime import datetime

from sqlalchemy import ARRAY, DateTime, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from runeline.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(Text, unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class UserSession(Base):
    """One signed-in device. Its tokens are valid only while this row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    refresh_token_id: Mapped[uuid.UUID]
    previous_refresh_token_id: Mapped[uuid.UUID | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship()


class SignInState(Base):
    """The outstanding code and the counters of one email address, all under one row lock."""

    __tablename__ = "sign_in_states"

    email_digest: Mapped[bytes] = mapped_column(primary_key=True)
    code_digest: Mapped[bytes | None]
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
    # Both lists are in ascending order, and the last send time is that of the outstanding code.
    send_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(True)), default=list)
    failure_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(True)), default=list)
    expires_at: Mapped[datetime] = mapped_column(index=True)
