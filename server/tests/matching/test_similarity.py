import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from runeline.matching.candidates import MAX_DISTORTION, MIN_SCORE
from runeline.matching.polylines import resample_polyline
from runeline.matching.similarity import SimilarityMeter
from runeline.matching.template import build_template
from runeline.motifs.outlines import PRESET_OUTLINES
from tests.matching.networks import CIRCLE, LETTER_M, build_outline

HEART = PRESET_OUTLINES["heart"]
NOISE = np.random.default_rng(0).normal(0, 0.01, (80, 2)) @ [1, 1j]
NOISY_HEART_POINTS = resample_polyline(HEART, 80, True, 0.0) + NOISE
seeded = settings(derandomize=True, deadline=None, max_examples=30)


def measure_route(route, outline=HEART):
    return SimilarityMeter(build_template(outline)).measure_route(route)


def score_ring(points):
    return measure_route(np.append(points, points[0])).score


@pytest.mark.parametrize("motif_id", PRESET_OUTLINES)
def test_outline_scores_100_against_itself(motif_id):
    outline = PRESET_OUTLINES[motif_id]

    assert round(measure_route(outline, outline).score) == 100


def test_score_is_mean_distance_over_a_quarter_of_the_longer_side():
    line = build_outline((0, 0), (1, 0))
    # Its 64 samples lie alternately 0.005 above and below the line.
    zigzag = np.linspace(0, 1, 64) + 0.005j * (-1) ** np.arange(64)

    assert measure_route(zigzag, line).score == pytest.approx(100 * (1 - 0.005 / 0.25), abs=0.02)


@seeded
@given(st.floats(0, 2 * np.pi))
def test_score_is_invariant_under_rotation(angle):
    rotated = NOISY_HEART_POINTS * np.exp(1j * angle)

    assert score_ring(rotated) == pytest.approx(score_ring(NOISY_HEART_POINTS), abs=0.01)


@seeded
@given(st.floats(0.1, 20_000))
def test_score_is_invariant_under_scale(scale):
    scaled = NOISY_HEART_POINTS * scale

    assert score_ring(scaled) == pytest.approx(score_ring(NOISY_HEART_POINTS), abs=0.01)


@seeded
@given(st.integers(0, 79))
def test_score_is_invariant_under_start_point(shift):
    shifted = np.roll(NOISY_HEART_POINTS, shift)

    assert score_ring(shifted) == pytest.approx(score_ring(NOISY_HEART_POINTS), abs=0.5)


def test_score_is_invariant_under_direction():
    reversed_points = NOISY_HEART_POINTS[::-1]

    assert score_ring(reversed_points) == pytest.approx(score_ring(NOISY_HEART_POINTS), abs=0.5)


def test_open_route_scores_100_in_reverse():
    assert round(measure_route(LETTER_M[::-1].copy(), LETTER_M).score) == 100


def test_mirror_image_is_distorted():
    lightning = PRESET_OUTLINES["lightning"]

    assert measure_route(lightning.conj(), lightning).distortion > MAX_DISTORTION


def test_circle_passes_the_score_limit_as_a_heart():
    assert measure_route(CIRCLE).score > MIN_SCORE


def test_circle_fails_the_distortion_limit_as_a_heart():
    assert measure_route(CIRCLE).distortion > MAX_DISTORTION
