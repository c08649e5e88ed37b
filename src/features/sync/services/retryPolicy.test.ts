import { calculateBackoffMs } from './retryPolicy';

test('doubles the backoff with each failure', () => {
  expect([1, 2, 3].map((failureCount) => calculateBackoffMs(failureCount, 1))).toEqual([
    2000, 4000, 8000,
  ]);
});

test('shortens the backoff by up to half as jitter', () => {
  expect([0, 0.5].map((fraction) => calculateBackoffMs(3, fraction))).toEqual([4000, 6000]);
});

test('limits the backoff to five minutes', () => {
  expect(calculateBackoffMs(5000, 1)).toBe(300_000);
});
