"""Reads and writes CSV and TSV."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice

import charset_normalizer

from genba.services.word_lists.escaping import escape_cell
from genba.services.word_lists.limits import HEADER_SEARCH_ROW_COUNT, MAXIMUM_COLUMN_COUNT, MAXIMUM_ROW_COUNT
from genba.services.word_lists.problems import ImportProblemCode, WordListFileError
from genba.services.word_lists.tables import Table, TableRow, create_missing_header_error, find_header

_ENCODINGS = ["utf_8", "utf_16", "cp932"]
_DELIMITERS = (",", "\t", ";")


def read_delimited_text(content: bytes) -> Table:
    """Read the table with the delimiter that yields the fullest header."""
    decoded = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS, threshold=1.0).best()
    if decoded is None or "\0" in str(decoded):
        raise WordListFileError(ImportProblemCode.FILE_UNREADABLE)
    text = str(decoded)

    leading_rows = {
        delimiter: list(islice(_iterate_rows(text, delimiter, is_strict=False), HEADER_SEARCH_ROW_COUNT))
        for delimiter in _DELIMITERS
    }
    headers = {delimiter: header for delimiter, rows in leading_rows.items() if (header := find_header(rows))}
    if not headers:
        raise create_missing_header_error(row for rows in leading_rows.values() for row in rows)
    delimiter = max(headers, key=lambda delimiter: headers[delimiter].column_count)
    header = headers[delimiter]

    rows = (row for row in _iterate_rows(text, delimiter, is_strict=True) if row.number > header.row.number)
    return Table(
        header, list(islice(rows, MAXIMUM_ROW_COUNT + 1)), is_delimited_text=True, is_cp932=decoded.encoding == "cp932"
    )


def write_delimited_text(rows: Iterable[Sequence[str]], delimiter: str) -> bytes:
    """Encode `rows` as UTF-8 with a byte order mark, without which Japanese Excel assumes CP932."""
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(map(escape_cell, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")


def _iterate_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[TableRow]:
    """Yield the non-empty rows. Strict parsing keeps an unclosed quote from swallowing the rows after it."""
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if any(map(str.strip, cells)):
                yield TableRow(row_number, cells[:MAXIMUM_COLUMN_COUNT])
    except csv.Error as error:
        raise WordListFileError(ImportProblemCode.QUOTE_UNBALANCED, row_number + 1) from error
