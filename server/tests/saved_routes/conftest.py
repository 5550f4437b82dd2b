import pytest

from tests.auth.helpers import OTHER_EMAIL, create_tokens
from tests.saved_routes.helpers import create_account_client, save_route


@pytest.fixture
def other_client(app):
    return create_account_client(app, create_tokens(app, OTHER_EMAIL))


@pytest.fixture
def route(account_client):
    return save_route(account_client).json
