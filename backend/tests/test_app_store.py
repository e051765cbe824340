"""The real App Store verifier, with a generated certificate chain as its pinned root."""

from datetime import timedelta

import httpx2
import jwt
import pytest
import time_machine

from genba.clock import get_current_time
from genba.config import AppStoreSettings
from genba.errors import InvalidReceiptError
from genba.integrations.app_store import AppStoreClient
from genba.integrations.app_store_signatures import parse_apple_time
from genba.models import Store
from genba.schemas.base import format_timestamp
from genba.workers.tasks import refresh_subscriptions
from tests.support.learners import get_error
from tests.support.malformed_tokens import MALFORMED_TOKENS
from tests.support.signing import CertificateChain, encode_private_key, generate_ec_key

APP = {"bundleId": "com.example.genba", "environment": "Production"}
CHAIN = CertificateChain()
API_KEY = generate_ec_key()
START_TIME = get_current_time()


def to_milliseconds(days):
    return int((START_TIME + timedelta(days=days)).timestamp()) * 1000


def to_timestamp(days):
    return format_timestamp(parse_apple_time(to_milliseconds(days)))


def build_transaction(expires_days=30, signed_days=0, **claims):
    defaults = {"originalTransactionId": "100", "transactionId": "100", "productId": "premium.monthly"}
    dates = {"expiresDate": to_milliseconds(expires_days), "signedDate": to_milliseconds(signed_days)}
    return APP | defaults | dates | claims


def sign_transaction(**claims):
    return CHAIN.sign(build_transaction(**claims))


def sign_refund():
    return sign_transaction(signed_days=1, revocationDate=to_milliseconds(1))


def post_notification(client, signed_transaction, chain=CHAIN, **data):
    data = APP | {"appAppleId": 1234, "signedTransactionInfo": signed_transaction} | data
    payload = chain.sign({"signedDate": to_milliseconds(0), "data": data})
    return client.post("/entitlements/notifications/apple", json={"signedPayload": payload})


@pytest.fixture
def server_api():
    """The latest signed transaction of subscription 100 by API host. Other hosts answer 404."""
    return {}


