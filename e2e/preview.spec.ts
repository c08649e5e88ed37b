import kazimierz from '../server/dev/seed/routes/kazimierz.json';
import { expect, getSeedPlace, test } from './support';

const GPX_TEXT = `<gpx version="1.1"><trk><trkseg>
  <trkpt lat="52.2297" lon="21.0122"/><trkpt lat="52.2397" lon="21.0122"/>
</trkseg></trk></gpx>`;

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1000, height: 920 } });

  test('the app has the size of a phone, beside a panel that loads a GPX ride', async ({
    page,
    api,
  }) => {
    await page.addInitScript((apiUrl) => (window.previewOptions = { apiUrl }), api.url);
    await page.goto('/');
    const panel = page.getByRole('complementary', { name: 'Simulator' });
    const fileChooser = page.waitForEvent('filechooser');
    await panel.getByRole('button', { name: 'GPX file…' }).click();
    await (
      await fileChooser
    ).setFiles({
      name: 'ride.gpx',
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(GPX_TEXT),
    });

    await expect(panel).toContainText('52.2297, 21.0122');
    await expect(page.frameLocator('iframe').locator('#root')).toHaveCSS('width', '390px');
  });
});

test('a tour starts the ride and plays a clip aloud', async ({ page, phone }) => {
  await phone.launchApp({ isAutoRideEnabled: true, isAudioAccelerated: false });
  await page.evaluate(() =>
    window.services.tourController.startTour({ kind: 'freeRide', mode: 'bike' }),
  );

  await expect.poll(() => phone.getPlayedPlaceNames()).not.toEqual([]);
  const { ride } = await page.evaluate(() => window.simulator.store.getState());
  expect(ride.travelledM).toBeGreaterThan(0);
});

test("a route tour rides along the route's own line", async ({ page, phone, api }) => {
  const { items: routes } = await api.sendRequest('GET', '/routes');
  const route = routes.find(({ id }) => id === kazimierz.id);
  await phone.launchApp({ isAutoRideEnabled: true });
  await page.evaluate((options) => window.services.tourController.startTour(options), {
    kind: 'route',
    route,
  });

  const secondStopName = getSeedPlace(kazimierz.stopSlugs[1]).en.name;
  // The route was not downloaded, so its stops are spoken.
  await expect.poll(() => phone.getSpokenTexts()).toContain(secondStopName);
});

test('simulated time does not go backwards across a restart', async ({ page, phone }) => {
  const getTimeMs = () => page.evaluate(() => window.services.adapters.clock.getTimeMs());
  await phone.launchApp();
  await phone.skipTime(3_600_000);
  const timeBeforeRestartMs = await getTimeMs();
  await phone.restartApp();

  expect(await getTimeMs()).toBeGreaterThanOrEqual(timeBeforeRestartMs);
});

test('in airplane mode the map draws tiles only from an offline pack', async ({ page, phone }) => {
  async function restartInAirplaneMode() {
    await phone.updateSettings({ isAirplaneMode: true });
    await phone.restartApp();
    await page.waitForFunction(() => window.services.mapStyleService.store.getState()['light-en']);
    return phone.waitForMap();
  }

  await phone.launchAsGuest();
  await expect(await phone.waitForMap()).toHaveAttribute('data-has-basemap', 'true');
  await expect(await restartInAirplaneMode()).toHaveAttribute('data-has-basemap', 'false');

  await phone.updateSettings({ isAirplaneMode: false });
  await page.evaluate(() =>
    window.services.adapters.offlineMapStore.downloadPack({
      name: 'old-town',
      styleUrl: window.services.mapStyleService.styleUrl,
      bounds: [19.92, 50.05, 19.96, 50.08],
      minZoom: 12,
      maxZoom: 15,
      signal: new AbortController().signal,
      onProgress: () => {},
    }),
  );
  await expect(await restartInAirplaneMode()).toHaveAttribute('data-has-basemap', 'true');
});
