import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/interactions';
import { createErrorReply } from '@test/mockApi';
import { createProfile } from '@test/records';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

const session = { profile: createProfile(), sessionToken: 'session-token' };
const replies = { 'POST /auth/magic': '', 'POST /auth/verify': session };

async function submitEmail(email = 'rider@example.test') {
  await fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await pressButton('E-mail me a sign-in link');
}

async function submitCode(code) {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
  await pressButton('Sign in');
}

test('the first launch leads a guest from Sign-in to the map', async () => {
  const { navigation } = await renderApp(undefined, { settings: { isOnboardingComplete: false } });

  await pressButton('Continue as guest');

  expect(navigation.getCurrentRoute().name).toBe('Map');
});

test('an invalid address shows a message beside the field', async () => {
  await renderApp('SignIn');

  await submitEmail('rider@');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('a code typed with a space signs in', async () => {
  const { api } = await renderApp('SignIn', { replies });
  await submitEmail();

  await submitCode('123 456');

  expect(await screen.findByText('You are signed in.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/verify')[0].body.code).toBe('123456');
});

test('the action that opened Sign-in continues afterwards', async () => {
  const { services } = await renderApp('SignIn', { replies });
  const gatedAction = jest.fn();
  services.accountService.setPendingAction(gatedAction);
  await submitEmail();

  await submitCode('123456');

  await screen.findByText('You are signed in.');
  expect(gatedAction).toHaveBeenCalledTimes(1);
});

test('Send again requests a second mail', async () => {
  const { api } = await renderApp('SignIn', { replies });
  await submitEmail();

  await pressButton('Send again');

  await screen.findByText('We sent a new link and code.');
  expect(api.getRequests('POST /auth/magic')).toHaveLength(2);
});

test.each([
  [401, 'invalid_sign_in_code', /This code is wrong/],
  [403, 'account_scheduled_for_deletion', /scheduled for deletion/],
])('explains the refusal %d %s', async (status, code, expectedText) => {
  await renderApp('SignIn', {
    replies: { ...replies, 'POST /auth/verify': createErrorReply(status, code) },
  });
  await submitEmail();

  await submitCode('123456');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a request that timed out can be repeated', async () => {
  const timeoutError = new AxiosError('timeout', AxiosError.ETIMEDOUT);
  const { api } = await renderApp('SignIn', {
    replies: { 'POST /auth/magic': () => Promise.reject(timeoutError) },
  });
  await submitEmail();
  await screen.findByText(/taking too long/);
  api.setReply('POST /auth/magic', '');

  await pressButton('E-mail me a sign-in link');

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
});

test('a link signs in without typing', async () => {
  await renderApp('SignIn', { params: { token: 'link-token' }, replies });

  expect(await screen.findByText('You are signed in.')).toBeOnTheScreen();
});

test('an expired link explains itself', async () => {
  await renderApp('SignIn', {
    params: { token: 'link-token' },
    replies: { 'POST /auth/verify': createErrorReply(401, 'invalid_sign_in_token') },
  });

  expect(await screen.findByText(/This link has expired/)).toBeOnTheScreen();
});

test('Sign in with Apple signs in where it is available', async () => {
  const app = await createTestServices({
    replies: { 'POST /auth/apple/nonce': { nonce: 'nonce' }, 'POST /auth/apple': session },
  });
  app.adapters.appleAuthenticator.setResult({
    identityToken: 'identity-token',
    authorizationCode: null,
    displayName: null,
  });
  await renderApp('SignIn', { app });

  await pressButton('Sign in with Apple');

  expect(await screen.findByText('You are signed in.')).toBeOnTheScreen();
});
