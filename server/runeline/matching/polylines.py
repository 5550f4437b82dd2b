"""Resampling of polylines, and where they run close to each other."""

import math

import numpy as np
import shapely

from runeline.arrays import BoolArray, PointArray
from runeline.matching.kernels import compile_kernel, square_norm


def is_simple_polyline(polyline: PointArray) -> bool:
    """Return whether polyline neither touches nor crosses itself, except to close."""
    return bool(shapely.is_simple(shapely.linestrings(polyline.real, polyline.imag)))


@compile_kernel
def measure_length(polyline: PointArray) -> float:
    length = 0.0
    for index in range(1, len(polyline)):
        length += math.sqrt(square_norm(polyline[index] - polyline[index - 1]))
    return length


@compile_kernel
def resample_polyline(
    polyline: PointArray, count: int, is_closed: bool, start_fraction: float
) -> PointArray:
    """Return count points at equal arc length.

    Those of a closed polyline begin at start_fraction of its length and do not repeat the first.
    """
    spacing = measure_length(polyline) / (count if is_closed else count - 1)
    start_index = int(start_fraction * count)
    samples = np.full(count, polyline[-1])
    sample_index = 0
    travelled = (start_index - start_fraction * count) * spacing
    for index in range(1, len(polyline)):
        vector = polyline[index] - polyline[index - 1]
        length = math.sqrt(square_norm(vector))
        while sample_index < count and sample_index * spacing < travelled + length:
            fraction = (sample_index * spacing - travelled) / length
            samples[sample_index - start_index] = polyline[index - 1] + vector * fraction
            sample_index += 1
        travelled += length
    return samples


@compile_kernel
def compute_tangents(samples: PointArray, is_closed: bool) -> PointArray:
    """Return the unit direction from each sample's predecessor to its successor."""
    count = len(samples)
    tangents = np.empty_like(samples)
    for index in range(count):
        before = index - 1 if is_closed else max(index - 1, 0)
        after = (index + 1) % count if is_closed else min(index + 1, count - 1)
        chord = samples[after] - samples[before]
        tangents[index] = chord * (1 / math.sqrt(square_norm(chord) + 1e-18))
    return tangents


@compile_kernel
def mark_close_samples(
    samples: PointArray, others: PointArray, tolerance: float, min_index_gap: int
) -> BoolArray:
    """Mark the samples that are within tolerance of one of others.

    Pairs whose indices differ by less than min_index_gap, counted round the ring, are ignored,
    so that a polyline can be compared with itself.
    """
    # Separate real arrays, holding two laps, let the inner loop use vector instructions.
    laps = np.concatenate((others, others))
    lap_x, lap_y = laps.real.astype(np.float32), laps.imag.astype(np.float32)
    squared_tolerance = np.float32(tolerance * tolerance)
    pair_count = min(len(others), len(others) - 2 * min_index_gap + 1)
    is_close = np.zeros(len(samples), np.bool_)
    for index, sample in enumerate(samples):
        first = (index + min_index_gap) % len(others)
        other_x, other_y = lap_x[first:], lap_y[first:]
        x, y = np.float32(sample.real), np.float32(sample.imag)
        is_found = False
        for pair in range(pair_count):
            gap_x, gap_y = other_x[pair] - x, other_y[pair] - y
            is_found |= gap_x * gap_x + gap_y * gap_y < squared_tolerance
        is_close[index] = is_found
    return is_close


@compile_kernel
def count_longest_run(flags: BoolArray) -> int:
    """Return the length of the longest run of true values in a ring."""
    longest_count = run_count = 0
    for index in range(-len(flags), len(flags)):
        run_count = run_count + 1 if flags[index] else 0
        longest_count = max(longest_count, run_count)
    return min(longest_count, len(flags))
