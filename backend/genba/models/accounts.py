"""Learners, editors and their credentials."""

import uuid
from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE, Range
from sqlalchemy.orm import Mapped, mapped_column

from genba.clock import get_current_time
from genba.models.base import Base


class User(Base):
    __tablename__ = "users"
    # An Apple account may share its address with a password account; the two are never linked.
    __table_args__ = (Index(None, "email", unique=True, postgresql_where=text("password_hash IS NOT NULL")),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str | None]
    password_hash: Mapped[str | None]
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    apple_refresh_token: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    premium_until: Mapped[datetime | None]

    timezone: Mapped[str] = mapped_column(default="Asia/Tokyo")
    daily_quiz_last_date: Mapped[date | None]
    reminder_enabled: Mapped[bool] = mapped_column(default=False)
    reminder_time: Mapped[str] = mapped_column(default="20:00")
    selected_industry_ids: Mapped[list[uuid.UUID]] = mapped_column(default=list)
    excluded_word_ids: Mapped[list[uuid.UUID]] = mapped_column(default=list)

    # The sync cursor. It is incremented under this row's lock, and never 0, which means "nothing pulled yet".
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    settings_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # The revisions that `mark-restored` skipped. A device whose cursor is among them holds data that the server lost.
    lost_revisions: Mapped[Sequence[Range[int]]] = mapped_column(INT8MULTIRANGE, server_default="{}")


class AuthSession(Base):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class UsedNonce(Base):
    """The nonce of an accepted Apple identity token, kept until that token expires."""

    __tablename__ = "used_nonces"

    digest: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_digest: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class Editor(Base):
    __tablename__ = "editors"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # A cookie session is valid only while it carries this value, so incrementing it revokes all of them.
    session_version: Mapped[int] = mapped_column(default=1)
