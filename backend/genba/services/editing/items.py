"""Saves, reorders and restores one item. Call these inside `item_type.open_write`."""

import hashlib
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from genba.errors import NotFoundError
from genba.models import ContentItem, Dialogue, DictionaryEntry
from genba.services.catalogue_removal import ParentRemovedError, restore_items
from genba.services.catalogue_write import CatalogueWrite
from genba.services.editing.item_types import ItemType
from genba.services.editing.rules import RuleViolationError


def get_item(session: Session, item_type: ItemType, item_id: UUID) -> ContentItem:
    """Return a live or removed item. It needs no write."""
    item = session.get(item_type.model, item_id)
    if item is None:
        raise NotFoundError(f"No {item_type.model.__name__} has the id {item_id}.")
    if isinstance(item, Dialogue):
        session.refresh(item, ["lines"])
    return item


def get_item_values(item_type: ItemType, item: ContentItem) -> dict[str, Any]:
    return item_type.draft_class.from_row(item).to_values()


def compute_version(item_type: ItemType, item: ContentItem) -> str:
    """Return a digest of the values that a form can overwrite.

    Unlike a timestamp, it is unaffected by reordering and by derived data, so neither causes a false conflict.
    """
    values = get_item_values(item_type, item) | {"sort_order": None}
    return hashlib.sha256(repr(values).encode()).hexdigest()


def save_item(
    write: CatalogueWrite, item_type: ItemType, item: ContentItem | None, changes: Mapping[str, Any]
) -> ContentItem:
    """Apply `changes` to `item`, or create an item if it is None. A new or moved item follows its siblings."""
    stored_values = get_item_values(item_type, item) if item else {}
    values = {**stored_values, **changes}
    if any(item is None or values[key] != stored_values[key] for key in item_type.sibling_keys):
        next_sort_order = func.coalesce(func.max(item_type.model.__table__.c.sort_order) + 1, 0)
        values["sort_order"] = write.session.scalar(select(next_sort_order).where(*_match_siblings(item_type, values)))
    [saved_item] = item_type.save_drafts(write, [item_type.draft_class(**values)])
    if item_type.check_row:
        item_type.check_row(write.session, saved_item)
    return saved_item


def move_item(write: CatalogueWrite, item_type: ItemType, item: ContentItem, index: int) -> None:
    """Move `item` to the 0-based `index` among its live siblings. An `index` out of range means the nearest end."""
    model = item_type.model
    siblings: list[Any] = list(
        write.session.scalars(
            select(model)
            .where(*_match_siblings(item_type, get_item_values(item_type, item)))
            .where(model.deleted_at.is_(None), model.id != item.id)
            .order_by(model.__table__.c.sort_order, model.id)
        )
    )
    siblings.insert(min(max(index, 0), len(siblings)), item)
    for sort_order, sibling in enumerate(siblings):
        if sibling.sort_order != sort_order:
            sibling.sort_order = sort_order
            write.record_change(sibling)


def restore_item(write: CatalogueWrite, item_type: ItemType, item: ContentItem) -> None:
    if isinstance(item, DictionaryEntry):
        item.deleted_at = None
        write.record_change(item)
    else:
        try:
            restore_items(write, item_type.model, [item.id])
        except ParentRemovedError as error:
            raise RuleViolationError(str(error.field), "parent_removed") from error
    if item_type.check_row:
        item_type.check_row(write.session, item)


def _match_siblings(item_type: ItemType, values: Mapping[str, Any]) -> list[ColumnElement[bool]]:
    return [getattr(item_type.model, key) == values[key] for key in item_type.sibling_keys]
