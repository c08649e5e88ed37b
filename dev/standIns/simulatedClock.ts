import type { CancelTimer, Clock } from '@/platform';

const DEFAULT_START_TIME_MS = Date.UTC(2026, 4, 9, 8);

// Captured at import, so that Jest's fake timers do not replace it.
const scheduleMacrotask: (callback: () => void) => void = globalThis.setImmediate ?? setTimeout;

interface Timer {
  callback: () => void;
  dueTimeMs: number;
  intervalMs: number | null;
  isNative: boolean;
}

export interface SimulatedClock extends Clock {
  /** Runs due timers in order, and lets promises settle before and after each. */
  advanceTime(durationMs: number): Promise<void>;
  /** Runs due timers in order without yielding. */
  advanceTimeSync(durationMs: number): void;
  /** Android freezes JavaScript timers in the background. Overdue ones run on the next advance. */
  setTimersFrozen(areFrozen: boolean): void;
  cancelAllTimers(): void;
  /** Schedules the events of native modules, which arrive even while timers are frozen. */
  nativeClock: Clock;
}

/** Resolves once every promise chain that waits for no timer or I/O has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => scheduleMacrotask(resolve));
}

export function createSimulatedClock(startTimeMs = DEFAULT_START_TIME_MS): SimulatedClock {
  const timers = new Set<Timer>();
  let timeMs = startTimeMs;
  let areTimersFrozen = false;

  function addTimer(timer: Timer): CancelTimer {
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function createClock(isNative: boolean): Clock {
    return {
      getTimeMs: () => timeMs,
      startTimeout: (callback, delayMs) =>
        addTimer({ callback, dueTimeMs: timeMs + delayMs, intervalMs: null, isNative }),
      startInterval: (callback, intervalMs) =>
        addTimer({ callback, dueTimeMs: timeMs + intervalMs, intervalMs, isNative }),
    };
  }

  function findNextTimer(endTimeMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      const isDue = timer.dueTimeMs <= endTimeMs && (timer.isNative || !areTimersFrozen);
      if (isDue && timer.dueTimeMs < (nextTimer?.dueTimeMs ?? Infinity)) nextTimer = timer;
    }
    return nextTimer;
  }

  /** Moves to the next due timer and runs it. Without one, moves to `endTimeMs` and returns false. */
  function runNextTimer(endTimeMs: number): boolean {
    const timer = findNextTimer(endTimeMs);
    timeMs = Math.max(timeMs, timer?.dueTimeMs ?? endTimeMs);
    if (!timer) return false;
    if (timer.intervalMs === null) timers.delete(timer);
    else timer.dueTimeMs = timeMs + timer.intervalMs;
    timer.callback();
    return true;
  }

  return {
    ...createClock(false),
    nativeClock: createClock(true),
    cancelAllTimers: () => timers.clear(),

    async advanceTime(durationMs) {
      const endTimeMs = timeMs + durationMs;
      do await flushPromises();
      while (runNextTimer(endTimeMs));
    },

    advanceTimeSync(durationMs) {
      const endTimeMs = timeMs + durationMs;
      while (runNextTimer(endTimeMs));
    },

    setTimersFrozen(areFrozen) {
      areTimersFrozen = areFrozen;
    },
  };
}
