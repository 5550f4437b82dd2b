"""Chooses the data that a tile shows. Each file is read when a tile first needs it."""

from functools import cache, lru_cache
from pathlib import Path
from threading import Lock

from sqlalchemy import select

from runeline.database import db
from runeline.path_data.grid import CELLS_PER_DEGREE, Box, list_cells_in_box
from runeline.path_data.models import OnlineTile, Region, RegionTile
from runeline.path_data.networks import load_online_network, load_prepared_network
from runeline.path_data.online_tiles import get_source_url
from runeline.path_data.tile_store import match_cells
from runeline_dev.sample_region import SAMPLE_GEOJSON_PATH, SAMPLE_REGION_NAME
from runeline_dev.tiles.encoding import encode_tile
from runeline_dev.tiles.feature_set import FeatureSet
from runeline_dev.tiles.geometry import Tile
from runeline_dev.tiles.readers import (
    read_extract_features,
    read_generated_features,
    read_geojson_features,
    read_network_features,
    read_town_features,
)

MIN_REGION_ZOOM = 9
# Below this zoom, a tile has too many single segments to encode quickly.
MIN_SEGMENT_ZOOM = 11
CACHED_TILE_COUNT = 4096

# A map asks for several tiles at once, which would otherwise each read the same file.
load_lock = Lock()


@cache
def load_file(path: Path) -> FeatureSet:
    read_features = read_geojson_features if path.suffix == ".json" else read_extract_features
    return FeatureSet(read_features(path))


def list_cells(tile: Tile) -> list[int]:
    """Return the cells of the path data grid that tile touches, or none at a low zoom."""
    if tile.zoom < MIN_REGION_ZOOM:
        return []
    west, south, east, north = tile.get_degree_bounds()
    # The box is rounded to the grid, so half a cell more keeps every cell that it touches.
    margin = 0.5 / CELLS_PER_DEGREE
    return list_cells_in_box(Box(south - margin, west - margin, north + margin, east + margin))


def load_stored_features(tile: Tile, has_prepared_ways: bool, has_online_ways: bool) -> FeatureSet:
    """Return the towns and ways that come from the database, and release its connection."""
    features = list(read_town_features(tile))
    networks = []
    if has_prepared_ways and tile.zoom >= MIN_SEGMENT_ZOOM:
        networks.append(load_prepared_network(db.session.connection(), list_cells(tile)))
    if has_online_ways and tile.zoom >= MIN_SEGMENT_ZOOM:
        networks.append(load_online_network(db.session.connection(), list_cells(tile)))
    db.session.close()
    for network in networks:
        features += read_network_features(network)
    return FeatureSet(features)


class TileRenderer:
    def __init__(self, extract_directory: Path | None, has_generated_streets: bool) -> None:
        self.extract_directory = extract_directory
        self.has_generated_streets = has_generated_streets
        self.build_cached_tile = lru_cache(CACHED_TILE_COUNT)(self.build_tile)

    def render_tile(self, tile: Tile) -> bytes:
        cells = list_cells(tile)
        regions = select(Region.name).join(RegionTile).where(match_cells(RegionTile, cells))
        downloads = select(OnlineTile.digest).where(
            OnlineTile.source_url == get_source_url(), match_cells(OnlineTile, cells)
        )
        region_names = frozenset(db.session.scalars(regions.distinct()))
        digests = frozenset([] if self.has_generated_streets else db.session.scalars(downloads))
        # A map asks for more tiles at once than the pool has connections.
        db.session.close()
        return self.build_cached_tile(tile, region_names, digests)

    def build_tile(
        self, tile: Tile, region_names: frozenset[str], download_digests: frozenset[bytes]
    ) -> bytes:
        """Draw the towns, and either real or generated streets, never a mixture."""
        paths = [self.find_region_file(name) for name in sorted(region_names)]
        with load_lock:
            sources = [load_file(path) for path in paths if path]
        sources.append(load_stored_features(tile, None in paths, bool(download_digests)))
        if tile.zoom >= MIN_SEGMENT_ZOOM and self.has_generated_streets and not region_names:
            sources.append(FeatureSet(read_generated_features(tile)))
        features = [feature for source in sources for feature in source.clip_features(tile)]
        return encode_tile(features, tile.zoom)

    def find_region_file(self, region_name: str) -> Path | None:
        """Return the file that the region was seeded from, which has more than its ways."""
        if region_name == SAMPLE_REGION_NAME:
            return SAMPLE_GEOJSON_PATH
        path = self.extract_directory and self.extract_directory / f"{region_name}.osm.pbf"
        return path if path and path.exists() else None
