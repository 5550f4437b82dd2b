"""A thread that repeats a database write while the main thread computes."""

import logging
from collections.abc import Callable
from threading import Event, Thread

from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

logger = logging.getLogger(__name__)


def write_in_context(app: Flask, write: Callable[[], None]) -> None:
    """Call write with a database session of its own. A database error is only logged."""
    try:
        with app.app_context():
            write()
    except SQLAlchemyError as error:
        logger.warning("Writing a heartbeat failed: %s", type(error).__name__)


class Heartbeat:
    """Calls write every interval_s until it is stopped."""

    def __init__(self, app: Flask, interval_s: float, write: Callable[[], None]) -> None:
        self.app = app
        self.interval_s = interval_s
        self.write = write
        self.stopped = Event()
        self.thread = Thread(target=self.run, daemon=True)

    def start(self) -> None:
        self.thread.start()

    def stop(self) -> None:
        self.stopped.set()
        if self.thread.is_alive():
            self.thread.join()

    def __enter__(self) -> None:
        self.start()

    def __exit__(self, *_exception_info: object) -> None:
        self.stop()

    def run(self) -> None:
        while not self.stopped.wait(self.interval_s):
            write_in_context(self.app, self.write)
