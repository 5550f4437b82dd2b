import unicodedata

import pytest

from runeline.places.grid import Position, compute_cell, compute_distance_km, list_cells_around
from runeline.places.normalization import build_inner_keys, build_key
from runeline.places.variants import list_typo_keys


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" St. Pölten ", "stpolten"),
        (unicodedata.normalize("NFD", "Pölten"), "polten"),
        ("Große Straße", "grossestrasse"),
        ("Łódź", "lodz"),
        ("Tromsø", "tromso"),
        ("İstanbul", "istanbul"),
        ("Diyarbakır", "diyarbakir"),
        ("L’Aquila", "laquila"),
        ("Hawaiʻi", "hawaii"),
        ("Ｔｏｋｙｏ", "tokyo"),
        ("ΑΘΉΝΑΣ", "αθηνασ"),
        ("Αθήνας", "αθηνασ"),
        ("Орёл", "орел"),
        ("東京", "東京"),
        ("Wien\0 ❤️", "wien"),
        ("100%_", "100%_"),
    ],
)
def test_build_key_folds_case_accents_and_punctuation(text, expected):
    assert build_key(text) == expected


def test_build_key_keeps_indic_vowel_signs():
    assert build_key("पुणे") != build_key("पण")


def test_build_inner_keys_skips_short_words():
    assert build_inner_keys("Krems an der Donau") == ["donau"]


@pytest.mark.parametrize("key", ["abc", "a" * 31, "gra%"])
def test_list_typo_keys_is_empty_for_short_long_and_non_alphabetic_keys(key):
    assert list_typo_keys(key) == set()


def test_list_cells_around_crosses_the_antimeridian():
    assert compute_cell(-16.8, -179.9) in list_cells_around(Position(-16.8, 179.9), 0.5)


def test_compute_distance_km_crosses_the_antimeridian():
    distance_km = compute_distance_km(Position(0, 179.9), Position(0, -179.9))
    assert distance_km == pytest.approx(22.2, abs=0.1)
