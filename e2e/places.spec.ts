import type { Page } from '@playwright/test';
import { expect, getSeedPlace, test } from './support';

/** Far from the starter catalog and from the places that other tests create. */
const REMOTE_POSITION = { lat: 52.61, lon: 16.11 };

/** Resolves to the number of taps, including those that focus a text field. */
async function addPlace(page: Page, name: string): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), true);
    return state;
  });
  await page.getByRole('button', { name: 'Add a place' }).click();
  await expect(page.getByText('Tap the map to move the pin')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).click();
  await page.keyboard.insertText(name);
  await page.getByRole('radio', { name: 'Nature' }).click();
  await page.getByRole('textbox', { name: 'Description' }).click();
  await page.keyboard.insertText('It shades a bench beside the cycle path.');
  await page.getByRole('button', { name: 'Submit place' }).click();
  return (await counter.jsonValue()).tapCount;
}

test('a place added in at most 5 taps is pending for its creator alone', async ({
  page,
  phone,
  api,
}) => {
  await phone.launchSignedIn(undefined, { position: REMOTE_POSITION });

  expect(await addPlace(page, 'Old oak by the road')).toBeLessThanOrEqual(5);

  await expect(page.getByRole('button', { name: /Old oak by the road/ })).toBeVisible();
  await expect
    .poll(() => phone.countMapFeatures())
    .toMatchObject({ 'pending-places': 1, places: 0 });
  expect((await api.sendRequest('GET', '/places?bbox=16.1,52.6,16.12,52.62')).items).toEqual([]);
});

test(
  'a place at latitude 48.5 is rejected and the form is kept',
  { tag: '@acceptance-9' },
  async ({ page, phone, api }) => {
    const email = await phone.launchSignedIn(undefined, { position: { lat: 48.5, lon: 19.9 } });

    await addPlace(page, 'Old oak abroad');

    await expect(page.getByText(/outside coverage area/i)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Old oak abroad');
    expect((await api.sendRequest('GET', '/me/places', { email })).items).toEqual([]);
  },
);

test('a pin opens its place, whose preview plays', async ({ page, phone }) => {
  const { lat, lon, en } = getSeedPlace('tyniec-abbey');
  await phone.launchAsGuest({ position: { lat: lat - 0.001, lon } });
  await expect.poll(() => phone.countMapFeatures()).toMatchObject({ places: 1, position: 2 });

  await phone.tapMap({ lat: lat + 0.0003, lon });
  await page.getByRole('button', { name: 'Play preview' }).click();

  await expect(page.getByRole('heading', { name: en.name })).toBeVisible();
  await expect.poll(() => phone.getOutput('clip')).toHaveLength(1);
});
