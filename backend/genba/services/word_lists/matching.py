"""Pairs the rows of a word list with stored words: by `id`, and otherwise by headword within the industry."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.orm import Session

from genba.models import Word
from genba.services.catalogue_items import load_items
from genba.services.word_lists.columns import Column
from genba.services.word_lists.problems import ImportProblem, ImportProblemCode
from genba.services.word_lists.reader import WordRow, parse_word_id
from genba.services.word_lists.stored_list import StoredWord


@dataclass
class RowMatches:
    word_by_row_number: dict[int, StoredWord] = field(default_factory=dict)
    problems: list[ImportProblem] = field(default_factory=list)


def match_rows(session: Session, rows: Sequence[WordRow], stored_words: Sequence[StoredWord]) -> RowMatches:
    """Match each stored word to at most one row. An id that the database lacks counts as no id."""
    matches = _match_by_id(session, rows, stored_words)
    matched_ids = {stored.word.id for stored in matches.word_by_row_number.values()}
    # Live words come last, so they replace removed words with the same headword.
    word_by_headword = {
        stored.cells[Column.HEADWORD].lower(): stored
        for stored in sorted(stored_words, key=lambda stored: stored.is_live)
        if stored.word.id not in matched_ids
    }
    for row in rows:
        headword = row.cells.get(Column.HEADWORD, "").lower()
        if row.number not in matches.word_by_row_number and headword in word_by_headword:
            matches.word_by_row_number[row.number] = word_by_headword.pop(headword)
    return matches


def _match_by_id(session: Session, rows: Sequence[WordRow], stored_words: Sequence[StoredWord]) -> RowMatches:
    word_by_id = {stored.word.id: stored for stored in stored_words}
    id_by_row_number = {row.number: parse_word_id(row.cells[Column.ID]) for row in rows if row.cells.get(Column.ID)}
    other_industry_words = load_items(session, Word, set(filter(None, id_by_row_number.values())) - word_by_id.keys())

    matches = RowMatches()
    row_number_by_id: dict[UUID, int] = {}
    for row_number, word_id in id_by_row_number.items():
        if word_id is None:
            matches.problems.append(ImportProblem(ImportProblemCode.ID_INVALID, row_number, Column.ID))
        elif word_id in other_industry_words:
            matches.problems.append(ImportProblem(ImportProblemCode.ID_IN_OTHER_INDUSTRY, row_number, Column.ID))
        elif word_id in row_number_by_id:
            parameters = {"other_row": str(row_number_by_id[word_id])}
            matches.problems.append(ImportProblem(ImportProblemCode.ID_DUPLICATE, row_number, Column.ID, parameters))
        elif word_id in word_by_id:
            row_number_by_id[word_id] = row_number
            matches.word_by_row_number[row_number] = word_by_id[word_id]
    return matches
