import { findParagraphIndex, findText, MAX_PARAGRAPH_TOKEN_COUNT, splitParagraphs } from '../paragraphs';
import { buildTermIndex } from '../terms';
import { countTokens } from '../tokenizer';

const { paragraphs, tokenCount } = splitParagraphs(
  'We ship daily.\r\n\r\n* * *\n\nCheck the bills of lading, please.\n',
);
const termIndex = buildTermIndex([{ forms: ['bill of lading', 'bills of lading'] }]);

test('paragraphs number their tokens consecutively', () => {
  expect(paragraphs).toEqual([
    { text: 'We ship daily.', firstTokenIndex: 0 },
    { text: '* * *', firstTokenIndex: 3 },
    { text: 'Check the bills of lading, please.', firstTokenIndex: 3 },
  ]);
  expect(tokenCount).toBe(9);
});

test('a token index maps to its paragraph', () => {
  expect([0, 2, 3, 8].map((index) => findParagraphIndex(paragraphs, index))).toEqual([0, 0, 2, 2]);
});

test.each([
  ['sentences', 'Rooms sell out in May. '.repeat(1000).trim()],
  ['no punctuation', 'room '.repeat(5000).trim()],
])('a 5,000-word paragraph with %s is divided without losing text', (_name, body) => {
  const texts = splitParagraphs(body).paragraphs.map(({ text }) => text);
  expect(Math.max(...texts.map(countTokens))).toBeLessThanOrEqual(MAX_PARAGRAPH_TOKEN_COUNT);
  expect(texts.join(' ')).toBe(body);
});

test.each([
  ['a word in another case', 'check', { paragraphIndex: 2, firstIndex: 0, lastIndex: 0 }],
  ['a phrase across punctuation', 'lading, please', { paragraphIndex: 2, firstIndex: 4, lastIndex: 5 }],
  ['a term by its headword', 'bill of lading', { paragraphIndex: 2, firstIndex: 2, lastIndex: 4 }],
])('finds %s', (_name, text, expectedSelection) => {
  expect(findText(paragraphs, text, termIndex)).toMatchObject(expectedSelection);
});

test.each(['hip', 'ship weekly', '...'])('does not find %p', (text) => {
  expect(findText(paragraphs, text, termIndex)).toBeNull();
});
