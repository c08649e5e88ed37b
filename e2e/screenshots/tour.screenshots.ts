import { movePoint } from '@/shared/geo';
import { createRouteSteps } from '../routeSteps';
import royalRoad from '../../server/dev/seed/routes/royal-road.json';
import { createEmail, expect, getSeedPlace, test } from '../support';
import { startFreeRide, startOpenRoute, startPreparedTour } from '../tourSteps';

const REMOTE_POINT = { lat: 52.9, lon: 21.9 };

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('route tour', async ({ page, phone, language, translate, captureScreen }) => {
  await phone.launchAsGuest({ position: getSeedPlace('barbican') });
  await createRouteSteps(page, translate).openRoute('curated', royalRoad[language].name);
  await pressButton(page, translate('routes:detail.start'));
  await expect(page.getByText(translate('offline:phases.complete.title'))).toBeVisible();
  await captureScreen('tour-preparation', 'filled');

  await startPreparedTour({ page, translate });
  await phone.updateSettings({ isLocked: true });
  await phone.rideThrough(
    royalRoad.legs
      .slice(0, 2)
      .flat()
      .map(([lon, lat]) => ({ lat, lon })),
    5,
  );
  await phone.updateSettings({ isLocked: false });
  await pressButton(page, translate('tour:clip.repeat'));
  await phone.skipTime(8000);
  await captureScreen('active-tour', 'filled');

  await pressButton(page, translate('tour:controls.pause'));
  await captureScreen('active-tour', 'paused');

  await pressButton(page, translate('tour:controls.end'));
  await captureScreen('active-tour', 'end');

  await pressButton(page, translate('tour:end.cancel'));
  await pressButton(page, translate('tour:controls.resume'));
  await pressButton(page, translate('tour:map.expand'));
  await captureScreen('active-tour', 'expanded-map');

  await phone.restartApp();
  await expect(page.getByText(translate('tour:recovery.title'))).toBeVisible();
  await captureScreen('active-tour', 'recovery');
});

test('free ride', async ({ page, phone, translate, captureScreen }) => {
  const place = getSeedPlace('manggha');
  await phone.launchAsGuest({ position: movePoint(place, 130, 250) });
  await startFreeRide({ page, translate });
  await phone.skipTime(3000);
  await captureScreen('active-tour', 'empty');

  await pressButton(page, translate('tour:controls.end'));
  await captureScreen('active-tour', 'discard');

  await pressButton(page, translate('tour:end.cancel'));
  await phone.rideThrough([place], 20);
  await captureScreen('active-tour', 'free-ride');

  await page.getByRole('button', { name: /Manggha/ }).click();
  await captureScreen('active-tour', 'clip-text');

  await pressButton(page, translate('actions.close'));
  await pressButton(page, translate('tour:map.minimize'));
  await captureScreen('active-tour', 'minimized');
});

test('tour permissions', async ({ page, phone, translate, captureScreen }) => {
  await phone.launchAsGuest({ position: REMOTE_POINT, access: { background: 'undetermined' } });
  await pressButton(page, translate('freeRide'));
  await captureScreen('tour-preparation', 'permission-prompt');

  await phone.setAccess({ background: 'denied' });
  await captureScreen('tour-preparation', 'permission-denied');

  await startPreparedTour({ page, translate });
  await captureScreen('active-tour', 'permission-denied');

  await phone.setAccess({ isServiceEnabled: false });
  await pressButton(page, translate('tour:warnings.locationServiceOff.title'));
  await captureScreen('active-tour', 'error');
});

test('tour download', async ({ page, phone, api, translate, captureScreen }) => {
  await api.setFaults([{ kind: 'slow', path: '/places', delayMs: 60_000 }]);
  await phone.launchAsGuest();
  await pressButton(page, translate('freeRide'));
  await captureScreen('tour-preparation', 'loading');

  await phone.updateSettings({ isAirplaneMode: true });
  await expect(page.getByText(translate('tour:preparation.noPlaces.message'))).toBeVisible();
  await captureScreen('tour-preparation', 'offline');
});

test('longest tour', async ({ page, phone, api, translate, captureScreen }) => {
  const email = createEmail();
  const name =
    'Drewniany kościół Podwyższenia Krzyża Świętego i Matki Boskiej Częstochowskiej II'.slice(
      0,
      80,
    );
  const start = movePoint(REMOTE_POINT, 40_000, 0);
  const stopIds = [];
  for (let index = 0; index < 50; index += 1) {
    stopIds.push(
      (await api.createPublishedPlace({ name, ...movePoint(start, index * 400, 90) })).id,
    );
  }
  await api.createRoute(email, { name, stopIds, mode: 'bike' });
  await phone.launchSignedIn(email, { position: start });
  await createRouteSteps(page, translate).openRoute('own', name);
  await startOpenRoute({ page, translate });
  await phone.skipTime(15_000);
  await captureScreen('active-tour', 'longest');
});
