import fc from 'fast-check';

import sharedCases from '../../../../../test-cases/distractors.json';
import { buildChoices, hasEnoughDistractors, isUsableDistractor } from '../distractors';
import { buildWord, createRandomSource } from './studyFixtures';

const buildWords = (headwords, fields = {}) => [...headwords].map((headword) => buildWord(headword, fields));

function buildSortedChoices(word, otherWords, seed = 1) {
  return buildChoices(word, [word, ...otherWords], createRandomSource(seed))?.sort();
}

test.each(sharedCases.cases)('overlap rule: $name', ({ wordMeanings, candidateMeanings, isUsable }) => {
  expect(isUsableDistractor(wordMeanings, candidateMeanings)).toBe(isUsable);
});

test('distractorIds come first', () => {
  const word = buildWord('A', { distractorIds: ['X', 'Y', 'Z'] });
  const otherWords = [...buildWords('BCDEFG'), ...buildWords('XYZ', { partOfSpeech: 'verb' })];
  expect(buildSortedChoices(word, otherWords)).toEqual(['[A]', '[X]', '[Y]', '[Z]']);
});

test('the same part of speech is preferred', () => {
  const otherWords = [...buildWords('BCDEFG', { partOfSpeech: 'verb' }), ...buildWords('XYZ')];
  expect(buildSortedChoices(buildWord('A'), otherWords)).toEqual(['[A]', '[X]', '[Y]', '[Z]']);
});

describe('invoice and bill never meet, even as listed distractors', () => {
  const invoice = buildWord('invoice', { meaningsJa: ['請求書'], distractorIds: ['bill'] });
  const bill = buildWord('bill', { meaningsJa: ['勘定', '請求書'], distractorIds: ['invoice'] });

  test('bill is not a choice for invoice', () => {
    expect(buildSortedChoices(invoice, [bill, ...buildWords('XYZ')])).not.toContain('勘定');
  });

  test('invoice is not a choice for bill', () => {
    expect(buildSortedChoices(bill, [invoice, ...buildWords('XYZ')])).not.toContain('請求書');
  });
});

test('a locked word does not count as a distractor', () => {
  const otherWords = [...buildWords('XY'), buildWord('Z', { isLocked: true, meaningsJa: [] })];
  expect(hasEnoughDistractors(buildWord('A'), otherWords)).toBe(false);
});

test('the correct meaning appears at every index', () => {
  const words = buildWords('ABCD');
  const random = createRandomSource(1);
  const indexes = Array.from({ length: 40 }, () => buildChoices(words[0], words, random).indexOf('[A]'));
  expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});

test('a word with enough distractors gets four choices, of which none contains another', () => {
  const meaningsArbitrary = fc.array(fc.stringMatching(/^[a-f]{1,3}$/), { minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(fc.array(meaningsArbitrary, { minLength: 8 }), fc.nat(), (meaningLists, seed) => {
      const words = meaningLists.map((meaningsJa, index) => buildWord(String(index), { meaningsJa }));
      fc.pre(hasEnoughDistractors(words[0], words));
      const choices = buildChoices(words[0], words, createRandomSource(seed));
      expect(choices.map((choice) => choices.filter((other) => other.includes(choice)).length)).toEqual([1, 1, 1, 1]);
    }),
  );
});
