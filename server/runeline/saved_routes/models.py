"""The table of saved routes."""

import uuid
from datetime import datetime

from sqlalchemy import JSON, CheckConstraint, ForeignKey, SmallInteger, Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from runeline.database import Base

MAX_ROUTE_COUNT = 20


class SavedRoute(Base):
    """A route in one of an account's slots.

    The two constraints on `slot` make a 21st row impossible, whichever client writes it. The
    primary key includes `user_id`, so a client-chosen id never collides with another account's.
    """

    __tablename__ = "saved_routes"
    __table_args__ = (
        CheckConstraint(f"slot >= 0 AND slot < {MAX_ROUTE_COUNT}", name="slot_range"),
        UniqueConstraint("user_id", "slot"),
    )

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    slot: Mapped[int] = mapped_column(SmallInteger)
    name: Mapped[str] = mapped_column(Text)
    motif_id: Mapped[str] = mapped_column(Text)
    custom_points: Mapped[list[tuple[float, float]] | None] = mapped_column(JSON(none_as_null=True))
    # A JSON array of [lon, lat], stored as text so that responses embed it without parsing it.
    coordinates_json: Mapped[str] = mapped_column(Text)
    distance_km: Mapped[float]
    target_km: Mapped[float]
    mode: Mapped[str] = mapped_column(Text)
    upright_bearing: Mapped[float]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now(), onupdate=func.now())
