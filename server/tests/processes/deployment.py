"""Real Celery processes and an HTTP client of the real API, on one database."""

import subprocess
import sys
import uuid

import requests

from runeline.app import create_app
from runeline.broker import get_celery
from runeline.search.models import Job
from tests.api_process import SERVER_DIRECTORY, build_environment
from tests.helpers import wait_until
from tests.search.helpers import age_jobs, build_body

REQUEST_TIMEOUT_S = 60


class Deployment:
    def __init__(self, settings, api_url, directory):
        self.app = create_app(settings)
        self.api_url = api_url
        self.directory = directory
        self.log_path = directory / "workers.log"
        self.environment = build_environment(settings) | {"BLOCK_FILE_DIRECTORY": str(directory)}
        self.processes = []
        self.start_celery("runeline.workers.maintenance", "worker")
        self.start_celery("runeline.workers.maintenance", "beat")
        self.start_search_worker()

    def start_celery(self, module, command):
        with self.log_path.open("a") as log:
            process = subprocess.Popen(
                [sys.executable, "-m", "celery", "--app", module, command],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log,
                stderr=log,
            )
        self.processes.append(process)
        return process

    def start_search_worker(self):
        self.search_worker = self.start_celery("tests.processes.blocking_worker", "worker")

    def close(self):
        for process in self.processes:
            process.kill()
            process.wait()

    def request(self, method, path, **arguments):
        return requests.request(method, self.api_url + path, timeout=REQUEST_TIMEOUT_S, **arguments)

    def submit_search(self, job_id=None):
        response = self.request("POST", "/search", json=build_body(id=job_id))
        response.raise_for_status()
        return response.json()["id"]

    def start_blocked_search(self):
        """Return the id of a job that the worker searches until unblock_search is called."""
        job_id = str(uuid.uuid4())
        (self.directory / job_id).touch()
        self.submit_search(job_id)
        wait_until(lambda: self.get_status(job_id) == "searching")
        return job_id

    def unblock_search(self, job_id):
        (self.directory / job_id).unlink()

    def get_status(self, job_id):
        return self.request("GET", f"/search/{job_id}").json()["status"]

    def wait_for_final_status(self, job_id):
        wait_until(lambda: self.get_status(job_id) not in ("queued", "searching"))
        return self.get_status(job_id)

    def skip_heartbeat_timeout(self):
        """Age the heartbeats and request a sweep, instead of waiting 15 s for both."""
        age_jobs(self.app, Job.heartbeat_at, seconds=11)
        get_celery(self.app).send_task("sweep_jobs", queue="maintenance")
