import { createCuratorApp, createPendingPlace, UNAVAILABLE_REPLY } from '@test/review/curatorApp';
import { pressButton } from '@test/interactions';
import { createErrorReply, createPage } from '@test/mockApi';
import { createPlace, createProfile } from '@test/records';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

const chapel = createPendingPlace({ description: 'A brick chapel.' });
const oak = createPendingPlace({ name: 'Stary dąb', description: 'Ma 300 lat.', language: 'pl' });
const mill = createPendingPlace({ name: 'Water Mill', description: 'A wooden mill.' });

async function renderQueue(options = {}) {
  const app = await createCuratorApp({ places: [chapel, oak, mill], ...options });
  return renderApp('ReviewQueue', { app });
}

test('shows a skeleton while the queue loads', async () => {
  await renderQueue({ replies: { 'GET /review/places': () => new Promise(() => {}) } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { restoreReplies } = await renderQueue({
    replies: { 'GET /review/places': UNAVAILABLE_REPLY },
  });
  await screen.findByText('Can’t load the queue');
  restoreReplies();

  await pressButton('Try again');

  expect(await screen.findByText('3 pending')).toBeOnTheScreen();
});

test('an expired session offers sign-in', async () => {
  await renderQueue({
    replies: { 'GET /review/places': createErrorReply(401, 'unauthenticated') },
  });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a loaded queue stays readable offline', async () => {
  const { adapters } = await renderQueue();
  await screen.findByText(chapel.description);

  await act(async () => adapters.networkMonitor.setOnline(false));

  expect(await screen.findByText(/Saving needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText(chapel.description)).toBeOnTheScreen();
});

test.each([
  ['a guest', null],
  ['a user without the role', createProfile()],
])('%s is refused without a request', async (_, profile) => {
  const { api } = await renderApp('ReviewQueue', { profile });

  expect(screen.getByText('For curators only')).toBeOnTheScreen();
  expect(api.getRequests('GET /review/places')).toEqual([]);
});

test('a queue of 100 places mounts only its first cards', async () => {
  const places = Array.from({ length: 100 }, (_, index) =>
    createPendingPlace({ name: `Chapel ${index}` }),
  );
  const { api } = await renderQueue({ places });

  expect(await screen.findByText('100 pending')).toBeOnTheScreen();
  expect(screen.queryByText('Chapel 99')).toBeNull();
  expect(api.getRequests('GET /places/:id/similar')).toHaveLength(1);
});

test('warns of a similar place nearby', async () => {
  const similarPlace = createPlace({ name: 'Old Chapel', lat: chapel.lat + 0.00018 });
  await renderQueue({ replies: { 'GET /places/:id/similar': createPage([similarPlace]) } });

  expect(await screen.findByText('“Old Chapel” is 20 m away')).toBeOnTheScreen();
});

test('approving publishes the place and expands the card after it', async () => {
  const { getServerPlace } = await renderQueue();
  await pressButton(/Stary dąb/);

  await pressButton('Approve');

  expect(await screen.findByText(mill.description)).toBeOnTheScreen();
  expect(getServerPlace(oak.id).status).toBe('published');
});

test('a double tap cannot approve the next place', async () => {
  const { adapters } = await renderQueue();

  await pressButton('Approve');
  await screen.findByText(oak.description);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();

  await act(() => adapters.clock.advanceTime(500));
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('approving the last place shows the empty state', async () => {
  await renderQueue({ places: [chapel] });

  await pressButton('Approve');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('the last decision can be changed in the editor', async () => {
  await renderQueue();
  await pressButton('Approve');

  await pressButton(/Published “Wayside Chapel”/);

  expect(await screen.findByRole('button', { name: 'Unpublish…' })).toBeOnTheScreen();
});

test('a failed approval keeps the card and names the cause', async () => {
  await renderQueue({ replies: { 'PATCH /places/:id/review': UNAVAILABLE_REPLY } });

  await pressButton('Approve');

  expect(await screen.findByText(/The server is unavailable/)).toBeOnTheScreen();
  expect(screen.getByText(chapel.description)).toBeOnTheScreen();
});

test('rejecting requires a reason', async () => {
  await renderQueue();
  await pressButton('Reject…');

  await pressButton('Reject place');

  expect(await screen.findByText('Choose a reason or write your own.')).toBeOnTheScreen();
});

test("a common reason is sent in the contributor's language", async () => {
  const { getServerPlace } = await renderQueue({ places: [oak, mill] });
  await pressButton('Reject…');

  await fireEvent.press(screen.getByRole('radio', { name: 'Duplicate' }));
  await pressButton('Reject place');

  await screen.findByText(mill.description);
  expect(getServerPlace(oak.id)).toMatchObject({
    status: 'rejected',
    rejectReason: 'To miejsce jest już na naszej mapie.',
  });
});

test('a failed rejection keeps the typed reason', async () => {
  await renderQueue({ replies: { 'PATCH /places/:id/review': UNAVAILABLE_REPLY } });
  await pressButton('Reject…');
  await fireEvent.changeText(screen.getByLabelText('Reason to send, in English'), 'Demolished.');

  await pressButton('Reject place');

  await screen.findByText(/The server is unavailable/);
  expect(screen.getByDisplayValue('Demolished.')).toBeOnTheScreen();
});

test('the Settings row shows the pending count and opens the queue', async () => {
  await renderApp('Settings', { app: await createCuratorApp({ places: [chapel, oak] }) });

  await fireEvent.press(await screen.findByText('2 pending'));

  expect(await screen.findByText(chapel.description)).toBeOnTheScreen();
});
