"""Re-importing a region while searches read it."""

import os
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

import pytest
from cachetools import LRUCache
from sqlalchemy import text

from runeline.database import db
from runeline.path_data import networks, region_import, tile_store
from runeline.path_data.regions import list_regions
from tests.helpers import wait_until
from tests.path_data.extracts import (
    LAT,
    A,
    B,
    C,
    Extract,
    list_segments,
    load_prepared_network,
)


@pytest.fixture
def old_region(import_extract):
    import_extract(Extract().add_way(A, B))


@pytest.fixture
def new_extract_path(tmp_path):
    return Extract().add_way(B, C).write(tmp_path / "region.osm.pbf")


def count_blocked_sessions():
    query = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with db.engine.connect() as connection:
        return connection.scalar(query)


def block_place_writes(connection):
    """Stop each import at its last step, with its tiles written and not yet committed."""
    connection.execute(text("LOCK TABLE local_names IN SHARE MODE"))


@pytest.mark.usefixtures("old_region")
def test_process_with_cached_tiles_notices_a_reimport(import_extract):
    load_prepared_network()

    import_extract(Extract().add_way(B, C))

    assert list_segments(load_prepared_network()) == [(B, C)]


@pytest.mark.usefixtures("old_region")
def test_search_during_a_reimport_reads_the_old_region(import_extract, monkeypatch):
    store_tiles = region_import.store_tiles
    loaded_networks = []

    def store_tiles_and_load(*arguments):
        store_tiles(*arguments)
        loaded_networks.append(load_prepared_network())

    monkeypatch.setattr(region_import, "store_tiles", store_tiles_and_load)

    import_extract(Extract().add_way(B, C))

    assert list(map(list_segments, loaded_networks)) == [[(A, B)]]


@pytest.mark.usefixtures("old_region")
def test_reimport_between_the_queries_of_a_search_is_invisible(import_extract, monkeypatch):
    def reimport_and_read_tiles(*arguments):
        import_extract(Extract().add_way(B, C))
        return tile_store.read_tiles(*arguments)

    tile_store.tiles_by_digest.clear()
    monkeypatch.setattr(networks, "read_tiles", reimport_and_read_tiles)

    assert list_segments(load_prepared_network()) == [(A, B)]


@pytest.mark.usefixtures("old_region")
def test_killed_import_leaves_the_old_region(new_extract_path, database_url):
    command = [sys.executable, "-m", "flask", "--app", "runeline.app:create_command_app"]
    command += ["regions", "import", str(new_extract_path)]
    with db.engine.connect() as connection:
        block_place_writes(connection)
        with subprocess.Popen(command, env=os.environ | {"DATABASE_URL": database_url}) as process:
            try:
                wait_until(count_blocked_sessions)
            finally:
                process.kill()
    # This lock is granted when the transaction of the killed import has ended.
    db.session.execute(text("LOCK TABLE regions IN SHARE MODE"))

    assert list_segments(load_prepared_network()) == [(A, B)]


def test_simultaneous_imports_of_one_name_leave_one_region(app, app_context, new_extract_path):
    def import_in_own_context():
        with app.app_context():
            region_import.import_region(new_extract_path)

    with ThreadPoolExecutor() as executor, db.engine.connect() as connection:
        block_place_writes(connection)
        futures = [executor.submit(import_in_own_context) for _ in range(2)]
        wait_until(lambda: count_blocked_sessions() == 2)

    assert [future.exception() for future in futures] == [None, None]
    assert len(list_regions()) == 1


def test_network_larger_than_the_cache_loads_whole(import_extract, monkeypatch):
    east = (15.45, LAT)
    import_extract(Extract().add_way(A, east, A))
    one_tile_bytes = 1.5 * tile_store.TILE_OVERHEAD_BYTES
    small_cache = LRUCache(one_tile_bytes, getsizeof=tile_store.measure_tile_bytes)
    monkeypatch.setattr(tile_store, "tiles_by_digest", small_cache)

    assert list_segments(load_prepared_network()) == [(A, east), (east, A)]
    assert len(small_cache) == 1
