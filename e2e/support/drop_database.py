"""Drops the database that the URL in the first argument names."""

import sys
from contextlib import closing

import psycopg2
from psycopg2 import sql
from psycopg2.extensions import parse_dsn

database_url = sys.argv[1]
database_name = parse_dsn(database_url)["dbname"]

with closing(psycopg2.connect(database_url, dbname="postgres")) as connection:
    connection.autocommit = True
    cursor = connection.cursor()
    # WITH (FORCE) would need a superuser whenever autovacuum is connected.
    cursor.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = %s AND usename = current_user",
        [database_name],
    )
    cursor.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(database_name)))
