"""The development entry of the API: the production application plus its stand-ins."""

from flask import Flask
from flask_cors import CORS

from runeline.app import create_app
from runeline.config import Settings, load_settings
from runeline_dev.canned_jobs import init_canned_jobs
from runeline_dev.dev_settings import DevSettings
from runeline_dev.inbox import Inbox, create_inbox_blueprint
from runeline_dev.tiles.views import create_tile_blueprint

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1):\d+$"
EXPOSED_HEADERS = ["Content-Disposition", "ETag", "Retry-After"]
PREFLIGHT_MAX_AGE_S = 3600


def create_dev_app(
    settings: Settings | None = None, dev_settings: DevSettings | None = None
) -> Flask:
    settings = settings or load_settings(Settings)
    dev_settings = dev_settings or load_settings(DevSettings)

    inbox = Inbox()
    if dev_settings.dev_has_inbox:
        inbox.start()
        settings = settings.model_copy(update={"mail_port": inbox.port})

    app = create_app(settings)
    app.register_blueprint(create_inbox_blueprint(inbox))
    app.register_blueprint(
        create_tile_blueprint(dev_settings.dev_extract_directory, dev_settings.dev_has_demo_streets)
    )
    init_canned_jobs(app, dev_settings.dev_canned_job)
    CORS(
        app,
        origins=[PREVIEW_ORIGIN_PATTERN],
        expose_headers=EXPOSED_HEADERS,
        max_age=PREFLIGHT_MAX_AGE_S,
    )
    return app
