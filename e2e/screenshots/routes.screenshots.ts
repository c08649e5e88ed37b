import { decodeRouteLine } from '@/features/routes/services/routeLine';
import { createGpxText, createTrackXml } from '../../test/routes/gpxFiles';
import { createRouteSteps } from '../routeSteps';
import { createEmail, CURATOR_EMAIL, getSeedPlace, test } from '../support';

const ROYAL_ROAD = /Royal Road|Droga Królewska/;
const LONGEST_NAME =
  'Długa pętla przez Stare Miasto, Kazimierz, Podgórze i wszystkie kopce w Krakowie';
const stopIds = ['barbican', 'cloth-hall', 'wawel-castle'].map((slug) => getSeedPlace(slug).id);

test('routes as a guest', async ({ page, phone, api, translate, captureScreen }) => {
  const { openRoutesTab, openRoute, getButton, getText } = createRouteSteps(page, translate);
  await api.setFaults([{ kind: 'error', path: '/routes' }]);
  await phone.launchAsGuest();
  await openRoutesTab('own');
  await captureScreen('routes', 'empty');
  await openRoutesTab('curated');
  await getText('routes:list.loadFailed').waitFor();
  await captureScreen('routes', 'error');
  await api.setFaults([{ kind: 'slow', delayMs: 5000, path: '/routes', count: 1 }]);
  await getButton('common:actions.retry').click();
  await captureScreen('routes', 'loading');
  await page.getByRole('button', { name: ROYAL_ROAD }).waitFor();
  await captureScreen('routes', 'filled');
  await getButton('routes:list.create').click();
  await captureScreen('routes', 'new-route');
  await getButton('common:actions.close').click();
  await openRoute('curated', ROYAL_ROAD);
  await captureScreen('route-detail', 'filled');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 600);
  await captureScreen('route-detail', 'timeline');
  await getButton('common:actions.back').click();
  await phone.updateSettings({ isAirplaneMode: true });
  await getButton('routes:list.search').click();
  await page.getByRole('searchbox').fill('wawel');
  await captureScreen('routes', 'offline');
});

test('own routes and the editor', async ({ page, phone, api, translate, captureScreen }) => {
  const { openRoutesTab, openRoute, getButton } = createRouteSteps(page, translate);
  const email = createEmail();
  const { items } = await api.sendRequest('GET', '/places?bbox=19,49,21,51');
  await api.createRoute(email, {
    name: LONGEST_NAME,
    mode: 'bike',
    stopIds: items.slice(0, 50).map(({ id }) => id),
  });
  const route = await api.createRoute(email, { stopIds });
  await phone.launchSignedIn(email);
  await openRoute('own', LONGEST_NAME);
  await captureScreen('route-detail', 'longest');
  await getButton('common:actions.edit').click();
  await captureScreen('route-editor', 'longest');
  await getButton('common:actions.close').click();
  await getButton('common:actions.back').click();

  await openRoute('own', route.name);
  await getButton('routes:detail.share').click();
  await getButton('routes:share.copy').waitFor();
  await captureScreen('route-detail', 'share');
  await getButton('common:actions.close').click();
  await getButton('common:actions.edit').click();
  const removeButton = page
    .getByRole('button', { name: translate('routes:editor.removeStop', { name: '' }) })
    .first();
  await removeButton.click();
  await removeButton.click();
  await captureScreen('route-editor', 'error');
  await getButton('routes:editor.undo').click();
  await phone.updateSettings({ isAirplaneMode: true });
  await getButton('routes:form.save').click();
  await captureScreen('route-detail', 'offline');
  await getButton('common:actions.back').click();
  await openRoutesTab('own');
  await captureScreen('routes', 'longest');
});

