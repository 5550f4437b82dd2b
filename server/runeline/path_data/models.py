"""The tables of prepared regions, online tiles and Overpass usage."""

from datetime import date, datetime

from sqlalchemy import BigInteger, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from runeline.database import Base


class Region(Base):
    __tablename__ = "regions"

    id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(Text, unique=True)
    # The .poly file as WKB. Without one, coverage.py derives the covered area from the tiles.
    coverage: Mapped[bytes | None]
    # The age of the OpenStreetMap data, if the extract states it.
    data_date: Mapped[datetime | None]
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())
    tile_count: Mapped[int] = mapped_column(default=0)
    segment_count: Mapped[int] = mapped_column(BigInteger, default=0)


class TileColumns:
    cell: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, sort_order=-1)
    # A hash of data, under which workers cache the decoded tile.
    digest: Mapped[bytes]
    # See tiles.encode_tile. It begins with the format version.
    data: Mapped[bytes]


class RegionTile(TileColumns, Base):
    __tablename__ = "region_tiles"

    region_id: Mapped[int] = mapped_column(
        ForeignKey(Region.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class OnlineTile(TileColumns, Base):
    """A downloaded cell. A cell without ways is stored too, as an empty tile."""

    __tablename__ = "online_tiles"

    source_url: Mapped[str] = mapped_column(Text, primary_key=True)
    data_date: Mapped[datetime | None]
    downloaded_at: Mapped[datetime] = mapped_column(index=True)


class OverpassUsage(Base):
    """What all workers together have asked of one Overpass server."""

    __tablename__ = "overpass_usage"

    source_url: Mapped[str] = mapped_column(Text, primary_key=True)
    # The UTC day that the two counts belong to.
    day: Mapped[date]
    request_count: Mapped[int]
    byte_count: Mapped[int] = mapped_column(BigInteger)
    # No request may be sent before this time.
    paused_until: Mapped[datetime]
