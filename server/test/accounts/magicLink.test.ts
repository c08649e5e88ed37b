import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock.ts';
import { createEmail } from '../support/repositoryContract.ts';
import { readSignInSecrets } from '../support/signInMail.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const requestMail = (email) => server.guest.post('/auth/magic').send({ email, language: 'en' });
const verifySignIn = (body) => server.guest.post('/auth/verify').send(body);

async function startSignIn(email = createEmail()) {
  await requestMail(email).expect(202);
  const { token, code } = readSignInSecrets(server.mails, email);
  return { email, link: { token }, code: { email, code } };
}

async function sendWrongCodes({ email, code }, count) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  await Promise.all(
    Array.from({ length: count }, () => verifySignIn({ email, code: wrongCode }).expect(401)),
  );
}

function listChallengeRows(email) {
  return server.database
    .selectFrom('signInChallenges')
    .selectAll()
    .where('email', '=', email)
    .execute();
}

describe.each([
  ['link', 'code', 'invalid_sign_in_token'],
  ['code', 'link', 'invalid_sign_in_code'],
])('sign-in %s', (secret, otherSecret, errorCode) => {
  it('creates an account and a session', async () => {
    const signIn = await startSignIn();

    const { body: session } = await verifySignIn(signIn[secret]).expect(200);

    expect(session.profile).toMatchObject({ email: signIn.email, role: 'user' });
    await server.createClient(session).get('/me').expect(200, session.profile);
  });

  it('works once, also under concurrent requests', async () => {
    const signIn = await startSignIn();

    const responses = await Promise.all([1, 2, 3].map(() => verifySignIn(signIn[secret])));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it(`is consumed together with the ${otherSecret}`, async () => {
    const signIn = await startSignIn();
    await verifySignIn(signIn[otherSecret]).expect(200);

    await verifySignIn(signIn[secret]).expect(401);
  });

  it('still works after 14 minutes', async () => {
    const signIn = await startSignIn();
    server.clock.advance(14 * MINUTE_MS);

    await verifySignIn(signIn[secret]).expect(200);
  });

  it('expires after 15 minutes', async () => {
    const signIn = await startSignIn();
    server.clock.advance(15 * MINUTE_MS);

    const response = await verifySignIn(signIn[secret]).expect(401);

    expect(response.body.code).toBe(errorCode);
  });

  it('survives a second mail, since mails can arrive out of order', async () => {
    const signIn = await startSignIn();
    await startSignIn(signIn.email);

    await verifySignIn(signIn[secret]).expect(200);
  });
});

describe('wrong codes', () => {
  it('leave the code valid after 4 attempts', async () => {
    const { code } = await startSignIn();
    await sendWrongCodes(code, 4);

    await verifySignIn(code).expect(200);
  });

  it('lock the code after 5 attempts', async () => {
    const { code } = await startSignIn();
    await sendWrongCodes(code, 5);

    await verifySignIn(code).expect(401);
  });

  it('never lock the link', async () => {
    const { code, link } = await startSignIn();
    await sendWrongCodes(code, 5);

    await verifySignIn(link).expect(200);
  });

  it('include the code of another address', async () => {
    const [first, second] = [await startSignIn(), await startSignIn()];

    await verifySignIn({ ...first.code, email: second.email }).expect(401);
  });
});

describe('POST /auth/magic', () => {
  it('treats case and surrounding spaces as the same address', async () => {
    const { profile } = await server.createUser();
    await requestMail(` ${profile.email.toUpperCase()} `).expect(202);

    const response = await verifySignIn({
      token: readSignInSecrets(server.mails, profile.email).token,
    });

    expect(response.body.profile).toEqual(profile);
  });

  it('answers alike for known and unknown addresses', async () => {
    const { profile } = await server.createUser();

    await requestMail(profile.email).expect(202, '');
    await requestMail(createEmail()).expect(202, '');
  });

  it.each(['rider', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test'])(
    'refuses email=%j',
    async (email) => {
      await requestMail(email).expect(422);
    },
  );

  it('stores neither the token nor the code', async () => {
    const { email, link, code } = await startSignIn();

    const [row] = await listChallengeRows(email);

    expect(Object.values(row)).not.toContain(link.token);
    expect(Object.values(row)).not.toContain(code.code);
  });

  it('sends at most 5 mails per address, also under concurrent requests', async () => {
    const email = createEmail();

    const responses = await Promise.all(Array.from({ length: 8 }, () => requestMail(email)));

    expect(server.mails.filter((mail) => mail.to === email)).toHaveLength(5);
    expect(responses.filter(({ body }) => body.code === 'rate_limited')).toHaveLength(3);
  });

  it('sends again an hour after the limit was reached', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestMail(email)));

    server.clock.advance(HOUR_MS);

    await requestMail(email).expect(202);
  });

  it('leaves no record of the address after an hour', async () => {
    const { email } = await startSignIn();
    server.clock.advance(HOUR_MS + MINUTE_MS);

    await server.runMaintenance();

    expect(await listChallengeRows(email)).toEqual([]);
  });
});

describe('GET /links/sign-in', () => {
  it('does not consume the token', async () => {
    const { link } = await startSignIn();
    await server.guest.get('/links/sign-in').query(link).expect(200);

    await verifySignIn(link).expect(200);
  });
});
