import { filterBookmarks } from '../bookmarkFilter';
import { saved } from './bookmarkFixtures';

const phrase = {
  ...saved,
  kind: 'phrase',
  text: 'gone for good',
  meaning: null,
  note: 'Meeting',
  sourceTitle: 'Rates',
};

test.each([
  ['all', '', [saved, phrase]],
  ['word', '', [saved]],
  ['phrase', '', [phrase]],
  ['all', ' GONE ', [phrase]],
  ['all', 'あめにてぃ', [saved]],
  ['all', 'meeting', [phrase]],
  ['all', 'five minutes', [saved]],
  ['word', 'gone', []],
])('the filter %s with the query %j keeps the matching bookmarks', (filter, query, expected) => {
  expect(filterBookmarks([saved, phrase], filter, query)).toEqual(expected);
});
