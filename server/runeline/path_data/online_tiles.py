"""The cache of downloaded tiles, keyed by the URL that they came from."""

from datetime import datetime, timedelta

import numpy as np
from sqlalchemy import delete, func, insert, select

from runeline.config import get_settings
from runeline.database import db
from runeline.path_data.grid import list_cells_within
from runeline.path_data.models import OnlineTile
from runeline.path_data.segments import SEGMENT_DTYPE, SegmentArray, group_segments
from runeline.path_data.tile_store import build_tile_row, match_cells
from runeline.path_data.tiles import build_tile

MAX_ONLINE_RADIUS_M = 5000.0
MAX_FRESH_AGE = timedelta(days=30)
# A tile between the two ages is stale: it serves only when it cannot be downloaded again.
MAX_STALE_AGE = timedelta(days=365)


def get_source_url() -> str:
    return str(get_settings().overpass_url)


def list_missing_cells(cells: list[int], max_age: timedelta) -> list[int]:
    """Return the cells that have no tile, or one that is older than max_age."""
    query = select(OnlineTile.cell).where(
        OnlineTile.source_url == get_source_url(),
        OnlineTile.downloaded_at > func.now() - max_age,
        match_cells(OnlineTile, cells),
    )
    with db.engine.connect() as connection:
        return sorted(set(cells).difference(connection.scalars(query)))


def is_area_cached(
    lat: float, lon: float, radius_m: float, max_age: timedelta = MAX_FRESH_AGE
) -> bool:
    return not list_missing_cells(list_cells_within(lat, lon, radius_m), max_age)


def store_online_tiles(
    cells: list[int], segments: SegmentArray, data_date: datetime | None
) -> None:
    """Replace the tiles of cells and commit. segments must be complete for these cells only."""
    segments_by_cell = group_segments(segments, segments["cell"])
    no_segments = np.empty(0, SEGMENT_DTYPE)
    rows = [
        build_tile_row(cell, build_tile(cell, segments_by_cell.get(cell, no_segments)))
        for cell in cells
    ]
    source_url = get_source_url()
    with db.engine.begin() as connection:
        connection.execute(
            delete(OnlineTile)
            .filter_by(source_url=source_url)
            .where(match_cells(OnlineTile, cells))
        )
        shared_values = {"source_url": source_url, "data_date": data_date}
        connection.execute(
            insert(OnlineTile).values(downloaded_at=func.now(), **shared_values), rows
        )


def delete_expired_online_tiles() -> None:
    """Delete the tiles that are too old to serve even as stale ones, without committing."""
    db.session.execute(
        delete(OnlineTile).where(OnlineTile.downloaded_at < func.now() - MAX_STALE_AGE)
    )
