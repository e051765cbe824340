"""Behaviour that all routes share: errors, limits and logging."""

import json
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from structlog.testing import capture_logs

from genba.database import create_database_engine, create_session_factory
from genba.main import create_app
from tests.support.learners import PASSWORD, get_error, get_invalid_fields, log_in
from tests.support.sync_rows import build_bookmark, build_event

JSON_HEADERS = {"Content-Type": "application/json"}
CREDENTIALS = {"email": "someone@example.com", "password": PASSWORD}


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\x00", b"[" * 100_000, b'{"cursor": ' + b"9" * 5000 + b"}", b""],
    ids=["truncated", "not UTF-8", "deeply nested", "huge number", "empty"],
)
def test_an_unreadable_body_is_named_as_the_invalid_field(client, learner, content):
    response = client.post("/sync", content=content, headers=learner.headers | JSON_HEADERS)

    assert (response.json()["code"], get_invalid_fields(response)) == ("invalid_request", ["body"])


@pytest.mark.parametrize("is_streamed", [False, True])
def test_an_oversized_body_is_refused(client, is_streamed):
    body = json.dumps(CREDENTIALS | {"padding": "x" * 300_000}).encode()

    response = client.post("/auth/signup", content=iter([body]) if is_streamed else body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


def test_the_largest_valid_rows_fit_the_sync_body_limit(client, learner):
    texts = {"text": "語" * 1000, "meaning": "語" * 1000, "note": "語" * 1000, "sourceTitle": "語" * 200}
    body = {"bookmarks": [build_bookmark(**texts) for _ in range(500)], "events": [build_event() for _ in range(500)]}

    assert len(client.post("/sync", json=body, headers=learner.headers).json()["bookmarks"]) == 500


def test_an_unknown_route_has_the_common_error_shape(client):
    assert client.get("/nowhere").json() == {"code": "not_found", "message": "Not Found", "fields": []}


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_unavailable_without_a_database(context, unused_database_url):
    session_factory = create_session_factory(create_database_engine(unused_database_url))

    response = TestClient(create_app(replace(context, session_factory=session_factory))).get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_requests_succeed_after_the_database_closes_its_connections(learner, database_url):
    other_engine = create_database_engine(database_url)
    with other_engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database()"
                " AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
            )
        )
    other_engine.dispose()

    assert len(learner.sync(events=[build_event()])["events"]) == 1


def test_the_request_log_holds_route_templates_and_no_secrets(client, learner):
    with capture_logs() as events:
        token = log_in(client, learner.email).token
        client.get(f"/media/speech/{'a' * 32}.mp3")

    assert [(event["route"], event["status"]) for event in events] == [
        ("/auth/login", 200),
        ("/media/{kind}/{media_id}.mp3", 404),
    ]
    assert not any(secret in str(events) for secret in (PASSWORD, learner.email, token))
