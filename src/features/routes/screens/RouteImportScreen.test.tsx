import { fireEvent, screen } from '@testing-library/react-native';
import { encodePolyline } from '@/shared/geo';
import { createGpxText, createPoint, createTrackXml } from '@test/routes/gpxFiles';
import { pressButton } from '@test/interactions';
import { createPage } from '@test/mockApi';
import { createPlace, createProfile } from '@test/records';
import { renderApp } from '@test/renderApp';
import { createPickedFile } from '../../../../dev/standIns/standInDialogs';

const POINTS = [createPoint(0), createPoint(3000)];
const GPX_FILE = createPickedFile('ride.gpx', createGpxText(createTrackXml(POINTS, 'Day 1')));
const places = [
  createPlace({ name: 'Chapel', ...createPoint(500, 30) }),
  createPlace({ name: 'Manor', ...createPoint(1000, 300) }),
  createPlace({ name: 'Mill', ...createPoint(2000, 30) }),
];
const replies = { 'GET /places': createPage(places) };

async function importFile(file, options) {
  const app = await renderApp('RouteImport', { replies, ...options });
  app.adapters.filePicker.setResult(file);
  await pressButton('Choose a GPX file');
  return app;
}

test('shows a busy state while the file is read', async () => {
  await importFile({ ...GPX_FILE, readBytes: () => new Promise(() => {}) });

  expect(await screen.findByText('Reading your file')).toBeOnTheScreen();
});

test('another encoding gets advice on saving the file', async () => {
  await importFile(createPickedFile('ride.gpx', Buffer.from('<gpx>Kraków</gpx>', 'latin1')));

  expect(await screen.findByText(/set the encoding to UTF-8/)).toBeOnTheScreen();
});

test('a file with several tracks lets the user choose', async () => {
  await importFile(
    createPickedFile(
      'tour.gpx',
      createGpxText(createTrackXml(POINTS, 'Day 1') + createTrackXml(POINTS, 'Day 2')),
    ),
  );
  await pressButton(/Day 2/);

  expect(await screen.findByDisplayValue('Day 2')).toBeOnTheScreen();
});

test('saves the places in range together with one that the user adds', async () => {
  const { services } = await importFile(GPX_FILE, { profile: createProfile() });
  await fireEvent.press(
    await screen.findByRole('checkbox', { name: /300\sm off the route/, checked: false }),
  );
  await pressButton('Save route');
  await screen.findByText(/^Saved on this phone/);

  expect(services.routeService.store.getState().ownRoutes).toMatchObject([
    { name: 'Day 1', distanceM: 3000, stopIds: places.map(({ id }) => id) },
  ]);
});

test('a guest can follow the line in a Free Ride', async () => {
  const { navigation } = await importFile(GPX_FILE);
  await screen.findByText(/As a guest you can follow its line/);
  await pressButton('Free Ride');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TourPreparation',
    params: { guideLine: { name: 'Day 1', polyline: encodePolyline(POINTS) } },
  });
});

test('offers a Free Ride instead of saving when fewer than 2 places are near', async () => {
  await importFile(GPX_FILE, {
    profile: createProfile(),
    replies: { 'GET /places': createPage([places[0]]) },
  });
  await screen.findByText('Too few places for a route');

  expect(screen.getByRole('button', { name: 'Free Ride' })).toBeEnabled();
  expect(screen.queryByText('Save route')).toBeNull();
});

test('says so when the places could not be loaded', async () => {
  await importFile(GPX_FILE, { replies: {} });

  expect(await screen.findByText('Some places could not be loaded')).toBeOnTheScreen();
});

test("a trip's line opens without asking for a file", async () => {
  const line = { name: 'Morning walk', mode: 'walk', polyline: encodePolyline(POINTS) };
  await renderApp('RouteImport', { replies, params: { line } });

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
