"""What the router prefers. Whether a way is permitted at all is decided in path_data."""

from collections.abc import Callable

import numpy as np

from runeline.matching.network import SegmentFlag
from runeline.matching.routing import Weights

# Added distortion, as a fraction, of a route that ran wholly on such ways. A direction error of
# 10 degrees costs about 0.01, so these decide only between lines that are otherwise about equal.
FLAG_COSTS = {
    SegmentFlag.STEPS: 0.06,
    SegmentFlag.TUNNEL: 0.05,
    SegmentFlag.CROSSING: 0.02,
    SegmentFlag.USE_SIDEPATH: 0.01,
    SegmentFlag.MAIN_ROAD: 0.005,
}

# The cost of each combination of flags.
WAY_COSTS = np.array(
    [sum(cost for flag, cost in FLAG_COSTS.items() if flags & flag) for flags in range(256)], float
)

# The router's weights where routes have about REFERENCE_DISTORTION.
WEIGHTS = Weights(
    route_miss=15.0,
    outline_miss=15.0,
    sideways=0.03,
    no_progress=0.04,
    turn=0.0005,
    beam=0.024,
    max_mean_cost=0.25,
)
REFERENCE_DISTORTION = 6.0


def create_weights(
    expected_distortion: float, sample_ratio: Callable[[], float] = lambda: 1.0
) -> Weights:
    """Return the weights, with a beam and a cost limit that widen where streets are sparse.

    sample_ratio returns a factor for each of the four main weights, to vary the route.
    """
    cost_ratio = max(0.3, (expected_distortion / REFERENCE_DISTORTION) ** 2)
    return WEIGHTS._replace(
        sideways=WEIGHTS.sideways * sample_ratio(),
        no_progress=WEIGHTS.no_progress * sample_ratio(),
        route_miss=WEIGHTS.route_miss * sample_ratio(),
        outline_miss=WEIGHTS.outline_miss * sample_ratio(),
        beam=WEIGHTS.beam * cost_ratio,
        max_mean_cost=WEIGHTS.max_mean_cost * cost_ratio,
    )
