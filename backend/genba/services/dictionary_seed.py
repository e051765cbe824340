"""Loads dictionary entries in bulk from the bundled files or from EJDict."""

from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Uuid, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session

from genba.catalogue_files import DictionaryRecord
from genba.catalogue_files.identifiers import derive_dictionary_entry_id
from genba.models.dictionary import DictionaryEntry, DictionarySource
from genba.services.json_rows import build_json_rows_table, encode_json_rows
from genba.text.inflection import generate_forms

BATCH_SIZE = 1000

_SEEDED_COLUMNS = (
    DictionaryEntry.definitions_ja,
    DictionaryEntry.irregular_forms,
    DictionaryEntry.sort_order,
    DictionaryEntry.forms,
)
_IS_UNEDITED = DictionaryEntry.edited_at.is_(None)
_INSERTED_NAMES = ("id", "source", "headword", "part_of_speech", *(column.key for column in _SEEDED_COLUMNS))
_ROWS = build_json_rows_table(DictionaryEntry.__table__.c[name] for name in _INSERTED_NAMES)
_INSERT = insert(DictionaryEntry).from_select([*_INSERTED_NAMES, "updated_at"], select(_ROWS, func.now()))
_UPSERT = _INSERT.on_conflict_do_update(
    index_elements=[DictionaryEntry.id],
    set_={column.key: _INSERT.excluded[column.key] for column in (*_SEEDED_COLUMNS, DictionaryEntry.updated_at)},
    # Protects an edit that is committed after the stored rows were read.
    where=_IS_UNEDITED,
)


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
    connection = session.connection()
    stored_rows = connection.execute(
        select(DictionaryEntry.id, DictionaryEntry.edited_at, *_SEEDED_COLUMNS).where(DictionaryEntry.source == source)
    )
    stored_row_by_id = {row.id: row for row in stored_rows}
    rows = _build_rows(entries, source)

    written_count = 0
    for start in range(0, len(rows), BATCH_SIZE):
        batch = rows[start : start + BATCH_SIZE]
        changed_rows = [row for row in batch if _needs_write(row, stored_row_by_id.get(row["id"]))]
        if changed_rows:
            connection.execute(_UPSERT, encode_json_rows(changed_rows))
        written_count += len(changed_rows)
        report_progress(len(batch))

    obsolete_ids = list(stored_row_by_id.keys() - {row["id"] for row in rows})
    deletion = connection.execute(
        delete(DictionaryEntry).where(DictionaryEntry.id == any_(literal(obsolete_ids, ARRAY(Uuid))), _IS_UNEDITED)
    )
    return DictionarySeedResult(entry_count=len(rows), written_count=written_count, removed_count=deletion.rowcount)


def _needs_write(row: dict[str, Any], stored_row: Row[*tuple[Any, ...]] | None) -> bool:
    if stored_row is None:
        return True
    is_changed = any(row[column.key] != getattr(stored_row, column.key) for column in _SEEDED_COLUMNS)
    return is_changed and stored_row.edited_at is None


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
