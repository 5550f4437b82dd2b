from pathlib import Path

import pytest

from runeline.config import Settings, load_settings

CONFIGURATION_PAGE = Path(__file__).parents[2] / "docs/configuration.md"


def test_every_setting_is_documented():
    page = CONFIGURATION_PAGE.read_text()

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in page] == []


@pytest.mark.parametrize("variable", ["DATABASE_URL", "SECRET_KEY", "MAIL_SERVER", "OVERPASS_URL"])
def test_missing_required_variable_is_named(monkeypatch, variable):
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(SystemExit, match=f"\n{variable}: Field required"):
        load_settings()


def test_settings_error_does_not_quote_the_value(monkeypatch):
    monkeypatch.setenv("CELERY_BROKER_URL", "http://user:hunter2@broker.invalid")

    with pytest.raises(SystemExit, match="CELERY_BROKER_URL") as exception_info:
        load_settings()

    assert "hunter2" not in str(exception_info.value)
