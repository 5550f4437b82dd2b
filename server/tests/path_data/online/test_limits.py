"""The rules of a good Overpass client, which all workers keep together."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from itertools import pairwise

import pytest

from runeline.config import Settings
from runeline.path_data.models import OverpassUsage
from runeline.path_data.online_tiles import is_area_cached
from runeline.path_data.overpass_usage import try_request_lock, update_usage
from runeline_dev.overpass_stand_in import Step
from tests.helpers import wait_until
from tests.path_data.extracts import LAT, LON
from tests.path_data.online.helpers import (
    RADIUS_M,
    CancelledError,
    download_tiles,
    get_failure_reason,
)

pytestmark = pytest.mark.usefixtures("app_context")

BUSY_BEHAVIOURS = ["too_many_requests", "gateway_timeout"]
OTHER_TOWN_LAT = 48.2


def download_simultaneously(app, lats):
    def download_in_own_context(lat):
        with app.app_context():
            download_tiles(lat=lat)

    with ThreadPoolExecutor(len(lats)) as executor:
        list(executor.map(download_in_own_context, lats))


def test_ten_simultaneous_searches_in_one_town_cause_one_request(app, overpass):
    overpass.steps.append(Step("empty", delay_s=0.3))

    download_simultaneously(app, [LAT + 0.001 * index for index in range(10)])

    assert len(overpass.requests) == 1


def test_requests_for_different_towns_do_not_overlap(app, overpass):
    overpass.default_step = Step("empty", delay_s=0.1)

    download_simultaneously(app, [10, 20, 30, 40])

    assert len(overpass.requests) == 4
    for earlier, later in pairwise(overpass.requests):
        assert earlier.answered_at < later.received_at


def test_more_waiting_downloads_than_pooled_connections_all_finish(app, overpass):
    overpass.steps.append(Step("empty", delay_s=0.3))

    download_simultaneously(app, [LAT] * 40)

    assert len(overpass.requests) == 1


def test_default_pause_is_what_the_public_servers_require():
    assert Settings.model_fields["overpass_pause_s"].default >= 30


@pytest.mark.parametrize("behaviour", BUSY_BEHAVIOURS)
def test_busy_reply_is_retried_after_the_pause(overpass, settings, behaviour):
    settings.overpass_pause_s = 0.4
    overpass.steps.append(Step(behaviour))

    download_tiles()

    refused, retried = overpass.requests
    assert retried.received_at - refused.answered_at >= 0.4


@pytest.mark.parametrize("behaviour", BUSY_BEHAVIOURS)
def test_download_fails_after_three_busy_replies(overpass, behaviour):
    overpass.default_step = Step(behaviour)

    assert get_failure_reason() == "unavailable"
    assert len(overpass.requests) == 3


def test_long_retry_after_fails_other_downloads_without_a_request(overpass):
    overpass.steps.append(Step("too_many_requests", retry_after_s=3600))
    get_failure_reason()

    assert get_failure_reason(lat=OTHER_TOWN_LAT) == "unavailable"
    assert len(overpass.requests) == 1


@pytest.mark.parametrize(
    ("setting", "limit"), [("overpass_daily_request_limit", 1), ("overpass_daily_limit_mb", 1e-5)]
)
def test_exhausted_budget_refuses_without_a_request(overpass, settings, setting, limit):
    setattr(settings, setting, limit)
    download_tiles()

    assert get_failure_reason(lat=OTHER_TOWN_LAT) == "budget_exhausted"
    assert len(overpass.requests) == 1


def test_failed_request_counts_against_the_budget(overpass, settings):
    settings.overpass_daily_request_limit = 1
    overpass.steps.append(Step("html"))
    get_failure_reason()

    assert get_failure_reason() == "budget_exhausted"


def test_cached_area_needs_no_budget(overpass, settings):
    settings.overpass_daily_request_limit = 1
    download_tiles()

    download_tiles()

    assert len(overpass.requests) == 1


def test_budget_renews_the_next_day(overpass, settings):
    settings.overpass_daily_request_limit = 1
    download_tiles()
    update_usage(day=OverpassUsage.day - timedelta(days=1))

    download_tiles(lat=OTHER_TOWN_LAT)

    assert len(overpass.requests) == 2


@pytest.fixture
def cancelled_request(app_context, overpass):
    """A request that its caller no longer waits for, answered when the delays end."""
    overpass.steps.append(Step("empty", delay_s=60))
    with pytest.raises(CancelledError):
        download_tiles(is_cancelled=lambda: overpass.requests)
    yield overpass.requests[0]
    overpass.delays_ended.set()
    wait_until(lambda: is_area_cached(LAT, LON, RADIUS_M))


def test_cancel_returns_before_the_reply(cancelled_request):
    assert cancelled_request.answered_at is None


@pytest.mark.usefixtures("cancelled_request")
def test_cancelled_request_keeps_other_requests_waiting():
    with try_request_lock() as has_lock:
        assert not has_lock


@pytest.mark.usefixtures("cancelled_request")
def test_reply_to_a_cancelled_request_serves_the_next_search(overpass):
    overpass.delays_ended.set()

    download_tiles()

    assert len(overpass.requests) == 1


def test_download_that_is_cancelled_while_waiting_sends_no_request(overpass):
    cancellations = iter([False, True])
    with try_request_lock(), pytest.raises(CancelledError):
        download_tiles(is_cancelled=lambda: next(cancellations))

    download_tiles(lat=OTHER_TOWN_LAT)

    assert [round(request.box.south) for request in overpass.requests] == [round(OTHER_TOWN_LAT)]
