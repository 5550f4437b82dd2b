"""Turns blocks of an extract's OPL lines into segments, and collects named places on the way."""

from functools import lru_cache
from itertools import compress
from typing import NamedTuple

import numpy as np

from runeline.arrays import FloatArray
from runeline.path_data import opl
from runeline.path_data.access import Tags, is_node_blocked
from runeline.path_data.errors import RegionImportError
from runeline.path_data.segments import (
    NodeIdArray,
    SegmentArray,
    WayAttributes,
    WayBatch,
    build_segments,
    classify_way,
)
from runeline.places.local_import import PARK_VALUES, LocalPlaceCollector


class WayDescription(NamedTuple):
    tags: Tags
    # None if runners may not use the way.
    attributes: WayAttributes | None


@lru_cache(maxsize=16_384)
def describe_way(tag_text: str) -> WayDescription:
    """Parse and classify a way's tags. Most ways repeat the tags of a recent one."""
    tags = opl.parse_tags(tag_text)
    return WayDescription(tags, classify_way(tags))


def check_node_ids(node_ids: FloatArray) -> None:
    """Refuse negative ids, for which the location index of pyosmium holds no location."""
    if (node_ids < 0).any():
        raise RegionImportError(
            f"Node ids must be positive, got {node_ids.min():.0f}."
            " Run `osmium sort` and then `osmium renumber` on the extract"
        )


class ExtractParser:
    """Expects each node before the ways that use it."""

    def __init__(self) -> None:
        self.blocked_node_ids: NodeIdArray = np.empty(0, np.int64)
        self.places = LocalPlaceCollector()

    def parse_block(self, block: str) -> SegmentArray:
        self.parse_nodes(block)
        return build_segments(self.parse_ways(block), self.blocked_node_ids)

    def parse_nodes(self, block: str) -> None:
        blocked_node_ids = []
        for node_id, tags, lon, lat in opl.parse_nodes(block):
            self.places.add(tags, lon, lat)
            if is_node_blocked(tags):
                blocked_node_ids.append(node_id)
        if blocked_node_ids:
            self.blocked_node_ids = np.sort(np.append(self.blocked_node_ids, blocked_node_ids))

    def parse_ways(self, block: str) -> WayBatch:
        way_tags, way_attributes, node_texts = [], [], []
        for tag_text, node_text in opl.split_ways(block):
            tags, attributes = describe_way(tag_text)
            if attributes is not None:
                way_tags.append(tags)
                way_attributes.append(attributes)
                node_texts.append(node_text)
            elif "name" in tags and tags.get("leisure") in PARK_VALUES:
                self.collect_park(tags, node_text)
        node_counts = [opl.count_way_nodes(node_text) for node_text in node_texts]
        nodes = opl.parse_way_nodes(node_texts)
        check_node_ids(nodes[:, 0])
        ways = WayBatch(way_attributes, node_counts, nodes[:, 0].astype(np.int64), nodes[:, 1:])
        self.collect_streets(way_tags, ways)
        return ways

    def collect_park(self, tags: Tags, node_text: str) -> None:
        nodes = opl.parse_way_nodes([node_text])
        located_nodes = nodes[~np.isnan(nodes[:, 1])]
        if len(located_nodes) > 0:
            self.places.add(tags, *located_nodes[:, 1:].mean(axis=0).tolist())

    def collect_streets(self, way_tags: list[Tags], ways: WayBatch) -> None:
        """Add each named way at the middle one of its located nodes."""
        located_indices = np.flatnonzero(~np.isnan(ways.coordinates[:, 0]))
        bounds = located_indices.searchsorted(np.cumsum([0, *ways.node_counts]))
        is_named = np.array(["name" in tags for tags in way_tags], np.bool_)
        is_street = is_named & (bounds[1:] > bounds[:-1])
        middles = located_indices[(bounds[:-1] + bounds[1:])[is_street] // 2]
        lons, lats = ways.coordinates[middles].T.tolist()
        for tags, lon, lat in zip(compress(way_tags, is_street.tolist()), lons, lats, strict=True):
            self.places.add(tags, lon, lat)
