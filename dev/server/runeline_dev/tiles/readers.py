"""Reads map features from the local data."""

import json
from collections import defaultdict
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.osm import Area, Node, Way
from sqlalchemy import select

from runeline.database import db
from runeline.places.grid import compute_cell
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


def read_generated_features(tile: Tile) -> Iterator[Feature]:
    """Yield the streets that the Overpass stand-in has in tile."""
    west, south, east, north = tile.get_degree_bounds()
    lines_by_tags = defaultdict(list)
    for _, tags, (first, second) in generate_streets(south, west, north, east):
        # A street across the antimeridian would be drawn around the world.
        if abs(first.lon - second.lon) < 180:
            lines_by_tags[*tags.items()].append([(first.lon, first.lat), (second.lon, second.lat)])
    for tag_items, lines in lines_by_tags.items():
        if feature_type := classify_line(dict(tag_items)):
            yield feature_type, shapely.multilinestrings(np.array(lines))
