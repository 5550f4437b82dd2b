"""Application factories."""

from importlib.metadata import version

from apiflask import APIFlask
from flask_compress import Compress

from runeline.config import CommandSettings, Settings, load_settings
from runeline.database import init_database
from runeline.errors import init_errors

MAX_BODY_BYTES = 1024 * 1024


def create_command_app(database_url: str | None = None) -> APIFlask:
    """Create the application of the `flask` commands: database, commands and API description."""
    app = APIFlask(__name__, title="Runeline API", version=version("runeline"), docs_path=None)
    app.openapi_version = "3.1.0"
    init_database(app, database_url or CommandSettings().database_url)
    init_errors(app)
    # Blueprints and command groups are registered here.
    return app


def create_app(settings: Settings | None = None) -> APIFlask:
    """Create the application of the API and the workers."""
    settings = settings or load_settings()
    app = create_command_app(settings.database_url)
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
    )
    Compress(app)
    # Extensions that need settings are initialised here.
    return app
