import { getMetresPerDegreeLon, METRES_PER_DEGREE_LAT } from '@/shared/geo';
import { createCatalogAdapter } from '../../dev/replay/simulatedApp';
import { sampleLine } from '../../dev/replay/trackFixes';
import { createStandInAdapters } from '../../dev/standIns/createStandInAdapters';
import { restartProcess } from '../../dev/standIns/restartProcess';
import { startServices } from '../createTestServices';
import { createPlace, MAIN_SQUARE } from '../records';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const START_NOTICE_DURATION_MS = 6000;
const METRES_PER_DEGREE_LON = getMetresPerDegreeLon(MAIN_SQUARE.lat);

/** Tour tests use a plane in metres, whose origin is the Main Square. */
export function getPoint(eastM, northM = 0) {
  return {
    lat: MAIN_SQUARE.lat + northM / METRES_PER_DEGREE_LAT,
    lon: MAIN_SQUARE.lon + eastM / METRES_PER_DEGREE_LON,
  };
}

/** The place's id and the name of its clip are both `name`. */
export function createPlaceAt(name, eastM, northM = 0, overrides = {}) {
  return createPlace({
    id: name,
    name,
    description: `About ${name}.`,
    audioPath: `${name}.m4a`,
    audioDurationS: 30,
    ...getPoint(eastM, northM),
    ...overrides,
  });
}

function createMovement({ clock, locationProvider }, initialPosition) {
  let position = initialPosition;

  async function emitFix(fix, delayMs = 1000) {
    position = { lat: fix.lat, lon: fix.lon };
    await clock.advanceTime(delayMs);
    await locationProvider.emitFix(fix);
  }

  async function travelAlong(line, { speedKmh = 18, accuracyM = 10 } = {}) {
    for (const point of sampleLine([position, ...line], speedKmh).slice(1)) {
      await emitFix({ ...point, accuracyM });
    }
  }

  return {
    emitFix,
    travelAlong,
    getPosition: () => position,
    travelTo: (eastM, northM, options) => travelAlong([getPoint(eastM, northM)], options),

    async standStill(durationMs) {
      const intervalMs = durationMs > 5 * MINUTE_MS ? 30_000 : 1000;
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
        await emitFix(position, intervalMs);
      }
    },
  };
}

async function launchProcess(adapters, position) {
  const services = await startServices(adapters);
  const { tourController, tripService } = services;
  const movement = createMovement(adapters, position);

  return {
    ...adapters,
    ...services,
    ...movement,
    getTour: () => tourController.store.getState().tour,
    listTrips: () => tripService.store.getState().trips,
    getSpokenTexts: adapters.speechSynthesizer.getSpokenTexts,
    getPlayedNames: () =>
      adapters.audioPlayer.getPlayedUris().map((uri) => uri.match(/([^/]+)\.m4a$/)[1]),

    async endTour() {
      const tripId = await tourController.endTour();
      return tripService.store.getState().trips.find(({ id }) => id === tripId);
    },

    /** Kills the process, and resolves to the app of the next launch. */
    async restartApp({ isHeadless = false, downtimeMs = 0 } = {}) {
      const nextAdapters = restartProcess(adapters, { isHeadless });
      await nextAdapters.clock.advanceTime(downtimeMs);
      return launchProcess(nextAdapters, movement.getPosition());
    },
  };
}

/** The app's services and stand-in adapters, with commands that move the phone. */
export async function launchApp({
  places = [],
  settings = {},
  access = {},
  position = getPoint(0),
} = {}) {
  const adapters = createStandInAdapters({ httpAdapter: createCatalogAdapter(places) });
  adapters.locationProvider.setAccess(access);
  const app = await launchProcess(adapters, position);
  await app.settingsService.updateSettings(settings);
  await app.downloadService.startDownload({ kind: 'area', center: position });
  return app;
}

/** Starts `route`, or a Free Ride without one. The start notice is over and is not listed. */
export async function startTour({ route, isStopsOnly, mode = 'bike', guideLine, ...options } = {}) {
  const app = await launchApp(options);
  await app.tourController.startTour(
    route ? { kind: 'route', route, isStopsOnly } : { kind: 'freeRide', mode, guideLine },
  );
  await app.clock.advanceTime(START_NOTICE_DURATION_MS);
  app.speechSynthesizer.utterances.length = 0;
  app.audioPlayer.playbacks.length = 0;
  return app;
}

export function listOutcomes({ playbackLog }) {
  return playbackLog.map(({ placeId, outcome }) => `${placeId} ${outcome}`);
}