@pytest.fixture
def app_store_settings(tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(encode_private_key(API_KEY))
    return AppStoreSettings(
        bundle_id=APP["bundleId"],
        app_apple_id=1234,
        product_ids={"premium.monthly"},
        issuer_id="issuer",
        key_id="KEY",
        private_key_file=key_file,
    )


@pytest.fixture
def store_clients(app_store_settings, server_api):
    def handle_request(request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        claims = jwt.decode(token, API_KEY.public_key(), ["ES256"], audience="appstoreconnect-v1", issuer="issuer")
        assert (claims["bid"], request.url.path) == (APP["bundleId"], "/inApps/v1/subscriptions/100")
        if request.url.host not in server_api:
            return httpx2.Response(404)
        item = {"originalTransactionId": "100", "signedTransactionInfo": server_api[request.url.host]}
        return httpx2.Response(200, json={"data": [{"lastTransactions": [item]}]})

    http_client = httpx2.Client(transport=httpx2.MockTransport(handle_request))
    return {Store.APPLE: AppStoreClient(app_store_settings, http_client, CHAIN.root_sha256)}


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_a_signed_transaction_grants_premium_until_it_expires(learner, environment):
    response = learner.verify_receipt("apple", sign_transaction(environment=environment))

    assert response.json() == {"premiumUntil": to_timestamp(30)}


def sign_with(key, x5c, algorithm="ES256"):
    return jwt.encode(build_transaction(), key, algorithm, headers={"x5c": x5c})


def sign_under_pinned_root(**oids):
    return CertificateChain(CHAIN.root_key, CHAIN.root, **oids).sign(build_transaction())


OTHER_CHAIN = CertificateChain()
REFUSED_RECEIPTS = {
    "another root": OTHER_CHAIN.sign(build_transaction()),
    "pinned root appended to another chain": sign_with(OTHER_CHAIN.leaf_key, [*OTHER_CHAIN.x5c[:2], CHAIN.x5c[2]]),
    "genuine chain with another key": sign_with(generate_ec_key(), CHAIN.x5c),
    "unsigned": sign_with(None, CHAIN.x5c, "none"),
    "two certificates": sign_with(CHAIN.leaf_key, CHAIN.x5c[:2]),
    "malformed chain": sign_with(CHAIN.leaf_key, [1, None, {}]),
    "leaf without its OID": sign_under_pinned_root(leaf_oid=None),
    "intermediate without its OID": sign_under_pinned_root(intermediate_oid=None),
    "signed after the certificate expired": sign_transaction(signed_days=400),
    "extreme signedDate": sign_transaction(signedDate=10**30),
    "another app": sign_transaction(bundleId="com.example.other"),
    "another product": sign_transaction(productId="coins"),
    "Xcode environment": sign_transaction(environment="Xcode"),
    "not a JWS": "領収書",
}


@pytest.mark.parametrize("name", REFUSED_RECEIPTS)
def test_a_refused_receipt_grants_nothing(learner, name):
    assert get_error(learner.verify_receipt("apple", REFUSED_RECEIPTS[name])) == (400, "invalid_receipt")
    assert learner.get_premium_until() is None


def test_the_default_root_is_not_the_test_root(app_store_settings):
    with pytest.raises(InvalidReceiptError):
        AppStoreClient(app_store_settings, http_client=None).verify_receipt(sign_transaction())


@pytest.mark.parametrize("claims", [{"expires_days": -1}, {"revocationDate": to_milliseconds(0)}, {"isUpgraded": True}])
def test_an_expired_refunded_or_upgraded_transaction_grants_nothing(learner, claims):
    learner.verify_receipt("apple", sign_transaction(**claims)).raise_for_status()

    assert learner.get_content()["isPremium"] is False


def test_a_subscription_unlocks_one_account_at_a_time(learner, other_learner):
    learner.verify_receipt("apple", sign_transaction())

    assert get_error(other_learner.verify_receipt("apple", sign_transaction())) == (409, "subscription_in_use")
    assert other_learner.get_premium_until() is None


def test_a_receipt_bought_for_another_account_grants_nothing(learner, other_learner):
    receipt = sign_transaction(appAccountToken=str(learner.id))

    assert get_error(other_learner.verify_receipt("apple", receipt)) == (409, "subscription_in_use")


def test_a_subscription_can_be_restored_after_its_account_is_deleted(learner, other_learner):
    receipt = sign_transaction(appAccountToken=str(learner.id))
    learner.verify_receipt("apple", receipt)
    learner.delete_account()

    assert other_learner.verify_receipt("apple", receipt).json() == {"premiumUntil": to_timestamp(30)}


def test_resubscribing_from_another_account_moves_the_subscription_permanently(learner, other_learner):
    old_receipt = sign_transaction(expires_days=-5, appAccountToken=str(learner.id))
    learner.verify_receipt("apple", old_receipt)

    other_learner.verify_receipt("apple", sign_transaction(transactionId="101", appAccountToken=str(other_learner.id)))
    learner.verify_receipt("apple", old_receipt)

    assert (learner.get_premium_until(), other_learner.get_premium_until()) == (None, to_timestamp(30))


def test_a_renewal_notification_extends_premium(client, learner):
    learner.verify_receipt("apple", sign_transaction())

    assert post_notification(client, sign_transaction(transactionId="101", expires_days=60)).status_code == 204
    assert learner.get_premium_until() == to_timestamp(60)


def test_a_notification_grants_a_purchase_that_the_app_never_sent(client, learner):
    post_notification(client, sign_transaction(appAccountToken=str(learner.id)))

    assert learner.get_premium_until() == to_timestamp(30)


def start_grace_period(learner, days):
    learner.verify_receipt("apple", sign_transaction(expires_days=-1))
    renewal = CHAIN.sign({"signedDate": to_milliseconds(0), "gracePeriodExpiresDate": to_milliseconds(days)})
    post_notification(learner.client, sign_transaction(expires_days=-1), signedRenewalInfo=renewal)


def test_a_grace_period_extends_premium(learner):
    start_grace_period(learner, days=15)

    assert learner.get_premium_until() == to_timestamp(15)


def test_a_later_receipt_does_not_end_a_grace_period(learner):
    start_grace_period(learner, days=15)

    learner.verify_receipt("apple", sign_transaction(expires_days=-1, signed_days=1))

    assert learner.get_premium_until() == to_timestamp(15)


def test_a_refund_ends_premium(client, learner):
    learner.verify_receipt("apple", sign_transaction()).raise_for_status()

    post_notification(client, sign_refund())

    assert learner.get_premium_until() is None


def test_replays_do_not_restore_premium_after_a_refund(client, learner):
    learner.verify_receipt("apple", sign_transaction())
    post_notification(client, sign_refund())

    post_notification(client, sign_transaction())

    assert learner.verify_receipt("apple", sign_transaction()).json() == {"premiumUntil": None}


def test_a_refunded_receipt_cannot_be_replayed_on_a_new_account(client, learner, other_learner):
    learner.verify_receipt("apple", sign_transaction())
    post_notification(client, sign_refund())
    learner.delete_account()

    assert other_learner.verify_receipt("apple", sign_transaction()).json() == {"premiumUntil": None}


def test_a_reversed_refund_restores_premium(client, learner):
    learner.verify_receipt("apple", sign_refund())

    post_notification(client, sign_transaction(signed_days=2))

    assert learner.get_premium_until() == to_timestamp(30)


@pytest.mark.parametrize(
    "overrides",
    [{"chain": OTHER_CHAIN}, {"appAppleId": 1}, {"signedTransactionInfo": REFUSED_RECEIPTS["another root"]}],
    ids=["forged payload", "another app", "forged transaction"],
)
def test_a_refused_notification_grants_nothing(client, learner, overrides):
    response = post_notification(client, sign_transaction(appAccountToken=str(learner.id)), **overrides)

    assert (response.status_code, learner.get_premium_until()) == (400, None)


def test_a_test_notification_is_accepted(client):
    payload = CHAIN.sign({"notificationType": "TEST", "signedDate": to_milliseconds(0), "data": APP})

    assert client.post("/entitlements/notifications/apple", json={"signedPayload": payload}).status_code == 204


@pytest.mark.parametrize("host", ["api.storekit.apple.com", "api.storekit-sandbox.apple.com"])
def test_the_worker_finds_a_refund_that_the_receipt_predates(context, learner, server_api, host):
    server_api[host] = sign_refund()
    learner.verify_receipt("apple", sign_transaction())

    refresh_subscriptions(context)

    assert learner.get_premium_until() is None


def test_the_worker_finds_a_renewal_whose_notification_was_lost(context, learner, server_api):
    server_api["api.storekit.apple.com"] = sign_transaction()
    learner.verify_receipt("apple", sign_transaction())
    refresh_subscriptions(context)
    server_api["api.storekit.apple.com"] = sign_transaction(transactionId="101", expires_days=60)

    with time_machine.travel(START_TIME + timedelta(days=30)):
        refresh_subscriptions(context)

    assert learner.get_premium_until() == to_timestamp(60)


def test_an_unconfigured_store_is_unavailable(learner):
    assert get_error(learner.verify_receipt("google", "token")) == (503, "store_unavailable")


def test_a_malformed_receipt_is_refused(learner):
    errors = {get_error(learner.verify_receipt("apple", token)) for token in MALFORMED_TOKENS}

    assert errors == {(400, "invalid_receipt")}
