"""Web Mercator geometry, in world units: x and y run from 0 to 1, with y to the south."""

import math
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from runeline.arrays import FloatArray

GeometryArray = NDArray[np.object_]

MAX_LATITUDE = 85.0511
TILE_EXTENT = 4096
# Geometry continues this far beyond a tile, so that wide lines have no seams.
TILE_BUFFER = 64


def project_to_world(coordinates: FloatArray) -> FloatArray:
    """Convert [lon, lat] rows to world units."""
    lat = np.radians(np.clip(coordinates[:, 1], -MAX_LATITUDE, MAX_LATITUDE))
    return np.column_stack([coordinates[:, 0] / 360, -np.arcsinh(np.tan(lat)) / (2 * np.pi)]) + 0.5


def project_to_degrees(points: FloatArray) -> FloatArray:
    """Convert rows in world units to [lon, lat]."""
    lat = np.arctan(np.sinh((0.5 - points[:, 1]) * 2 * np.pi))
    return np.column_stack([(points[:, 0] - 0.5) * 360, np.degrees(lat)])


@dataclass(frozen=True)
class Tile:
    zoom: int
    x: int
    y: int

    def get_box(self) -> shapely.Polygon:
        """Return the tile with its buffer, in world units."""
        margin = TILE_BUFFER / TILE_EXTENT
        corners = (self.x - margin, self.y - margin, self.x + 1 + margin, self.y + 1 + margin)
        west, north, east, south = (math.ldexp(value, -self.zoom) for value in corners)
        return shapely.box(west, north, east, south)

    def get_degree_bounds(self) -> tuple[float, float, float, float]:
        """Return west, south, east and north, without the buffer."""
        corners = np.array([[self.x, self.y + 1], [self.x + 1, self.y]]) / 2**self.zoom
        west, south, east, north = project_to_degrees(corners).ravel().tolist()
        return west, south, east, north

    def clip_geometries(self, geometries: GeometryArray) -> GeometryArray:
        """Convert geometries from world units to tile units, clipped and simplified."""
        scaled = shapely.transform(
            geometries, lambda points: (points * 2**self.zoom - (self.x, self.y)) * TILE_EXTENT
        )
        low, high = -TILE_BUFFER, TILE_EXTENT + TILE_BUFFER
        clipped = shapely.clip_by_rect(scaled, low, low, high, high)
        return shapely.simplify(clipped, tolerance=1, preserve_topology=False)
