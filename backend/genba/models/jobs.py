"""Pending work, which workers claim with `FOR UPDATE SKIP LOCKED`."""

import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from genba.clock import get_current_time
from genba.models.base import Base


class Job(Base):
    __abstract__ = True

    # Null when no work is pending.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time, index=True)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)


class OutboxMail(Job):
    __tablename__ = "outbox_mails"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    user_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    expires_at: Mapped[datetime]


class AppleRevocation(Job):
    """The Apple refresh token of a deleted account."""

    __tablename__ = "apple_revocations"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    refresh_token: Mapped[str]


class SpeechClip(Job):
    """A text to synthesise. The id is random, so the URL of a paid clip cannot be derived from its text."""

    __tablename__ = "speech_clips"
    __table_args__ = (UniqueConstraint("digest"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    digest: Mapped[str]
    voice: Mapped[str]
    text: Mapped[str]
