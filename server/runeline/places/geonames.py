"""Reads GeoNames dumps: tab-separated UTF-8 without quoting."""

import zipfile
import zlib
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

TOWN_COLUMN_COUNT = 19
ADMIN1_COLUMN_COUNT = 4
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
                if len(fields) < column_count:
                    raise GeoNamesError(
                        f"{path.name}, line {line_number}: expected {column_count} "
                        f"tab-separated columns, got {len(fields)}"
                    )
                yield line_number, fields
    except UnicodeDecodeError:
        raise GeoNamesError(f"{path.name}: the file is not UTF-8 text") from None
    except (zipfile.BadZipFile, zlib.error, EOFError) as error:
        raise GeoNamesError(f"{path.name}: the zip archive is damaged ({error})") from None


def parse_town(fields: list[str]) -> Town:
    lat, lon = float(fields[4]), float(fields[5])
    if not (-90 <= lat <= 90 and -180 <= lon <= 180):
        raise ValueError(f"latitude {lat} or longitude {lon} is out of range")
    feature_code = fields[7].strip()
    return Town(
        name=fields[1].strip(),
        alternate_names=fields[3],
        lat=lat,
        lon=lon,
        country_code=fields[8].strip(),
        admin1_code=fields[10].strip(),
        population=max(int(fields[14].strip() or 0), 0),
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
        if "." not in code:
            raise GeoNamesError(
                f"{path.name}, line {line_number}: expected a code such as AT.06, got {code[:20]!r}"
            )
        names[code.strip()] = name.strip()
    return names
