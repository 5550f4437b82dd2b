"""Configures the Celery application of a worker process."""

import gc
import logging.config
from collections.abc import Callable
from functools import partial
from uuid import uuid4

from celery import Celery, signals
from celery.utils.dispatch import Signal
from flask import Flask

from runeline.broker import RUN_JOBS_TASK, get_celery
from runeline.config import get_settings
from runeline.logs import build_log_config
from runeline.search.heartbeat import Heartbeat, write_in_context
from runeline.search.models import QueueName
from runeline.search.runner import JobRunner, JobStep
from runeline.search.worker_registry import (
    WORKER_HEARTBEAT_INTERVAL_S,
    register_worker,
    unregister_worker,
)


def connect_signal(signal: Signal, receiver: Callable[[], None]) -> None:
    signal.connect(lambda **_arguments: receiver(), weak=False)


def create_worker(app: Flask, queue: str) -> Celery:
    celery = get_celery(app)
    celery.conf.update(
        task_default_queue=queue,
        # A process runs one task at a time, and takes no message that an idle one could have.
        worker_pool="solo",
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )
    with app.app_context():
        log_config = build_log_config(get_settings().log_level)
    connect_signal(signals.setup_logging, partial(logging.config.dictConfig, log_config))
    return celery


def create_job_worker(app: Flask, queue: QueueName, step: JobStep) -> Celery:
    celery = create_worker(app, queue)
    runner = JobRunner(app, queue, step)

    @celery.task(name=RUN_JOBS_TASK, shared=False)
    def run_queued_jobs() -> None:
        runner.run_queued_jobs()

    # A full garbage collection of the loaded modules would add tens of milliseconds to a job.
    connect_signal(signals.worker_ready, gc.freeze)
    connect_signal(signals.worker_shutting_down, runner.stop)
    return celery


def report_readiness(app: Flask) -> None:
    """Keep a heartbeat row from the moment that the worker consumes until it shuts down."""
    worker_id = uuid4()
    register = partial(register_worker, worker_id)
    heartbeat = Heartbeat(app, WORKER_HEARTBEAT_INTERVAL_S, register)

    def start_heartbeat() -> None:
        write_in_context(app, register)
        heartbeat.start()

    def stop_heartbeat() -> None:
        heartbeat.stop()
        write_in_context(app, partial(unregister_worker, worker_id))

    connect_signal(signals.worker_ready, start_heartbeat)
    connect_signal(signals.worker_shutdown, stop_heartbeat)
