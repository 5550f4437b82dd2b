"""Reads a bounded number of index rows that may answer a query."""

import math
from collections.abc import Collection
from typing import Any, NamedTuple

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Float,
    FromClause,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    case,
    func,
    literal,
    null,
    select,
    true,
    union,
)

from runeline.database import db
from runeline.places.grid import Position, list_cells_around
from runeline.places.models import MAJOR_TOWN_SIZE, LocalName, NameKind, TownName

NameTable = type[TownName] | type[LocalName]

LAST_CHARACTER = "\U0010ffff"
# A prefix with more keys than this is short, and only major or near places rank for it.
MAX_SCANNED_ROW_COUNT = 1500
ROW_COUNT = 40
ROW_COUNT_PER_TYPO = 4
# A town's radius grows about with this power of its population.
TOWN_RADIUS_EXPONENT = 0.4
MAX_TOWN_RADIUS_DEG = 0.2
NEAR_RADIUS_DEG = 0.5
MIN_DISTANCE_DEG = 0.01
EXACT_MATCH_SCORE = 3.0


class Candidate(NamedTuple):
    key: str
    name: str
    kind: int
    size: float
    lat: float
    lon: float
    # None for a place of a prepared region.
    country_code: str | None
    admin1_code: str
    admin1_name: str
    # True for a part of a town, and for every place of a prepared region.
    is_district: bool

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lon)


def select_candidates(table: NameTable) -> Select[Any]:
    area: tuple[Any, ...] = (null(), literal(""), literal(""), true())
    if table is TownName:
        area = (
            TownName.country_code,
            TownName.admin1_code,
            TownName.admin1_name,
            TownName.is_district,
        )
    return select(table.key, table.name, table.kind, table.size, table.lat, table.lon, *area)


def select_by_prefix(table: NameTable, prefix: ColumnElement[str]) -> Select[Any]:
    return select_candidates(table).where(table.key >= prefix, table.key < prefix + LAST_CHARACTER)


def build_squared_distance(table: NameTable) -> ColumnElement[float]:
    """Return the squared distance in degrees to the position of build_position_parameters."""
    north = table.lat - bindparam("lat", type_=Float)
    east = (table.lon - bindparam("lon", type_=Float)) * bindparam("lon_scale", type_=Float)
    return north * north + east * east


def build_position_parameters(position: Position | None, radius_deg: float) -> dict[str, object]:
    lat, lon = position or (0, 0)
    cells = list_cells_around(position, radius_deg) if position else []
    return {"lat": lat, "lon": lon, "lon_scale": math.cos(math.radians(lat)), "cells": cells}


PREFIX = bindparam("prefix", type_=Text)
CELLS = any_(bindparam("cells", type_=ARRAY(Integer)))
IS_PRIMARY_TOWN_NAME = TownName.kind == int(NameKind.PRIMARY)


def estimate_score(rows: FromClause, prefix: ColumnElement[str]) -> ColumnElement[float]:
    """Approximate ranking.score_match, to choose the rows that are worth scoring."""
    return rows.c.size - rows.c.kind + case((rows.c.key == prefix, EXACT_MATCH_SCORE), else_=0)


def select_best_matches(table: NameTable) -> Select[Any]:
    rows = select_by_prefix(table, PREFIX).order_by(table.key, table.size.desc())
    scanned = rows.limit(MAX_SCANNED_ROW_COUNT).subquery()
    return (
        select(scanned)
        .order_by(estimate_score(scanned, PREFIX).desc())
        .limit(bindparam("row_count"))
    )


def select_near_matches(table: NameTable) -> Select[Any]:
    priority = table.size - func.log(build_squared_distance(table) + MIN_DISTANCE_DEG**2) / 2
    rows = select_by_prefix(table, PREFIX).where(table.cell == CELLS)
    return rows.order_by(priority.desc()).limit(ROW_COUNT)


def select_typo_matches(table: NameTable) -> Select[Any]:
    prefixes = func.unnest(bindparam("prefixes", type_=ARRAY(Text))).table_valued("prefix")
    prefixes = prefixes.render_derived()
    rows = select_by_prefix(table, prefixes.c.prefix).order_by(table.key, table.size.desc())
    matches = rows.limit(ROW_COUNT_PER_TYPO).lateral()
    joined = select(matches).select_from(prefixes).join(matches, true())
    return joined.order_by(estimate_score(matches, prefixes.c.prefix).desc()).limit(ROW_COUNT)


# The statements are built once, because building one takes longer than running it.
PREFIX_STATEMENT = union(
    select_best_matches(TownName),
    select_by_prefix(TownName, PREFIX)
    .where(TownName.size >= MAJOR_TOWN_SIZE)
    .order_by((TownName.size - TownName.kind).desc())
    .limit(ROW_COUNT),
    select_near_matches(TownName).where(IS_PRIMARY_TOWN_NAME),
    select_best_matches(LocalName),
    select_near_matches(LocalName),
)
TYPO_STATEMENT = union(select_typo_matches(TownName), select_typo_matches(LocalName))
SURROUNDING_TOWN_STATEMENT = (
    select_candidates(TownName)
    .where(TownName.cell == CELLS, IS_PRIMARY_TOWN_NAME, ~TownName.is_district)
    .order_by(
        build_squared_distance(TownName) / func.power(10, 2 * TOWN_RADIUS_EXPONENT * TownName.size)
    )
    .limit(1)
)


def find_by_prefix(prefix: str, position: Position | None, row_count: int) -> list[Candidate]:
    """Return up to row_count of the best matches per table, and the major and the near ones."""
    parameters = build_position_parameters(position, NEAR_RADIUS_DEG)
    parameters |= {"prefix": prefix, "row_count": row_count}
    return list(map(Candidate._make, db.session.connection().execute(PREFIX_STATEMENT, parameters)))


def find_by_prefixes(prefixes: Collection[str]) -> list[Candidate]:
    """Return the best matches of many prefixes, most of which match nothing."""
    rows = db.session.connection().execute(TYPO_STATEMENT, {"prefixes": sorted(prefixes)})
    return list(map(Candidate._make, rows))


def find_surrounding_town(position: Position) -> Candidate | None:
    """Return the town that is nearest in proportion to its radius."""
    parameters = build_position_parameters(position, MAX_TOWN_RADIUS_DEG)
    row = db.session.connection().execute(SURROUNDING_TOWN_STATEMENT, parameters).first()
    return Candidate._make(row) if row else None
