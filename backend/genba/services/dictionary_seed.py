"""Loads dictionary entries in bulk from the bundled files or from EJDict."""

from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, all_, delete, func, literal, tuple_
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session
from sqlalchemy.sql.dml import ReturningInsert

from genba.catalogue_files import DictionaryRecord
from genba.catalogue_files.identifiers import derive_dictionary_entry_id
from genba.models.dictionary import DictionaryEntry, DictionarySource
from genba.text.inflection import generate_forms

BATCH_SIZE = 1000

_UPDATED_COLUMN_NAMES = ("definitions_ja", "irregular_forms", "sort_order", "forms")


@dataclass(frozen=True)
class DictionarySeedResult:
    entry_count: int
    written_count: int
    removed_count: int


def seed_dictionary(
    session: Session,
    entries: Iterable[DictionaryRecord],
    *,
    source: DictionarySource = DictionarySource.CORE,
    report_progress: Callable[[int], None] = lambda _row_count: None,
) -> DictionarySeedResult:
    """Make the stored entries of `source` equal `entries`, except those that an editor changed or removed.

    Unchanged rows are not written. Of two entries with the same headword and part of speech, the first is kept.
    `report_progress` receives the row count of each batch. The caller commits.
    """
    rows = _build_rows(entries, source)
    upsert = _build_upsert()
    written_count = 0
    for start in range(0, len(rows), BATCH_SIZE):
        batch = rows[start : start + BATCH_SIZE]
        written_count += len(session.connection().execute(upsert, batch).all())
        report_progress(len(batch))

    removed_ids = session.connection().execute(
        delete(DictionaryEntry)
        .where(
            DictionaryEntry.source == source,
            DictionaryEntry.edited_at.is_(None),
            DictionaryEntry.id != all_(literal([row["id"] for row in rows], ARRAY(Uuid))),
        )
        .returning(DictionaryEntry.id)
    )
    return DictionarySeedResult(len(rows), written_count, removed_count=len(removed_ids.all()))


def _build_rows(entries: Iterable[DictionaryRecord], source: DictionarySource) -> list[dict[str, Any]]:
    row_by_id: dict[UUID, dict[str, Any]] = {}
    entry_count_by_headword: Counter[str] = Counter()
    for entry in entries:
        entry_id = derive_dictionary_entry_id(source, entry.headword, entry.part_of_speech)
        if entry_id in row_by_id:
            continue
        row_by_id[entry_id] = {
            "id": entry_id,
            "source": source,
            "headword": entry.headword,
            "part_of_speech": entry.part_of_speech,
            "definitions_ja": list(entry.definitions_ja),
            "irregular_forms": list(entry.irregular_forms),
            "sort_order": entry_count_by_headword[entry.headword],
            "forms": generate_forms(entry.headword, entry.part_of_speech, entry.irregular_forms),
        }
        entry_count_by_headword[entry.headword] += 1
    return list(row_by_id.values())


def _build_upsert() -> ReturningInsert[UUID]:
    statement = insert(DictionaryEntry).values(updated_at=func.now())
    new_values = {name: statement.excluded[name] for name in _UPDATED_COLUMN_NAMES}
    stored_values = [DictionaryEntry.__table__.columns[name] for name in _UPDATED_COLUMN_NAMES]
    return statement.on_conflict_do_update(
        index_elements=[DictionaryEntry.id],
        set_={**new_values, "updated_at": func.now()},
        where=DictionaryEntry.edited_at.is_(None) & (tuple_(*stored_values) != tuple_(*new_values.values())),
    ).returning(DictionaryEntry.id)
