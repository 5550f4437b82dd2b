"""Builds GeoNames dumps and queries the place search."""

from runeline.places.geonames import read_towns
from runeline.places.town_import import replace_towns

ADMIN1_NAMES = {"AT.06": "Styria", "US.TX": "Texas", "US.OR": "Oregon", "US.ME": "Maine"}


def format_town(
    name, lat=47.0, lon=15.0, population=1000, alternates="", area="AT.06", feature="P.PPL"
):
    """Return a line of a GeoNames dump, without its line end."""
    feature_class, feature_code = feature.split(".")
    country_code, admin1_code = area.split(".")
    fields = [1, name, name, alternates, lat, lon, feature_class, feature_code, country_code]
    fields += ["", admin1_code, "", "", "", population, "", 0, "Europe/Vienna", "2026-01-01"]
    return "\t".join(map(str, fields))


def write_dump(directory, lines):
    path = directory / "cities.txt"
    path.write_text("".join(f"{line}\n" for line in lines), encoding="utf-8")
    return path


def store_towns(directory, lines):
    replace_towns(read_towns(write_dump(directory, lines)), ADMIN1_NAMES)


def search_places(client, query, **parameters):
    response = client.get("/places", query_string={"q": query, **parameters})
    assert response.status_code == 200, response.json
    return response.json


def search_names(client, query, **parameters):
    return [place["name"] for place in search_places(client, query, **parameters)]
