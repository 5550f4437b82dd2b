import pytest

from tests.search.helpers import add_prepared_region, delete_messages


@pytest.fixture(autouse=True)
def prepare_database(app):
    add_prepared_region(app)
    delete_messages(app)
