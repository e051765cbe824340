import type { Article } from '@genba/api-types';
import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { type BookmarkDraft, deriveBookmarkId, MAX_BOOKMARK_TEXT_LENGTH, truncateText } from '../../domain/bookmarks';
import { collectSenses, type Lookup, type Senses, summarizeSenses } from '../../domain/lookups';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getErrorCode } from '../../services/api/apiError';
import { selectIsOnline } from '../../stores/deviceSlice';
import { selectRow, selectSettings } from '../../stores/learnerSelectors';
import { updateBookmark } from '../../stores/learnerThunks';
import { buildArticleBookmarkDraft } from './articleBookmarks';

export type DictionaryStatus = 'loading' | 'found' | 'notFound' | 'unreachable';

interface DictionaryResult {
  status: DictionaryStatus;
  /** Includes what the device knows, in every status. */
  senses: Senses;
  bookmarkDraft: BookmarkDraft;
  retryLookup: () => void;
}

export function useDictionary(lookup: Lookup, article: Article): DictionaryResult {
  const { api } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const premiumUntil = useAppSelector((state) => state.learner.premiumUntil);
  const selectedIndustryIds = useAppSelector((state) => selectSettings(state).selectedIndustryIds);
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['dictionary', article.id, lookup.query, premiumUntil],
    queryFn: () =>
      api.lookUpWord(lookup.query, { articleId: article.id }).catch((error: unknown) => {
        if (getErrorCode(error) === 'not_found') return { terms: [], entries: [] };
        throw error;
      }),
    enabled: isOnline,
    staleTime: millisecondsInHour,
    gcTime: millisecondsInHour,
  });

  const senses = collectSenses(lookup.term, data, [article.industryId, ...selectedIndustryIds]);
  const meaning = summarizeSenses(senses);
  const bookmarkDraft = buildArticleBookmarkDraft(article, { kind: 'word', text: lookup.text, meaning });
  useBookmarkMeaningBackfill(bookmarkDraft);

  function getStatus(): DictionaryStatus {
    if (data) return meaning === null ? 'notFound' : 'found';
    return !isOnline || (isError && !isFetching) ? 'unreachable' : 'loading';
  }

  return { status: getStatus(), senses, bookmarkDraft, retryLookup: () => void refetch() };
}

/** Adds the meaning to a bookmark that was saved before the dictionary answered. */
function useBookmarkMeaningBackfill(draft: BookmarkDraft): void {
  const dispatch = useAppDispatch();
  const bookmarkId = deriveBookmarkId(draft);
  const bookmark = useAppSelector((state) => selectRow(state, 'bookmarks', bookmarkId));
  const missingMeaning = bookmark?.deletedAt === null && bookmark.meaning === null ? draft.meaning : null;
  useEffect(() => {
    if (missingMeaning)
      dispatch(updateBookmark(bookmarkId, { meaning: truncateText(missingMeaning, MAX_BOOKMARK_TEXT_LENGTH) }));
  }, [bookmarkId, dispatch, missingMeaning]);
}
