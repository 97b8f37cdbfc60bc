from leklek.tables import metadata


def test_healthy_server_answers_204(anonymous_client):
    assert anonymous_client.get("/health").status_code == 204


def test_unreachable_broker_is_named(anonymous_client, task_queue):
    task_queue.is_broker_up = False

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["message"]) == (503, "task broker is unreachable")


def test_unmigrated_database_is_named(anonymous_client, context):
    metadata.drop_all(context.engine)

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["message"]) == (
        503,
        "database is unreachable or not migrated",
    )
