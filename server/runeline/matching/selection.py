"""Chooses candidates that are good and that differ in ways that matter."""

from collections.abc import Callable, Iterable
from enum import Enum, auto
from functools import partial

from runeline.matching.candidates import SAMPLE_COUNT, Candidate, Evaluator
from runeline.matching.polylines import mark_close_samples

MAX_SUGGESTION_COUNT = 6
NEAR_START_DISTANCE_M = 300.0
UPRIGHT_TILT_DEGREES = 20.0
# Two routes differ when at most this fraction of each runs along the other.
MAX_OVERLAP = 0.55
OVERLAP_DISTANCE_M = 20.0
# Drawings whose centres lie farther apart than this fraction of their size always differ.
MAX_DUPLICATE_OFFSET = 0.5


class Category(Enum):
    """Kinds of route that each keep a share of the search effort and of the suggestions."""

    ANY = auto()
    NEAR = auto()
    UPRIGHT = auto()


def is_in_category(candidate: Candidate, category: Category) -> bool:
    if category is Category.NEAR:
        return candidate.start_distance_m <= NEAR_START_DISTANCE_M
    if category is Category.UPRIGHT:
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
    chosen: list[Candidate],
    ranked: Iterable[Candidate],
    category: Category,
    count: int,
    is_acceptable: Callable[[Candidate], bool] = lambda _: True,
) -> list[Candidate]:
    """Append up to count candidates of category that duplicate none of chosen, and return them.

    is_acceptable is checked last, so it may be slow.
    """
    first_index = len(chosen)
    for candidate in ranked:
        if len(chosen) - first_index >= count:
            break
        if (
            is_in_category(candidate, category)
            and not any(is_duplicate(candidate, other) for other in reversed(chosen))
            and is_acceptable(candidate)
        ):
            chosen.append(candidate)
    return chosen[first_index:]


def select_suggestions(candidates: list[Candidate], evaluator: Evaluator) -> list[Candidate]:
    """Return the best route, a near and an upright one, and the next best, sorted by score."""
    valid = (candidate for candidate in candidates if candidate.is_valid)
    ranked = sorted(valid, key=lambda candidate: (not candidate.is_hit, candidate.cost))
    chosen: list[Candidate] = []
    add_routes = partial(add_distinct, chosen, is_acceptable=evaluator.is_presentable)
    if not add_routes(ranked, Category.ANY, 1):
        return []
    # The score ignores distance and distortion, so a lesser route that outscores the best would
    # lead the list. Only a hit may, and only to fill a category.
    lower_scored = [item for item in ranked if item.similarity.score <= chosen[0].similarity.score]
    for category in (Category.NEAR, Category.UPRIGHT):
        for pool in (lower_scored, (item for item in ranked if item.is_hit)):
            if not any(is_in_category(candidate, category) for candidate in chosen):
                add_routes(pool, category, 1)
    add_routes(lower_scored, Category.ANY, MAX_SUGGESTION_COUNT - len(chosen))
    return sorted(chosen, key=lambda candidate: -candidate.similarity.score)
