"""The base class and field types of the API's JSON."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from genba.clock import EPOCH, truncate_to_milliseconds

MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)

API_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    from_attributes=True,
    json_schema_serialization_defaults_required=True,
)


class ApiModel(BaseModel):
    model_config = API_CONFIG


def _reject_number(value: object) -> object:
    if isinstance(value, int | float):
        raise ValueError("expected an ISO 8601 string")
    return value


def _normalize_timestamp(value: datetime) -> datetime:
    if not EPOCH <= value <= MAX_TIMESTAMP:
        raise ValueError(f"expected a time from {EPOCH.year} to {MAX_TIMESTAMP.year}")
    return truncate_to_milliseconds(value.astimezone(UTC))


def format_timestamp(value: datetime) -> str:
    """Format a UTC time as JavaScript's `toISOString` does, so that clients can compare the strings."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain U+0000")
    return value


Timestamp = Annotated[
    AwareDatetime,
    BeforeValidator(_reject_number),
    AfterValidator(_normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
LocalDate = Annotated[date, BeforeValidator(_reject_number)]
Count = Annotated[int, Field(strict=True, ge=0, le=1_000_000_000)]

# PostgreSQL cannot store U+0000. Pair this with a length constraint, which makes Pydantic reject lone surrogates.
WithoutNul = AfterValidator(_reject_nul)
