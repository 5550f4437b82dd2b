"""Routes many placements roughly, then spends ever more steps on ever fewer of them."""

import cmath
import random
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np

from runeline.matching.candidates import Candidate, Judge, compute_tilt
from runeline.matching.graph import Graph
from runeline.matching.placement import Placement, RankedPlacements
from runeline.matching.routing import Weights
from runeline.matching.selection import (
    NEAR_START_DISTANCE_M,
    UPRIGHT_TILT_DEGREES,
    Niche,
    add_distinct,
    is_in_niche,
)
from runeline.matching.template import Template
from runeline.matching.thinning import ThinnedGraph
from runeline.matching.tracing import LAP_START_COUNT, Tracer

NICHE_SHARES = {Niche.ANY: 0.7, Niche.NEAR: 0.15, Niche.UPRIGHT: 0.15}
WEIGHTS = Weights()
OFFSET_SPREAD = 0.02
FACTOR_SPREAD = 0.025
LENGTH_WEIGHT_SPREAD = 0.005
HOPELESS_DISTORTION = 11.0
STREET_BEAM = 0.02


@dataclass(frozen=True)
class Effort:
    placement_count: int
    # For each round, how many candidates go on and how many steps each gets.
    rounds: tuple[tuple[int, int], ...]


class Refiner:
    def __init__(
        self,
        streets: Graph,
        thinned: ThinnedGraph,
        template: Template,
        target_m: float,
        check_cancelled: Callable[[], None],
    ) -> None:
        self._streets = streets
        self._thinned_graph = thinned.graph
        self._template = template
        self._target_m = target_m
        self._check_cancelled = check_cancelled
        self._tracer = Tracer(streets, thinned, template)
        self._judge = Judge(template, target_m)
        # A fixed seed makes the same request on the same data give the same routes.
        self._random = random.Random(0)
        self.candidates: list[Candidate] = []

    def sketch_placements(self, placements: RankedPlacements, count: int) -> list[Candidate]:
        """Route the best placements of each niche on the thinned graph."""
        tilts = compute_tilt(np.angle(placements.factors), self._template)
        masks = {
            Niche.ANY: np.ones(len(placements.factors), np.bool_),
            Niche.NEAR: placements.start_distances_m <= NEAR_START_DISTANCE_M,
            Niche.UPRIGHT: np.abs(tilts) <= UPRIGHT_TILT_DEGREES,
        }
        is_unused = masks[Niche.ANY].copy()
        sketches = []
        for niche, share in NICHE_SHARES.items():
            for index in np.flatnonzero(masks[niche] & is_unused)[: round(count * share)].tolist():
                self._check_cancelled()
                is_unused[index] = False
                placement = Placement(placements.factors[index], placements.offsets[index])
                if walk := self._tracer.trace_thinned(placement, WEIGHTS, index):
                    sketches.append(self._judge.judge_walk(self._thinned_graph, walk))
        return sketches

    def refine_candidates(self, sketches: list[Candidate], effort: Effort) -> None:
        survivors = sketches
        for round_index, (survivor_count, step_count) in enumerate(effort.rounds):
            ranked = sorted(
                (item for item in survivors if item.similarity.distortion < HOPELESS_DISTORTION),
                key=lambda item: item.cost,
            )
            chosen: list[Candidate] = []
            survivors = []
            for niche, share in NICHE_SHARES.items():
                members = (item for item in ranked if is_in_niche(item, niche))
                for parent in add_distinct(chosen, members, round(survivor_count * share)):
                    if best := self._climb(parent, round_index == 0, niche, step_count):
                        survivors.append(best)

    def _climb(
        self, parent: Candidate, is_sketch: bool, niche: Niche, step_count: int
    ) -> Candidate | None:
        best = None if is_sketch else parent
        for _ in range(step_count):
            self._check_cancelled()
            candidate = self._mutate(best or parent, 1.0 if best else 0.0)
            if candidate is None:
                continue
            self.candidates.append(candidate)
            if best is None or (candidate.cost < best.cost and is_in_niche(candidate, niche)):
                best = candidate
        return best

    def _mutate(self, parent: Candidate, spread: float) -> Candidate | None:
        """Route again from the parent's fit, pulled towards the target distance and perturbed."""
        gauss = self._random.gauss
        factor, offset = parent.similarity.placement
        length_ratio = self._target_m / parent.length_m
        factor *= length_ratio ** (self._random.random() * spread)
        factor *= cmath.exp(complex(gauss(0, FACTOR_SPREAD), gauss(0, FACTOR_SPREAD)) * spread)
        offset += factor * complex(gauss(0, OFFSET_SPREAD), gauss(0, OFFSET_SPREAD)) * spread
        placement = Placement(factor, offset)
        weights = WEIGHTS
        lap_start = self._random.randrange(LAP_START_COUNT)
        thinned_walk = self._tracer.trace_thinned(placement, weights, lap_start)
        walk = thinned_walk and self._tracer.trace_streets(thinned_walk, placement, weights._replace(beam_count=400, beam_cost=STREET_BEAM), lap_start)
        return walk and self._judge.judge_walk(self._streets, walk)
