import { logError } from '@/shared/utils/errors';
import { createSimulatedClock, type SimulatedClock } from '../../standIns/simulatedClock';

const STORED_TIME_KEY = 'simulator/timeMs';
const REAL_TIME_STEP_MS = 100;
const ACCELERATED_STEP_MS = 1000;
/** Well under the minute without a fix after which the app reports a lost GPS signal. */
const MAX_SKIP_STEP_MS = 15_000;
const SKIP_STEP_COUNT = 200;

interface TimelineDriver {
  /** Simulated seconds per real second. */
  getTimeScale(): number;
  handleStep(): Promise<void>;
}

/** Advances the simulated clock in step with real time, or faster. */
export interface Timeline {
  clock: SimulatedClock;
  runForever(driver: TimelineDriver): Promise<never>;
  /** Keeps real time until `work` settles, so that the app's timeouts do not expire early. */
  awaitInRealTime<Result>(work: Promise<Result>): Promise<Result>;
  skipTime(durationMs: number): Promise<void>;
}

function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function createTimeline(): Timeline {
  // An accelerated ride leaves the clock ahead of real time, and it must never go backwards.
  const storedTimeMs = Number(localStorage.getItem(STORED_TIME_KEY));
  const clock = createSimulatedClock(Math.max(Date.now(), storedTimeMs));
  let pendingWorkCount = 0;
  let skip = { endTimeMs: 0, stepMs: 0 };

  /** Waits for the next step and resolves to its simulated duration. */
  async function waitForStep(timeScale: number, previousStepRealTimeMs: number): Promise<number> {
    const remainingSkipMs = skip.endTimeMs - clock.getTimeMs();
    const isSkipping = remainingSkipMs > 0;
    if (pendingWorkCount === 0 && (isSkipping || timeScale > 1)) {
      await waitForTimeout(isSkipping ? 0 : ACCELERATED_STEP_MS / timeScale);
      if (pendingWorkCount > 0) return 0;
      return isSkipping ? Math.min(skip.stepMs, remainingSkipMs) : ACCELERATED_STEP_MS;
    }
    await waitForTimeout(REAL_TIME_STEP_MS);
    return Math.min(Date.now() - previousStepRealTimeMs, ACCELERATED_STEP_MS);
  }

  return {
    clock,

    async runForever({ getTimeScale, handleStep }) {
      let stepRealTimeMs = Date.now();
      for (;;) {
        const stepMs = await waitForStep(getTimeScale(), stepRealTimeMs);
        stepRealTimeMs = Date.now();
        localStorage.setItem(STORED_TIME_KEY, String(clock.getTimeMs() + stepMs));
        try {
          clock.advanceTimeSync(stepMs);
          await handleStep();
        } catch (error) {
          logError('Advancing the simulation', error);
        }
      }
    },

    async awaitInRealTime(work) {
      pendingWorkCount += 1;
      try {
        return await work;
      } finally {
        pendingWorkCount -= 1;
      }
    },

    skipTime(durationMs) {
      const stepMs = Math.max(ACCELERATED_STEP_MS, Math.round(durationMs / SKIP_STEP_COUNT));
      skip = {
        endTimeMs: clock.getTimeMs() + durationMs,
        stepMs: Math.min(stepMs, MAX_SKIP_STEP_MS),
      };
      return new Promise((resolve) => clock.nativeClock.startTimeout(resolve, durationMs));
    },
  };
}
