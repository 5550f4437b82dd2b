"""Sends one query to an Overpass server and returns the body of its reply."""

import time
from collections.abc import Callable
from http import HTTPStatus
from importlib.metadata import version

import requests
import urllib3

from runeline.config import Settings
from runeline.path_data.access import NODE_ACCESS_KEYS, RUNNABLE_HIGHWAYS
from runeline.path_data.errors import DownloadError, OverpassBusyError
from runeline.path_data.grid import Box

QUERY_TIMEOUT_S = 90
QUERY_MEMORY_BYTES = 256 * 1024 * 1024
CONNECT_TIMEOUT_S = 10
CHUNK_SIZE_BYTES = 256 * 1024
BYTES_PER_MB = 1_000_000
BUSY_STATUSES = {HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.GATEWAY_TIMEOUT}


def build_query(box: Box) -> str:
    """Return a query for the highways in box and those of their nodes that may block them."""
    highways = "|".join(sorted(RUNNABLE_HIGHWAYS))
    bounds = ",".join(f"{degrees:.2f}" for degrees in box)
    return (
        f"[out:json][timeout:{QUERY_TIMEOUT_S}][maxsize:{QUERY_MEMORY_BYTES}];\n"
        f'way["highway"~"^({highways})$"]({bounds})->.w;\n'
        ".w out body geom qt;\n"
        f'node(w.w)[~"^({"|".join(NODE_ACCESS_KEYS)})$"~"."];\n'
        "out body qt;"
    )


def build_user_agent(contact: str) -> str:
    details = filter(None, ["GPS art route planner", contact])
    return f"Runeline/{version('runeline')} ({'; '.join(details)})"


def check_status(response: requests.Response) -> None:
    message = f"Overpass answered with status {response.status_code}"
    if response.status_code in BUSY_STATUSES:
        retry_after = response.headers.get("Retry-After", "")
        raise OverpassBusyError(message, int(retry_after) if retry_after.isdecimal() else 0)
    if response.status_code != HTTPStatus.OK:
        raise DownloadError("unavailable", message)


def read_body(response: requests.Response, max_reply_mb: float, deadline: float) -> bytearray:
    """Return the decompressed body. deadline is a value of time.monotonic."""
    body = bytearray()
    # Unlike iter_content, read1 returns what has arrived, so a slow reply cannot outlast deadline.
    while chunk := response.raw.read1(CHUNK_SIZE_BYTES, decode_content=True):
        body += chunk
        if len(body) > max_reply_mb * BYTES_PER_MB:
            raise DownloadError(
                "reply_too_large", f"The reply exceeds OVERPASS_MAX_REPLY_MB ({max_reply_mb:g})"
            )
        if time.monotonic() > deadline:
            raise DownloadError("unavailable", "The reply took longer than OVERPASS_TIMEOUT_S")
    return body


def request_box(box: Box, settings: Settings, count_bytes: Callable[[int], None]) -> bytearray:
    """Return the reply's body. count_bytes receives the transferred size, also after a failure."""
    deadline = time.monotonic() + settings.overpass_timeout_s
    try:
        with requests.post(
            str(settings.overpass_url),
            data={"data": build_query(box)},
            headers={
                "User-Agent": build_user_agent(settings.overpass_contact),
                "Accept-Encoding": "gzip",
            },
            timeout=(CONNECT_TIMEOUT_S, settings.overpass_timeout_s),
            # A redirect would turn the POST into a GET without the query.
            allow_redirects=False,
            stream=True,
        ) as response:
            try:
                check_status(response)
                return read_body(response, settings.overpass_max_reply_mb, deadline)
            finally:
                count_bytes(response.raw.tell())
    except (requests.RequestException, urllib3.exceptions.HTTPError) as error:
        raise DownloadError("unavailable", f"The request failed: {type(error).__name__}") from None
