"""Writes word lists that import without a change."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Session

from genba.services.word_lists.cells import Cells
from genba.services.word_lists.columns import EDITABLE_COLUMNS, Column
from genba.services.word_lists.delimited_text import write_delimited_text
from genba.services.word_lists.stored_list import load_words
from genba.services.word_lists.workbooks import write_workbook


class FileFormat(StrEnum):
    XLSX = "xlsx"
    CSV = "csv"
    TSV = "tsv"


_WIDTH_BY_COLUMN = {
    Column.UNIT_TITLE: 24,
    Column.HEADWORD: 26,
    Column.PART_OF_SPEECH: 16,
    Column.MEANINGS_JA: 36,
    Column.EXAMPLE_EN: 64,
    Column.EXAMPLE_JA: 64,
    Column.TTS_TEXT: 18,
    Column.ID: 38,
}
_TEMPLATE_HEADER = ("ユニット", "英単語", "品詞", "意味", "例文", "例文の訳", "読み上げ")


def export_word_list(session: Session, industry_id: UUID, file_format: FileFormat) -> bytes:
    """Return the industry's live words in study order."""
    columns = (*EDITABLE_COLUMNS, Column.ID)
    words = [stored for stored in load_words(session, industry_id) if stored.is_live]
    rows = [stored.cells | {Column.ID: str(stored.word.id)} for stored in words]
    return _write_file([column.value for column in columns], columns, rows, file_format)


def create_template(file_format: FileFormat) -> bytes:
    """Return a word list with Japanese headers and no rows."""
    return _write_file(_TEMPLATE_HEADER, EDITABLE_COLUMNS, [], file_format)


def _write_file(
    header: Sequence[str], columns: Sequence[Column], rows: Sequence[Cells], file_format: FileFormat
) -> bytes:
    texts = [[cells[column] for column in columns] for cells in rows]
    if file_format is FileFormat.XLSX:
        return write_workbook(header, texts, [_WIDTH_BY_COLUMN[column] for column in columns])
    return write_delimited_text([header, *texts], "\t" if file_format is FileFormat.TSV else ",")
