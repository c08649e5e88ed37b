import { expect, test } from '../support';

const GRODZKA_STREET = { lat: 50.0585, lon: 19.9381 };

test('map with places', async ({ page, phone, translate, captureScreen }) => {
  await phone.launchAsGuest({ position: GRODZKA_STREET });
  const sheetHeader = page.getByRole('button', { name: /5 km/ });
  await expect(sheetHeader).toBeVisible();
  await captureScreen('map', 'filled');

  await sheetHeader.click();
  await expect(sheetHeader).toHaveAttribute('aria-expanded', 'true');
  await captureScreen('map', 'nearby');
  await sheetHeader.click();

  await page.getByRole('searchbox').click();
  await captureScreen('map', 'search-hint');
  await page.getByRole('searchbox').fill('zamek');
  await expect(page.getByText(/Malbork/).first()).toBeAttached();
  await captureScreen('map', 'search');
  await phone.updateSettings({ isAirplaneMode: true });
  await page.getByRole('searchbox').fill('xyz');
  await expect(page.getByText(translate('map:search.cachedOnly'))).toBeVisible();
  await captureScreen('map', 'search-empty');
  await page.getByRole('button', { name: translate('map:search.close') }).click();

  await page.getByRole('checkbox', { name: translate('categories.monument') }).click();
  await captureScreen('map', 'offline');
});

test('map without places', async ({ page, phone, api, translate, captureScreen }) => {
  await api.setFaults([{ kind: 'error', path: '/places' }]);
  await phone.launchAsGuest({ position: GRODZKA_STREET });
  await expect(page.getByText(translate('map:loadFailed'))).toBeVisible();
  await captureScreen('map', 'error');

  await phone.updateSettings({ isAirplaneMode: true });
  await captureScreen('map', 'offline-empty');

  await page.route(/\/places\?/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await phone.updateSettings({ isAirplaneMode: false });
  await expect(page.getByText(translate('map:nearby.emptyTitle'))).toBeVisible();
  await captureScreen('map', 'empty');
});

test('map without full location access', async ({ phone, captureScreen }) => {
  await phone.launchAsGuest({ access: { foreground: 'denied' }, hasGpsSignal: false });
  await captureScreen('map', 'permission-denied');
  await phone.setAccess({ isServiceEnabled: false });
  await captureScreen('map', 'location-off');
  await phone.setAccess({ foreground: 'undetermined', isServiceEnabled: true });
  await captureScreen('map', 'permission-explanation');
  await phone.setAccess({ foreground: 'granted' });
  await captureScreen('map', 'loading');
  await phone.setAccess({ isPrecise: false });
  await phone.updateSettings({ hasGpsSignal: true });
  await expect(phone.page.getByRole('button', { name: /5 km/ })).toBeVisible();
  await captureScreen('map', 'approximate-location');
});
