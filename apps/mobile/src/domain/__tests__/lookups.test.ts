import { buildLookup, collectSenses, summarizeSenses } from '../lookups';
import { buildTermIndex } from '../terms';
import { splitTokens } from '../tokenizer';

const termIndex = buildTermIndex([
  { headword: 'bill of lading', forms: ['bill of lading', 'bills of lading'] },
  { headword: 'leave', forms: ['leave', 'left'] },
]);

test.each([
  ['Send the bills of lading.', 4, 'bill of lading', 'bill of lading'],
  ['She left.', 1, 'left', 'leave'],
  ['‘It’s know-how’', 0, "it's", 'it’s'],
  ['‘It’s know-how’', 1, 'know-how', 'know-how'],
  ['We flew to Fukuoka.', 3, 'fukuoka', 'Fukuoka'],
  ['KPIs matter.', 0, 'kpis', 'KPIs'],
  ['I agree.', 0, 'i', 'I'],
])('in %p, token %d is queried as %p and titled %p', (paragraph, index, query, text) => {
  expect(buildLookup(splitTokens(paragraph), index, termIndex)).toMatchObject({ query, text });
});

describe('senses', () => {
  const insuranceTerm = { wordId: 'premium', industryId: 'insurance', meaningsJa: ['保険料'] };
  const entry = { headword: 'premium', definitions: ['割増金', '賞金', '高級な'] };
  const response = { terms: [insuranceTerm], entries: [entry] };

  test("the industry's sense leads", () => {
    expect(summarizeSenses(collectSenses(null, response, ['insurance']))).toBe('保険料');
  });

  test('general senses precede those of an unrelated industry', () => {
    expect(summarizeSenses(collectSenses(null, response, ['hotels']))).toBe('割増金、賞金');
  });

  test("the dictionary's copy of a locked term replaces the device's", () => {
    const lockedWord = { id: 'premium', industryId: 'insurance', meaningsJa: [] };
    expect(collectSenses(lockedWord, response, ['insurance']).industryTerms).toEqual([insuranceTerm]);
  });
});
