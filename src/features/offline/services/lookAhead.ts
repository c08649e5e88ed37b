import type { PlaceService } from '@/features/places';
import type { Adapters, LatLon } from '@/platform';
import { measureDistanceM } from '@/shared/geo';
import { logRejection } from '@/shared/utils/errors';
import { getAreaBounds } from './downloadRegion';

/** The 20 km box moves after this distance, so at least 7 km ahead are always loaded. */
const STEP_DISTANCE_M = 3000;
const RETRY_INTERVAL_MS = 120_000;

interface LookAheadDependencies {
  adapters: Adapters;
  placeService: PlaceService;
  /** Resolves to false when part of the area is still missing. */
  cacheArea(center: LatLon): Promise<boolean>;
}

export function createLookAhead({
  adapters: { appStateMonitor, clock, networkMonitor },
  placeService,
  cacheArea,
}: LookAheadDependencies): (position: LatLon) => Promise<void> {
  let center: LatLon | null = null;
  let cachedCenter: LatLon | null = null;
  let nextAttemptTimeMs = 0;

  async function attemptCaching(areaCenter: LatLon): Promise<void> {
    nextAttemptTimeMs = clock.getTimeMs() + RETRY_INTERVAL_MS;
    if (!(await cacheArea(areaCenter))) return;
    cachedCenter = areaCenter;
    nextAttemptTimeMs = 0;
  }

  networkMonitor.addListener(() => {
    nextAttemptTimeMs = 0;
  });

  return async function loadAhead({ lat, lon }) {
    if (center === null || measureDistanceM(center, { lat, lon }) >= STEP_DISTANCE_M) {
      center = { lat, lon };
      await placeService.restoreCells(placeService.getCellIds(getAreaBounds(center)));
    }
    if (cachedCenter === center || clock.getTimeMs() < nextAttemptTimeMs) return;
    // Android destroys a headless runtime before a download could finish.
    if (networkMonitor.isOnline() && !appStateMonitor.isHeadless()) {
      logRejection('Caching places ahead', attemptCaching(center));
    }
  };
}
