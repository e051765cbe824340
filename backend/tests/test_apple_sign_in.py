"""The real Sign in with Apple client, against a mock of Apple's endpoints."""

import hashlib
from datetime import timedelta
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx2
import jwt
import pytest
import time_machine

from genba.clock import get_current_time
from genba.config import AppleSignInSettings
from genba.integrations.apple_sign_in import AppleIdClient
from genba.workers.tasks import revoke_apple_tokens
from tests.support.learners import Learner, get_error
from tests.support.malformed_tokens import MALFORMED_TOKENS
from tests.support.signing import build_key_set, encode_private_key, generate_ec_key, sign_rs256

APPLE_URL = "https://appleid.apple.com"
BUNDLE_ID = "com.example.genba"
CLIENT_KEY = generate_ec_key()


class MockAppleApi:
    def __init__(self):
        self.key_id = "apple"
        self.key_fetch_count = 0
        self.revoked_tokens = []
        self.is_down = False

    def handle_request(self, request):
        if self.is_down:
            raise httpx2.ConnectError("Connection refused")
        if request.url.path == "/auth/keys":
            self.key_fetch_count += 1
            return httpx2.Response(200, json=build_key_set(self.key_id))

        form = dict(parse_qsl(request.content.decode()))
        secret = jwt.decode(form["client_secret"], CLIENT_KEY.public_key(), ["ES256"], audience=APPLE_URL)
        assert (secret["iss"], secret["sub"], form["client_id"]) == ("TEAM", BUNDLE_ID, BUNDLE_ID)
        if request.url.path == "/auth/revoke":
            self.revoked_tokens.append(form["token"])
            return httpx2.Response(200)
        if not form["code"].startswith("code-of-"):
            return httpx2.Response(400, json={"error": "invalid_grant"})
        subject = form["code"].removeprefix("code-of-")
        tokens = {"refresh_token": f"refresh-of-{subject}", "id_token": sign_rs256({"sub": subject}, self.key_id)}
        return httpx2.Response(200, json=tokens)


@pytest.fixture
def apple_api():
    return MockAppleApi()


@pytest.fixture
def apple_identity_provider(apple_api, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(CLIENT_KEY))
    settings = AppleSignInSettings(bundle_id=BUNDLE_ID, team_id="TEAM", key_id="KEY", private_key_file=key_file)
    return AppleIdClient(settings, httpx2.Client(transport=httpx2.MockTransport(apple_api.handle_request)))


def build_request(code="code-of-001", key_id="apple", signing_key_name=None, **claims):
    nonce = uuid4().hex
    defaults = {
        "iss": APPLE_URL,
        "aud": BUNDLE_ID,
        "sub": "001",
        "exp": get_current_time() + timedelta(minutes=10),
        "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
    }
    token = sign_rs256(defaults | claims, key_id, signing_key_name)
    return {"identityToken": token, "authorizationCode": code, "nonce": nonce}


def post_sign_in(client, **overrides):
    return client.post("/auth/apple", json=build_request(**overrides))


def sign_in(client, **overrides):
    return Learner(client, post_sign_in(client, **overrides).raise_for_status().json())


def test_the_same_subject_returns_to_the_same_account(client):
    first = sign_in(client, email="Relay@example.com", email_verified="true")

    second = sign_in(client)

    assert (second.id, second.email) == (first.id, "relay@example.com")


def test_an_unverified_email_is_not_stored(client):
    assert sign_in(client, email="relay@example.com", email_verified="false").email is None


def test_an_apple_account_is_not_linked_to_a_password_account_by_email(client, learner):
    assert sign_in(client, email=learner.email, email_verified=True).id != learner.id


@pytest.mark.parametrize(
    "overrides",
    [
        {"signing_key_name": "forger"},
        {"key_id": "forger"},
        {"exp": 1},
        {"aud": "com.example.other"},
        {"iss": "https://example.com"},
        {"nonce": "0" * 64},
        {"nonce": None},
        {"code": "expired"},
        {"code": "code-of-002"},
    ],
    ids=str,
)
def test_an_invalid_token_or_code_signs_nobody_in(client, overrides):
    assert get_error(post_sign_in(client, **overrides)) == (401, "invalid_credentials")


def test_a_token_signed_with_hmac_is_refused(client):
    request = build_request()
    claims = jwt.decode(request["identityToken"], options={"verify_signature": False})
    token = jwt.encode(claims, "k" * 32, "HS256", headers={"kid": "apple"})

    assert get_error(client.post("/auth/apple", json=request | {"identityToken": token})) == (
        401,
        "invalid_credentials",
    )


def test_a_token_is_accepted_once(client):
    request = build_request()

    assert [client.post("/auth/apple", json=request).status_code for _ in range(2)] == [200, 401]


def test_a_rotated_key_is_fetched(client, apple_api):
    sign_in(client)
    apple_api.key_id = "rotated"

    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        assert post_sign_in(client, key_id="rotated").status_code == 200


def test_unknown_key_ids_do_not_cause_a_fetch_each(client, apple_api):
    for _ in range(3):
        post_sign_in(client, key_id="forger")

    assert apple_api.key_fetch_count == 1


def test_an_outage_is_reported_as_unavailable(client, apple_api):
    apple_api.is_down = True

    assert get_error(post_sign_in(client)) == (503, "service_unavailable")


@pytest.mark.parametrize("apple_identity_provider", [None])
def test_an_unconfigured_server_signs_nobody_in(client):
    assert get_error(post_sign_in(client)) == (503, "service_unavailable")


def test_deletion_succeeds_during_an_outage(client, apple_api):
    learner = sign_in(client)
    apple_api.is_down = True

    assert learner.delete_account().status_code == 204


def test_a_deleted_accounts_token_is_revoked_once_after_an_outage(client, context, apple_api):
    learner = sign_in(client)
    apple_api.is_down = True
    learner.delete_account()
    revoke_apple_tokens(context)
    apple_api.is_down = False

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        revoke_apple_tokens(context)
        revoke_apple_tokens(context)

    assert apple_api.revoked_tokens == ["refresh-of-001"]


def test_a_malformed_token_is_refused(client):
    bodies = [build_request() | {"identityToken": token} for token in MALFORMED_TOKENS]

    assert {get_error(client.post("/auth/apple", json=body)) for body in bodies} == {(401, "invalid_credentials")}
