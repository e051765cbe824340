"""Store purchases. They outlive a deleted account, so that a refunded receipt cannot be replayed on a new one."""

import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from genba.models.base import Base
from genba.models.jobs import Job


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Subscription(Job):
    """One subscription, bound to at most one account. Its job fetches the current state from the store."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_key"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    store: Mapped[Store]
    # Apple's `originalTransactionId` or Google's purchase token.
    store_key: Mapped[str]
    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    # True once a later purchase has replaced this one.
    is_replaced: Mapped[bool] = mapped_column(default=False)


class StoreTransaction(Base):
    __tablename__ = "store_transactions"

    subscription_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("subscriptions.id"), primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[str]
    expires_at: Mapped[datetime]
    is_revoked: Mapped[bool]
    # When the store asserted the values above. An older assertion never replaces a newer one.
    asserted_at: Mapped[datetime]
    # Apple reports the grace period apart from the transaction, so it has its own assertion time.
    grace_expires_at: Mapped[datetime | None]
    grace_asserted_at: Mapped[datetime | None]
