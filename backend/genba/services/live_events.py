"""Change notifications between processes, over PostgreSQL's `NOTIFY`."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

CHANNEL = "genba_live"

_NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class LiveEvent(StrEnum):
    CONTENT = "content"
    LEARNER = "learner"
    ENTITLEMENT = "entitlement"
    # A session of the user was revoked. This event makes sockets authenticate again and is not sent to clients.
    SESSION = "session"


def publish_event(session: Session, event: LiveEvent, user_id: UUID | None = None) -> None:
    """Notify the sockets of `user_id`, or all sockets, when the transaction commits."""
    session.connection().execute(_NOTIFY, {"payload": f"{event}:{user_id or ''}"})


def parse_event(payload: str) -> tuple[LiveEvent, UUID | None]:
    event, _, user_id = payload.partition(":")
    return LiveEvent(event), UUID(user_id) if user_id else None
