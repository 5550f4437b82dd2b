"""The download worker: `celery -A runeline.workers.download worker`. One is enough."""

from runeline.app import create_app
from runeline.search.download_step import run_download
from runeline.workers.factory import create_job_worker

celery = create_job_worker(create_app(), "download", run_download)
