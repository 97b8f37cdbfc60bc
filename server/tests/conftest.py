import os

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter

from dev.outbox import Outbox
from leklek.app import create_app
from leklek.context import Services
from leklek.scans.page_marker import PipelinePageMarker
from leklek.settings import Settings
from leklek.tables import metadata
from leklek.worker import register_all_tasks
from tests.fixtures.factories import create_account, create_auth_headers, create_child
from tests.fixtures.fake_model import serve_fake_model
from tests.fixtures.live_server import serve_app
from tests.fixtures.task_queue import RecordingTaskQueue

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_itemcollected(item):
    if "settings" in item.fixturenames:
        item.add_marker(pytest.mark.database)


@pytest.fixture
def settings(tmp_path):
    return Settings(
        secret_key="test-secret-key-of-at-least-32-characters",
        database_url=os.environ.get("TEST_DATABASE_URL", f"sqlite:///{tmp_path / 'test.sqlite'}"),
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def outbox():
    return Outbox()


@pytest.fixture
def task_queue():
    return RecordingTaskQueue()


@pytest.fixture(scope="session")
def running_fake_model():
    with serve_fake_model() as fake_model:
        yield fake_model


@pytest.fixture
def fake_model(running_fake_model):
    running_fake_model.reset_state()
    return running_fake_model


@pytest.fixture
def model_client():
    """No model. A test module overrides this fixture to configure one."""
    return


@pytest.fixture
def page_marker(model_client):
    """The real pipeline. A test module overrides this fixture to hand in canned results."""
    return PipelinePageMarker(model_client)


@pytest.fixture
def store_verifiers():
    """No store. A test module overrides this fixture to configure one."""
    return {}


@pytest.fixture
def services(outbox, task_queue, model_client, page_marker, store_verifiers):
    return Services(
        mail_sender=outbox,
        sms_sender=outbox,
        task_queue=task_queue,
        rate_limiter=MovingWindowRateLimiter(MemoryStorage()),
        model_client=model_client,
        page_marker=page_marker,
        store_verifiers=store_verifiers,
    )


@pytest.fixture
def app(settings, services, task_queue):
    app = create_app(settings, services)
    engine = app.state.context.engine
    metadata.drop_all(engine)
    metadata.create_all(engine)
    register_all_tasks(task_queue.celery, app.state.context)
    yield app
    engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def session(context):
    with context.create_session() as session:
        yield session


@pytest.fixture
def account(session):
    return create_account(session)


@pytest.fixture
def child(session, account):
    return create_child(session, account)


@pytest.fixture
def auth_headers(session, settings, account):
    return create_auth_headers(session, settings, account)


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(app, auth_headers):
    """A client signed in as `account`."""
    with TestClient(app, headers=auth_headers) as client:
        yield client


@pytest.fixture
def server_url(app):
    """The address of `app` on a real Uvicorn server."""
    with serve_app(app) as url:
        yield url
