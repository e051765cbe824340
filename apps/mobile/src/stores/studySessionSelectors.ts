import type { Word } from '@genba/api-types';
import { createSelector } from '@reduxjs/toolkit';

import { isDailyQuizDue, pickDailyQuizWords } from '../domain/dailyQuiz';
import { getNextDueTime, isDue } from '../domain/phases';
import { canBuildQuestion } from '../domain/questions';
import type { RandomSource } from '../domain/random';
import { filterRange, orderWords, sortLeastRecentlyAnswered } from '../domain/studyRange';
import type { QuestionSource } from '../domain/studySession';
import { DEFAULT_STUDY_SETUP, type StudySetup } from '../domain/studySetup';
import {
  selectIndustryContent,
  selectReviewWords,
  selectSelectedContents,
  selectSelectedIndustries,
  selectStudyWords,
} from './catalogueSelectors';
import { selectNow, selectToday } from './deviceSlice';
import { selectExcludedWordIds, selectProgressByWordId, selectSettings } from './learnerSelectors';
import type { RootState } from './rootReducer';

const REVIEW_SESSION_SIZE = 20;
const SPELLED_REVIEW_SETUP: StudySetup = { ...DEFAULT_STUDY_SETUP, phases: ['spelled'] };

export interface StudyRange {
  /** In list order. */
  dueWords: Word[];
  /** The number of words that wait for their next Step 2 question. */
  waitingCount: number;
  nextDueTime: number | null;
}

export function selectStudySetup(state: RootState, industryId: string): StudySetup {
  return state.preferences.studySetupsByIndustryId[industryId] ?? DEFAULT_STUDY_SETUP;
}

export function selectIsListeningOff(state: RootState): boolean {
  return state.preferences.listeningOffDate === selectToday(state);
}

export function selectIsDailyQuizDue(state: RootState): boolean {
  return isDailyQuizDue(selectSettings(state).dailyQuizLastDate, selectToday(state));
}

/** The learner's industries whose content is not on the device. */
export const selectMissingIndustryIds = createSelector(
  [selectSelectedIndustries, (state: RootState) => state.catalogue.contentByIndustryId],
  (industries, contentByIndustryId) => industries.map(({ id }) => id).filter((id) => !contentByIndustryId[id]),
);

export const selectStudyRange = createSelector(
  [
    selectIndustryContent,
    (_state: RootState, _industryId: string, setup: StudySetup) => setup,
    selectExcludedWordIds,
    selectProgressByWordId,
    selectNow,
  ],
  (content, setup, excludedIds, progressByWordId, now): StudyRange => {
    const industryWords = content?.words ?? [];
    const words = filterRange(industryWords, setup, progressByWordId).filter(
      (word) =>
        !word.isLocked && !excludedIds.has(word.id) && canBuildQuestion(word, progressByWordId[word.id], industryWords),
    );
    const dueWords = words.filter((word) => isDue(progressByWordId[word.id], now));
    return {
      dueWords,
      waitingCount: words.length - dueWords.length,
      nextDueTime: getNextDueTime(words, progressByWordId, now),
    };
  },
);

/** Keeps the `words`, which may be of several industries, that can be asked now. */
function selectAskableWords(state: RootState, words: readonly Word[]): Word[] {
  const progressByWordId = selectProgressByWordId(state);
  const now = selectNow(state);
  return words.filter((word) => {
    const progress = progressByWordId[word.id];
    const industryWords = selectIndustryContent(state, word.industryId)?.words ?? [];
    return isDue(progress, now) && canBuildQuestion(word, progress, industryWords);
  });
}

/** The words of a new session, in order. It is not memoised, so call it once per session. */
export function selectSessionWords(state: RootState, source: QuestionSource, random: RandomSource): Word[] {
  const progressByWordId = selectProgressByWordId(state);
  switch (source.kind) {
    case 'setup':
    case 'spelledReview': {
      const setup = source.kind === 'setup' ? selectStudySetup(state, source.industryId) : SPELLED_REVIEW_SETUP;
      const { dueWords } = selectStudyRange(state, source.industryId, setup);
      return orderWords(dueWords, setup.order, progressByWordId, random).slice(0, setup.size);
    }
    case 'review': {
      const words = selectAskableWords(state, selectReviewWords(state));
      return sortLeastRecentlyAnswered(words, progressByWordId).slice(0, REVIEW_SESSION_SIZE);
    }
    case 'dailyQuiz': {
      const units = selectSelectedContents(state).flatMap((content) => content.units);
      return pickDailyQuizWords(selectAskableWords(state, selectStudyWords(state)), units, progressByWordId);
    }
  }
}

/** Whether a session from `source` would have a question. It takes linear time on every call. */
export function selectHasQuestions(state: RootState, source: QuestionSource): boolean {
  return selectSessionWords(state, source, () => 0).length > 0;
}
