import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { movePoint, POLAND_BOUNDS } from '@/shared/geo';
import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { getOverlay, listPinLabels, moveMap } from '@test/places/mapInteractions';
import { createErrorReply, createPage } from '@test/mockApi';
import { createPlaceReplies } from '@test/places/placeServiceSetup';
import { createPlace, createProfile, MAIN_SQUARE } from '@test/records';
import { renderApp } from '@test/renderApp';

const WARSAW = { lat: 52.2, lon: 21.1 };
const clothHall = createPlace(movePoint(MAIN_SQUARE, 90, 0));
const park = createPlace({
  name: 'Planty Park',
  category: 'nature',
  ...movePoint(MAIN_SQUARE, 400, 90),
});

async function renderMap({
  places = [park, clothHall],
  access = {},
  position = MAIN_SQUARE,
  isOnline = true,
  replies,
  profile,
  params,
} = {}) {
  const app = await createTestServices({
    replies: { ...createPlaceReplies(places), ...replies },
    profile,
  });
  app.adapters.networkMonitor.setOnline(isOnline);
  app.adapters.locationProvider.setAccess(access);
  await app.services.locationService.refreshAccess();
  const result = await renderApp('Map', { app, params });
  if (position) await act(() => app.adapters.locationProvider.emitFix(position));
  return result;
}

async function renderLoadedMap(options) {
  const result = await renderMap(options);
  await moveMap(result.adapters, MAIN_SQUARE);
  await screen.findByText(/within 5 km/);
  return result;
}

async function searchFor(text) {
  await fireEvent(screen.getByLabelText('Search places'), 'focus');
  await fireEvent.changeText(screen.getByLabelText('Search places'), text);
}

describe('Nearby', () => {
  test('lists places nearest first with their distances', async () => {
    await renderLoadedMap();
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /Cloth Hall|Planty Park/ });
    expect(firstRow).toHaveTextContent(/Cloth Hall.*90\sm/);
    expect(secondRow).toHaveTextContent(/Planty Park.*400\sm/);
  });

  test('renders only the first rows of 1,600', async () => {
    const places = Array.from({ length: 1600 }, (_, index) =>
      createPlace(movePoint(MAIN_SQUARE, index, index)),
    );
    await renderMap({ places });
    expect(await screen.findByText('1,600 places within 5 km')).toBeOnTheScreen();
    expect(screen.getAllByText('Cloth Hall').length).toBeLessThan(30);
  });

  test('is not sorted again until the user has moved 20 m', async () => {
    const { adapters, services } = await renderLoadedMap();
    const findPlacesWithin = jest.spyOn(services.placeService, 'findPlacesWithin');
    for (const distanceM of [6, 12, 18, 24, 30]) {
      await act(() => adapters.locationProvider.emitFix(movePoint(MAIN_SQUARE, distanceM, 0)));
    }
    expect(findPlacesWithin).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['before the first fix', { position: null }, 'Finding your location…'],
    ['without places', { places: [] }, 'No places within 5 km'],
    ['abroad', { position: { lat: 48.85, lon: 2.35 } }, 'You are outside Poland'],
    [
      'after a server error',
      { replies: { 'GET /places': createErrorReply(503, 'service_unavailable') } },
      'No saved places here',
    ],
  ])('explains its state %s', async (_stateName, options, expectedText) => {
    await renderMap(options);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('pins', () => {
  test('a category chip filters the pins and the list', async () => {
    const { adapters } = await renderLoadedMap();
    await fireEvent.press(screen.getByRole('checkbox', { name: 'Nature' }));
    expect(listPinLabels(adapters)).toEqual(['Planty Park']);
    expect(screen.getByText('1 place within 5 km')).toBeOnTheScreen();
  });

  test('a pin opens its place', async () => {
    const { adapters, navigation } = await renderLoadedMap();
    const { data, onFeaturePress } = getOverlay(adapters, 'places');
    await act(async () => onFeaturePress(data.features[0]));
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PlaceDetail',
      params: { placeId: park.id },
    });
  });

  test('a cluster zooms in', async () => {
    const { adapters } = await renderLoadedMap();
    const cluster = {
      geometry: { type: 'Point', coordinates: [19.9, 50.1] },
      properties: { placeCount: 9 },
    };
    await act(async () => getOverlay(adapters, 'places').onFeaturePress(cluster));
    expect(adapters.MapView.getProps().camera).toMatchObject({
      center: { lat: 50.1, lon: 19.9 },
      zoom: 17,
    });
  });

  test('the old pins stay while another area loads', async () => {
    const { adapters, api } = await renderLoadedMap();
    api.setReply('GET /places', () => new Promise(() => undefined));
    await moveMap(adapters, WARSAW);
    expect(listPinLabels(adapters)).toEqual(['Planty Park', 'Cloth Hall']);
  });

  test('a fix moves the position without rendering the rest of the screen', async () => {
    const { adapters } = await renderLoadedMap();
    const placeOverlay = getOverlay(adapters, 'places');
    const { lat, lon } = movePoint(MAIN_SQUARE, 30, 0);
    await act(() => adapters.locationProvider.emitFix({ lat, lon }));
    expect(getOverlay(adapters, 'position').data.features[0].geometry.coordinates).toEqual([
      lon,
      lat,
    ]);
    expect(getOverlay(adapters, 'places')).toBe(placeOverlay);
  });

  test("the user's pending place has a hollow pin", async () => {
    const profile = createProfile();
    const { adapters } = await renderLoadedMap({
      profile,
      places: [createPlace({ status: 'pending', createdBy: profile.id })],
    });
    expect(getOverlay(adapters, 'pending-places').data.features).toMatchObject([
      { properties: { icon: 'pending-monument', label: 'Pending' } },
    ]);
  });

  test('a failed load can be retried', async () => {
    const { adapters, api } = await renderLoadedMap();
    api.setReply('GET /places', createErrorReply(503, 'service_unavailable'));
    await moveMap(adapters, WARSAW);
    await screen.findByText('Can’t load places here');
    api.setReply('GET /places', createPage([createPlace({ name: 'Wilanów', ...WARSAW })]));
    await pressButton('Retry');
    await waitFor(() => expect(listPinLabels(adapters)).toEqual(['Wilanów']));
  });
});

