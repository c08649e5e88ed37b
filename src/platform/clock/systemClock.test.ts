import { systemClock } from './systemClock';

jest.useFakeTimers();

it('does not run a cancelled timeout', () => {
  const callback = jest.fn();
  const cancelTimeout = systemClock.startTimeout(callback, 1000);
  cancelTimeout();
  jest.advanceTimersByTime(1000);
  expect(callback).not.toHaveBeenCalled();
});

it('runs an interval until it is cancelled', () => {
  const callback = jest.fn();
  systemClock.startTimeout(systemClock.startInterval(callback, 1000), 2500);
  jest.advanceTimersByTime(5000);
  expect(callback).toHaveBeenCalledTimes(2);
});
