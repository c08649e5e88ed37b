import { describe, expect, it, vi } from 'vitest';
import { createEmail } from '../support/repositoryContract.ts';
import { readSignInSecrets } from '../support/signInMail.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

describe('response headers', () => {
  it('demand HTTPS and forbid content sniffing', async () => {
    await server.guest
      .get('/health')
      .expect('Strict-Transport-Security', /max-age=\d+/)
      .expect('X-Content-Type-Options', 'nosniff');
  });

  it('grant no other origin access', async () => {
    const response = await server.guest.get('/health').set('Origin', 'https://other.example.test');

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('request log', () => {
  it('has the route pattern, status and error code', async () => {
    await server.guest.get('/shared/unknown').expect(404);

    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      req: { method: 'GET' },
      res: { route: '/shared/:token', statusCode: 404, errorCode: 'not_found' },
    });
  });

  it('has no token, e-mail address, position or client address', async () => {
    const email = createEmail();
    await server.guest.post('/auth/magic').send({ email });
    const { token } = readSignInSecrets(server.mails, email);
    const user = server.createClient(
      (await server.guest.post('/auth/verify').send({ token })).body,
    );
    for (const path of [
      `/links/sign-in?token=${token}`,
      `/links/routes/${token}`,
      `/unknown/${token}`,
      '/places?bbox=19.9371,50.0614,19.95,50.07',
      '/addresses/suggestion?lat=50.0614&lon=19.9371',
      '/map/tiles/14/9099/5552',
    ]) {
      await user.get(path);
    }

    const log = server.logLines.join('');

    const privateValues = [
      email,
      token,
      user.sessionToken,
      '50.0614',
      '19.9371',
      '9099/5552',
      '127.0.0.1',
    ];
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });
});

describe('unexpected error', () => {
  async function sendFailingRequest() {
    const error = Object.assign(new Error('Broken row of rider@example.test'), {
      detail: 'lat=50.0614',
    });
    vi.spyOn(server.repositories.trips, 'listTrips').mockRejectedValueOnce(error);
    return (await server.createUser()).get('/trips').expect(500);
  }

  it('tells the client nothing about its cause', async () => {
    const response = await sendFailingRequest();

    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'The server failed to handle the request',
    });
  });

  it("is logged without users' data", async () => {
    await sendFailingRequest();

    expect(JSON.parse(server.logLines.at(-1)).err).toEqual({
      type: 'Error',
      stack: expect.stringContaining('Broken row of [email]'),
    });
  });
});

describe.each([
  ['a trusted proxy', 'loopback', 200],
  ['an untrusted peer', '192.0.2.0/24', 403],
])('request from %s', (_description, trustedProxy, expectedStatus) => {
  const proxiedServer = useTestServer(() => ({ trustedProxies: [trustedProxy] }));

  it(`gets ${expectedStatus} with X-Forwarded-Proto: https`, async () => {
    await proxiedServer.guest
      .get('/routes')
      .set('X-Forwarded-Proto', 'https')
      .expect(expectedStatus);
  });

  it('is refused over plain HTTP', async () => {
    const response = await proxiedServer.guest.get('/routes').expect(403);

    expect(response.body.code).toBe('https_required');
  });

  it('may probe /health over plain HTTP', async () => {
    await proxiedServer.guest.get('/health').expect(200, { status: 'ok' });
  });
});
