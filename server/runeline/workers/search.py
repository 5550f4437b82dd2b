"""The search worker: `celery -A runeline.workers.search worker`. Run one for each core."""

from celery import signals

from runeline.app import create_app
from runeline.matching.search import compile_kernels
from runeline.search.search_step import run_search
from runeline.workers.factory import connect_signal, create_job_worker, report_readiness

flask_app = create_app()
celery = create_job_worker(flask_app, "search", run_search)
# The worker consumes, and reports that it is ready, only after this has returned.
connect_signal(signals.worker_init, compile_kernels)
report_readiness(flask_app)
