"""Typed settings, read from environment variables of the same name in upper case."""

from typing import Annotated, cast

from flask import current_app
from pydantic import AfterValidator, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings

DEVELOPMENT_DATABASE_URL = "postgresql:///runeline_dev"


def normalise_database_url(url: str) -> str:
    """Return url with the psycopg2 driver named, since SQLAlchemy defaults to psycopg 3."""
    scheme, _, location = url.strip().partition("://")
    if scheme not in ("postgres", "postgresql", "postgresql+psycopg2"):
        raise ValueError("must start with postgresql:// or postgres://")
    return f"postgresql+psycopg2://{location}"


DatabaseUrl = Annotated[str, AfterValidator(normalise_database_url)]


class CommandSettings(BaseSettings):
    """The settings of the `flask` commands, which need a database and no secret."""

    database_url: DatabaseUrl = DEVELOPMENT_DATABASE_URL


class Settings(BaseSettings):
    """The settings of the API and the workers."""

    database_url: DatabaseUrl
    secret_key: SecretStr = Field(min_length=32)
    rate_limit_enabled: bool = True

    overpass_url: HttpUrl


def load_settings() -> Settings:
    """Read the settings from the environment, or exit with one line for each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None


def get_settings() -> Settings:
    """Return the settings of the current application."""
    return cast(Settings, current_app.config["SETTINGS"])
