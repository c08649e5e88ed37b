import { movePoint } from '@/shared/geo';
import { createLargeGpxText } from '../test/routes/gpxFiles';
import { createRouteSteps } from './routeSteps';
import { createEmail, expect, getSeedPlace, test } from './support';

const stops = ['dragons-den', 'manggha', 'norbertine-convent'].map(getSeedPlace);
const stopIds = stops.map(({ id }) => id);

async function listOwnRoutes(api, email) {
  const { items } = await api.sendRequest('GET', '/routes', { email });
  return items.filter(({ isCurated }) => !isCurated);
}

test(
  'a fresh install has an empty My routes with a hint',
  { tag: '@acceptance-1' },
  async ({ page, phone, translate }) => {
    await phone.launchAsGuest();
    await createRouteSteps(page, translate).openRoutesTab('own');

    await expect(page.getByText('No routes of your own yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Copy a curated route' })).toBeVisible();
  },
);

test(
  'a copy with one stop cannot be saved',
  { tag: '@acceptance-4' },
  async ({ page, phone, translate }) => {
    await phone.launchSignedIn();
    await createRouteSteps(page, translate).openRoute('curated', 'Royal Road');
    await page.getByRole('button', { name: 'Copy & edit' }).click();
    const removeButtons = page.getByRole('button', { name: /^Remove / });
    await removeButtons.first().waitFor();
    for (let stopCount = await removeButtons.count(); stopCount > 1; stopCount -= 1) {
      await removeButtons.first().click();
      await expect(removeButtons).toHaveCount(stopCount - 1);
    }

    await expect(page.getByText('at least 2 stops')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save route' })).toBeDisabled();
  },
);

test(
  'a second device opens a shared route read-only and copies it',
  { tag: '@acceptance-5' },
  async ({ page, phone, secondPhone, api, translate }) => {
    const ownerEmail = createEmail();
    const route = await api.createRoute(ownerEmail, { stopIds });
    await phone.launchSignedIn(ownerEmail);
    await createRouteSteps(page, translate).openRoute('own', route.name);
    await page.getByRole('button', { name: 'Share', exact: true }).click();
    await page.getByRole('button', { name: 'Copy link' }).click();
    await expect(page.getByText('Link copied')).toBeVisible();
    const link = await page.evaluate(() => navigator.clipboard.readText());

    const recipientEmail = await secondPhone.launchSignedIn();
    await secondPhone.restartApp(link);
    await expect(secondPhone.page.getByRole('heading', { name: route.name })).toBeVisible();
    await expect(secondPhone.page.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(0);
    await secondPhone.page.getByRole('button', { name: 'Copy to my routes' }).click();

    await expect(secondPhone.page.getByRole('button', { name: 'Edit' })).toBeVisible();
    expect(await listOwnRoutes(api, recipientEmail)).toMatchObject([
      { sourceRouteId: route.id, stopIds },
    ]);
  },
);

test('a dragged stop and one added from the map are saved in order', async ({
  page,
  phone,
  api,
  translate,
}) => {
  const email = createEmail();
  const route = await api.createRoute(email, { stopIds: [stopIds[0], stopIds[2]] });
  await phone.launchSignedIn(email);
  await createRouteSteps(page, translate).openRoute('own', route.name);
  await page.getByRole('button', { name: 'Edit' }).click();
  await phone.waitForMap();

  const row = await page.getByRole('button', { name: /^Stop 1/ }).boundingBox();
  const handleX = row.x - 24;
  await page.mouse.move(handleX, row.y + row.height / 2);
  await page.mouse.down();
  // The list starts a drag only after the handle has been held still.
  await page.waitForTimeout(300);
  await page.mouse.move(handleX, row.y + row.height * 2, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: `Stop 2: ${stops[0].en.name}` })).toBeVisible();

  await page.getByRole('button', { name: 'Add stop from map' }).click();
  const addButton = page.getByRole('button', { name: 'Add to route' });
  // The pin appears once the places in view have loaded. Its head is north of its position.
  await expect(async () => {
    await phone.tapMap(movePoint(stops[1], 40, 0));
    await expect(addButton).toBeVisible({ timeout: 2000 });
  }).toPass();
  await addButton.click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save route' }).click();

  await expect(page.getByText('Saved to My routes')).toBeVisible();
  expect(await listOwnRoutes(api, email)).toMatchObject([
    { stopIds: [stopIds[2], stopIds[0], stopIds[1]] },
  ]);
});

test('a 15 MB GPX file shows a busy state and imports', async ({ page, phone, translate }) => {
  const steps = createRouteSteps(page, translate);
  await phone.launchAsGuest();
  await steps.openRoutesTab('own');
  await steps.getButton('routes:list.import').click();

  // Polls on animation frames, so it resolves only if the busy state is drawn before parsing.
  const busyState = page.waitForFunction(
    () => document.body.innerText.includes('Reading your file'),
    null,
    { timeout: 0 },
  );
  await steps.chooseGpxFile(createLargeGpxText(15 * 1024 * 1024));
  await busyState;

  await expect(page.getByText('229.2 km')).toBeVisible({ timeout: 120_000 });
});
