import type { Bookmark, StudyEvent, UserSettingsPatch } from '@genba/api-types';

import { type BookmarkDraft, buildBookmark, deriveBookmarkId } from '../domain/bookmarks';
import { applyAnswer, createProgress, getPhase } from '../domain/phases';
import { formatTimestamp, getNextUpdatedAt } from '../domain/time';
import { selectAccount } from './accountSlice';
import { selectRow, selectSettings, selectWordProgress } from './learnerSelectors';
import { rowsWritten, settingsChanged } from './learnerSlice';
import type { AppThunk } from './store';
import { requestSync } from './syncThunks';

/** Answers and events sync when their screen closes. The other writes here sync at once. */
export function recordAnswer(wordId: string, isCorrect: boolean): AppThunk {
  return (dispatch, getState, { clock }) => {
    const progress = selectWordProgress(getState(), wordId) ?? createProgress(wordId);
    dispatch(rowsWritten({ progress: [applyAnswer(progress, isCorrect, clock.getTime())] }));
  };
}

export function saveStudyEvent(event: Omit<StudyEvent, 'updatedAt'>): AppThunk {
  return (dispatch, getState, { clock }) => {
    // A screen that sign-out unmounts saves its event one last time.
    if (!selectAccount(getState())) return;
    const updatedAt = getNextUpdatedAt(selectRow(getState(), 'events', event.id)?.updatedAt, clock.getTime());
    dispatch(rowsWritten({ events: [{ ...event, updatedAt }] }));
  };
}

/** "Add to my words". The row keeps the minimum `updatedAt`, so it never replaces real progress. */
export function startStudyingWord(wordId: string): AppThunk {
  return (dispatch, getState) => {
    if (getPhase(selectWordProgress(getState(), wordId)) !== 'unstudied') return;
    dispatch(rowsWritten({ progress: [{ ...createProgress(wordId), phase: 'studying' }] }));
    void dispatch(requestSync());
  };
}

/** `patch` holds only the fields that changed. */
export function updateSettings(patch: UserSettingsPatch): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged(patch));
    void dispatch(requestSync());
  };
}

export function setWordsExcluded(wordIds: readonly string[], isExcluded: boolean): AppThunk {
  return (dispatch, getState) => {
    const changedIds = new Set(wordIds);
    const otherIds = selectSettings(getState()).excludedWordIds.filter((id) => !changedIds.has(id));
    dispatch(updateSettings({ excludedWordIds: isExcluded ? [...otherIds, ...changedIds] : otherIds }));
  };
}

/** Returns the bookmark's id. */
export function saveBookmark(draft: BookmarkDraft): AppThunk<string> {
  return (dispatch, getState, { clock }) => {
    const bookmark = buildBookmark(draft, selectRow(getState(), 'bookmarks', deriveBookmarkId(draft)), clock.getTime());
    dispatch(rowsWritten({ bookmarks: [bookmark] }));
    void dispatch(requestSync());
    return bookmark.id;
  };
}

/** Edits the note or the meaning. `deletedAt: null` undoes a deletion. */
export function updateBookmark(
  bookmarkId: string,
  changes: Partial<Pick<Bookmark, 'note' | 'meaning' | 'deletedAt'>>,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const bookmark = selectRow(getState(), 'bookmarks', bookmarkId);
    if (!bookmark) return;
    dispatch(
      rowsWritten({
        bookmarks: [{ ...bookmark, ...changes, updatedAt: getNextUpdatedAt(bookmark.updatedAt, clock.getTime()) }],
      }),
    );
    void dispatch(requestSync());
  };
}

export function deleteBookmark(bookmarkId: string): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(updateBookmark(bookmarkId, { deletedAt: formatTimestamp(clock.getTime()) }));
}
