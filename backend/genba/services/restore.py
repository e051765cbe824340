"""Prepares a database that was restored from a backup for devices that hold newer data."""

from datetime import timedelta

from sqlalchemy import BigInteger, func, literal, update
from sqlalchemy.orm import Session

from genba.clock import EPOCH, get_current_time
from genba.models import ContentMove, User
from genba.services.catalogue_items import CONTENT_TYPE_BY_MODEL
from genba.services.catalogue_write import write_catalogue


def mark_restored(session: Session) -> None:
    """Run this before any API process serves the restored database. Repeating it is harmless. The caller commits."""
    _skip_lost_revisions(session)
    _touch_all_content(session)


def _skip_lost_revisions(session: Session) -> None:
    """Move each user's revision past all that were ever issued, and record the skipped range.

    The new revision is the time in milliseconds, which grows faster than any user's revision. A fixed step would
    issue the same revisions again when one backup is restored twice.
    """
    clock_revision = literal((get_current_time() - EPOCH) // timedelta(milliseconds=1), BigInteger)
    next_revision = func.greatest(clock_revision, User.revision + 1)
    gap = func.int8multirange(func.int8range(User.revision + 1, next_revision))
    session.connection().execute(
        update(User).values(revision=next_revision, lost_revisions=User.lost_revisions.union(gap))
    )


def _touch_all_content(session: Session) -> None:
    """Make every `since` that a device holds older than all rows and tombstones, which replace its lost edits."""
    with write_catalogue(session, is_edit=False) as write:
        for model in CONTENT_TYPE_BY_MODEL:
            session.execute(update(model).values(updated_at=write.timestamp))
        session.execute(update(ContentMove).values(moved_at=write.timestamp))
        write.has_changes = True
