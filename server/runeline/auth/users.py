"""Creates, locks and deletes accounts."""

import uuid

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from runeline.auth.codes import delete_sign_in_state
from runeline.auth.models import User
from runeline.auth.tokens import UnauthorizedError
from runeline.database import db


def get_or_create_user(email: str) -> User:
    # The update changes nothing, but makes RETURNING yield an existing row too.
    return db.session.scalars(
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    ).one()


def lock_user(user_id: uuid.UUID) -> None:
    """Make other writes to this account, and its deletion, wait for the current transaction."""
    if db.session.get(User, user_id, with_for_update=True) is None:
        raise UnauthorizedError()


def delete_user(user_id: uuid.UUID) -> None:
    """Delete every row about the user. Foreign keys cascade to sessions and saved routes."""
    user = db.session.get(User, user_id)
    if user is None:
        raise UnauthorizedError()
    # Sign-in locks its state before the user row, and the same order here prevents a deadlock.
    delete_sign_in_state(user.email)
    db.session.execute(delete(User).where(User.id == user_id))
