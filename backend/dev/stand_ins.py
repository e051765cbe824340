"""Stand-ins for the stores and for Sign in with Apple."""

import secrets
from datetime import timedelta

from pydantic import Field, ValidationError

from genba.clock import get_current_time
from genba.errors import InvalidCredentialsError, InvalidReceiptError
from genba.integrations.apple_sign_in import AppleIdentity
from genba.integrations.stores import Purchase
from genba.models import Store
from genba.schemas.base import ApiModel, Timestamp

IDENTITY_TOKEN_PREFIX = "dev:"


class FakeReceipt(ApiModel):
    transaction_id: str = Field(pattern=r"^[ -~]{1,200}$")
    product_id: str = Field(pattern=r"^[ -~]{1,200}$")
    expires_at: Timestamp


class FakeStoreClient:
    """Accepts the JSON text of a `FakeReceipt`."""

    def __init__(self, store: Store) -> None:
        self.store = store

    def verify_receipt(self, receipt: str) -> Purchase:
        try:
            fake_receipt = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            message = "Expected JSON with transactionId, productId and expiresAt."
            raise InvalidReceiptError(message, field="receipt") from error
        return Purchase(
            store=self.store,
            store_key=fake_receipt.transaction_id,
            transaction_id=fake_receipt.transaction_id,
            product_id=fake_receipt.product_id,
            expires_at=fake_receipt.expires_at,
            is_revoked=False,
            asserted_at=get_current_time(),
        )

    def fetch_purchase(self, store_key: str) -> Purchase | None:
        return None

    def read_notification(self, payload: str, bearer_token: str | None) -> Purchase | None:
        return None

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        pass


class FakeAppleIdentityProvider:
    """Accepts the identity token `dev:<subject>` with any nonce and authorization code."""

    def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        subject = identity_token.removeprefix(IDENTITY_TOKEN_PREFIX)
        if subject == identity_token or not 0 < len(subject) <= 255:
            raise InvalidCredentialsError("Expected the identity token dev:<subject>.", field="identityToken")
        expires_at = get_current_time() + timedelta(minutes=10)
        return AppleIdentity(subject=subject, email=None, nonce_digest=secrets.token_hex(), expires_at=expires_at)

    def exchange_code(self, authorization_code: str, subject: str) -> str:
        return f"dev-refresh-token:{subject}"

    def revoke_token(self, refresh_token: str) -> None:
        pass