test('editing a copy', async ({ page, phone, translate, captureScreen }) => {
  const { openRoute, getButton } = createRouteSteps(page, translate);
  await phone.launchSignedIn();
  await openRoute('curated', ROYAL_ROAD);
  await getButton('routes:detail.copyAndEdit').click();
  await page
    .getByRole('button', { name: translate('routes:editor.stopLabel', { number: 2, name: '' }) })
    .click();
  await captureScreen('route-editor', 'filled');
  await getButton('routes:editor.addStop').click();
  await page.getByRole('searchbox').fill('Manggha');
  await page.getByRole('button', { name: 'Manggha' }).click();
  await captureScreen('route-editor', 'add-stop');
});

test('a shared route, a new route and publishing', async ({
  page,
  phone,
  api,
  translate,
  captureScreen,
}) => {
  const { openRoute, getButton, getText } = createRouteSteps(page, translate);
  const email = CURATOR_EMAIL;
  const route = await api.createRoute(email, { stopIds });
  const { url } = await api.sendRequest('POST', `/routes/${route.id}/share`, { email });
  await phone.launchSignedIn(email);
  await openRoute('own', route.name);
  await getText('routes:publish.action').click();
  await captureScreen('route-detail', 'publish');
  await phone.restartApp(url);
  await getButton('routes:shared.copy').waitFor();
  await captureScreen('route-detail', 'shared');
  await api.sendRequest('DELETE', `/routes/${route.id}`, { email });
  await phone.restartApp(url);
  await getText('routes:shared.revoked.title').waitFor();
  await captureScreen('route-detail', 'error');
  await getButton('routes:detail.browse').click();
  await getButton('routes:list.create').click();
  await getText('routes:list.plan').click();
  await captureScreen('route-editor', 'empty');
});

test('GPX import', async ({ page, phone, api, translate, captureScreen }) => {
  const { openRoutesTab, chooseGpxFile, getButton, getText } = createRouteSteps(page, translate);
  const { items } = await api.sendRequest('GET', '/routes');
  const ride = items.find((route) => route.stopIds.includes(getSeedPlace('tyniec-abbey').id));
  const line = decodeRouteLine(ride);
  const tracksXml = [
    createTrackXml(line, 'Kraków – Tyniec'),
    createTrackXml(
      line.map(({ lat, lon }) => ({ lat: lat + 0.1, lon })),
      LONGEST_NAME,
    ),
    createTrackXml(
      line.map(({ lat, lon }) => ({ lat: lat + 2, lon })),
      'Mazowsze',
    ),
  ];
  await phone.launchAsGuest();
  await openRoutesTab('own');
  await getButton('routes:list.import').click();
  await captureScreen('gpx-import', 'empty');
  await chooseGpxFile(createGpxText(''));
  await getText('routes:import.failed').waitFor();
  await captureScreen('gpx-import', 'error');
  await chooseGpxFile(createGpxText(tracksXml.join('')), 'routes:import.chooseAnother');
  await getText('routes:import.tracks.title').waitFor();
  await captureScreen('gpx-import', 'tracks');
  await page.getByText('Kraków – Tyniec').click();
  await getText('routes:import.guest').waitFor();
  await captureScreen('gpx-import', 'guest');
  await page.getByRole('checkbox').nth(8).scrollIntoViewIfNeeded();
  await captureScreen('gpx-import', 'filled');
  await getButton('routes:import.tracks.change').click();
  await page.getByText(LONGEST_NAME).click();
  await getText('routes:import.tooFewPlaces.title').waitFor();
  await captureScreen('gpx-import', 'too-few-places');
  await phone.updateSettings({ isAirplaneMode: true });
  await getButton('routes:import.tracks.change').click();
  await page.getByText('Mazowsze').click();
  await getText('routes:import.incomplete.title').waitFor();
  await captureScreen('gpx-import', 'offline');

  await getButton('common:actions.close').click();
  await getButton('routes:list.import').click();
  await page.evaluate(() => {
    const pendingFile = { name: 'ride.gpx', sizeBytes: 1, readBytes: () => new Promise(() => {}) };
    window.services.adapters.filePicker.pickDocument = async () => pendingFile;
  });
  await getButton('routes:import.choose').click();
  await captureScreen('gpx-import', 'loading');
});
