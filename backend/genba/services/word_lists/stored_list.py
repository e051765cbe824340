"""An industry's words and units as they are stored."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from genba.errors import NotFoundError
from genba.models import Industry, Unit, Word
from genba.services.word_lists.cells import Cells, format_word_cells


@dataclass(frozen=True)
class StoredWord:
    word: Word
    unit: Unit
    cells: Cells

    @property
    def is_live(self) -> bool:
        return self.word.deleted_at is None


def load_words(session: Session, industry_id: UUID) -> list[StoredWord]:
    """Return the industry's words in study order, removed ones included."""
    rows = session.execute(
        select(Word, Unit)
        .join(Unit, Word.unit_id == Unit.id)
        .where(Word.industry_id == industry_id)
        .order_by(Unit.sort_order, Unit.id, Word.sort_order, Word.id)
    )
    return [StoredWord(word, unit, format_word_cells(word, unit.title)) for word, unit in rows]


def load_live_units(session: Session, industry_id: UUID) -> list[Unit]:
    statement = select(Unit).where(Unit.industry_id == industry_id, Unit.deleted_at.is_(None))
    return list(session.scalars(statement.order_by(Unit.sort_order, Unit.id)))


def get_word_list_industry(session: Session, key: UUID | str) -> Industry:
    """Return the live industry with the id or slug `key`. A group holds no words and is not found."""
    has_key = Industry.id == key if isinstance(key, UUID) else Industry.slug == key
    industry = session.scalar(
        select(Industry).where(has_key, Industry.deleted_at.is_(None), Industry.parent_id.is_not(None))
    )
    if industry is None:
        raise NotFoundError(f"No selectable industry has the id or slug {key}.")
    return industry
