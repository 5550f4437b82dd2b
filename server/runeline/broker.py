"""Celery's connection to its broker, which is PostgreSQL unless CELERY_BROKER_URL names another."""

import logging
from typing import Self, cast

import psycopg2
from celery import Celery
from flask import Flask, current_app
from kombu.exceptions import KombuError
from kombu.transport import TRANSPORT_ALIASES, virtual
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import text
from sqlalchemy.exc import SQLAlchemyError

from runeline.config import Settings
from runeline.database import CONNECT_ARGUMENTS, db
from runeline.notifications import Listener

# A trigger on kombu_message notifies this channel.
MESSAGE_CHANNEL = "broker_messages"
# Between two waits, a worker checks whether it should shut down.
MAX_WAIT_S = 0.25
RUN_JOBS_TASK = "run_queued_jobs"
PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0, "interval_step": 0}

logger = logging.getLogger(__name__)


class PostgresTransport(Transport):  # type: ignore[misc]
    """Kombu's SQLAlchemy transport, made to reconnect after every error of a lost connection.

    The original does not reconnect a closed channel, so one failed publish stops beat for good.
    """

    connection_errors = (SQLAlchemyError, psycopg2.Error, *virtual.Transport.connection_errors)


class ListeningTransport(PostgresTransport):
    """The transport of consumers, which waits for NOTIFY instead of polling.

    A message arrives within milliseconds, and an idle worker sends no queries.
    """

    def establish_connection(self) -> Self:
        self.listener = Listener(self.client.hostname, MESSAGE_CHANNEL)
        self.is_queue_empty = False
        return cast(Self, super().establish_connection())

    def close_connection(self, connection: Self) -> None:
        self.listener.close()
        super().close_connection(connection)

    def drain_events(self, connection: Self, timeout: float | None = None) -> None:
        """Deliver a message, or raise TimeoutError, after which the worker calls this again."""
        wait_s = MAX_WAIT_S if self.is_queue_empty else 0
        if self.listener.receive_payloads(wait_s):
            self.is_queue_empty = False
        if self.is_queue_empty:
            raise TimeoutError
        try:
            super().drain_events(connection, timeout=0)
        except TimeoutError:
            self.is_queue_empty = True
            raise


TRANSPORT_ALIASES["publishing-sqla"] = f"{__name__}:PostgresTransport"
TRANSPORT_ALIASES["listening-sqla"] = f"{__name__}:ListeningTransport"


def build_broker_config(settings: Settings) -> dict[str, object]:
    if settings.celery_broker_url:
        return {
            "broker_url": settings.celery_broker_url,
            "broker_transport_options": {"socket_connect_timeout": 2, **PUBLISH_RETRY_POLICY},
            # A worker is busy inside its task, and cannot answer AMQP heartbeats meanwhile.
            "broker_heartbeat": 0,
        }
    return {
        "broker_write_url": f"publishing-sqla+{settings.database_url}",
        "broker_read_url": f"listening-sqla+{settings.database_url}",
        # Each publisher in the pool takes a database connection.
        "broker_pool_limit": 2,
        "broker_transport_options": {
            "pool_pre_ping": True,
            # Job rows survive the loss of a message, so its commit need not wait for the disk.
            "connect_args": {**CONNECT_ARGUMENTS, "options": "-c synchronous_commit=off"},
        },
    }


def init_broker(app: Flask, settings: Settings) -> None:
    celery = Celery("runeline", set_as_current=False)
    celery.conf.update(
        build_broker_config(settings),
        task_ignore_result=True,
        task_publish_retry_policy=PUBLISH_RETRY_POLICY,
    )
    app.extensions["celery"] = celery


def get_celery(app: Flask) -> Celery:
    return cast(Celery, app.extensions["celery"])


def wake_worker(queue: str) -> None:
    """Tell one worker of queue to look for jobs. After a failure, the next sweep does so."""
    try:
        get_celery(current_app).send_task(RUN_JOBS_TASK, queue=queue)
    except (KombuError, SQLAlchemyError) as error:
        logger.warning("Publishing to queue %s failed: %s", queue, type(error).__name__)


def delete_consumed_messages() -> None:
    """Delete what Kombu's SQLAlchemy transport only hides."""
    db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
