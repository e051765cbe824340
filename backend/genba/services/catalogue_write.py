"""The transaction in which all content changes are made.

    with session_factory.begin() as session, write_catalogue(session, editor_id) as write:
        save_words(write, drafts)

Writes hold one lock until they commit and take a strictly increasing timestamp under it, so a client that has read
everything up to a timestamp can never miss a change. `catalogue_items` and `catalogue_removal` hold the operations.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select, tuple_, update
from sqlalchemy.orm import Session

from genba.clock import EPOCH, get_current_time
from genba.models import Article, CatalogueVersion, ContentItem, Dialogue, Industry, Word
from genba.services.live_events import LiveEvent, publish_event
from genba.services.speech_clips import assign_speech_clips

# An arbitrary key for `pg_advisory_xact_lock`, unique within this application.
CATALOGUE_LOCK_KEY = 1001

SELECT_CATALOGUE_VERSION = select(func.max(CatalogueVersion.updated_at))


@dataclass
class CatalogueWrite:
    session: Session
    timestamp: datetime
    editor_id: UUID | None
    is_edit: bool
    has_changes: bool = False
    # Industries whose speech clips are recomputed when the write ends.
    stale_speech_industry_ids: set[UUID] = field(default_factory=set)

    def touch(self, item: ContentItem) -> None:
        """Make clients fetch `item` again, without attributing a change to the editor."""
        item.updated_at = self.timestamp
        self.has_changes = True

    def record_change(self, item: ContentItem) -> None:
        self.touch(item)
        if self.is_edit:
            item.edited_at = self.timestamp
            item.edited_by = self.editor_id


def get_catalogue_version(session: Session) -> datetime:
    return session.connection().scalar(SELECT_CATALOGUE_VERSION) or EPOCH


@contextmanager
def write_catalogue(
    session: Session, editor_id: UUID | None = None, *, is_edit: bool = True
) -> Iterator[CatalogueWrite]:
    """Lock the catalogue for the rest of the transaction of `session`, which the caller commits.

    Load the rows that a change depends on inside the block, where no other writer can alter them. Seeding and the
    worker pass `is_edit=False`, which leaves `edited_at` and `edited_by` as they are.
    """
    session.execute(select(func.pg_advisory_xact_lock(CATALOGUE_LOCK_KEY)))
    session.flush()
    session.expire_all()
    timestamp = max(get_current_time(), get_catalogue_version(session) + timedelta(milliseconds=1))
    write = CatalogueWrite(session, timestamp, editor_id, is_edit)

    yield write

    if write.stale_speech_industry_ids:
        assign_speech_clips(session, write.stale_speech_industry_ids, write.touch)
    if write.has_changes:
        session.add(CatalogueVersion(updated_at=timestamp))
        session.flush()
        _update_industry_counts(write)
        publish_event(session, LiveEvent.CONTENT)


def _count_live_items(model: type[Word | Dialogue | Article], *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(model.industry_id == Industry.id, model.deleted_at.is_(None), *conditions)
        .scalar_subquery()
    )


def _update_industry_counts(write: CatalogueWrite) -> None:
    counts = {
        Industry.word_count: _count_live_items(Word),
        Industry.dialogue_count: _count_live_items(Dialogue),
        Industry.article_count: _count_live_items(Article, Article.is_published.is_(True)),
    }
    write.session.execute(
        update(Industry)
        .where(tuple_(*counts) != tuple_(*counts.values()))
        .values({**counts, Industry.updated_at: write.timestamp})
    )
