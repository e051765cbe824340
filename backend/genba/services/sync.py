"""Merges a device's rows and returns the rows that it has not seen. docs/sync-protocol.md describes the rules."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Insert, Select
from sqlalchemy.orm import Session, defer

from genba.errors import AccountDeletedError
from genba.models import User
from genba.schemas.base import ApiModel
from genba.schemas.sync import RejectedRow, SyncCollection, SyncRequest, SyncResponse, WordProgress
from genba.schemas.users import UserSettings, UserSettingsPatch
from genba.services import sync_statements as statements
from genba.services.live_events import LiveEvent, publish_event

# A page ends with the revision that contains this row, so it can exceed the number by one request's rows.
PAGE_ROWS = 2000


def sync_learner_data(session: Session, user_id: UUID, request: SyncRequest) -> SyncResponse:
    has_writes = bool(request.progress or request.bookmarks or request.events or request.settings)
    user = _load_user(session, user_id, should_lock=has_writes)
    is_cursor_ahead = request.cursor > user.revision
    cursor = 0 if is_cursor_ahead else request.cursor

    known_progress, unknown_word_rejections = _partition_by_known_word(session, request.progress)
    revision = user.revision + 1
    changes = [
        _merge_rows(session, statements.MERGE_PROGRESS, user_id, revision, known_progress),
        _merge_rows(session, statements.MERGE_BOOKMARKS, user_id, revision, request.bookmarks),
        _merge_rows(session, statements.MERGE_EVENTS, user_id, revision, request.events),
        _merge_settings(user, revision, request.settings or {}),
    ]
    if any(changes):
        user.revision = revision
        publish_event(session, LiveEvent.LEARNER, user_id)

    last_revision = _find_page_end(session, user, cursor)
    return SyncResponse.model_validate(
        {
            "cursor": last_revision,
            "has_more": last_revision < user.revision,
            "is_cursor_ahead": is_cursor_ahead,
            "progress": _select_page(session, statements.SELECT_PROGRESS, user_id, cursor, last_revision),
            "bookmarks": _select_page(session, statements.SELECT_BOOKMARKS, user_id, cursor, last_revision),
            "events": _select_page(session, statements.SELECT_EVENTS, user_id, cursor, last_revision),
            "settings": UserSettings.model_validate(user) if user.settings_revision > cursor else None,
            "premium_until": user.premium_until,
            "rejected": request.rejected + unknown_word_rejections,
        }
    )


def _load_user(session: Session, user_id: UUID, *, should_lock: bool) -> User:
    """Load the user. A pull needs no lock: a row that changes meanwhile moves past the cursor that it returns."""
    user = session.get(
        User,
        user_id,
        # The list can hold thousands of ids, and most requests neither change nor return settings.
        options=[defer(User.excluded_word_ids)],
        with_for_update={"key_share": True} if should_lock else None,
    )
    if user is None:
        raise AccountDeletedError
    return user


def _partition_by_known_word(
    session: Session, rows: list[WordProgress]
) -> tuple[list[WordProgress], list[RejectedRow]]:
    if not rows:
        return [], []
    word_ids = [row.word_id for row in rows]
    known_ids = set(session.connection().scalars(statements.SELECT_KNOWN_WORD_IDS, {"word_ids": word_ids}))
    rejections = [
        RejectedRow(collection=SyncCollection.PROGRESS, id=str(word_id), field="wordId")
        for word_id in word_ids
        if word_id not in known_ids
    ]
    return [row for row in rows if row.word_id in known_ids], rejections


def _merge_rows(session: Session, statement: Insert, user_id: UUID, revision: int, rows: Sequence[ApiModel]) -> bool:
    """Return whether any stored row changed."""
    if not rows:
        return False
    parameters = {"user_id": user_id, "revision": revision, "rows": to_json(rows, by_alias=False).decode()}
    return session.connection().execute(statement, parameters).rowcount > 0


def _merge_settings(user: User, revision: int, patch: UserSettingsPatch) -> bool:
    """Return whether any stored setting changed."""
    changed_values = {name: value for name, value in patch.items() if getattr(user, name) != value}
    for name, value in changed_values.items():
        setattr(user, name, value)
    if changed_values:
        user.settings_revision = revision
    return bool(changed_values)


def _find_page_end(session: Session, user: User, cursor: int) -> int:
    if user.revision - cursor <= 1:
        return user.revision
    parameters = {"user_id": user.id, "cursor": cursor, "page_rows": PAGE_ROWS}
    page_end = session.connection().scalar(statements.SELECT_PAGE_END, parameters)
    return min(page_end or user.revision, user.revision)


def _select_page(
    session: Session, statement: Select[Any], user_id: UUID, cursor: int, last_revision: int
) -> list[dict[str, Any]]:
    if last_revision == cursor:
        return []
    parameters = {"user_id": user_id, "cursor": cursor, "last_revision": last_revision}
    return [row._asdict() for row in session.connection().execute(statement, parameters)]
