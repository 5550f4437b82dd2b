"""Collects the districts, parks and streets of a region while its paths are imported."""

from collections import defaultdict
from typing import Protocol

from sqlalchemy import delete

from runeline.database import db
from runeline.places.bulk_insert import copy_lines, escape_copy_text
from runeline.places.grid import compute_cell
from runeline.places.models import LocalName, NameKind
from runeline.places.normalization import build_inner_keys, build_key, list_spellings

# Sizes are on the scale of a town's, which is the decimal logarithm of its population.
DISTRICT_SIZES = {"borough": 4.2, "suburb": 3.8, "quarter": 3.4, "neighbourhood": 3, "hamlet": 2.5}
PARK_SIZE = 3
STREET_SIZE = 2
PARK_VALUES = frozenset({"park", "garden", "nature_reserve"})
# Ways of one name count as one place within a cell of this grid, about 4 km wide.
MERGE_CELLS_PER_DEGREE = 25
MAX_NAME_LENGTH = 100
# A word that ends this share of a region's names, such as "Street", singles out none of them.
GENERIC_WORD_SHARE = 0.002
MIN_GENERIC_WORD_COUNT = 50


class Tags(Protocol):
    def get(self, key: str, /) -> str | None: ...


def get_size(tags: Tags) -> float | None:
    """Return the size of a place with these tags, or None if it is not indexed."""
    if tags.get("highway"):
        return STREET_SIZE
    if tags.get("leisure") in PARK_VALUES:
        return PARK_SIZE
    return DISTRICT_SIZES.get(tags.get("place") or "")


class LocalPlaceCollector:
    def __init__(self) -> None:
        # (name, row, column) -> (size, lat, lon)
        self.places: dict[tuple[str, int, int], tuple[float, float, float]] = {}

    def add(self, tags: Tags, lon: float, lat: float) -> None:
        """Remember a named street, park or district at this point, and ignore anything else."""
        name = tags.get("name")
        if not name or len(name) > MAX_NAME_LENGTH or (size := get_size(tags)) is None:
            return
        identity = (name, int(lat * MERGE_CELLS_PER_DEGREE), int(lon * MERGE_CELLS_PER_DEGREE))
        known_place = self.places.get(identity)
        if known_place is None or size > known_place[0]:
            self.places[identity] = (size, lat, lon)

    def store(self, region_id: int) -> None:
        """Replace the region's places, within the transaction of the session."""
        db.session.execute(delete(LocalName).filter_by(region_id=region_id))
        column_names = "key, kind, name, size, lat, lon, cell, region_id"
        copy_lines(LocalName.__tablename__, column_names, self.format_lines(region_id))

    def format_lines(self, region_id: int) -> list[str]:
        lines = []
        lines_by_inner_key = defaultdict(list)
        for (name, _, _), (size, lat, lon) in self.places.items():
            cell = compute_cell(lat, lon)
            fields = f"{escape_copy_text(name)}\t{size}\t{lat:.6f}\t{lon:.6f}\t{cell}\t{region_id}"
            for key in filter(None, map(build_key, list_spellings(name))):
                lines.append(f"{key}\t{NameKind.PRIMARY}\t{fields}\n")
            for key in build_inner_keys(name):
                lines_by_inner_key[key].append(f"{key}\t{NameKind.INNER_WORD}\t{fields}\n")
        max_line_count = max(MIN_GENERIC_WORD_COUNT, GENERIC_WORD_SHARE * len(self.places))
        for inner_lines in lines_by_inner_key.values():
            if len(inner_lines) <= max_line_count:
                lines += inner_lines
        return lines
