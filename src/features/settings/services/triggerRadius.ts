import type { TravelMode } from '@/shared/api';

export const WALK_TRIGGER_RADIUS_M = 40;
export const BIKE_TRIGGER_RADIUS_M = 80;
export const MIN_TRIGGER_RADIUS_M = 30;
export const MAX_TRIGGER_RADIUS_M = 300;

export function getTriggerRadiusM(mode: TravelMode, customRadiusM: number | null): number {
  return customRadiusM ?? (mode === 'bike' ? BIKE_TRIGGER_RADIUS_M : WALK_TRIGGER_RADIUS_M);
}
