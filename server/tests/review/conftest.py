import pytest

from tests.fixtures.parent_pin import create_pin_headers


@pytest.fixture
def parent_client(client, session, settings, account):
    """`client`, sending the parent PIN with every request."""
    client.headers.update(create_pin_headers(session, settings, account))
    return client
