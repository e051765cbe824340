from typing import Annotated
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from genba.schemas.base import API_CONFIG, ApiModel, LocalDate, Timestamp

TimezoneName = Annotated[str, Field(pattern=r"^[A-Za-z0-9_+:/-]{1,64}$")]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class UserSettings(ApiModel):
    timezone: TimezoneName
    daily_quiz_last_date: LocalDate | None
    reminder_enabled: bool
    reminder_time: TimeOfDay
    selected_industry_ids: list[UUID]
    excluded_word_ids: list[UUID]


@with_config(API_CONFIG)
class UserSettingsPatch(TypedDict, total=False):
    """The settings that changed on the device. An absent field keeps its stored value."""

    timezone: TimezoneName
    daily_quiz_last_date: LocalDate | None
    reminder_enabled: Annotated[bool, Field(strict=True)]
    reminder_time: TimeOfDay
    selected_industry_ids: Annotated[list[UUID], Field(max_length=500, fail_fast=True)]
    excluded_word_ids: Annotated[list[UUID], Field(max_length=50_000, fail_fast=True)]


class User(UserSettings):
    id: UUID
    email: str | None
    created_at: Timestamp
    premium_until: Timestamp | None
