import { signInAsync } from 'expo-apple-authentication';
import { deviceAppleAuthenticator } from './deviceAppleAuthenticator';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));

const TOKENS = { identityToken: 'jwt', authorizationCode: 'code' };
const requestCredential = () => deviceAppleAuthenticator.requestCredential('nonce');

it('passes the nonce unhashed and requests the name and address', async () => {
  signInAsync.mockResolvedValue(TOKENS);
  await requestCredential();
  expect(signInAsync).toHaveBeenCalledWith({ nonce: 'nonce', requestedScopes: [0, 1] });
});

it.each([
  [{ givenName: 'Test', familyName: 'Rider' }, 'Test Rider'],
  [{ givenName: null, familyName: null }, null],
])('converts fullName=%j to displayName=%p', async (fullName, displayName) => {
  signInAsync.mockResolvedValue({ ...TOKENS, fullName });
  expect(await requestCredential()).toEqual({ ...TOKENS, displayName });
});

it('resolves to null when the user cancels', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await requestCredential()).toBeNull();
});

it('rejects on any other failure', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
  await expect(requestCredential()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
