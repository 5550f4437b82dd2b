"""Turns a database failure in a `flask` command into one line that says what to do."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from psycopg2.errors import UndefinedTable
from sqlalchemy import text
from sqlalchemy.exc import OperationalError, ProgrammingError

from runeline.database import db


@contextmanager
def report_database_errors() -> Iterator[None]:
    """Decorate a command with `@report_database_errors()`, below `@group.command`.

    The database is contacted first, so that a long command fails before it reads its input.
    """
    try:
        with db.engine.connect() as connection:
            connection.execute(text("SELECT 1"))
        yield
    except OperationalError as error:
        cause = str(error.orig).strip().partition("\n")[0]
        raise click.ClickException(
            f"PostgreSQL is unavailable. Start it, or set DATABASE_URL to its address ({cause})"
        ) from None
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        raise click.ClickException("The database has no tables. Run `flask db upgrade`") from None
