import { createCuratorApp, UNAVAILABLE_REPLY } from '@test/review/curatorApp';
import { pressButton } from '@test/interactions';
import { createPage } from '@test/mockApi';
import { createPlace } from '@test/records';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const place = createPlace();
const openFeedback = {
  id: 'feedback-1',
  userId: null,
  text: 'The pin is on the wrong side of the square.',
  placeId: place.id,
  placeName: place.name,
  createdAt: place.createdAt,
  resolvedAt: null,
};
const resolvedFeedback = { ...openFeedback, resolvedAt: place.createdAt };

async function renderInbox(replyOverrides = {}) {
  const replies = {
    'GET /feedback': createPage([openFeedback]),
    'PATCH /feedback/:id': ({ body }) => (body.isResolved ? resolvedFeedback : openFeedback),
    ...replyOverrides,
  };
  return renderApp('FeedbackInbox', { app: await createCuratorApp({ places: [place], replies }) });
}

async function selectFilter(name) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

test('shows a skeleton while feedback loads', async () => {
  await renderInbox({ 'GET /feedback': () => new Promise(() => {}) });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { api } = await renderInbox({ 'GET /feedback': UNAVAILABLE_REPLY });
  await screen.findByText('Can’t load feedback');
  api.setReply('GET /feedback', createPage([]));

  await pressButton('Try again');

  expect(await screen.findByText('No open feedback')).toBeOnTheScreen();
});

test('a guest is refused', async () => {
  await renderApp('FeedbackInbox');

  expect(screen.getByText('For curators only')).toBeOnTheScreen();
});

test('resolving moves feedback from Open to Resolved', async () => {
  await renderInbox();

  await pressButton('Resolve');
  await screen.findByText('No open feedback');
  await selectFilter('Resolved');

  expect(screen.getByText(openFeedback.text)).toBeOnTheScreen();
});

test('resolved feedback can be reopened', async () => {
  await renderInbox({ 'GET /feedback': createPage([resolvedFeedback]) });
  await selectFilter('Resolved');

  await pressButton('Reopen');

  expect(await screen.findByText('Nothing resolved yet')).toBeOnTheScreen();
});

test('feedback stays open when resolving fails', async () => {
  await renderInbox({ 'PATCH /feedback/:id': UNAVAILABLE_REPLY });

  await pressButton('Resolve');

  await screen.findByText(/The server is unavailable/);
  expect(screen.getByText(openFeedback.text)).toBeOnTheScreen();
});

test('the linked place opens Place detail', async () => {
  const { navigation } = await renderInbox();

  await fireEvent.press(await screen.findByText(place.name));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PlaceDetail',
    params: { placeId: place.id },
  });
});