describe('camera', () => {
  test('moves to the first fix', async () => {
    const { adapters } = await renderLoadedMap();
    expect(adapters.MapView.getProps().camera.center).toEqual(MAIN_SQUARE);
  });

  test('stops following after a gesture until the locate button is pressed', async () => {
    const { adapters } = await renderLoadedMap();
    const laterPosition = movePoint(MAIN_SQUARE, 500, 0);
    await moveMap(adapters, MAIN_SQUARE, { isUserGesture: true });
    await act(() => adapters.locationProvider.emitFix(laterPosition));
    expect(adapters.MapView.getProps().camera.center).toEqual(MAIN_SQUARE);
    await pressButton('Centre on my location');
    expect(adapters.MapView.getProps().camera.center).toEqual(laterPosition);
  });

  test('shows focusPoint instead of the position', async () => {
    const { adapters } = await renderLoadedMap({ params: { focusPoint: WARSAW } });
    expect(adapters.MapView.getProps().camera.center).toEqual(WARSAW);
  });
});

describe('location access', () => {
  test('the system prompt follows the explanation', async () => {
    const { adapters } = await renderMap({ access: { foreground: 'undetermined' } });
    expect(adapters.locationProvider.requestedPermissions).toEqual([]);
    await pressButton('Show my location');
    expect(await screen.findByText('Nearby')).toBeOnTheScreen();
    expect(adapters.locationProvider.requestedPermissions).toEqual(['foreground']);
  });

  test('denied access shows Poland', async () => {
    const { adapters } = await renderMap({ access: { foreground: 'denied' } });
    expect(adapters.MapView.getProps().camera.bounds).toEqual(POLAND_BOUNDS);
  });

  test.each([
    [{ foreground: 'denied' }, 'Location access is off', 'Open settings'],
    [{ isServiceEnabled: false }, 'Your phone’s location is off', 'Open settings'],
    [{ isPrecise: false }, 'Stories need your precise location', 'Turn on'],
  ])('%j links to the settings', async (access, expectedText, buttonName) => {
    const { adapters } = await renderMap({ access });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    await pressButton(buttonName);
    expect(adapters.locationProvider.getSettingsOpenCount()).toBe(1);
  });
});

describe('offline', () => {
  test('an empty cache asks for a connection, and the map appears with one', async () => {
    const { adapters } = await renderMap({ isOnline: false });
    expect(screen.getByText('Connect once to load places')).toBeOnTheScreen();
    await act(async () => adapters.networkMonitor.setOnline(true));
    expect(screen.getByText('Nearby')).toBeOnTheScreen();
  });

  test('cached places stay, with a notice', async () => {
    const { adapters } = await renderLoadedMap();
    await act(async () => adapters.networkMonitor.setOnline(false));
    expect(screen.getByText('You are offline. Showing saved places.')).toBeOnTheScreen();
    expect(screen.getByText('Cloth Hall')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('a result from the server opens its place', async () => {
    const palace = createPlace({ name: 'Wilanów Palace', ...WARSAW });
    const { navigation } = await renderLoadedMap({
      places: [palace],
      replies: { 'GET /places/search': createPage([palace]) },
    });
    await searchFor('wilanow');
    await pressButton(/Wilanów Palace/);
    expect(navigation.getCurrentRoute().params).toEqual({ placeId: palace.id });
  });

  test('covers the cached places offline', async () => {
    const { adapters } = await renderLoadedMap();
    await act(async () => adapters.networkMonitor.setOnline(false));
    await searchFor('planty');
    expect(await screen.findByText(/searched only the places saved/)).toBeOnTheScreen();
    expect(screen.getByText('Planty Park')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderLoadedMap();
    await searchFor('xyz');
    expect(await screen.findByText('No place with that name')).toBeOnTheScreen();
  });
});

test('Free Ride opens the tour preparation', async () => {
  const { navigation } = await renderLoadedMap();
  await pressButton('Free Ride');
  expect(navigation.getCurrentRoute().name).toBe('TourPreparation');
});

test('the mode toggle changes the default mode', async () => {
  const { services } = await renderLoadedMap();
  await fireEvent.press(screen.getByRole('radio', { name: 'Walk' }));
  expect(services.settingsService.store.getState().defaultMode).toBe('walk');
});

test('Add a place asks a guest to sign in', async () => {
  const { navigation } = await renderLoadedMap();
  await pressButton('Add a place');
  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});

test("Add a place starts at the map's centre when the user is out of view", async () => {
  const { adapters, navigation } = await renderLoadedMap({ profile: createProfile() });
  await moveMap(adapters, WARSAW);
  await pressButton('Add a place');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AddPlace',
    params: { point: WARSAW },
  });
});
