import { screen } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { createDownloadApp, createNarratedPlace } from '@test/offline/createDownloadApp';
import { MAIN_SQUARE } from '@test/records';
import { renderApp } from '@test/renderApp';

let app;

beforeEach(async () => {
  app = await createDownloadApp();
});

async function renderAfterDownload(target = app.target, screenName = 'Downloads') {
  await app.downloadService.startDownload(target);
  await renderApp(screenName, { app });
}

test('suggests a route when nothing is downloaded', async () => {
  await renderApp('Downloads', { app });

  expect(screen.getByRole('button', { name: 'Browse routes' })).toBeOnTheScreen();
});

test('lists a route with its size', async () => {
  await renderAfterDownload();

  expect(screen.getByText('The Royal Road')).toBeOnTheScreen();
  expect(screen.getByText('4 stories and the map · 1.1 MB')).toBeOnTheScreen();
});

test('shows no clip count for a route without clips', async () => {
  for (const place of app.catalog) place.audioPath = null;

  await renderAfterDownload();

  expect(screen.getByText('Places and the map · 700 kB')).toBeOnTheScreen();
});

test('lists Free Ride areas together', async () => {
  await renderAfterDownload({ kind: 'area', center: MAIN_SQUARE });

  expect(screen.getByText('Saved automatically · 800 kB')).toBeOnTheScreen();
});

test('shows the total size in Settings', async () => {
  await renderAfterDownload(app.target, 'Settings');

  expect(screen.getByRole('button', { name: /Downloads/ })).toHaveTextContent(/1\.1 MB/);
});

test('removes a download after confirmation', async () => {
  await renderAfterDownload();

  await pressButton('Remove download: The Royal Road');
  await pressButton('Remove download');

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

test('says that an offline download will continue', async () => {
  app.adapters.networkMonitor.setOnline(false);

  await renderAfterDownload();

  expect(screen.getByText(/continues when you are back online/)).toBeOnTheScreen();
});

test('finishes on retry once the disk has space', async () => {
  app.adapters.fileStore.setDiskFull(true);
  await renderAfterDownload();
  expect(screen.getByText(/Your phone is full/)).toBeOnTheScreen();
  app.adapters.fileStore.setDiskFull(false);

  await pressButton('Try again');

  expect(await screen.findByText(/4 stories and the map/)).toBeOnTheScreen();
});

test('finishes a large download when the user allows mobile data', async () => {
  app.adapters.networkMonitor.setMetered(true);
  app.catalog.push(createNarratedPlace('long', 1000, 0, { audioDurationS: 7000 }));
  await renderAfterDownload();

  await pressButton('Use mobile data');

  expect(await screen.findByText(/5 stories and the map/)).toBeOnTheScreen();
});
