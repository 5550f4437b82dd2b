"""The input of the search: the ways that a runner may use, as a graph of straight segments."""

from dataclasses import dataclass
from enum import IntFlag

from runeline.arrays import ByteArray, FloatArray, IndexArray


class SegmentFlag(IntFlag):
    """Properties of a segment. The values are part of the stored tile format."""

    TRAIL = 1
    STEPS = 2
    TUNNEL = 4
    MAIN_ROAD = 8
    CROSSING = 16
    USE_SIDEPATH = 32
    # Runners may pass only from the segment's first node to its second.
    ONE_WAY = 64


@dataclass(frozen=True)
class PathNetwork:
    """Ways meet where they share a node index. Nodes that no segment uses are allowed."""

    # Shape (node_count, 2): longitude and latitude in degrees.
    coordinates: FloatArray
    # Shape (segment_count, 2): indices into coordinates.
    segments: IndexArray
    # Shape (segment_count,): SegmentFlag bits.
    flags: ByteArray
