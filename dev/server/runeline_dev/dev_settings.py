"""The variables that only development reads."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, DirectoryPath, Field
from pydantic_settings import BaseSettings, SettingsConfigDict

from runeline.config import DEVELOPMENT_DATABASE_URL, DatabaseUrl

Port = Annotated[int, Field(ge=1, le=65535)]


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: DatabaseUrl = DEVELOPMENT_DATABASE_URL
    api_port: Port = 8000
    metro_port: Port = 8081
    preview_port: Port = 8082
    # 0 picks a free port. A fixed one lets tests script the stand-in.
    dev_overpass_port: int = Field(0, ge=0, le=65535)
    dev_extract_directory: Annotated[DirectoryPath, AfterValidator(Path.resolve)] | None = None

    # The launcher sets these for the API process.
    dev_canned_job: str | None = None
    dev_has_demo_streets: bool = False
    dev_has_inbox: bool = False
