import { hotels } from '@genba/dev/fixtureApi/FixtureServer';

import { getSourceStatus } from '../bookmarkSources';
import { lockPaidContent } from '../content';
import { saved } from './bookmarkFixtures';

const freeContent = lockPaidContent(hotels);

test.each([
  ['an article', 'available', {}],
  ['a free dialogue', 'available', { sourceType: 'dialogue', sourceId: hotels.dialogues[0].id }],
  ['a paid dialogue', 'locked', { sourceType: 'dialogue', sourceId: hotels.dialogues[1].id }],
  ['a paid word', 'locked', { sourceType: 'word', sourceId: hotels.words.at(-1).id }],
  ['an unknown id', 'removed', { sourceId: 'unknown' }],
  ['a source without an industry', 'removed', { industryId: null }],
])('%s is %s', (_name, expected, fields) => {
  expect(getSourceStatus({ ...saved, ...fields }, freeContent)).toBe(expected);
});

test('a source whose industry is not on the device is notDownloaded', () => {
  expect(getSourceStatus(saved, undefined)).toBe('notDownloaded');
});
