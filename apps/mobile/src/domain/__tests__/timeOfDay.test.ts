import { addMinutesToTimeOfDay, formatTimeOfDay, parseTimeOfDay } from '../timeOfDay';

test.each([
  ['07:05', 1, '07:06'],
  ['07:59', 1, '08:00'],
  ['23:59', 1, '00:00'],
  ['00:00', -1, '23:59'],
])('%s plus %i minute is %s', (time, minuteCount, expectedTime) => {
  expect(formatTimeOfDay(addMinutesToTimeOfDay(parseTimeOfDay(time), minuteCount))).toBe(expectedTime);
});
