"""Reads GeoNames dumps: tab-separated UTF-8 without quoting."""

import math
import re
import zipfile
import zlib
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

TOWN_COLUMN_COUNT = 19
ADMIN1_COLUMN_COUNT = 4
MAX_POPULATION = 10**10
ADMIN1_CODE = re.compile(r"[A-Z]{2}\.\S+")
POPULATED_PLACE_CLASS = "P"
# Historical, abandoned and destroyed places.
FORMER_PLACE_CODES = frozenset({"PPLH", "PPLQ", "PPLW"})


class GeoNamesError(Exception):
    """A file is not a usable GeoNames dump. The message names the cause."""


class Town(NamedTuple):
    name: str
    # Comma-separated, without languages.
    alternate_names: str
    lat: float
    lon: float
    country_code: str
    admin1_code: str
    population: int
    is_capital: bool
    is_district: bool


def locate_dump(path: Path) -> Path | zipfile.Path:
    """Return path, or the dump within it if it is a zip archive."""
    if path.suffix.lower() != ".zip":
        return path
    members = [
        member
        for member in zipfile.Path(path).iterdir()
        if member.name.lower().endswith(".txt") and member.name.lower() != "readme.txt"
    ]
    if len(members) != 1:
        raise GeoNamesError(f"{path.name}: expected one .txt dump, found {len(members)}")
    return members[0]


def read_rows(path: Path, column_count: int) -> Iterator[tuple[int, list[str]]]:
    """Yield the line number and the fields of each line that is not blank or a comment."""
    try:
        with locate_dump(path).open(encoding="utf-8-sig") as lines:
            for line_number, line in enumerate(lines, start=1):
                if line.isspace() or line.startswith("#"):
                    continue
                fields = line.rstrip("\n").split("\t")
                if len(fields) < column_count or any(fields[column_count:]):
                    raise GeoNamesError(
                        f"{path.name}, line {line_number}: expected {column_count} "
                        f"tab-separated columns, got {len(fields)}"
                    )
                yield line_number, fields
    except UnicodeDecodeError:
        raise GeoNamesError(f"{path.name}: the file is not UTF-8 text") from None
    except (zipfile.BadZipFile, zlib.error, EOFError) as error:
        raise GeoNamesError(f"{path.name}: the zip archive is damaged ({error})") from None


def parse_number(text: str, column_name: str, minimum: int, maximum: int) -> float:
    try:
        value = float(text)
    except ValueError:
        value = math.nan
    if not minimum <= value <= maximum:
        raise ValueError(
            f"{column_name} must be a number from {minimum} to {maximum}, got {text[:20]!r}"
        )
    return value


def parse_town(fields: list[str]) -> Town:
    feature_code = fields[7].strip()
    return Town(
        name=fields[1].strip(),
        alternate_names=fields[3],
        lat=parse_number(fields[4], "latitude", -90, 90),
        lon=parse_number(fields[5], "longitude", -180, 180),
        country_code=fields[8].strip().upper(),
        admin1_code=fields[10].strip(),
        population=int(parse_number(fields[14].strip() or "0", "population", 0, MAX_POPULATION)),
        is_capital=feature_code == "PPLC",
        is_district=feature_code == "PPLX",
    )


def read_towns(path: Path) -> Iterator[Town]:
    """Yield the populated places of a dump such as cities500.zip or AT.txt."""
    for line_number, fields in read_rows(path, TOWN_COLUMN_COUNT):
        if fields[6].strip() == POPULATED_PLACE_CLASS and fields[7] not in FORMER_PLACE_CODES:
            try:
                yield parse_town(fields)
            except ValueError as error:
                raise GeoNamesError(f"{path.name}, line {line_number}: {error}") from None


def read_admin1_names(path: Path) -> dict[str, str]:
    """Return the names of admin1CodesASCII.txt by code, such as `AT.06`."""
    names = {}
    for line_number, (code, name, *_) in read_rows(path, ADMIN1_COLUMN_COUNT):
        if not ADMIN1_CODE.fullmatch(code.strip()):
            raise GeoNamesError(
                f"{path.name}, line {line_number}: expected a code such as AT.06, got {code[:20]!r}"
            )
        names[code.strip()] = name.strip()
    return names
