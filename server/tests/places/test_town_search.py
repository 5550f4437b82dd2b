from itertools import product
from string import ascii_lowercase

import pytest

from tests.places.helpers import format_town, search_names, search_places, store_towns

TOWNS = [
    format_town(
        "Vienna", 48.2, 16.4, 1_700_000, "VIE,Vienne,Wien,wei ye na,Вена", "AT.09", "P.PPLC"
    ),
    format_town("Vienne", 45.5, 4.9, 32_000, area="FR.84"),
    format_town("Wiener Neustadt", 47.8, 16.2, 44_000, area="AT.03"),
    format_town("Munich", 48.1, 11.6, 1_300_000, "Muenchen,Munchen,München,Múnic", "DE.02"),
    format_town("Sankt Pölten", 48.2, 15.6, 22_000, area="AT.03"),
    format_town("St. Louis", 38.6, -90.2, 300_000, area="US.MO"),
    format_town("Graz", 47.07, 15.45, 220_000),
    format_town("Geidorf", 47.08, 15.44, 20_000, feature="P.PPLX"),
    format_town("Tokyo", 35.7, 139.7, 8_000_000, "Tokio,東京", "JP.40", "P.PPLC"),
    format_town("Salzburg", 47.8, 13.04, 150_000, area="AT.05"),
    format_town("Bad Ischl", 47.7, 13.6, 14_000, area="AT.04"),
    format_town("Moscow", 55.8, 37.6, 10_000_000, "Москва", "RU.48", "P.PPLC"),
    format_town("Paris", 48.9, 2.3, 2_000_000, area="FR.11", feature="P.PPLC"),
    format_town("Paris", 33.7, -95.6, 25_000, area="US.TX"),
    format_town("Shanghai", 31.2, 121.5, 22_000_000, "Sanghaj", "CN.23"),
    format_town("San Antonio", 29.4, -98.5, 1_400_000, area="US.TX"),
    format_town("Córdoba", -31.4, -64.2, 1_400_000, area="AR.05"),
    format_town("Córdoba", 37.9, -4.8, 330_000, area="ES.51"),
]


@pytest.fixture
def towns(app_context, tmp_path):
    store_towns(tmp_path, TOWNS)


@pytest.mark.usefixtures("towns")
class TestWithTowns:
    @pytest.mark.parametrize(
        ("query", "expected_name"),
        [
            ("wien", "Wien"),
            ("  VIENNA ", "Vienna"),
            ("munchen", "München"),
            ("muenchen", "München"),
            ("St. Pölten", "Sankt Pölten"),
            ("sankt poelten", "Sankt Pölten"),
            ("saint louis", "St. Louis"),
            ("東京", "東京"),
            ("ischl", "Bad Ischl"),
            ("salzb", "Salzburg"),
            ("8010 Graz", "Graz"),
        ],
    )
    def test_finds_a_town_by_any_spelling(self, client, query, expected_name):
        assert search_names(client, query)[0] == expected_name

    @pytest.mark.parametrize("query", ["Salzbrug", "Salzbrg", "Salzbuurg", "Salsburg", "Slazb"])
    def test_finds_a_town_despite_one_typo(self, client, query):
        assert search_names(client, query)[0] == "Salzburg"

    def test_finds_a_town_despite_a_cyrillic_typo(self, client):
        assert search_names(client, "Масква")[0] == "Москва"

    @pytest.mark.parametrize(
        ("query", "expected_country_code"),
        [
            ("Graz, Österreich", "AT"),
            ("Córdoba, Espagne", "ES"),
            ("cordoba spain", "ES"),
            ("Paris, Texas", "US"),
            ("paris tx", "US"),
            ("Paris, USA", "US"),
            ("Pariss, Tex", "US"),
        ],
    )
    def test_prefers_the_named_state_or_country(self, client, query, expected_country_code):
        assert search_places(client, query)[0]["countryCode"] == expected_country_code

    def test_ignores_an_unknown_area(self, client):
        assert search_names(client, "Graz, Steiermark")[0] == "Graz"

    def test_ranks_a_capital_by_a_foreign_name_above_a_small_namesake(self, client):
        assert [place["countryCode"] for place in search_places(client, "Vienne")] == ["AT", "FR"]

    def test_ranks_the_namesake_at_the_map_position_first(self, client):
        assert search_places(client, "Vienne", lat=45.5, lon=4.9)[0]["countryCode"] == "FR"

    def test_ranks_a_whole_word_above_the_beginning_of_a_foreign_name(self, client):
        assert search_names(client, "san ")[0] == "San Antonio"

    def test_shows_the_primary_name_when_it_matches_too(self, client):
        assert search_names(client, "munic") == ["Munich"]

    def test_describes_a_town_in_the_requested_language(self, client):
        assert search_places(client, "Graz", language="de") == [
            {
                "name": "Graz",
                "region": "Styria, Österreich",
                "countryCode": "AT",
                "lat": 47.07,
                "lon": 15.45,
            }
        ]

    def test_describes_a_district_by_its_town(self, client):
        assert search_places(client, "Geidorf")[0]["region"] == "Graz, Austria"

    @pytest.mark.parametrize("query", ["%", "Gra%", "G_az", "", " , ", "\0", "'; --", "xqzvw"])
    def test_finds_nothing_for_wildcards_blanks_and_unknown_names(self, client, query):
        assert search_places(client, query) == []


def test_does_not_take_a_state_in_a_town_name_for_that_town(app_context, client, tmp_path):
    villages = [format_town("Neumarkt in Steiermark", 47, 14), format_town("Hart bei Graz", 47, 14)]
    store_towns(tmp_path, [format_town("Graz", 47.07, 15.45, 220_000), *villages])
    assert search_names(client, "Graz, Steiermark")[0] == "Graz"


@pytest.fixture
def crowded_prefix(app_context, tmp_path):
    """More towns that begin with `sa` than one query scans, and two late in the alphabet."""
    names = ["Sa" + "".join(letters) for letters in product("abc", *[ascii_lowercase] * 2)]
    villages = [format_town(name, lat=-index / 100) for index, name in enumerate(names)]
    late_towns = [format_town("Sazcity", 10, 10, 900_000), format_town("Sazdorf", 60, 60, 900)]
    store_towns(tmp_path, villages + late_towns)


@pytest.mark.usefixtures("crowded_prefix")
class TestWithCrowdedPrefix:
    def test_returns_five_places(self, client):
        assert len(search_places(client, "sa")) == 5

    def test_finds_the_major_town(self, client):
        assert search_names(client, "sa")[0] == "Sazcity"

    def test_finds_the_village_near_the_map_position(self, client):
        assert "Sazdorf" in search_names(client, "sa", lat=60.1, lon=60.1)


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({}, "q"),
        ({"q": "a" * 101}, "q"),
        ({"q": "a", "lat": 91, "lon": 0}, "lat"),
        ({"q": "a", "lat": 0, "lon": "nan"}, "lon"),
        ({"q": "a", "language": "xx"}, "language"),
    ],
)
def test_list_places_names_the_invalid_parameter(client, parameters, field):
    response = client.get("/places", query_string=parameters)
    assert (response.status_code, list(response.json["fields"])) == (422, [field])
