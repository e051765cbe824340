import type { Bookmark } from '@genba/api-types';

import { buildSearchText, normalizeSearchText } from './search';

export const BOOKMARK_FILTERS = ['all', 'word', 'phrase'] as const;

export type BookmarkFilter = (typeof BOOKMARK_FILTERS)[number];

/** Keeps the bookmarks of one kind whose text, meaning, note or source title contains `query`. */
export function filterBookmarks(bookmarks: readonly Bookmark[], filter: BookmarkFilter, query: string): Bookmark[] {
  const normalizedQuery = normalizeSearchText(query);
  const containsQuery = ({ text, meaning, note, sourceTitle }: Bookmark) =>
    normalizedQuery === '' || buildSearchText([text, meaning ?? '', note ?? '', sourceTitle]).includes(normalizedQuery);
  return bookmarks.filter((bookmark) => (filter === 'all' || bookmark.kind === filter) && containsQuery(bookmark));
}
