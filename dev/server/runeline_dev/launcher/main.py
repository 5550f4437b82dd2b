"""Starts the API, the workers, the stand-ins and Metro, and stops them all on Ctrl-C."""

import argparse
import json
import math
import os
import signal
import time
from contextlib import ExitStack, suppress
from pathlib import Path

import flask_migrate
import requests

from runeline.app import create_command_app
from runeline.config import Settings, load_settings
from runeline.database import db
from runeline.path_data.errors import RegionImportError
from runeline.places.town_import import has_towns
from runeline_dev.canned_jobs import CANNED_JOB_NAMES
from runeline_dev.dev_settings import DevSettings
from runeline_dev.launcher import preflight, services
from runeline_dev.launcher.process_group import ProcessGroup
from runeline_dev.overpass_stand_in import run_overpass_stand_in
from runeline_dev.place_seed import seed_places
from runeline_dev.sample_region import seed_extracts, seed_sample_region

PUBLIC_OVERPASS_URL = "https://overpass-api.de/api/interpreter"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
POLL_INTERVAL_S = 0.25
SLOW_START_S = 8


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="npm run dev --", description=__doc__)
    parser.add_argument("--online", action="store_true", help="use the public Overpass server")
    parser.add_argument("--no-metro", action="store_true", help="start the server only")
    parser.add_argument(
        "--canned-job", choices=CANNED_JOB_NAMES, help="answer every search with this job"
    )
    return parser.parse_args()


def ignore_stop_signals() -> None:
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)


def handle_stop_signal(_signal_number: int, _frame: object) -> None:
    # Ctrl-C arrives twice, from the terminal and from npm. The second must not cut the stop short.
    ignore_stop_signals()
    raise KeyboardInterrupt


def run_preflight_checks(settings: DevSettings, has_metro: bool) -> None:
    preflight.check_node_packages(services.ROOT_DIRECTORY)
    preflight.check_port_is_free("API_PORT", settings.api_port)
    preflight.check_port_is_free("DEV_OVERPASS_PORT", settings.dev_overpass_port)
    if has_metro:
        preflight.check_port_is_free("METRO_PORT", settings.metro_port)
        preflight.check_port_is_free("PREVIEW_PORT", settings.preview_port)
    preflight.create_database_if_missing(settings.database_url)


def seed_database(extract_directory: Path | None) -> None:
    """Import the sample data. Each step returns at once when it is already done."""
    if not has_towns():
        print("Seeding the sample region and the towns…")
    seed_sample_region()
    if extract_directory:
        try:
            seed_extracts(extract_directory)
        except RegionImportError as error:
            raise SystemExit(f"DEV_EXTRACT_DIRECTORY: {error}.") from None
    seed_places()


def fetch_text(port: int, path: str) -> str:
    """Return the reply of a local server, or an empty string when it does not answer yet."""
    with requests.Session() as session, suppress(requests.RequestException):
        # A proxy from the environment cannot reach this computer's loopback address.
        session.trust_env = False
        return session.get(f"http://127.0.0.1:{port}{path}", timeout=2).text
    return ""


def is_ready(settings: DevSettings, has_metro: bool) -> bool:
    metro_ports = [settings.preview_port, settings.metro_port] if has_metro else []
    health = json.loads(fetch_text(settings.api_port, "/health") or "{}")
    is_worker_ready = bool(health.get("workerReady"))
    return is_worker_ready and all(fetch_text(port, "/status") for port in metro_ports)


def wait_until_ready(processes: ProcessGroup, settings: DevSettings, has_metro: bool) -> None:
    notice_time = time.monotonic() + SLOW_START_S
    while not is_ready(settings, has_metro):
        processes.check_running()
        if time.monotonic() > notice_time:
            print("Still starting. The first start compiles the search, which can take a minute…")
            notice_time = math.inf
        time.sleep(POLL_INTERVAL_S)


def print_addresses(
    settings: DevSettings, lan_address: str, has_metro: bool, has_demo_streets: bool
) -> None:
    lines = ["", "Runeline is ready. Ctrl-C stops it.", ""]
    if has_metro:
        lines += [
            f"  Preview  http://localhost:{settings.preview_port}",
            f"  Phone    http://{lan_address}:{settings.metro_port} in the development build",
        ]
    lines.append(
        f"  API      http://localhost:{settings.api_port}"
        f" (phones: http://{lan_address}:{settings.api_port})"
    )
    if has_demo_streets:
        lines += [
            "",
            "Demo streets outside prepared regions. For real ones: npm run dev -- --online",
        ]
    print("\n".join([*lines, ""]))


def run_services(arguments: argparse.Namespace, stack: ExitStack) -> None:
    settings = load_settings(DevSettings)
    has_metro = not arguments.no_metro
    run_preflight_checks(settings, has_metro)

    overpass_url = os.environ.get("OVERPASS_URL") or (arguments.online and PUBLIC_OVERPASS_URL)
    has_demo_streets = not overpass_url
    if not overpass_url:
        overpass_url = stack.enter_context(run_overpass_stand_in(settings.dev_overpass_port)).url
    overrides = {
        "OVERPASS_URL": overpass_url,
        "DEV_HAS_DEMO_STREETS": str(has_demo_streets),
        "DEV_CANNED_JOB": arguments.canned_job or "",
    }
    os.environ.update(services.build_server_environment(settings, overrides))
    load_settings(Settings)

    processes = stack.enter_context(ProcessGroup())
    stack.callback(ignore_stop_signals)
    lan_address = services.find_lan_address()
    if has_metro:
        services.start_metro(processes, settings, lan_address)
    with create_command_app(settings.database_url).app_context():
        flask_migrate.upgrade()
        # The search worker compiles its kernels while the first start seeds.
        services.start_workers(processes)
        seed_database(settings.dev_extract_directory)
        db.session.close()
        db.engine.dispose()
    services.start_api(processes, settings.api_port)

    wait_until_ready(processes, settings, has_metro)
    print_addresses(settings, lan_address, has_metro, has_demo_streets)
    while True:
        processes.check_running()
        time.sleep(POLL_INTERVAL_S)


def main() -> None:
    arguments = parse_arguments()
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, handle_stop_signal)
    with suppress(KeyboardInterrupt), ExitStack() as stack:
        run_services(arguments, stack)
