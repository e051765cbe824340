"""Generated bad input on every operation of the OpenAPI description."""

from urllib.parse import quote

import pytest

from genba.main import BODY_LIMIT_BY_PATH_PREFIX, create_api
from tests.support.catalogue import find_item
from tests.support.learners import PASSWORD
from tests.support.malformed_tokens import MALFORMED_TOKENS
from tests.support.sync_rows import build_bookmark, build_event, build_progress

OPERATIONS = {
    (method, path): operation
    for path, methods in create_api().openapi()["paths"].items()
    for method, operation in methods.items()
}
BODY_PATHS = [path for (_, path), operation in OPERATIONS.items() if "requestBody" in operation]
PARAMETER_PATHS = [path for (_, path), operation in OPERATIONS.items() if "parameters" in operation]
SOME_UUID = "6f1c0d5e-3b7a-4c29-9e41-0a8d2f5b7c13"
VALID_PATH_PARAMETERS = {"word": "vacancy", "page": "terms", "kind": "speech", "media_id": "a" * 32}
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
        "progress": [build_progress(SOME_UUID)],
        "bookmarks": [build_bookmark()],
        "events": [build_event()],
        "settings": {
            "timezone": "UTC",
            "dailyQuizLastDate": "2027-01-10",
            "reminderEnabled": True,
            "reminderTime": "07:30",
            "selectedIndustryIds": [SOME_UUID],
            "excludedWordIds": [SOME_UUID],
        },
    },
}
BAD_TEXTS = [
    "",
    "dev:a\x00b",
    "a\x00@example.com",
    "0000-01-01",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "é" * 3000,
]
BAD_VALUES = [
    *BAD_TEXTS,
    *("password\ud800", "\ud800@example.com", {"\ud800": "\x00"}),
    *(None, True, -1, 2**31, 10**40, float("nan"), float("inf"), [[]], {"a": {}}),
]
BAD_URL_VALUES = [*(quote(text, safe="") for text in BAD_TEXTS), "%ED%A0%80", "%FF", "1e400", "9" * 40, "-", "%27"]
BAD_RAW_BODIES = [
    b"{",
    b"\xff\xfe\x00",
    b"9" * 5000,
    *(b'{"settings":' * depth + b"1" + b"}" * depth for depth in (300, 900, 10_000)),
    *(b"[" * depth + b"]" * depth for depth in (300, 900, 10_000)),
    b" " * (BODY_LIMIT_BY_PATH_PREFIX["/sync"] + 1),
]


@pytest.fixture(autouse=True)
def _lift_address_limit(settings):
    """A request that the rate limit refuses would not reach the code under test."""
    settings.auth_requests_per_address_per_hour = settings.signups_per_address_per_hour = 1_000_000


def generate_mutations(value):
    """Yield copies of `value` in which one node at a time is replaced by each bad value."""
    yield from BAD_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(child))
    elif isinstance(value, list):
        yield from ([mutation] for mutation in generate_mutations(value[0]))


def generate_bad_urls(path):
    for parameter in OPERATIONS["get", path]["parameters"]:
        for value in BAD_URL_VALUES:
            if parameter["in"] == "path":
                yield path.format_map(VALID_PATH_PARAMETERS | {parameter["name"]: value})
            else:
                yield f"{path.format_map(VALID_PATH_PARAMETERS)}?{parameter['name']}={value}"


@pytest.mark.parametrize("path", BODY_PATHS)
def test_bad_values_in_a_body_cause_no_server_error(learner, path):
    for body in generate_mutations(VALID_BODIES[path]):
        assert learner.post(path, body).status_code < 500, ascii(body)


@pytest.mark.parametrize("path", BODY_PATHS)
@pytest.mark.parametrize("content_type", ["application/json", "text/plain"])
def test_a_malformed_or_oversized_body_causes_no_server_error(client, learner, path, content_type):
    for content in BAD_RAW_BODIES:
        response = client.post(path, content=content, headers=learner.headers | {"Content-Type": content_type})
        assert response.status_code < 500, content[:40]


@pytest.mark.parametrize("path", PARAMETER_PATHS)
def test_bad_values_in_a_url_cause_no_server_error(client, learner, catalogue, path):
    for url in generate_bad_urls(path):
        assert client.get(url, headers=learner.headers).status_code < 500, url


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_a_malformed_bearer_token_causes_no_server_error(client, method, path):
    for token in MALFORMED_TOKENS:
        headers = {"Authorization": f"Bearer {token}".encode()}
        url = path.format_map(VALID_PATH_PARAMETERS)
        assert client.request(method, url, json=VALID_BODIES.get(path), headers=headers).status_code < 500, token[:40]


@pytest.mark.parametrize("byte_range", ["bytes=", "bytes=9-1", "bytes=-0", "bytes=a-b", f"bytes={'9' * 5000}-", "x"])
def test_a_bad_range_causes_no_server_error(client, learner, catalogue, byte_range):
    audio_url = find_item(learner.get_content()["words"], catalogue.free_word)["audioUrl"]

    assert client.get(audio_url, headers={"Range": byte_range}).status_code < 500
