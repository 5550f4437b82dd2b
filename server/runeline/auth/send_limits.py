"""Limits the sign-in mail of one client and of the whole service, whatever RATE_LIMIT_ENABLED."""

from flask import Response

from runeline.config import get_settings
from runeline.rate_limits import limiter


def is_code_sent(response: Response) -> bool:
    """Count only sent mail, so that refusals and an SMTP outage use up nobody's allowance."""
    return response.status_code == 204


limit_codes_per_client = limiter.limit(
    lambda: f"{get_settings().sign_in_codes_per_ip_per_hour} per hour", deduct_when=is_code_sent
)
limit_codes_in_total = limiter.limit(
    lambda: f"{get_settings().sign_in_codes_per_hour} per hour",
    key_func=lambda: "total",
    deduct_when=is_code_sent,
)
