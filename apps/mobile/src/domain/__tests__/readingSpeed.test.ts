import { calculateWpm, getAverageWpm, getEventWpm, getUncountedReason } from '../readingSpeed';

const buildReading = (readingWords, readingSec) => ({ readingWords, readingSec });

test.each([
  [600, 180, 200],
  [100, 45, 133],
  [101, 40, 152],
])('%i words in %i seconds is %i WPM', (wordCount, readingSec, expectedWpm) => {
  expect(calculateWpm(wordCount, readingSec)).toBe(expectedWpm);
});

test.each([
  [100, 0, 'tooShort'],
  [100, 19, 'tooShort'],
  [100, 20, null],
  [1500, 60, null],
  [1501, 60, 'tooFast'],
])('the uncounted reason of %i words in %i seconds is %s', (wordCount, readingSec, expectedReason) => {
  expect(getUncountedReason(wordCount, readingSec)).toBe(expectedReason);
});

test('an event that is not a reading has no WPM', () => {
  expect(getEventWpm(buildReading(null, null))).toBeNull();
});

test('the average is words over minutes, not the mean of the speeds', () => {
  expect(getAverageWpm([buildReading(600, 360), buildReading(300, 60)])).toBe(129);
});

test('uncounted readings do not affect the average', () => {
  expect(getAverageWpm([buildReading(600, 180), buildReading(600, 10), buildReading(600, 21)])).toBe(200);
});
