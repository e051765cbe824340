import { useMemo } from 'react';

import { type BookmarkDraft, deriveBookmarkId } from '../domain/bookmarks';
import { selectIsBookmarked } from '../stores/learnerSelectors';
import { deleteBookmark, saveBookmark } from '../stores/learnerThunks';
import { useAppDispatch, useAppSelector } from './useStore';

export function useBookmark(draft: BookmarkDraft): { isBookmarked: boolean; toggleBookmark: () => void } {
  const dispatch = useAppDispatch();
  const { sourceType, sourceId, text } = draft;
  const bookmarkId = useMemo(() => deriveBookmarkId({ sourceType, sourceId, text }), [sourceType, sourceId, text]);
  const isBookmarked = useAppSelector((state) => selectIsBookmarked(state, bookmarkId));
  return {
    isBookmarked,
    toggleBookmark: () => (isBookmarked ? dispatch(deleteBookmark(bookmarkId)) : dispatch(saveBookmark(draft))),
  };
}
