"""Responses that several endpoints share."""

from flask import Response, request
from werkzeug.http import generate_etag


def build_conditional_response(json_body: bytes) -> Response:
    """Return json_body with an ETag, or 304 when the request's If-None-Match has that ETag."""
    response = Response(json_body, mimetype="application/json")
    # A weak ETag is the same for the plain and the compressed body.
    response.set_etag(generate_etag(json_body), weak=True)
    response.make_conditional(request)
    return response


def forbid_caching(response: Response) -> Response:
    """Keep a response out of HTTP caches, unless its view has set Cache-Control.

    iOS stores a response without that header on disk and reuses it. Tokens and search text would
    outlive sign-out, and GET /health would succeed without a connection.
    """
    response.headers.setdefault("Cache-Control", "no-store")
    return response
