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


def sketch_placements(
    placements: RankedPlacements,
    count: int,
    tracer: Tracer,
    judge: Judge,
    template: Template,
    check_cancelled: Callable[[], None],
) -> list[Candidate]:
    """Route count placements, the best of each niche, and return the promising results."""
    factors, offsets, start_distances_m = placements
    is_unused = np.ones(len(factors), np.bool_)
    niche_masks = {
        Niche.ANY: is_unused.copy(),
        Niche.NEAR: start_distances_m <= NEAR_START_DISTANCE_M,
        Niche.UPRIGHT: np.abs(compute_tilt(np.angle(factors), template)) <= UPRIGHT_TILT_DEGREES,
    }
    sketches = []
    for niche, share in NICHE_SHARES.items():
        indices = np.flatnonzero(niche_masks[niche] & is_unused)[: round(count * share)]
        is_unused[indices] = False
        # The better the niche's best sketch, the sooner the router gives up on the others.
        best_distortion = MAX_DISTORTION
        for index in indices.tolist():
            check_cancelled()
            placement = Placement(complex(factors[index]), complex(offsets[index]))
            walk = tracer.trace_thinned(placement, create_weights(best_distortion), index)
            sketch = walk and judge.judge_walk(walk)
            if sketch and sketch.similarity.distortion < MAX_DISTORTION + MAX_REFINEMENT_GAIN:
                sketches.append(sketch)
                best_distortion = min(best_distortion, sketch.similarity.distortion)
    return sketches
