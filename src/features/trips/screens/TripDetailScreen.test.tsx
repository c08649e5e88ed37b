import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { createErrorReply, createPage } from '@test/mockApi';
import { createTrackPoints, createTripReplies, recordTrip } from '@test/offline/tracks';
import { createPlace, createProfile, createTrip } from '@test/records';
import { renderApp } from '@test/renderApp';
import { encodePolyline, isWithinBounds } from '@/shared/geo';

const places = ['Cloth Hall', 'Barbican', 'Wawel'].map((name) =>
  createPlace({ name, audioPath: `${name}.m4a`, audioDurationS: 30 }),
);
const logEntry = { triggeredAt: new Date(2027, 0, 1, 9, 38).toISOString(), distanceToPlaceM: 50 };
const narratedTrip = {
  playbackLog: [
    { ...logEntry, placeId: places[0].id, outcome: 'completed' },
    { ...logEntry, placeId: places[1].id, outcome: 'dropped' },
  ],
  unplayedPlaces: [
    { placeId: places[2].id, reason: 'announced', distanceM: 240 },
    { placeId: 'withdrawn', reason: 'not_reached', distanceM: null },
  ],
};
const replies = {
  'GET /places/:id': ({ path }) =>
    places.find(({ id }) => path.endsWith(id)) ?? createErrorReply(404, 'not_found'),
};

async function renderTrip(overrides, { isSummary = false, ...options } = {}) {
  const app = await createTestServices({ replies, ...options });
  const { id } = await recordTrip(app.services, overrides);
  return renderApp('TripDetail', { app, params: { tripId: id, isSummary } });
}

function getMapFeatures({ MapView }, expectedSourceId) {
  return MapView.getProps().overlays.find(({ sourceId }) => sourceId === expectedSourceId).data
    .features;
}

