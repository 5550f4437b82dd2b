"""Bounds the wait for a PostgreSQL server that keeps its connections open but does not answer.

TCP keepalives miss that case, because the server's kernel answers them, and `statement_timeout`
needs a working server.
"""

import selectors

import psycopg2
from psycopg2 import extensions

REPLY_TIMEOUT_S = 5


def wait_for_socket(connection: extensions.connection, event: int, timeout_s: float) -> bool:
    """Return whether event, a constant of selectors, occurred within timeout_s."""
    with selectors.DefaultSelector() as selector:
        selector.register(connection, event)
        return bool(selector.select(timeout_s))


def wait_for_reply(connection: extensions.connection) -> None:
    """A wait callback. When it raises, psycopg2 closes the connection, and the pool discards it."""
    while (state := connection.poll()) != extensions.POLL_OK:
        event = selectors.EVENT_READ if state == extensions.POLL_READ else selectors.EVENT_WRITE
        if not wait_for_socket(connection, event, REPLY_TIMEOUT_S):
            raise psycopg2.OperationalError(f"PostgreSQL did not answer within {REPLY_TIMEOUT_S} s")


def enable_reply_timeout() -> None:
    """Apply the timeout to every connection of this process, which then cannot use COPY."""
    extensions.set_wait_callback(wait_for_reply)
