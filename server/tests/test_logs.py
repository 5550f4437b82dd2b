import logging
import re

import pytest
import requests

from runeline.logs import RedactingFormatter
from runeline_dev.inbox import Inbox
from tests.api_process import run_api_process
from tests.search.helpers import PREPARED_START, build_body

EMAIL = "anna@example.com"


def format_record(message, error=None):
    exception_info = error and (type(error), error, error.__traceback__)
    record = logging.makeLogRecord({"msg": message, "exc_info": exception_info})
    return RedactingFormatter().format(record)


@pytest.fixture
def chained_error():
    def reject_address():
        try:
            raise KeyError(EMAIL)
        except KeyError as cause:
            raise ValueError(EMAIL) from cause

    with pytest.raises(ValueError, match=EMAIL) as exception_info:
        reject_address()
    return exception_info.value


def test_logged_exception_holds_no_message(chained_error):
    assert EMAIL not in format_record("Request failed", chained_error)


def test_logged_exception_holds_types_and_frames(chained_error):
    text = format_record("Request failed", chained_error)

    assert re.search(r"ValueError.*in reject_address.*Caused by builtins.KeyError", text, re.DOTALL)


def test_logged_request_line_holds_no_query_string():
    text = format_record("Error handling request GET /places?q=graz&lat=47.07 now")

    assert text == "Error handling request GET /places now"


def use_api(url, inbox):
    """Sign in, search and look up a place, and return the private values involved."""
    requests.post(f"{url}/auth/code", json={"email": EMAIL})
    code = re.search(r"\d{6}", inbox.list_mails()[0].subject)[0]
    session = requests.post(f"{url}/auth/verify", json={"email": EMAIL, "code": code}).json()
    requests.get(f"{url}/routes", headers={"Authorization": f"Bearer {session['accessToken']}"})
    requests.get(f"{url}/places", params={"q": "Herrengasse", **PREPARED_START})
    job_id = requests.post(f"{url}/search", json=build_body(mode="roads")).json()["id"]
    requests.get(f"{url}/search/{job_id}")
    requests.get(f"{url}/{EMAIL}")
    tokens = [session["accessToken"], session["refreshToken"]]
    return [EMAIL, f" {code}", *tokens, "Herrengasse", "47.07", "15.43", job_id]


@pytest.mark.usefixtures("app")
def test_api_log_holds_no_private_value(settings, capfd):
    with Inbox() as inbox:
        overrides = {"mail_port": inbox.port, "mail_security": "none"}
        with run_api_process(settings.model_copy(update=overrides)) as url:
            private_values = use_api(url, inbox)

    log = capfd.readouterr().err
    assert "GET /search/<uuid:id> 200" in log
    assert [value for value in private_values if value in log] == []
