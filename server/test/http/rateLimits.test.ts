import { describe, expect, it } from 'vitest';
import { createRateLimiter } from '../../src/http/rateLimiter.ts';
import { createTrack, postFile } from '../support/mediaFixtures.ts';
import { createEmail } from '../support/repositoryContract.ts';
import { readSignInSecrets } from '../support/signInMail.ts';
import { useTestServer } from '../support/testServer.ts';
import { saveTrip } from '../support/tripFixtures.ts';

describe('with a limit of 2 requests', () => {
  const limit = { maxRequestCount: 2, windowS: 600 };
  const rateLimits = { signIn: limit, write: limit, upload: limit };
  const server = useTestServer(() => ({ rateLimits, trustedProxies: ['loopback'] }));

  const forwardRequest = (request, clientAddress = '192.0.2.1') =>
    request.set({ 'X-Forwarded-Proto': 'https', 'X-Forwarded-For': clientAddress });
  const requestNonce = (clientAddress) =>
    forwardRequest(server.guest.post('/auth/apple/nonce'), clientAddress);
  const updateProfile = (user) => forwardRequest(user.patch('/me').send({}));
  const uploadTrack = (user) => forwardRequest(postFile(user, createTrack()));

  async function exhaustLimit(sendRequest, caller) {
    expect([(await sendRequest(caller)).ok, (await sendRequest(caller)).ok]).toEqual([true, true]);
    return caller;
  }

  it.each([
    ['write', updateProfile],
    ['upload', uploadTrack],
  ])('refuses the third %s and names the limit', async (name, sendRequest) => {
    const user = await exhaustLimit(sendRequest, await server.createUser());

    const response = await sendRequest(user).expect(429).expect('Retry-After', /^\d+$/);

    expect(response.body).toMatchObject({
      code: 'rate_limited',
      message: `The limit is 2 ${name} requests per 600 s`,
    });
  });

  it('counts writes per account, not per IP address', async () => {
    await exhaustLimit(updateProfile, await server.createUser());

    await updateProfile(await server.createUser()).expect(200);
  });

  it('keeps serving reads', async () => {
    const user = await exhaustLimit(updateProfile, await server.createUser());

    await forwardRequest(user.get('/me')).expect(200);
  });

  it('counts sign-ins per IP address', async () => {
    await exhaustLimit(requestNonce, '192.0.2.2');

    await requestNonce('192.0.2.2').expect(429);
    await requestNonce('192.0.2.3').expect(200);
  });

  it('ignores an address that the client put into X-Forwarded-For', async () => {
    await exhaustLimit(requestNonce, '192.0.2.4');

    await requestNonce('192.0.2.5, 192.0.2.4').expect(429);
  });

  it('shares its counters with another instance', async () => {
    const user = await exhaustLimit(updateProfile, await server.createUser());

    const attempt = createRateLimiter(server.pool, rateLimits).countRequest(
      'write',
      user.profile.id,
    );

    await expect(attempt).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('with the default limits', () => {
  const server = useTestServer();

  it('signs in a group of 60 behind one IP address', async () => {
    for (const email of Array.from({ length: 60 }, createEmail)) {
      await server.guest.post('/auth/magic').send({ email }).expect(202);
      await server.guest
        .post('/auth/verify')
        .send(readSignInSecrets(server.mails, email))
        .expect(200);
    }
  });

  it("accepts a week's offline queue of 50 trips at once", async () => {
    const user = await server.createUser();

    await Promise.all(Array.from({ length: 50 }, () => saveTrip(user)));

    expect((await user.get('/trips')).body.items).toHaveLength(50);
  });
});
