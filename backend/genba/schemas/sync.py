from collections.abc import Sequence
from contextlib import suppress
from enum import StrEnum
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import Field, ModelWrapValidatorHandler, PrivateAttr, ValidationError, model_validator

from genba.models import BookmarkKind, BookmarkSourceType, Phase, StudyEventKind
from genba.schemas.base import ApiModel, Count, LocalDate, Timestamp, WithoutNul
from genba.schemas.users import UserSettings, UserSettingsPatch

MAX_PUSHED_ROWS = 500
MAX_SAFE_INTEGER = 2**53 - 1

BookmarkText = Annotated[str, Field(max_length=1000), WithoutNul]


class WordProgress(ApiModel):
    word_id: UUID
    phase: Phase
    step1_streak: Count
    step2_correct: Count
    last_step2_at: Timestamp | None
    wrong_count: Count
    memorised_at: Timestamp | None
    updated_at: Timestamp


class Bookmark(ApiModel):
    id: UUID
    kind: BookmarkKind
    text: BookmarkText
    meaning: BookmarkText | None
    note: BookmarkText | None
    source_type: BookmarkSourceType
    source_id: UUID
    source_title: Annotated[str, Field(max_length=200), WithoutNul]
    industry_id: UUID | None
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: Timestamp | None


class StudyEvent(ApiModel):
    id: UUID
    kind: StudyEventKind
    started_at: Timestamp
    local_date: LocalDate
    duration_sec: Count
    words_studied: Count
    reading_words: Count | None
    reading_sec: Count | None
    source_id: UUID | None
    updated_at: Timestamp


class SyncCollection(StrEnum):
    PROGRESS = "progress"
    BOOKMARKS = "bookmarks"
    EVENTS = "events"
    SETTINGS = "settings"


class RejectedRow(ApiModel):
    collection: SyncCollection
    id: str = Field(description="The row's `wordId` or `id`; for settings, the field name.")
    field: str


def _read_row_id(collection: str, row: object) -> UUID | None:
    row_id = row.get("wordId" if collection == SyncCollection.PROGRESS else "id") if isinstance(row, dict) else None
    if isinstance(row_id, str):
        with suppress(ValueError):
            return UUID(row_id)
    return None


def _remove_invalid_rows(body: dict[str, Any], error: ValidationError) -> tuple[dict[str, Any], list[RejectedRow]]:
    """Return `body` without the invalid settings fields and the invalid rows that have a readable id."""
    rejected: dict[tuple[str, str | int], RejectedRow] = {}
    for detail in error.errors():
        match detail["loc"]:
            case ("settings", str(field), *_):
                row = RejectedRow(collection=SyncCollection.SETTINGS, id=field, field=field)
                rejected.setdefault(("settings", field), row)
            case (str(name), int(index), str(field), *_) if row_id := _read_row_id(name, body[name][index]):
                row = RejectedRow(collection=SyncCollection(name), id=str(row_id), field=field)
                rejected.setdefault((name, index), row)

    remaining = dict(body)
    for name in {name for name, _ in rejected}:
        if name == SyncCollection.SETTINGS:
            remaining[name] = {field: value for field, value in body[name].items() if (name, field) not in rejected}
        else:
            remaining[name] = [value for index, value in enumerate(body[name]) if (name, index) not in rejected]
    return remaining, list(rejected.values())


class SyncRequest(ApiModel):
    # A factory keeps `default` out of the schema, where it would make the generated TypeScript field required.
    cursor: int = Field(default_factory=int, strict=True, ge=0, le=MAX_SAFE_INTEGER)
    progress: list[WordProgress] = Field(default_factory=list, max_length=MAX_PUSHED_ROWS)
    bookmarks: list[Bookmark] = Field(default_factory=list, max_length=MAX_PUSHED_ROWS)
    events: list[StudyEvent] = Field(default_factory=list, max_length=MAX_PUSHED_ROWS)
    settings: UserSettingsPatch | None = None

    _rejected: Sequence[RejectedRow] = PrivateAttr(default=())

    @property
    def rejected(self) -> Sequence[RejectedRow]:
        return self._rejected

    @model_validator(mode="wrap")
    @classmethod
    def separate_invalid_rows(cls, body: Any, validate: ModelWrapValidatorHandler[Self]) -> Self:
        """Move invalid rows to `rejected`, so that one of them cannot block a device's queue."""
        try:
            return validate(body)
        except ValidationError as error:
            if not isinstance(body, dict):
                raise
            remaining, rejected = _remove_invalid_rows(body, error)
            try:
                request = validate(remaining)
            except ValidationError:
                # The first error has the row indexes of the request as it was sent.
                raise error from None
        request._rejected = rejected
        return request


class SyncResponse(ApiModel):
    cursor: int
    has_more: bool
    is_cursor_ahead: bool
    progress: list[WordProgress]
    bookmarks: list[Bookmark]
    events: list[StudyEvent]
    settings: UserSettings | None
    premium_until: Timestamp | None
    rejected: list[RejectedRow]
