"""The command and the environment of each development process."""

import os
import socket
import sys
from ipaddress import ip_address
from pathlib import Path

import psutil

from runeline_dev.dev_settings import DevSettings
from runeline_dev.launcher.process_group import ProcessGroup

ROOT_DIRECTORY = Path(__file__).parents[4]
SERVER_DIRECTORY = ROOT_DIRECTORY / "server"
CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app"]
GUNICORN_COMMAND = [sys.executable, "-m", "gunicorn"]
EXPO_COMMAND = [str(ROOT_DIRECTORY / "node_modules/.bin/expo"), "start"]

SERVER_DEFAULTS = {
    # Fixed, so that a sign-in outlasts a restart.
    "SECRET_KEY": "development-secret-key-that-protects-nothing",
    "LOG_LEVEL": "WARNING",
    # Development containers run as root, about which each Celery process would warn.
    "PYTHONWARNINGS": "ignore:You're running the worker with superuser privileges",
    "MAIL_DEFAULT_SENDER": "Runeline <sign-in@example.com>",
}
INBOX_DEFAULTS = {
    "DEV_HAS_INBOX": "true",
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_SECURITY": "none",
    "SIGN_IN_CODES_PER_EMAIL_PER_HOUR": "1000",
    "SIGN_IN_CODES_PER_IP_PER_HOUR": "10000",
    "SIGN_IN_CODES_PER_HOUR": "10000",
}
# These keep the Expo CLI off the network and away from the desktop.
EXPO_DEFAULTS = {
    "EXPO_OFFLINE": "1",
    "EXPO_NO_TELEMETRY": "1",
    "EXPO_NO_TYPESCRIPT_SETUP": "1",
    "EXPO_UNSTABLE_HEADLESS": "1",
    "BROWSER": "none",
}


def build_server_environment(settings: DevSettings, overrides: dict[str, str]) -> dict[str, str]:
    """Return the caller's variables, with development defaults below and overrides above."""
    environment = {name: value for name, value in os.environ.items() if value}
    environment["DATABASE_URL"] = settings.database_url
    if settings.dev_extract_directory:
        environment["DEV_EXTRACT_DIRECTORY"] = str(settings.dev_extract_directory)
    inbox_defaults = {} if "MAIL_SERVER" in environment else INBOX_DEFAULTS
    return SERVER_DEFAULTS | inbox_defaults | environment | overrides


def find_lan_address() -> str:
    """Return the IPv4 address under which a phone on the same network reaches this computer."""
    statistics = psutil.net_if_stats()
    addresses = [
        address.address
        for interface, interface_addresses in psutil.net_if_addrs().items()
        for address in interface_addresses
        # Tunnels have no broadcast address.
        if statistics[interface].isup and address.family == socket.AF_INET and address.broadcast
        if not ip_address(address.address).is_link_local
    ]
    # Container bridges usually have 172.x addresses.
    return min(addresses, key=lambda address: address.startswith("172."), default="127.0.0.1")


def start_workers(processes: ProcessGroup) -> None:
    for kind in ("search", "download", "maintenance"):
        command = [*CELERY_COMMAND, f"runeline.workers.{kind}", "worker"]
        processes.start(f"{kind} worker", command, SERVER_DIRECTORY, os.environ)
    command = [*CELERY_COMMAND, "runeline.workers.maintenance", "beat"]
    processes.start("scheduler", command, SERVER_DIRECTORY, os.environ)


def start_api(processes: ProcessGroup, port: int) -> None:
    # Phones connect over the LAN. The inbox lives in memory, so there is a single process.
    options = [f"--bind=0.0.0.0:{port}", "--workers=1", "--graceful-timeout=1"]
    command = [*GUNICORN_COMMAND, *options, "runeline_dev.app:create_dev_app()"]
    processes.start("API", command, SERVER_DIRECTORY, os.environ)


def start_metro(processes: ProcessGroup, settings: DevSettings, lan_address: str) -> None:
    for project, host, options in (
        ("preview", "localhost", ["--web", f"--port={settings.preview_port}"]),
        ("phone", lan_address, ["--dev-client", f"--port={settings.metro_port}"]),
    ):
        defaults = EXPO_DEFAULTS | {
            "EXPO_PUBLIC_API_URL": f"http://{host}:{settings.api_port}",
            "REACT_NATIVE_PACKAGER_HOSTNAME": host,
        }
        command = [*EXPO_COMMAND, f"dev/{project}", *options]
        processes.start(f"{project} bundler", command, ROOT_DIRECTORY, {**defaults, **os.environ})
