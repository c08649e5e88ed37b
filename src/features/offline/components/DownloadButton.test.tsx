import { screen } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { createDownloadApp } from '@test/offline/createDownloadApp';
import { renderApp } from '@test/renderApp';

let app;

beforeEach(async () => {
  app = await createDownloadApp();
  await app.services.routeService.refreshRoutes();
});

function renderRouteDetail() {
  return renderApp('RouteDetail', { app, params: { routeId: app.target.route.id } });
}

async function startDownloadFromSheet() {
  await renderRouteDetail();
  await pressButton('Download');
  await pressButton(/Download about/);
}

test('shows the size before it downloads', async () => {
  await renderRouteDetail();

  await pressButton('Download');

  expect(await screen.findByRole('button', { name: /Download about \d\.\d\sMB/ })).toBeEnabled();
  expect(app.getRequestedPaths()).toEqual([]);
});

test('downloads the route', async () => {
  await startDownloadFromSheet();

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Downloaded' })).toBeOnTheScreen();
});

describe('during a download', () => {
  beforeEach(() => {
    app.interceptFile('far.m4a', () => new Promise(() => undefined));
    return startDownloadFromSheet();
  });

  test('shows the progress', async () => {
    expect(await screen.findByText(/3 of 4 stories · 0\.5 of/)).toBeOnTheScreen();
  });

  test('cancels', async () => {
    await pressButton('Stop download');

    expect(screen.getByRole('button', { name: 'Resume download' })).toBeOnTheScreen();
  });
});

test('explains that the size is unavailable offline', async () => {
  app.adapters.networkMonitor.setOnline(false);
  await renderRouteDetail();

  await pressButton('Download');

  expect(await screen.findByText('Can’t download right now')).toBeOnTheScreen();
});

test('offers the download again when the stops have changed', async () => {
  const { route } = app.target;
  await app.downloadService.startDownload({
    kind: 'route',
    route: { ...route, stopIds: route.stopIds.toReversed() },
  });

  await renderRouteDetail();

  expect(screen.getByRole('button', { name: 'Download' })).toBeOnTheScreen();
});
