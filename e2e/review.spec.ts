import { CURATOR_EMAIL, createEmail, expect, getSeedClipPath, test } from './support';

/** Over 5 km from every other place, so that Nearby lists only this test's place. */
const position = { lat: 52.4312, lon: 20.1873 };
const PLACE_NAME = 'Windmill by the Ford';

async function openReviewCard(page, placeName) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Review queue/ }).click();
  const header = page.getByRole('button', { name: placeName });
  if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
}

test(
  'a new place is private until a curator approves it',
  { tag: '@acceptance-8' },
  async ({ page, phone, secondPhone, api }) => {
    await phone.launchSignedIn(createEmail(), { position });
    await page.getByRole('button', { name: 'Add a place' }).first().click();
    await page.getByRole('textbox', { name: 'Name' }).fill(PLACE_NAME);
    await page.getByRole('radio', { name: 'Monument' }).click();
    await page.getByRole('button', { name: 'Submit place' }).click();
    await expect.poll(() => phone.countMapFeatures()).toMatchObject({ 'pending-places': 1 });

    await secondPhone.launchSignedIn(createEmail(), { position });
    await expect(secondPhone.page.getByText('No places within 5 km')).toBeVisible();

    await page.evaluate(() => window.services.accountService.signOut());
    await phone.launchSignedIn(CURATOR_EMAIL);
    await openReviewCard(page, PLACE_NAME);
    await page.getByRole('button', { name: 'Approve' }).click();
    await expect(page.getByText(`Published “${PLACE_NAME}”`)).toBeVisible();

    await secondPhone.restartApp();
    await expect(secondPhone.page.getByRole('button', { name: PLACE_NAME })).toBeVisible();
    await expect.poll(() => secondPhone.countMapFeatures()).toMatchObject({ places: 1 });
  },
);

test('a curator records one language, uploads the other and listens', async ({
  page,
  phone,
  api,
}) => {
  const email = createEmail();
  const place = await api.createPendingPlace(email, {
    name: 'Ferry Landing',
    lat: 52.2,
    lon: 18.6,
  });
  await phone.launchSignedIn(CURATOR_EMAIL, { timeScale: 1, isAudioAccelerated: false });
  await openReviewCard(page, place.name);

  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('timer')).toContainText(/[1-9]/);
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByRole('button', { name: 'Remove audio' })).toBeVisible();

  await page.getByRole('radio', { name: 'Polski' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Upload audio' }).click();
  await (await fileChooser).setFiles(getSeedClipPath('barbican'));
  await expect(page.getByRole('button', { name: 'Remove audio' })).toBeVisible();
  await page.getByRole('button', { name: 'Listen' }).click();

  await expect(page.getByRole('progressbar', { name: 'Preview progress' })).toHaveAttribute(
    'aria-valuenow',
    /[1-9]/,
  );
  expect(await api.sendRequest('GET', `/places/${place.id}`, { email })).toMatchObject({
    audioPath: expect.stringMatching(/\.wav$/),
    translations: { pl: { audioPath: expect.stringMatching(/\.m4a$/) } },
  });
});
