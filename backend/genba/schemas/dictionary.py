from uuid import UUID

from genba.models import PartOfSpeech
from genba.schemas.base import ApiModel


class DictionaryTerm(ApiModel):
    """A catalogue word's sense. A locked term has no example or audio."""

    word_id: UUID
    industry_id: UUID
    headword: str
    part_of_speech: PartOfSpeech | None
    meanings_ja: list[str]
    example_en: str | None
    audio_url: str | None
    is_locked: bool


class DictionaryEntry(ApiModel):
    """The general senses of one headword as one part of speech."""

    headword: str
    part_of_speech: str | None
    definitions: list[str]


class DictionaryResponse(ApiModel):
    """`query` is the requested word in look-up form. At least one of `terms` and `entries` is not empty."""

    query: str
    terms: list[DictionaryTerm]
    entries: list[DictionaryEntry]
