"""Reads a region's boundary from an Osmosis polygon filter file (.poly)."""

import re
from collections.abc import Iterator
from pathlib import Path

import shapely
from shapely.geometry.base import BaseGeometry

from runeline.path_data.errors import RegionImportError

NumberedLines = Iterator[tuple[int, str]]

POINT_PATTERN = re.compile(r"[\d.eE+-]+\s+[\d.eE+-]+")


def parse_point(line_number: int, line: str) -> tuple[float, float]:
    try:
        lon, lat = map(float, line.split())
    except ValueError:
        raise ValueError(
            f"line {line_number} must be 'lon lat' or END, got {line[:40]!r}"
        ) from None
    if not (abs(lon) <= 180 and abs(lat) <= 90):
        raise ValueError(f"line {line_number} has lon {lon} and lat {lat}, beyond ±180 or ±90")
    return lon, lat


def parse_ring(lines: NumberedLines) -> BaseGeometry:
    points: list[tuple[float, float]] = []
    for line_number, line in lines:
        if line.upper() != "END":
            points.append(parse_point(line_number, line))
        elif len(set(points)) < 3:
            raise ValueError(f"the ring that ends on line {line_number} has fewer than 3 points")
        else:
            return shapely.make_valid(shapely.Polygon(points))
    raise ValueError("a ring has no END line")


def parse_poly(text: str) -> BaseGeometry:
    """Return the union of the rings in [lon, lat] degrees. A hole applies to earlier rings."""
    stripped_lines = enumerate((line.strip() for line in text.splitlines()), start=1)
    lines = ((line_number, line) for line_number, line in stripped_lines if line)
    next(lines, None)  # The title.
    boundary: BaseGeometry = shapely.Polygon()
    for line_number, ring_name in lines:
        if ring_name.upper() == "END":
            break
        if POINT_PATTERN.fullmatch(ring_name):
            raise ValueError(f"line {line_number} must be the name of a ring, got a point")
        combine = shapely.difference if ring_name.startswith("!") else shapely.union
        boundary = combine(boundary, parse_ring(lines))
    else:
        raise ValueError("the final END line is missing")
    if extra_line := next(lines, None):
        raise ValueError(f"line {extra_line[0]} follows the final END line")
    if boundary.area == 0:
        raise ValueError("it encloses no area")
    return boundary


def read_poly(path: Path) -> BaseGeometry:
    try:
        # Only the title and the ring names can hold other characters than ASCII.
        return parse_poly(path.read_text(encoding="utf-8-sig", errors="replace"))
    except ValueError as error:
        raise RegionImportError(f"{path.name} is not a valid .poly file: {error}") from None
