import type { LocalTrip } from '@/features/trips';
import type { RouteStop, UnplayedPlace } from '@/shared/api';
import type { PlayHistory } from './playback/playHistory';
import type { TourRun } from './tourRun';
import { getElapsedS } from './tourSession';

/** Places that never triggered. Those that did are explained by the playback log. */
function listUnplayedPlaces(stops: readonly RouteStop[], history: PlayHistory): UnplayedPlace[] {
  const triggeredPlaceIds = new Set(history.listLogEntries().map(({ placeId }) => placeId));
  const announcedPlaces = history
    .listAnnouncements()
    .map(({ placeId, distanceToPlaceM }): UnplayedPlace => ({
      placeId,
      reason: 'announced',
      distanceM: distanceToPlaceM,
    }));
  const otherStops = stops
    .filter(({ id, isAvailable }) => isAvailable && !history.isAnnounced(id))
    .map(({ id }): UnplayedPlace => ({ placeId: id, reason: 'not_reached', distanceM: null }));
  return [...otherStops, ...announcedPlaces].filter(
    ({ placeId }) => !triggeredPlaceIds.has(placeId),
  );
}

/** `run` must be paused. The trip ends where that pause began. */
export function createTripRecord({ getState, history, trackRecorder }: TourRun): LocalTrip {
  const { session, plan } = getState();
  return {
    id: session.tripId,
    ownerId: session.ownerId,
    routeId: session.routeId,
    routeName: session.routeName,
    mode: session.mode,
    startedAt: new Date(session.startedAtMs).toISOString(),
    endedAt: new Date(session.statusChangedAtMs).toISOString(),
    distanceM: Math.round(trackRecorder.getFinalDistanceM()),
    durationS: getElapsedS(session, session.statusChangedAtMs),
    playedPlaceIds: history.getFirstPlays().map(({ placeId }) => placeId),
    playbackLog: history.listLogEntries(),
    unplayedPlaces: listUnplayedPlaces(plan.route?.stops ?? [], history),
    // The trip service derives both from the stored track.
    trackPath: null,
    previewPolylines: [],
  };
}
