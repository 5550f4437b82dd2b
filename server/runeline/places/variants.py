"""Lists the keys that a typed name may stand for."""

from string import ascii_lowercase

MIN_TYPO_KEY_LENGTH = 4
MAX_TYPO_KEY_LENGTH = 30
SYNONYM_GROUPS = (
    ("st", "sankt", "saint", "sint", "san"),
    ("ste", "sainte"),
    ("mt", "mount", "mont"),
    ("ft", "fort"),
)
# An abbreviation stands for each of its words, and each word for its abbreviation.
SYNONYMS = {group[0]: group[1:] for group in SYNONYM_GROUPS} | {
    word: group[:1] for group in SYNONYM_GROUPS for word in group[1:]
}


def list_synonym_keys(words: list[str]) -> list[str]:
    """Return the key of words, then the keys with the first abbreviation exchanged."""
    keys = ["".join(words)]
    # The last word may be incomplete: `st` begins Stuttgart as well.
    for index, word in enumerate(words[:-1]):
        if word in SYNONYMS:
            head, tail = "".join(words[:index]), "".join(words[index + 1 :])
            return keys + [head + synonym + tail for synonym in SYNONYMS[word]]
    return keys


def list_typo_keys(key: str) -> set[str]:
    """Return the keys at one deletion, transposition, substitution or insertion from key."""
    if not (MIN_TYPO_KEY_LENGTH <= len(key) <= MAX_TYPO_KEY_LENGTH and key.isalpha()):
        return set()
    alphabet = ascii_lowercase if key.isascii() else list_script_letters(key[0])
    keys: set[str] = set()
    for index in range(len(key)):
        head, current, tail = key[:index], key[index], key[index + 1 :]
        keys.add(head + tail)
        keys.add(head + tail[:1] + current + tail[1:])
        keys.update(head + letter + tail for letter in alphabet)
        keys.update(head + letter + current + tail for letter in alphabet)
    return keys - {key}


def list_script_letters(letter: str) -> str:
    """Return the alphabet of a Cyrillic or Greek letter, and nothing for other scripts."""
    for first, last in ("ая", "αω"):
        if first <= letter <= last:
            return "".join(map(chr, range(ord(first), ord(last) + 1)))
    return ""
