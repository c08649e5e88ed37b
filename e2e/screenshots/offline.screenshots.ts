import { randomUUID } from 'node:crypto';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { createRouteSteps } from '../routeSteps';
import { expect, getSeedPlace, test } from '../support';
import { completeDownload, fetchCuratedRoutes, saveTripAlongRoute } from '../tripSteps';

async function openFromSettings(page, translate, titleKey) {
  await page.getByRole('tab', { name: translate('tabs.Settings') }).click();
  await page.getByRole('button', { name: translate(titleKey) }).click();
}

test('route download', async ({ page, phone, api, language, translate, captureScreen }) => {
  const [route] = await fetchCuratedRoutes(api);
  const confirmButton = page.getByRole('button', {
    name: translate('offline:estimate.confirm', { size: '' }),
  });
  await phone.launchAsGuest();
  await createRouteSteps(page, translate).openRoute('curated', getLocalizedName(route, language));
  await page.getByRole('button', { name: translate('offline:button.start') }).click();
  await expect(confirmButton).toBeVisible();
  await captureScreen('downloads', 'route-size');

  await api.setFaults([{ kind: 'slow', path: '/media', delayMs: 2000 }]);
  await confirmButton.click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /[1-9]/);
  await captureScreen('downloads', 'route-progress');

  await api.setFaults([]);
  await expect(page.getByText(translate('offline:phases.complete.title'))).toBeVisible();
  await captureScreen('downloads', 'route-complete');
});

test('downloads', async ({ page, phone, api, translate, captureScreen }) => {
  const targets = (await fetchCuratedRoutes(api)).map((route) => ({ kind: 'route', route }));
  await phone.launchAsGuest();
  await openFromSettings(page, translate, 'offline:title');
  await captureScreen('downloads', 'empty');

  await completeDownload(page, { kind: 'area', center: getSeedPlace('cloth-hall') });
  await completeDownload(page, targets[0]);
  await completeDownload(page, targets[1]);
  await api.setFaults([{ kind: 'slow', path: '/media', delayMs: 3000 }]);
  const slowDownload = completeDownload(page, targets[2]);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /[1-9]/);
  await captureScreen('downloads', 'filled');

  await api.setFaults([{ kind: 'error', path: '/media' }]);
  await slowDownload;
  await completeDownload(page, targets[3]);
  await page.evaluate(() => window.services.adapters.fileStore.setDiskFull(true));
  await completeDownload(page, targets[4]);
  await page.evaluate(() => window.services.adapters.fileStore.setDiskFull(false));
  await captureScreen('downloads', 'error');

  await phone.updateSettings({ isAirplaneMode: true });
  await completeDownload(page, targets[4]);
  await captureScreen('downloads', 'offline');
  await page
    .getByRole('button', { name: translate('offline:actions.remove') })
    .first()
    .click();
  await captureScreen('downloads', 'remove');
});

test('sync queue', async ({ page, phone, api, language, translate, captureScreen }) => {
  const [route] = await fetchCuratedRoutes(api);
  await phone.launchSignedIn();
  await openFromSettings(page, translate, 'sync:title');
  await captureScreen('sync-queue', 'empty');

  await api.setFaults([
    { kind: 'error', path: '/feedback', status: 422 },
    { kind: 'error', path: '/trips', status: 401, code: 'unauthenticated' },
  ]);
  await phone.updateSettings({ isAirplaneMode: true });
  await page.evaluate((request) => window.services.feedbackService.sendFeedback(request), {
    id: randomUUID(),
    text: getSeedPlace('barbican')[language].description,
  });
  await saveTripAlongRoute(page, route, { language });
  await captureScreen('sync-queue', 'offline');

  await phone.updateSettings({ isAirplaneMode: false });
  await expect(page.getByText(translate('sync:notice.sessionExpired')).last()).toBeVisible();
  await captureScreen('sync-queue', 'error');
  await page
    .getByRole('button', { name: translate('sync:discard.confirm') })
    .first()
    .click();
  await captureScreen('sync-queue', 'discard');
});
