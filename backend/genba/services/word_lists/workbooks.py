"""Reads and writes XLSX."""

import io
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_GENERAL, FORMAT_NUMBER, FORMAT_TEXT
from openpyxl.utils import get_column_letter

from genba.services.word_lists import limits
from genba.services.word_lists.escaping import escape_cell, is_interpreted_by_spreadsheets
from genba.services.word_lists.problems import ImportProblemCode, WordListFileError
from genba.services.word_lists.tables import ConvertedText, Table, TableRow, create_missing_header_error, find_header

_LAST_EXCEL_ROW_NUMBER = 1_048_576
_PLAIN_NUMBER_FORMATS = (FORMAT_GENERAL, FORMAT_NUMBER, FORMAT_TEXT)


def read_workbook(content: bytes) -> Table:
    """Read the one visible sheet that has a word list's header."""
    try:
        _check_unpacked_size(content)
        with closing(load_workbook(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)) as workbook:
            return _read_word_sheet([sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"])
    except WordListFileError:
        raise
    # openpyxl has no error type of its own: a damaged file raises ZIP, zlib, XML, key, type and value errors.
    except Exception as error:
        raise WordListFileError(ImportProblemCode.FILE_UNREADABLE) from error


def write_workbook(header: Sequence[str], rows: Iterable[Sequence[str]], column_widths: Sequence[int]) -> bytes:
    """Write every cell as text, in columns formatted as text so that Excel also keeps what editors add."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("words")
    sheet.freeze_panes = "A2"
    for column_number, width in enumerate(column_widths, start=1):
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = width
        dimension.number_format = FORMAT_TEXT

    header_cells = [_create_text_cell(sheet, name) for name in header]
    for cell in header_cells:
        cell.font = Font(bold=True)
    sheet.append(header_cells)
    for row in rows:
        sheet.append([_create_text_cell(sheet, text) for text in row])

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def _create_text_cell(sheet: Any, text: str) -> Any:
    # The cell's type protects its text, so only text that an import would unescape needs the escape.
    cell = WriteOnlyCell(sheet, escape_cell(text) if text.startswith("'") else text)
    cell.data_type = "s"
    cell.number_format = FORMAT_TEXT
    if is_interpreted_by_spreadsheets(text):
        cell.quotePrefix = True
    return cell


def _check_unpacked_size(content: bytes) -> None:
    """Refuse an oversized workbook before its XML is parsed. `ZipFile` never reads past a declared size."""
    with ZipFile(io.BytesIO(content)) as archive:
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
        if unpacked_bytes > limits.MAXIMUM_UNPACKED_MEBIBYTES * limits.BYTES_PER_MEBIBYTE:
            raise WordListFileError(ImportProblemCode.WORKBOOK_TOO_LARGE, limit=str(limits.MAXIMUM_UNPACKED_MEBIBYTES))
        sheet_names = [name for name in archive.namelist() if name.startswith("xl/worksheets/")]
        row_count = max((_count_filled_rows(archive.read(name)) for name in sheet_names), default=0)
    if row_count > limits.MAXIMUM_ROW_COUNT + limits.HEADER_SEARCH_ROW_COUNT:
        raise WordListFileError(ImportProblemCode.TOO_MANY_ROWS, limit=f"{limits.MAXIMUM_ROW_COUNT:,}")


def _count_filled_rows(sheet_xml: bytes) -> int:
    return sum(b"</v>" in row_xml or b"</is>" in row_xml for row_xml in sheet_xml.split(b"</row>"))


def _read_word_sheet(sheets: Sequence[Any]) -> Table:
    leading_rows = {sheet: list(islice(_iterate_rows(sheet), limits.HEADER_SEARCH_ROW_COUNT)) for sheet in sheets}
    headers = {sheet: header for sheet, rows in leading_rows.items() if (header := find_header(rows))}
    if not headers:
        raise create_missing_header_error(row for rows in leading_rows.values() for row in rows)
    if len(headers) > 1:
        raise WordListFileError(ImportProblemCode.SHEET_AMBIGUOUS, names=", ".join(sheet.title for sheet in headers))

    [(sheet, header)] = headers.items()
    column_count = max(header.column_by_index) + 1
    rows = (row for row in _iterate_rows(sheet, column_count) if row.number > header.row.number)
    return Table(header, list(islice(rows, limits.MAXIMUM_ROW_COUNT + 1)), is_delimited_text=False)


def _iterate_rows(sheet: Any, column_count: int = limits.MAXIMUM_COLUMN_COUNT) -> Iterator[TableRow]:
    """Yield the non-empty rows. The bounds are explicit because some programs declare a wrong sheet size."""
    rows = sheet.iter_rows(max_row=_LAST_EXCEL_ROW_NUMBER, max_col=column_count)
    previous_row = None
    for row_number, row in enumerate(rows, start=1):
        # A gap, such as the million rows above a formatted last row, repeats one empty tuple.
        if row is previous_row:
            continue
        previous_row = row
        cells = ["" if cell.value is None else _format_cell(cell) for cell in row]
        if any(map(str.strip, cells)):
            yield TableRow(row_number, cells)


def _format_cell(cell: Any) -> str:
    match cell.data_type:
        case "s":
            return str(cell.value)
        case "b":
            return str(cell.value).upper()
        case "n" if cell.number_format in _PLAIN_NUMBER_FORMATS:
            return str(cell.value).removesuffix(".0")
        case _:
            return ConvertedText(str(cell.value).removesuffix(" 00:00:00"))
