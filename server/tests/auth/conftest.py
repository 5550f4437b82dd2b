from datetime import UTC, datetime

import pytest

from runeline_dev.inbox import Inbox
from tests.auth.helpers import build_mail_settings


@pytest.fixture
def inbox():
    with Inbox() as inbox:
        yield inbox


@pytest.fixture
def limit_overrides():
    return {}


@pytest.fixture
def setting_overrides(inbox, limit_overrides):
    return build_mail_settings(inbox.port, **limit_overrides)


@pytest.fixture
def clock(time_machine):
    """A stopped clock that tests advance with `shift`."""
    time_machine.move_to(datetime.now(UTC), tick=False)
    return time_machine
