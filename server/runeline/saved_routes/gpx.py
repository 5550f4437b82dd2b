"""Builds GPX 1.1 files and their download headers."""

import re
from urllib.parse import quote

from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment

GPX_MEDIA_TYPE = "application/gpx+xml"
UNSAFE_FILE_NAME_PATTERN = re.compile(
    r"""
    [\\/:*?"<>|]                                  # refused by some file system
    | [%#^`\[\]{}]                                # refused in a file URI
    | [\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]  # can disguise the extension
    | \.{2,} | ^\. | \.$                          # a parent directory or a hidden file
    """,
    re.VERBOSE,
)


def build_gpx(name: str, coordinates: list[tuple[float, float]]) -> str:
    """Return one named track with a point for each (lon, lat), credited to OpenStreetMap."""
    # GPX longitudes lie in [-180, 180).
    points = [GPXTrackPoint(lat, -180 if lon == 180 else lon) for lon, lat in coordinates]
    track = GPXTrack(name)
    track.segments.append(GPXTrackSegment(points))
    gpx = GPX()
    gpx.name = name
    gpx.tracks.append(track)
    # gpxpy writes attribute values without escaping them, so these must stay constants.
    gpx.creator = "Runeline"
    gpx.copyright_author = "OpenStreetMap contributors"
    gpx.copyright_license = "https://opendatacommons.org/licenses/odbl/1-0/"
    gpx.link = "https://www.openstreetmap.org/copyright"
    return gpx.to_xml("1.1")


def build_content_disposition(name: str) -> str:
    """Return the header that names the file (RFC 6266), with an ASCII name for older clients."""
    file_name = f"{UNSAFE_FILE_NAME_PATTERN.sub('_', name)}.gpx"
    ascii_name = re.sub(r"[^ -~]", "_", file_name)
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(file_name)}"
