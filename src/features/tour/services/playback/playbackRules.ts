import type { LatLon } from '@/platform';
import type { Place, PlaybackLogEntry, PlaybackOutcome } from '@/shared/api';
import { measureDistanceM } from '@/shared/geo';
import type { Play } from '../storage/tourFormats';

export const MAX_WAITING_CLIP_COUNT = 3;
const EXIT_RADIUS_FACTOR = 2;
const FREE_RIDE_COOLDOWN_MS = 2 * 3_600_000;

/** One arrival at a place. It lasts until the user is out of range again. */
export interface Trigger {
  place: Place;
  isStop: boolean;
  triggeredAt: string;
  distanceToPlaceM: number;
}

export function isOutOfRange(place: LatLon, position: LatLon, triggerRadiusM: number): boolean {
  return measureDistanceM(position, place) > EXIT_RADIUS_FACTOR * triggerRadiusM;
}

export function isCooldownOver({ playedAtMs }: Play, nowMs: number): boolean {
  return nowMs - playedAtMs >= FREE_RIDE_COOLDOWN_MS;
}

/** Route stops before other places, and the nearest first within each group. */
export function sortTriggers(triggers: readonly Trigger[], position: LatLon): Trigger[] {
  return triggers
    .map((trigger) => ({ trigger, distanceM: measureDistanceM(position, trigger.place) }))
    .sort(
      (first, second) =>
        Number(second.trigger.isStop) - Number(first.trigger.isStop) ||
        first.distanceM - second.distanceM,
    )
    .map(({ trigger }) => trigger);
}

export function createLogEntry(
  { place, triggeredAt, distanceToPlaceM }: Trigger,
  outcome: PlaybackOutcome,
): PlaybackLogEntry {
  return { placeId: place.id, triggeredAt, distanceToPlaceM, outcome };
}
