"""The SQL of `POST /sync`, built once. Each statement handles a whole collection, whatever its row count."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnCollection,
    ColumnElement,
    Insert,
    Select,
    Uuid,
    bindparam,
    exists,
    func,
    literal_column,
    select,
    tuple_,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on, insert

from genba.models import Bookmark, StudyEvent, SyncedRow, User, Word, WordProgress
from genba.schemas.users import UserSettings
from genba.services.json_rows import build_json_rows_table

Columns = ColumnCollection[str, Any]
MergeKey = Callable[[Columns], list[ColumnElement[Any]]]

_SERVER_COLUMN_NAMES = ("user_id", "revision")
_USER_ID = bindparam("user_id", type_=Uuid)
_CURSOR = bindparam("cursor", type_=BigInteger)


def _sort_null_lowest(timestamp: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.coalesce(timestamp, literal_column("'-infinity'"))


def _build_progress_merge_key(row: Columns) -> list[ColumnElement[Any]]:
    """Order progress rows totally. `test-cases/progress-merge.json` holds the app to the same order."""
    return [
        row.phase,
        row.updated_at,
        row.step2_correct,
        row.step1_streak,
        row.wrong_count,
        _sort_null_lowest(row.last_step2_at),
        _sort_null_lowest(row.memorised_at),
    ]


def _build_timestamp_merge_key(row: Columns) -> list[ColumnElement[Any]]:
    return [row.updated_at]


def _is_known_word(word_id: ColumnElement[Any]) -> ColumnElement[bool]:
    """A removed word counts as known, because it keeps its progress."""
    return exists().where(Word.id == word_id)


def _list_client_columns(model: type[SyncedRow]) -> list[ColumnElement[Any]]:
    return [table_column for table_column in model.__table__.c if table_column.name not in _SERVER_COLUMN_NAMES]


def _build_merge(model: type[SyncedRow], id_name: str, build_merge_key: MergeKey) -> Insert:
    """Store each row of the JSON array `rows` whose merge key is greater than that of the stored row."""
    client_columns = _list_client_columns(model)
    names = [client_column.name for client_column in client_columns]
    pushed = build_json_rows_table(client_columns)
    # ON CONFLICT cannot update a row twice, so rows with one id are first reduced to the greatest.
    greatest_rows = (
        select(_USER_ID, bindparam("revision", type_=BigInteger), *pushed.c)
        .ext(distinct_on(pushed.c[id_name]))
        .order_by(pushed.c[id_name], *(part.desc() for part in build_merge_key(pushed.c)))
    )
    if model is WordProgress:
        # Leaves out the rows that `SELECT_UNKNOWN_WORD_IDS` reports, which would violate the foreign key.
        greatest_rows = greatest_rows.where(_is_known_word(pushed.c.word_id))
    statement = insert(model).from_select([*_SERVER_COLUMN_NAMES, *names], greatest_rows)
    return statement.on_conflict_do_update(
        index_elements=["user_id", id_name],
        set_={name: statement.excluded[name] for name in [*names, "revision"] if name != id_name},
        where=tuple_(*build_merge_key(statement.excluded)) > tuple_(*build_merge_key(model.__table__.c)),
    ).execution_options(preserve_rowcount=True)


def _build_page_select(model: type[SyncedRow]) -> Select[Any]:
    return select(*_list_client_columns(model)).where(
        model.user_id == _USER_ID, model.revision > _CURSOR, model.revision <= bindparam("last_revision")
    )


def _build_page_end_select() -> Select[int]:
    """Select the revision of the `page_rows`-th row after `cursor`, or nothing when fewer rows follow."""
    page_rows = bindparam("page_rows", type_=BigInteger)
    revisions = union_all(
        *(
            select(model.revision)
            .where(model.user_id == _USER_ID, model.revision > _CURSOR)
            .order_by(model.revision)
            .limit(page_rows)
            for model in (WordProgress, Bookmark, StudyEvent)
        )
    ).subquery()
    return select(revisions.c.revision).order_by(revisions.c.revision).offset(page_rows - 1).limit(1)


MERGE_PROGRESS = _build_merge(WordProgress, "word_id", _build_progress_merge_key)
MERGE_BOOKMARKS = _build_merge(Bookmark, "id", _build_timestamp_merge_key)
MERGE_EVENTS = _build_merge(StudyEvent, "id", _build_timestamp_merge_key)

SELECT_PROGRESS = _build_page_select(WordProgress)
SELECT_BOOKMARKS = _build_page_select(Bookmark)
SELECT_EVENTS = _build_page_select(StudyEvent)
SELECT_PAGE_END = _build_page_end_select()

SELECT_USER = select(User.revision, User.settings_revision, User.lost_revisions, User.premium_until).where(
    User.id == _USER_ID
)
LOCK_USER = SELECT_USER.with_for_update(key_share=True)
UPDATE_REVISION = update(User).where(User.id == _USER_ID).values(revision=bindparam("next_revision"))
SELECT_SETTINGS = select(*(getattr(User, name) for name in UserSettings.model_fields)).where(User.id == _USER_ID)

_pushed_word_id = func.unnest(bindparam("word_ids", type_=ARRAY(Uuid))).column_valued("word_id")
SELECT_UNKNOWN_WORD_IDS = select(_pushed_word_id).where(~_is_known_word(_pushed_word_id))
