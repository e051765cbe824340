"""The real Google Play verifier, against a mock of the Play Developer API."""

import base64
import json
from datetime import timedelta
from urllib.parse import parse_qs

import httpx2
import jwt
import pytest
import time_machine

from genba.clock import get_current_time
from genba.config import GooglePlaySettings
from genba.integrations.google_play import GooglePlayClient
from genba.models import Store
from genba.schemas.base import format_timestamp
from genba.workers.tasks import refresh_subscriptions
from tests.support.learners import get_error
from tests.support.signing import build_key_set, encode_private_key, get_rsa_key, sign_rs256

PACKAGE_NAME = "com.example.genba"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
TOKEN_URL = "https://oauth2.googleapis.com/token"
PUSH_CLAIMS = {"iss": "https://accounts.google.com", "aud": "genba-push", "sub": "1", "email": "push@example.com"}
START_TIME = get_current_time()


def to_timestamp(days):
    return format_timestamp(START_TIME + timedelta(days=days))


class MockPlayApi:
    def __init__(self):
        self.subscriptions = {}
        self.acknowledged_tokens = []
        self.failing_method = None

    def set_subscription(self, token, state="ACTIVE", expires_days=30, product_id="premium.monthly", **fields):
        self.subscriptions[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "lineItems": [{"productId": product_id, "expiryTime": to_timestamp(expires_days)}],
        } | fields

    def handle_request(self, request):
        if request.url == "https://www.googleapis.com/oauth2/v3/certs":
            return httpx2.Response(200, json=build_key_set("google"))
        if request.url == TOKEN_URL:
            [assertion] = parse_qs(request.content.decode())["assertion"]
            claims = jwt.decode(assertion, get_rsa_key("service").public_key(), ["RS256"], audience=TOKEN_URL)
            assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
            return httpx2.Response(200, json={"access_token": "access", "expires_in": 3599})

        assert request.headers["Authorization"] == "Bearer access"
        if request.method == self.failing_method:
            return httpx2.Response(503)
        if request.method == "POST":
            token = request.url.path.removeprefix(f"{PURCHASES_PATH}/subscriptions/premium.monthly/tokens/")
            self.acknowledged_tokens.append(token.removesuffix(":acknowledge"))
            return httpx2.Response(200)
        token = request.url.path.removeprefix(f"{PURCHASES_PATH}/subscriptionsv2/tokens/")
        if token not in self.subscriptions:
            return httpx2.Response(400)
        state = "ACKNOWLEDGED" if token in self.acknowledged_tokens else "PENDING"
        body = self.subscriptions[token] | {"acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{state}"}
        return httpx2.Response(200, json=body)


@pytest.fixture
def play_api():
    api = MockPlayApi()
    api.set_subscription("token")
    return api


@pytest.fixture
def store_clients(play_api, tmp_path):
    service_account_file = tmp_path / "service-account.json"
    service_account = {"client_email": "api@example.com", "private_key": encode_private_key(get_rsa_key("service"))}
    service_account_file.write_text(json.dumps(service_account))
    settings = GooglePlaySettings(
        package_name=PACKAGE_NAME,
        product_ids={"premium.monthly"},
        service_account_file=service_account_file,
        push_audience=PUSH_CLAIMS["aud"],
        push_service_account=PUSH_CLAIMS["email"],
    )
    http_client = httpx2.Client(transport=httpx2.MockTransport(play_api.handle_request))
    return {Store.GOOGLE: GooglePlayClient(settings, http_client)}


def post_notification(client, kind="subscriptionNotification", signing_key_name=None, **claims):
    claims = PUSH_CLAIMS | {"email_verified": True, "exp": get_current_time() + timedelta(hours=1)} | claims
    notification = json.dumps({"packageName": PACKAGE_NAME, kind: {"purchaseToken": "token"}})
    return client.post(
        "/entitlements/notifications/google",
        json={"message": {"data": base64.b64encode(notification.encode()).decode(), "messageId": "1"}},
        headers={"Authorization": f"Bearer {sign_rs256(claims, 'google', signing_key_name)}"},
    )


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_an_entitled_state_grants_premium_until_the_expiry_time(learner, play_api, state):
    play_api.set_subscription("token", state)

    assert learner.verify_receipt("google", "token").json() == {"premiumUntil": to_timestamp(30)}


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED", "ON_HOLD", "PAUSED", "EXPIRED"])
def test_any_other_state_grants_nothing_and_is_not_acknowledged(learner, play_api, state):
    play_api.set_subscription("token", state)

    assert learner.verify_receipt("google", "token").json() == {"premiumUntil": None}
    assert play_api.acknowledged_tokens == []


