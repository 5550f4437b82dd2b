"""The Numba settings of every compiled function, and two vector operations that they share.

Numba invalidates its cache file by file, so a kernel uses no constant or kernel of another
module, except the two below. Python code joins the stages.
"""

from collections.abc import Callable
from typing import TypeVar, cast

from numba import njit

Function = TypeVar("Function", bound=Callable[..., object])


def compile_kernel(function: Function) -> Function:
    """Compile on first use, cache on disk, and release the GIL while running."""
    fast_math_flags = {"reassoc", "contract", "arcp", "nsz"}
    options = njit(cache=True, nogil=True, fastmath=fast_math_flags, error_model="numpy")
    return cast(Function, options(function))


@compile_kernel
def compute_dot(first: complex, second: complex) -> float:
    return first.real * second.real + first.imag * second.imag


@compile_kernel
def square_norm(vector: complex) -> float:
    return vector.real * vector.real + vector.imag * vector.imag
