"""Converts tiles to table rows, and reads them back through a cache in each process."""

import hashlib
from threading import Lock

from cachetools import LRUCache
from sqlalchemy import ARRAY, ColumnElement, Connection, Integer, any_, literal, select

from runeline.path_data.models import TileColumns
from runeline.path_data.tiles import Tile, decode_tile, encode_tile

MAX_CACHE_BYTES = 96 * 1024 * 1024
# The Python objects of a decoded tile, which outweigh the arrays of a sparse one.
TILE_OVERHEAD_BYTES = 1200


def measure_tile_bytes(tile: Tile) -> int:
    return TILE_OVERHEAD_BYTES + sum(array.nbytes for array in vars(tile).values())


# Keyed by the hash of the content, so an entry is never out of date: new data has a new key.
tiles_by_digest: LRUCache[bytes, Tile] = LRUCache(MAX_CACHE_BYTES, getsizeof=measure_tile_bytes)
cache_lock = Lock()


def build_tile_row(cell: int, tile: Tile) -> dict[str, object]:
    """Return the values of TileColumns."""
    data = encode_tile(tile)
    return {"cell": cell, "digest": hashlib.sha256(data).digest(), "data": data}


def match_cells(table: type[TileColumns], cells: list[int]) -> ColumnElement[bool]:
    """Return `cell IN cells` with a single array parameter, which is quicker to compile."""
    return table.cell == any_(literal(cells, ARRAY(Integer)))


def read_tiles(
    connection: Connection, table: type[TileColumns], digests_by_cell: dict[int, bytes]
) -> list[Tile]:
    """Return the tiles in order. connection must have the snapshot that the digests came from."""
    with cache_lock:
        tiles = {
            digest: tile
            for digest in digests_by_cell.values()
            if (tile := tiles_by_digest.get(digest)) is not None
        }
    uncached_cells = [cell for cell, digest in digests_by_cell.items() if digest not in tiles]
    if uncached_cells:
        query = select(table.digest, table.data).where(
            match_cells(table, uncached_cells),
            table.digest.in_([digests_by_cell[cell] for cell in uncached_cells]),
        )
        loaded_tiles = {digest: decode_tile(data) for digest, data in connection.execute(query)}
        with cache_lock:
            tiles_by_digest.update(loaded_tiles)
        tiles.update(loaded_tiles)
    return [tiles[digest] for digest in digests_by_cell.values()]
