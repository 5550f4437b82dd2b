"""Issues and checks sign-in codes. Every change happens under the address's row lock."""

import hmac
import math
import secrets
from datetime import UTC, datetime, timedelta
from typing import NoReturn

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from runeline.auth.models import SignInState
from runeline.auth.schemas import CODE_LENGTH
from runeline.config import get_settings
from runeline.database import db
from runeline.digests import compute_digest
from runeline.errors import ApiError

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_WRONG_ATTEMPT_COUNT = 5
SEND_WINDOW = timedelta(hours=1)
FAILURE_WINDOW = timedelta(days=1)
MAX_FAILURE_COUNT = 20


def compute_email_digest(email: str) -> bytes:
    return compute_digest("email", email)


def compute_code_digest(email: str, code: str) -> bytes:
    return compute_digest("code", email, code)


def compute_wait_s(times: list[datetime], max_count: int, window: timedelta) -> int:
    """Return the seconds until fewer than max_count of the ascending times lie within window."""
    if len(times) < max_count:
        return 0
    return max(0, math.ceil((times[-max_count] + window - datetime.now(UTC)).total_seconds()))


def append_current_time(times: list[datetime], window: timedelta) -> list[datetime]:
    """Return the times that lie within window, followed by the current time."""
    now = datetime.now(UTC)
    return [*(time for time in times if time > now - window), now]


def check_failure_count(state: SignInState) -> None:
    if wait_s := compute_wait_s(state.failure_times, MAX_FAILURE_COUNT, FAILURE_WINDOW):
        message = f"{MAX_FAILURE_COUNT} wrong codes were entered for this address within a day"
        raise ApiError(429, "sign_in_locked", message, wait_s)


def check_send_count(state: SignInState) -> None:
    is_code_outstanding = state.code_digest is not None
    if is_code_outstanding and (wait_s := compute_wait_s(state.send_times, 1, RESEND_INTERVAL)):
        message = f"A code was sent less than {RESEND_INTERVAL.seconds} s ago"
        raise ApiError(429, "resend_too_soon", message, wait_s)
    max_count = get_settings().sign_in_codes_per_email_per_hour
    if wait_s := compute_wait_s(state.send_times, max_count, SEND_WINDOW):
        message = f"{max_count} codes were sent to this address within an hour"
        raise ApiError(429, "rate_limited", message, wait_s)


def check_attempt_count(state: SignInState) -> None:
    if state.wrong_attempt_count >= MAX_WRONG_ATTEMPT_COUNT:
        message = f"The code was entered wrongly {MAX_WRONG_ATTEMPT_COUNT} times; request a new one"
        raise ApiError(429, "too_many_attempts", message)


def issue_code(email: str) -> str:
    """Replace the outstanding code of email. The caller commits once the mail has been sent."""
    expiry = {"expires_at": datetime.now(UTC) + FAILURE_WINDOW}
    state = db.session.scalars(
        insert(SignInState)
        .values(email_digest=compute_email_digest(email), **expiry)
        .on_conflict_do_update(index_elements=[SignInState.email_digest], set_=expiry)
        .returning(SignInState)
    ).one()
    check_failure_count(state)
    check_send_count(state)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    state.code_digest = compute_code_digest(email, code)
    state.wrong_attempt_count = 0
    state.send_times = append_current_time(state.send_times, SEND_WINDOW)
    return code


def record_failure(state: SignInState) -> None:
    state.wrong_attempt_count += 1
    state.failure_times = append_current_time(state.failure_times, FAILURE_WINDOW)
    state.expires_at = state.failure_times[-1] + FAILURE_WINDOW


def refuse_wrong_code(state: SignInState) -> NoReturn:
    """Count the failure and raise. The commit keeps the count, and ends the row lock last."""
    record_failure(state)
    try:
        check_failure_count(state)
        check_attempt_count(state)
    finally:
        db.session.commit()
    raise ApiError(400, "code_invalid", "The code does not match")


def consume_code(email: str, code: str) -> None:
    """Use up the outstanding code of email, or raise the reason why code is refused."""
    state = db.session.get(SignInState, compute_email_digest(email), with_for_update=True)
    if state is None or state.code_digest is None:
        raise ApiError(400, "code_expired", "No code is outstanding for this address")
    check_failure_count(state)
    check_attempt_count(state)
    if datetime.now(UTC) >= state.send_times[-1] + CODE_LIFETIME:
        raise ApiError(400, "code_expired", "The code has expired")
    if not hmac.compare_digest(state.code_digest, compute_code_digest(email, code)):
        refuse_wrong_code(state)
    state.code_digest = None


def delete_sign_in_state(email: str) -> None:
    db.session.execute(
        delete(SignInState).where(SignInState.email_digest == compute_email_digest(email))
    )
