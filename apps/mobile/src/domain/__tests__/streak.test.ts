import { countStreakDays } from '../streak';

function countStreak(localDates, today) {
  return countStreakDays(
    localDates.map((localDate) => ({ localDate })),
    today,
  );
}

test('consecutive days count across a year boundary', () => {
  expect(countStreak(['2026-12-31', '2027-01-01', '2027-01-02'], '2027-01-02')).toBe(3);
});

test('a streak that ended yesterday still counts today', () => {
  expect(countStreak(['2027-01-08', '2027-01-09'], '2027-01-10')).toBe(2);
});

test('a day without study ends the streak', () => {
  expect(countStreak(['2027-01-07', '2027-01-08'], '2027-01-10')).toBe(0);
});

test('two sessions on one day count once', () => {
  expect(countStreak(['2027-01-10', '2027-01-10'], '2027-01-10')).toBe(1);
});
