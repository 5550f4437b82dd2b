"""Scores a place by the town, state or country that a query names after it."""

from dataclasses import dataclass
from typing import Self

from runeline.places.candidates import ROW_COUNT, Candidate, find_by_prefix
from runeline.places.countries import list_country_keys
from runeline.places.grid import Position, compute_distance_km
from runeline.places.models import NameKind
from runeline.places.normalization import build_key
from runeline.places.ranking import score_match, score_nearness

AREA_SCORE = 5.0
# The beginning of a town's name may as well begin a state's name in another language.
PARTIAL_TOWN_SCORE = 1.5
MIN_TOWN_KEY_LENGTH = 3
TOWN_RADIUS_KM = 20


def is_in_area(candidate: Candidate, area_key: str) -> bool:
    """Return whether area_key is the code or begins the name of a town's state or country."""
    if candidate.country_code is None:
        return False
    if area_key.upper() in (candidate.country_code, candidate.admin1_code):
        return True
    keys = [build_key(candidate.admin1_name), *list_country_keys(candidate.country_code)]
    return any(key.startswith(area_key) for key in keys)


def find_town(key: str, position: Position | None) -> Candidate | None:
    """Return the town that key most likely names."""
    if len(key) < MIN_TOWN_KEY_LENGTH:
        return None
    # A later word of a town's name is often its state, as in "Neumarkt in Steiermark".
    towns = (
        town
        for town in find_by_prefix(key, position, ROW_COUNT)
        if town.country_code and town.kind != NameKind.INNER_WORD
    )
    return max(
        towns,
        key=lambda town: score_match(town, key) + score_nearness(town, position),
        default=None,
    )


@dataclass(frozen=True)
class Location:
    """Where the user is looking. An area that fits no place has no effect."""

    map_position: Position | None
    area_keys: list[str]
    # The town that the first area may name.
    town: Candidate | None

    @classmethod
    def resolve(cls, area_keys: list[str], map_position: Position | None) -> Self:
        town = find_town(area_keys[0], map_position) if area_keys else None
        return cls(map_position, area_keys, town)

    @property
    def centre(self) -> Position | None:
        return self.town.position if self.town else self.map_position

    def score_candidate(self, candidate: Candidate) -> float:
        area_score = AREA_SCORE * sum(is_in_area(candidate, key) for key in self.area_keys)
        town = self.town
        if town and compute_distance_km(candidate.position, town.position) < TOWN_RADIUS_KM:
            town_score = AREA_SCORE if town.key == self.area_keys[0] else PARTIAL_TOWN_SCORE
            return max(area_score, town_score) + score_nearness(candidate, town.position)
        return area_score + score_nearness(candidate, self.map_position)
