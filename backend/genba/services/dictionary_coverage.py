"""Finds the words of a text that the stored dictionary cannot explain."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from genba.models import Article, Word
from genba.models.dictionary import DictionaryEntry, DictionarySource
from genba.text.coverage import Coverage, count_vocabulary, measure_coverage


@dataclass(frozen=True)
class MissingWord:
    word: str
    occurrence_count: int
    article_ids: list[UUID]


@dataclass(frozen=True)
class CoverageReport:
    core: Coverage
    core_and_ejdict: Coverage
    everything: Coverage
    """Also counts editors' entries and catalogue words."""


def list_missing_article_words(session: Session) -> list[MissingWord]:
    """List the words of published articles, names and numbers aside, that have no entry, most frequent first."""
    known_forms = _fetch_entry_forms(session, list(DictionarySource)) | _fetch_word_forms(session)
    articles = session.execute(
        select(Article.id, Article.body).where(Article.is_published, Article.deleted_at.is_(None)).order_by(Article.id)
    )
    occurrence_counts: Counter[str] = Counter()
    article_ids_by_word: dict[str, list[UUID]] = {}
    for article_id, body in articles:
        missing_words = measure_coverage(count_vocabulary([body]), known_forms).missing_words
        occurrence_counts += missing_words
        for word in missing_words:
            article_ids_by_word.setdefault(word, []).append(article_id)
    return sorted(
        (MissingWord(word, count, article_ids_by_word[word]) for word, count in occurrence_counts.items()),
        key=lambda missing_word: (-missing_word.occurrence_count, missing_word.word),
    )


def measure_text_coverage(session: Session, text: str) -> CoverageReport:
    """Measure the share of the lower-case tokens of `text` that get an entry."""
    vocabulary = count_vocabulary([text])
    core_forms = _fetch_entry_forms(session, [DictionarySource.CORE])
    imported_forms = core_forms | _fetch_entry_forms(session, [DictionarySource.EJDICT])
    all_forms = imported_forms | _fetch_entry_forms(session, [DictionarySource.EDITOR]) | _fetch_word_forms(session)
    return CoverageReport(
        core=measure_coverage(vocabulary, core_forms),
        core_and_ejdict=measure_coverage(vocabulary, imported_forms),
        everything=measure_coverage(vocabulary, all_forms),
    )


def _fetch_entry_forms(session: Session, sources: Collection[DictionarySource]) -> set[str]:
    statement = select(func.unnest(DictionaryEntry.forms)).where(
        DictionaryEntry.source.in_(sources), DictionaryEntry.deleted_at.is_(None)
    )
    return set(session.scalars(statement))


def _fetch_word_forms(session: Session) -> set[str]:
    return set(session.scalars(select(func.unnest(Word.forms)).where(Word.deleted_at.is_(None))))
