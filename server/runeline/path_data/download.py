"""Fills the cache of online tiles around a start, within the limits of a good Overpass client."""

import logging
import time
from collections.abc import Callable
from concurrent.futures import Future, wait
from contextvars import copy_context
from threading import Event, Thread

from runeline.config import get_settings
from runeline.path_data import overpass_usage
from runeline.path_data.errors import DownloadError, OverpassBusyError
from runeline.path_data.grid import compute_enclosing_box, list_cells_in_box, list_cells_within
from runeline.path_data.online_tiles import (
    MAX_FRESH_AGE,
    MAX_ONLINE_RADIUS_M,
    MAX_STALE_AGE,
    is_area_cached,
    list_missing_cells,
    store_online_tiles,
)
from runeline.path_data.overpass_client import request_box
from runeline.path_data.overpass_reply import parse_reply

POLL_INTERVAL_S = 0.1
MAX_ATTEMPT_COUNT = 3
# A search would reach its own timeout during a longer pause.
MAX_AWAITED_PAUSE_S = 120
# With stale tiles at hand, a search waits this long for fresh ones.
REFRESH_TIMEOUT_S = 10
# A neighbour's start, or the next shape at the same start, then needs no further request.
DOWNLOAD_MARGIN_M = 1500

logger = logging.getLogger(__name__)


def download_missing_cells(lat: float, lon: float, radius_m: float) -> None:
    """Send one request and store its tiles. The caller must hold the request lock."""
    settings = get_settings()
    cells = list_cells_within(lat, lon, min(radius_m + DOWNLOAD_MARGIN_M, MAX_ONLINE_RADIUS_M))
    box = compute_enclosing_box(list_missing_cells(cells, MAX_FRESH_AGE))
    overpass_usage.count_request()
    try:
        segments, data_date = parse_reply(request_box(box, settings, overpass_usage.count_bytes))
    except OverpassBusyError as error:
        overpass_usage.pause_requests(max(error.retry_after_s, settings.overpass_pause_s))
        raise
    store_online_tiles(list_cells_in_box(box), segments, data_date)


def check_pause() -> bool:
    """Return whether requests are paused. Raise if the pause is too long to wait for."""
    pause_s = overpass_usage.get_remaining_pause_s()
    if pause_s > MAX_AWAITED_PAUSE_S:
        raise DownloadError("unavailable", f"Overpass asked to wait {pause_s:.0f} s more")
    return pause_s > 0


def fill_cache(lat: float, lon: float, radius_m: float, is_abandoned: Event) -> None:
    """Return when the area is cached, by this caller or another, or when is_abandoned is set."""

    def is_download_needed() -> bool:
        return not is_abandoned.is_set() and not is_area_cached(lat, lon, radius_m)

    attempt_count = 0
    while is_download_needed():
        # Only the holder of the lock takes a second connection, so waiters cannot exhaust the pool.
        with overpass_usage.try_request_lock() as has_lock:
            # The previous holder may have cached the area or begun a pause a moment ago.
            if has_lock and is_download_needed() and not check_pause():
                attempt_count += 1
                try:
                    download_missing_cells(lat, lon, radius_m)
                    return
                except OverpassBusyError:
                    if attempt_count == MAX_ATTEMPT_COUNT:
                        raise
        is_abandoned.wait(POLL_INTERVAL_S)


def start_daemon_thread(function: Callable[[], None]) -> Future[None]:
    """Run function in the current application context. Unlike an executor, it delays no exit."""
    future: Future[None] = Future()

    def resolve_future() -> None:
        try:
            function()
        except Exception as error:
            future.set_exception(error)
        else:
            future.set_result(None)

    Thread(target=copy_context().run, args=[resolve_future], daemon=True).start()
    return future


def download_area(
    lat: float, lon: float, radius_m: float, check_cancelled: Callable[[], None]
) -> None:
    """Return when online tiles, fresh or else stale, cover radius_m around (lat, lon).

    check_cancelled is called ten times a second and raises to stop the wait. A request that has
    been sent still completes in the background and is cached: the server would keep working on it
    anyway, and no other request may start before it ends.

    Raises DownloadError if there is neither a usable reply nor a stale tile for each cell.
    """
    if not 0 < radius_m <= MAX_ONLINE_RADIUS_M:
        raise ValueError(f"radius_m must be in (0, {MAX_ONLINE_RADIUS_M:g}], got {radius_m}")
    check_cancelled()
    has_stale_tiles = is_area_cached(lat, lon, radius_m, MAX_STALE_AGE)
    refresh_deadline = time.monotonic() + REFRESH_TIMEOUT_S
    is_abandoned = Event()
    future = start_daemon_thread(lambda: fill_cache(lat, lon, radius_m, is_abandoned))
    try:
        while not wait([future], POLL_INTERVAL_S).done:
            check_cancelled()
            if has_stale_tiles and time.monotonic() > refresh_deadline:
                return
        future.result()
    except DownloadError as error:
        logger.warning("Download failed (%s): %s", error.reason, error)
        if not has_stale_tiles:
            raise
    finally:
        is_abandoned.set()
