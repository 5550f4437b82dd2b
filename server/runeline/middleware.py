"""WSGI middleware, which also sees the Socket.IO requests that bypass Flask."""

from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from runeline.config import Settings
from runeline.errors import ErrorBody

SOCKET_PATH = "/socket.io"


class SocketLimit:
    """Caps the sockets of a process, because each holds a request thread until it closes."""

    def __init__(self, app: WSGIApplication, socket_limit: int) -> None:
        self.app = app
        self.free_sockets = BoundedSemaphore(socket_limit)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self.app(environ, start_response)
        if not self.free_sockets.acquire(blocking=False):
            body = ErrorBody(code="too_many_sockets", message="No socket is free: poll instead")
            response = Response(body.model_dump_json(exclude_none=True), 503)
            response.mimetype = "application/json"
            return response(environ, start_response)
        try:
            return self.app(environ, start_response)
        finally:
            self.free_sockets.release()


def init_middleware(app: Flask, settings: Settings) -> None:
    limited_app = SocketLimit(app.wsgi_app, settings.socket_limit)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(limited_app, x_for=proxy_count, x_proto=0)  # type: ignore[method-assign]
