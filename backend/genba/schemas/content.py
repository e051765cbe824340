from uuid import UUID

from genba.models import ContentType, PartOfSpeech
from genba.schemas.base import ApiModel, Timestamp


class Industry(ApiModel):
    id: UUID
    parent_id: UUID | None
    name_ja: str
    name_en: str
    icon_name: str
    search_aliases: list[str]
    sort_order: int
    word_count: int
    dialogue_count: int
    article_count: int
    updated_at: Timestamp


class Unit(ApiModel):
    id: UUID
    industry_id: UUID
    title: str
    is_free: bool
    is_locked: bool
    sort_order: int
    updated_at: Timestamp


class Word(ApiModel):
    """A locked word has no meanings, example, audio or distractors."""

    id: UUID
    unit_id: UUID
    industry_id: UUID
    headword: str
    meanings_ja: list[str]
    part_of_speech: PartOfSpeech | None
    example_en: str | None
    example_ja: str | None
    audio_url: str | None
    example_audio_url: str | None
    distractor_ids: list[UUID]
    forms: list[str]
    sort_order: int
    is_locked: bool
    updated_at: Timestamp


class DialogueLine(ApiModel):
    order: int
    speaker: str
    text_en: str
    text_ja: str
    audio_url: str | None


class Dialogue(ApiModel):
    """A locked dialogue has no lines."""

    id: UUID
    industry_id: UUID
    title: str
    scene: str
    is_free: bool
    is_locked: bool
    sort_order: int
    line_count: int
    lines: list[DialogueLine]
    updated_at: Timestamp


class Article(ApiModel):
    id: UUID
    industry_id: UUID
    title: str
    title_ja: str
    body: str
    word_count: int
    level: int
    published_at: Timestamp
    updated_at: Timestamp


class Tombstone(ApiModel):
    type: ContentType
    id: UUID


class IndustriesResponse(ApiModel):
    industries: list[Industry]


class ContentResponse(ApiModel):
    industries: list[Industry]
    units: list[Unit]
    words: list[Word]
    dialogues: list[Dialogue]
    articles: list[Article]
    tombstones: list[Tombstone]
    next_since: Timestamp
    is_premium: bool
