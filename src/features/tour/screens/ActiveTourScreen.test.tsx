import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { pressButton } from '@test/interactions';
import { createRoute } from '@test/records';
import { renderApp } from '@test/renderApp';
import { createPlaceAt, getPoint, startTour } from '@test/tour/tourDriver';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const TAB_TIMER_LIMIT_MS = 50;

const places = [createPlaceAt('Barbican', 400), createPlaceAt('Wawel', 1200)];
const route = createRoute({ places });

/** Renders a tour that has travelled `travelledM` east. */
async function renderTour({ travelledM = 10, ...options } = {}) {
  const app = await startTour({ places, ...options });
  await app.travelTo(travelledM, 0);
  const { getCommitCount } = await renderApp('ActiveTour', { app: { services: app } });
  return { ...app, getCommitCount };
}

/** The tab navigator commits once after mounting, at the end of two chained real timers. */
async function waitForTabTransition() {
  await act(async () => {
    await waitForTimeout(TAB_TIMER_LIMIT_MS);
    await waitForTimeout(TAB_TIMER_LIMIT_MS);
  });
}

test("shows a route's next stop, its distance and its direction", async () => {
  await renderTour({ route, travelledM: 120 });

  expect(screen.getByText('Next stop · 1 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Barbican' })).toBeOnTheScreen();
  expect(screen.getByText('280')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ahead')).toBeOnTheScreen();
});

test('Skip stop moves to the following stop', async () => {
  await renderTour({ route });

  await pressButton('Skip stop');

  expect(screen.getByRole('heading', { name: 'Wawel' })).toBeOnTheScreen();
});

test('a Free Ride without places nearby says so', async () => {
  await renderTour({ places: [] });

  expect(screen.getByText('We will speak up when a place is near.')).toBeOnTheScreen();
});

test('the playing clip opens its text', async () => {
  await renderTour({ travelledM: 350 });

  await pressButton(/Now playing/);

  expect(screen.getByText('About Barbican.')).toBeOnTheScreen();
});

test('Replay plays a skipped clip again', async () => {
  const app = await renderTour({ travelledM: 350 });
  await pressButton('Skip audio');

  await pressButton(/Replay/);
  await act(() => app.standStill(3000));

  expect(app.getPlayedNames()).toEqual(['Barbican', 'Barbican']);
});

test('Pause says that nothing is recorded', async () => {
  await renderTour();

  await pressButton('Pause');

  expect(screen.getByText('Paused · not recording')).toBeOnTheScreen();
});

test('End saves the trip and shows its summary', async () => {
  await renderTour({ travelledM: 350 });

  await pressButton('End');
  await pressButton('End and save');

  expect(await screen.findByText('Trip saved')).toBeOnTheScreen();
});

test('a short trip can be discarded', async () => {
  await renderTour();

  await pressButton('End');
  await pressButton('Discard');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test('a save that fails on a full disk says so', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await renderTour({ travelledM: 350 });
  app.fileStore.setDiskFull(true);

  await pressButton('End');
  await pressButton('End and save');

  expect(await screen.findByText(/Free some up and try again/)).toBeOnTheScreen();
});

test.each([
  ['denied', true],
  ['granted', false],
])(
  'with background location %s, keeping the screen awake is %s',
  async (background, expectedIsAwake) => {
    useKeepAwake.mockClear();

    await renderTour({ access: { background } });

    expect(useKeepAwake.mock.calls.length > 0).toBe(expectedIsAwake);
  },
);

test('nothing renders while the screen is locked', async () => {
  const app = await renderTour();
  await waitForTabTransition();
  await act(async () => app.appStateMonitor.setForeground(false));
  const commitCount = app.getCommitCount();

  await act(() => app.travelTo(600, 0));

  expect(app.getCommitCount()).toBe(commitCount);
});

test('a fix causes one commit while the screen is on', async () => {
  const app = await renderTour();
  await waitForTabTransition();
  await act(() => app.clock.advanceTime(1000));
  const commitCount = app.getCommitCount();

  await act(() => app.locationProvider.emitFix(getPoint(15)));

  expect(app.getCommitCount()).toBe(commitCount + 1);
});

test('the bar on the tabs leads back to a minimized tour', async () => {
  await renderTour();
  await pressButton(/Browse the app/);

  await pressButton('Back to tour');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test.each([
  ['Continue tour', 'Travelled'],
  ['End and save', 'Trip saved'],
])('after the process was killed, "%s" shows "%s"', async (buttonName, expectedText) => {
  const app = await startTour({ places });
  await app.travelTo(200, 0);
  await renderApp('Trips', { app: { services: await app.restartApp() } });

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a rendering error leaves the tour recording', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  const app = await startTour({ places });
  app.adapters.MapView = function FailingMapView() {
    throw new Error('Simulated rendering failure');
  };
  await renderApp('ActiveTour', { app: { services: app } });

  await app.travelTo(200, 0);

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(app.getTour().distanceM).toBeGreaterThan(150);
});
