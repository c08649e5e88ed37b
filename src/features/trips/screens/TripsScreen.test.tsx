import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices, signIn } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { createPage } from '@test/mockApi';
import { createTripReplies, recordTrip } from '@test/offline/tracks';
import { createProfile, createTrip } from '@test/records';
import { renderApp } from '@test/renderApp';

const profile = createProfile();
const remoteTrip = createTrip({
  ownerId: profile.id,
  trackPath: 'a.jsonl',
  routeName: 'Ride to Tyniec',
});

async function renderGuestTrips() {
  const app = await createTestServices({ replies: createTripReplies(profile) });
  await recordTrip(app.services, { distanceM: 2000, durationS: 600 });
  const trip = await recordTrip(app.services, { routeName: 'Planty Loop' });
  return { trip, ...(await renderApp('Trips', { app })) };
}

test('offers a Free Ride when there are no trips', async () => {
  await renderApp('Trips');

  expect(screen.getByRole('button', { name: 'Start a Free Ride' })).toBeOnTheScreen();
});

test('shows the total distance and time', async () => {
  await renderGuestTrips();

  expect(screen.getByText('9.5 km')).toBeOnTheScreen();
  expect(screen.getByText('40 min')).toBeOnTheScreen();
});

test("shows each trip's distance and duration", async () => {
  await renderGuestTrips();

  expect(screen.getByRole('button', { name: /Free Ride/ })).toHaveTextContent(/2\.0 km · 10 min/);
});

test('opens a trip', async () => {
  const { trip, navigation } = await renderGuestTrips();

  await pressButton(/Planty Loop/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'TripDetail',
    params: { tripId: trip.id },
  });
});

test("shows a skeleton while an account's first list loads", async () => {
  await renderApp('Trips', {
    profile,
    replies: { 'GET /trips': () => new Promise(() => undefined) },
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test("loads another device's trips on retry", async () => {
  const { api } = await renderApp('Trips', { profile });
  await screen.findByText('Can’t load your trips');
  api.setReply('GET /trips', createPage([remoteTrip]));

  await pressButton('Try again');

  expect(await screen.findByText('Ride to Tyniec')).toBeOnTheScreen();
});

test('shows an offline trip as waiting until the connection returns', async () => {
  const app = await createTestServices({ profile, replies: createTripReplies(profile) });
  app.adapters.networkMonitor.setOnline(false);
  await recordTrip(app.services);
  await renderApp('Trips', { app });
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

  await act(() => app.adapters.networkMonitor.setOnline(true));

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

describe("a guest's trips after sign-in", () => {
  let app;

  beforeEach(async () => {
    app = await renderGuestTrips();
    await act(() => signIn(app, profile));
  });

  test('are uploaded when the user accepts the offer', async () => {
    await screen.findByText('Add your trips?');

    await fireEvent.press(screen.getAllByRole('button', { name: 'Save to my account' }).at(-1));

    await waitFor(() => expect(screen.getAllByText('Synced')).toHaveLength(2));
  });

  test('stay on the phone when the user declines', async () => {
    await pressButton('Not now');

    expect(screen.getByText(/This phone has 2 trips/)).toBeOnTheScreen();
    expect(app.api.getRequests('POST /trips')).toEqual([]);
  });
});
