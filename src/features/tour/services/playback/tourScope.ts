import type { NearbyPlace } from '@/features/places';
import { getTriggerRadiusM } from '@/features/settings';
import type { LatLon } from '@/platform';
import type { Place, RouteStop, TravelMode } from '@/shared/api';
import { measureDistanceM } from '@/shared/geo';
import type { StopStatus, TourPlan } from '../../types';
import { createPlaceFromStop } from '../route/stopPlace';
import type { TourServices } from '../tourServices';
import { isOutOfRange } from './playbackRules';
import type { PlayHistory } from './playHistory';

/** Within this distance of an unplayed stop, no other place may start and delay it. */
const STOP_PRIORITY_RADIUS_M = 300;
const NEXT_PLACE_RADIUS_M = 10_000;

/** Which places a tour may play. */
export interface TourScope {
  getTriggerRadiusM(): number;
  isStop(placeId: string): boolean;
  getStopStatus(stop: RouteStop): StopStatus;
  findPlayablePlaces(position: LatLon, radiusM: number): NearbyPlace[];
  findNearestPlayablePlace(position: LatLon): NearbyPlace | undefined;
  /** Decides on a queued place when its turn comes. */
  canStartClip(place: Place, position: LatLon): boolean;
}

export function createTourScope(
  { adapters: { clock }, placeService, settingsService }: TourServices,
  { route, isStopsOnly, mode }: TourPlan & { mode: TravelMode },
  history: PlayHistory,
): TourScope {
  const stopIds = new Set(route?.stopIds);
  const availableStops = route?.stops.filter(({ isAvailable }) => isAvailable) ?? [];

  function getRadiusM(): number {
    return getTriggerRadiusM(mode, settingsService.store.getState().triggerRadiusM);
  }

  function canPlay({ id }: Place | RouteStop): boolean {
    return history.canPlay(id, clock.getTimeMs());
  }

  function getStopStatus({ id, isAvailable }: RouteStop): StopStatus {
    if (!isAvailable) return 'unavailable';
    if (history.hasPlayed(id)) return 'played';
    return history.isStopSkipped(id) ? 'skipped' : 'unplayed';
  }

  function areOtherPlacesAllowed(position: LatLon): boolean {
    const hasPriority = (stop: RouteStop): boolean =>
      getStopStatus(stop) === 'unplayed' &&
      measureDistanceM(position, stop) <= STOP_PRIORITY_RADIUS_M;
    return !isStopsOnly && !availableStops.some(hasPriority);
  }

  function findPlayableStops(position: LatLon, radiusM: number): NearbyPlace[] {
    return availableStops.filter(canPlay).flatMap((stop) => {
      const distanceM = measureDistanceM(position, stop);
      if (distanceM > radiusM) return [];
      return { place: placeService.findPlace(stop.id) ?? createPlaceFromStop(stop), distanceM };
    });
  }

  return {
    getTriggerRadiusM: getRadiusM,
    getStopStatus,
    isStop: (placeId) => stopIds.has(placeId),
    findNearestPlayablePlace: (position) =>
      placeService.findNearestPlace(position, NEXT_PLACE_RADIUS_M, canPlay),

    findPlayablePlaces(position, radiusM) {
      const otherPlaces = areOtherPlacesAllowed(position)
        ? placeService.findPlacesWithin(position, radiusM)
        : [];
      return [
        ...findPlayableStops(position, radiusM),
        ...otherPlaces.filter(({ place }) => !stopIds.has(place.id) && canPlay(place)),
      ];
    },

    canStartClip: (place, position) =>
      canPlay(place) &&
      !isOutOfRange(place, position, getRadiusM()) &&
      (stopIds.has(place.id) || areOtherPlacesAllowed(position)),
  };
}
