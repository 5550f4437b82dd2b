"""Routes the best placements roughly, on the thinned graph, to see which deserve refinement."""

from collections.abc import Callable

import numpy as np

from runeline.matching.candidates import MAX_DISTORTION, Candidate, Judge
from runeline.matching.placement import Placement, RankedPlacements
from runeline.matching.preferences import create_weights
from runeline.matching.selection import NEAR_START_DISTANCE_M, UPRIGHT_TILT_DEGREES, Niche
from runeline.matching.template import Template, compute_tilt
from runeline.matching.tracing import Tracer

NICHE_SHARES = {Niche.ANY: 0.6, Niche.NEAR: 0.2, Niche.UPRIGHT: 0.2}
# Refinement takes about this much distortion off a sketch at most.
MAX_REFINEMENT_GAIN = 2.5


class Sketcher:
    """Works through the ranked placements; each call continues where the last one stopped."""

    def __init__(
        self, tracer: Tracer, judge: Judge, template: Template, placements: RankedPlacements
    ) -> None:
        self._tracer = tracer
        self._judge = judge
        self._placements = placements
        self._is_unused = np.ones(len(placements.factors), np.bool_)
        tilts = compute_tilt(np.angle(placements.factors), template)
        self._niche_masks = {
            Niche.ANY: self._is_unused.copy(),
            Niche.NEAR: placements.start_distances_m <= NEAR_START_DISTANCE_M,
            Niche.UPRIGHT: np.abs(tilts) <= UPRIGHT_TILT_DEGREES,
        }

    def sketch_placements(self, count: int, check_cancelled: Callable[[], None]) -> list[Candidate]:
        factors, offsets, _ = self._placements
        sketches = []
        for niche, share in NICHE_SHARES.items():
            indices = np.flatnonzero(self._niche_masks[niche] & self._is_unused)
            indices = indices[: round(count * share)]
            self._is_unused[indices] = False
            # The better the niche's best sketch, the sooner the router gives up on the others.
            best_distortion = MAX_DISTORTION
            for index in indices.tolist():
                check_cancelled()
                placement = Placement(complex(factors[index]), complex(offsets[index]))
                walk = self._tracer.trace_thinned(placement, create_weights(best_distortion), index)
                sketch = walk and self._judge.judge_walk(walk)
                if sketch and sketch.similarity.distortion < MAX_DISTORTION + MAX_REFINEMENT_GAIN:
                    sketches.append(sketch)
                    best_distortion = min(best_distortion, sketch.similarity.distortion)
        return sketches
