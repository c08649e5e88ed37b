import { randomUUID } from 'node:crypto';
import { createPlaceService } from '@/features/places';
import { createSyncQueue } from '@/features/sync';
import { isWithinBounds } from '@/shared/geo';
import { createCoreServices } from '@/shared/services/coreServices';
import { createStandInAdapters } from '../../dev/standIns/createStandInAdapters';
import { restartProcess } from '../../dev/standIns/restartProcess';
import { createErrorReply, createMockApi, createPage } from '../mockApi';
import { createPlace, MAIN_SQUARE } from '../records';

export const DRAFT_PHOTO = { id: 'photo-1', uri: 'data:image/jpeg;base64,/9j/2Q==' };

export function createPlaceDraft(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Wayside Chapel',
    description: '',
    address: '',
    category: 'monument',
    language: 'en',
    ...MAIN_SQUARE,
    photo: null,
    isDuplicateConfirmed: false,
    ...overrides,
  };
}

/** Replies of the place endpoints. They read `places` on each request, and POST appends to it. */
export function createPlaceReplies(places) {
  return {
    'GET /places': ({ query }) => {
      const bounds = query.bbox.split(',').map(Number);
      return createPage(
        places.filter((place) => place.status === 'published' && isWithinBounds(place, bounds)),
      );
    },
    'GET /places/clusters': createPage([]),
    'GET /places/search': createPage([]),
    'GET /places/:id': ({ path }) =>
      places.find(({ id }) => path.endsWith(id)) ?? createErrorReply(404, 'not_found'),
    'GET /me/places': () => createPage(places.filter(({ createdBy }) => createdBy !== null)),
    'POST /media': { path: 'uploaded.jpg', kind: 'photo', audioDurationS: null },
    'POST /places': ({ body }) => {
      places.push(createPlace({ ...body, status: 'pending', createdBy: 'contributor' }));
      return places.at(-1);
    },
  };
}

async function launchPlaceService(adapters, profile) {
  const core = createCoreServices(adapters);
  if (profile) core.sessionStore.setState({ profile, sessionToken: 'session-token' });
  const syncQueue = createSyncQueue(core);
  const placeService = createPlaceService({ ...core, syncQueue });
  await syncQueue.restoreState();
  await placeService.restoreState();
  syncQueue.startProcessing();
  const getCellIdsAt = (...points) =>
    points.flatMap(({ lat, lon }) => placeService.getCellIds([lon, lat, lon, lat]));
  return {
    ...core,
    syncQueue,
    placeService,
    getCellIdsAt,
    refreshCellsAt: (...points) => placeService.refreshCells(getCellIdsAt(...points)),
    listNamesNear: (center = MAIN_SQUARE, radiusM = 1000) =>
      placeService.findPlacesWithin(center, radiusM).map(({ place }) => place.name),
    restartApp: () => launchPlaceService(restartProcess(adapters), profile),
  };
}

export async function setUpPlaceService({ places = [], profile = null } = {}) {
  const api = createMockApi(createPlaceReplies(places));
  const adapters = createStandInAdapters({ httpAdapter: api.httpAdapter });
  return { api, ...(await launchPlaceService(adapters, profile)) };
}
