"""Holds map features in a spatial index."""

from collections.abc import Iterable

import numpy as np
import shapely

from runeline_dev.tiles.geometry import Tile, project_to_world
from runeline_dev.tiles.schema import FeatureType

Feature = tuple[FeatureType, shapely.Geometry]


class FeatureSet:
    def __init__(self, features: Iterable[Feature]) -> None:
        """Index features whose geometries are in degrees."""
        feature_list = list(features)
        self.types = [feature_type for feature_type, _ in feature_list]
        self.min_zooms = np.array([feature_type.min_zoom for feature_type in self.types])
        geometries = np.array([geometry for _, geometry in feature_list], dtype=object)
        self.tree = shapely.STRtree(shapely.transform(geometries, project_to_world))

    def clip_features(self, tile: Tile) -> list[Feature]:
        """Return the features that tile shows, in tile units."""
        indices = np.sort(self.tree.query(tile.get_box()))
        indices = indices[self.min_zooms[indices] <= tile.zoom]
        geometries = tile.clip_geometries(self.tree.geometries[indices])
        is_visible = ~shapely.is_empty(geometries)
        return [
            (self.types[index], geometry)
            for index, geometry in zip(indices[is_visible], geometries[is_visible], strict=True)
        ]
