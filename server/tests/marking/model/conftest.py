import pytest

from leklek.marking.model.scan import mark_with_model
from tests.fixtures.model_replies import create_marking_handler
from tests.fixtures.scan_pages import ENGLISH, create_scan_page


@pytest.fixture
def model_client(fake_model):
    return fake_model.create_client()


@pytest.fixture
def mark_question(fake_model, model_client):
    """Mark a page of one question, for which the model returns `transcribed` and `judgement`."""

    def mark_question(transcribed, judgment, options=ENGLISH):
        fake_model.handler = create_marking_handler([transcribed], judgment)
        [[item]] = mark_with_model([create_scan_page(["1. A question"])], options, model_client)
        return item

    return mark_question
