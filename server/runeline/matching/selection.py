"""Chooses candidates that are good and that differ in ways that matter."""

from collections.abc import Iterable
from enum import Enum, auto

from runeline.matching.candidates import SAMPLE_COUNT, Candidate
from runeline.matching.polylines import mark_close_samples

MAX_SUGGESTION_COUNT = 6
NEAR_START_DISTANCE_M = 300.0
UPRIGHT_TILT_DEGREES = 20.0
# Two routes differ when at most this fraction of each runs along the other.
MAX_OVERLAP = 0.55
OVERLAP_DISTANCE_M = 20.0
# Drawings whose centres lie farther apart than this fraction of their size always differ.
MAX_DUPLICATE_OFFSET = 0.5


class Niche(Enum):
    """Kinds of route that each keep a share of the search effort and of the suggestions."""

    ANY = auto()
    NEAR = auto()
    UPRIGHT = auto()


def is_in_niche(candidate: Candidate, niche: Niche) -> bool:
    if niche is Niche.NEAR:
        return candidate.start_distance_m <= NEAR_START_DISTANCE_M
    if niche is Niche.UPRIGHT:
        return abs(candidate.tilt_degrees) <= UPRIGHT_TILT_DEGREES
    return True


def is_duplicate(first: Candidate, second: Candidate) -> bool:
    factor, offset = first.similarity.placement
    if abs(second.similarity.placement.offset - offset) > MAX_DUPLICATE_OFFSET * abs(factor):
        return False
    overlaps = (measure_overlap(*pair) for pair in ((first, second), (second, first)))
    return any(overlap > MAX_OVERLAP for overlap in overlaps)


def measure_overlap(candidate: Candidate, other: Candidate) -> float:
    """Return at least the fraction of candidate that runs within OVERLAP_DISTANCE_M of other."""
    tolerance_m = OVERLAP_DISTANCE_M + other.length_m / (SAMPLE_COUNT - 1) / 2
    is_close = mark_close_samples(candidate.samples, other.samples, tolerance_m, 0)
    return int(is_close.sum()) / SAMPLE_COUNT


def add_distinct(
    chosen: list[Candidate], ranked: Iterable[Candidate], niche: Niche, count: int
) -> list[Candidate]:
    """Append up to count candidates of niche that duplicate none of chosen, and return them."""
    first_index = len(chosen)
    for candidate in ranked:
        if len(chosen) - first_index >= count:
            break
        if is_in_niche(candidate, niche) and not any(
            is_duplicate(candidate, other) for other in reversed(chosen)
        ):
            chosen.append(candidate)
    return chosen[first_index:]


def select_suggestions(candidates: list[Candidate]) -> list[Candidate]:
    """Return the best route, a near and an upright one, and the next best, sorted by score."""
    valid = (candidate for candidate in candidates if candidate.is_valid)
    ranked = sorted(valid, key=lambda candidate: (not candidate.is_hit, candidate.cost))
    if not ranked:
        return []
    # The score ignores distance and distortion, so a lesser route that outscores the best would
    # lead the list. Only a hit may, and only to fill a niche.
    best = ranked[0]
    followers = [item for item in ranked if item.similarity.score <= best.similarity.score]
    chosen = [best]
    for niche in (Niche.NEAR, Niche.UPRIGHT):
        for pool in (followers, (item for item in ranked if item.is_hit)):
            if not any(is_in_niche(candidate, niche) for candidate in chosen):
                add_distinct(chosen, pool, niche, 1)
    add_distinct(chosen, followers, Niche.ANY, MAX_SUGGESTION_COUNT - len(chosen))
    return sorted(chosen, key=lambda candidate: -candidate.similarity.score)
