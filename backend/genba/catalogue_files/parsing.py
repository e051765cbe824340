"""Parses tables and YAML into validated values, reporting errors by file, row and column."""

import csv
import io
from collections.abc import Iterator
from pathlib import Path
from typing import Annotated, TypeVar

import yaml
from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, TypeAdapter, ValidationError

from genba.catalogue_files.errors import CatalogueFileError, Location

SLUG_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"

Document = TypeVar("Document")


class FileModel(BaseModel):
    """Base of the schemas that describe a table row or a YAML mapping."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


def _split_cell(cell: str) -> list[str]:
    return [item.strip() for item in cell.split("|") if item.strip()]


RequiredText = Annotated[str, Field(min_length=1)]
Slug = Annotated[str, Field(pattern=SLUG_PATTERN)]
ListCell = Annotated[tuple[str, ...], BeforeValidator(_split_cell)]
RequiredListCell = Annotated[ListCell, Field(min_length=1)]

Row = TypeVar("Row", bound=FileModel)


def read_text(path: Path) -> str:
    """Return the UTF-8 text of `path`, or an empty string if the file does not exist."""
    if not path.exists():
        return ""
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        row = error.object.count(b"\n", 0, error.start) + 1
        raise CatalogueFileError(Location(path, row), "file is not valid UTF-8") from error


def read_table(path: Path, row_model: type[Row]) -> Iterator[tuple[Row, Location]]:
    """Yield the non-empty rows of a CSV file, or of an unquoted TSV file. Empty cells are unset."""
    rows = _read_cells(path)
    header, header_location = next(rows, (None, Location(path)))
    if header is None:
        return
    _check_header(header, row_model, header_location)

    for cells, location in rows:
        if any(cells[len(header) :]):
            reason = f"row has {len(cells)} cells but the header has {len(header)}; check quoting"
            raise CatalogueFileError(location, reason)
        values = {name: cell for name, cell in zip(header, cells, strict=False) if cell}
        try:
            yield row_model.model_validate(values), location
        except ValidationError as error:
            detail = error.errors()[0]
            cell_location = Location(path, location.row, str(detail["loc"][0]))
            raise CatalogueFileError(cell_location, detail["msg"]) from error


def parse_yaml(text: str, path: Path, schema: TypeAdapter[Document]) -> Document:
    """Parse `text`, read from `path`. Every scalar is a string until `schema` converts it."""
    try:
        # The base loader keeps `No` and `10:30` as text instead of a boolean and a number.
        document = yaml.load(text, Loader=yaml.CBaseLoader)
    except yaml.MarkedYAMLError as error:
        mark = error.problem_mark
        location = Location(path, mark.line + 1, str(mark.column + 1)) if mark else Location(path)
        raise CatalogueFileError(location, f"invalid YAML: {error.problem}") from error
    except yaml.YAMLError as error:
        raise CatalogueFileError(Location(path), f"invalid YAML: {error}") from error

    try:
        return schema.validate_python([] if document is None else document)
    except ValidationError as error:
        detail = error.errors()[0]
        key_path = ".".join(map(str, detail["loc"])) or None
        location = Location(path, _find_yaml_row(text, detail["loc"]), key_path)
        raise CatalogueFileError(location, detail["msg"]) from error


def _read_cells(path: Path) -> Iterator[tuple[list[str], Location]]:
    source = io.StringIO(read_text(path))
    if path.suffix == ".tsv":
        reader = csv.reader(source, delimiter="\t", quoting=csv.QUOTE_NONE)
    else:
        reader = csv.reader(source, strict=True)
    try:
        for raw_cells in reader:
            cells = [cell.strip() for cell in raw_cells]
            if any(cells):
                yield cells, Location(path, reader.line_num)
    except csv.Error as error:
        raise CatalogueFileError(Location(path, reader.line_num), str(error)) from error


def _check_header(header: list[str], row_model: type[FileModel], location: Location) -> None:
    fields = row_model.model_fields
    for name in header:
        if name not in fields or header.count(name) > 1:
            reason = f"unknown or repeated column; expected {', '.join(fields)}"
            raise CatalogueFileError(Location(location.path, location.row, name), reason)
    for name, field in fields.items():
        if field.is_required() and name not in header:
            reason = "required column is missing"
            raise CatalogueFileError(Location(location.path, location.row, name), reason)


def _find_yaml_row(text: str, key_path: tuple[int | str, ...]) -> int:
    """Return the line of the deepest node along `key_path` that exists in the document."""
    node = yaml.compose(text, Loader=yaml.CBaseLoader)
    if node is None:
        return 1
    for key in key_path:
        if isinstance(node, yaml.SequenceNode) and isinstance(key, int):
            node = node.value[key]
        elif isinstance(node, yaml.MappingNode):
            node = next((value for name, value in node.value if name.value == key), node)
    return int(node.start_mark.line) + 1
