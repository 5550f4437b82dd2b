"""Improves sketches by hill climbing, with ever more steps for ever fewer of them."""

import cmath
import math
import random
from collections.abc import Callable
from typing import NamedTuple

from runeline.matching.candidates import Candidate, Judge
from runeline.matching.graph import Walk
from runeline.matching.placement import Placement
from runeline.matching.preferences import create_weights
from runeline.matching.selection import Niche, add_distinct, is_in_niche
from runeline.matching.sketching import NICHE_SHARES
from runeline.matching.tracing import LAP_START_COUNT, Tracer
from runeline.matching.walks import list_sections, splice_section

# Standard deviations of a step: offset as a fraction of the size, the others as logarithms.
OFFSET_SPREAD = 0.03
FACTOR_SPREAD = 0.03
WEIGHT_SPREAD = 0.8


class Round(NamedTuple):
    survivor_count: int
    step_count: int


class Refiner:
    def __init__(
        self, tracer: Tracer, judge: Judge, target_m: float, check_cancelled: Callable[[], None]
    ) -> None:
        self._tracer = tracer
        self._judge = judge
        self._target_m = target_m
        self._check_cancelled = check_cancelled
        # A fixed seed makes the same request on the same data give the same routes.
        self._random = random.Random(0)

    def refine_sketches(
        self, sketches: list[Candidate], rounds: tuple[Round, ...]
    ) -> list[Candidate]:
        """Return every street route met on the way, since selection needs more than the best."""
        found: list[Candidate] = []
        survivors = sketches
        for round_index, (survivor_count, step_count) in enumerate(rounds):
            ranked = sorted(survivors, key=lambda candidate: candidate.cost)
            chosen: list[Candidate] = []
            survivors = []
            for niche, share in NICHE_SHARES.items():
                for parent in add_distinct(chosen, ranked, niche, round(survivor_count * share)):
                    if round_index == 0:
                        survivors += self._trace_sketch(parent, step_count, found)
                    else:
                        survivors.append(self._climb_from(parent, niche, step_count, found))
        return found

    def _trace_sketch(
        self, sketch: Candidate, step_count: int, found: list[Candidate]
    ) -> list[Candidate]:
        """Return the best of step_count street routes around sketch, if there is any."""
        traced: list[Candidate] = []
        for step in range(step_count):
            parent = min(traced, key=lambda candidate: candidate.cost, default=sketch)
            if candidate := self._trace_variant(parent, spread=1.0 if step else 0.0):
                traced.append(candidate)
        found += traced
        return sorted(traced, key=lambda candidate: candidate.cost)[:1]

    def _climb_from(
        self, best: Candidate, niche: Niche, step_count: int, found: list[Candidate]
    ) -> Candidate:
        """Trace variants of best, and take over each of their sections that improves it.

        A variant differs in many places at once and is rarely better as a whole.
        """
        tried_sections: set[bytes] = set()
        for _ in range(step_count):
            donor = self._trace_variant(best, spread=1.0)
            if donor is None:
                continue
            found.append(donor)
            if donor.cost < best.cost and is_in_niche(donor, niche):
                best, donor = donor, best
            for section in list_sections(best.walk, donor.walk, self._tracer.street_node_count):
                if section.nodes.tobytes() in tried_sections:
                    continue
                tried_sections.add(section.nodes.tobytes())
                candidate = self._judge_walk(splice_section(best.walk, section), best.cost)
                if candidate and is_in_niche(candidate, niche):
                    found.append(candidate)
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
        return self._judge_walk(walk, math.inf)

    def _judge_walk(self, walk: Walk | None, max_cost: float) -> Candidate | None:
        return self._judge.judge_walk(walk, max_cost) if walk and len(walk.nodes) else None
