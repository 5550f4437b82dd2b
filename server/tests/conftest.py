"""Fixtures on a real PostgreSQL. Each test process creates and drops a database of its own."""

import uuid

import flask_migrate
import pytest
from sqlalchemy import make_url

from runeline.app import create_app, create_command_app
from runeline.config import CommandSettings, Settings
from runeline.database import Base, db
from runeline_dev.launcher.preflight import create_database
from runeline_dev.overpass_stand_in import run_overpass_stand_in
from tests.auth.helpers import create_tokens
from tests.helpers import drop_database
from tests.saved_routes.helpers import create_account_client


@pytest.fixture(scope="session")
def database_url():
    url = make_url(CommandSettings().database_url).set(database=f"runeline_test_{uuid.uuid4().hex}")
    create_database(url)
    url_text = url.render_as_string(hide_password=False)
    with create_command_app(url_text).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()
    yield url_text
    drop_database(url)


@pytest.fixture
def setting_overrides():
    """Override this fixture in a directory or module to change the application's settings."""
    return {}


@pytest.fixture(scope="session")
def default_setting_values(database_url):
    return {
        "database_url": database_url,
        "secret_key": "test-secret-key-of-at-least-32-characters",
        "mail_server": "127.0.0.1",
        "mail_default_sender": "Runeline <sign-in@example.com>",
        "overpass_url": "http://overpass.invalid/api/interpreter",
    }


@pytest.fixture
def settings(default_setting_values, setting_overrides):
    return Settings(**default_setting_values | setting_overrides)


@pytest.fixture
def app(settings):
    """An application whose tables are emptied after the test."""
    app = create_app(settings)
    yield app
    with app.app_context():
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        db.engine.dispose()


@pytest.fixture
def app_context(app):
    with app.app_context():
        yield


@pytest.fixture
def overpass():
    """A running Overpass stand-in. setting_overrides points the application to it."""
    with run_overpass_stand_in() as stand_in:
        yield stand_in


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def tokens(app):
    return create_tokens(app)


@pytest.fixture
def account_client(app, tokens):
    """A client that sends the access token of a new account."""
    return create_account_client(app, tokens)
