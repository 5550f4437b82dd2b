"""Gunicorn reads this file from its working directory. WEB_CONCURRENCY sets the process count."""

import gc

from runeline.config import Settings, load_settings
from runeline.database_timeout import enable_reply_timeout
from runeline.logs import build_log_config

# Threads that stay free for HTTP requests when every socket is in use.
REQUEST_THREAD_COUNT = 16

settings = load_settings(Settings)

wsgi_app = "runeline.app:create_app()"
worker_class = "gthread"
threads = settings.socket_limit + REQUEST_THREAD_COUNT
# Open sockets would otherwise hold up a restart. Their clients reconnect or poll.
graceful_timeout = 10
logconfig_dict = build_log_config(settings.log_level)
# Its default path is shared by every instance that the user runs.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    enable_reply_timeout()
    # A full garbage collection of the loaded modules would pause requests.
    gc.freeze()
