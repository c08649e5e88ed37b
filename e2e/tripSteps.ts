import type { Page } from '@playwright/test';
import type { DownloadTarget } from '@/features/offline';
import { decodeRouteLine } from '@/features/routes';
import type { Route } from '@/shared/api';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { createTrip } from '../test/records';
import type { TestApi } from './support/TestApi';

const DAY_MS = 86_400_000;
const SPEEDS_M_PER_S = { walk: 1.1, bike: 4.4 };

export async function fetchCuratedRoutes(api: TestApi): Promise<Route[]> {
  return (await api.sendRequest('GET', '/routes')).items;
}

export function completeDownload(page: Page, target: DownloadTarget): Promise<void> {
  return page.evaluate((value) => window.services.downloadService.startDownload(value), target);
}

function createPlaybackLog(placeIds: string[], startTimeMs: number, outcomes: string[]) {
  return placeIds.map((placeId, index) => ({
    placeId,
    triggeredAt: new Date(startTimeMs + index * 240_000).toISOString(),
    distanceToPlaceM: 40,
    outcome: outcomes[index] ?? 'completed',
  }));
}

/** Saves a finished trip along `route`, whose last stop was only announced. Resolves to its id. */
export function saveTripAlongRoute(
  page: Page,
  route: Route,
  { language = 'en', ageDays = 0, outcomes = [], ...overrides } = {},
): Promise<string> {
  const durationS = Math.round(route.distanceM / SPEEDS_M_PER_S[route.mode]);
  const startTimeMs = Date.now() - ageDays * DAY_MS - durationS * 1000;
  const points = decodeRouteLine(route).map((point, index, { length }) => ({
    ...point,
    t: new Date(startTimeMs + (durationS * 1000 * index) / length).toISOString(),
    ele: 205 + 30 * (index / length) ** 3 + 7 * Math.sin((11 * index) / length),
    acc: 5,
  }));
  const playbackLog = createPlaybackLog(route.stopIds.slice(0, -1), startTimeMs, outcomes);
  const trip = createTrip({
    routeId: route.id,
    routeName: getLocalizedName(route, language),
    mode: route.mode,
    startedAt: points[0].t,
    endedAt: points.at(-1).t,
    distanceM: route.distanceM,
    durationS,
    playbackLog,
    playedPlaceIds: playbackLog.map(({ placeId }) => placeId),
    unplayedPlaces: [{ placeId: route.stopIds.at(-1), reason: 'announced', distanceM: 210 }],
    ...overrides,
  });
  return page.evaluate(
    async (data) => {
      const { tripService, sessionStore } = window.services;
      await tripService.appendTrackPoints(data.trip.id, data.points);
      await tripService.saveTrip({
        ...data.trip,
        ownerId: sessionStore.getState().profile?.id ?? null,
      });
      return data.trip.id;
    },
    { trip, points },
  );
}
