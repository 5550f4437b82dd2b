"""Encodes features as a Mapbox vector tile."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import replace
from typing import cast

import mapbox_vector_tile
import shapely

from runeline_dev.tiles.feature_set import Feature
from runeline_dev.tiles.geometry import TILE_EXTENT
from runeline_dev.tiles.schema import MIN_STREET_NAME_ZOOM, FeatureType


def merge_geometries(geometries: list[shapely.Geometry]) -> shapely.Geometry:
    """Return geometries of one dimension as a single geometry.

    Ways end at junctions. Joined into long lines, they encode faster and have room for a label.
    """
    parts = shapely.get_parts(geometries)
    match shapely.get_dimensions(parts[0]):
        case 0:
            return shapely.MultiPoint(list(parts))
        case 1:
            return cast(shapely.Geometry, shapely.line_merge(shapely.multilinestrings(parts)))
        case _:
            # The encoder rounds, so polygons must be valid after rounding.
            valid_parts = shapely.make_valid(parts, method="structure", keep_collapsed=False)
            return shapely.orient_polygons(shapely.union_all(valid_parts, grid_size=1))


def encode_tile(features: Iterable[Feature], zoom: int) -> bytes:
    geometries_by_type: defaultdict[FeatureType, list[shapely.Geometry]] = defaultdict(list)
    for feature_type, geometry in features:
        if feature_type.layer == "road" and feature_type.name and zoom < MIN_STREET_NAME_ZOOM:
            feature_type = replace(feature_type, name=None)
        geometries_by_type[feature_type].append(geometry)

    features_by_layer = defaultdict(list)
    for feature_type, geometries in geometries_by_type.items():
        features_by_layer[feature_type.layer].append(
            {"geometry": merge_geometries(geometries), "properties": feature_type.get_properties()}
        )
    layers = [{"name": name, "features": items} for name, items in features_by_layer.items()]
    options = {"extents": TILE_EXTENT, "y_coord_down": True, "check_winding_order": False}
    return cast(bytes, mapbox_vector_tile.encode(layers, default_options=options))
