import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { createPage } from '@test/mockApi';
import { createPlace, createRoute, MAIN_SQUARE } from '@test/records';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { movePoint } from '@/shared/geo';

const places = [createPlace(), createPlace({ name: 'Wawel', ...movePoint(MAIN_SQUARE, 800, 180) })];
const route = createRoute({ places });

async function renderPreparation({ access = {}, params = undefined, arrange = undefined } = {}) {
  const app = await createTestServices({
    replies: { 'GET /places': createPage(places), 'GET /routes': createPage([route]) },
  });
  app.adapters.locationProvider.setAccess(access);
  await app.services.locationService.refreshAccess();
  await app.services.routeService.refreshRoutes();
  await arrange?.(app);
  await renderApp('TourPreparation', { app, params });
  await act(() => app.adapters.locationProvider.emitFix(MAIN_SQUARE));
  return app;
}

function findPauseButton() {
  return screen.findByRole('button', { name: 'Pause' });
}

test('one tap starts a Free Ride when all is well', async () => {
  await renderPreparation();

  await pressButton('Start tour');

  expect(await findPauseButton()).toBeOnTheScreen();
});

test('explains background location before the system asks', async () => {
  const { adapters } = await renderPreparation({ access: { background: 'undetermined' } });
  expect(screen.getByText('Listen with your phone in a pocket')).toBeOnTheScreen();
  expect(adapters.locationProvider.requestedPermissions).toEqual([]);

  await pressButton('Start tour');

  expect(adapters.locationProvider.requestedPermissions).toEqual(['background']);
});

test.each([
  [{ foreground: 'denied' }, 'Location access is off'],
  [{ isServiceEnabled: false }, 'Your phone’s location is off'],
  [{ isPrecise: false }, 'Precise location is off'],
  [{ background: 'denied' }, 'Background location is off'],
  [{ notifications: 'denied' }, 'Notifications are off'],
])('warns about the access %j', async (access, expectedText) => {
  await renderPreparation({ access });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Start is disabled while location is denied', async () => {
  await renderPreparation({ access: { foreground: 'denied' } });

  expect(screen.getByRole('button', { name: 'Start now' })).toBeDisabled();
});

test('warns about a missing Polish voice', async () => {
  await renderPreparation({
    arrange: ({ adapters }) => adapters.speechSynthesizer.setVoiceLanguages(['en']),
  });

  expect(await screen.findByText('No Polish voice on this phone')).toBeOnTheScreen();
});

test('the sound test speaks', async () => {
  const { adapters } = await renderPreparation();

  await pressButton('Play');
  await act(() => adapters.clock.advanceTime(10_000));

  expect(adapters.speechSynthesizer.getSpokenTexts()).toEqual([
    expect.stringContaining('The sound works'),
  ]);
});

test('an empty cache asks to connect once', async () => {
  await renderPreparation({ arrange: ({ adapters }) => adapters.networkMonitor.setOnline(false) });

  expect(await screen.findByText('Connect once to load places')).toBeOnTheScreen();
});

test('Start when ready starts the tour once the download is complete', async () => {
  const placeReply = Promise.withResolvers();
  await renderPreparation({
    params: { routeId: route.id },
    arrange: ({ api }) => api.setReply('GET /places', () => placeReply.promise),
  });
  await pressButton('Start when ready');
  await screen.findByText(/starts as soon as everything is saved/);

  await act(async () => placeReply.resolve(createPage(places)));

  expect(await findPauseButton()).toBeOnTheScreen();
});

test('a download that hangs offers Start now after 15 s', async () => {
  const { adapters } = await renderPreparation({
    params: { routeId: route.id },
    arrange: ({ api }) => api.setReply('GET /places', () => new Promise(() => {})),
  });

  await act(() => adapters.clock.advanceTime(15_000));

  expect(screen.getByRole('button', { name: 'Start now' })).toBeEnabled();
});

test('the switch limits a route tour to its stops', async () => {
  const { services } = await renderPreparation({ params: { routeId: route.id } });
  await fireEvent.press(screen.getByRole('switch'));

  await pressButton('Start tour');

  await findPauseButton();
  expect(services.tourController.store.getState().tour.plan.isStopsOnly).toBe(true);
});

test('leads back to a tour that is already running', async () => {
  await renderPreparation({
    arrange: ({ services }) =>
      services.tourController.startTour({ kind: 'freeRide', mode: 'bike' }),
  });

  expect(screen.getByText('A tour is in progress')).toBeOnTheScreen();
});

test('explains a route that no longer exists', async () => {
  await renderPreparation({ params: { routeId: 'deleted-route' } });

  expect(screen.getByText('Route not found')).toBeOnTheScreen();
});
