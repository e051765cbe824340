"""Removes and restores content. A removed row stays stored, so learners keep their progress on it."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from genba.models import ContentItem, Dialogue, Word
from genba.services.catalogue_items import PARENT_BY_MODEL, check_parents_are_live, load_items
from genba.services.catalogue_write import CatalogueWrite


def remove_items(write: CatalogueWrite, model: type[ContentItem], ids: Collection[UUID]) -> None:
    """Remove the rows and everything under them."""
    items = [item for item in load_items(write.session, model, ids).values() if item.deleted_at is None]
    for item in items:
        write.record_change(item)
    _cascade_deleted_at(write, model, items, previous=None, new=write.timestamp)


def restore_items(write: CatalogueWrite, model: type[ContentItem], ids: Collection[UUID]) -> None:
    """Restore the rows and the children that were removed with them. A child removed earlier stays removed."""
    items = [item for item in load_items(write.session, model, ids).values() if item.deleted_at is not None]
    check_parents_are_live(write.session, model, items)
    for item in items:
        write.record_change(item)
    for deleted_at in {item.deleted_at for item in items}:
        removed_together = [item for item in items if item.deleted_at == deleted_at]
        _cascade_deleted_at(write, model, removed_together, previous=deleted_at, new=None)


def _cascade_deleted_at(
    write: CatalogueWrite,
    model: type[ContentItem],
    items: Sequence[ContentItem],
    *,
    previous: datetime | None,
    new: datetime | None,
) -> None:
    """Set `deleted_at` to `new` on `items`, and on their descendants whose value is `previous`."""
    if not items:
        return
    for item in items:
        item.deleted_at = new
        write.touch(item)
        if isinstance(item, Word | Dialogue):
            write.stale_speech_industry_ids.add(item.industry_id)

    ids = [item.id for item in items]
    for child_model, (parent_model, parent_column) in PARENT_BY_MODEL.items():
        if parent_model is model:
            children = write.session.scalars(
                select(child_model).where(parent_column.in_(ids), child_model.deleted_at == previous)
            ).all()
            _cascade_deleted_at(write, child_model, children, previous=previous, new=new)
