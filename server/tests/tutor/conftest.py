import pytest

from tests.fixtures.tutor import create_addition_question


@pytest.fixture
def question(session, child):
    return create_addition_question(session, child)
