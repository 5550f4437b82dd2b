"""Typed settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, TypeVar, cast

from flask import current_app
from pydantic import AfterValidator, Field, HttpUrl, NameEmail, SecretStr, ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DEVELOPMENT_DATABASE_URL = "postgresql:///runeline_dev"


def normalise_database_url(url: str) -> str:
    """Return url with the psycopg2 driver named, since SQLAlchemy defaults to psycopg 3."""
    scheme, _, location = url.strip().partition("://")
    if scheme not in ("postgres", "postgresql", "postgresql+psycopg2"):
        raise ValueError("must start with postgresql:// or postgres://")
    normalised_url = f"postgresql+psycopg2://{location}"
    try:
        make_url(normalised_url)
    except ArgumentError:
        # The original message can quote a part of the password.
        raise ValueError("must have the form postgresql://user:password@host:port/name") from None
    return normalised_url


DatabaseUrl = Annotated[str, AfterValidator(normalise_database_url)]


class CommandSettings(BaseSettings):
    """The settings of the `flask` commands, which need a database and no secret."""

    database_url: DatabaseUrl = DEVELOPMENT_DATABASE_URL


class Settings(BaseSettings):
    """The settings of the API and the workers."""

    database_url: DatabaseUrl
    secret_key: SecretStr = Field(min_length=32)
    rate_limit_enabled: bool = True
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    # The number of reverse proxies in front of the API that append to X-Forwarded-For.
    trusted_proxy_count: int = Field(0, ge=0)
    # Empty means that the database is Celery's broker too.
    celery_broker_url: str = Field("", pattern=r"^((rediss?|amqps?)://.+)?$")
    # The most jobs that the search queue and the download queue each hold.
    search_queue_limit: int = Field(300, ge=1)
    # The most Socket.IO connections of one API process.
    socket_limit: int = Field(100, ge=0)

    # The SMTP server that sends sign-in codes. Both TLS modes verify its certificate.
    mail_server: str = Field(min_length=1)
    mail_port: int = Field(587, ge=1, le=65535)
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    # An address, or `Name <address>`.
    mail_default_sender: NameEmail
    # The timeout of each SMTP step.
    mail_timeout_s: float = Field(8, gt=0)
    # Limits on sent sign-in codes, which RATE_LIMIT_ENABLED does not switch off.
    sign_in_codes_per_email_per_hour: int = Field(10, ge=1)
    sign_in_codes_per_ip_per_hour: int = Field(60, ge=1)
    sign_in_codes_per_hour: int = Field(2000, ge=1)

    overpass_url: HttpUrl
    # An email address or URL of the operator, sent in the User-Agent.
    overpass_contact: str = Field("", pattern=r"^[!-~]*$")
    # The budget of all workers together for one UTC day. Megabytes count as transferred.
    overpass_daily_request_limit: int = Field(5000, ge=0)
    overpass_daily_limit_mb: float = Field(900, ge=0)
    # The largest reply after decompression. Parsing needs about three times as much memory.
    overpass_max_reply_mb: float = Field(150, gt=0)
    # The longest time for one reply: queueing, the query's own 90 s and the transfer.
    overpass_timeout_s: float = Field(120, gt=0)
    # The pause after a 429 or 504. The public servers require at least 30.
    overpass_pause_s: float = Field(30, ge=0)


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the settings from the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None


def get_settings() -> Settings:
    """Return the settings of the current application."""
    return cast(Settings, current_app.config["SETTINGS"])
