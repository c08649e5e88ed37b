import { randomUUID } from 'node:crypto';
import { generateKeyPair } from 'jose';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock.ts';
import { startAppleMock } from '../support/appleMock.ts';
import { createEmail } from '../support/repositoryContract.ts';
import { useTestServer } from '../support/testServer.ts';

let apple;
beforeAll(async () => {
  apple = await startAppleMock();
  return apple.stop;
});
beforeEach(() => {
  apple.isAvailable = true;
  apple.revokedTokens = [];
});
const server = useTestServer(async () => ({ appleClient: await apple.createClient() }));

async function createIdentityToken(claims = {}, signingOptions?) {
  const { body } = await server.guest.post('/auth/apple/nonce').expect(200);
  return apple.signIdentityToken(
    { sub: randomUUID(), nonce: body.nonce, ...claims },
    signingOptions,
  );
}

const postSignIn = (body) => server.guest.post('/auth/apple').send(body);

async function signIn(claims = {}, fields = {}) {
  const identityToken = await createIdentityToken(claims);
  return (await postSignIn({ identityToken, ...fields }).expect(200)).body;
}

async function expectRefusal(identityToken) {
  const response = await postSignIn({ identityToken }).expect(401);
  expect(response.body.code).toBe('invalid_apple_token');
}

describe('Apple account', () => {
  it('is created with the name that the app passes on', async () => {
    const session = await signIn({}, { displayName: 'Rowerzystka' });

    const response = await server.createClient(session).get('/me').expect(200);

    expect(response.body).toMatchObject({ displayName: 'Rowerzystka', email: null });
  });

  it.each([true, 'true'])(
    'is the account of the same address with email_verified=%j',
    async (isVerified) => {
      const { profile } = await server.createUser();

      const session = await signIn({
        email: profile.email.toUpperCase(),
        email_verified: isVerified,
      });

      expect(session.profile.id).toBe(profile.id);
    },
  );

  it.each([false, 'false', undefined])(
    'is a separate account with email_verified=%j',
    async (isVerified) => {
      const { profile } = await server.createUser();

      const session = await signIn({ email: profile.email, email_verified: isVerified });

      expect(session.profile.id).not.toBe(profile.id);
    },
  );

  it('stays the same when its address changes', async () => {
    const claims = { sub: randomUUID(), email_verified: true };

    const first = await signIn({ ...claims, email: createEmail() });
    const second = await signIn({ ...claims, email: createEmail() });

    expect(second.profile.id).toBe(first.profile.id);
  });
});

describe('Apple identity token', () => {
  it.each([
    ['another issuer', { iss: 'https://example.test' }],
    ['another audience', { aud: 'test.example.other' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['an unknown nonce', { nonce: 'unknown' }],
    ['no nonce', { nonce: undefined }],
  ])('is refused with %s', async (_description, claims) => {
    await expectRefusal(await createIdentityToken(claims));
  });

  it('is refused with the signature of another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');

    await expectRefusal(await createIdentityToken({}, { key: privateKey }));
  });

  it('is refused with an unknown key id', async () => {
    await expectRefusal(await createIdentityToken({}, { kid: 'unknown' }));
  });

  it('is refused when it is not a JWT', async () => {
    await expectRefusal('not-a-token');
  });

  it('works once', async () => {
    const identityToken = await createIdentityToken();
    await postSignIn({ identityToken }).expect(200);

    await expectRefusal(identityToken);
  });

  it('is refused 15 minutes after its nonce was issued', async () => {
    const identityToken = await createIdentityToken();
    server.clock.advance(15 * MINUTE_MS);

    await expectRefusal(identityToken);
  });
});

describe('Apple outage', () => {
  it('gives apple_unavailable while the keys cannot be fetched', async () => {
    const client = await apple.createClient();
    apple.isAvailable = false;

    const verification = client.verifyIdentityToken(await createIdentityToken());

    await expect(verification).rejects.toMatchObject({ code: 'apple_unavailable' });
  });

  it('does not block sign-in when only the code exchange fails', async () => {
    await signIn();
    apple.isAvailable = false;

    const session = await signIn({}, { authorizationCode: 'code' });

    await server.createClient(session).get('/me').expect(200);
  });
});

describe('deletion of an Apple account', () => {
  async function deleteAppleAccount(authorizationCode?) {
    const claims = { sub: randomUUID() };
    const session = await signIn(claims, { authorizationCode });
    await server.createClient(session).delete('/me').expect(204);
    return claims;
  }

  it('is reported at the next sign-in', async () => {
    const identityToken = await createIdentityToken(await deleteAppleAccount());

    const response = await postSignIn({ identityToken }).expect(403);

    expect(response.body.code).toBe('account_scheduled_for_deletion');
  });

  it('revokes the refresh token once', async () => {
    await deleteAppleAccount('code');

    await server.runMaintenance();
    await server.runMaintenance();

    expect(apple.revokedTokens).toEqual(['refresh-code']);
  });

  it('retries a revocation that failed', async () => {
    await deleteAppleAccount('code');
    apple.isAvailable = false;
    await server.runMaintenance();

    apple.isAvailable = true;
    await server.runMaintenance();

    expect(apple.revokedTokens).toEqual(['refresh-code']);
  });

  it('erases the account on time even if Apple stays unavailable', async () => {
    await deleteAppleAccount('code');
    apple.isAvailable = false;
    server.clock.advance(14 * DAY_MS);

    await server.runMaintenance();

    expect(await server.repositories.profiles.listProfilesScheduledForDeletion()).toEqual([]);
  });
});
