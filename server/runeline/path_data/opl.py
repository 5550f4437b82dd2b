"""Reads the OPL lines of extract_filter: https://osmcode.org/opl-file-format/.

pyosmium would create several Python objects for each node of each way. From text, the nodes of
thousands of ways are converted in one call.
"""

import re
from collections.abc import Iterator

import numpy as np
import orjson

from runeline.arrays import FloatArray

NODE_LINE_PATTERN = re.compile(r"\nn(-?\d+) T([^ ]*) x([^ ]+) y(.+)")
WAY_LINE_PATTERN = re.compile(r"\nw-?\d+ T([^ ]*) N(.+)")
ESCAPE_PATTERN = re.compile(r"%([0-9a-f]+)%")
NODE_TEXT_TO_JSON = str.maketrans("xyNUL", ",,nul", "n")


def unescape_text(text: str) -> str:
    return ESCAPE_PATTERN.sub(lambda match: chr(int(match[1], 16)), text)


def parse_tags(tag_text: str) -> dict[str, str]:
    tags = {}
    for tag in tag_text.split(","):
        key, _, value = tag.partition("=")
        tags[key] = unescape_text(value) if "%" in value else value
    return tags


def parse_nodes(block: str) -> Iterator[tuple[int, dict[str, str], float, float]]:
    """Yield the id, tags, longitude and latitude of each node."""
    for node_id, tag_text, lon, lat in NODE_LINE_PATTERN.findall("\n" + block):
        yield int(node_id), parse_tags(tag_text), float(lon), float(lat)


def split_ways(block: str) -> list[tuple[str, str]]:
    """Return the tag text and the node text of each way that has nodes."""
    return WAY_LINE_PATTERN.findall("\n" + block)


def count_way_nodes(node_text: str) -> int:
    return node_text.count("n")


def parse_way_nodes(node_texts: list[str]) -> FloatArray:
    """Return a row of [id, lon, lat] for each node of each way, with NaN for a missing location."""
    # "n1x15.4y47.1,n2xy" becomes "1,15.4,47.1,2,null,null", since orjson converts numbers more
    # than twice as fast as NumPy's text readers do.
    numbers = ",".join(node_texts).replace("xy", "xNULLyNULL").translate(NODE_TEXT_TO_JSON)
    return np.array(orjson.loads(f"[{numbers}]"), np.float64).reshape(-1, 3)
