"""Learner data that devices sync. `revision` is the user's revision at the row's last change."""

import uuid
from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from genba.models.base import Base


class Phase(StrEnum):
    """PostgreSQL orders an enum by declaration, and the progress merge relies on this order."""

    UNSTUDIED = "unstudied"
    STUDYING = "studying"
    MEMORISED = "memorised"
    SPELLED = "spelled"


class BookmarkKind(StrEnum):
    WORD = "word"
    PHRASE = "phrase"


class BookmarkSourceType(StrEnum):
    ARTICLE = "article"
    DIALOGUE = "dialogue"
    WORD = "word"


class StudyEventKind(StrEnum):
    QUIZ = "quiz"
    DIALOGUE = "dialogue"
    READING = "reading"


class SyncedRow(Base):
    __abstract__ = True

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    updated_at: Mapped[datetime]
    revision: Mapped[int] = mapped_column(BigInteger)


class WordProgress(SyncedRow):
    __tablename__ = "word_progress"
    __table_args__ = (Index(None, "user_id", "revision"),)

    word_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("words.id"), primary_key=True)
    phase: Mapped[Phase]
    step1_streak: Mapped[int]
    step2_correct: Mapped[int]
    last_step2_at: Mapped[datetime | None]
    wrong_count: Mapped[int]
    memorised_at: Mapped[datetime | None]


class Bookmark(SyncedRow):
    __tablename__ = "bookmarks"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    kind: Mapped[BookmarkKind]
    text: Mapped[str]
    meaning: Mapped[str | None]
    note: Mapped[str | None]
    source_type: Mapped[BookmarkSourceType]
    source_id: Mapped[uuid.UUID]
    source_title: Mapped[str]
    industry_id: Mapped[uuid.UUID | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class StudyEvent(SyncedRow):
    __tablename__ = "study_events"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    kind: Mapped[StudyEventKind]
    started_at: Mapped[datetime]
    local_date: Mapped[date]
    duration_sec: Mapped[int]
    words_studied: Mapped[int]
    reading_words: Mapped[int | None]
    reading_sec: Mapped[int | None]
    source_id: Mapped[uuid.UUID | None]
