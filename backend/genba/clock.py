"""Wall-clock time at the millisecond precision of the API."""

from datetime import UTC, datetime

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))
