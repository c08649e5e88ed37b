import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { createErrorReply, createPage } from '@test/mockApi';
import { createPlace } from '@test/records';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const place = createPlace();
const replies = {
  'POST /feedback': {},
  'GET /places/search': createPage([place]),
  'GET /places/:id': place,
};

async function sendMessage(text) {
  await fireEvent.changeText(screen.getByLabelText('Your message'), text);
  await pressButton('Send');
}

test("a guest's message is confirmed with a toast and closes the form", async () => {
  const { navigation } = await renderApp('Feedback', { replies });

  await sendMessage('The clip started late.');

  expect(await screen.findByText(/Your feedback has been sent/)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Trips');
});

test('Report issue links its place to the message', async () => {
  const { api } = await renderApp('Feedback', { params: { placeId: place.id }, replies });
  await screen.findByText(place.name);

  await sendMessage('The date is wrong.');

  await screen.findByText(/Your feedback has been sent/);
  expect(api.getRequests('POST /feedback')[0].body.placeId).toBe(place.id);
});

test('the linked place can be removed', async () => {
  await renderApp('Feedback', { params: { placeId: place.id }, replies });

  await pressButton('Remove linked place');

  expect(screen.getByRole('button', { name: 'Link a place' })).toBeOnTheScreen();
});

test('the counter shows the length of the message', async () => {
  await renderApp('Feedback');

  await fireEvent.changeText(screen.getByLabelText('Your message'), 'Hello');

  expect(screen.getByText('5 / 2,000')).toBeOnTheScreen();
});

test.each([
  ['blank', '   ', 'Write a few words first.'],
  ['2,001-character', 'a'.repeat(2001), 'Please shorten your message.'],
])('a %s message is refused beside the field', async (_description, text, expectedText) => {
  await renderApp('Feedback', { replies });

  await sendMessage(text);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a message written offline is queued', async () => {
  const app = await createTestServices({ replies });
  app.adapters.networkMonitor.setOnline(false);
  await renderApp('Feedback', { app });

  await sendMessage('No signal here.');

  await screen.findByText(/as soon as we can connect/);
  expect(app.services.syncQueue.store.getState().items).toMatchObject([
    { label: 'No signal here.' },
  ]);
});

test('a refusal keeps the message in the form', async () => {
  await renderApp('Feedback', {
    replies: { 'POST /feedback': createErrorReply(422, 'validation_failed') },
  });

  await sendMessage('Keep this text.');

  await screen.findByText('Your message was not sent');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Keep this text.');
});

test('a refused message marks the Settings tab', async () => {
  const app = await createTestServices({
    replies: { 'POST /feedback': createErrorReply(422, 'validation_failed') },
  });
  const request = { id: app.adapters.generateUuid(), text: 'Refused' };
  await expect(app.services.feedbackService.sendFeedback(request)).rejects.toThrow();

  await renderApp('Trips', { app });

  expect(screen.getByLabelText('Needs attention')).toBeOnTheScreen();
});

test('closing with typed text asks first', async () => {
  await renderApp('Feedback');
  await fireEvent.changeText(screen.getByLabelText('Your message'), 'Draft');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
