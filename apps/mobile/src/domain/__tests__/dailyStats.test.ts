import { buildPeriodStats, listMemorisedTimestamps } from '../dailyStats';
import { createProgress } from '../phases';

const TODAY = '2027-01-10';

function buildEvent(localDate, fields = {}) {
  return { localDate, wordsStudied: 10, durationSec: 60, readingWords: null, readingSec: null, ...fields };
}

function buildDays(period, history) {
  const defaults = { events: [], memorisedTimestamps: [], today: TODAY, utcOffsetMinutes: 540 };
  return buildPeriodStats({ ...defaults, ...history }, period).days;
}

test('the week is the last 7 local days', () => {
  const days = buildDays('week', { events: [buildEvent('2027-01-03'), buildEvent('2027-01-04')] });
  expect([days[0].date, days.at(-1).date]).toEqual(['2027-01-04', TODAY]);
  expect(days.map((day) => day.wordsStudied)).toEqual([10, 0, 0, 0, 0, 0, 0]);
});

test('a day sums the words and the time of its events', () => {
  const days = buildDays('week', { events: [buildEvent(TODAY), buildEvent(TODAY, { wordsStudied: 5 })] });
  expect(days.at(-1)).toMatchObject({ wordsStudied: 15, studySec: 120 });
});

test('a reading that is too short is study time without a WPM', () => {
  const days = buildDays('week', { events: [buildEvent(TODAY, { durationSec: 9, readingWords: 90, readingSec: 9 })] });
  expect(days.at(-1)).toMatchObject({ studySec: 9, avgWpm: null });
});

test('an event keeps its day after a change of time zone', () => {
  const events = [buildEvent('2027-01-08', { startedAt: '2027-01-07T15:30:00.000Z' })];
  expect(buildDays('week', { events, utcOffsetMinutes: -600 })).toEqual(buildDays('week', { events }));
});

test('the cumulative period has every day since the first event', () => {
  const days = buildDays('cumulative', { events: [buildEvent(TODAY), buildEvent('2024-01-11')] });
  expect(days).toHaveLength(1096);
  expect(days[0]).toMatchObject({ date: '2024-01-11', wordsStudied: 10 });
});

test('the cumulative period includes a word that was memorised before the first event', () => {
  const days = buildDays('cumulative', { memorisedTimestamps: ['2026-11-30T15:00:00.000Z'] });
  expect(days[0]).toMatchObject({ date: '2026-12-01', memorisedCount: 1 });
});

test('a word counts on the local day on which it was memorised', () => {
  const memorisedTimestamps = ['2027-01-03T14:59:59.999Z', '2027-01-09T14:59:59.999Z', '2027-01-09T15:00:00.000Z'];
  expect(buildDays('week', { memorisedTimestamps }).map((day) => day.memorisedCount)).toEqual([0, 0, 0, 0, 0, 1, 1]);
});

test('a word that was memorised after today counts today', () => {
  expect(buildDays('week', { memorisedTimestamps: ['2028-01-01T00:00:00.000Z'] }).at(-1).memorisedCount).toBe(1);
});

test('memorised and spelled words count, and removed words do not', () => {
  const phasesById = { a: 'studying', b: 'memorised', c: 'spelled', removed: 'spelled' };
  const progressByWordId = Object.fromEntries(
    Object.entries(phasesById).map(([id, phase]) => [id, { ...createProgress(id), phase, memorisedAt: id }]),
  );
  expect(listMemorisedTimestamps([{ id: 'a' }, { id: 'b' }, { id: 'c' }], progressByWordId)).toEqual(['b', 'c']);
});
