import pytest

from runeline.database import db
from runeline.path_data.models import Region
from runeline.path_data.regions import delete_region
from runeline.places.local_import import LocalPlaceCollector
from tests.places.helpers import format_town, search_names, search_places, store_towns

GRAZ = {"lat": 47.07, "lon": 15.44}
LINZ = {"lat": 48.3, "lon": 14.29}


def store_local_places(places, region_name="austria"):
    """Store (tags, position) pairs as a new region."""
    region = Region(name=region_name)
    db.session.add(region)
    db.session.flush()
    collector = LocalPlaceCollector()
    for tags, position in places:
        collector.add(tags, **position)
    collector.store(region.id)
    db.session.commit()


def build_street(name):
    return {"highway": "residential", "name": name}


@pytest.fixture
def towns(app_context, tmp_path):
    store_towns(
        tmp_path,
        [
            format_town("Graz", 47.07, 15.45, 220_000),
            format_town("Thal", 47.07, 15.36, 2000),
            format_town("Linz", 48.3, 14.3, 200_000, area="AT.04"),
        ],
    )


@pytest.mark.parametrize(
    ("tags", "expected_count"),
    [
        ({"highway": "footway"}, 1),
        ({"leisure": "park"}, 1),
        ({"place": "suburb"}, 1),
        ({"leisure": "pitch"}, 0),
        ({"place": "city"}, 0),
    ],
)
def test_indexes_only_streets_parks_and_districts(app_context, client, tags, expected_count):
    store_local_places([(tags | {"name": "Rosenhain"}, GRAZ)])
    assert len(search_places(client, "rosenhain")) == expected_count


def test_describes_a_street_without_any_town(app_context, client):
    store_local_places([(build_street("Sackstraße"), GRAZ)])
    expected = {"name": "Sackstraße", "region": "", "countryCode": None, **GRAZ}
    assert search_places(client, "sackstr.") == [expected]


def test_assigns_a_street_to_the_city_rather_than_a_nearer_village(towns, client):
    store_local_places([(build_street("Randweg"), {"lat": 47.07, "lon": 15.39})])
    assert search_places(client, "randweg")[0]["region"] == "Graz, Austria"


def test_ranks_the_street_near_the_map_position_first(towns, client):
    store_local_places([(build_street("Hauptplatz"), position) for position in (GRAZ, LINZ)])
    assert search_places(client, "hauptplatz", **LINZ)[0]["region"] == "Linz, Austria"


@pytest.mark.parametrize("query", ["Hauptplatz, Linz", "hauptplatz linz", "Hauptplatz 7, Linz"])
def test_ranks_the_street_in_the_named_town_first(towns, client, query):
    store_local_places([(build_street("Hauptplatz"), position) for position in (GRAZ, LINZ)])
    assert search_places(client, query, **GRAZ)[0]["region"] == "Linz, Austria"


def test_ranks_a_distant_town_above_a_near_street_named_after_it(towns, client):
    store_local_places([(build_street("Linzer Straße"), GRAZ)])
    assert search_names(client, "linz", **GRAZ) == ["Linz", "Linzer Straße"]


def test_lists_a_street_of_two_overlapping_regions_once(app_context, client):
    store_local_places([(build_street("Herrengasse"), GRAZ)], "graz")
    store_local_places([(build_street("Herrengasse"), {"lat": 47.072, "lon": 15.441})], "styria")
    assert search_names(client, "herrengasse") == ["Herrengasse"]


def test_finds_a_street_by_a_later_word(app_context, client):
    store_local_places([(build_street("Rue de Rivoli"), GRAZ)])
    assert search_names(client, "rivoli") == ["Rue de Rivoli"]


def test_finds_no_street_by_a_word_that_ends_most_names(app_context, client):
    store_local_places([(build_street(f"{number}th Avenue"), GRAZ) for number in range(60)])
    assert search_places(client, "avenue") == []


def test_keeps_a_name_with_control_characters_on_one_line(app_context, client):
    store_local_places([(build_street("Tab\tund\nZeile\\.\0"), GRAZ)])
    assert search_names(client, "tab und") == ["Tab und Zeile\\."]


def test_deleting_a_region_removes_its_places(app_context, client):
    store_local_places([(build_street("Herrengasse"), GRAZ)])
    delete_region("austria")
    db.session.commit()
    assert search_places(client, "herrengasse") == []
