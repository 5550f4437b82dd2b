"""Answers a place query: a name, optionally followed by the areas that contain the place."""

from collections import defaultdict
from typing import NamedTuple

from runeline.places.areas import Location
from runeline.places.candidates import (
    ROW_COUNT,
    Candidate,
    find_by_prefix,
    find_by_prefixes,
    find_surrounding_town,
)
from runeline.places.countries import load_country_names
from runeline.places.grid import Position, compute_distance_km
from runeline.places.normalization import build_key, build_word_keys
from runeline.places.ranking import choose_name, score_match, score_typo_match
from runeline.places.schemas import Place
from runeline.places.variants import list_synonym_keys, list_typo_keys
from runeline.schemas import Language

RESULT_COUNT = 5
# An area can single out a small place among hundreds of the same name.
ROW_COUNT_WITH_AREA = 300
MAX_AREA_COUNT = 3
MAX_TRAILING_AREA_WORD_COUNT = 2
# More than an area is worth, so that a typo in the whole query is the likelier explanation.
LOOSE_MATCH_PENALTY = 6.0
# A typo is considered unless a match is as good as the exact name of a distant town of 30,000.
CONFIDENT_SCORE = 7.5
# The score of the exact name of a town of 10,000 in the named area.
CONCLUSIVE_SCORE = 12.0
# Places of one name within this distance are the same place.
DUPLICATE_DISTANCE_KM = 6

Match = tuple[float, Candidate]


class Interpretation(NamedTuple):
    """A query split into the word keys of a name and the keys of the areas that follow it."""

    words: list[str]
    area_keys: list[str]


def match_name(words: list[str], location: Location) -> list[Match]:
    row_count = ROW_COUNT_WITH_AREA if location.area_keys else ROW_COUNT
    return [
        (score_match(candidate, key) + location.score_candidate(candidate), candidate)
        for key in list_synonym_keys(words)
        for candidate in find_by_prefix(key, location.centre, row_count)
    ]


def match_typos(words: list[str], location: Location) -> list[Match]:
    typo_keys = list_typo_keys("".join(words))
    return [
        (score_typo_match(candidate, typo_keys) + location.score_candidate(candidate), candidate)
        for candidate in (find_by_prefixes(typo_keys) if typo_keys else [])
    ]


def has_score(matches: list[Match], min_score: float) -> bool:
    return any(score >= min_score for score, _ in matches)


def list_looser_interpretations(interpretation: Interpretation) -> list[Interpretation]:
    """Leave out house numbers and postcodes, or read the last words as an area without a comma."""
    words = [word for word in interpretation.words if not word[0].isdigit()]
    is_shorter = 0 < len(words) < len(interpretation.words)
    interpretations = [Interpretation(words, interpretation.area_keys)] if is_shorter else []
    for word_count in range(1, min(len(words) - 1, MAX_TRAILING_AREA_WORD_COUNT) + 1):
        area_keys = ["".join(words[-word_count:]), *interpretation.area_keys]
        interpretations.append(Interpretation(words[:-word_count], area_keys))
    return interpretations


def match_loosely(interpretation: Interpretation, location: Location) -> list[Match]:
    """Match a query that begins no name. Typos come last, since they cost the most to look up."""
    matches: list[Match] = []
    readings = []
    for words, area_keys in list_looser_interpretations(interpretation):
        readings.append((words, Location.resolve(area_keys, location.map_position)))
        matches += match_name(*readings[-1])
        if has_score(matches, CONCLUSIVE_SCORE):
            return matches
    if typo_matches := match_typos(interpretation.words, location):
        return typo_matches + [(score - LOOSE_MATCH_PENALTY, place) for score, place in matches]
    return matches + [match for reading in readings for match in match_typos(*reading)]


def match_query(interpretation: Interpretation, position: Position | None) -> list[Match]:
    location = Location.resolve(interpretation.area_keys, position)
    matches = match_name(interpretation.words, location)
    if not matches:
        return match_loosely(interpretation, location)
    if has_score(matches, CONFIDENT_SCORE):
        return matches
    return matches + match_typos(interpretation.words, location)


def select_distinct(matches: list[Match], typed_name: str) -> list[Candidate]:
    """Return the best places, each once and with the name to show."""
    matches_by_place: defaultdict[tuple[Position, float], list[Match]] = defaultdict(list)
    for score, candidate in sorted(matches, key=lambda match: (-match[0], match[1].name)):
        matches_by_place[candidate.position, candidate.size].append((score, candidate))
    selected: list[Candidate] = []
    for place_matches in matches_by_place.values():
        candidate = place_matches[0][1]._replace(name=choose_name(place_matches, typed_name))
        if not any(is_duplicate(candidate, other) for other in selected):
            selected.append(candidate)
        if len(selected) == RESULT_COUNT:
            break
    return selected


def is_duplicate(first: Candidate, second: Candidate) -> bool:
    return (
        build_key(first.name) == build_key(second.name)
        and compute_distance_km(first.position, second.position) < DUPLICATE_DISTANCE_KM
    )


def describe_place(candidate: Candidate, language: Language) -> Place:
    area_name, country_code = candidate.admin1_name, candidate.country_code
    if candidate.is_district and (town := find_surrounding_town(candidate.position)):
        area_name, country_code = town.name, country_code or town.country_code
    country_name = load_country_names(language).get(country_code or "", "")
    return Place(
        name=candidate.name,
        region=", ".join(filter(None, (area_name, country_name))),
        country_code=country_code or None,
        lat=candidate.lat,
        lon=candidate.lon,
    )


def search_places(query: str, position: Position | None, language: Language) -> list[Place]:
    """Return the best places for query, preferring those near position."""
    parts = [part.strip() for part in query.split(",") if build_key(part)]
    if not parts:
        return []
    typed_name, *areas = parts
    area_keys = [build_key(area) for area in areas[:MAX_AREA_COUNT]]
    matches = match_query(Interpretation(build_word_keys(typed_name), area_keys), position)
    return [describe_place(place, language) for place in select_distinct(matches, typed_name)]
