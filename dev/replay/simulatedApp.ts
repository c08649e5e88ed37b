import { AxiosError, type AxiosAdapter } from 'axios';
import KDBush from 'kdbush';
import { createAppServices, type AppServices } from '@/createAppServices';
import type { BoundingBox } from '@/platform';
import type { Place } from '@/shared/api';
import { createStandInAdapters, type StandInAdapters } from '../standIns/createStandInAdapters';
import { createSimulatedClock } from '../standIns/simulatedClock';

const CLIP_PATH = 'clip.m4a';
const CREATED_AT = new Date(0).toISOString();

export interface SimulatedApp {
  adapters: StandInAdapters;
  services: AppServices;
}

interface SimulatedAppOptions {
  places: readonly Place[];
  /** The areas whose places the phone has cached. */
  cachedAreas: readonly BoundingBox[];
  clipDurationS: number;
  startTimeMs?: number;
}

export function createNarratedPlace(
  place: Pick<Place, 'id' | 'name' | 'lat' | 'lon'>,
  clipDurationS: number,
): Place {
  return {
    ...place,
    description: '',
    audioPath: CLIP_PATH,
    audioDurationS: Math.ceil(clipDurationS),
    // The stand-in phone's language, so that the clip plays instead of speech.
    language: 'en',
    translations: {},
    category: 'other',
    address: '',
    photoPath: null,
    photoCredit: null,
    textCredit: null,
    status: 'published',
    rejectReason: null,
    createdBy: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

/** Answers `GET /places` and `GET /media/:path` in process. Any other request is unreachable. */
export function createCatalogAdapter(places: readonly Place[]): AxiosAdapter {
  const tree = new KDBush(places.length);
  for (const { lon, lat } of places) tree.add(lon, lat);
  tree.finish();

  return async (config) => {
    const response = { status: 200, statusText: 'OK', headers: {}, config };
    if (config.url?.includes('/media/')) return { ...response, data: new ArrayBuffer(1) };
    if (config.url !== '/places')
      throw new AxiosError(`No route to url=${config.url}`, AxiosError.ERR_NETWORK, config);
    const bounds = (config.params as { bbox: string }).bbox.split(',').map(Number) as BoundingBox;
    const items = tree.range(...bounds).map((index) => places[index]);
    return { ...response, data: { items, nextCursor: null } };
  };
}

/** The app on a stand-in phone that has cached its places and their clip, and is now offline. */
export async function launchSimulatedApp({
  places,
  cachedAreas,
  clipDurationS,
  startTimeMs,
}: SimulatedAppOptions): Promise<SimulatedApp> {
  const adapters = createStandInAdapters({
    clock: createSimulatedClock(startTimeMs),
    httpAdapter: createCatalogAdapter(places),
  });
  adapters.audioPlayer.setClipDurationS(clipDurationS);
  const services = createAppServices(adapters);
  await services.restoration;
  const { placeService, mediaCache } = services;
  await placeService.refreshCells([
    ...new Set(cachedAreas.flatMap((bounds) => placeService.getCellIds(bounds))),
  ]);
  await mediaCache.downloadMedia(CLIP_PATH);
  adapters.networkMonitor.setOnline(false);
  return { adapters, services };
}
