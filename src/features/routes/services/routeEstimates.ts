import type { Route, TravelMode } from '@/shared/api';

const SPEED_KMH: Record<TravelMode, number> = { walk: 4.5, bike: 15 };
const STOP_DURATION_S = 120;
const ESTIMATE_STEP_S = 300;

export function estimateDurationS({ distanceM, mode, stops }: Route): number {
  const durationS = distanceM / (SPEED_KMH[mode] / 3.6) + stops.length * STOP_DURATION_S;
  return Math.round(durationS / ESTIMATE_STEP_S) * ESTIMATE_STEP_S;
}

export function sumAudioDurationS({ stops }: Route): number {
  return stops.reduce((sumS, stop) => sumS + (stop.audioDurationS ?? 0), 0);
}
