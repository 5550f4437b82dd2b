from datetime import timedelta

import pytest

from runeline.auth.cleanup import delete_expired_auth_rows
from runeline.auth.models import SignInState, UserSession
from runeline.database import db
from tests.auth.helpers import sign_in
from tests.helpers import count_rows


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInState, timedelta(hours=23), 1),
        (SignInState, timedelta(hours=24), 0),
        (UserSession, timedelta(days=89), 1),
        (UserSession, timedelta(days=90), 0),
    ],
)
def test_cleanup_deletes_only_expired_rows(app, client, inbox, clock, model, age, expected_count):
    sign_in(client, inbox)
    clock.shift(age)

    with app.app_context():
        delete_expired_auth_rows()
        db.session.commit()

    assert count_rows(app, model) == expected_count
