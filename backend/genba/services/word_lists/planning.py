"""Compares a word list with an industry's stored words. Writes nothing."""

from collections.abc import Iterator, Mapping, Sequence

from sqlalchemy.orm import Session

from genba.models import Industry, Unit
from genba.services.word_lists.cells import Cells, clean_text, is_cp932_rendering
from genba.services.word_lists.columns import EDITABLE_COLUMNS, Column
from genba.services.word_lists.matching import match_rows
from genba.services.word_lists.plan import ImportPlan, PlannedWord
from genba.services.word_lists.problems import ImportProblem
from genba.services.word_lists.reader import WordList, WordRow
from genba.services.word_lists.stored_list import StoredWord, load_live_units, load_words
from genba.services.word_lists.validation import (
    check_blocking_rules,
    check_cell_lengths,
    check_industry_cells,
    check_required_columns,
    check_tts_texts,
)

DEFAULT_UNIT_TITLE = "追加の単語"


def plan_import(session: Session, industry: Industry, word_list: WordList) -> ImportPlan:
    stored_words = load_words(session, industry.id)
    matches = match_rows(session, word_list.rows, stored_words)
    matched_ids = {stored.word.id for stored in matches.word_by_row_number.values()}
    missing_words = [stored for stored in stored_words if stored.is_live and stored.word.id not in matched_ids]

    words = list(_plan_words(word_list, matches.word_by_row_number, load_live_units(session, industry.id)))
    errors = [
        *word_list.problems,
        *matches.problems,
        *check_industry_cells(word_list, industry),
        *check_cell_lengths(words),
        *check_tts_texts(words),
    ]
    words = _exclude_rows_with_errors(words, errors)

    if column_errors := check_required_columns(word_list, words):
        return ImportPlan([word for word in words if word.stored], missing_words, [*column_errors, *errors])

    errors = sorted([*errors, *check_blocking_rules(words, missing_words)], key=lambda problem: problem.row_number or 0)
    return ImportPlan(_exclude_rows_with_errors(words, errors), missing_words, errors)


def _exclude_rows_with_errors(words: Sequence[PlannedWord], errors: Sequence[ImportProblem]) -> list[PlannedWord]:
    row_numbers = {error.row_number for error in errors}
    return [word for word in words if word.row_number not in row_numbers]


def _plan_words(
    word_list: WordList, word_by_row_number: Mapping[int, StoredWord], units: Sequence[Unit]
) -> Iterator[PlannedWord]:
    unit_by_title = {clean_text(unit.title): unit for unit in reversed(units)}
    # Merged cells leave the unit empty below their first row.
    last_unit_title = DEFAULT_UNIT_TITLE
    for row in word_list.rows:
        stored = word_by_row_number.get(row.number)
        cells = _merge_cells(row, stored, word_list.is_cp932)
        if row.cells.get(Column.UNIT_TITLE):
            last_unit_title = cells[Column.UNIT_TITLE]
        else:
            cells[Column.UNIT_TITLE] = stored.cells[Column.UNIT_TITLE] if stored else last_unit_title

        title = cells[Column.UNIT_TITLE]
        # Two units may share a title, so a word whose title is unchanged stays in its own.
        if stored and stored.unit.deleted_at is None and title == stored.cells[Column.UNIT_TITLE]:
            yield PlannedWord(cells, row.number, stored, stored.unit)
        else:
            yield PlannedWord(cells, row.number, stored, unit_by_title.get(title))


def _merge_cells(row: WordRow, stored: StoredWord | None, is_cp932: bool) -> Cells:
    if stored is None:
        return {column: row.cells.get(column, "") for column in EDITABLE_COLUMNS}
    cells = {}
    for column, stored_cell in stored.cells.items():
        cell = row.cells.get(column, stored_cell)
        is_encoding_loss = is_cp932 and cell != stored_cell and is_cp932_rendering(cell, stored_cell)
        cells[column] = stored_cell if is_encoding_loss else cell
    return cells
