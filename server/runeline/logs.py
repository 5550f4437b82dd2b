"""Logging that holds no email address, code, token or coordinate."""

import logging
import re
import time
import traceback
from types import TracebackType

from flask import Flask, Response, g, request

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)
# Gunicorn quotes the request line when it reports an error.
QUERY_STRING_PATTERN = re.compile(r"\?\S+")

access_logger = logging.getLogger("runeline.access")


class RedactingFormatter(logging.Formatter):
    """Omits query strings, and the messages of exceptions, which often quote their input."""

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        return QUERY_STRING_PATTERN.sub("", super().formatMessage(record))

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        errors: list[BaseException] = []
        error = exception_info[1]
        while error and error not in errors:
            errors.append(error)
            error = error.__cause__ or error.__context__
        return "\nCaused by ".join(map(format_error, errors))


def format_error(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__module__}.{type(error).__qualname__}\n{frames}".rstrip()


def build_log_config(level: str) -> dict[str, object]:
    """Return a dictConfig in which level applies to Runeline, and libraries log from WARNING."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "redacting": {
                "()": RedactingFormatter,
                "format": "%(asctime)s %(levelname)s [%(process)d] %(name)s: %(message)s",
            }
        },
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {
            "runeline": {"level": level},
            # Gunicorn's access log would hold paths, queries and client addresses.
            "gunicorn.access": {"handlers": [], "propagate": False},
            "gunicorn.error": {"level": level, "handlers": [], "propagate": True},
        },
    }


def record_start_time() -> None:
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    """Log the URL rule, because paths hold job ids and queries hold coordinates."""
    duration_ms = 1000 * (time.perf_counter() - g.start_time)
    rule = request.url_rule or "(unknown path)"
    access_logger.info("%s %s %d %.0f ms", request.method, rule, response.status_code, duration_ms)
    return response


def init_access_log(app: Flask) -> None:
    app.before_request(record_start_time)
    app.after_request(log_request)
