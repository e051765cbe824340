"""The figures on the overview page."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, func, select
from sqlalchemy.orm import Session

from genba.models import Article, DictionaryEntry, Industry, Unit, Word, WordProgress
from genba.services.editing.item_types import INDUSTRIES

Rows = Sequence[Row[*tuple[Any, ...]]]


def list_industry_statistics(session: Session) -> Rows:
    """Return each live industry with its unit count, free word count and scheduled article count."""
    unit_count = select(func.count()).where(Unit.industry_id == Industry.id, Unit.deleted_at.is_(None))
    free_word_count = unit_count.where(Unit.is_free, Word.unit_id == Unit.id, Word.deleted_at.is_(None))
    scheduled_article_count = select(func.count()).where(
        Article.industry_id == Industry.id, Article.is_published.is_(False), Article.deleted_at.is_(None)
    )
    return session.execute(
        INDUSTRIES.list_statement.add_columns(
            unit_count.scalar_subquery().label("unit_count"),
            free_word_count.scalar_subquery().label("free_word_count"),
            scheduled_article_count.scalar_subquery().label("scheduled_article_count"),
        ).where(Industry.parent_id.is_not(None), Industry.deleted_at.is_(None))
    ).all()


def count_dictionary_entries(session: Session) -> int:
    return session.execute(select(func.count()).where(DictionaryEntry.deleted_at.is_(None))).scalar_one()


def list_most_missed_words(session: Session, limit: int) -> Rows:
    """Return the live words with the most wrong answers, each with that sum and the number of learners behind it."""
    wrong_count = func.sum(WordProgress.wrong_count).label("wrong_count")
    return session.execute(
        select(Word, wrong_count, func.count().label("learner_count"))
        .join(WordProgress, WordProgress.word_id == Word.id)
        .where(WordProgress.wrong_count > 0, Word.deleted_at.is_(None))
        .group_by(Word.id)
        .order_by(wrong_count.desc(), Word.headword)
        .limit(limit)
    ).all()
