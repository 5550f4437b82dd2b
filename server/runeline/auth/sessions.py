"""Creates, rotates and ends sessions."""

import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from runeline.auth.models import User, UserSession
from runeline.auth.tokens import UnauthorizedError
from runeline.database import db

IDLE_LIFETIME = timedelta(days=90)
ABSOLUTE_LIFETIME = timedelta(days=365)


def create_session(user: User) -> UserSession:
    now = datetime.now(UTC)
    session = UserSession(
        user=user, refresh_token_id=uuid.uuid4(), created_at=now, expires_at=now + IDLE_LIFETIME
    )
    db.session.add(session)
    db.session.flush()
    return session


def rotate_refresh_token(session_id: uuid.UUID, token_id: uuid.UUID) -> UserSession:
    """Give the session a new refresh token id in exchange for token_id.

    The previous token stays valid while its successor is unused, because the reply with the
    successor may have been lost. Any other token was copied, so it ends the session.
    """
    session = db.session.get(UserSession, session_id, with_for_update=True, populate_existing=True)
    if session is None:
        raise UnauthorizedError()
    if token_id not in (session.refresh_token_id, session.previous_refresh_token_id):
        delete_session(session_id)
        db.session.commit()
        raise UnauthorizedError("The refresh token was already used, so the session has ended")
    session.previous_refresh_token_id = token_id
    session.refresh_token_id = uuid.uuid4()
    session.expires_at = min(
        datetime.now(UTC) + IDLE_LIFETIME, session.created_at + ABSOLUTE_LIFETIME
    )
    return session


def delete_session(session_id: uuid.UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
