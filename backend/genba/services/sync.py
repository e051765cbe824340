"""Merges a device's rows and returns the rows that it has not seen. docs/sync-protocol.md describes the rules."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Insert, Select, or_, update
from sqlalchemy.orm import Session

from genba.database import fetch_dictionaries
from genba.errors import AccountDeletedError
from genba.models import User
from genba.schemas.base import ApiModel
from genba.schemas.sync import RejectedRow, SyncCollection, SyncRequest, SyncResponse, WordProgress
from genba.schemas.users import UserSettingsPatch
from genba.services import sync_statements as statements
from genba.services.json_rows import encode_json_rows
from genba.services.live_events import LiveEvent, publish_event

# A page ends with the revision that contains this row, so it can exceed the number by one request's rows.
PAGE_ROWS = 2000


def sync_learner_data(session: Session, user_id: UUID, request: SyncRequest) -> SyncResponse:
    connection = session.connection()
    has_writes = bool(request.progress or request.bookmarks or request.events or request.settings)
    # A pull needs no lock: a row that changes meanwhile moves past the cursor that the pull returns.
    select_user = statements.LOCK_USER if has_writes else statements.SELECT_USER
    user = connection.execute(select_user, {"user_id": user_id}).first()
    if user is None:
        raise AccountDeletedError
    is_cursor_ahead = request.cursor > user.revision or any(request.cursor in gap for gap in user.lost_revisions)
    cursor = 0 if is_cursor_ahead else request.cursor

    next_revision = user.revision + 1
    progress_count = _merge_rows(connection, statements.MERGE_PROGRESS, user_id, next_revision, request.progress)
    bookmark_count = _merge_rows(connection, statements.MERGE_BOOKMARKS, user_id, next_revision, request.bookmarks)
    event_count = _merge_rows(connection, statements.MERGE_EVENTS, user_id, next_revision, request.events)
    is_all_progress_stored = progress_count == len(request.progress)
    unknown_word_rejections = [] if is_all_progress_stored else _reject_unknown_words(connection, request.progress)
    has_settings_change = _merge_settings(connection, user_id, next_revision, request.settings)
    revision = user.revision
    if has_settings_change or progress_count or bookmark_count or event_count:
        revision = next_revision
        connection.execute(statements.UPDATE_REVISION, {"user_id": user_id, "next_revision": revision})
        publish_event(session, LiveEvent.LEARNER, user_id)

    last_revision = _find_page_end(connection, user_id, cursor, revision)

    def select_page(statement: Select[Any], changed_count: int) -> list[dict[str, Any]]:
        # A device that was up to date can lack only what this request changed.
        if cursor == user.revision and changed_count == 0:
            return []
        parameters = {"user_id": user_id, "cursor": cursor, "last_revision": last_revision}
        return fetch_dictionaries(connection.execute(statement, parameters))

    has_unseen_settings = has_settings_change or user.settings_revision > cursor
    return SyncResponse.model_validate(
        {
            "cursor": last_revision,
            "has_more": last_revision < revision,
            "is_cursor_ahead": is_cursor_ahead,
            "progress": select_page(statements.SELECT_PROGRESS, progress_count),
            "bookmarks": select_page(statements.SELECT_BOOKMARKS, bookmark_count),
            "events": select_page(statements.SELECT_EVENTS, event_count),
            "settings": _select_settings(connection, user_id) if has_unseen_settings else None,
            "premium_until": user.premium_until,
            "rejected": [*request.rejected, *unknown_word_rejections],
        }
    )


def _reject_unknown_words(connection: Connection, rows: list[WordProgress]) -> list[RejectedRow]:
    unknown_ids = connection.scalars(statements.SELECT_UNKNOWN_WORD_IDS, {"word_ids": [row.word_id for row in rows]})
    return [
        RejectedRow(collection=SyncCollection.PROGRESS, id=str(word_id), field="wordId")
        for word_id in sorted(set(unknown_ids))
    ]


def _merge_rows(
    connection: Connection, statement: Insert, user_id: UUID, revision: int, rows: Sequence[ApiModel]
) -> int:
    """Return the number of stored rows that changed."""
    if not rows:
        return 0
    parameters = {"user_id": user_id, "revision": revision, **encode_json_rows(rows)}
    return connection.execute(statement, parameters).rowcount


def _merge_settings(connection: Connection, user_id: UUID, revision: int, patch: UserSettingsPatch | None) -> bool:
    """Return whether any stored setting changed."""
    if not patch:
        return False
    differences = [getattr(User, name).is_distinct_from(value) for name, value in patch.items()]
    statement = update(User).where(User.id == user_id, or_(*differences)).values(settings_revision=revision, **patch)
    return connection.execute(statement).rowcount > 0


def _find_page_end(connection: Connection, user_id: UUID, cursor: int, revision: int) -> int:
    if revision - cursor <= 1:
        return revision
    parameters = {"user_id": user_id, "cursor": cursor, "page_rows": PAGE_ROWS}
    return min(connection.scalar(statements.SELECT_PAGE_END, parameters) or revision, revision)


def _select_settings(connection: Connection, user_id: UUID) -> dict[str, Any]:
    row = connection.execute(statements.SELECT_SETTINGS, {"user_id": user_id}).first()
    if row is None:
        raise AccountDeletedError
    return row._asdict()
