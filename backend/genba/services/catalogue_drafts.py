"""The editable fields of each content item, as `catalogue_items` saves them.

A draft replaces all of these fields. To change some of them, start from the stored row:

    dataclasses.replace(WordDraft.from_row(word), headword="front desk")
"""

from collections.abc import Sequence
from dataclasses import dataclass, field, fields
from datetime import datetime
from typing import Any, Self
from uuid import UUID, uuid4

from genba.models import PartOfSpeech


@dataclass(frozen=True, kw_only=True)
class Draft:
    @classmethod
    def from_row(cls, row: object) -> Self:
        return cls(**{draft_field.name: getattr(row, draft_field.name) for draft_field in fields(cls)})

    def to_values(self) -> dict[str, Any]:
        return {draft_field.name: getattr(self, draft_field.name) for draft_field in fields(self)}


@dataclass(frozen=True, kw_only=True)
class ItemDraft(Draft):
    id: UUID = field(default_factory=uuid4)


@dataclass(frozen=True, kw_only=True)
class IndustryDraft(ItemDraft):
    parent_id: UUID | None = None
    slug: str
    name_ja: str
    name_en: str
    icon_name: str
    search_aliases: list[str] = field(default_factory=list)
    sort_order: int


@dataclass(frozen=True, kw_only=True)
class UnitDraft(ItemDraft):
    industry_id: UUID
    title: str
    is_free: bool
    sort_order: int


@dataclass(frozen=True, kw_only=True)
class WordDraft(ItemDraft):
    unit_id: UUID
    headword: str
    meanings_ja: list[str]
    part_of_speech: PartOfSpeech | None = None
    example_en: str | None = None
    example_ja: str | None = None
    distractor_ids: list[UUID] = field(default_factory=list)
    sort_order: int
    tts_text: str | None = None
    recording_id: str | None = None
    example_recording_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class DialogueLineDraft(Draft):
    speaker: str
    text_en: str
    text_ja: str
    tts_text: str | None = None
    recording_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class DialogueDraft(ItemDraft):
    industry_id: UUID
    title: str
    scene: str
    is_free: bool
    sort_order: int
    lines: Sequence[DialogueLineDraft]

    @classmethod
    def from_row(cls, row: Any) -> Self:
        """Copy a dialogue that was loaded with `selectinload(Dialogue.lines)`."""
        values = {draft_field.name: getattr(row, draft_field.name) for draft_field in fields(cls)}
        return cls(**values | {"lines": [DialogueLineDraft.from_row(line) for line in row.lines]})


@dataclass(frozen=True, kw_only=True)
class ArticleDraft(ItemDraft):
    industry_id: UUID
    title: str
    title_ja: str
    body: str
    level: int
    published_at: datetime
