"""Reads map features from the local data."""

import json
from collections import defaultdict
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from typing import cast

import numpy as np
import osmium
import shapely
from osmium.osm import Area, Node, Way
from sqlalchemy import select

from runeline.arrays import FloatArray
from runeline.database import db
from runeline.matching.network import PathNetwork, SegmentFlag
from runeline.places.grid import compute_cell
from runeline.places.local_import import Tags
from runeline.places.models import NameKind, TownName
from runeline_dev.generated_streets import generate_streets
from runeline_dev.tiles.feature_set import Feature
from runeline_dev.tiles.geometry import Tile
from runeline_dev.tiles.schema import (
    MIN_TOWN_SIZES,
    TAG_KEYS,
    classify_area,
    classify_line,
    classify_point,
    classify_town,
)


def read_geojson_features(path: Path) -> Iterator[Feature]:
    for feature in json.loads(path.read_bytes())["features"]:
        geometry = feature["geometry"]
        if feature_type := classify_line(feature["properties"]):
            # Squares are polygons, whose outline is the way.
            is_polygon = geometry["type"] == "Polygon"
            coordinates = geometry["coordinates"][0] if is_polygon else geometry["coordinates"]
            yield feature_type, shapely.linestrings(coordinates)


def read_extract_features(path: Path) -> Iterator[Feature]:
    factory = osmium.geom.WKBFactory()
    tag_filter = osmium.filter.KeyFilter(*TAG_KEYS)
    for item in osmium.FileProcessor(path).with_areas(tag_filter).with_filter(tag_filter):
        # A clipped extract has ways with missing nodes and broken areas, which have no geometry.
        with suppress(RuntimeError, osmium.InvalidLocationError):
            if isinstance(item, Way) and (feature_type := classify_line(item.tags)):
                yield feature_type, shapely.from_wkb(factory.create_linestring(item))
            elif isinstance(item, Area) and (feature_type := classify_area(item.tags)):
                yield feature_type, shapely.from_wkb(factory.create_multipolygon(item))
            elif isinstance(item, Node) and (feature_type := classify_point(item.tags)):
                yield feature_type, shapely.Point(item.lon, item.lat)


def read_town_features(tile: Tile) -> Iterator[Feature]:
    """Yield the towns of the place index that are large enough for the zoom of tile."""
    west, south, east, north = tile.get_degree_bounds()
    columns = (TownName.name, TownName.size, TownName.is_district, TownName.lon, TownName.lat)
    query = select(*columns).where(
        TownName.kind == NameKind.PRIMARY,
        TownName.size >= MIN_TOWN_SIZES[min(tile.zoom, len(MIN_TOWN_SIZES) - 1)],
        TownName.lon.between(west, east),
        TownName.lat.between(south, north),
        # The cells of a row of the grid begin at the prime meridian.
        TownName.cell.between(compute_cell(south, 0), compute_cell(north, -1e-9)),
    )
    for name, size, is_district, lon, lat in db.session.execute(query.distinct()):
        yield classify_town(name, size, is_district), shapely.Point(lon, lat)


def build_segment_features(tags: Tags, segments: FloatArray) -> Iterator[Feature]:
    """Yield segments of shape (count, 2, 2) as one feature."""
    # A segment across the antimeridian would be drawn around the world.
    segments = segments[np.abs(segments[:, 0, 0] - segments[:, 1, 0]) < 180]
    if len(segments) > 0 and (feature_type := classify_line(tags)):
        yield feature_type, cast(shapely.Geometry, shapely.multilinestrings(segments))


def read_generated_features(tile: Tile) -> Iterator[Feature]:
    """Yield the streets that the Overpass stand-in has in tile."""
    west, south, east, north = tile.get_degree_bounds()
    segments_by_tags = defaultdict(list)
    for _, tags, (first, second) in generate_streets(south, west, north, east):
        segments_by_tags[*tags.items()].append([(first.lon, first.lat), (second.lon, second.lat)])
    for tag_items, segments in segments_by_tags.items():
        yield from build_segment_features(dict(tag_items), np.array(segments))


def read_network_features(network: PathNetwork) -> Iterator[Feature]:
    """Yield stored path data, which has no names and only three classes of way."""
    segments = network.coordinates[network.segments]
    is_trail = (network.flags & SegmentFlag.TRAIL) > 0
    is_main_road = (network.flags & SegmentFlag.MAIN_ROAD) > 0
    yield from build_segment_features({"highway": "path"}, segments[is_trail])
    yield from build_segment_features({"highway": "secondary"}, segments[is_main_road])
    yield from build_segment_features({"highway": "road"}, segments[~is_trail & ~is_main_road])
