import pytest

from runeline_dev.inbox import Inbox
from tests.auth.helpers import build_mail_settings
from tests.fuzzing.operations import SEARCH_REQUEST
from tests.saved_routes.helpers import save_route

UNREACHED_LIMIT = 1_000_000


@pytest.fixture
def setting_overrides():
    """A working mail server and no limits, so that every request reaches its view."""
    with Inbox() as inbox:
        yield build_mail_settings(
            inbox.port,
            rate_limit_enabled=False,
            search_queue_limit=UNREACHED_LIMIT,
            sign_in_codes_per_ip_per_hour=UNREACHED_LIMIT,
            sign_in_codes_per_hour=UNREACHED_LIMIT,
        )


@pytest.fixture
def existing_id(account_client):
    """The id of both a saved route and a search job."""
    job_id = account_client.post("/search", json=SEARCH_REQUEST).json["id"]
    return save_route(account_client, id=job_id).json["id"]
