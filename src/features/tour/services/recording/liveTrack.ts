import { simplifyLine } from '@/shared/geo';
import type { LiveTrack } from '../../types';
import type { RecordedFix } from './pointFilter';

const MAX_RECENT_POINT_COUNT = 120;
const SIMPLIFICATION_TOLERANCE_M = 3;

export const EMPTY_LIVE_TRACK: LiveTrack = { completedLines: [], recentPoints: [] };

export function extendLiveTrack(
  { completedLines, recentPoints }: LiveTrack,
  { lat, lon, isAfterGap }: RecordedFix,
): LiveTrack {
  const point = { lat, lon };
  if (!isAfterGap && recentPoints.length < MAX_RECENT_POINT_COUNT) {
    return { completedLines, recentPoints: [...recentPoints, point] };
  }
  return {
    completedLines:
      recentPoints.length > 1
        ? [...completedLines, simplifyLine(recentPoints, SIMPLIFICATION_TOLERANCE_M)]
        : completedLines,
    recentPoints: isAfterGap ? [point] : [...recentPoints.slice(-1), point],
  };
}
