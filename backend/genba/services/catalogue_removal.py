"""Removes and restores content. A removed row stays stored, so learners keep their progress on it."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, Session

from genba.errors import InvalidRequestError
from genba.models import Article, ContentItem, Dialogue, Industry, Unit, Word
from genba.services.catalogue_write import CatalogueWrite

# Each model's parent model and the column that refers to it.
PARENT_BY_MODEL: dict[type[ContentItem], tuple[type[ContentItem], InstrumentedAttribute[UUID | None]]] = {
    Industry: (Industry, Industry.parent_id),
    Unit: (Industry, Unit.industry_id),
    Word: (Unit, Word.unit_id),
    Dialogue: (Industry, Dialogue.industry_id),
    Article: (Industry, Article.industry_id),
}


class ParentRemovedError(InvalidRequestError):
    pass


def remove_items(write: CatalogueWrite, model: type[ContentItem], ids: Collection[UUID]) -> None:
    """Remove the rows and everything under them."""
    items = write.session.scalars(select(model).where(model.id.in_(ids), model.deleted_at.is_(None))).all()
    for item in items:
        write.record_change(item)
    _cascade_deleted_at(write, model, items, previous=None, new=write.timestamp)


def restore_items(write: CatalogueWrite, model: type[ContentItem], ids: Collection[UUID]) -> None:
    """Restore the rows and the children that were removed with them. A child removed earlier stays removed."""
    items = write.session.scalars(select(model).where(model.id.in_(ids), model.deleted_at.is_not(None))).all()
    check_parents_are_live(write.session, model, items)
    for item in items:
        write.record_change(item)
    for deleted_at in {item.deleted_at for item in items}:
        removed_together = [item for item in items if item.deleted_at == deleted_at]
        _cascade_deleted_at(write, model, removed_together, previous=deleted_at, new=None)


def check_parents_are_live(session: Session, model: type[ContentItem], items: Sequence[ContentItem]) -> None:
    parent_model, parent_column = PARENT_BY_MODEL[model]
    parent_ids = {getattr(item, parent_column.key) for item in items} - {None}
    removed_id = session.scalar(
        select(parent_model.id).where(parent_model.id.in_(parent_ids), parent_model.deleted_at.is_not(None)).limit(1)
    )
    if removed_id is not None:
        raise ParentRemovedError(f"{parent_model.__name__} {removed_id} is removed.", field=parent_column.key)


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
