"""Runs the jobs of a queue in a worker: claims each, keeps its heartbeat and handles failures."""

import logging
import time
from collections.abc import Callable
from threading import Event

from flask import Flask
from sqlalchemy.exc import InterfaceError, OperationalError

from runeline.database import db
from runeline.search import job_store
from runeline.search.heartbeat import Heartbeat
from runeline.search.job_store import Claim
from runeline.search.models import QueueName

# Also the longest time that a cancellation stays unnoticed.
HEARTBEAT_INTERVAL_S = 0.25

# Does a queue's part of a job and records the outcome. Its second argument raises to stop it.
JobStep = Callable[[Claim, Callable[[], None]], None]

logger = logging.getLogger(__name__)


class JobInterruptedError(Exception):
    """The claim has ended, or the worker is shutting down."""


class JobRunner:
    def __init__(self, app: Flask, queue: QueueName, step: JobStep) -> None:
        self.app = app
        self.queue = queue
        self.step = step
        self.is_stopping = False

    def stop(self) -> None:
        """Give the running job back and claim no other. Safe in a signal handler."""
        self.is_stopping = True

    def run_queued_jobs(self) -> None:
        """Run jobs until none waits, so that one message is enough for any number of them."""
        with self.app.app_context():
            try:
                while not self.is_stopping and (claim := job_store.claim_next_job(self.queue)):
                    self.run_job(claim)
            except (OperationalError, InterfaceError):
                logger.warning("Database unavailable: the sweep will requeue an unfinished job")

    def run_job(self, claim: Claim) -> None:
        claim_ended = Event()

        def renew_claim() -> None:
            if not job_store.renew_claim(claim):
                claim_ended.set()

        def check_cancelled() -> None:
            if claim_ended.is_set() or self.is_stopping:
                raise JobInterruptedError

        start_time = time.perf_counter()
        try:
            with Heartbeat(self.app, HEARTBEAT_INTERVAL_S, renew_claim):
                self.step(claim, check_cancelled)
        except JobInterruptedError:
            db.session.rollback()
            job_store.release_claim(claim)
        except (OperationalError, InterfaceError):
            raise
        except Exception:
            logger.exception("A job of queue %s failed", self.queue)
            db.session.rollback()
            job_store.finish_job(claim, "failed", "internal_error")
        logger.info("Ran a job of queue %s in %.2f s", self.queue, time.perf_counter() - start_time)
