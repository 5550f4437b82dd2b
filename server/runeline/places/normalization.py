"""Reduces names to keys, in which case, accents, spaces and punctuation do not count."""

import re
import unicodedata

from anyascii import anyascii

WORD_SEPARATOR = re.compile(r"[\s\-‐–—/.,()]+")
UMLAUT = re.compile("[äöüåøÄÖÜÅØ]")
UMLAUT_DIGRAPHS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue", "å": "aa", "ø": "oe"})
# These stay in a key, so that a query which uses them as wildcards matches nothing.
LITERAL_CHARACTERS = "%_"
# Apostrophes and variation selectors that Unicode classes as letters and marks.
IGNORED_LETTER = re.compile("[\u02b0-\u02ff\ufe00-\ufe0f]")
MIN_INNER_WORD_LENGTH = 4


def fold_character(character: str) -> str:
    """Return what character contributes to a key."""
    if character in LITERAL_CHARACTERS:
        return character
    # A mark that does not combine is a vowel of an Indic or similar script, and counts.
    is_significant = unicodedata.category(character)[0] in "LNM"
    if not is_significant or unicodedata.combining(character) or IGNORED_LETTER.match(character):
        return ""
    if decomposition := unicodedata.normalize("NFKD", character).removeprefix(character):
        return "".join(map(fold_character, decomposition))
    if unicodedata.name(character, "").startswith("LATIN"):
        return "".join(filter(str.isalnum, anyascii(character))).lower()
    return character.casefold()


class FoldingTable(dict[int, str]):
    """A `str.translate` table that computes each entry on first use."""

    def __missing__(self, code_point: int) -> str:
        self[code_point] = fold_character(chr(code_point))
        return self[code_point]


FOLDING_TABLE = FoldingTable()


def build_key(text: str) -> str:
    """Return the key of text: `St. Pölten` gives `stpolten`."""
    return text.translate(FOLDING_TABLE)


def build_word_keys(text: str) -> list[str]:
    return [key for word in WORD_SEPARATOR.split(text) if (key := build_key(word))]


def list_spellings(name: str) -> list[str]:
    """Return name and, if it has umlauts, its spelling with digraphs (`poelten`)."""
    return [name, name.lower().translate(UMLAUT_DIGRAPHS)] if UMLAUT.search(name) else [name]


def build_inner_keys(name: str) -> list[str]:
    """Return the keys that begin at a later word of name: `Bad Ischl` gives `ischl`."""
    if name.isalpha():
        return []
    words = build_word_keys(name)
    return [
        "".join(words[index:])
        for index in range(1, len(words))
        if len(words[index]) >= MIN_INNER_WORD_LENGTH
    ]
