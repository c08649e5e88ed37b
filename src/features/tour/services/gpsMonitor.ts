import type { LocationFix } from '@/platform';
import type { TourSession } from '../types';
import { hasGpsTimedOut, isUsableFix, selectNewFixes } from './fixRules';

interface GpsMonitor {
  /** Returns the usable fixes of a batch that have not been seen before, in order. */
  acceptFixes(batch: readonly LocationFix[], nowMs: number): LocationFix[];
  /** A paused tour is not checked, and a resumed one has the full timeout to get a fix. */
  checkSignal(session: TourSession, nowMs: number): void;
  isSignalLost(): boolean;
}

export function createGpsMonitor(
  { mode, startedAtMs }: TourSession,
  lastStoredPoint: LocationFix | undefined,
  onSignalChange: (notice: 'gpsLost' | 'gpsRestored') => void,
): GpsMonitor {
  let lastFixAtMs = lastStoredPoint?.timeMs ?? startedAtMs - 1;
  let isLost = false;

  return {
    isSignalLost: () => isLost,

    acceptFixes(batch, nowMs) {
      const fixes = selectNewFixes(
        batch.filter((fix) => isUsableFix(fix, mode)),
        lastFixAtMs,
        nowMs,
      );
      lastFixAtMs = fixes.at(-1)?.timeMs ?? lastFixAtMs;
      return fixes;
    },

    checkSignal({ status, statusChangedAtMs }, nowMs) {
      const isFixOverdue = hasGpsTimedOut(lastFixAtMs, nowMs);
      const isFixExpected = status === 'running' && hasGpsTimedOut(statusChangedAtMs, nowMs);
      if (isLost === isFixOverdue || (isFixOverdue && !isFixExpected)) return;
      isLost = isFixOverdue;
      onSignalChange(isLost ? 'gpsLost' : 'gpsRestored');
    },
  };
}
