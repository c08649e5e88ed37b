import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../dev/devProcesses';
import {
  createEmail,
  CURATOR_EMAIL,
  expect,
  getSeedPlace,
  test as screenshotTest,
} from '../support';

const REMOTE_POSITION = { lat: 52.9, lon: 16.4 };
const PHOTO_PATH = join(REPOSITORY_DIRECTORY, 'assets/images/artwork/sign-in.png');
const LONGEST_NAME =
  'Zespół klasztorny Kanoników Regularnych Laterańskich z dzwonnicą i starym murem.';
const LONGEST_DESCRIPTION = 'Ceglany kościół stoi na wzgórzu nad rzeką. '.repeat(47).slice(0, 2000);

const test = screenshotTest.extend({
  pressButton: ({ page, translate }, provide) =>
    provide((key) =>
      page
        .getByRole('button', { name: translate(key) })
        .last()
        .click(),
    ),
  waitForText: ({ page, translate }, provide) =>
    provide((key) =>
      expect(page.getByText(translate(key)).filter({ visible: true }).first()).toBeVisible(),
    ),
});

test('place detail', async ({ page, phone, language, pressButton, captureScreen }) => {
  const place = getSeedPlace('st-marys-basilica');
  await phone.launchAsGuest({
    position: { lat: place.lat + 0.0002, lon: place.lon + 0.0003 },
    isAudioAccelerated: false,
  });
  await page.getByRole('searchbox').fill(place[language].name);
  await page.getByRole('button', { name: place[language].name }).first().click();
  await captureScreen('place-detail', 'filled');

  await pressButton('places:preview.play');
  await pressButton('places:detail.expandMap');
  await expect(page.getByText(/^0:(?!0[01])\d\d \//)).toBeVisible();
  await captureScreen('place-detail', 'playing');
});

test('place detail of a place that is withdrawn', async ({
  page,
  phone,
  api,
  waitForText,
  pressButton,
  captureScreen,
}) => {
  const fields = {
    ...REMOTE_POSITION,
    name: LONGEST_NAME,
    description: LONGEST_DESCRIPTION,
    address: LONGEST_NAME,
  };
  const { id } = await api.createPublishedPlace({ ...fields, language: 'pl', audioPath: null });
  await phone.launchAsGuest({ position: REMOTE_POSITION });
  await page.getByRole('button', { name: /5 km/ }).click();
  await captureScreen('map', 'longest');
  await page.getByRole('button', { name: LONGEST_NAME }).click();
  await captureScreen('place-detail', 'longest');

  await phone.updateSettings({ isAirplaneMode: true });
  const body = { status: 'rejected', rejectReason: 'Closed' };
  await api.sendRequest('PATCH', `/places/${id}/review`, { email: CURATOR_EMAIL, body });
  await phone.updateSettings({ isAirplaneMode: false });
  await waitForText('places:detail.unavailableTitle');
  await captureScreen('place-detail', 'unavailable');

  await phone.updateSettings({ isAirplaneMode: true });
  await waitForText('places:detail.errorTitle');
  await captureScreen('place-detail', 'error');

  await api.setFaults([{ kind: 'slow', path: `/places/${id}`, delayMs: 8000 }]);
  await phone.updateSettings({ isAirplaneMode: false });
  await captureScreen('place-detail', 'loading');
});

test('add place', async ({
  page,
  phone,
  language,
  translate,
  pressButton,
  waitForText,
  captureScreen,
}) => {
  const existingPlace = getSeedPlace('barbican');
  const getField = (key) => page.getByRole('textbox', { name: translate(`places:form.${key}`) });
  await phone.launchSignedIn(undefined, {
    position: { lat: existingPlace.lat - 0.00005, lon: existingPlace.lon + 0.00028 },
  });
  await pressButton('places:add.title');
  await waitForText('places:address.suggested');
  await captureScreen('add-place', 'empty');
  await pressButton('places:add.submit');
  await captureScreen('add-place', 'invalid');

  await pressButton('places:photo.add');
  await captureScreen('add-place', 'photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton('places:photo.library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('radio', { name: translate('categories.city') }).click();
  await getField('name').fill(existingPlace[language].name);
  await getField('description').fill(existingPlace[language].description.slice(0, 60));
  await captureScreen('add-place', 'filled');
  await pressButton('places:add.submit');
  await waitForText('places:add.duplicateMessage');
  await captureScreen('add-place', 'duplicate');

  await phone.updateSettings({ isAirplaneMode: true, position: { lat: 48.5, lon: 19.9 } });
  await getField('name').fill(LONGEST_NAME);
  await getField('description').fill(LONGEST_DESCRIPTION);
  await captureScreen('add-place', 'offline-longest');
  await page.waitForFunction(
    () => window.services.locationService.store.getState().position.lat < 49,
  );
  await pressButton('places:form.useMyLocation');
  await pressButton('places:add.submit');
  await waitForText('errors:api.outside_coverage_area');
  await captureScreen('add-place', 'error');
});

test('add place and my places without location', async ({
  page,
  phone,
  api,
  translate,
  pressButton,
  waitForText,
  captureScreen,
}) => {
  await phone.launchSignedIn(undefined, { access: { foreground: 'denied' } });
  await api.setFaults([{ kind: 'error', path: '/me/places' }]);
  await page.getByRole('tab', { name: translate('tabs.Settings') }).click();
  await pressButton('places:own.title');
  await waitForText('places:own.errorTitle');
  await captureScreen('my-places', 'error');

  await api.setFaults([{ kind: 'slow', path: '/me/places', delayMs: 6000 }]);
  await pressButton('actions.retry');
  await captureScreen('my-places', 'loading');
  await waitForText('places:own.emptyTitle');
  await captureScreen('my-places', 'empty');

  await pressButton('places:add.title');
  await captureScreen('add-place', 'permission-denied');
});

test('my places', async ({
  page,
  phone,
  api,
  language,
  translate,
  pressButton,
  waitForText,
  captureScreen,
}) => {
  const email = createEmail();
  const position = { lat: 53.3, lon: language === 'pl' ? 16.2 : 16.4 };
  const createPlace = (name, category) =>
    api.createPendingPlace(email, { ...position, name, category });
  const reviewPlace = ({ id }, body) =>
    api.sendRequest('PATCH', `/places/${id}/review`, { email: CURATOR_EMAIL, body });
  await reviewPlace(await createPlace('Stary młyn wodny', 'monument'), { status: 'published' });
  await reviewPlace(await createPlace(LONGEST_NAME, 'city'), {
    status: 'rejected',
    rejectReason: 'It stands on private land and cannot be seen from the road.',
  });
  await createPlace('Dąb przy leśniczówce', 'nature');
  await phone.launchSignedIn(email, { position });
  await page.getByRole('tab', { name: translate('tabs.Settings') }).click();
  await pressButton('places:own.title');
  await waitForText('places:status.published');
  await captureScreen('my-places', 'filled');

  for (const [name, state] of [
    ['Dąb', 'pending'],
    [LONGEST_NAME, 'rejected'],
  ]) {
    await page.getByRole('button', { name }).click();
    await captureScreen('place-detail', state);
    await pressButton('actions.close');
  }

  await phone.updateSettings({ isAirplaneMode: true });
  await pressButton('places:add.title');
  await waitForText('places:form.movePinHint');
  await page.getByRole('textbox', { name: translate('places:form.name') }).fill('Stary młyn');
  await page.getByRole('radio', { name: translate('categories.other') }).click();
  await pressButton('places:add.submit');
  await waitForText('sync:status.waiting');
  await captureScreen('my-places', 'offline');

  await phone.updateSettings({ isAirplaneMode: false });
  await waitForText('sync:status.failed');
  await expect(page.getByText(translate('places:add.queued'))).toBeHidden();
  await captureScreen('my-places', 'needs-attention');
});
