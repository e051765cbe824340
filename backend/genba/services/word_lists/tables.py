"""Finds the header in the rows of a sheet or text file."""

from collections.abc import Iterable
from dataclasses import dataclass

from genba.services.word_lists.cells import clean_text
from genba.services.word_lists.columns import Column, recognize_columns
from genba.services.word_lists.problems import ImportProblemCode, WordListFileError

_MAXIMUM_QUOTED_NAME_LENGTH = 40
_MAXIMUM_QUOTED_NAME_COUNT = 12


class ConvertedText(str):
    """The text of a cell that Excel stored as a date, a formatted number or an error, not as it was typed."""


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Header:
    row: TableRow
    column_by_index: dict[int, Column]

    @property
    def column_count(self) -> int:
        return len(set(self.column_by_index.values()))


@dataclass(frozen=True)
class Table:
    header: Header
    rows: list[TableRow]
    """The non-empty rows below the header."""
    is_delimited_text: bool
    is_cp932: bool = False


def find_header(rows: Iterable[TableRow]) -> Header | None:
    """Return the first row with the most recognized columns, among those that identify a word and give a value."""
    headers = [Header(row, recognize_columns(row.cells)) for row in rows]
    usable_headers = [
        header
        for header in headers
        if header.column_count > 1 and {Column.HEADWORD, Column.ID} & set(header.column_by_index.values())
    ]
    return max(usable_headers, key=lambda header: header.column_count, default=None)


def create_missing_header_error(rows: Iterable[TableRow]) -> WordListFileError:
    """Describe `rows` that have no header, quoting the row most likely to be meant as one."""
    row = max(rows, key=lambda row: sum(map(bool, row.cells)), default=None)
    if row is None:
        return WordListFileError(ImportProblemCode.FILE_EMPTY)
    names = [clean_text(cell)[:_MAXIMUM_QUOTED_NAME_LENGTH] for cell in row.cells if cell.strip()]
    quoted_names = ", ".join(names[:_MAXIMUM_QUOTED_NAME_COUNT])
    return WordListFileError(ImportProblemCode.COLUMNS_UNRECOGNIZED, row.number, names=quoted_names)
