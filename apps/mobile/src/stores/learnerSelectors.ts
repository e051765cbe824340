import type { UserSettings, WordProgress } from '@genba/api-types';
import { createSelector } from '@reduxjs/toolkit';

import { countQueuedChanges } from '../domain/learnerData';
import { type Collection, mergeRow, mergeRows, type RowsById, type RowTypes } from '../domain/learnerRows';
import type { ProgressByWordId } from '../domain/phases';
import { compareTimestamps } from '../domain/time';
import type { RootState } from './rootReducer';

/** Returns one row as the learner sees it, in constant time. */
export function selectRow<Name extends Collection>(
  { learner }: RootState,
  name: Name,
  id: string,
): RowTypes[Name] | undefined {
  return mergeRow<Name>(name, learner.synced[name][id], learner.queued[name][id]);
}

export function selectWordProgress(state: RootState, wordId: string): WordProgress | undefined {
  return selectRow(state, 'progress', wordId);
}

function createTableSelector<Name extends Collection>(name: Name): (state: RootState) => RowsById<RowTypes[Name]> {
  return createSelector(
    [
      (state: RootState): RowsById<RowTypes[Name]> => state.learner.synced[name],
      (state: RootState): RowsById<RowTypes[Name]> => state.learner.queued[name],
    ],
    (synced, queued) => mergeRows(name, synced, Object.values(queued)),
  );
}

/** The table selectors take linear time after each write: screens read them with `useFocusedSelector`. */
export const selectProgressByWordId: (state: RootState) => ProgressByWordId = createTableSelector('progress');

export const selectStudyEvents = createSelector([createTableSelector('events')], (events) => Object.values(events));

/** Bookmarks that are not deleted, newest first. */
export const selectBookmarks = createSelector([createTableSelector('bookmarks')], (bookmarks) =>
  Object.values(bookmarks)
    .filter((bookmark) => !bookmark.deletedAt)
    .sort((left, right) => compareTimestamps(right.createdAt, left.createdAt)),
);

export function selectIsBookmarked(state: RootState, bookmarkId: string): boolean {
  return selectRow(state, 'bookmarks', bookmarkId)?.deletedAt === null;
}

export const selectSettings = createSelector(
  [(state: RootState) => state.learner.syncedSettings, (state: RootState) => state.learner.queuedSettings],
  (synced, queued): UserSettings => ({ ...synced, ...queued }),
);

export const selectExcludedWordIds = createSelector(
  [(state: RootState) => selectSettings(state).excludedWordIds],
  (wordIds): ReadonlySet<string> => new Set(wordIds),
);

export function selectIsPremium({ learner, device }: RootState): boolean {
  return learner.premiumUntil !== null && Date.parse(learner.premiumUntil) > device.now;
}

export function selectQueuedChangeCount(state: RootState): number {
  return countQueuedChanges(state.learner);
}
