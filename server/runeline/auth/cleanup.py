"""Deletes expired sign-in data, for the periodic task."""

from datetime import UTC, datetime

from sqlalchemy import delete

from runeline.auth.models import SignInState, UserSession
from runeline.database import db


def delete_expired_auth_rows() -> None:
    for model in (SignInState, UserSession):
        db.session.execute(delete(model).where(model.expires_at <= datetime.now(UTC)))
