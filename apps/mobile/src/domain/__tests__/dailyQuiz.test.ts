import { isDailyQuizDue, pickDailyQuizWords } from '../dailyQuiz';
import { getLocalDate } from '../time';
import { buildProgressTable, buildWord, joinIds } from './studyFixtures';

const TIME = Date.parse('2027-01-09T15:30:00.000Z');
const TOKYO_DATE = getLocalDate(TIME, 9 * 60);
const HONOLULU_DATE = getLocalDate(TIME, -10 * 60);

const units = [
  { id: 'free', isFree: true },
  { id: 'paid', isFree: false },
];

function pickIds(freeHeadwords, paidHeadwords, fieldsByWordId) {
  const words = [
    ...[...paidHeadwords].map((headword) => buildWord(headword, { unitId: 'paid' })),
    ...[...freeHeadwords].map((headword) => buildWord(headword, { unitId: 'free' })),
  ];
  return joinIds(pickDailyQuizWords(words, units, buildProgressTable(fieldsByWordId)));
}

test('at 2027-01-09T15:30Z it is 10 January in Tokyo', () => {
  expect(TOKYO_DATE).toBe('2027-01-10');
});

test.each([
  [null, true],
  ['2027-01-09', true],
  ['2027-01-10', false],
  ['2027-01-11', false],
  ['2027-01-12', true],
])('at 0:30 on 10 January in Tokyo, lastDate=%s gives due=%s', (lastDate, expected) => {
  expect(isDailyQuizDue(lastDate, TOKYO_DATE)).toBe(expected);
});

test('done on 10 January in Tokyo, it does not repeat on 9 January in Honolulu', () => {
  expect(isDailyQuizDue(TOKYO_DATE, HONOLULU_DATE)).toBe(false);
});

test('studying words come first, and unstudied free words fill up to five', () => {
  expect(pickIds('ABCDEF', 'XY', { Y: { phase: 'studying' }, F: { phase: 'studying' } })).toBe('YFABC');
});

test('the least recently answered studying word is first', () => {
  const fieldsByWordId = {
    A: { phase: 'studying', updatedAt: '2027-01-09T00:00:00.000Z' },
    B: { phase: 'studying', updatedAt: '2027-01-08T00:00:00.000Z' },
  };
  expect(pickIds('AB', '', fieldsByWordId)).toBe('BA');
});

test('memorised and spelled words are left out, even if the quiz gets shorter', () => {
  expect(pickIds('ABC', '', { A: { phase: 'memorised' }, B: { phase: 'spelled' } })).toBe('C');
});
