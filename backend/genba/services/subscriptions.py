"""Stores what the stores assert about purchases, and derives `premium_until` from it.

Rows are locked in one order: subscriptions, then users.
"""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from genba.integrations.stores import Purchase
from genba.models import Store, StoreTransaction, Subscription, User
from genba.services.live_events import LiveEvent, publish_event
from genba.services.users import find_and_lock_user

_ACCESS_ENDS_AT: ColumnElement[datetime] = func.greatest(StoreTransaction.expires_at, StoreTransaction.grace_expires_at)


def record_purchase(session: Session, purchase: Purchase, claimant_id: UUID | None = None) -> Subscription:
    """Store `purchase` and update the entitlements that depend on it. Order and repetition do not matter.

    `claimant_id` is the user who presented the receipt, and gets the subscription only if nobody else has a claim.
    """
    subscription = _lock_subscription(session, purchase.store, purchase.store_key)
    previous_owner_ids = [subscription.user_id]
    if purchase.replaced_store_key:
        replaced = _lock_subscription(session, purchase.store, purchase.replaced_store_key)
        replaced.is_replaced = True
        previous_owner_ids.append(replaced.user_id)

    # A renewal that another account paid for moves the subscription. An old receipt of that account does not.
    is_latest = not session.scalar(
        select(func.count()).where(
            StoreTransaction.subscription_id == subscription.id, StoreTransaction.expires_at >= purchase.expires_at
        )
    )
    buyer_id = purchase.account_id
    candidate_ids = [buyer_id if is_latest else None, *previous_owner_ids, buyer_id, claimant_id]
    users = _lock_users(session, candidate_ids)
    subscription.user_id = next((user_id for user_id in candidate_ids if user_id in users), None)

    _save_transaction(session, subscription, purchase)
    for user in users.values():
        _update_premium_until(session, user)
    return subscription


def get_access_end(session: Session, subscription: Subscription) -> datetime | None:
    return session.scalar(select(func.max(_ACCESS_ENDS_AT)).where(StoreTransaction.subscription_id == subscription.id))


def _lock_subscription(session: Session, store: Store, store_key: str) -> Subscription:
    session.execute(insert(Subscription).values(store=store, store_key=store_key).on_conflict_do_nothing())
    return session.scalars(
        select(Subscription)
        .where(Subscription.store == store, Subscription.store_key == store_key)
        .with_for_update(key_share=True)
    ).one()


def _lock_users(session: Session, user_ids: Iterable[UUID | None]) -> dict[UUID, User]:
    """Lock the users that still exist, in id order."""
    users = (find_and_lock_user(session, user_id) for user_id in sorted(set(filter(None, user_ids))))
    return {user.id: user for user in users if user}


def _save_transaction(session: Session, subscription: Subscription, purchase: Purchase) -> None:
    transaction = session.get(StoreTransaction, (subscription.id, purchase.transaction_id))
    is_new = transaction is None
    if transaction is None:
        transaction = StoreTransaction(subscription_id=subscription.id, transaction_id=purchase.transaction_id)
        session.add(transaction)

    # A receipt signed before a refund still verifies, and must not undo the refund.
    if is_new or (purchase.asserted_at, purchase.is_revoked) >= (transaction.asserted_at, transaction.is_revoked):
        transaction.product_id = purchase.product_id
        transaction.expires_at = purchase.expires_at
        transaction.is_revoked = purchase.is_revoked
        transaction.asserted_at = purchase.asserted_at

    grace_period = purchase.grace_period
    if grace_period and (not transaction.grace_asserted_at or grace_period.asserted_at > transaction.grace_asserted_at):
        transaction.grace_expires_at = grace_period.expires_at
        transaction.grace_asserted_at = grace_period.asserted_at


def _update_premium_until(session: Session, user: User) -> None:
    premium_until = session.scalar(
        select(func.max(_ACCESS_ENDS_AT))
        .join(Subscription, Subscription.id == StoreTransaction.subscription_id)
        .where(Subscription.user_id == user.id, ~Subscription.is_replaced, ~StoreTransaction.is_revoked)
    )
    if premium_until != user.premium_until:
        user.premium_until = premium_until
        publish_event(session, LiveEvent.ENTITLEMENT, user.id)
