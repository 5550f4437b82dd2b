"""Database and thread helpers for the tests of every package."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import NullPool, create_engine, func, select, text

from runeline.database import db


def drop_database(url):
    """WITH (FORCE) would need a superuser whenever autovacuum is connected."""
    engine = create_engine(
        url.set(database="postgres"), poolclass=NullPool, isolation_level="AUTOCOMMIT"
    )
    end_own_sessions = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = :name AND usename = current_user"
    )
    with engine.connect() as connection:
        connection.execute(end_own_sessions, {"name": url.database})
        connection.execute(text(f'DROP DATABASE "{url.database}"'))


def execute_statement(app, statement):
    with app.app_context():
        db.session.execute(statement)
        db.session.commit()


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


def run_concurrently(function, count):
    """Return function(index) for count threads that start at the same moment."""
    barrier = Barrier(count)

    def run_after_barrier(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_after_barrier, range(count)))


def wait_until(condition, timeout_s=60):
    """Return the first true value of condition."""
    deadline = time.monotonic() + timeout_s
    while not (value := condition()):
        assert time.monotonic() < deadline, f"the condition was still false after {timeout_s} s"
        time.sleep(0.02)
    return value
