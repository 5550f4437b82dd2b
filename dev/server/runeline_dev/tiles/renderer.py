"""Chooses the data that a tile shows. Each file is read when a tile first needs it."""

from collections.abc import Callable, Iterable
from functools import cache, lru_cache
from pathlib import Path
from threading import Lock

from sqlalchemy import select

from runeline.database import db
from runeline.path_data.grid import Box, list_cells_in_box
from runeline.path_data.models import Region, RegionTile
from runeline.path_data.tile_store import match_cells
from runeline_dev.sample_region import SAMPLE_GEOJSON_PATH, SAMPLE_REGION_NAME
from runeline_dev.tiles.encoding import encode_tile
from runeline_dev.tiles.feature_set import Feature, FeatureSet
from runeline_dev.tiles.geometry import Tile
from runeline_dev.tiles.readers import (
    read_extract_features,
    read_generated_features,
    read_geojson_features,
    read_town_features,
)

MIN_REGION_ZOOM = 9
MIN_GENERATED_STREET_ZOOM = 11
# Half a cell of the region grid, by which a box grows so that rounding keeps every cell it touches.
CELL_MARGIN_DEG = 0.01
CACHED_TILE_COUNT = 4096

# A map asks for several tiles at once, which would otherwise each read the same file.
load_lock = Lock()


@cache
def load_feature_set(read_features: Callable[[Path], Iterable[Feature]], path: Path) -> FeatureSet:
    return FeatureSet(read_features(path))


def list_region_names(tile: Tile) -> tuple[str, ...]:
    """Return the names of the prepared regions that have ways in tile."""
    if tile.zoom < MIN_REGION_ZOOM:
        return ()
    west, south, east, north = tile.get_degree_bounds()
    margin = CELL_MARGIN_DEG
    cells = list_cells_in_box(Box(south - margin, west - margin, north + margin, east + margin))
    query = select(Region.name).join(RegionTile).where(match_cells(RegionTile, cells))
    return tuple(db.session.scalars(query.distinct().order_by(Region.name)))


@lru_cache(maxsize=CACHED_TILE_COUNT)
def render_tile(
    tile: Tile,
    region_names: tuple[str, ...],
    extract_directory: Path | None,
    has_generated_streets: bool,
) -> bytes:
    """Draw the towns, and either the regions or the generated streets, never a mixture."""
    feature_sets = [FeatureSet(read_town_features(tile))]
    with load_lock:
        for name in region_names:
            if name == SAMPLE_REGION_NAME:
                feature_sets.append(load_feature_set(read_geojson_features, SAMPLE_GEOJSON_PATH))
            elif extract_directory and (path := extract_directory / f"{name}.osm.pbf").exists():
                feature_sets.append(load_feature_set(read_extract_features, path))
    if has_generated_streets and not region_names and tile.zoom >= MIN_GENERATED_STREET_ZOOM:
        feature_sets.append(FeatureSet(read_generated_features(tile)))
    features = [feature for source in feature_sets for feature in source.clip_features(tile)]
    return encode_tile(features, tile.zoom)
