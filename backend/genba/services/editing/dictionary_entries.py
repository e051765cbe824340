"""Writes dictionary entries. Clients never download them, so a write creates no catalogue version."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from genba.clock import get_current_time
from genba.models import DictionaryEntry
from genba.models.dictionary import DictionarySource
from genba.services.catalogue_drafts import ItemDraft
from genba.services.catalogue_write import CatalogueWrite
from genba.text.inflection import generate_forms

# An arbitrary key for `pg_advisory_xact_lock`, unique within this application.
DICTIONARY_LOCK_KEY = 1101


@dataclass(frozen=True, kw_only=True)
class DictionaryEntryDraft(ItemDraft):
    source: DictionarySource = DictionarySource.EDITOR
    headword: str
    part_of_speech: str | None
    definitions_ja: list[str]
    irregular_forms: list[str]
    sort_order: int


@contextmanager
def write_dictionary(session: Session, editor_id: UUID) -> Iterator[CatalogueWrite]:
    """Exclude other editors' dictionary writes for the rest of the transaction of `session`."""
    session.execute(select(func.pg_advisory_xact_lock(DICTIONARY_LOCK_KEY)))
    yield CatalogueWrite(session, get_current_time(), editor_id, is_edit=True)


def save_dictionary_entries(write: CatalogueWrite, drafts: Sequence[DictionaryEntryDraft]) -> list[DictionaryEntry]:
    return [_save_entry(write, draft) for draft in drafts]


def _save_entry(write: CatalogueWrite, draft: DictionaryEntryDraft) -> DictionaryEntry:
    stored_entry = write.session.get(DictionaryEntry, draft.id)
    if stored_entry and DictionaryEntryDraft.from_row(stored_entry) == draft:
        return stored_entry
    forms = generate_forms(draft.headword, draft.part_of_speech, draft.irregular_forms)
    entry = write.session.merge(DictionaryEntry(**draft.to_values(), forms=forms))
    write.record_change(entry)
    return entry
