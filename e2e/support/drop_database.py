"""Drops the database that the URL in the first argument names."""

import sys
from contextlib import closing

import psycopg2
from psycopg2 import sql
from psycopg2.extensions import parse_dsn

database_url = sys.argv[1]
database_name = sql.Identifier(parse_dsn(database_url)["dbname"])

with closing(psycopg2.connect(database_url, dbname="postgres")) as connection:
    connection.autocommit = True
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database_name)
    connection.cursor().execute(statement)
