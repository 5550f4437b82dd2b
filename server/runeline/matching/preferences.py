"""What a runner would rather avoid. Whether a way is permitted is decided in path_data."""

import numpy as np

from runeline.matching.network import SegmentFlag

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
