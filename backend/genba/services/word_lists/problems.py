"""What can be wrong with a word list. The back office translates each code, filling in `parameters`."""

from dataclasses import dataclass, field
from enum import StrEnum

from genba.catalogue_files.word_rules import WordProblemCode
from genba.services.word_lists.columns import Column


class ImportProblemCode(StrEnum):
    FILE_EMPTY = "file_empty"
    FILE_TOO_LARGE = "file_too_large"
    FILE_UNREADABLE = "file_unreadable"
    WORKBOOK_UNSUPPORTED = "workbook_unsupported"
    WORKBOOK_TOO_LARGE = "workbook_too_large"
    SHEET_AMBIGUOUS = "sheet_ambiguous"
    TOO_MANY_ROWS = "too_many_rows"
    QUOTE_UNBALANCED = "quote_unbalanced"
    COLUMNS_UNRECOGNIZED = "columns_unrecognized"
    COLUMN_DUPLICATE = "column_duplicate"
    COLUMN_MISSING = "column_missing"
    TOO_MANY_CELLS = "too_many_cells"
    CELL_CONVERTED = "cell_converted"
    CELL_TOO_LONG = "cell_too_long"
    ID_INVALID = "id_invalid"
    ID_DUPLICATE = "id_duplicate"
    ID_IN_OTHER_INDUSTRY = "id_in_other_industry"
    INDUSTRY_MISMATCH = "industry_mismatch"


@dataclass(frozen=True)
class ImportProblem:
    """A problem of the file, of a row or of a cell. `row_number` is the row as Excel numbers it."""

    code: ImportProblemCode | WordProblemCode
    row_number: int | None = None
    column: Column | None = None
    parameters: dict[str, str] = field(default_factory=dict)


class WordListFileError(Exception):
    """The file cannot be read as a word list."""

    def __init__(self, code: ImportProblemCode, row_number: int | None = None, **parameters: str) -> None:
        super().__init__(f"{code} (row_number={row_number}, parameters={parameters})")
        self.problem = ImportProblem(code, row_number, parameters=parameters)