@pytest.mark.parametrize("token", ["forged", "..", "x/../token", "other-product"])
def test_a_token_that_is_not_this_apps_subscription_is_refused(learner, play_api, token):
    play_api.set_subscription("other-product", product_id="magazine")

    assert get_error(learner.verify_receipt("google", token)) == (400, "invalid_receipt")


def test_a_token_bought_for_another_account_grants_nothing(learner, other_learner, play_api):
    play_api.set_subscription("token", externalAccountIdentifiers={"obfuscatedExternalAccountId": str(learner.id)})

    assert get_error(other_learner.verify_receipt("google", "token")) == (409, "subscription_in_use")
    assert other_learner.get_premium_until() is None


def test_a_purchase_is_acknowledged_once(learner, play_api):
    learner.verify_receipt("google", "token")
    learner.verify_receipt("google", "token")

    assert play_api.acknowledged_tokens == ["token"]


def test_the_worker_retries_a_failed_acknowledgement(context, learner, play_api):
    play_api.failing_method = "POST"
    assert learner.verify_receipt("google", "token").json() == {"premiumUntil": to_timestamp(30)}
    play_api.failing_method = None

    refresh_subscriptions(context)

    assert play_api.acknowledged_tokens == ["token"]


def test_an_outage_is_reported_as_unavailable(learner, play_api):
    play_api.failing_method = "GET"

    assert get_error(learner.verify_receipt("google", "token")) == (503, "store_unavailable")


def test_an_outage_keeps_the_last_known_entitlement(context, learner, play_api):
    learner.verify_receipt("google", "token")
    play_api.failing_method = "GET"

    refresh_subscriptions(context)

    assert get_error(learner.verify_receipt("google", "token")) == (503, "store_unavailable")
    assert learner.get_premium_until() == to_timestamp(30)


def test_a_replaced_purchase_stops_granting(learner, play_api):
    play_api.set_subscription("token", expires_days=365)
    play_api.set_subscription("replacement", linkedPurchaseToken="token")
    learner.verify_receipt("google", "token")
    learner.verify_receipt("google", "replacement")

    assert learner.verify_receipt("google", "token").json() == {"premiumUntil": to_timestamp(30)}


def test_a_pending_replacement_leaves_the_current_purchase_valid(learner, play_api):
    play_api.set_subscription("replacement", "PENDING", linkedPurchaseToken="token")
    learner.verify_receipt("google", "token")

    assert learner.verify_receipt("google", "replacement").json() == {"premiumUntil": to_timestamp(30)}


def test_a_renewal_notification_extends_premium(client, learner, play_api):
    learner.verify_receipt("google", "token")
    play_api.set_subscription("token", expires_days=60)

    assert post_notification(client).status_code == 204
    assert learner.get_premium_until() == to_timestamp(60)


def test_a_refund_with_revocation_ends_premium(client, learner, play_api):
    learner.verify_receipt("google", "token")
    play_api.set_subscription("token", "EXPIRED", expires_days=0)

    post_notification(client, "voidedPurchaseNotification")

    assert learner.get_content()["isPremium"] is False


def test_the_worker_finds_a_renewal_whose_notification_was_lost(context, learner, play_api):
    learner.verify_receipt("google", "token")
    refresh_subscriptions(context)
    play_api.set_subscription("token", expires_days=60)

    with time_machine.travel(START_TIME + timedelta(days=30)):
        refresh_subscriptions(context)

    assert learner.get_premium_until() == to_timestamp(60)


@pytest.mark.parametrize(
    "overrides",
    [
        {"signing_key_name": "forger"},
        {"aud": "another-service"},
        {"iss": "https://example.com"},
        {"email": "stranger@example.com"},
        {"email_verified": False},
        {"exp": 1},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_a_notification_without_the_push_accounts_token_is_refused(client, overrides):
    assert get_error(post_notification(client, **overrides)) == (401, "unauthorized")


def test_a_test_notification_is_accepted(client):
    assert post_notification(client, "testNotification").status_code == 204
