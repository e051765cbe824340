"""A word's distractors, and the validation problems of word lists."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from genba.catalogue_files.word_rules import WordProblemCode, validate_word_list
from genba.models import Unit, Word
from genba.services.catalogue_items import load_items
from genba.services.editing.item_types import WORDS
from genba.services.editing.rules import RuleViolationError
from genba.text.distractors import is_usable_distractor


class ListedProblem(NamedTuple):
    word_id: UUID
    industry_id: UUID
    headword: str
    code: WordProblemCode


def list_word_problems(session: Session, industry_id: UUID | None = None) -> list[ListedProblem]:
    """Validate the live words of one industry, or of all of them."""
    statement = WORDS.list_statement.with_only_columns(
        Word.id,
        Word.industry_id,
        Word.headword,
        Word.part_of_speech,
        Word.meanings_ja,
        Word.example_en,
        Word.example_ja,
        Word.tts_text,
        Unit.is_free,
    ).where(Word.deleted_at.is_(None))
    words_by_industry: defaultdict[UUID, list[Any]] = defaultdict(list)
    for row in session.execute(statement.where(Word.industry_id == industry_id) if industry_id else statement):
        words_by_industry[row.industry_id].append(row)

    problems = []
    for words in words_by_industry.values():
        free_words = [word for word in words if word.is_free]
        paid_words = [word for word in words if not word.is_free]
        indexed_words = [*free_words, *paid_words]
        for index, problem in validate_word_list(free_words, paid_words):
            word = indexed_words[index]
            problems.append(ListedProblem(word.id, word.industry_id, word.headword, problem.code))
    return problems


def list_distractor_candidates(session: Session, industry_id: UUID) -> Sequence[Word]:
    return session.scalars(
        select(Word).where(Word.industry_id == industry_id, Word.deleted_at.is_(None)).order_by(Word.headword)
    ).all()


def list_distractor_headwords(session: Session, word: Word) -> list[str]:
    """Return the headwords of the distractors of `word` that are still live and in its industry."""
    distractors = load_items(session, Word, word.distractor_ids)
    return [
        distractor.headword
        for distractor_id in word.distractor_ids
        if (distractor := distractors.get(distractor_id))
        and distractor.deleted_at is None
        and distractor.industry_id == word.industry_id
    ]


def resolve_distractor_ids(
    session: Session, headwords: Sequence[str], *, word_id: UUID | None, unit_id: UUID, meanings: Sequence[str]
) -> list[UUID]:
    """Find the words named by `headwords` in the industry of `unit_id`, and check that they can share a question."""
    industry_id = session.get_one(Unit, unit_id).industry_id
    distractors: list[Word] = []
    for headword in headwords:
        candidate = session.scalar(
            select(Word).where(
                Word.industry_id == industry_id,
                func.lower(Word.headword) == headword.lower(),
                Word.deleted_at.is_(None),
            )
        )
        if candidate is None:
            raise RuleViolationError("distractors", "distractor_unknown", headword=headword)
        chosen_meanings = [meanings, *(distractor.meanings_ja for distractor in distractors)]
        is_usable = all(is_usable_distractor(chosen, candidate.meanings_ja) for chosen in chosen_meanings)
        if candidate.id == word_id or not is_usable:
            raise RuleViolationError("distractors", "distractor_overlaps", headword=headword)
        distractors.append(candidate)
    return [distractor.id for distractor in distractors]
