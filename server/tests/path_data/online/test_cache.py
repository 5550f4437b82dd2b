from datetime import timedelta

import pytest

from runeline.database import db
from runeline.path_data import download as download_module
from runeline.path_data.coverage import is_start_prepared
from runeline.path_data.online_tiles import delete_expired_online_tiles, is_area_cached
from runeline_dev.overpass_stand_in import Step
from tests.helpers import wait_until
from tests.path_data.extracts import LAT, LON, count_components, list_segments
from tests.path_data.online.helpers import (
    RADIUS_M,
    download_tiles,
    get_failure_reason,
    increase_tile_age,
    load_online_network,
)

pytestmark = pytest.mark.usefixtures("app_context")


@pytest.fixture
def downloaded_streets(app_context, overpass):
    overpass.steps.append(Step("streets"))
    download_tiles()


@pytest.mark.usefixtures("downloaded_streets")
def test_downloaded_area_is_not_prepared():
    assert not is_start_prepared(LAT, LON)


@pytest.mark.usefixtures("downloaded_streets")
def test_tiles_of_another_source_url_are_not_used(settings):
    settings.overpass_url = f"{settings.overpass_url}/other"

    assert not is_area_cached(LAT, LON, RADIUS_M)
    assert list_segments(load_online_network()) == []


@pytest.mark.parametrize(("lat", "lon"), [(LAT, LON), (-16.8, 180), (78.2, 15.6)])
def test_downloaded_streets_form_one_network(overpass, lat, lon):
    overpass.steps.append(Step("streets"))

    download_tiles(lat, lon)

    network = load_online_network(lat, lon)
    assert len(network.segments) > 200
    assert count_components(network) == 1


def test_two_downloads_give_the_network_of_one(overpass, settings):
    overpass.default_step = Step("streets")
    download_tiles(lon=LON - 0.02)
    download_tiles(lon=LON + 0.02)
    joined_network = load_online_network(radius_m=1000)
    settings.overpass_url = f"{settings.overpass_url}/other"
    download_tiles(radius_m=1000)

    expected_network = load_online_network(radius_m=1000)
    assert list_segments(joined_network) == list_segments(expected_network)
    assert count_components(joined_network) == count_components(expected_network)


def test_second_request_leaves_out_cached_cells(overpass):
    download_tiles()

    download_tiles(lon=LON + 0.04)

    assert overpass.requests[1].box.west == overpass.requests[0].box.east


def test_start_1_km_away_needs_no_request(overpass):
    download_tiles()

    download_tiles(lat=LAT + 0.009)

    assert len(overpass.requests) == 1


@pytest.mark.parametrize(("age_days", "expected_request_count"), [(29, 1), (31, 2)])
def test_tiles_are_fresh_for_30_days(overpass, age_days, expected_request_count):
    download_tiles()
    increase_tile_age(timedelta(days=age_days))

    download_tiles()

    assert len(overpass.requests) == expected_request_count


@pytest.mark.usefixtures("downloaded_streets")
def test_process_with_cached_tiles_notices_a_refresh():
    load_online_network()
    increase_tile_age(timedelta(days=31))

    download_tiles()

    assert list_segments(load_online_network()) == []


@pytest.mark.usefixtures("downloaded_streets")
@pytest.mark.parametrize("behaviour", ["gateway_timeout", "remark"])
def test_stale_tiles_serve_when_overpass_fails(overpass, behaviour):
    expected_segments = list_segments(load_online_network())
    increase_tile_age(timedelta(days=31))
    overpass.default_step = Step(behaviour)

    download_tiles()

    assert list_segments(load_online_network()) == expected_segments


def test_stale_tiles_serve_while_a_slow_refresh_continues(overpass, monkeypatch):
    monkeypatch.setattr(download_module, "REFRESH_TIMEOUT_S", 1)
    download_tiles()
    increase_tile_age(timedelta(days=31))
    overpass.steps.append(Step("empty", delay_s=60))

    download_tiles()

    assert not is_area_cached(LAT, LON, RADIUS_M)
    overpass.delays_ended.set()
    wait_until(lambda: is_area_cached(LAT, LON, RADIUS_M))


def test_stale_tiles_of_part_of_the_area_do_not_serve(overpass):
    download_tiles()
    increase_tile_age(timedelta(days=31))
    overpass.steps.append(Step("html"))

    assert get_failure_reason(radius_m=5000) == "invalid_reply"


@pytest.mark.usefixtures("downloaded_streets")
@pytest.mark.parametrize(("age_days", "expected_to_remain"), [(364, True), (366, False)])
def test_cleanup_deletes_tiles_after_a_year(age_days, expected_to_remain):
    increase_tile_age(timedelta(days=age_days))

    delete_expired_online_tiles()
    db.session.commit()

    assert bool(list_segments(load_online_network())) is expected_to_remain
