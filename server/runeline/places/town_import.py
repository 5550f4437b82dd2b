"""Replaces the towns of the place index."""

import math
from collections.abc import Iterable, Iterator, Mapping

from sqlalchemy import delete, exists, select, text

from runeline.database import Base, db
from runeline.places.bulk_insert import copy_lines, escape_copy_text
from runeline.places.geonames import GeoNamesError, Town
from runeline.places.grid import compute_cell
from runeline.places.models import NameKind, TownName
from runeline.places.normalization import build_inner_keys, build_key, list_spellings

# Many villages have no recorded population.
MIN_POPULATION = 300
CAPITAL_SIZE_BONUS = 0.5
COLUMN_NAMES = (
    "key, kind, name, size, lat, lon, cell, is_district, country_code, admin1_code, admin1_name"
)


def list_names(town: Town) -> Iterator[tuple[str, NameKind, str]]:
    """Yield the key, its kind and the name to show, for each way to find town."""
    primary_keys = [build_key(spelling) for spelling in list_spellings(town.name)]
    for key in primary_keys:
        yield key, NameKind.PRIMARY, town.name
    for key in build_inner_keys(town.name):
        yield key, NameKind.INNER_WORD, town.name
    for name in town.alternate_names.split(","):
        is_ascii = name.isascii()
        # GeoNames adds a machine transliteration in lower case for each name in another script.
        if is_ascii and (not name or name.islower()):
            continue
        if is_ascii and name.isupper():
            yield build_key(name), NameKind.CODE, town.name
            continue
        for spelling in [name] if is_ascii else list_spellings(name):
            if (key := build_key(spelling)) not in primary_keys:
                yield key, NameKind.ALTERNATE, name


def format_lines(town: Town, admin1_names: Mapping[str, str]) -> list[str]:
    size = math.log10(max(town.population, MIN_POPULATION)) + CAPITAL_SIZE_BONUS * town.is_capital
    admin1_name = admin1_names.get(f"{town.country_code}.{town.admin1_code}", "")
    area = "\t".join(map(escape_copy_text, (town.country_code, town.admin1_code, admin1_name)))
    cell = compute_cell(town.lat, town.lon)
    fields = f"{size:.2f}\t{town.lat}\t{town.lon}\t{cell}\t{town.is_district}\t{area}\n"
    return [
        f"{key}\t{kind:d}\t{escape_copy_text(name)}\t{fields}"
        for key, kind, name in list_names(town)
        if key
    ]


def has_towns() -> bool:
    return db.session.execute(select(exists(TownName))).scalar_one()


def replace_towns(towns: Iterable[Town], admin1_names: Mapping[str, str]) -> int:
    """Replace every town in one transaction, and return their number.

    Searches see the previous towns until the commit.
    """
    lines: list[str] = []
    town_count = 0
    for town in towns:
        lines += format_lines(town, admin1_names)
        town_count += 1
    if not lines:
        raise GeoNamesError("the dump holds no populated place (feature class P)")

    # The lock excludes a second import, and lets searches read.
    db.session.execute(text(f"LOCK TABLE {TownName.__tablename__} IN EXCLUSIVE MODE"))
    # Indexes build faster afterwards, but dropping them blocks searches until the commit.
    rebuilt_indexes = [] if has_towns() else Base.metadata.tables[TownName.__tablename__].indexes
    for index in rebuilt_indexes:
        index.drop(db.session.connection())
    db.session.execute(delete(TownName))
    copy_lines(TownName.__tablename__, COLUMN_NAMES, lines)
    for index in rebuilt_indexes:
        index.create(db.session.connection())
    db.session.execute(text(f"ANALYZE {TownName.__tablename__}"))
    db.session.commit()
    return town_count
