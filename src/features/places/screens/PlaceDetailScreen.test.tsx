import { act, screen } from '@testing-library/react-native';
import { movePoint } from '@/shared/geo';
import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { createPlaceReplies } from '@test/places/placeServiceSetup';
import { createPlace, createProfile } from '@test/records';
import { renderApp } from '@test/renderApp';

const profile = createProfile();
const clothHall = createPlace({
  name: 'Sukiennice',
  language: 'pl',
  photoPath: 'hall.jpg',
  photoCredit: 'City archive, CC BY 4.0',
  textCredit: 'Heritage register',
  translations: {
    en: {
      name: 'Cloth Hall',
      description: 'A market hall.',
      audioPath: 'hall.m4a',
      audioDurationS: 30,
    },
  },
});

function renderPlace(place, options = {}) {
  return renderApp('PlaceDetail', {
    params: { placeId: place.id },
    replies: createPlaceReplies([place]),
    ...options,
  });
}

async function createAppWithCachedPlace(places) {
  const app = await createTestServices({ replies: createPlaceReplies(places) });
  await app.services.placeService.loadPlace(clothHall.id);
  return app;
}

test.each([
  'Cloth Hall',
  'Sukiennice',
  'Monument',
  'A market hall.',
  '0:30',
  'Photo: City archive, CC BY 4.0',
  'Source: Heritage register',
])('shows "%s"', async (expectedText) => {
  await renderPlace(clothHall);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows the distance from the user', async () => {
  const { adapters } = await renderPlace(clothHall);
  await screen.findByText('Cloth Hall');
  await act(() => adapters.locationProvider.emitFix(movePoint(clothHall, 90, 0)));
  expect(screen.getByText(/^90\sm$/)).toBeOnTheScreen();
});

test('the preview shows its progress', async () => {
  const { adapters } = await renderPlace(clothHall);
  await pressButton('Play preview');
  await act(() => adapters.clock.advanceTime(15_500));
  expect(screen.getByText(/^0:1\d \/ 0:30$/)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Preview progress' })).toBeOnTheScreen();
});

test('closing the screen stops the preview', async () => {
  const { adapters } = await renderPlace(clothHall);
  await pressButton('Play preview');
  await act(() => adapters.clock.advanceTime(3000));
  expect(adapters.audioPlayer.getPlayingCount()).toBe(1);
  await pressButton('Close');
  expect(adapters.audioPlayer.getPlayingCount()).toBe(0);
});

test('Report issue links the place to the feedback', async () => {
  const { navigation } = await renderPlace(clothHall);
  await pressButton('Report issue');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Feedback',
    params: { placeId: clothHall.id },
  });
});

test.each([
  ['user', 0],
  ['curator', 1],
])('a %s has %d edit buttons', async (role, expectedCount) => {
  await renderPlace(clothHall, { profile: createProfile({ role }) });
  await screen.findByText('Cloth Hall');
  expect(screen.queryAllByRole('button', { name: 'Edit place' })).toHaveLength(expectedCount);
});

test('a pending place says who can see it', async () => {
  await renderPlace(createPlace({ status: 'pending', createdBy: profile.id }), { profile });
  expect(await screen.findByText(/Only you see it for now/)).toBeOnTheScreen();
});

test('a rejected place shows the reason', async () => {
  await renderPlace(
    createPlace({ status: 'rejected', rejectReason: 'Private land', createdBy: profile.id }),
    { profile },
  );
  expect(await screen.findByText('Private land')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  await renderPlace(clothHall, {
    replies: { 'GET /places/:id': () => new Promise(() => undefined) },
  });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { api } = await renderPlace(clothHall, { replies: {} });
  await screen.findByText('Can’t load this place');
  api.setReply('GET /places/:id', clothHall);
  await pressButton('Try again');
  expect(await screen.findByText('Cloth Hall')).toBeOnTheScreen();
});

test('a cached place shows offline', async () => {
  const app = await createAppWithCachedPlace([clothHall]);
  app.adapters.networkMonitor.setOnline(false);
  await renderPlace(clothHall, { app });
  expect(screen.getByText('Cloth Hall')).toBeOnTheScreen();
});

test('a cached place that was withdrawn is reported as unavailable', async () => {
  const places = [clothHall];
  const app = await createAppWithCachedPlace(places);
  places.pop();
  await renderPlace(clothHall, { app });
  expect(await screen.findByText('This place is no longer available')).toBeOnTheScreen();
});
