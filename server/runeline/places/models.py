"""The place index: one row for each key of a place, with all that a result shows."""

from enum import IntEnum

from sqlalchemy import REAL, ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from runeline.database import Base

MAJOR_TOWN_SIZE = 5


class NameKind(IntEnum):
    """How a key relates to its place. The values are stored."""

    PRIMARY = 0
    # The primary name from a later word on.
    INNER_WORD = 1
    ALTERNATE = 2
    # An airport code or another abbreviation.
    CODE = 3


class NameColumns:
    # The "C" collation compares bytes, so the keys with one prefix form one range of an index.
    key: Mapped[str] = mapped_column(Text(collation="C"))
    name: Mapped[str] = mapped_column(Text)
    kind: Mapped[int] = mapped_column(SmallInteger)
    # The decimal logarithm of the population, or a comparable figure.
    size: Mapped[float] = mapped_column(REAL)
    lat: Mapped[float]
    lon: Mapped[float]
    cell: Mapped[int]


class TownName(NameColumns, Base):
    __tablename__ = "town_names"
    __table_args__ = (
        Index("ix_town_names_key", "key", text("size DESC")),
        Index("ix_town_names_major", "key", postgresql_where=f"size >= {MAJOR_TOWN_SIZE}"),
        Index("ix_town_names_cell", "cell", "key", postgresql_where=f"kind = {NameKind.PRIMARY}"),
    )
    # Rows are only loaded in bulk, where an index for a primary key would just cost time.
    __mapper_args__ = {"primary_key": ["key", "name", "lat", "lon"]}  # noqa: RUF012

    is_district: Mapped[bool]
    country_code: Mapped[str] = mapped_column(Text)
    admin1_code: Mapped[str] = mapped_column(Text)
    admin1_name: Mapped[str] = mapped_column(Text)


class LocalName(NameColumns, Base):
    """A district, park or street of a prepared region."""

    __tablename__ = "local_names"
    __table_args__ = (
        Index("ix_local_names_key", "key", text("size DESC")),
        Index("ix_local_names_cell", "cell", "key"),
    )
    __mapper_args__ = {"primary_key": ["key", "name", "lat", "lon"]}  # noqa: RUF012

    region_id: Mapped[int] = mapped_column(ForeignKey("regions.id", ondelete="CASCADE"), index=True)
