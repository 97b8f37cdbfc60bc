def test_response_is_not_cacheable_by_default(client):
    assert client.get("/account").headers["Cache-Control"] == "no-store"
