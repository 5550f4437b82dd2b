"""Scores candidates. One point is worth ten times the population, or a tenth of the distance."""

import math
from itertools import accumulate

from runeline.places.candidates import EXACT_MATCH_SCORE, Candidate
from runeline.places.grid import Position, compute_distance_km
from runeline.places.models import NameKind
from runeline.places.normalization import UMLAUT, build_key, build_word_keys

WHOLE_WORD_SHARE = 0.7
PREFIX_MATCH_SCORE = 1.2
TYPO_PENALTY = 3.0
KIND_PENALTIES: dict[int, float] = {
    NameKind.PRIMARY: 0.0,
    NameKind.INNER_WORD: 1.5,
    NameKind.ALTERNATE: 0.5,
    NameKind.CODE: 2.0,
}
# A large city has names in dozens of languages, and some begin with almost any two letters.
PARTIAL_ALTERNATE_PENALTY = 2.5
# Nearness is worth this at the position itself, and nothing from 1,000 km.
MAX_NEARNESS_SCORE = 3.0


def score_match(candidate: Candidate, key: str) -> float:
    """Score the size of a candidate whose key begins with key, and how well its name matches."""
    coverage = len(key) / len(candidate.key)
    # Two or three Latin letters are usually the beginning of a longer name.
    exact_score = min(EXACT_MATCH_SCORE, len(key.encode()) - 1)
    if coverage == 1:
        match_score = exact_score
    elif key in accumulate(build_word_keys(candidate.name)):
        match_score = exact_score * WHOLE_WORD_SHARE
    else:
        match_score = PREFIX_MATCH_SCORE * coverage
    if candidate.kind >= NameKind.ALTERNATE:
        match_score -= PARTIAL_ALTERNATE_PENALTY * (1 - coverage)
    return candidate.size + match_score - KIND_PENALTIES[candidate.kind]


def score_typo_match(candidate: Candidate, typo_keys: set[str]) -> float:
    longest_key = max((key for key in accumulate(candidate.key) if key in typo_keys), key=len)
    # Among dozens of foreign spellings, one is often a single edit away by chance.
    return score_match(candidate, longest_key) - TYPO_PENALTY - KIND_PENALTIES[candidate.kind]


def score_nearness(candidate: Candidate, position: Position | None) -> float:
    if position is None:
        return 0
    distance_km = compute_distance_km(candidate.position, position)
    return max(0, MAX_NEARNESS_SCORE - math.log10(1 + distance_km))


def choose_name(scored_names: list[tuple[float, Candidate]], typed_name: str) -> str:
    """Return the name to show for a place that matched by several of its names."""
    typed_key = build_key(typed_name)

    def rate_name(scored_name: tuple[float, Candidate]) -> tuple[float, ...]:
        score, candidate = scored_name
        name = candidate.name
        return (
            candidate.kind == NameKind.PRIMARY and candidate.key.startswith(typed_key),
            not typed_name.isascii() and name.casefold().startswith(typed_name.casefold()),
            score,
            # Among spellings of one key, umlauts mark the local one and other accents a foreign.
            bool(UMLAUT.search(name)),
            name.isascii(),
        )

    return max(scored_names, key=rate_name)[1].name
