"""Application factories."""

from importlib.metadata import version

from apiflask import APIFlask
from flask_compress import Compress

from runeline.auth.smtp import init_mail
from runeline.auth.tokens import SECURITY_SCHEMES, init_tokens
from runeline.auth.views import blueprint as auth_blueprint
from runeline.broker import init_broker
from runeline.config import CommandSettings, Settings, load_settings
from runeline.database import init_database
from runeline.errors import init_errors
from runeline.examples.commands import examples_cli
from runeline.examples.views import blueprint as examples_blueprint
from runeline.health import blueprint as health_blueprint
from runeline.logs import init_access_log
from runeline.middleware import init_middleware
from runeline.path_data.commands import regions_cli
from runeline.places.commands import places_cli
from runeline.places.views import blueprint as places_blueprint
from runeline.rate_limits import init_rate_limits
from runeline.responses import forbid_caching
from runeline.saved_routes.views import blueprint as saved_routes_blueprint
from runeline.search.live_updates import init_live_updates
from runeline.search.views import blueprint as search_blueprint

MAX_BODY_BYTES = 1024 * 1024


def create_command_app(database_url: str | None = None) -> APIFlask:
    """Create the application of the `flask` commands: database, commands and API description."""
    app = APIFlask(__name__, title="Runeline API", version=version("runeline"), docs_path=None)
    app.openapi_version = "3.1.0"
    app.security_schemes = SECURITY_SCHEMES
    init_database(app, database_url or load_settings(CommandSettings).database_url)
    init_errors(app)
    app.after_request(forbid_caching)
    app.register_blueprint(examples_blueprint)
    app.register_blueprint(places_blueprint)
    app.register_blueprint(auth_blueprint)
    app.register_blueprint(saved_routes_blueprint)
    app.register_blueprint(search_blueprint)
    app.register_blueprint(health_blueprint)
    app.cli.add_command(examples_cli)
    app.cli.add_command(places_cli)
    app.cli.add_command(regions_cli)
    return app


def create_app(settings: Settings | None = None) -> APIFlask:
    """Create the application of the API and the workers."""
    settings = settings or load_settings(Settings)
    app = create_command_app(settings.database_url)
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        # On lists of coordinates, level 1 is four times as fast as the default and a fifth larger.
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=1,
        COMPRESS_MIMETYPES=["application/json", "application/gpx+xml"],
    )
    init_access_log(app)
    Compress(app)
    init_tokens(app)
    init_mail(app, settings)
    init_rate_limits(app)
    init_broker(app, settings)
    init_live_updates(app, settings)
    # The middleware must wrap Socket.IO's, so it comes last.
    init_middleware(app, settings)
    return app
