"""Fixtures on a real PostgreSQL. Each test process creates and drops a database of its own."""

import uuid

import flask_migrate
import pytest
from sqlalchemy import create_engine, make_url, text

from runeline.app import create_app, create_command_app
from runeline.config import CommandSettings, Settings
from runeline.database import Base, db
from tests.auth.helpers import create_tokens
from tests.saved_routes.helpers import create_account_client


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(CommandSettings().database_url)
    name = f"runeline_test_{uuid.uuid4().hex}"
    engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
    url = server_url.set(database=name).render_as_string(hide_password=False)
    with create_command_app(url).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()
    yield url
    with engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    engine.dispose()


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
def client(app):
    return app.test_client()


@pytest.fixture
def tokens(app):
    return create_tokens(app)


@pytest.fixture
def account_client(app, tokens):
    """A client that sends the access token of a new account."""
    return create_account_client(app, tokens)
