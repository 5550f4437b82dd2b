"""Queries and deletes prepared regions."""

from collections.abc import Sequence

import shapely
from sqlalchemy import delete, exists, select

from runeline.database import db
from runeline.path_data.grid import compute_cell
from runeline.path_data.models import Region, RegionTile


def is_start_prepared(lat: float, lon: float) -> bool:
    """Return whether a region covers the start: by its polygon, or else by a tile there."""
    has_tile = exists().where(
        RegionTile.region_id == Region.id, RegionTile.cell == compute_cell(lat, lon)
    )
    query = select(Region.coverage).where(Region.coverage.is_not(None) | has_tile)
    return any(
        coverage is None or shapely.intersects_xy(shapely.from_wkb(coverage), lon, lat)
        for coverage in db.session.scalars(query)
    )


def list_regions() -> Sequence[Region]:
    return db.session.scalars(select(Region).order_by(Region.name)).all()


def delete_region(name: str) -> bool:
    """Delete a region with its tiles and places, without committing. Return whether it existed."""
    query = delete(Region).where(Region.name == name).returning(Region.id)
    return db.session.scalar(query) is not None
