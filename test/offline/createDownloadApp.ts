import { getDownloadId } from '@/features/offline/services/downloadSource';
import { isWithinBounds, movePoint } from '@/shared/geo';
import { createTestServices } from '../createTestServices';
import { createPage } from '../mockApi';
import { createPlace, createRoute, MAIN_SQUARE } from '../records';

const MEDIA_ROUTE = 'GET /media/:path';
export const FILE_SIZE_BYTES = 100_000;

/** A place with the clip `<name>.m4a`, at a distance and bearing from the Main Square. */
export function createNarratedPlace(name, distanceM, bearingDeg, overrides = {}) {
  const point = movePoint(MAIN_SQUARE, distanceM, bearingDeg);
  return createPlace({
    name,
    audioPath: `${name}.m4a`,
    audioDurationS: 30,
    ...point,
    ...overrides,
  });
}

/**
 * The app and a server whose `catalog` can change. `target` is a route that runs 2 km east, with
 * other places 5, 19 and 22 km north of it.
 */
export async function createDownloadApp(options = {}) {
  const stops = [
    createNarratedPlace('first-stop', 0, 90, { photoPath: 'first-stop.jpg' }),
    createNarratedPlace('second-stop', 2000, 90),
  ];
  const catalog = [
    createNarratedPlace('outside', 22_000, 0),
    createNarratedPlace('far', 19_000, 0),
    createNarratedPlace('near', 5000, 0, { photoPath: 'near.jpg' }),
    ...stops,
  ];
  const route = createRoute({ places: stops, coverPath: 'cover.jpg' });
  const app = await createTestServices({
    ...options,
    replies: {
      'GET /places': ({ query }) =>
        createPage(
          catalog.filter((place) => isWithinBounds(place, query.bbox.split(',').map(Number))),
        ),
      'GET /routes': createPage([route]),
      [MEDIA_ROUTE]: () => new ArrayBuffer(FILE_SIZE_BYTES),
    },
  });
  const target = { kind: 'route', route };
  const { downloadService, mediaCache } = app.services;
  return {
    ...app,
    catalog,
    target,
    downloadService,
    getDownload: (queriedTarget = target) =>
      downloadService.store.getState().downloads[getDownloadId(queriedTarget)],
    getCachedPaths: () => mediaCache.listCachedPaths(),
    getRequestedPaths: () =>
      app.api.getRequests(MEDIA_ROUTE).map(({ path }) => path.replace('/media/', '')),
    /** Runs `handleRequest` before the server answers the request for one file. */
    interceptFile(fileName, handleRequest) {
      app.api.setReply(MEDIA_ROUTE, async ({ path }) => {
        const reply = path.endsWith(`/${fileName}`) ? await handleRequest() : undefined;
        return reply ?? new ArrayBuffer(FILE_SIZE_BYTES);
      });
    },
  };
}
