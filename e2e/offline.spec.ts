import { readFile } from 'node:fs/promises';
import { parseGpx } from '@/features/routes';
import { movePoint } from '@/shared/geo';
import { createRouteSteps } from './routeSteps';
import { createEmail, expect, getSeedPlace, test } from './support';
import { fetchCuratedRoutes, saveTripAlongRoute } from './tripSteps';
import { endTour, startOpenRoute } from './tourSteps';

const ROUTE_NAME = 'The Royal Road';
const firstStops = ['barbican', 'florian-gate', 'st-marys-basilica'].map(getSeedPlace);
const routeStart = movePoint(firstStops[0], 100, 90);

function openTab({ page, translate }, tabName) {
  return page.getByRole('tab', { name: translate(`tabs.${tabName}`), exact: true }).click();
}

test(
  'a downloaded GPX file holds every stored point',
  { tag: '@acceptance-7' },
  async ({ page, phone, translate }) => {
    await phone.launchAsGuest({ position: routeStart });
    await createRouteSteps(page, translate).openRoute('curated', ROUTE_NAME);
    await startOpenRoute({ page, translate });
    await phone.updateSettings({ isLocked: true });
    await phone.rideThrough([movePoint(routeStart, 300, 90)], 5);
    await phone.updateSettings({ isLocked: false });
    await endTour({ page, translate });

    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: translate('trips:downloadGpx') }).click();
    const download = await downloadEvent;

    const bytes = await readFile(await download.path());
    const storedPoints = await page.evaluate(() => {
      const { store, loadTrack } = window.services.tripService;
      return loadTrack(store.getState().trips[0].id);
    });
    expect(download.suggestedFilename()).toMatch(/^trip-\d{8}-\d{4}\.gpx$/);
    expect(bytes.toString()).toMatch(
      /<gpx version="1\.1".* xmlns="http:\/\/www\.topografix\.com\/GPX\/1\/1">/,
    );
    expect(storedPoints.length).toBeGreaterThan(30);
    expect(parseGpx(bytes).pointCount).toBe(storedPoints.length);
  },
);

test(
  'a route plays in airplane mode and its trip syncs afterwards',
  { tag: '@acceptance-10' },
  async ({ page, phone, api, translate }) => {
    const email = await phone.launchSignedIn(createEmail(), { position: routeStart });
    await createRouteSteps(page, translate).openRoute('curated', ROUTE_NAME);
    await startOpenRoute({ page, translate });

    await phone.updateSettings({ isAirplaneMode: true, isLocked: true });
    await phone.rideThrough(firstStops, 5);
    await expect
      .poll(() => phone.getClipPlaybacks())
      .toMatchObject(firstStops.map(() => ({ state: 'finished' })));
    expect(await phone.getPlayedPlaceNames()).toEqual(firstStops.map(({ en }) => en.name));
    await phone.updateSettings({ isLocked: false });
    await endTour({ page, translate });
    await expect(page.getByText(translate('sync:status.waiting'))).toBeVisible();

    await phone.updateSettings({ isAirplaneMode: false });

    await expect(page.getByText(translate('sync:status.synced'))).toBeVisible();
    expect((await api.sendRequest('GET', '/trips', { email })).items).toMatchObject([
      { routeName: ROUTE_NAME },
    ]);
  },
);

test('a cold start in airplane mode shows the map, places, routes and trips', async ({
  page,
  phone,
  api,
  translate,
}) => {
  const email = await phone.launchSignedIn();
  await saveTripAlongRoute(page, (await fetchCuratedRoutes(api))[0], { routeName: 'Morning Walk' });
  await createRouteSteps(page, translate).openRoute('curated', ROUTE_NAME);
  await page.getByRole('button', { name: translate('offline:button.start') }).click();
  await page
    .getByRole('button', { name: translate('offline:estimate.confirm', { size: '' }) })
    .click();
  await page.getByRole('button', { name: translate('offline:actions.done') }).click();

  await phone.updateSettings({ isAirplaneMode: true });
  await phone.restartApp();

  await expect(page.getByText(getSeedPlace('cloth-hall').en.name)).toBeVisible();
  await createRouteSteps(page, translate).openRoute('curated', ROUTE_NAME);
  await expect(
    page.getByRole('button', { name: translate('offline:button.complete'), exact: true }),
  ).toBeVisible();
  await expect(await phone.waitForMap()).toHaveAttribute('data-has-basemap', 'true');
  await page.getByRole('button', { name: translate('actions.back') }).click();
  await openTab({ page, translate }, 'Trips');
  await expect(page.getByText('Morning Walk')).toBeVisible();
  await openTab({ page, translate }, 'Settings');
  await expect(page.getByText(email)).toBeVisible();
});
