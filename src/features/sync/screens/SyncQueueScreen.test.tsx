import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { createErrorReply } from '@test/mockApi';
import { recordTrip } from '@test/offline/tracks';
import { createProfile } from '@test/records';
import { renderApp } from '@test/renderApp';

const feedback = { id: randomUUID(), text: 'The gate is closed.' };

async function renderWithRefusedFeedback(screenName = 'SyncQueue') {
  const app = await createTestServices({
    replies: { 'POST /feedback': createErrorReply(422, 'validation_failed') },
  });
  await expect(app.services.feedbackService.sendFeedback(feedback)).rejects.toThrow();
  return renderApp(screenName, { app });
}

async function renderWithWaitingTrip() {
  const app = await createTestServices({ profile: createProfile() });
  app.adapters.networkMonitor.setOnline(false);
  await recordTrip(app.services, { routeName: 'Ride to Tyniec' });
  return renderApp('SyncQueue', { app });
}

test('says that nothing is left to send', async () => {
  await renderApp('SyncQueue');

  expect(screen.getByText('Nothing left to send')).toBeOnTheScreen();
});

test('shows a waiting item while offline', async () => {
  await renderWithWaitingTrip();

  expect(screen.getByText('Ride to Tyniec')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('offers sign-in when the session has expired', async () => {
  const { services, navigation } = await renderWithWaitingTrip();
  await act(() => services.sessionStore.setState({ sessionToken: null }));

  await pressButton('Sign in');

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});

test('leads from Settings to the reason for a refusal', async () => {
  await renderWithRefusedFeedback('Settings');

  await pressButton(/Needs attention/);

  expect(await screen.findByText(/Some of the details are not valid/)).toBeOnTheScreen();
});

test('opens a refused item in its editor', async () => {
  const { navigation } = await renderWithRefusedFeedback();

  await pressButton('Edit');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Feedback',
    params: { feedbackId: feedback.id },
  });
});

test('sends a refused item again', async () => {
  const { api } = await renderWithRefusedFeedback();
  api.setReply('POST /feedback', {});

  await pressButton('Send again');

  expect(await screen.findByText('Nothing left to send')).toBeOnTheScreen();
});

test('discards an item after confirmation', async () => {
  await renderWithRefusedFeedback();

  await pressButton('Discard: The gate is closed.');
  await pressButton('Discard');

  expect(await screen.findByText('Nothing left to send')).toBeOnTheScreen();
});
