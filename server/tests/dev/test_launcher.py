import os
import socket
import uuid

import psutil
import pytest
from sqlalchemy import make_url

from runeline.config import load_settings
from runeline_dev.dev_settings import DevSettings
from runeline_dev.launcher import preflight
from runeline_dev.launcher.process_group import ProcessGroup
from runeline_dev.launcher.services import build_server_environment
from tests.helpers import wait_until


@pytest.fixture
def missing_database_url(database_url):
    server_url = make_url(database_url)
    name = f"Runeline-test-{uuid.uuid4().hex}"
    yield server_url.set(database=name)
    preflight.execute_statement(server_url, f'DROP DATABASE IF EXISTS "{name}"')


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


def test_taken_port_names_its_variable():
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(SystemExit, match="set API_PORT to another port"),
    ):
        preflight.check_port_is_free("API_PORT", listener.getsockname()[1])


def test_missing_node_packages_name_the_install_command(tmp_path):
    with pytest.raises(SystemExit, match="npm ci"):
        preflight.check_node_packages(tmp_path)


def test_invalid_variable_is_named(monkeypatch):
    monkeypatch.setenv("API_PORT", "eighty")

    with pytest.raises(SystemExit, match="API_PORT: "):
        load_settings(DevSettings)


def test_missing_database_is_created(missing_database_url, capsys):
    for _ in range(2):
        preflight.create_database_if_missing(missing_database_url.render_as_string(False))

    assert capsys.readouterr().out == f"Created database {missing_database_url.database}.\n"


def test_unreachable_server_gives_one_line_with_advice(tmp_path):
    with pytest.raises(SystemExit, match=r"\A.*Start PostgreSQL.*DATABASE_URL.*\Z"):
        preflight.create_database_if_missing(f"postgresql+psycopg2:///runeline?host={tmp_path}")


def test_own_mail_server_replaces_inbox(monkeypatch):
    monkeypatch.setenv("MAIL_SERVER", "mail.example.com")

    environment = build_server_environment(DevSettings(), {})

    assert {"DEV_HAS_INBOX", "MAIL_SECURITY"}.isdisjoint(environment)


def test_stopping_ends_descendants_of_children(tmp_path):
    with ProcessGroup() as group:
        group.start("shell", ["sh", "-c", "sleep 60 & wait"], tmp_path, os.environ)
        (grandchild,) = wait_until(group.processes["shell"].children)

    assert wait_until(lambda: has_exited(grandchild), timeout_s=30)


def test_exited_child_is_reported_by_name(tmp_path):
    with ProcessGroup() as group:
        group.start("search worker", ["sh", "-c", "exit 3"], tmp_path, os.environ)

        with pytest.raises(SystemExit, match="The search worker exited with code 3"):
            wait_until(group.check_running)
