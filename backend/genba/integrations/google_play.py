"""Google Play subscriptions: the Play Developer API and real-time developer notifications."""

import base64
import json
import re
import threading
from contextlib import suppress
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import quote
from uuid import UUID

import httpx2
import jwt

from genba.clock import EPOCH, get_current_time, truncate_to_milliseconds
from genba.config import GooglePlaySettings
from genba.errors import InvalidReceiptError, InvalidRequestError, StoreUnavailableError, UnauthorizedError
from genba.integrations.key_sets import RemoteKeySet
from genba.integrations.stores import Purchase
from genba.models import Store

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TOKEN_URL = "https://oauth2.googleapis.com/token"
PUSH_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"
PUSH_ISSUER = "https://accounts.google.com"
ACCESS_TOKEN_LIFETIME = timedelta(hours=1)
ACCESS_TOKEN_RENEWAL_MARGIN = timedelta(minutes=5)

# Google reports one state per purchase token, so a subscription has one transaction that is updated in place.
TRANSACTION_ID = "current"

_PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9][!-~]{0,1999}")
_UNKNOWN_TOKEN_STATUSES = {400, 404, 410}
# A cancelled subscription stays valid until the end of the period that was paid for.
_ENTITLED_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}
_UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


def _read_account_id(subscription: dict[str, Any]) -> UUID | None:
    with suppress(KeyError, ValueError):
        return UUID(subscription["externalAccountIdentifiers"]["obfuscatedExternalAccountId"])
    return None


class GooglePlayClient:
    def __init__(self, settings: GooglePlaySettings, http_client: httpx2.Client) -> None:
        self._settings = settings
        self._http_client = http_client
        self._service_account = json.loads(settings.service_account_file.read_bytes())
        self._push_keys = RemoteKeySet(http_client, PUSH_KEYS_URL)
        self._access_token_lock = threading.Lock()
        self._access_token = ""
        self._access_token_expires_at = EPOCH

    def verify_receipt(self, receipt: str) -> Purchase:
        purchase = self.fetch_purchase(receipt)
        if purchase is None:
            raise InvalidReceiptError("The token is not a premium subscription of this app.", field="receipt")
        return purchase

    def fetch_purchase(self, store_key: str) -> Purchase | None:
        if not _PURCHASE_TOKEN_PATTERN.fullmatch(store_key):
            return None
        # Taken before the request, so that a slow response cannot replace the result of a later request.
        requested_at = get_current_time()
        response = self._call_api("GET", f"subscriptionsv2/tokens/{quote(store_key, safe='')}")
        if response.status_code in _UNKNOWN_TOKEN_STATUSES:
            return None
        return self._build_purchase(store_key, self._check_success(response).json(), requested_at)

    def read_notification(self, payload: str, bearer_token: str | None) -> Purchase | None:
        """Return the current state of the notification's purchase. The notification itself carries no state."""
        self._authenticate_push(bearer_token or "")
        try:
            notification = json.loads(base64.b64decode(payload, validate=True))
        except ValueError as error:
            raise InvalidRequestError("The data is not base64-encoded JSON.", field="message.data") from error
        details = notification.get("subscriptionNotification") or notification.get("voidedPurchaseNotification")
        if details is None or notification.get("packageName") != self._settings.package_name:
            return None
        return self.fetch_purchase(details["purchaseToken"])

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        path = f"subscriptions/{purchase.product_id}/tokens/{quote(purchase.store_key, safe='')}:acknowledge"
        self._check_success(self._call_api("POST", path, json={}))

    def _build_purchase(self, token: str, subscription: dict[str, Any], requested_at: datetime) -> Purchase | None:
        items = [item for item in subscription.get("lineItems", []) if item["productId"] in self._settings.product_ids]
        if not items:
            return None
        state = subscription["subscriptionState"]
        expiry_times = [datetime.fromisoformat(item["expiryTime"]) for item in items if "expiryTime" in item]
        expires_at = truncate_to_milliseconds(max(expiry_times, default=requested_at))
        is_entitled = state in _ENTITLED_STATES
        is_paid = state not in _UNPAID_STATES
        is_unacknowledged = subscription.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING"
        return Purchase(
            store=Store.GOOGLE,
            store_key=token,
            transaction_id=TRANSACTION_ID,
            product_id=items[0]["productId"],
            expires_at=expires_at,
            # A subscription that simply ran out keeps its past expiry, which the app shows.
            is_revoked=not is_paid or (not is_entitled and expires_at > requested_at),
            asserted_at=requested_at,
            account_id=_read_account_id(subscription),
            replaced_store_key=subscription.get("linkedPurchaseToken") if is_paid else None,
            needs_acknowledgement=is_entitled and is_unacknowledged,
        )

    def _authenticate_push(self, bearer_token: str) -> None:
        try:
            claims = self._push_keys.decode_token(
                bearer_token, issuer=PUSH_ISSUER, audience=self._settings.push_audience
            )
        except jwt.InvalidTokenError as error:
            raise UnauthorizedError("The Pub/Sub push token is invalid.") from error
        if claims.get("email") != self._settings.push_service_account or claims.get("email_verified") is not True:
            raise UnauthorizedError("The Pub/Sub push token is another service account's.")

    def _call_api(self, method: str, path: str, **options: Any) -> httpx2.Response:
        url = f"{API_URL}/{self._settings.package_name}/purchases/{path}"
        return self._send(method, url, headers={"Authorization": f"Bearer {self._get_access_token()}"}, **options)

    def _send(self, method: str, url: str, **options: Any) -> httpx2.Response:
        try:
            return self._http_client.request(method, url, **options)
        except httpx2.HTTPError as error:
            raise StoreUnavailableError("Google Play is unreachable.") from error

    @staticmethod
    def _check_success(response: httpx2.Response) -> httpx2.Response:
        if not response.is_success:
            raise StoreUnavailableError(f"Google Play answered with status {response.status_code}.")
        return response

    def _get_access_token(self) -> str:
        with self._access_token_lock:
            now = get_current_time()
            if now >= self._access_token_expires_at - ACCESS_TOKEN_RENEWAL_MARGIN:
                form = {
                    "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
                    "assertion": self._create_assertion(now),
                }
                grant = self._check_success(self._send("POST", TOKEN_URL, data=form)).json()
                self._access_token = grant["access_token"]
                self._access_token_expires_at = now + timedelta(seconds=grant["expires_in"])
            return self._access_token

    def _create_assertion(self, now: datetime) -> str:
        claims = {
            "iss": self._service_account["client_email"],
            "scope": API_SCOPE,
            "aud": TOKEN_URL,
            "iat": now,
            "exp": now + ACCESS_TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self._service_account["private_key"], "RS256")
