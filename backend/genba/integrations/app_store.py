"""App Store subscriptions: signed transactions, Server Notifications V2 and the App Store Server API."""

from datetime import timedelta
from typing import Any
from urllib.parse import quote
from uuid import UUID

import httpx2
import jwt

from genba.clock import get_current_time
from genba.config import AppStoreSettings
from genba.errors import InvalidReceiptError, StoreUnavailableError
from genba.integrations.app_store_signatures import APPLE_ROOT_CA_G3_SHA256, decode_signed_data, parse_apple_time
from genba.integrations.stores import GracePeriod, Purchase
from genba.models import Store

# App Review buys in the sandbox from the production app, so both environments are accepted.
API_URL_BY_ENVIRONMENT = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
API_TOKEN_LIFETIME = timedelta(minutes=5)


class AppStoreClient:
    def __init__(
        self, settings: AppStoreSettings, http_client: httpx2.Client, root_sha256: str = APPLE_ROOT_CA_G3_SHA256
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._root_sha256 = root_sha256
        self._private_key = settings.private_key_file.read_bytes()

    def verify_receipt(self, receipt: str) -> Purchase:
        return self._read_purchase({"signedTransactionInfo": receipt})

    def read_notification(self, payload: str, bearer_token: str | None) -> Purchase | None:
        """Return the notification's transaction. Its signed state is complete, so the type is not consulted."""
        data = decode_signed_data(payload, self._root_sha256).get("data", {})
        if "signedTransactionInfo" not in data:
            return None
        self._check_app(data)
        if data["environment"] == "Production" and data.get("appAppleId") != self._settings.app_apple_id:
            raise InvalidReceiptError("The notification's appAppleId is another app's.")
        return self._read_purchase(data)

    def fetch_purchase(self, store_key: str) -> Purchase | None:
        # A transaction id does not reveal its environment; the other one answers 404.
        for api_url in API_URL_BY_ENVIRONMENT.values():
            for group in self._fetch_subscription_groups(api_url, store_key):
                for item in group["lastTransactions"]:
                    if item["originalTransactionId"] == store_key:
                        return self._read_purchase(item)
        return None

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Do nothing: the app finishes an App Store transaction after the server has recorded it."""

    def _check_app(self, claims: dict[str, Any]) -> None:
        if claims.get("bundleId") != self._settings.bundle_id:
            raise InvalidReceiptError("The bundleId is another app's.", field="receipt")
        if claims.get("environment") not in API_URL_BY_ENVIRONMENT:
            raise InvalidReceiptError("The environment is neither Production nor Sandbox.", field="receipt")

    def _read_purchase(self, signed_fields: dict[str, Any]) -> Purchase:
        transaction = decode_signed_data(signed_fields["signedTransactionInfo"], self._root_sha256)
        self._check_app(transaction)
        if transaction.get("productId") not in self._settings.product_ids or "expiresDate" not in transaction:
            raise InvalidReceiptError("The product is not a premium subscription.", field="receipt")
        account_token = transaction.get("appAccountToken")
        return Purchase(
            store=Store.APPLE,
            store_key=transaction["originalTransactionId"],
            transaction_id=transaction["transactionId"],
            product_id=transaction["productId"],
            expires_at=parse_apple_time(transaction["expiresDate"]),
            is_revoked="revocationDate" in transaction or transaction.get("isUpgraded", False),
            asserted_at=parse_apple_time(transaction["signedDate"]),
            account_id=UUID(account_token) if account_token else None,
            grace_period=self._read_grace_period(signed_fields.get("signedRenewalInfo")),
        )

    def _read_grace_period(self, signed_renewal_info: str | None) -> GracePeriod | None:
        if signed_renewal_info is None:
            return None
        renewal = decode_signed_data(signed_renewal_info, self._root_sha256)
        expires_date = renewal.get("gracePeriodExpiresDate")
        return GracePeriod(
            expires_at=parse_apple_time(expires_date) if expires_date else None,
            asserted_at=parse_apple_time(renewal["signedDate"]),
        )

    def _fetch_subscription_groups(self, api_url: str, store_key: str) -> list[dict[str, Any]]:
        url = f"{api_url}/inApps/v1/subscriptions/{quote(store_key, safe='')}"
        try:
            response = self._http_client.get(url, headers={"Authorization": f"Bearer {self._create_api_token()}"})
        except httpx2.HTTPError as error:
            raise StoreUnavailableError("The App Store Server API is unreachable.") from error
        if response.status_code == httpx2.codes.NOT_FOUND:
            return []
        if not response.is_success:
            raise StoreUnavailableError(f"The App Store Server API answered with status {response.status_code}.")
        return list(response.json()["data"])

    def _create_api_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._settings.issuer_id,
            "bid": self._settings.bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._settings.key_id})
