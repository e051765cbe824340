"""The content that learners download. Write it only inside `genba.services.catalogue_write.write_catalogue`."""

import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from genba.models.base import Base


class ContentType(StrEnum):
    INDUSTRY = "industry"
    UNIT = "unit"
    WORD = "word"
    DIALOGUE = "dialogue"
    ARTICLE = "article"


class PartOfSpeech(StrEnum):
    NOUN = "noun"
    VERB = "verb"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PHRASE = "phrase"


class ContentItem(Base):
    """Columns of every content row. A row is live while `deleted_at` is null; removal cascades to its children."""

    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-1)
    updated_at: Mapped[datetime] = mapped_column(index=True)
    deleted_at: Mapped[datetime | None]
    # Null while only `seed-content` has written the row. Seeding skips every row that has a value.
    edited_at: Mapped[datetime | None]
    edited_by: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("editors.id", ondelete="SET NULL"))


class Industry(ContentItem):
    __tablename__ = "industries"

    parent_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("industries.id", deferrable=True, initially="DEFERRED")
    )
    slug: Mapped[str] = mapped_column(unique=True)
    name_ja: Mapped[str]
    name_en: Mapped[str]
    icon_name: Mapped[str]
    search_aliases: Mapped[list[str]]
    sort_order: Mapped[int]

    word_count: Mapped[int] = mapped_column(default=0)
    dialogue_count: Mapped[int] = mapped_column(default=0)
    article_count: Mapped[int] = mapped_column(default=0)


class Unit(ContentItem):
    __tablename__ = "units"

    industry_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("industries.id"), index=True)
    title: Mapped[str]
    is_free: Mapped[bool]
    sort_order: Mapped[int]


class Word(ContentItem):
    __tablename__ = "words"
    __table_args__ = (
        Index(None, "industry_id", "updated_at"),
        Index(None, "forms", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    unit_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("units.id"), index=True)
    headword: Mapped[str]
    meanings_ja: Mapped[list[str]]
    part_of_speech: Mapped[PartOfSpeech | None]
    example_en: Mapped[str | None]
    example_ja: Mapped[str | None]
    distractor_ids: Mapped[list[uuid.UUID]]
    sort_order: Mapped[int]
    tts_text: Mapped[str | None]
    recording_id: Mapped[str | None]
    example_recording_id: Mapped[str | None]

    # Derived by `save_words`.
    industry_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("industries.id"))
    forms: Mapped[list[str]]
    speech_clip_id: Mapped[str | None] = mapped_column(ForeignKey("speech_clips.id"))
    example_speech_clip_id: Mapped[str | None] = mapped_column(ForeignKey("speech_clips.id"))


class DialogueLine(Base):
    __tablename__ = "dialogue_lines"

    dialogue_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("dialogues.id", ondelete="CASCADE"), primary_key=True)
    order: Mapped[int] = mapped_column(primary_key=True)
    speaker: Mapped[str]
    text_en: Mapped[str]
    text_ja: Mapped[str]
    tts_text: Mapped[str | None]
    recording_id: Mapped[str | None]

    # Derived by `save_dialogues`.
    speech_clip_id: Mapped[str | None] = mapped_column(ForeignKey("speech_clips.id"))


class Dialogue(ContentItem):
    __tablename__ = "dialogues"

    industry_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("industries.id"), index=True)
    title: Mapped[str]
    scene: Mapped[str]
    is_free: Mapped[bool]
    sort_order: Mapped[int]

    lines: Mapped[list[DialogueLine]] = relationship(lazy="raise", order_by=DialogueLine.order, viewonly=True)


class Article(ContentItem):
    __tablename__ = "articles"

    industry_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("industries.id"), index=True)
    title: Mapped[str]
    title_ja: Mapped[str]
    body: Mapped[str]
    level: Mapped[int]
    published_at: Mapped[datetime]

    # Derived by `save_articles`. The worker sets `is_published` when `published_at` passes.
    word_count: Mapped[int]
    is_published: Mapped[bool]


class ContentMove(Base):
    """The tombstone that an item leaves in the industry that it was moved out of."""

    __tablename__ = "content_moves"

    industry_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("industries.id"), primary_key=True)
    item_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    item_type: Mapped[ContentType]
    moved_at: Mapped[datetime]


class CatalogueVersion(Base):
    """One row per committed catalogue write. The greatest `updated_at` is the `nextSince` of `GET /content`."""

    __tablename__ = "catalogue_versions"

    updated_at: Mapped[datetime] = mapped_column(primary_key=True)
