"""Encodes sessions as JSON Web Tokens, and resolves a request's token to its session."""

import uuid
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from typing import TypeVar, cast

from flask import Flask, Response
from flask_jwt_extended import (
    JWTManager,
    create_access_token,
    create_refresh_token,
    get_current_user,
    jwt_required,
)

from runeline.auth.models import UserSession
from runeline.auth.schemas import SessionBody
from runeline.database import db
from runeline.errors import ApiError, build_error_response

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
CLOCK_SKEW_S = 30
ACCESS_TOKEN = "accessToken"
REFRESH_TOKEN = "refreshToken"
SECURITY_SCHEMES = {
    name: {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    for name in (ACCESS_TOKEN, REFRESH_TOKEN)
}

Claims = dict[str, object]
View = TypeVar("View", bound=Callable[..., object])


class UnauthorizedError(ApiError):
    def __init__(self, message: str = "The session has ended") -> None:
        super().__init__(401, "unauthorized", message)
        self.headers = {"WWW-Authenticate": "Bearer"}


def create_session_body(session: UserSession) -> SessionBody:
    user_id = str(session.user_id)
    claims = {"sid": str(session.id)}
    return SessionBody(
        access_token=create_access_token(
            user_id, expires_delta=ACCESS_TOKEN_LIFETIME, additional_claims=claims
        ),
        refresh_token=create_refresh_token(
            user_id,
            expires_delta=session.expires_at - datetime.now(UTC),
            additional_claims=claims | {"jti": str(session.refresh_token_id)},
        ),
        user_id=session.user_id,
        email=session.user.email,
    )


def load_session(_header: Claims, claims: Claims) -> UserSession | None:
    session = db.session.get(UserSession, uuid.UUID(str(claims["sid"])))
    return session if session and session.expires_at > datetime.now(UTC) else None


def require_access_token(view: View) -> View:
    return cast(View, jwt_required()(view))


def require_refresh_token(view: View) -> View:
    return cast(View, jwt_required(refresh=True)(view))


def get_current_session() -> UserSession:
    """Return the session of the request's token, in a view that requires one."""
    return cast(UserSession, get_current_user())


def refuse_token(message: str) -> Response:
    return build_error_response(UnauthorizedError(message))


def init_tokens(app: Flask) -> None:
    app.config["JWT_DECODE_LEEWAY"] = CLOCK_SKEW_S
    manager = JWTManager(app)
    manager.user_lookup_loader(load_session)
    # The defaults have another body, and answer a malformed token with 422.
    manager.unauthorized_loader(refuse_token)
    manager.invalid_token_loader(lambda _reason: refuse_token("The token is invalid"))
    manager.expired_token_loader(lambda _header, _claims: refuse_token("The token has expired"))
    manager.user_lookup_error_loader(lambda _header, _claims: refuse_token("The session has ended"))
