"""Checks what the processes will need, and exits with one line that says what to do."""

import os
import socket
from pathlib import Path

from sqlalchemy import URL, NullPool, create_engine, make_url
from sqlalchemy.exc import DBAPIError

from runeline.command_errors import format_cause
from runeline.database import CONNECT_ARGUMENTS


def check_node_packages(root_directory: Path) -> None:
    if not (root_directory / "node_modules").is_dir():
        raise SystemExit("The app's packages are missing. Run `npm ci` first.")


def check_port_is_free(variable: str, port: int) -> None:
    # macOS lets a wildcard socket bind beside a loopback one, so both addresses are tried.
    for host in ("", "127.0.0.1"):
        try:
            socket.create_server((host, port)).close()
        except OSError as error:
            raise SystemExit(
                f"Port {port} is not available ({os.strerror(error.errno or 0)})."
                f" Stop the program that uses it, or set {variable} to another port."
            ) from None


def execute_statement(url: URL, statement: str) -> None:
    engine = create_engine(
        url,
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args=CONNECT_ARGUMENTS,
    )
    with engine.connect() as connection:
        connection.exec_driver_sql(statement)


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    try:
        execute_statement(url, "SELECT 1")
    except DBAPIError:
        create_database(url)


def create_database(url: URL) -> None:
    name = create_engine(url).dialect.identifier_preparer.quote(url.database or "")
    try:
        # template0 allows UTF-8 on a cluster that was initialised with another encoding.
        statement = f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
        execute_statement(url.set(database="postgres"), statement)
    except DBAPIError as error:
        cause = format_cause(error)
        raise SystemExit(
            f"Database {url.database} is not available. Start PostgreSQL and run the README's"
            f" `createuser` line, or set DATABASE_URL to a server's address ({cause})"
        ) from None
    print(f"Created database {url.database}.")
