import type { LocationFix } from '@/platform';
import type { TravelMode } from '@/shared/api';
import { measureDistanceM } from '@/shared/geo';

const MAX_RECORDING_ACCURACY_M = 50;
const LOGGING_INTERVAL_MS = 5000;
const LOGGING_DISTANCE_M = 10;
const MAX_SPEED_KMH: Record<TravelMode, number> = { walk: 15, bike: 60 };
const MAX_CONSECUTIVE_JUMP_COUNT = 3;

export interface RecordedFix extends LocationFix {
  isAfterGap: boolean;
}

/** Returns the point to log for a fix, or null. */
export type PointFilter = (fix: LocationFix) => RecordedFix | null;

export function isRecordable({ accuracyM }: LocationFix): boolean {
  return accuracyM <= MAX_RECORDING_ACCURACY_M;
}

export function classifyStep(
  from: LocationFix,
  to: LocationFix,
  mode: TravelMode,
): 'tooShort' | 'jump' | 'valid' {
  const distanceM = measureDistanceM(from, to);
  const durationMs = to.timeMs - from.timeMs;
  if (durationMs < LOGGING_INTERVAL_MS && distanceM < LOGGING_DISTANCE_M) return 'tooShort';
  const speedKmh = (distanceM / durationMs) * 3600;
  return speedKmh > MAX_SPEED_KMH[mode] ? 'jump' : 'valid';
}

/** Applies the logging interval and the jump rule to recordable fixes. */
export function createPointFilter(mode: TravelMode, initialPoint?: LocationFix): PointFilter {
  let lastPoint = initialPoint;
  let jumpCount = 0;

  return (fix) => {
    const step = lastPoint ? classifyStep(lastPoint, fix, mode) : 'valid';
    if (step === 'jump' && jumpCount < MAX_CONSECUTIVE_JUMP_COUNT) {
      jumpCount += 1;
      return null;
    }
    jumpCount = 0;
    if (step === 'tooShort') return null;
    lastPoint = fix;
    return { ...fix, isAfterGap: step === 'jump' };
  };
}
