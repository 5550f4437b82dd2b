"""Sends each change of a job to its Socket.IO room. Clients poll as well, so this may drop out."""

import json
import logging
import time
from collections.abc import Iterable
from contextlib import closing
from threading import Lock, Thread
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO, emit, join_room
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from runeline.config import Settings
from runeline.notifications import Listener
from runeline.schemas import ApiModel
from runeline.search.job_store import JOB_CHANNEL, find_job
from runeline.search.responses import serialise_job

JOB_EVENT = "job"
LISTEN_TIMEOUT_S = 1
RECONNECT_DELAY_S = 1
MAX_CLIENT_MESSAGE_BYTES = 1024

logger = logging.getLogger(__name__)


class Subscription(ApiModel):
    """The `auth` value of a connection. Whoever knows a job's id may read the job."""

    job_id: UUID


def load_event(job_id: UUID) -> object | None:
    job = find_job(job_id)
    return json.loads(serialise_job(job)) if job else None


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


class LiveUpdates:
    """The sockets of one API process, and a thread that listens while there are any."""

    def __init__(self, app: Flask, database_url: str) -> None:
        self.app = app
        self.database_url = database_url
        self.job_ids_by_socket: dict[str, UUID] = {}
        self.is_listening = False
        self.lock = Lock()
        self.socketio = SocketIO(
            app,
            async_mode="threading",
            # Long polling would need sticky sessions between API processes.
            transports=["websocket"],
            # No cookie authorises a socket, so an origin check would protect nothing.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
            # Left alone, the libraries add handlers of their own, without the redacting formatter.
            logger=logging.getLogger("socketio"),
            engineio_logger=logging.getLogger("engineio"),
        )
        self.socketio.on_event("connect", self.add_socket)
        self.socketio.on_event("disconnect", self.remove_socket)

    def add_socket(self, auth: object = None) -> bool:
        """Subscribe the socket and send it the job, or return False to refuse it."""
        try:
            job_id = Subscription.model_validate(auth).job_id
        except ValidationError:
            return False
        # Subscribing before reading leaves no moment in which a change could be missed.
        join_room(str(job_id))
        with self.lock:
            self.job_ids_by_socket[get_socket_id()] = job_id
            if not self.is_listening:
                self.is_listening = True
                Thread(target=self.listen, daemon=True).start()
        try:
            event = load_event(job_id)
        except SQLAlchemyError:
            event = None
        if event is None:
            self.remove_socket()
            return False
        emit(JOB_EVENT, event)
        return True

    def remove_socket(self, _reason: object = None) -> None:
        with self.lock:
            self.job_ids_by_socket.pop(get_socket_id(), None)

    def get_job_ids(self) -> set[UUID]:
        with self.lock:
            return set(self.job_ids_by_socket.values())

    def should_keep_listening(self) -> bool:
        with self.lock:
            self.is_listening = bool(self.job_ids_by_socket)
            return self.is_listening

    def listen(self) -> None:
        while self.should_keep_listening():
            try:
                self.relay_notifications()
            except Exception as error:
                # No error may end this thread, since the process would send no event again.
                logger.warning("Listening for job changes failed: %s", type(error).__name__)
                time.sleep(RECONNECT_DELAY_S)

    def relay_notifications(self) -> None:
        with closing(Listener(self.database_url, JOB_CHANNEL)) as listener:
            # Changes from before the LISTEN came with no notification.
            self.send_jobs(self.get_job_ids())
            while self.get_job_ids():
                changed_job_ids = set(map(UUID, listener.receive_payloads(LISTEN_TIMEOUT_S)))
                self.send_jobs(changed_job_ids & self.get_job_ids())

    def send_jobs(self, job_ids: Iterable[UUID]) -> None:
        for job_id in job_ids:
            with self.app.app_context():
                event = load_event(job_id)
            if event:
                self.socketio.emit(JOB_EVENT, event, to=str(job_id))


def init_live_updates(app: Flask, settings: Settings) -> None:
    app.extensions["live_updates"] = LiveUpdates(app, settings.database_url)
