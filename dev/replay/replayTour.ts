import { getElapsedS, type Announcement } from '@/features/tour';
import type { LocalTrip } from '@/features/trips';
import type { LocationFix } from '@/platform';
import type { Place, TravelMode } from '@/shared/api';
import { createBounds } from '@/shared/geo';
import { launchSimulatedApp, type SimulatedApp } from './simulatedApp';

/** Beyond the largest distance at which a place is played or announced. */
const CACHE_MARGIN_M = 1000;
const MAX_CLOCK_STEP_MS = 3_600_000;
const MAX_STRAY_POINT_COUNT = 20;

interface ReplayConditions {
  places: readonly Place[];
  mode: TravelMode;
  clipDurationS: number;
}

export interface ReplayResult {
  trip: LocalTrip;
  storedPointCount: number;
  gpxText: string;
  announcements: Announcement[];
  utterances: { text: string; startedAtMs: number }[];
  /** The fixes that remained when the tour ended by itself. */
  unusedFixCount: number;
}

function isTourActive({ services }: SimulatedApp): boolean {
  return services.tourController.store.getState().tour !== null;
}

/** Resolves to the number of fixes that arrived while the tour was active. */
async function deliverFixes(app: SimulatedApp, fixes: readonly LocationFix[]): Promise<number> {
  const { clock, locationProvider } = app.adapters;
  for (const [index, fix] of fixes.entries()) {
    while (isTourActive(app) && clock.getTimeMs() < fix.timeMs) {
      await clock.advanceTime(Math.min(MAX_CLOCK_STEP_MS, fix.timeMs - clock.getTimeMs()));
    }
    if (!isTourActive(app)) return index;
    await locationProvider.deliverFixes([fix]);
  }
  return fixes.length;
}

/** Lets the last clips play to their end, without adding that time to the duration. */
async function finishTour({ adapters: { clock }, services }: SimulatedApp): Promise<LocalTrip> {
  const { narrationPlayer, tourController, tripService } = services;
  const { tour } = tourController.store.getState();
  const durationS = tour && getElapsedS(tour.session, clock.getTimeMs());
  while (narrationPlayer.store.getState().current?.isPaused === false)
    await clock.advanceTime(1000);
  await tourController.endTour();
  const [trip] = tripService.store.getState().trips;
  if (!trip) throw new Error('The tour ended without a saved trip');
  return { ...trip, durationS: durationS ?? trip.durationS };
}

async function replayFreeRide(
  fixes: readonly LocationFix[],
  conditions: ReplayConditions,
): Promise<ReplayResult> {
  const app = await launchSimulatedApp({
    ...conditions,
    cachedAreas: fixes.map((fix) => createBounds([fix], CACHE_MARGIN_M)),
    startTimeMs: fixes[0]?.timeMs,
  });
  const { tourController, tripService } = app.services;
  const announcements = new Set<Announcement>();
  tourController.store.subscribe(({ tour }) => {
    if (tour?.lastAnnouncement) announcements.add(tour.lastAnnouncement);
  });
  await tourController.startTour({ kind: 'freeRide', mode: conditions.mode });
  app.adapters.appStateMonitor.setForeground(false);
  const usedFixCount = await deliverFixes(app, fixes);
  const trip = await finishTour(app);
  return {
    trip,
    storedPointCount: (await tripService.loadTrack(trip.id)).length,
    gpxText: (await tripService.exportGpx(trip)).text,
    announcements: [...announcements],
    utterances: app.adapters.speechSynthesizer.utterances,
    unusedFixCount: fixes.length - usedFixCount,
  };
}

/** Runs `fixes` through one Free Ride with default settings, on a locked phone. */
export async function replayFixes(
  fixes: readonly LocationFix[],
  conditions: ReplayConditions,
): Promise<ReplayResult> {
  const result = await replayFreeRide(fixes, conditions);
  // A recording can begin with stray points from an earlier day. The ride starts after them.
  const hasEndedBeforeRide =
    result.unusedFixCount > 0 &&
    result.trip.distanceM === 0 &&
    result.storedPointCount <= MAX_STRAY_POINT_COUNT;
  return hasEndedBeforeRide ? replayFixes(fixes.slice(-result.unusedFixCount), conditions) : result;
}
