import type { LocationFix } from '@/platform';
import type { TravelMode } from '@/shared/api';
import { interpolatePoint, measureDistanceM } from '@/shared/geo';
import { hasGpsTimedOut } from '../fixRules';
import { classifyStep, isRecordable } from '../recording/pointFilter';

const MAX_FIX_SPACING_M = 10;

/**
 * The positions between two sparse fixes, where the user can have crossed a trigger radius.
 * Empty where the path is unknown: after a loss of signal, for a jump and for an inaccurate fix.
 */
export function interpolateFixes(
  from: LocationFix,
  to: LocationFix,
  mode: TravelMode,
): LocationFix[] {
  const stepCount = Math.ceil(measureDistanceM(from, to) / MAX_FIX_SPACING_M);
  if (stepCount < 2 || hasGpsTimedOut(from.timeMs, to.timeMs)) return [];
  if (!isRecordable(from) || !isRecordable(to) || classifyStep(from, to, mode) === 'jump')
    return [];
  return Array.from({ length: stepCount - 1 }, (_, index) => {
    const fraction = (index + 1) / stepCount;
    return {
      ...to,
      ...interpolatePoint(from, to, fraction),
      timeMs: Math.round(from.timeMs + (to.timeMs - from.timeMs) * fraction),
    };
  });
}
