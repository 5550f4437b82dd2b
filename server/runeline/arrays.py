"""Names for the NumPy array types that the geometry code passes around."""

import numpy as np
from numpy.typing import NDArray

BoolArray = NDArray[np.bool_]
ByteArray = NDArray[np.uint8]
IndexArray = NDArray[np.int32]
FloatArray = NDArray[np.float64]
# Planar points as x + iy, with x to the east (or right) and y to the north (or up).
PointArray = NDArray[np.complex128]
