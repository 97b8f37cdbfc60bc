import pytest

from tests.fixtures.households import create_household
from tests.fixtures.scans import CannedPageMarker


@pytest.fixture
def page_marker():
    return CannedPageMarker()


@pytest.fixture
def household(app, session):
    return create_household(app, session)
