"""Decides whether prepared regions cover a start."""

import numpy as np
import shapely
from sqlalchemy import select

from runeline.database import db
from runeline.matching.projection import project_coordinates
from runeline.path_data.grid import (
    UNITS_PER_DEGREE,
    compute_cell,
    list_cells_by_direction,
    list_cells_within,
)
from runeline.path_data.models import Region, RegionTile
from runeline.path_data.tile_store import match_cells
from runeline.path_data.tiles import decode_tile

# These two apply to regions without a .poly boundary.
MAX_WAY_DISTANCE_M = 1000
MAX_GAP_CELL_COUNT = 3
HAS_NO_BOUNDARY = Region.coverage.is_(None)


def is_inside_boundary(lat: float, lon: float) -> bool:
    boundaries = db.session.scalars(select(Region.coverage).where(~HAS_NO_BOUNDARY)).all()
    return bool(shapely.intersects_xy(shapely.from_wkb(boundaries), lon, lat).any())


def is_enclosed_by_tiles(lat: float, lon: float) -> bool:
    """Return whether tiles lie in all four directions, as they do around a lake or a forest."""
    cell_lists = list_cells_by_direction(compute_cell(lat, lon), MAX_GAP_CELL_COUNT)
    is_nearby = match_cells(RegionTile, [cell for cells in cell_lists for cell in cells])
    query = select(RegionTile.cell).join(Region).where(HAS_NO_BOUNDARY, is_nearby)
    stored_cells = set(db.session.scalars(query))
    return all(stored_cells.intersection(cells) for cells in cell_lists)


def is_near_way(lat: float, lon: float) -> bool:
    """Measure to the nodes, since a cell at a region's edge may hold only the end of one way."""
    is_nearby = match_cells(RegionTile, list_cells_within(lat, lon, MAX_WAY_DISTANCE_M))
    query = select(RegionTile.data).join(Region).where(HAS_NO_BOUNDARY, is_nearby)
    for tile in map(decode_tile, db.session.scalars(query)):
        points = project_coordinates(tile.positions / UNITS_PER_DEGREE, lat, lon)
        if (np.abs(points) <= MAX_WAY_DISTANCE_M).any():
            return True
    return False


def is_start_prepared(lat: float, lon: float) -> bool:
    return is_enclosed_by_tiles(lat, lon) or is_inside_boundary(lat, lon) or is_near_way(lat, lon)
