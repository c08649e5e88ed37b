import { act, screen } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { createErrorReply, createPage } from '@test/mockApi';
import { createPlaceDraft, createPlaceReplies, DRAFT_PHOTO } from '@test/places/placeServiceSetup';
import { createPlace, createProfile } from '@test/records';
import { renderApp } from '@test/renderApp';

const profile = createProfile();

function renderMyPlaces(places = [], replies = {}) {
  return renderApp('MyPlaces', { profile, replies: { ...createPlaceReplies(places), ...replies } });
}

async function renderRefusedPlace() {
  const app = await renderMyPlaces([], {
    'POST /places': createErrorReply(422, 'possible_duplicate'),
  });
  const draft = createPlaceDraft({ address: 'By the bridge', photo: DRAFT_PHOTO });
  await act(() => app.services.placeService.submitPlace(draft));
  return { ...app, draft };
}

test.each([
  [{ status: 'pending' }, 'Pending'],
  [{ status: 'published' }, 'Published'],
  [{ status: 'rejected', rejectReason: 'Private land' }, 'Reason: Private land'],
])('a place with %j shows "%s"', async (fields, expectedText) => {
  await renderMyPlaces([createPlace({ ...fields, createdBy: profile.id })]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the empty state leads to Add a place', async () => {
  const { navigation } = await renderMyPlaces();
  await screen.findByText('No places of your own yet');
  await pressButton('Add a place');
  expect(navigation.getCurrentRoute().name).toBe('AddPlace');
});

test('shows a skeleton while loading', async () => {
  await renderMyPlaces([], { 'GET /me/places': () => new Promise(() => undefined) });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { api } = await renderMyPlaces([], {
    'GET /me/places': createErrorReply(503, 'service_unavailable'),
  });
  await screen.findByText('Can’t load your places');
  api.setReply('GET /me/places', createPage([createPlace()]));
  await pressButton('Try again');
  expect(await screen.findByText('Cloth Hall')).toBeOnTheScreen();
});

test('a guest is asked to sign in', async () => {
  await renderApp('MyPlaces');
  expect(screen.getByText('Sign in to see your places')).toBeOnTheScreen();
});

test('a place added offline is listed as waiting', async () => {
  const { adapters, services } = await renderMyPlaces();
  await act(async () => adapters.networkMonitor.setOnline(false));
  await act(() => services.placeService.submitPlace(createPlaceDraft()));
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a refused place is resent with all of its fields', async () => {
  const { api, draft } = await renderRefusedPlace();
  api.setReply('POST /places', createPlaceReplies([])['POST /places']);
  await pressButton('Edit and resend');
  await pressButton('Submit anyway');
  const { photo: _photo, ...fields } = draft;
  expect(api.getRequests('POST /places')[1].body).toEqual({
    ...fields,
    photoPath: 'uploaded.jpg',
    isDuplicateConfirmed: true,
  });
});

test('a refused place is discarded after a confirmation', async () => {
  await renderRefusedPlace();
  await pressButton('Discard');
  await pressButton('Discard place');
  expect(await screen.findByText('No places of your own yet')).toBeOnTheScreen();
});
