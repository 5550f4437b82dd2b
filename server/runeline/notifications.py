"""Receives PostgreSQL's NOTIFY messages on a dedicated connection."""

import selectors

import psycopg2
from psycopg2.extensions import make_dsn

from runeline.database import CONNECT_ARGUMENTS
from runeline.database_timeout import wait_for_socket


class Listener:
    def __init__(self, database_url: str, channel: str) -> None:
        dsn = make_dsn(database_url.replace("+psycopg2", "", 1), **CONNECT_ARGUMENTS)
        self.connection = psycopg2.connect(dsn)
        self.connection.autocommit = True
        with self.connection.cursor() as cursor:
            cursor.execute(f"LISTEN {channel}")

    def receive_payloads(self, timeout_s: float) -> set[str]:
        """Return the payloads since the last call, after waiting up to timeout_s for the first."""
        wait_for_socket(self.connection, selectors.EVENT_READ, timeout_s)
        self.connection.poll()
        payloads = {notification.payload for notification in self.connection.notifies}
        self.connection.notifies.clear()
        return payloads

    def close(self) -> None:
        self.connection.close()
