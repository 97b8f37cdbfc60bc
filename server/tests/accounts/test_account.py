def test_locale_is_updated(client):
    client.patch("/account", json={"locale": "zh-Hant"})

    assert client.get("/account").json()["locale"] == "zh-Hant"


def test_update_cannot_set_a_tier(client):
    client.patch("/account", json={"locale": "en", "tier": "ultra", "tierExpiresAt": "2099-01-01T00:00:00Z"})

    assert client.get("/plan").json()["tier"] == "free"
