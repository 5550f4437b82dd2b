"""The sign-in, session and account endpoints."""

import uuid

from apiflask import APIBlueprint, EmptySchema
from flask_jwt_extended import get_jwt

from runeline.auth.codes import consume_code, issue_code
from runeline.auth.schemas import CodeRequest, CodeVerification, SessionBody
from runeline.auth.send_limits import limit_codes_in_total, limit_codes_per_client
from runeline.auth.sessions import create_session, delete_session, rotate_refresh_token
from runeline.auth.sign_in_mail import build_sign_in_message
from runeline.auth.smtp import hold_send_slot, send_message
from runeline.auth.tokens import (
    ACCESS_TOKEN,
    REFRESH_TOKEN,
    create_session_body,
    get_current_session,
    require_access_token,
    require_refresh_token,
)
from runeline.auth.users import delete_user, get_or_create_user
from runeline.database import db

blueprint = APIBlueprint("auth", __name__, tag="Accounts", template_folder="templates")


@blueprint.post("/auth/code")
@limit_codes_per_client
@limit_codes_in_total
@blueprint.input(CodeRequest)
@blueprint.output(EmptySchema, 204)
@blueprint.doc(
    responses={429: "resend_too_soon, rate_limited or sign_in_locked", 503: "mail_unavailable"}
)
def send_code(json_data: CodeRequest) -> str:
    """Send a sign-in code by mail. Known and unknown addresses get the same answer."""
    with hold_send_slot():
        code = issue_code(json_data.email)
        send_message(build_sign_in_message(json_data.email, code, json_data.language))
        db.session.commit()
    return ""


@blueprint.post("/auth/verify")
@blueprint.input(CodeVerification)
@blueprint.output(SessionBody)
@blueprint.doc(
    responses={400: "code_invalid or code_expired", 429: "too_many_attempts or sign_in_locked"}
)
def verify_code(json_data: CodeVerification) -> SessionBody:
    """Exchange a sign-in code for a session, creating the account on first use."""
    consume_code(json_data.email, json_data.code)
    body = create_session_body(create_session(get_or_create_user(json_data.email)))
    db.session.commit()
    return body


@blueprint.post("/auth/refresh")
@require_refresh_token
@blueprint.output(SessionBody)
@blueprint.doc(security=REFRESH_TOKEN)
def refresh_session() -> SessionBody:
    """Exchange the refresh token for a new pair of tokens."""
    session = rotate_refresh_token(get_current_session().id, uuid.UUID(get_jwt()["jti"]))
    body = create_session_body(session)
    db.session.commit()
    return body


@blueprint.post("/auth/logout")
@require_refresh_token
@blueprint.output(EmptySchema, 204)
@blueprint.doc(security=REFRESH_TOKEN)
def end_session() -> str:
    """End this device's session. Both of its tokens stop working at once."""
    delete_session(get_current_session().id)
    db.session.commit()
    return ""


@blueprint.delete("/account")
@require_access_token
@blueprint.output(EmptySchema, 204)
@blueprint.doc(security=ACCESS_TOKEN)
def delete_account() -> str:
    """Delete the account with its routes and sessions."""
    delete_user(get_current_session().user_id)
    db.session.commit()
    return ""
