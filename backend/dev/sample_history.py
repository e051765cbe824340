"""Sixty days of study for the premium test login, ending yesterday."""

import random
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from genba.clock import get_current_time
from genba.models import (
    Article,
    Bookmark,
    BookmarkKind,
    BookmarkSourceType,
    Dialogue,
    Industry,
    Phase,
    StudyEvent,
    StudyEventKind,
    Unit,
    User,
    Word,
    WordProgress,
)

INDUSTRY_SLUGS = ("hotels", "dining")
HISTORY_DAYS = 60
STREAK_DAYS = 12
STUDY_DAY_PROBABILITY = 0.8
BOOKMARK_COUNT = 6
RANDOM_SEED = 60


def add_sample_history(session: Session, user: User) -> None:
    industries = session.scalars(
        select(Industry).where(Industry.slug.in_(INDUSTRY_SLUGS), Industry.word_count > 0).order_by(Industry.sort_order)
    ).all()
    industry_ids = [industry.id for industry in industries]
    user.selected_industry_ids = industry_ids
    user.created_at = get_current_time() - timedelta(days=HISTORY_DAYS + 1)

    words = session.scalars(
        select(Word)
        .join(Unit, Unit.id == Word.unit_id)
        .where(Word.industry_id.in_(industry_ids), Word.deleted_at.is_(None))
        .order_by(Unit.sort_order, Word.sort_order, Word.industry_id)
    ).all()
    articles = session.scalars(
        select(Article).where(Article.industry_id.in_(industry_ids), Article.is_published).order_by(Article.id)
    ).all()
    dialogue_ids = session.scalars(
        select(Dialogue.id).where(Dialogue.industry_id.in_(industry_ids)).order_by(Dialogue.id)
    ).all()

    history = _HistoryBuilder(session, user)
    study_times = history.pick_study_times()
    history.add_word_study(study_times, words)
    history.add_readings(study_times, articles)
    history.add_dialogue_practice(study_times, dialogue_ids)
    history.add_bookmarks(study_times, words)


class _HistoryBuilder:
    def __init__(self, session: Session, user: User) -> None:
        self.session = session
        self.user = user
        self.random = random.Random(RANDOM_SEED)

    def pick_study_times(self) -> list[datetime]:
        timezone = ZoneInfo(self.user.timezone)
        today = get_current_time().astimezone(timezone).date()
        return [
            datetime.combine(today - timedelta(days=days_ago), time(7, self.random.randrange(10, 50)), timezone)
            for days_ago in range(HISTORY_DAYS, 0, -1)
            if days_ago <= STREAK_DAYS or self.random.random() < STUDY_DAY_PROBABILITY
        ]

    def add_word_study(self, study_times: Sequence[datetime], words: Sequence[Word]) -> None:
        unstudied_words = list(words)
        started_rows: list[WordProgress] = []
        for started_at in study_times:
            new_word_count = self.random.randint(3, 6)
            started_rows += [self._start_word(word) for word in unstudied_words[:new_word_count]]
            del unstudied_words[:new_word_count]

            studying_rows = [row for row in started_rows if row.phase is Phase.STUDYING]
            memorised_rows = [row for row in started_rows if row.phase is Phase.MEMORISED]
            answered_rows = studying_rows + memorised_rows[: self.random.randint(0, 4)]
            for row in answered_rows:
                self._advance_word(row, started_at)
            duration_sec = len(answered_rows) * self.random.randint(9, 14)
            self._add_event(StudyEventKind.QUIZ, started_at, duration_sec, words_studied=len(answered_rows))
        self.session.add_all(started_rows)

    def add_readings(self, study_times: Sequence[datetime], articles: Sequence[Article]) -> None:
        for day_index, started_at in enumerate(study_times):
            if articles and self.random.random() < 0.6:
                article = self.random.choice(articles)
                words_per_minute = 100 + day_index + self.random.randint(-8, 8)
                reading_sec = round(article.word_count * 60 / words_per_minute)
                event = self._add_event(StudyEventKind.READING, started_at + timedelta(hours=5), reading_sec)
                event.source_id, event.reading_words, event.reading_sec = article.id, article.word_count, reading_sec

    def add_dialogue_practice(self, study_times: Sequence[datetime], dialogue_ids: Sequence[UUID]) -> None:
        for started_at in study_times:
            if dialogue_ids and self.random.random() < 0.35:
                duration_sec = self.random.randint(90, 300)
                event = self._add_event(StudyEventKind.DIALOGUE, started_at + timedelta(hours=12), duration_sec)
                event.source_id = self.random.choice(dialogue_ids)

    def add_bookmarks(self, study_times: Sequence[datetime], words: Sequence[Word]) -> None:
        for created_at, word in zip(study_times[-BOOKMARK_COUNT:], words[7::23], strict=False):
            self.session.add(
                Bookmark(
                    user_id=self.user.id,
                    revision=self.user.revision,
                    id=uuid4(),
                    kind=BookmarkKind.WORD,
                    text=word.headword,
                    meaning=word.meanings_ja[0],
                    source_type=BookmarkSourceType.WORD,
                    source_id=word.id,
                    source_title=word.headword,
                    industry_id=word.industry_id,
                    created_at=created_at,
                    updated_at=created_at,
                )
            )

    def _start_word(self, word: Word) -> WordProgress:
        return WordProgress(
            user_id=self.user.id,
            revision=self.user.revision,
            word_id=word.id,
            phase=Phase.STUDYING,
            step1_streak=0,
            step2_correct=0,
            wrong_count=0,
        )

    def _advance_word(self, row: WordProgress, answered_at: datetime) -> None:
        """Move `row` to a state that a day's answers could produce. The app holds the real rules."""
        row.updated_at = answered_at
        if self.random.random() < 0.08:
            row.wrong_count += 1
        elif row.phase is Phase.MEMORISED:
            row.phase = Phase.SPELLED
        elif row.step1_streak < 3:
            row.step1_streak = min(3, row.step1_streak + self.random.randint(1, 3))
        else:
            row.step2_correct += 1
            row.last_step2_at = answered_at
            if row.step2_correct == 3:
                row.phase, row.memorised_at = Phase.MEMORISED, answered_at

    def _add_event(
        self, kind: StudyEventKind, started_at: datetime, duration_sec: int, words_studied: int = 0
    ) -> StudyEvent:
        event = StudyEvent(
            user_id=self.user.id,
            revision=self.user.revision,
            id=uuid4(),
            kind=kind,
            started_at=started_at,
            local_date=started_at.date(),
            duration_sec=duration_sec,
            words_studied=words_studied,
            updated_at=started_at + timedelta(seconds=duration_sec),
        )
        self.session.add(event)
        return event
