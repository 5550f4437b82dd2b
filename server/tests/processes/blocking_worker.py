"""The production search worker with a search that lasts while a file exists."""

import os
import time
from pathlib import Path

from runeline.app import create_app
from runeline.workers.factory import create_job_worker, report_readiness
from tests.search.helpers import finish_with_route


def run_blocking_search(claim, check_cancelled):
    while Path(os.environ["BLOCK_FILE_DIRECTORY"], str(claim.job_id)).exists():
        check_cancelled()
        time.sleep(0.01)
    finish_with_route(claim)


flask_app = create_app()
celery = create_job_worker(flask_app, "search", run_blocking_search)
report_readiness(flask_app)
