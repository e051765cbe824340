"""Lists items a page at a time, with a query count that does not depend on the number of rows."""

import unicodedata
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, or_, select
from sqlalchemy.orm import Session

from genba.models import ContentItem, Editor, Industry, Unit
from genba.services.editing.item_types import INDUSTRIES, UNITS, ItemType
from genba.services.editing.pagination import PAGE_SIZE, Pagination


def list_items(
    session: Session, item_type: ItemType, *, search: str, filters: Mapping[str, object], is_removed: bool, page: int
) -> tuple[Sequence[Row[*tuple[Any, ...]]], Pagination]:
    """Return rows of `item_type.list_statement` with `editor_email` added.

    Types that can be reordered also get the 1-based `position` among the listed siblings, and `sibling_count`.
    """
    model = item_type.model
    statement = item_type.list_statement.where(
        model.deleted_at.is_not(None) if is_removed else model.deleted_at.is_(None),
        *(getattr(model, key) == value for key, value in filters.items()),
    )
    if search:
        # Japanese input methods type full-width letters and half-width katakana.
        terms = {search, unicodedata.normalize("NFKC", search)}
        statement = statement.where(
            or_(*(column.icontains(term, autoescape=True) for column in item_type.search_columns for term in terms))
        )
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    pagination = Pagination(session.execute(count_statement).scalar_one(), page)

    statement = statement.add_columns(Editor.email.label("editor_email")).outerjoin(
        Editor, Editor.id == model.edited_by
    )
    if item_type.sibling_keys:
        siblings = [getattr(model, key) for key in item_type.sibling_keys]
        sibling_order = (model.__table__.c.sort_order, model.id)
        statement = statement.add_columns(
            func.row_number().over(partition_by=siblings, order_by=sibling_order).label("position"),
            func.count().over(partition_by=siblings).label("sibling_count"),
        )
    return session.execute(statement.offset(pagination.start_index).limit(PAGE_SIZE)).all(), pagination


def fetch_industries(session: Session) -> dict[UUID, Industry]:
    """Return every group and industry by id, removed ones included, in list order."""
    return {industry.id: industry for industry in session.scalars(INDUSTRIES.list_statement)}


def fetch_live_units(session: Session, industry_id: UUID | None = None) -> Sequence[Unit]:
    statement = UNITS.list_statement.with_only_columns(Unit).where(Unit.deleted_at.is_(None))
    return session.scalars(statement.where(Unit.industry_id == industry_id) if industry_id else statement).all()


def find_editor_email(session: Session, item: ContentItem) -> str | None:
    return session.scalar(select(Editor.email).where(Editor.id == item.edited_by))
