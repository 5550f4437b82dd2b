"""Requests and database queries that the account tests share."""

import re
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from runeline.auth.sessions import create_session
from runeline.auth.tokens import create_session_body
from runeline.auth.users import get_or_create_user
from runeline.database import db
from tests.helpers import wait_until

EMAIL = "anna@example.com"
OTHER_EMAIL = "ben@example.com"


def get_error(response):
    return response.status_code, response.json["code"]


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_mail_settings(port, **overrides):
    return {"mail_port": port, "mail_security": "none"} | overrides


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/code", json={"email": email, **fields})


def read_code(inbox, email=EMAIL):
    return re.search(r"\d{6}", inbox.list_mails(email)[0].text)[0]


def receive_code(client, inbox, email=EMAIL):
    assert request_code(client, email).status_code == 204
    return read_code(inbox, email)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, inbox, email=EMAIL):
    return verify_code(client, receive_code(client, inbox, email), email).json


def create_tokens(app, email=EMAIL):
    """Return the body of a successful sign-in, without sending mail."""
    with app.app_context():
        body = create_session_body(create_session(get_or_create_user(email)))
        db.session.commit()
    return body.model_dump(mode="json", by_alias=True)


def commit_while_blocking(send_request):
    """Commit the open transaction once send_request waits for its lock. Return the response."""
    query = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send_request)
        try:
            wait_until(lambda: db.session.scalar(query))
        finally:
            db.session.commit()
        return future.result()
