import type { LocationFix } from '@/platform';
import type { TravelMode } from '@/shared/api';

const MAX_TRIGGER_ACCURACY_M: Record<TravelMode, number> = { walk: 50, bike: 100 };
const GPS_TIMEOUT_MS = 60_000;
/** Allows for a device clock that is behind GPS time. A later timestamp would block valid fixes. */
const MAX_CLOCK_SKEW_MS = 10 * 60_000;

function hasValidPosition({ lat, lon, accuracyM }: LocationFix): boolean {
  const isZeroPosition = lat === 0 && lon === 0;
  return !isZeroPosition && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM > 0;
}

/** The valid fixes of a batch that are later than `lastFixAtMs`, by strictly increasing time. */
export function selectNewFixes(
  batch: readonly LocationFix[],
  lastFixAtMs: number,
  nowMs: number,
): LocationFix[] {
  return batch
    .filter(
      (fix) =>
        hasValidPosition(fix) &&
        fix.timeMs > lastFixAtMs &&
        fix.timeMs <= nowMs + MAX_CLOCK_SKEW_MS,
    )
    .sort((first, second) => first.timeMs - second.timeMs)
    .filter((fix, index, fixes) => fix.timeMs !== fixes[index - 1]?.timeMs);
}

/** A usable fix may trigger audio. Recording has a stricter limit. */
export function isUsableFix({ accuracyM }: LocationFix, mode: TravelMode): boolean {
  return accuracyM <= MAX_TRIGGER_ACCURACY_M[mode];
}

export function hasGpsTimedOut(lastFixAtMs: number, nowMs: number): boolean {
  return nowMs - lastFixAtMs >= GPS_TIMEOUT_MS;
}
