"""Country names in the languages of the app."""

from functools import cache
from typing import get_args

from babel import Locale

from runeline.places.normalization import build_key, list_spellings
from runeline.schemas import Language

COMMON_ABBREVIATIONS = {"US": ["usa"], "GB": ["uk"], "AE": ["uae"], "CZ": ["czechrepublic"]}


@cache
def load_country_names(language: Language) -> dict[str, str]:
    return dict(Locale(language).territories)


@cache
def list_country_keys(country_code: str) -> list[str]:
    """Return the keys of the country's name in each language."""
    names = (load_country_names(language).get(country_code, "") for language in get_args(Language))
    spellings = (spelling for name in names for spelling in list_spellings(name))
    return [*map(build_key, spellings), *COMMON_ABBREVIATIONS.get(country_code, [])]
