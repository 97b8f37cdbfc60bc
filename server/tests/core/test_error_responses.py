import pytest


def test_unknown_route_gets_the_error_body(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found", "details": {}}


def test_validation_error_names_the_field(client):
    response = client.patch("/account", json={"locale": "fr"})

    assert (response.json()["code"], list(response.json()["details"])) == ("invalid_request", ["body.locale"])


def test_oversized_json_body_is_refused(client):
    assert client.patch("/account", json={"locale": "x" * 100_000}).status_code == 413


@pytest.mark.parametrize("escaped_text", [r"\ud800", r"\u0000"])
def test_unstorable_character_is_a_client_error(anonymous_client, escaped_text):
    body = f'{{"contact": "51234567", "code": "{escaped_text}", "locale": "en"}}'

    response = anonymous_client.post(
        "/auth/verify", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.is_client_error
