import type { LatLon, LocationFix } from '@/platform';
import type { PlayHistory } from './playHistory';
import {
  createLogEntry,
  isOutOfRange,
  MAX_WAITING_CLIP_COUNT,
  sortTriggers,
  type Trigger,
} from './playbackRules';
import type { TourScope } from './tourScope';

export interface PlaybackQueue {
  /** Queues the places that `fix` triggers. Call `dropExcess` once a clip has had its turn. */
  addTriggeredPlaces(fix: LocationFix): void;
  /** Ends the triggers of the places that the user has left. */
  updatePosition(position: LatLon): void;
  /** Removes and returns the clip to play, and drops those before it that may no longer play. */
  takeNext(position: LatLon): Trigger | undefined;
  /** Returns a clip that could not get audio focus to the queue. */
  requeue(trigger: Trigger): void;
  dropExcess(position: LatLon): void;
  dropAll(): void;
  listPlaceIds(): string[];
}

export function createPlaybackQueue(scope: TourScope, history: PlayHistory): PlaybackQueue {
  /** A dropped place keeps its trigger while it is in range, so that it is logged once. */
  const triggersInRange = new Map<string, Trigger>();
  /** A trigger has one turn, so that a clip that fails is not retried on every fix. */
  const takenTriggers = new WeakSet<Trigger>();
  let waitingTriggers: Trigger[] = [];

  function logDrop(trigger: Trigger): void {
    const entry = createLogEntry(trigger, 'dropped');
    if (!history.hasLogEntry(entry)) history.recordEvent({ type: 'logged', entry });
  }

  return {
    listPlaceIds: () => waitingTriggers.map(({ place }) => place.id),
    requeue: (trigger) => void waitingTriggers.push(trigger),
    dropAll: () => waitingTriggers.splice(0).forEach(logDrop),

    addTriggeredPlaces(fix) {
      const waitingPlaceIds = new Set(waitingTriggers.map(({ place }) => place.id));
      for (const { place, distanceM } of scope.findPlayablePlaces(fix, scope.getTriggerRadiusM())) {
        const trigger = triggersInRange.get(place.id) ?? {
          place,
          isStop: scope.isStop(place.id),
          triggeredAt: new Date(fix.timeMs).toISOString(),
          distanceToPlaceM: Math.round(distanceM),
        };
        triggersInRange.set(place.id, trigger);
        if (!waitingPlaceIds.has(place.id) && !takenTriggers.has(trigger))
          waitingTriggers.push(trigger);
      }
    },

    updatePosition(position) {
      const triggerRadiusM = scope.getTriggerRadiusM();
      for (const { place } of triggersInRange.values()) {
        if (isOutOfRange(place, position, triggerRadiusM)) triggersInRange.delete(place.id);
      }
    },

    takeNext(position) {
      waitingTriggers = sortTriggers(waitingTriggers, position);
      for (let trigger = waitingTriggers.shift(); trigger; trigger = waitingTriggers.shift()) {
        if (scope.canStartClip(trigger.place, position)) {
          takenTriggers.add(trigger);
          return trigger;
        }
        logDrop(trigger);
      }
      return undefined;
    },

    dropExcess(position) {
      waitingTriggers = sortTriggers(waitingTriggers, position);
      waitingTriggers.splice(MAX_WAITING_CLIP_COUNT).forEach(logDrop);
    },
  };
}
