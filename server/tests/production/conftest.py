import socket

import httpx2
import pytest

from benchmarks.production.deployment import Deployment, create_required_environment, create_smtp_environment
from benchmarks.server_process import HOST
from tests.fixtures.smtp_server import serve_smtp


@pytest.fixture(scope="module")
def mailbox():
    with serve_smtp() as mailbox:
        yield mailbox


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("production")


@pytest.fixture(scope="module")
def redis_url():
    """A port that is reserved, and refuses every connection. A test module overrides it for a real one."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((HOST, 0))
        yield f"redis://{HOST}:{reserved_socket.getsockname()[1]}"


@pytest.fixture(scope="module")
def required_environment(directory, redis_url, running_fake_model):
    return create_required_environment(directory, redis_url, running_fake_model.url)


@pytest.fixture(scope="module")
def deployment(directory, required_environment, mailbox):
    return Deployment(directory, required_environment | create_smtp_environment(mailbox.port))


@pytest.fixture(scope="module")
def production_client(deployment):
    with deployment.api, httpx2.Client(base_url=deployment.server.url, timeout=60, trust_env=False) as client:
        deployment.wait_for_api()
        yield client
