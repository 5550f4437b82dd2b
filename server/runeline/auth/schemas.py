"""Request and response bodies of the sign-in endpoints."""

import re
import uuid
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from runeline.schemas import ApiModel, Language

CODE_LENGTH = 6
MAX_CODE_INPUT_LENGTH = 32
MAX_EMAIL_LENGTH = 254


def normalise_email(email: str) -> str:
    """Return the bare address in lower case with an IDNA domain. Dots and plus tags are kept."""
    address = validate_email(email.strip(), check_deliverability=False, allow_smtputf8=False)
    if "=?" in address.local_part:
        # Some mail servers decode it as an RFC 2047 word, and so deliver to another address.
        raise ValueError("email must not contain '=?'")
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalise_code(code: str) -> str:
    digits = re.sub(r"[\s-]", "", code)
    if not (len(digits) == CODE_LENGTH and digits.isascii() and digits.isdigit()):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return digits


Email = Annotated[
    str,
    Field(
        max_length=MAX_EMAIL_LENGTH,
        description="Surrounding white space and letter case are ignored.",
        json_schema_extra={"format": "email"},
    ),
    AfterValidator(normalise_email),
]
Code = Annotated[
    str,
    Field(
        min_length=CODE_LENGTH,
        max_length=MAX_CODE_INPUT_LENGTH,
        description=f"{CODE_LENGTH} digits. White space and hyphens are ignored.",
        json_schema_extra={"pattern": rf"^[\s-]*([0-9][\s-]*){{{CODE_LENGTH}}}$"},
    ),
    AfterValidator(normalise_code),
]


class CodeRequest(ApiModel):
    email: Email
    language: Language = Field("en", description="The language of the mail.")


class CodeVerification(ApiModel):
    email: Email
    code: Code


class SessionBody(ApiModel):
    access_token: str
    refresh_token: str
    user_id: uuid.UUID
    email: str
