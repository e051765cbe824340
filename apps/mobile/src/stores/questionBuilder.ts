import { lruMemoize } from '@reduxjs/toolkit';

import { buildQuestion } from '../domain/questions';
import type { QuestionBuilder } from '../domain/studySession';
import { selectIndustryContent } from './catalogueSelectors';
import { selectNow } from './deviceSlice';
import { selectExcludedWordIds, selectWordProgress } from './learnerSelectors';
import type { RootState } from './rootReducer';

/** The next question is built twice: to render it ahead, then to show it. Both get the same shuffled choices. */
const buildQuestionOnce = lruMemoize(buildQuestion);

/** The builder reads each word again, because it can be edited, removed, locked or excluded mid-session. */
export function createQuestionBuilder(state: RootState): QuestionBuilder {
  return ({ id, industryId }) => {
    const industryWords = selectIndustryContent(state, industryId)?.words ?? [];
    const word = industryWords.find((candidate) => candidate.id === id);
    if (!word || word.isLocked || selectExcludedWordIds(state).has(id)) return null;
    return buildQuestionOnce(word, selectWordProgress(state, id), industryWords, selectNow(state), Math.random);
  };
}
