import type { Bookmark } from '@genba/api-types';

import type { ContentItems } from './content';

export type SourceStatus = 'available' | 'locked' | 'removed' | 'notDownloaded';

/** `content` is that of the bookmark's industry, or undefined before its download. */
export function getSourceStatus(bookmark: Bookmark, content: ContentItems | undefined): SourceStatus {
  if (bookmark.industryId === null) return 'removed';
  if (!content) return 'notDownloaded';
  const itemsByType = { article: content.articles, dialogue: content.dialogues, word: content.words };
  const source = itemsByType[bookmark.sourceType].find(({ id }) => id === bookmark.sourceId);
  if (!source) return 'removed';
  return 'isLocked' in source && source.isLocked ? 'locked' : 'available';
}
