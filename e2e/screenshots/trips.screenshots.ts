import { randomUUID } from 'node:crypto';
import { decodePolyline } from '@/shared/geo';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { createRouteSteps } from '../routeSteps';
import { createEmail, expect, getSeedPlace, test } from '../support';
import { endTour, startOpenRoute } from '../tourSteps';
import { completeDownload, fetchCuratedRoutes, saveTripAlongRoute } from '../tripSteps';

const LONGEST_NAME =
  'Wielka pętla przez Puszczę Niepołomicką, Opactwo Benedyktynów i Dolinę Będkowską';

async function fetchTyniecRoute(api) {
  const { id } = getSeedPlace('tyniec-abbey');
  return (await fetchCuratedRoutes(api)).find(({ stopIds }) => stopIds.includes(id));
}

function openTrips(page, translate) {
  return page.getByRole('tab', { name: translate('tabs.Trips') }).click();
}

test('trips of an account', async ({ page, phone, api, language, translate, captureScreen }) => {
  const route = await fetchTyniecRoute(api);
  const otherRoutes = (await fetchCuratedRoutes(api)).filter(({ id }) => id !== route.id);
  await phone.launchSignedIn();

  await api.setFaults([{ kind: 'slow', path: '/trips', delayMs: 12_000 }]);
  await openTrips(page, translate);
  await captureScreen('trips', 'loading');
  await expect(page.getByText(translate('trips:loadFailed'))).toBeVisible();
  await captureScreen('trips', 'error');
  await api.setFaults([]);
  await page.getByRole('button', { name: translate('actions.retry') }).click();
  await expect(page.getByText(translate('trips:empty.title'))).toBeVisible();
  await captureScreen('trips', 'empty');

  await saveTripAlongRoute(page, route, { language, outcomes: ['skipped', 'dropped'] });
  await saveTripAlongRoute(page, otherRoutes[0], { ageDays: 1, routeId: null, routeName: null });
  await saveTripAlongRoute(page, otherRoutes[1], { language, ageDays: 5 });
  await saveTripAlongRoute(page, otherRoutes[2], { language, ageDays: 35 });
  await expect(page.getByText(translate('sync:status.synced'))).toHaveCount(4);
  await captureScreen('trips', 'filled');

  await page.getByText(translate('dates.today')).click();
  await captureScreen('trip-detail', 'filled');
  await page.getByRole('button', { name: translate('trips:expandMap') }).click();
  await captureScreen('trip-detail', 'expanded-map');
  await page.getByRole('button', { name: translate('actions.close') }).click();
  await page.getByText(translate('trips:saveAsRoute.description')).scrollIntoViewIfNeeded();
  await captureScreen('trip-detail', 'elevation');
  await page.getByRole('button', { name: translate('trips:deletion.action') }).click();
  await captureScreen('trip-detail', 'delete');
  await page.getByRole('button', { name: translate('actions.cancel') }).click();
  await page.getByRole('button', { name: translate('actions.back') }).click();

  await completeDownload(page, { kind: 'route', route });
  await phone.updateSettings({ isAirplaneMode: true });
  await saveTripAlongRoute(page, route, {
    routeName: LONGEST_NAME,
    distanceM: 248_600,
    durationS: 45_300,
    outcomes: ['failed'],
    unplayedPlaces: [{ placeId: randomUUID(), reason: 'not_reached', distanceM: 1400 }],
  });
  await captureScreen('trips', 'offline-longest');
  await page.getByText(LONGEST_NAME).click();
  await captureScreen('trip-detail', 'offline-longest');
});

test('trip summary', async ({ page, phone, api, language, translate, captureScreen }) => {
  const route = await fetchTyniecRoute(api);
  const [position, ...points] = route.legs
    .slice(0, 3)
    .flatMap(({ polyline }) => decodePolyline(polyline));
  await phone.launchSignedIn(createEmail(), { position });
  await completeDownload(page, { kind: 'route', route });
  await createRouteSteps(page, translate).openRoute('curated', getLocalizedName(route, language));
  await startOpenRoute({ page, translate });
  await phone.updateSettings({ isAirplaneMode: true, isLocked: true });
  await phone.rideThrough(points);
  await phone.updateSettings({ isLocked: false });
  await endTour({ page, translate });
  await captureScreen('trip-summary', 'offline');

  await phone.updateSettings({ isAirplaneMode: false });
  await expect(page.getByText(translate('sync:status.synced'))).toBeVisible();
  await captureScreen('trip-summary', 'filled');
});

test('trips of a guest', async ({ page, phone, api, translate, captureScreen }) => {
  const freeRide = {
    routeId: null,
    routeName: null,
    playbackLog: [],
    playedPlaceIds: [],
    unplayedPlaces: [],
  };
  await phone.launchAsGuest();
  await saveTripAlongRoute(page, await fetchTyniecRoute(api), freeRide);
  await openTrips(page, translate);
  await captureScreen('trips', 'guest');
  await page.getByText(translate('trips:localOnly'), { exact: true }).click();
  await captureScreen('trip-detail', 'guest-empty');
  await page.getByRole('button', { name: translate('actions.back') }).click();

  const { email, code } = await api.requestSignInMail(createEmail());
  await page.evaluate((request) => window.services.accountService.verifySignIn(request), {
    email,
    code,
  });
  await captureScreen('trips', 'guest-upload-offer');
  await page.getByRole('button', { name: translate('trips:guestTrips.decline') }).click();
  await captureScreen('trips', 'guest-upload-declined');
});
