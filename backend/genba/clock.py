"""Wall-clock time at the millisecond precision of the API."""

from datetime import UTC, datetime

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def truncate_to_milliseconds(value: datetime) -> datetime:
    # `replace` is slow, and every time in a response has already been truncated.
    excess_microseconds = value.microsecond % 1000
    return value.replace(microsecond=value.microsecond - excess_microseconds) if excess_microseconds else value


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))
