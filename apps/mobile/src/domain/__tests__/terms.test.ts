import { buildTermIndex, findTerms } from '../terms';
import { splitTokens } from '../tokenizer';

const termIndex = buildTermIndex([
  { id: 'bill', forms: ['bill', 'bills'] },
  { id: 'bill of lading', forms: ['bill of lading', 'bills of lading'] },
  { id: 'room rate', forms: ['room rate'] },
  { id: 'bill of another industry', forms: ['bill'] },
]);

test.each([
  ['an inflected term', 'Two Bills arrived.', [['bill', 1, 1]]],
  ['the longest term', 'Send the bills of lading.', [['bill of lading', 2, 4]]],
  ['a shorter term when the longer one is incomplete', 'A bill of', [['bill', 1, 1]]],
  ['a possessive term', 'The bill’s total', [['bill', 1, 1]]],
  ['the earlier of two words with one form', 'bill', [['bill', 0, 0]]],
  ['no term across a comma', 'After leaving the room, rate us.', []],
  ['no term inside a word', 'A billion', []],
])('finds %s', (_name, text, expectedMatches) => {
  const matches = findTerms(splitTokens(text), termIndex);
  expect(matches.map(({ word, firstIndex, lastIndex }) => [word.id, firstIndex, lastIndex])).toEqual(expectedMatches);
});
