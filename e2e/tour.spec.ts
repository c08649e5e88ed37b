import { createLineIndex } from '@/shared/geo/lineIndex';
import { movePoint } from '@/shared/geo';
import { createRouteSteps } from './routeSteps';
import { createEmail, expect, test } from './support';
import { endTour, startFreeRide, startOpenRoute } from './tourSteps';

// Each test rides in its own empty area, because published places stay for the rest of the run.
const FREE_RIDE_START = { lat: 51.3, lon: 20.1 };
const QUEUE_START = { lat: 51.4, lon: 20.1 };
const RECORDING_START = { lat: 51.55, lon: 20.1 };
const SCREEN_ON_START = { lat: 51.7, lon: 20.1 };

test(
  'a locked phone plays a place 70 m away once, and the trip is in Trips',
  { tag: '@acceptance-2' },
  async ({ page, phone, api, translate }) => {
    const closestPoint = movePoint(FREE_RIDE_START, 250, 90);
    await api.createPublishedPlace({ name: 'Old Mill', ...movePoint(closestPoint, 70, 0) });
    await phone.launchAsGuest({ position: FREE_RIDE_START });
    await startFreeRide({ page, translate });

    await phone.updateSettings({ isLocked: true });
    await phone.rideThrough([movePoint(closestPoint, 250, 90), FREE_RIDE_START]);
    await phone.updateSettings({ isLocked: false });

    expect(await phone.getPlayedPlaceNames()).toEqual(['Old Mill']);
    await endTour({ page, translate });
    await expect(page.getByText('1 of 1 story heard')).toBeVisible();
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('button', { name: /Free Ride.*1\.0\skm/ })).toBeVisible();
  },
);

test(
  'two stops 20 m apart play whole, one after the other',
  { tag: '@acceptance-3' },
  async ({ page, phone, api, translate }) => {
    const email = createEmail();
    const places = [
      await api.createPublishedPlace({ name: 'Belfry', ...movePoint(QUEUE_START, 9, 270) }),
      await api.createPublishedPlace({ name: 'Granary', ...movePoint(QUEUE_START, 11, 90) }),
    ];
    const route = await api.createRoute(email, {
      mode: 'walk',
      stopIds: places.map(({ id }) => id),
    });
    await phone.launchSignedIn(email, { position: QUEUE_START });
    await createRouteSteps(page, translate).openRoute('own', route.name);
    await startOpenRoute({ page, translate });

    await phone.skipTime(120_000);

    expect(await phone.getPlayedPlaceNames()).toEqual(['Belfry', 'Granary']);
    const [firstClip, secondClip] = await phone.getClipPlaybacks();
    expect(secondClip.startedAtMs - firstClip.startedAtMs).toBeGreaterThanOrEqual(
      places[0].audioDurationS * 1000,
    );
  },
);

test(
  'a 2 km tour is saved with its distance and its line',
  { tag: '@acceptance-6' },
  async ({ page, phone, translate }) => {
    const corner = movePoint(RECORDING_START, 1200, 90);
    const line = [RECORDING_START, corner, movePoint(corner, 800, 0)];
    await phone.launchAsGuest({ position: RECORDING_START });
    await startFreeRide({ page, translate });

    await phone.rideThrough(line, 30);
    await endTour({ page, translate });

    await expect.poll(() => phone.countMapFeatures('all')).toMatchObject({ track: 1 });
    const track = await page.evaluate(() => {
      const { store, loadTrack } = window.services.tripService;
      return loadTrack(store.getState().trips[0].id);
    });
    const trackIndex = createLineIndex(track);
    expect(line.filter((point) => !trackIndex.findClosestPass(point, 20))).toEqual([]);
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('button', { name: /Free Ride.*2\.0\skm/ })).toBeVisible();
  },
);

test(
  'without "always" location the tour warns and runs only with the screen on',
  { tag: '@acceptance-11' },
  async ({ page, phone, api, translate }) => {
    const getPoint = (eastM) => movePoint(SCREEN_ON_START, eastM, 90);
    await api.createPublishedPlace({ name: 'Manor', ...getPoint(200) });
    await api.createPublishedPlace({ name: 'Windmill', ...getPoint(550) });
    await phone.launchAsGuest({
      position: SCREEN_ON_START,
      access: { background: 'undetermined' },
    });
    await phone.denyPrompt('background');

    await startFreeRide({ page, translate });

    await expect(page.getByText('The tour runs only while the screen is on')).toBeVisible();
    await phone.updateSettings({ isLocked: true });
    await phone.rideThrough([getPoint(400)]);
    await phone.updateSettings({ isLocked: false });
    await phone.rideThrough([getPoint(600)]);
    expect(await phone.getPlayedPlaceNames()).toEqual(['Windmill']);
  },
);
