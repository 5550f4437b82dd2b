"""Runs the API as a real gunicorn process."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from pydantic import SecretStr

SERVER_DIRECTORY = Path(__file__).parent.parent


def build_environment(settings):
    """Return the environment in which a process loads the same settings."""
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if name in settings.model_fields_set
    }
    return os.environ | variables


@contextmanager
def run_api_process(settings):
    """Yield the API's base URL. The socket queues requests until the process has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=build_environment(settings),
            pass_fds=[listener.fileno()],
        )
    with process:
        try:
            yield url
        finally:
            process.terminate()
