import { hotels } from '@genba/dev/fixtureApi/FixtureServer';
import fc from 'fast-check';

import { buildBookmark, deriveBookmarkId, MAX_BOOKMARK_TEXT_LENGTH } from '../bookmarks';
import { draft, NOW, saved } from './bookmarkFixtures';

describe('deriveBookmarkId', () => {
  test('gives two texts of a source the same id only when they are equal', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 2 }), fc.string({ maxLength: 2 }), (left, right) => {
        const isSameId = deriveBookmarkId({ ...draft, text: left }) === deriveBookmarkId({ ...draft, text: right });
        expect(isSameId).toBe(left === right);
      }),
    );
  });

  test('gives the same text another id in another source', () => {
    expect(deriveBookmarkId({ ...draft, sourceId: hotels.articles[1].id })).not.toBe(saved.id);
  });
});

describe('buildBookmark', () => {
  test('keeps the id, note, meaning and creation time when the text is saved again', () => {
    const bookmark = buildBookmark({ ...draft, meaning: null }, { ...saved, note: 'Ask Mori' }, NOW + 1000);
    expect(bookmark).toEqual({ ...saved, note: 'Ask Mori', updatedAt: '2027-01-10T03:00:01.000Z' });
  });

  test('restores a deleted bookmark as the newest one', () => {
    const bookmark = buildBookmark(draft, { ...saved, deletedAt: saved.createdAt }, NOW + 1000);
    expect(bookmark).toMatchObject({ deletedAt: null, createdAt: '2027-01-10T03:00:01.000Z' });
  });

  test('supersedes a previous row that is dated in the future', () => {
    const bookmark = buildBookmark(draft, { ...saved, updatedAt: '2028-01-01T00:00:00.000Z' }, NOW);
    expect(bookmark.updatedAt).toBe('2028-01-01T00:00:00.001Z');
  });

  test('truncates the text to the limit of the server without splitting a surrogate pair', () => {
    const bookmark = buildBookmark({ ...draft, text: '𠮷'.repeat(MAX_BOOKMARK_TEXT_LENGTH + 1) }, undefined, NOW);
    expect(bookmark.text).toBe('𠮷'.repeat(MAX_BOOKMARK_TEXT_LENGTH));
  });
});
