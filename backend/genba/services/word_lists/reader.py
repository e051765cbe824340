"""Turns an uploaded file into rows of canonical cells, without consulting the database."""

from dataclasses import dataclass
from uuid import UUID

from openpyxl.cell.cell import ERROR_CODES

from genba.services.word_lists import limits
from genba.services.word_lists.cells import MEANING_SEPARATOR, Cells, clean_text, normalize_cell
from genba.services.word_lists.columns import Column, is_numbered_meaning
from genba.services.word_lists.delimited_text import read_delimited_text
from genba.services.word_lists.escaping import unescape_cell
from genba.services.word_lists.problems import ImportProblem, ImportProblemCode, WordListFileError
from genba.services.word_lists.tables import ConvertedText, Header, Table, TableRow
from genba.services.word_lists.workbooks import read_workbook

_ZIP_SIGNATURE = b"PK\x03\x04"
# The container of `.xls` files and of password-protected workbooks.
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class WordRow:
    number: int
    cells: Cells
    """One entry for each column of the file. An absent column has no entry, an empty cell an empty one."""


@dataclass(frozen=True)
class WordList:
    columns: list[Column]
    ignored_column_names: list[str]
    rows: list[WordRow]
    problems: list[ImportProblem]
    is_cp932: bool


def read_word_list(content: bytes) -> WordList:
    """Read a CSV, TSV or XLSX file, recognized by its content. Raises `WordListFileError`."""
    table = _read_table(content)
    if len(table.rows) > limits.MAXIMUM_ROW_COUNT:
        raise WordListFileError(ImportProblemCode.TOO_MANY_ROWS, limit=f"{limits.MAXIMUM_ROW_COUNT:,}")
    header = _drop_foreign_id_columns(table)
    _check_duplicate_columns(header)

    rows, problems = [], []
    for table_row in table.rows:
        cells = _read_cells(table_row, header)
        is_repeated_header = all(
            _get_cell(table_row, index) == header.row.cells[index] for index in header.column_by_index
        )
        if any(cells.values()) and not is_repeated_header:
            rows.append(WordRow(table_row.number, cells))
            problems += _list_row_problems(table_row, header, table.is_delimited_text)
    if not rows:
        raise WordListFileError(ImportProblemCode.FILE_EMPTY)

    ignored_names = [name for index, name in enumerate(header.row.cells) if index not in header.column_by_index]
    return WordList(
        columns=list(dict.fromkeys(header.column_by_index.values())),
        ignored_column_names=list(filter(None, map(clean_text, ignored_names))),
        rows=rows,
        problems=problems,
        is_cp932=table.is_cp932,
    )


def parse_word_id(text: str) -> UUID | None:
    try:
        return UUID(text.strip())
    except ValueError:
        return None


def _read_table(content: bytes) -> Table:
    if len(content) > limits.MAXIMUM_FILE_BYTES:
        raise WordListFileError(ImportProblemCode.FILE_TOO_LARGE, limit=str(limits.MAXIMUM_FILE_MEBIBYTES))
    if content.startswith(_COMPOUND_FILE_SIGNATURE):
        raise WordListFileError(ImportProblemCode.WORKBOOK_UNSUPPORTED)
    return read_workbook(content) if content.startswith(_ZIP_SIGNATURE) else read_delimited_text(content)


def _get_cell(row: TableRow, index: int) -> str:
    return row.cells[index] if index < len(row.cells) else ""


def _drop_foreign_id_columns(table: Table) -> Header:
    """Ignore an `id` column that has values but no UUID: it holds the editor's own numbering."""
    column_by_index = dict(table.header.column_by_index)
    for index, column in table.header.column_by_index.items():
        if column is Column.ID:
            values = [value for row in table.rows if (value := _get_cell(row, index).strip())]
            if values and not any(map(parse_word_id, values)):
                del column_by_index[index]
    return Header(table.header.row, column_by_index)


def _check_duplicate_columns(header: Header) -> None:
    name_by_column: dict[Column, str] = {}
    for index, column in header.column_by_index.items():
        name = clean_text(header.row.cells[index])
        if is_numbered_meaning(name):
            continue
        if column in name_by_column:
            names = f"{name_by_column[column]}, {name}"
            raise WordListFileError(ImportProblemCode.COLUMN_DUPLICATE, header.row.number, names=names)
        name_by_column[column] = name


def _read_cells(row: TableRow, header: Header) -> Cells:
    texts: Cells = {}
    for index, column in header.column_by_index.items():
        text = unescape_cell(_get_cell(row, index).strip())
        # Only numbered meaning columns repeat.
        texts[column] = f"{texts[column]}{MEANING_SEPARATOR}{text}" if column in texts else text
    return {column: normalize_cell(column, text) for column, text in texts.items()}


def _list_row_problems(row: TableRow, header: Header, is_delimited_text: bool) -> list[ImportProblem]:
    if is_delimited_text and any(map(str.strip, row.cells[len(header.row.cells) :])):
        return [ImportProblem(ImportProblemCode.TOO_MANY_CELLS, row.number)]
    return [
        ImportProblem(ImportProblemCode.CELL_CONVERTED, row.number, column, {"value": str(cell)})
        for index, column in header.column_by_index.items()
        if isinstance(cell := _get_cell(row, index), ConvertedText) or (is_delimited_text and cell in ERROR_CODES)
    ]
