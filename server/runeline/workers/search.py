"""The search worker: `celery -A runeline.workers.search worker`. Run one for each core."""

from runeline.app import create_app
from runeline.matching.search import compile_kernels
from runeline.search.search_step import run_search
from runeline.workers.factory import create_job_worker, report_readiness

flask_app = create_app()
celery = create_job_worker(flask_app, "search", run_search)
# Celery starts to consume, and the worker reports that it is ready, only after this has returned.
compile_kernels()
report_readiness(flask_app)
