export type CancelTimer = () => void;

/** Timers are best effort: Android freezes them in the background. Rules compare timestamps. */
export interface Clock {
  getTimeMs(): number;
  startTimeout(callback: () => void, delayMs: number): CancelTimer;
  startInterval(callback: () => void, intervalMs: number): CancelTimer;
}
