"""Passes many rows to one statement as a JSON array, which is several times faster than `executemany`."""

from collections.abc import Iterable, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ColumnElement, TableValuedAlias, Text, bindparam, cast, column, func
from sqlalchemy.dialects.postgresql import JSON


def build_json_rows_table(columns: Iterable[ColumnElement[Any]]) -> TableValuedAlias:
    """Read the parameter `rows` as a table with the names and types of `columns`."""
    return (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(source.name, source.type) for source in columns))
        .render_derived(name="json_rows", with_types=True)
    )


def encode_json_rows(rows: Sequence[object]) -> dict[str, str]:
    """Build the parameter `rows` from dictionaries or Pydantic models whose keys are column names."""
    return {"rows": to_json(rows, by_alias=False).decode()}
