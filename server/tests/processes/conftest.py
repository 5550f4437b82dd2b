from contextlib import closing

import flask_migrate
import pytest

from runeline.app import create_command_app
from runeline.config import Settings
from tests.api_process import run_api_process
from tests.processes.cluster import run_cluster
from tests.processes.deployment import Deployment
from tests.search.helpers import add_prepared_region

SOCKET_LIMIT = 2


@pytest.fixture(scope="package")
def cluster():
    with run_cluster() as cluster:
        app = create_command_app(cluster.url)
        with app.app_context():
            flask_migrate.upgrade()
        add_prepared_region(app)
        yield cluster


@pytest.fixture(scope="package")
def shared_deployment(cluster, default_setting_values, tmp_path_factory):
    overrides = {"database_url": cluster.url, "socket_limit": SOCKET_LIMIT}
    settings = Settings(**default_setting_values | overrides)
    directory = tmp_path_factory.mktemp("deployment")
    with (
        run_api_process(settings) as api_url,
        closing(Deployment(settings, api_url, directory)) as deployment,
    ):
        yield deployment


@pytest.fixture
def deployment(shared_deployment, cluster):
    """The running processes. Whatever a test stops is started again after it."""
    yield shared_deployment
    if not cluster.is_running:
        cluster.start()
    if shared_deployment.search_worker.poll() is not None:
        shared_deployment.start_search_worker()
