"""The three sources of purchase state: the app's receipts, the stores' notifications and the worker's refresh."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from genba.clock import get_current_time
from genba.context import AppContext
from genba.errors import StoreUnavailableError, SubscriptionInUseError
from genba.integrations.stores import StoreClient
from genba.models import Store, Subscription
from genba.services.rate_limits import RateLimit
from genba.services.subscriptions import get_access_end, record_purchase
from genba.services.users import lock_user

VERIFICATIONS_PER_USER = RateLimit("verify-receipt-user", 60, timedelta(hours=1))
REFRESH_INTERVAL = timedelta(days=1)
REFRESH_DELAY_AFTER_EXPIRY = timedelta(minutes=1)
# Both stores retry a failed renewal for up to 60 days.
REFRESH_PERIOD_AFTER_EXPIRY = timedelta(days=60)

logger = structlog.get_logger()


def _get_store_client(context: AppContext, store: Store) -> StoreClient:
    if store not in context.store_clients:
        raise StoreUnavailableError(f"The store {store.value!r} is not configured.")
    return context.store_clients[store]


def verify_receipt(context: AppContext, user_id: UUID, store: Store, receipt: str) -> datetime | None:
    """Record the receipt's purchase for the user, and return the user's `premium_until`."""
    client = _get_store_client(context, store)
    VERIFICATIONS_PER_USER.consume(context.session_factory, str(user_id))
    purchase = client.verify_receipt(receipt)

    with context.session_factory.begin() as session:
        subscription = record_purchase(session, purchase, claimant_id=user_id)
        # The refresh finds a refund that the receipt predates, and retries a failed acknowledgement.
        subscription.next_attempt_at = get_current_time()
        user = lock_user(session, user_id)
    if subscription.user_id != user_id:
        raise SubscriptionInUseError("The subscription belongs to another account.")

    if purchase.needs_acknowledgement:
        try:
            client.acknowledge_purchase(purchase)
        except StoreUnavailableError as error:
            logger.warning("acknowledgement_deferred", subscription_id=str(subscription.id), error=error.message)
    return user.premium_until


def process_notification(context: AppContext, store: Store, payload: str, bearer_token: str | None = None) -> None:
    purchase = _get_store_client(context, store).read_notification(payload, bearer_token)
    if purchase is None:
        return
    with context.session_factory.begin() as session:
        subscription = record_purchase(session, purchase)
        subscription.next_attempt_at = (
            get_current_time() if purchase.needs_acknowledgement else _schedule_refresh(session, subscription)
        )


def refresh_subscription(context: AppContext, session: Session, subscription: Subscription) -> None:
    """Fetch the subscription from its store, in case a notification was lost."""
    client = _get_store_client(context, subscription.store)
    purchase = client.fetch_purchase(subscription.store_key)
    if purchase is None:
        subscription.next_attempt_at = None
        return
    record_purchase(session, purchase)
    # Google refunds a purchase that stays unacknowledged, which is right for one that no account received.
    if purchase.needs_acknowledgement and subscription.user_id is not None:
        client.acknowledge_purchase(purchase)
    subscription.next_attempt_at = _schedule_refresh(session, subscription)


def _schedule_refresh(session: Session, subscription: Subscription) -> datetime | None:
    now = get_current_time()
    access_end = get_access_end(session, subscription)
    if access_end is None or subscription.is_replaced or now > access_end + REFRESH_PERIOD_AFTER_EXPIRY:
        return None
    if access_end > now:
        return min(access_end + REFRESH_DELAY_AFTER_EXPIRY, now + REFRESH_INTERVAL)
    return now + REFRESH_INTERVAL
