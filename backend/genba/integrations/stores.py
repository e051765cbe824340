"""What the App Store and Google Play adapters have in common."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from genba.models import Store


@dataclass(frozen=True)
class GracePeriod:
    # Null when the store reports that there is no grace period.
    expires_at: datetime | None
    asserted_at: datetime


@dataclass(frozen=True)
class Purchase:
    """One transaction of a subscription, as the store asserted it at `asserted_at`."""

    store: Store
    store_key: str
    transaction_id: str
    product_id: str
    expires_at: datetime
    is_revoked: bool
    asserted_at: datetime
    # The user id that the app attached when buying.
    account_id: UUID | None = None
    grace_period: GracePeriod | None = None
    replaced_store_key: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    """Each method raises `InvalidReceiptError` for input that it refuses and `StoreUnavailableError` on an outage."""

    def verify_receipt(self, receipt: str) -> Purchase: ...

    def fetch_purchase(self, store_key: str) -> Purchase | None:
        """Return the subscription's latest transaction, or None when the store no longer knows it."""

    def read_notification(self, payload: str, bearer_token: str | None) -> Purchase | None:
        """Authenticate a server notification and return its purchase, or None when it concerns none."""

    def acknowledge_purchase(self, purchase: Purchase) -> None: ...
