"""Turns a database failure in a `flask` command into one line that says what to do."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from psycopg2.errors import InsufficientPrivilege, UndefinedTable
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError, OperationalError, ProgrammingError

from runeline.database import db


def format_cause(error: DBAPIError) -> str:
    """Return the first line of the driver's message."""
    return str(error.orig).strip().partition("\n")[0]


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
        cause = format_cause(error)
        raise click.ClickException(
            f"PostgreSQL is unavailable. Start it, or set DATABASE_URL to its address ({cause})"
        ) from None
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            message = "The database has no tables. Run `flask db upgrade`"
        elif isinstance(error.orig, InsufficientPrivilege):
            message = f"The role in DATABASE_URL must own the database ({format_cause(error)})"
        else:
            raise
        raise click.ClickException(message) from None
