"""Turns the JSON reply to overpass_client.build_query into segments, or rejects all of it."""

import json
from array import array
from datetime import datetime
from typing import NamedTuple, NotRequired, TypedDict, cast

import numpy as np

from runeline.path_data.access import is_node_blocked
from runeline.path_data.errors import DownloadError
from runeline.path_data.segments import (
    SegmentArray,
    WayAttributes,
    WayBatch,
    build_segments,
    classify_way,
)


class Point(TypedDict):
    lat: float
    lon: float


class Way(TypedDict):
    nodes: list[int]
    geometry: list[Point | None]
    tags: NotRequired[dict[str, str]]


class Node(TypedDict):
    id: int
    tags: NotRequired[dict[str, str]]


class OverpassData(NamedTuple):
    segments: SegmentArray
    data_date: datetime | None


class WayCollector:
    """Moves each way into arrays during parsing, since its objects are five times its JSON size."""

    def __init__(self) -> None:
        self.attributes: list[WayAttributes] = []
        self.node_counts: list[int] = []
        self.node_ids = array("q")
        self.coordinates = array("d")

    def consume_way(self, json_object: dict[str, object]) -> dict[str, object] | None:
        """An object_hook that collects a way and leaves None in its place."""
        # The tags of an element can have type=way too, but never a numeric id.
        if json_object.get("type") != "way" or not isinstance(json_object.get("id"), int):
            return json_object
        way = cast(Way, json_object)
        attributes = classify_way(way.get("tags", {}))
        if attributes is not None:
            self.attributes.append(attributes)
            self.node_counts.append(len(way["nodes"]))
            for node_id, point in zip(way["nodes"], way["geometry"], strict=True):
                self.node_ids.append(node_id)
                self.coordinates.extend((point["lon"], point["lat"]) if point else (np.nan, np.nan))
        return None

    def build_batch(self) -> WayBatch:
        coordinates = np.array(self.coordinates).reshape(-1, 2)
        if (np.abs(coordinates) > (180, 90)).any():
            raise ValueError("a coordinate is out of range")
        return WayBatch(self.attributes, self.node_counts, np.array(self.node_ids), coordinates)


def list_blocked_node_ids(elements: list[Node | None]) -> list[int]:
    if not isinstance(elements, list):
        raise TypeError(f"elements must be a list, got {type(elements).__name__}")
    return sorted(node["id"] for node in elements if node and is_node_blocked(node.get("tags", {})))


def parse_reply(body: bytes | bytearray) -> OverpassData:
    ways = WayCollector()
    try:
        reply = json.loads(body, object_hook=ways.consume_way)
        # Overpass reports a timeout or exhausted memory with status 200, a remark and partial data.
        if "remark" in reply:
            raise DownloadError("invalid_reply", "The reply has a remark, so it may be incomplete")
        timestamp = reply.get("osm3s", {}).get("timestamp_osm_base")
        data_date = datetime.fromisoformat(timestamp) if timestamp else None
        blocked_node_ids = np.array(list_blocked_node_ids(reply["elements"]), np.int64)
        return OverpassData(build_segments(ways.build_batch(), blocked_node_ids), data_date)
    except (ValueError, KeyError, TypeError, AttributeError, OverflowError) as error:
        message = f"The reply is not complete Overpass JSON: {type(error).__name__}"
        raise DownloadError("invalid_reply", message) from None
