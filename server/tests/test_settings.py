from pathlib import Path

import pytest

from runeline.app import create_command_app
from runeline.config import Settings, load_settings

CONFIGURATION_PAGE = Path(__file__).parents[2] / "docs/configuration.md"


def test_every_setting_is_documented():
    page = CONFIGURATION_PAGE.read_text()

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in page] == []


@pytest.mark.parametrize("variable", ["DATABASE_URL", "SECRET_KEY", "MAIL_SERVER", "OVERPASS_URL"])
def test_missing_required_variable_is_named(monkeypatch, variable):
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(SystemExit, match=f"\n{variable}: Field required"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("CELERY_BROKER_URL", "http://user:hunter2@broker.invalid"),
        ("DATABASE_URL", "mysql://user:hunter2@database.invalid/runeline"),
        ("DATABASE_URL", "postgresql://user:hunter2/runeline"),
    ],
)
def test_settings_error_does_not_quote_the_value(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)

    with pytest.raises(SystemExit, match=variable) as exception_info:
        load_settings(Settings)

    assert "hunter2" not in str(exception_info.value)


def test_commands_report_invalid_database_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "runeline")

    with pytest.raises(SystemExit, match=r"DATABASE_URL: .* must start with postgresql://"):
        create_command_app()
