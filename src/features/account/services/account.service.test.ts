import { createTestServices, startServices } from '@test/createTestServices';
import storedProfile from '@test/fixtures/account/profile.v1.json';
import { createErrorReply } from '@test/mockApi';
import { createProfile, createTrip } from '@test/records';
import { restartProcess } from '../../../../dev/standIns/restartProcess';

const profile = createProfile();
const session = { profile, sessionToken: `token-${profile.id}` };
const GUEST_SESSION = { profile: null, sessionToken: null };

describe('restoring the session', () => {
  test('an offline cold start keeps the user signed in', async () => {
    const { adapters } = await createTestServices({ profile });
    adapters.networkMonitor.setOnline(false);

    const { sessionStore } = await startServices(restartProcess(adapters));

    expect(sessionStore.getState()).toEqual(session);
  });

  test('a token that a locked keychain withheld is read in the foreground', async () => {
    const adapters = restartProcess((await createTestServices({ profile })).adapters, {
      isHeadless: true,
    });
    adapters.tokenStore.setKeychainLocked(true);
    const { sessionStore } = await startServices(adapters);

    adapters.tokenStore.setKeychainLocked(false);
    adapters.appStateMonitor.setForeground(true);
    await adapters.clock.advanceTime(0);

    expect(sessionStore.getState()).toEqual(session);
  });

  test('a token left by an earlier installation is deleted', async () => {
    const { adapters } = await createTestServices({ profile });
    adapters.keyValueStore.items.clear();

    const services = await startServices(restartProcess(adapters));

    expect(services.adapters.tokenStore.getStoredToken()).toBeNull();
  });

  test('opens a profile of format version 1', async () => {
    const { adapters } = await createTestServices();
    adapters.keyValueStore.items.set('profile', JSON.stringify(storedProfile));

    const { sessionStore } = await startServices(restartProcess(adapters));

    expect(sessionStore.getState().profile).toEqual(storedProfile.data);
  });
});

describe('Sign in with Apple', () => {
  const replies = { 'POST /auth/apple/nonce': { nonce: 'server-nonce' } };
  const credential = {
    identityToken: 'identity-token',
    authorizationCode: 'code',
    displayName: 'Rider',
  };

  test("passes the server's nonce to Apple", async () => {
    const { adapters, services } = await createTestServices({ replies });

    await services.accountService.signInWithApple();

    expect(adapters.appleAuthenticator.requestedNonces).toEqual(['server-nonce']);
  });

  test('a cancellation leaves the user a guest', async () => {
    const { adapters, services } = await createTestServices({ replies });
    adapters.appleAuthenticator.setResult(null);

    await services.accountService.signInWithApple();

    expect(services.sessionStore.getState()).toEqual(GUEST_SESSION);
  });

  test('a retry still sends the name that Apple gave only once', async () => {
    const { api, adapters, services } = await createTestServices({ replies });
    adapters.appleAuthenticator.setResult(credential);
    await expect(services.accountService.signInWithApple()).rejects.toThrow();
    adapters.appleAuthenticator.setResult({ ...credential, displayName: null });
    api.setReply('POST /auth/apple', session);

    await services.accountService.signInWithApple();

    expect(api.getRequests('POST /auth/apple')[1].body.displayName).toBe('Rider');
  });
});

describe('signing out', () => {
  test('revokes the session on the server', async () => {
    const { api, adapters, services } = await createTestServices({
      profile,
      replies: { 'POST /auth/logout': '' },
    });

    await services.accountService.signOut();
    await adapters.clock.advanceTime(0);

    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      { authorization: `Bearer ${session.sessionToken}` },
    ]);
  });

  test('deletes the token while offline', async () => {
    const { adapters, services } = await createTestServices({ profile });
    adapters.networkMonitor.setOnline(false);

    await services.accountService.signOut();

    expect(adapters.tokenStore.getStoredToken()).toBeNull();
  });
});

describe('deleting the account', () => {
  test('leaves no trace of the account on the phone', async () => {
    const { adapters, services } = await createTestServices({
      profile,
      replies: { 'DELETE /me': '' },
    });
    await services.tripService.saveTrip(createTrip({ ownerId: profile.id }));

    await services.accountService.deleteAccount();
    await adapters.clock.advanceTime(0);

    expect(
      JSON.stringify([...adapters.keyValueStore.items, ...adapters.fileStore.files]),
    ).not.toContain(profile.id);
  });

  test('keeps the session when the server fails', async () => {
    const { services } = await createTestServices({
      profile,
      replies: { 'DELETE /me': createErrorReply(500, 'internal_error') },
    });

    await expect(services.accountService.deleteAccount()).rejects.toThrow();

    expect(services.sessionStore.getState()).toEqual(session);
  });
});
