import type { Industry, Word } from '@genba/api-types';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { type IndustryContent, lockPaidContent } from '../domain/content';
import type { IndustryGroup } from '../domain/industrySearch';
import { getPhase, isDue } from '../domain/phases';
import { selectNow } from './deviceSlice';
import { selectExcludedWordIds, selectIsPremium, selectProgressByWordId, selectSettings } from './learnerSelectors';
import type { RootState } from './rootReducer';

/** The selectable industries under their groups, in display order. An industry without a group is its own. */
export const selectIndustryGroups = createSelector(
  [(state: RootState) => state.catalogue.industries],
  (rows): IndustryGroup[] => {
    const sortedRows = [...rows].sort((left, right) => left.sortOrder - right.sortOrder);
    return sortedRows
      .filter((row) => row.parentId === null)
      .map((group) => {
        const children = sortedRows.filter((row) => row.parentId === group.id);
        const candidates = children.length > 0 ? children : [group];
        return {
          group,
          industries: candidates.filter((row) => row.wordCount + row.dialogueCount + row.articleCount > 0),
        };
      })
      .filter(({ industries }) => industries.length > 0);
  },
);

/** The selectable industries, in display order. */
export const selectIndustries = createSelector([selectIndustryGroups], (groups) =>
  groups.flatMap(({ industries }) => industries),
);

export function selectIndustry(state: RootState, industryId: string): Industry | undefined {
  return state.catalogue.industries.find((industry) => industry.id === industryId);
}

/** The learner's industries that still exist, in the order in which they were chosen. */
export const selectSelectedIndustries = createSelector(
  [selectIndustries, (state: RootState) => selectSettings(state).selectedIndustryIds],
  (industries, selectedIds) => selectedIds.flatMap((id) => industries.filter((industry) => industry.id === id)),
);

const lockPaidContentOnce = weakMapMemoize(lockPaidContent);

/** An industry's content, or undefined before its download. Screens decide access by `isLocked` alone. */
export function selectIndustryContent(state: RootState, industryId: string): IndustryContent | undefined {
  const content = state.catalogue.contentByIndustryId[industryId];
  return content?.isPremium && !selectIsPremium(state) ? lockPaidContentOnce(content) : content;
}

const listContents = lruMemoize((...contents: (IndustryContent | undefined)[]) =>
  contents.filter((content) => content !== undefined),
);

/** The downloaded content of the learner's industries. */
export function selectSelectedContents(state: RootState): IndustryContent[] {
  return listContents(...selectSelectedIndustries(state).map(({ id }) => selectIndustryContent(state, id)));
}

/** Every word of the learner's industries, locked and excluded ones too, in list order. */
export const selectSelectedWords = createSelector([selectSelectedContents], (contents) =>
  contents.flatMap(({ words }) => words),
);

/** The words that questions can be asked about: accessible and not marked as already known. */
export const selectStudyWords = createSelector(
  [selectSelectedWords, selectExcludedWordIds],
  (words, excludedIds): Word[] => words.filter((word) => !word.isLocked && !excludedIds.has(word.id)),
);

/** Studying and memorised words, including those that wait for their next Step 2 question. */
export const selectStartedWords = createSelector(
  [selectStudyWords, selectProgressByWordId],
  (words, progressByWordId) =>
    words.filter((word) => {
      const phase = getPhase(progressByWordId[word.id]);
      return phase === 'studying' || phase === 'memorised';
    }),
);

/** Started words that can be answered now. */
export const selectReviewWords = createSelector(
  [selectStartedWords, selectProgressByWordId, selectNow],
  (words, progressByWordId, now) => words.filter((word) => isDue(progressByWordId[word.id], now)),
);

/** Where a word is listed, such as `ホテル · 客室`. Unit titles exist in Japanese only. */
export function selectWordSourceTitle(state: RootState, word: Word): string {
  const unit = selectIndustryContent(state, word.industryId)?.units.find(({ id }) => id === word.unitId);
  return [selectIndustry(state, word.industryId)?.nameJa, unit?.title].filter(Boolean).join(' · ');
}
