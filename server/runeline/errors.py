"""Turns every failure into the same JSON body: `{code, message}` with optional `fields`."""

from http import HTTPStatus
from itertools import islice
from typing import NoReturn

from apiflask import APIFlask, HTTPError
from flask import Request, Response, current_app, jsonify
from pydantic import Field
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from runeline.schemas import ApiModel

MAX_REPORTED_FIELD_COUNT = 10
DATABASE_RETRY_AFTER_S = 5
# Reason phrases differ between Python versions, so they cannot serve as codes.
CODES_BY_STATUS = {
    400: "bad_request",
    401: "unauthorized",
    404: "not_found",
    405: "method_not_allowed",
    413: "body_too_large",
    422: "validation_failed",
    429: "rate_limited",
    500: "internal_error",
}


class ErrorBody(ApiModel):
    code: str = Field(description="Stable identifier, which clients translate.")
    message: str = Field(description="Technical description in English.")
    fields: dict[str, list[str]] | None = Field(None, description="Messages by field path.")


class ApiError(HTTPError):
    """A refusal with its own code."""

    def __init__(
        self, status_code: int, code: str, message: str, retry_after_s: int | None = None
    ) -> None:
        headers = {} if retry_after_s is None else {"Retry-After": str(retry_after_s)}
        super().__init__(status_code, message, headers=headers)
        self.code = code


class JsonRequest(Request):
    """A request that says why its body could not be parsed."""

    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        # A body without Content-Length is cut off at the limit instead of being refused.
        if len(self.get_data()) == self.max_content_length:
            raise HTTPError(413)
        raise HTTPError(400, "The body is not valid JSON")


def format_field_path(location: str) -> str:
    """Return the path in the body. Pydantic reports an omitted field under its Python name."""
    if location == "_schema":
        return "body"
    return to_camel(location) if "_" in location else location


def build_error_body(error: HTTPError) -> ErrorBody:
    message = error.message or HTTPStatus(error.status_code).phrase
    if isinstance(error, ApiError):
        return ErrorBody(code=error.code, message=message)
    code = CODES_BY_STATUS.get(error.status_code, "http_error")
    if not error.detail:
        return ErrorBody(code=code, message=message)
    # Validation details have the form {location: {field: messages}}, with a single location.
    (messages_by_field,) = error.detail.values()
    fields = {
        format_field_path(location): [text.removeprefix("Value error, ") for text in messages]
        for location, messages in islice(messages_by_field.items(), MAX_REPORTED_FIELD_COUNT)
    }
    message = "; ".join(f"{field}: {messages[0]}" for field, messages in fields.items())
    return ErrorBody(code=code, message=message, fields=fields)


def build_error_response(error: HTTPError) -> Response:
    response = jsonify(build_error_body(error).model_dump(exclude_none=True))
    response.status_code = error.status_code
    response.headers.extend(error.headers)
    return response


def handle_database_error(error: Exception) -> Response:
    current_app.logger.error("Database unavailable: %s", type(error).__name__)
    return build_error_response(
        ApiError(503, "database_unavailable", "The database is unavailable", DATABASE_RETRY_AFTER_S)
    )


def handle_recursion_error(_error: RecursionError) -> Response:
    return build_error_response(HTTPError(400, "The JSON body is nested too deeply"))


def init_errors(app: APIFlask) -> None:
    app.config["HTTP_ERROR_SCHEMA"] = ErrorBody.model_json_schema()
    app.config["VALIDATION_ERROR_SCHEMA"] = ErrorBody.model_json_schema()
    app.request_class = JsonRequest
    app.error_processor(build_error_response)
    app.register_error_handler(RecursionError, handle_recursion_error)
    for error_type in (OperationalError, InterfaceError, PoolTimeoutError):
        app.register_error_handler(error_type, handle_database_error)
