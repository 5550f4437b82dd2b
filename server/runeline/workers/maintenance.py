"""The periodic tasks: `celery -A runeline.workers.maintenance worker`, and the same with `beat`.

They have a worker of their own, because they must run while every other worker is busy.
"""

import logging
from collections.abc import Callable

from sqlalchemy.exc import InterfaceError, OperationalError

from runeline.app import create_app
from runeline.maintenance import delete_expired_rows, sweep_jobs
from runeline.workers.factory import create_worker

SWEEP_INTERVAL_S = 5
CLEANUP_INTERVAL_S = 60

logger = logging.getLogger(__name__)
flask_app = create_app()
celery = create_worker(flask_app, "maintenance")
# The schedule is fixed, so beat needs no file to remember it.
celery.conf.beat_scheduler = "celery.beat:Scheduler"


def schedule_function(function: Callable[[], None], interval_s: int) -> None:
    @celery.task(name=function.__name__, shared=False)
    def run_function() -> None:
        try:
            with flask_app.app_context():
                function()
        except (OperationalError, InterfaceError):
            logger.warning("Database unavailable: %s was skipped", function.__name__)

    celery.add_periodic_task(interval_s, run_function.s())


schedule_function(sweep_jobs, SWEEP_INTERVAL_S)
schedule_function(delete_expired_rows, CLEANUP_INTERVAL_S)
