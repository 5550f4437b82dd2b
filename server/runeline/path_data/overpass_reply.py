"""Turns the JSON reply to overpass_client.build_query into segments, or rejects all of it."""

import json
from datetime import datetime
from typing import NamedTuple, NotRequired, TypedDict

import numpy as np

from runeline.path_data.access import is_node_blocked
from runeline.path_data.errors import DownloadError
from runeline.path_data.segments import SegmentArray, WayBatch, build_segments, classify_way


class Element(TypedDict):
    """A node or a way, after compact_point. Only ways have nodes and geometry."""

    type: str
    id: int
    tags: NotRequired[dict[str, str]]
    nodes: list[int]
    geometry: list[tuple[float, float] | None]


class OverpassData(NamedTuple):
    segments: SegmentArray
    data_date: datetime | None


def compact_point(json_object: dict[str, object]) -> object:
    """Replace {lat, lon} with (lon, lat), which needs a quarter of the memory."""
    if json_object.keys() == {"lat", "lon"}:
        return json_object["lon"], json_object["lat"]
    return json_object


def collect_ways(elements: list[Element]) -> WayBatch:
    way_attributes, node_counts = [], []
    node_ids: list[int] = []
    points: list[tuple[float, float]] = []
    for element in elements:
        attributes = classify_way(element.get("tags", {})) if element["type"] == "way" else None
        if attributes is None:
            continue
        if len(element["geometry"]) != len(element["nodes"]):
            raise ValueError("geometry and nodes differ in length")
        way_attributes.append(attributes)
        node_counts.append(len(element["nodes"]))
        node_ids.extend(element["nodes"])
        points.extend(point or (np.nan, np.nan) for point in element["geometry"])
    coordinates = np.array(points, np.float64).reshape(len(node_ids), 2)
    if (np.abs(coordinates) > (180, 90)).any():
        raise ValueError("a coordinate is out of range")
    return WayBatch(way_attributes, node_counts, np.array(node_ids, np.int64), coordinates)


def build_reply_segments(elements: list[Element]) -> SegmentArray:
    blocked_node_ids = [
        element["id"]
        for element in elements
        if element["type"] == "node" and is_node_blocked(element.get("tags", {}))
    ]
    return build_segments(collect_ways(elements), np.array(sorted(blocked_node_ids), np.int64))


def parse_reply(body: bytes | bytearray) -> OverpassData:
    try:
        reply = json.loads(body, object_hook=compact_point)
        # Overpass reports a timeout or exhausted memory with status 200, a remark and partial data.
        if "remark" in reply:
            raise DownloadError("invalid_reply", "The reply has a remark, so it may be incomplete")
        if not isinstance(reply["elements"], list):
            raise TypeError("elements must be a list")
        timestamp = reply.get("osm3s", {}).get("timestamp_osm_base")
        data_date = datetime.fromisoformat(timestamp) if timestamp else None
        return OverpassData(build_reply_segments(reply["elements"]), data_date)
    except (ValueError, KeyError, TypeError, AttributeError, OverflowError) as error:
        message = f"The reply is not complete Overpass JSON: {type(error).__name__}"
        raise DownloadError("invalid_reply", message) from None
