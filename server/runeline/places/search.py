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
LOOSE_INTERPRETATION_PENALTY = 6.0
# A typo is considered unless a match is as good as the exact name of a distant town of 30,000.
CONFIDENT_SCORE = 7.5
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


def match_interpretation(
    interpretation: Interpretation, position: Position | None, allows_typos: bool
) -> list[Match]:
    words, area_keys = interpretation
    location = Location.resolve(area_keys, position)
    matches = match_name(words, location)
    if allows_typos and all(score < CONFIDENT_SCORE for score, _ in matches):
        matches += match_typos(words, location)
    return matches


def list_looser_interpretations(interpretation: Interpretation) -> list[Interpretation]:
    """Leave out house numbers and postcodes, or read the last words as an area without a comma."""
    words = [word for word in interpretation.words if not word[0].isdigit()]
    is_shorter = 0 < len(words) < len(interpretation.words)
    interpretations = [Interpretation(words, interpretation.area_keys)] if is_shorter else []
    for word_count in range(1, min(len(words) - 1, MAX_TRAILING_AREA_WORD_COUNT) + 1):
        area_keys = ["".join(words[-word_count:]), *interpretation.area_keys]
        interpretations.append(Interpretation(words[:-word_count], area_keys))
    return interpretations


def match_query(interpretation: Interpretation, position: Position | None) -> list[Match]:
    matches = match_interpretation(interpretation, position, allows_typos=True)
    keys = tuple(list_synonym_keys(interpretation.words))
    if any(candidate.key.startswith(keys) for _, candidate in matches):
        return matches
    for looser_interpretation in list_looser_interpretations(interpretation):
        looser_matches = match_interpretation(looser_interpretation, position, not matches)
        matches += [
            (score - LOOSE_INTERPRETATION_PENALTY, candidate) for score, candidate in looser_matches
        ]
    return matches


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
