import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { createErrorReply, createPage } from '@test/mockApi';
import { createPlace, createProfile, createRoute } from '@test/records';
import { renderRouteScreen } from '@test/routes/renderRouteScreen';

const profile = createProfile();
const places = ['Gate', 'Square', 'Castle'].map((name) => createPlace({ name }));
const route = createRoute({ places, isCurated: false, ownerId: profile.id });

function renderEditor(replies) {
  return renderRouteScreen('RouteEditor', route, { profile, replies });
}

function listStopLabels() {
  return screen
    .getAllByLabelText(/^Stop \d/)
    .map(({ props }) => props.accessibilityLabel.split(',')[0])
    .sort();
}

test('one stop blocks saving', async () => {
  await renderEditor();
  await pressButton('Remove Gate');
  await pressButton('Remove Square');

  expect(screen.getByText('A route needs at least 2 stops')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
});

test('a stop can be moved without dragging', async () => {
  await renderEditor();
  await pressButton(/^Stop 1: Gate/);
  await pressButton('Move Gate down');

  expect(listStopLabels()).toEqual(['Stop 1: Square', 'Stop 2: Gate', 'Stop 3: Castle']);
});

test('Undo reverts the last change only', async () => {
  await renderEditor();
  await pressButton('Reverse');
  await pressButton('Remove Square');
  await pressButton('Undo');

  expect(listStopLabels()).toEqual(['Stop 1: Castle', 'Stop 2: Square', 'Stop 3: Gate']);
});

test('adds a stop found by name', async () => {
  await renderEditor({ 'GET /places/search': createPage([createPlace({ name: 'Mound' })]) });
  await pressButton('Add stop from map');
  await fireEvent.changeText(screen.getByLabelText('Search places'), 'mound');
  await pressButton(/Mound/);
  await pressButton('Add to route');
  await pressButton('Done');

  expect(listStopLabels()).toContain('Stop 4: Mound');
});

test('closing with changes asks first', async () => {
  await renderEditor();
  await fireEvent.changeText(screen.getByLabelText('Route name'), 'Renamed');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a name that is too short shows its error', async () => {
  await renderEditor();
  await fireEvent.changeText(screen.getByLabelText('Route name'), ' A ');
  await pressButton('Save route');

  expect(await screen.findByText('Use 2 to 80 characters.')).toBeOnTheScreen();
});

test('saves without the server and closes', async () => {
  const { services, navigation } = await renderEditor();
  await fireEvent.changeText(screen.getByLabelText('Route name'), 'Renamed');
  await fireEvent.press(screen.getByRole('radio', { name: 'Walk' }));
  await pressButton('Save route');
  await screen.findByText(/^Saved on this phone/);

  expect(services.routeService.findRoute(route.id)).toMatchObject({
    name: 'Renamed',
    mode: 'walk',
  });
  expect(navigation.getCurrentRoute().name).not.toBe('RouteEditor');
});

test('a refused save can be corrected without creating a copy', async () => {
  const { api, services } = await renderEditor({
    'PUT /routes/:id': createErrorReply(422, 'stop_unavailable'),
  });
  await pressButton('Reverse');
  await pressButton('Save route');
  await screen.findByText(/no longer available/);
  api.setReply('PUT /routes/:id', ({ body }) => ({ ...route, stopIds: body.stopIds }));
  await pressButton('Remove Gate');
  await pressButton('Save route');
  await screen.findByText('Saved to My routes');

  expect(services.routeService.store.getState().ownRoutes).toMatchObject([
    { stopIds: [places[2].id, places[1].id] },
  ]);
});
