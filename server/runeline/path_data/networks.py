"""Loads the path network around a start from prepared regions or from downloaded tiles."""

from functools import reduce
from itertools import compress, groupby
from typing import Literal

import shapely
from sqlalchemy import Connection, select

from runeline.database import db
from runeline.matching.network import PathNetwork
from runeline.path_data.grid import build_cell_polygons, list_cells_within
from runeline.path_data.joining import EMPTY_NETWORK, join_tiles, merge_networks, remove_trails
from runeline.path_data.models import OnlineTile, Region, RegionTile
from runeline.path_data.online_tiles import get_source_url
from runeline.path_data.tile_store import match_cells, read_tiles
from runeline.schemas import Mode

Source = Literal["prepared", "online"]


def list_enclosed_cells(connection: Connection, region_id: int, cells: list[int]) -> list[int]:
    """Return the cells that lie wholly within the region's .poly boundary, if it has one."""
    coverage = connection.scalar(select(Region.coverage).where(Region.id == region_id))
    if coverage is None:
        return []
    boundary = shapely.from_wkb(coverage)
    shapely.prepare(boundary)
    return list(compress(cells, shapely.covers(boundary, build_cell_polygons(cells))))


def load_prepared_network(connection: Connection, cells: list[int]) -> PathNetwork:
    """Return the union of the regions' networks, in which newer data takes precedence."""
    rows = connection.execute(
        select(RegionTile.region_id, RegionTile.cell, RegionTile.digest)
        .join(Region)
        .where(match_cells(RegionTile, cells))
        .order_by(Region.data_date.desc().nulls_last(), Region.name, RegionTile.cell)
    ).all()
    networks = []
    # A newer region has every way of these cells, so a way that only an older one has was closed.
    complete_cells: set[int] = set()
    for region_id, region_rows in groupby(rows, lambda row: row.region_id):
        digests = {row.cell: row.digest for row in region_rows if row.cell not in complete_cells}
        if digests:
            networks.append(join_tiles(read_tiles(connection, RegionTile, digests)))
        if digests and region_id != rows[-1].region_id:
            complete_cells.update(list_enclosed_cells(connection, region_id, list(digests)))
    return reduce(merge_networks, networks) if networks else EMPTY_NETWORK


def load_online_network(connection: Connection, cells: list[int]) -> PathNetwork:
    rows = connection.execute(
        select(OnlineTile.cell, OnlineTile.digest)
        .where(OnlineTile.source_url == get_source_url())
        .where(match_cells(OnlineTile, cells))
        .order_by(OnlineTile.cell)
    )
    digests = {row.cell: row.digest for row in rows}
    return join_tiles(read_tiles(connection, OnlineTile, digests)) if digests else EMPTY_NETWORK


def load_network(
    source: Source, lat: float, lon: float, radius_m: float, mode: Mode
) -> PathNetwork:
    """Return at least the stored segments whose ends are within radius_m of (lat, lon).

    All tiles come from one snapshot, so a concurrent import is seen entirely or not at all.
    """
    cells = list_cells_within(lat, lon, radius_m)
    with db.engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        if source == "prepared":
            network = load_prepared_network(connection, cells)
        else:
            network = load_online_network(connection, cells)
    return remove_trails(network) if mode == "roads" else network
