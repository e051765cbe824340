import { filterRange, orderWords, toggleUnit } from '../studyRange';
import { DEFAULT_STUDY_SETUP } from '../studySetup';
import { buildProgressTable, buildWord, createRandomSource, joinIds } from './studyFixtures';

const words = [...'ABCDEF'].map((headword) => buildWord(headword, { unitId: headword < 'D' ? 'first' : 'second' }));
const progressByWordId = buildProgressTable({
  A: { phase: 'spelled', updatedAt: '2027-01-09T00:00:00.000Z' },
  B: { phase: 'spelled', updatedAt: '2027-01-08T00:00:00.000Z', wrongCount: 1 },
  D: { phase: 'studying' },
  F: { phase: 'memorised', wrongCount: 4 },
});

const joinOrderedIds = (order, random = createRandomSource(1)) =>
  joinIds(orderWords(words, order, progressByWordId, random));

test('the default range has every unit and no spelled word', () => {
  expect(joinIds(filterRange(words, DEFAULT_STUDY_SETUP, progressByWordId))).toBe('CDEF');
});

test('a range keeps only its units and phases', () => {
  expect(joinIds(filterRange(words, { unitIds: ['second'], phases: ['unstudied'] }, progressByWordId))).toBe('E');
});

test('list order puts spelled words last, least recently answered first', () => {
  expect(joinOrderedIds('list')).toBe('CDEFBA');
});

test('random order shuffles started words, then new words, and puts spelled words last', () => {
  const random = createRandomSource(1);
  const orders = Array.from({ length: 40 }, () => joinOrderedIds('random', random));
  expect(new Set(orders)).toEqual(new Set(['DFCEBA', 'DFECBA', 'FDCEBA', 'FDECBA']));
});

test('weakest first sorts by wrongCount, then in list order', () => {
  expect(joinOrderedIds('weakest')).toBe('FBACDE');
});

test('deselecting one of all units leaves the others', () => {
  expect(toggleUnit(null, 'first', ['first', 'second'])).toEqual(['second']);
});

test('selecting the last unit selects future units too', () => {
  expect(toggleUnit(['second'], 'first', ['first', 'second'])).toBeNull();
});
