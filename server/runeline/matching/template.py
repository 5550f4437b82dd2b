"""What the stages need to know about an outline, computed once for each search."""

from dataclasses import dataclass
from typing import NamedTuple, TypeVar

import numpy as np

from runeline.arrays import BoolArray, FloatArray, IndexArray, PointArray
from runeline.matching.extent import is_closed_outline
from runeline.matching.polylines import (
    compute_tangents,
    count_longest_run,
    is_simple_polyline,
    mark_close_samples,
    measure_length,
    resample_polyline,
)

# Lengths here are in units of the outline's longer side.
SAMPLE_SPACING = 0.03
CORNER_WEIGHT = 4.0
# Two parts of a drawing that come this close are meant to meet.
CONTACT_WIDTH = 0.025
# A route may have no loop up to this length, unless the outline has a loop or a stem there.
MAX_SMALL_LOOP_LENGTH = 0.5
MIN_DRAWN_LOOP_LENGTH = 0.24
MAX_SKIPPED_LENGTH = 0.4
# An arc is a corner that can be cut when its chord is shorter than this fraction of it.
MAX_CORNER_CHORD_RATIO = 0.8
MAX_SYMMETRY_ORDER = 5
SYMMETRY_TOLERANCE = 0.01
# The leaf, the most intricate preset, is 4 long and turns through 6 full circles.
MAX_OUTLINE_LENGTH = 10.0
MAX_FULL_TURN_COUNT = 11

Angle = TypeVar("Angle", float, FloatArray)


class Guide(NamedTuple):
    """The outline at equal arc length, as the router follows it."""

    points: PointArray
    tangents: PointArray
    # How much it costs to miss each point: corners define a shape, so they weigh more.
    weights: FloatArray
    # True on the outline's own stems and small loops, where a route may turn back or loop.
    is_looped: BoolArray
    # How many points ahead of each a route can rejoin the outline by cutting a corner.
    skip_counts: IndexArray
    spacing: float
    # MAX_SMALL_LOOP_LENGTH in points.
    loop_gap: int


@dataclass(frozen=True)
class Template:
    # Centred on the mean of the guide's points.
    outline: PointArray
    is_closed: bool
    # False if the outline crosses itself, or comes within the contact width of itself.
    is_simple: bool
    guide: Guide
    # The number of rotations that map the outline onto itself.
    symmetry_order: int
    # The longest stretch on which the outline runs along itself, as a fraction of its length.
    retrace_fraction: float


def is_scribble(outline: PointArray) -> bool:
    """Return whether outline is too long or too winding for streets to draw it recognisably."""
    vectors = np.diff(outline)
    vectors = vectors[vectors != 0]
    full_turn_count = np.abs(np.angle(vectors[1:] / vectors[:-1])).sum() / (2 * np.pi)
    return measure_length(outline) > MAX_OUTLINE_LENGTH or full_turn_count > MAX_FULL_TURN_COUNT


def compute_tilt(angle: Angle, template: Template) -> Angle:
    """Convert an anticlockwise rotation in radians to the equivalent bearing nearest to north."""
    period = 360 / template.symmetry_order
    return (-angle * 180 / np.pi + period / 2) % period - period / 2


def build_template(outline: PointArray, contact_width: float = CONTACT_WIDTH) -> Template:
    is_closed = is_closed_outline(outline)
    length = measure_length(outline)
    count = round(length / SAMPLE_SPACING)
    spacing = length / (count if is_closed else count - 1)
    points = resample_polyline(outline, count, is_closed, 0.0)
    outline, points = outline - points.mean(), points - points.mean()

    tangents = compute_tangents(points, is_closed)
    sharpness = np.abs(np.roll(tangents, -1) - np.roll(tangents, 1)) / 2
    if not is_closed:
        sharpness[[0, -1]] = 1
    min_loop_count = round(max(MIN_DRAWN_LOOP_LENGTH, 4 * contact_width) / spacing)
    is_looped = mark_small_loops(points, is_closed, spacing, contact_width, min_loop_count)
    is_touching = mark_close_samples(points, points, contact_width, min_loop_count)
    skip_counts = count_skippable_points(points, spacing)
    retrace_count = count_longest_run(is_looped | is_touching)
    return Template(
        outline=outline,
        is_closed=is_closed,
        is_simple=is_simple_polyline(outline) and not (is_looped | is_touching).any(),
        guide=Guide(
            points=points,
            tangents=tangents,
            weights=1 + CORNER_WEIGHT * sharpness,
            is_looped=is_looped,
            skip_counts=skip_counts,
            spacing=spacing,
            loop_gap=int(MAX_SMALL_LOOP_LENGTH / spacing),
        ),
        symmetry_order=find_symmetry_order(outline, is_closed),
        retrace_fraction=retrace_count / count if retrace_count >= min_loop_count else 0.0,
    )


def mark_small_loops(
    points: PointArray, is_closed: bool, spacing: float, contact_width: float, min_gap: int
) -> BoolArray:
    """Mark the points of each short arc whose two ends lie within contact_width."""
    is_looped = np.zeros(len(points), np.bool_)
    for gap in range(min_gap, round(MAX_SMALL_LOOP_LENGTH / spacing) + 1):
        for start in np.flatnonzero(np.abs(points - np.roll(points, -gap)) < contact_width):
            if is_closed or start + gap < len(points):
                is_looped[np.arange(start, start + gap + 1) % len(points)] = True
    return is_looped


def count_skippable_points(points: PointArray, spacing: float) -> IndexArray:
    skip_counts = np.zeros(len(points), np.int32)
    for gap in range(2, round(MAX_SKIPPED_LENGTH / spacing) + 1):
        chords = np.abs(points - np.roll(points, -gap))
        skip_counts[chords < MAX_CORNER_CHORD_RATIO * gap * spacing] = gap
    return skip_counts


def find_symmetry_order(outline: PointArray, is_closed: bool) -> int:
    count = round(measure_length(outline) / SYMMETRY_TOLERANCE)
    points = resample_polyline(outline, count, is_closed, 0.0)
    for order in range(MAX_SYMMETRY_ORDER, 1, -1):
        rotated = points * np.exp(2j * np.pi / order)
        if mark_close_samples(rotated, points, SYMMETRY_TOLERANCE, 0).all():
            return order
    return 1
