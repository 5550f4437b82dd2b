"""Chooses candidates that are good and that differ in ways that matter."""

from collections.abc import Callable, Iterable
from enum import Enum, auto

from runeline.matching.candidates import SAMPLE_COUNT, Candidate
from runeline.matching.polylines import mark_close_samples

MAX_SUGGESTION_COUNT = 6
NEAR_START_DISTANCE_M = 300.0
UPRIGHT_TILT_DEGREES = 20.0
# Routes differ when at most this fraction of each runs within about OVERLAP_DISTANCE_M of the other.
MAX_OVERLAP = 0.55
OVERLAP_DISTANCE_M = 20.0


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
    first_placement, second_placement = first.similarity.placement, second.similarity.placement
    if abs(first_placement.offset - second_placement.offset) > 0.5 * abs(first_placement.factor):
        return False
    return max(measure_overlap(first, second), measure_overlap(second, first)) > MAX_OVERLAP


def measure_overlap(candidate: Candidate, other: Candidate) -> float:
    spacing_m = other.length_m / (SAMPLE_COUNT - 1)
    tolerance_m = OVERLAP_DISTANCE_M + spacing_m / 2
    is_close = mark_close_samples(candidate.samples, other.samples, tolerance_m, 0)
    return int(is_close.sum()) / SAMPLE_COUNT


def add_distinct(
    chosen: list[Candidate],
    ranked: Iterable[Candidate],
    count: int,
    is_eligible: Callable[[Candidate], bool] = lambda _: True,
) -> list[Candidate]:
    """Append up to count eligible candidates that duplicate none of chosen, and return them."""
    first_index = len(chosen)
    for candidate in ranked:
        if len(chosen) - first_index >= count:
            break
        if is_eligible(candidate) and not any(is_duplicate(candidate, other) for other in chosen):
            chosen.append(candidate)
    return chosen[first_index:]


def select_suggestions(candidates: list[Candidate]) -> list[Candidate]:
    """Return the best route, a near and an upright one, then the next best, by score."""
    ranked = sorted((item for item in candidates if item.is_valid), key=lambda item: item.cost)
    hits = [candidate for candidate in ranked if candidate.is_hit]
    if hits:
        # The score ignores distance and distortion, so a lesser route could otherwise lead.
        top_score = hits[0].similarity.score
        ranked = hits + [
            item for item in ranked if not item.is_hit and item.similarity.score < top_score
        ]
    chosen: list[Candidate] = []
    for niche in Niche:
        if not any(is_in_niche(candidate, niche) for candidate in chosen):
            add_distinct(chosen, (item for item in ranked if is_in_niche(item, niche)), 1)
    add_distinct(chosen, ranked, MAX_SUGGESTION_COUNT - len(chosen))
    return sorted(chosen, key=lambda candidate: -candidate.similarity.score)
