import { hotels } from '@genba/dev/fixtureApi/FixtureServer';

import { createProgress } from '../phases';

/** The word's id is its headword. */
export function buildWord(headword, fields = {}) {
  return { ...hotels.words[0], id: headword, headword, meaningsJa: [`[${headword}]`], unitId: 'unit', ...fields };
}

export function buildProgressTable(fieldsByWordId) {
  return Object.fromEntries(
    Object.entries(fieldsByWordId).map(([wordId, fields]) => [wordId, { ...createProgress(wordId), ...fields }]),
  );
}

export function joinIds(words) {
  return words.map((word) => word.id).join('');
}

/** A linear congruential generator. */
export function createRandomSource(seed) {
  let state = seed;
  return () => {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32;
  };
}
