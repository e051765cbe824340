import type { Article } from '@genba/api-types';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getPhase } from '../../domain/phases';
import { getLastWpmByArticleId, listArticleWordIds } from '../../domain/readingList';
import { getAverageWpm } from '../../domain/readingSpeed';
import { buildTermIndex } from '../../domain/terms';
import { selectIndustryContent, selectSelectedWords, selectStudyWords } from '../../stores/catalogueSelectors';
import { selectProgressByWordId, selectStudyEvents } from '../../stores/learnerSelectors';
import type { RootState } from '../../stores/rootReducer';

export const selectLastWpms = createSelector([selectStudyEvents], getLastWpmByArticleId);

export const selectAverageWpm = createSelector([selectStudyEvents], getAverageWpm);

/** The terms of an article's industry, then those of the learner's industries. */
export const selectTermIndex = createSelector(
  [(state: RootState, industryId: string) => selectIndustryContent(state, industryId)?.words, selectSelectedWords],
  (industryWords = [], selectedWords) => buildTermIndex([...new Set([...industryWords, ...selectedWords])]),
);

const selectStudyingWordIds = createSelector(
  [selectStudyWords, selectProgressByWordId],
  (words, progressByWordId): ReadonlySet<string> =>
    new Set(words.filter(({ id }) => getPhase(progressByWordId[id]) === 'studying').map(({ id }) => id)),
);

const listArticleWordIdsOnce = weakMapMemoize(listArticleWordIds);

/** How many distinct words in the studying phase `article` contains. */
export function selectStudyingWordCount(state: RootState, article: Article): number {
  const studyingIds = selectStudyingWordIds(state);
  if (studyingIds.size === 0) return 0;
  const wordIds = listArticleWordIdsOnce(article, selectTermIndex(state, article.industryId));
  return wordIds.filter((id) => studyingIds.has(id)).length;
}
