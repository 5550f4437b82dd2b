"""A loopback HTTP server that answers the production Overpass query with generated streets."""

import gzip
import re
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from time import monotonic
from urllib.parse import parse_qs

from pydantic import TypeAdapter

from runeline.path_data.grid import Box
from runeline_dev.overpass_stand_in_replies import Behaviour, Reply, build_reply

BOX_PATTERN = re.compile(r"\((-?[\d.]+),(-?[\d.]+),(-?[\d.]+),(-?[\d.]+)\)")
STOCK_USER_AGENTS = ("python-", "Python-", "curl/")
SHUTDOWN_POLL_INTERVAL_S = 0.02


@dataclass(frozen=True)
class Step:
    """How the stand-in answers one request."""

    behaviour: Behaviour = "streets"
    delay_s: float = 0
    retry_after_s: int | None = None


@dataclass
class ReceivedRequest:
    query: str
    box: Box | None
    headers: Message
    # Values of time.monotonic.
    received_at: float
    answered_at: float | None = None


def parse_box(query: str) -> Box | None:
    """Return the box of query, or None if Overpass would refuse it."""
    match = BOX_PATTERN.search(query)
    if match is None:
        return None
    box = Box(*map(float, match.groups()))
    is_valid = -90 <= box.south <= box.north <= 90 and max(abs(box.west), abs(box.east)) <= 180
    return box if is_valid else None


class OverpassStandIn(ThreadingHTTPServer):
    """Each request takes the next of steps, or default_step when none is left.

    Another process sets steps with `PUT /steps` and a JSON list of Step's fields.
    """

    def __init__(self, port: int) -> None:
        super().__init__(("127.0.0.1", port), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/api/interpreter"
        self.steps: deque[Step] = deque()
        self.default_step = Step()
        self.requests: list[ReceivedRequest] = []
        # Setting it ends every delay, now and later.
        self.delays_ended = Event()

    def choose_step(self, request: ReceivedRequest) -> Step:
        if request.headers.get("User-Agent", "python-").startswith(STOCK_USER_AGENTS):
            return Step("not_acceptable")
        if request.box is None:
            return Step("bad_request")
        return self.steps.popleft() if self.steps else self.default_step


class RequestHandler(BaseHTTPRequestHandler):
    server: OverpassStandIn

    def read_body(self) -> str:
        return self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()

    def do_PUT(self) -> None:
        self.server.steps = TypeAdapter(deque[Step]).validate_json(self.read_body())
        self.send_response(204)
        self.end_headers()

    def do_POST(self) -> None:
        query = parse_qs(self.read_body()).get("data", [""])[0]
        request = ReceivedRequest(query, parse_box(query), self.headers, monotonic())
        self.server.requests.append(request)
        step = self.server.choose_step(request)
        self.server.delays_ended.wait(step.delay_s)
        reply = build_reply(step.behaviour, request.box or Box(0, 0, 0, 0))
        request.answered_at = monotonic()
        # The client hangs up after its timeout and on a reply that is too large.
        with suppress(ConnectionError):
            self.send_reply(reply, step)

    def send_reply(self, reply: Reply, step: Step) -> None:
        body = reply.body
        self.send_response(reply.status)
        self.send_header("Content-Type", reply.content_type)
        if "gzip" in self.headers.get("Accept-Encoding", ""):
            body = gzip.compress(body, compresslevel=1)
            self.send_header("Content-Encoding", "gzip")
        if step.retry_after_s is not None:
            self.send_header("Retry-After", str(step.retry_after_s))
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body[: len(body) // 2] if step.behaviour == "closed_connection" else body)

    def log_message(self, *_arguments: object) -> None:
        """Log nothing."""


@contextmanager
def run_overpass_stand_in(port: int = 0) -> Iterator[OverpassStandIn]:
    """Serve in a thread until the block ends. Port 0 takes any free port."""
    with OverpassStandIn(port) as stand_in:
        Thread(target=stand_in.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_S], daemon=True).start()
        try:
            yield stand_in
        finally:
            stand_in.delays_ended.set()
            stand_in.shutdown()
