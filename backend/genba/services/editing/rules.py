"""Rules that span fields or rows. A check that takes a row runs after it is written; a violation rolls back."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, aliased

from genba.catalogue_files.catalogue_rules import DIALOGUE_SPEAKER_COUNT
from genba.models import DictionaryEntry, Industry, Unit, Word
from genba.models.dictionary import DictionarySource
from genba.services.catalogue_drafts import DialogueLineDraft


class RuleViolationError(Exception):
    """An item cannot be stored. `code` is a stable key that the back office translates with `parameters`."""

    def __init__(self, field_name: str, code: str, **parameters: object) -> None:
        super().__init__(f"{field_name}: {code}")
        self.field_name = field_name
        self.code = code
        self.parameters = parameters


def check_slug_is_unused(session: Session, slug: str) -> None:
    """Check before the insert, because the database's constraint also covers removed industries."""
    if session.scalar(select(Industry.id).where(Industry.slug == slug)):
        raise RuleViolationError("slug", "slug_duplicate")


def check_speakers(lines: Sequence[DialogueLineDraft]) -> None:
    """Require as many speakers as the app has voices and role-play sides."""
    if len({line.speaker for line in lines}) != DIALOGUE_SPEAKER_COUNT:
        raise RuleViolationError("lines", "speaker_count")


def check_unit(session: Session, unit: Unit) -> None:
    duplicates = select(Unit.id).where(
        Unit.industry_id == unit.industry_id, Unit.title == unit.title, Unit.id != unit.id, Unit.deleted_at.is_(None)
    )
    if session.scalar(duplicates.limit(1)):
        raise RuleViolationError("title", "title_duplicate")
    _check_headwords_are_unique(session, Word.unit_id == unit.id, "industry_id")


def check_word(session: Session, word: Word) -> None:
    _check_headwords_are_unique(session, Word.id == word.id, "headword")


def check_dictionary_entry(session: Session, entry: DictionaryEntry) -> None:
    """Refuse a second entry for a headword and part of speech. EJDict overlaps the other sources by design."""
    duplicates = select(DictionaryEntry.id).where(
        DictionaryEntry.headword == entry.headword,
        DictionaryEntry.part_of_speech == entry.part_of_speech,
        DictionaryEntry.source != DictionarySource.EJDICT,
        DictionaryEntry.id != entry.id,
        DictionaryEntry.deleted_at.is_(None),
    )
    if entry.source is not DictionarySource.EJDICT and session.scalar(duplicates.limit(1)):
        raise RuleViolationError("headword", "entry_duplicate")


def _check_headwords_are_unique(session: Session, condition: ColumnElement[bool], field_name: str) -> None:
    other = aliased(Word)
    headword = session.scalar(
        select(Word.headword)
        .join(
            other, (other.industry_id == Word.industry_id) & (func.lower(other.headword) == func.lower(Word.headword))
        )
        .where(condition, other.id != Word.id, Word.deleted_at.is_(None), other.deleted_at.is_(None))
        .limit(1)
    )
    if headword:
        raise RuleViolationError(field_name, "headword_duplicate", headword=headword)
