"""Behaviour that all routes share: errors, limits and logging."""

import json
import re
from dataclasses import replace
from urllib.parse import quote

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from structlog.testing import capture_logs

from genba.database import create_database_engine, create_session_factory
from genba.main import create_api, create_app
from tests.support.learners import PASSWORD, get_error, get_invalid_fields, log_in
from tests.support.sync_rows import build_bookmark, build_event, build_progress

OPENAPI_PATHS = create_api().openapi()["paths"]
JSON_HEADERS = {"Content-Type": "application/json"}
CREDENTIALS = {"email": "someone@example.com", "password": PASSWORD}
VALID_BODIES = {
    "/auth/signup": CREDENTIALS,
    "/auth/login": CREDENTIALS,
    "/auth/apple": {"identityToken": "dev:1", "authorizationCode": "code", "nonce": "nonce"},
    "/auth/password-reset/request": {"email": "someone@example.com", "language": "ja"},
    "/auth/password-reset/confirm": CREDENTIALS | {"code": "123456"},
    "/entitlements/verify": {"store": "apple", "receipt": "receipt", "productId": "premium.monthly"},
    "/entitlements/notifications/apple": {"signedPayload": "payload"},
    "/entitlements/notifications/google": {"message": {"data": "e30="}},
    "/sync": {
        "cursor": 0,
        "progress": [build_progress("6f1c0d5e-3b7a-4c29-9e41-0a8d2f5b7c13")],
        "bookmarks": [build_bookmark()],
        "events": [build_event()],
        "settings": {"timezone": "UTC", "dailyQuizLastDate": "2027-01-10", "excludedWordIds": ["x"]},
    },
}
BAD_TEXTS = [
    "",
    "dev:a\x00b",
    "a\x00@example.com",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "é" * 3000,
]
BAD_VALUES = [*BAD_TEXTS, "password\ud800", "\ud800@example.com", None, True, -1, 10**40, float("nan"), [[]], {"a": {}}]
POST_PATHS = [path for path, methods in OPENAPI_PATHS.items() if "requestBody" in methods.get("post", {})]
GET_PATHS = [path for path, methods in OPENAPI_PATHS.items() if "parameters" in methods.get("get", {})]


def generate_mutations(value):
    """Yield copies of `value` in which one node at a time is replaced by each bad value."""
    yield from BAD_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(child))
    elif isinstance(value, list):
        yield from ([mutation] for mutation in generate_mutations(value[0]))


@pytest.mark.parametrize("path", POST_PATHS)
def test_bad_values_in_a_body_cause_no_server_error(learner, path):
    for body in generate_mutations(VALID_BODIES[path]):
        assert learner.post(path, body).status_code < 500, ascii(body)


@pytest.mark.parametrize("path", GET_PATHS)
def test_bad_values_in_a_url_cause_no_server_error(client, learner, catalogue, path):
    query_names = [item["name"] for item in OPENAPI_PATHS[path]["get"]["parameters"] if item["in"] == "query"]
    for value in [*(quote(bad_text, safe="") for bad_text in BAD_TEXTS), "%ED%A0%80", "%FF", "1e400"]:
        urls = [re.sub(r"\{\w+\}", value, path)]
        urls += [f"{re.sub(r'[{].+?[}]', 'terms', path)}?{name}={value}" for name in query_names]
        for url in urls:
            assert client.get(url, headers=learner.headers).status_code < 500, url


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
