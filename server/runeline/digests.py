"""Digests that stand in for secrets and personal data in the database."""

import hmac

from runeline.config import get_settings


def compute_digest(*parts: str) -> bytes:
    """Return an HMAC under SECRET_KEY, since a plain hash of a code or address is reversible."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), "\n".join(parts).encode(), "sha256")
