import { getRetryDelayMs } from '../backoff';

test('the retry delay doubles', () => {
  expect([1, 2, 3].map((failureCount) => getRetryDelayMs(failureCount, () => 1))).toEqual([2000, 4000, 8000]);
});

test('the retry delay is at most five minutes', () => {
  expect(getRetryDelayMs(5000, () => 1)).toBe(300_000);
});
