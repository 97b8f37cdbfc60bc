"""The production entry point as a real process, with a broker that refuses connections."""

import pytest

from benchmarks.production.deployment import Deployment
from dev.seed.router import router as seed_router


def test_api_refuses_to_start_without_a_required_variable(tmp_path, required_environment):
    deployment = Deployment(tmp_path, required_environment | {"MODEL_NAME": ""})

    with deployment.api as api:
        exit_code = api.process.wait(timeout=120)

    assert exit_code != 0
    assert "MODEL_NAME: Field required" in api.log_path.read_text()


def test_health_reports_the_dead_broker(production_client):
    response = production_client.get("/health")

    assert (response.status_code, response.json()["message"]) == (503, "task broker is unreachable")


@pytest.mark.parametrize("path", [*(route.path for route in seed_router.routes), "/docs", "/openapi.json"])
def test_development_route_is_absent(production_client, path):
    assert production_client.options(path).status_code == 404


def test_no_code_is_sent_while_it_cannot_be_rate_limited(production_client, mailbox):
    body = {"email": "parent@example.com", "locale": "en", "hasAiConsent": True}

    assert production_client.post("/auth/email-link", json=body).json()["code"] == "service_unavailable"
    assert mailbox.messages == []
