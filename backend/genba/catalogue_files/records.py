"""The catalogue as read from its files. `sort_order` and `order` count from 0 within the parent."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID

from genba.catalogue_files.errors import Location


@dataclass(frozen=True)
class WordRecord:
    id: UUID
    unit_id: UUID
    headword: str
    part_of_speech: str | None
    meanings_ja: tuple[str, ...]
    example_en: str | None
    example_ja: str | None
    tts_text: str | None
    forms: tuple[str, ...]
    sort_order: int
    location: Location


@dataclass(frozen=True)
class UnitRecord:
    id: UUID
    title: str
    is_free: bool
    sort_order: int
    words: tuple[WordRecord, ...]


@dataclass(frozen=True)
class DialogueLineRecord:
    order: int
    speaker: str
    text_en: str
    text_ja: str
    tts_text: str | None


@dataclass(frozen=True)
class DialogueRecord:
    id: UUID
    slug: str
    title: str
    scene: str
    is_free: bool
    sort_order: int
    lines: tuple[DialogueLineRecord, ...]
    location: Location


@dataclass(frozen=True)
class ArticleRecord:
    id: UUID
    slug: str
    title: str
    title_ja: str
    level: int
    published_at: datetime
    """Midnight UTC on the date in the front matter."""
    body: str
    """Paragraphs separated by one blank line."""
    word_count: int
    location: Location


@dataclass(frozen=True)
class IndustryRecord:
    """A selectable industry, or a group (`parent_id` is None), which holds no content."""

    id: UUID
    parent_id: UUID | None
    slug: str
    name_ja: str
    name_en: str
    icon_name: str
    aliases: tuple[str, ...]
    sort_order: int
    directory: Path
    units: tuple[UnitRecord, ...] = ()
    dialogues: tuple[DialogueRecord, ...] = ()
    articles: tuple[ArticleRecord, ...] = ()

    @property
    def is_group(self) -> bool:
        return self.parent_id is None

    @property
    def words(self) -> tuple[WordRecord, ...]:
        return tuple(word for unit in self.units for word in unit.words)


@dataclass(frozen=True)
class DictionaryRecord:
    headword: str
    part_of_speech: str | None
    definitions_ja: tuple[str, ...]
    irregular_forms: tuple[str, ...]
    location: Location


@dataclass(frozen=True)
class Catalogue:
    industries: tuple[IndustryRecord, ...]
    """Groups and selectable industries, each group before its members."""
    dictionary_entries: tuple[DictionaryRecord, ...]
