import { hotels } from '@genba/dev/fixtureApi/FixtureServer';

import { buildBookmark } from '../bookmarks';

export const NOW = Date.parse('2027-01-10T03:00:00.000Z');
export const draft = {
  kind: 'word',
  text: 'amenity',
  meaning: 'アメニティ',
  sourceType: 'article',
  sourceId: hotels.articles[0].id,
  sourceTitle: 'The First Five Minutes',
  industryId: hotels.industryId,
};
export const saved = buildBookmark(draft, undefined, NOW);
