import type { Article } from '@genba/api-types';

import type { BookmarkDraft } from '../../domain/bookmarks';

export function buildArticleBookmarkDraft(
  { id: sourceId, title: sourceTitle, industryId }: Article,
  content: Pick<BookmarkDraft, 'kind' | 'text' | 'meaning'>,
): BookmarkDraft {
  return { ...content, sourceType: 'article', sourceId, sourceTitle, industryId };
}
