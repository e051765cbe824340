import { hotels } from '@genba/dev/fixtureApi/FixtureServer';

import { listPrefetchUrls } from '../audioPrefetch';
import { createProgress } from '../phases';

const listUnitWords = (unitIndex) => hotels.words.filter((word) => word.unitId === hotels.units[unitIndex].id);
const startWords = (words) =>
  Object.fromEntries(words.map(({ id }) => [id, { ...createProgress(id), phase: 'studying' }]));

test('a started word comes first', () => {
  const word = hotels.words.at(-1);
  expect(listPrefetchUrls([hotels], hotels.words, startWords([word]))[0]).toBe(word.audioUrl);
});

test('of the unstudied words, only the next unit is included', () => {
  const urls = listPrefetchUrls([hotels], hotels.words, startWords(listUnitWords(0)));
  expect(urls).toContain(listUnitWords(1)[0].audioUrl);
  expect(urls).not.toContain(listUnitWords(2)[0].audioUrl);
});

test('dialogue lines are included', () => {
  expect(listPrefetchUrls([hotels], [], {})).toContain(hotels.dialogues[0].lines[0].audioUrl);
});