test('shows the distance, duration and average speed', async () => {
  await renderTrip({ points: [] });

  for (const text of ['7.5 km', '30 min', '15.0 km/h'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('draws no line across a gap', async () => {
  const { adapters } = await renderTrip({
    points: createTrackPoints(10, (index) => ({ isAfterGap: index === 4 })),
  });

  await waitFor(() =>
    expect(
      getMapFeatures(adapters, 'track').map(({ geometry }) => geometry.coordinates.length),
    ).toEqual([4, 6]),
  );
});

test('shows the elevation profile', async () => {
  await renderTrip({
    points: createTrackPoints(100, (index) => ({ ele: index < 50 ? 200 : 240 })),
  });

  expect(await screen.findByText('40 m up · 0 m down')).toBeOnTheScreen();
});

test('shows no elevation profile for a track without elevation', async () => {
  await renderTrip({ points: createTrackPoints(100, () => ({ ele: null })) });

  expect(screen.queryByText('Elevation')).toBeNull();
});

test('closes the summary to the list of trips', async () => {
  const { navigation } = await renderTrip({}, { isSummary: true });
  expect(screen.getByText('Trip saved')).toBeOnTheScreen();

  await pressButton('Close');

  expect(navigation.getCurrentRoute().name).toBe('Trips');
});

test("shows the summary of a guest's tour after a sign-in on the way", async () => {
  await renderTrip({ ownerId: null }, { isSummary: true, profile: createProfile() });

  expect(screen.getByText('Trip saved')).toBeOnTheScreen();
});

test('frames the track and not a distant stop that was never reached', async () => {
  const place = createPlace({ name: 'Tyniec Abbey', lon: 19.8 });
  const unplayedPlaces = [{ placeId: place.id, reason: 'not_reached', distanceM: null }];
  const { adapters } = await renderTrip(
    { unplayedPlaces },
    { replies: { 'GET /places/:id': place } },
  );
  await screen.findByText('Tyniec Abbey');

  expect(isWithinBounds(place, adapters.MapView.getProps().camera.bounds)).toBe(false);
});

test('explains that a trip no longer exists', async () => {
  await renderApp('TripDetail', { params: { tripId: 'deleted' } });

  expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
});

test('leads to the reason when the upload was refused', async () => {
  const profile = createProfile();
  const { navigation } = await renderTrip(
    {},
    {
      profile,
      replies: {
        ...createTripReplies(profile),
        'POST /media': createErrorReply(413, 'file_too_large'),
      },
    },
  );

  await pressButton('See why');

  expect(navigation.getCurrentRoute().name).toBe('SyncQueue');
});

test("draws the preview when another device's track cannot be downloaded", async () => {
  const profile = createProfile();
  const previewPolylines = [encodePolyline(createTrackPoints(3))];
  const trip = createTrip({ ownerId: profile.id, trackPath: 'a.jsonl', previewPolylines });
  const app = await createTestServices({ profile, replies: { 'GET /trips': createPage([trip]) } });
  await app.services.tripService.refreshTrips();

  await renderApp('TripDetail', { app, params: { tripId: trip.id } });

  expect(getMapFeatures(app.adapters, 'track')[0].geometry.coordinates).toHaveLength(3);
});

describe('playback log', () => {
  test('counts the played places', async () => {
    await renderTrip(narratedTrip);

    expect(screen.getByText('1 of 4 stories heard')).toBeOnTheScreen();
  });

  test.each([
    [/Cloth Hall/, /Heard at 9:38/],
    [/Barbican/, /Passed before its turn came/],
    [/Wawel/, /Announced only · 240 m away/],
  ])('gives the outcome of %s', async (name, outcome) => {
    await renderTrip(narratedTrip);

    expect(await screen.findByRole('button', { name: outcome })).toHaveTextContent(name);
  });

  test('lists a withdrawn place as unavailable', async () => {
    await renderTrip(narratedTrip);

    expect(await screen.findByText('Place unavailable')).toBeOnTheScreen();
  });

  test('marks played and unplayed places on the map', async () => {
    const { adapters } = await renderTrip(narratedTrip);

    await waitFor(() =>
      expect(getMapFeatures(adapters, 'stops').map(({ properties }) => properties.status)).toEqual([
        'unplayed',
        'unplayed',
        'played',
      ]),
    );
  });

  test('plays a missed place', async () => {
    const { adapters } = await renderTrip(narratedTrip);

    await pressButton('Play story: Wawel');
    await act(() => adapters.clock.advanceTime(2000));

    await waitFor(() =>
      expect(adapters.audioPlayer.getPlayedUris()).toEqual([expect.stringContaining('Wawel.m4a')]),
    );
  });
});

describe('actions', () => {
  test('saves the GPX file and confirms it', async () => {
    const { adapters } = await renderTrip();

    await pressButton('Download GPX');

    expect(await screen.findByText(/^Saved trip-/)).toBeOnTheScreen();
    expect(adapters.fileSharer.savedFiles[0].text.match(/<trkpt/g)).toHaveLength(20);
  });

  test('does not confirm a cancelled save', async () => {
    const { adapters } = await renderTrip();
    adapters.fileSharer.setSaveCancelled(true);

    await pressButton('Download GPX');

    await screen.findByRole('button', { name: 'Download GPX', busy: false });
    expect(screen.queryByText(/^Saved trip-/)).toBeNull();
  });

  test('shares the GPX file', async () => {
    const { adapters } = await renderTrip();

    await pressButton('Export to app');

    await waitFor(() => expect(adapters.fileSharer.sharedFiles).toHaveLength(1));
  });

  test('passes the track to the route import', async () => {
    const points = createTrackPoints(2);
    const { navigation } = await renderTrip({ points });

    await pressButton(/Save as route/);

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'RouteImport',
        params: { line: { mode: 'bike', polyline: encodePolyline(points) } },
      }),
    );
  });

  test('deletes the trip after confirmation', async () => {
    await renderTrip();

    await pressButton('Delete trip');
    await pressButton('Delete');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });
});
