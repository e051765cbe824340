import type { Bookmark } from '@genba/api-types';
import { v5 as deriveUuid } from 'uuid';

import { formatTimestamp, getNextUpdatedAt } from './time';

/** Changing the namespace or the name format would give saved bookmarks a second id. */
const BOOKMARK_ID_NAMESPACE = '6f0b6c1e-5d0a-4c55-9f0e-2a7d3b8c9e41';

/** The server's limits, in characters. */
export const MAX_BOOKMARK_TEXT_LENGTH = 1000;
const MAX_SOURCE_TITLE_LENGTH = 200;

export type BookmarkDraft = Pick<
  Bookmark,
  'kind' | 'text' | 'meaning' | 'sourceType' | 'sourceId' | 'sourceTitle' | 'industryId'
>;

/** The same text and source give the same id on every device, so they are saved once. */
export function deriveBookmarkId({
  sourceType,
  sourceId,
  text,
}: Pick<Bookmark, 'sourceType' | 'sourceId' | 'text'>): string {
  return deriveUuid(`${sourceType}/${sourceId}/${text}`, BOOKMARK_ID_NAMESPACE);
}

export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Builds a live bookmark. Saving one again keeps the note and meaning of the `previous` row. */
export function buildBookmark(draft: BookmarkDraft, previous: Bookmark | undefined, now: number): Bookmark {
  const meaning = draft.meaning ?? previous?.meaning ?? null;
  return {
    ...draft,
    id: deriveBookmarkId(draft),
    text: truncateText(draft.text, MAX_BOOKMARK_TEXT_LENGTH),
    meaning: meaning && truncateText(meaning, MAX_BOOKMARK_TEXT_LENGTH),
    sourceTitle: truncateText(draft.sourceTitle, MAX_SOURCE_TITLE_LENGTH),
    note: previous?.note ?? null,
    createdAt: previous && !previous.deletedAt ? previous.createdAt : formatTimestamp(now),
    updatedAt: getNextUpdatedAt(previous?.updatedAt, now),
    deletedAt: null,
  };
}
