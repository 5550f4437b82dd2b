"""Improves coarse routes by hill climbing, with ever more steps for ever fewer of them."""

import cmath
import math
import random
from collections.abc import Callable
from typing import NamedTuple

from runeline.matching.candidates import Candidate, Evaluator
from runeline.matching.graph import Walk
from runeline.matching.placement import Placement
from runeline.matching.preferences import create_weights
from runeline.matching.screening import CATEGORY_SHARES
from runeline.matching.selection import Category, add_distinct, is_in_category
from runeline.matching.tracing import LAP_START_COUNT, Tracer
from runeline.matching.walks import list_sections, splice_section

# Standard deviations of a step: offset as a fraction of the size, the others as logarithms.
OFFSET_SPREAD = 0.03
FACTOR_SPREAD = 0.03
WEIGHT_SPREAD = 0.8


class Round(NamedTuple):
    survivor_count: int
    step_count: int


def choose_survivors(candidates: list[Candidate], count: int) -> list[tuple[Candidate, Category]]:
    """Return about count distinct candidates: the best of each category, in its share."""
    ranked = sorted(candidates, key=lambda candidate: candidate.cost)
    chosen: list[Candidate] = []
    return [
        (candidate, category)
        for category, share in CATEGORY_SHARES.items()
        for candidate in add_distinct(chosen, ranked, category, round(count * share))
    ]


class Refiner:
    def __init__(
        self,
        tracer: Tracer,
        evaluator: Evaluator,
        target_m: float,
        check_cancelled: Callable[[], None],
    ) -> None:
        self._tracer = tracer
        self._evaluator = evaluator
        self._target_m = target_m
        self._check_cancelled = check_cancelled
        # A fixed seed makes the same request on the same data give the same routes.
        self._random = random.Random(0)
        # Every street route met on the way, since selection needs more than the best.
        self.candidates: list[Candidate] = []

    def refine_routes(
        self, coarse_routes: list[Candidate], incumbents: list[Candidate], rounds: tuple[Round, ...]
    ) -> list[Candidate]:
        """Return the survivors of the last round.

        The first round traces coarse_routes on the streets. The others climb from its results and
        from incumbents, the survivors of an earlier call.
        """
        survivors = list(incumbents)
        for coarse_route, _ in choose_survivors(coarse_routes, rounds[0].survivor_count):
            survivors += self._trace_coarse_route(coarse_route, rounds[0].step_count)
        for survivor_count, step_count in rounds[1:]:
            survivors = [
                self._climb_from(survivor, category, step_count)
                for survivor, category in choose_survivors(survivors, survivor_count)
            ]
        return survivors

    def _trace_coarse_route(self, coarse_route: Candidate, step_count: int) -> list[Candidate]:
        """Return the best of step_count street routes around coarse_route, if there is any."""
        traced: list[Candidate] = []
        for step in range(step_count):
            parent = min(traced, key=lambda candidate: candidate.cost, default=coarse_route)
            if candidate := self._trace_variant(parent, spread=1.0 if step else 0.0):
                traced.append(candidate)
        self.candidates += traced
        return sorted(traced, key=lambda candidate: candidate.cost)[:1]

    def _climb_from(self, best: Candidate, category: Category, step_count: int) -> Candidate:
        """Trace variants of best, and take over each of their sections that improves it.

        A variant differs in many places at once and is rarely better as a whole.
        """
        tried_sections: set[bytes] = set()
        for _ in range(step_count):
            variant = self._trace_variant(best, spread=1.0)
            if variant is None:
                continue
            self.candidates.append(variant)
            if variant.cost < best.cost and is_in_category(variant, category):
                best, variant = variant, best
            for section in list_sections(best.walk, variant.walk, self._tracer.street_node_count):
                if section.nodes.tobytes() in tried_sections:
                    continue
                tried_sections.add(section.nodes.tobytes())
                candidate = self._evaluate_walk(splice_section(best.walk, section), best.cost)
                if candidate and is_in_category(candidate, category):
                    self.candidates.append(candidate)
                    best = candidate
        return best

    def _trace_variant(self, parent: Candidate, spread: float) -> Candidate | None:
        """Route again where parent lies, pulled towards the target distance and perturbed."""
        self._check_cancelled()
        gauss, lognormal = self._random.gauss, self._random.lognormvariate
        factor, offset = parent.similarity.placement
        factor *= (self._target_m / parent.length_m) ** (self._random.random() * spread)
        factor *= cmath.exp(complex(gauss(), gauss()) * FACTOR_SPREAD * spread)
        offset += factor * complex(gauss(), gauss()) * OFFSET_SPREAD * spread
        weights = create_weights(
            parent.similarity.distortion, lambda: lognormal(0, WEIGHT_SPREAD * spread)
        )
        lap_start = self._random.randrange(LAP_START_COUNT)
        walk = self._tracer.trace_streets(Placement(factor, offset), weights, lap_start)
        return self._evaluate_walk(walk, math.inf)

    def _evaluate_walk(self, walk: Walk | None, max_cost: float) -> Candidate | None:
        if walk is None or len(walk.nodes) == 0:
            return None
        return self._evaluator.evaluate_walk(walk, max_cost)
