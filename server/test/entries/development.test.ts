import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { CURATOR_EMAIL } from '../../dev/testLogins.ts';
import { spawnEntry } from '../support/serverProcess.ts';
import { readSignInSecrets } from '../support/signInMail.ts';

// The empty values override a developer's .env.
const VARIABLES = {
  HOST: '127.0.0.1',
  PORT: '0',
  PREVIEW_URL: 'http://preview.example.test',
  SAMPLE_DATA_DIR: 'missing',
  DATABASE_URL: '',
  MEDIA_DIR: '',
  PUBLIC_BASE_URL: '',
};

let entry;
let client;

beforeAll(async () => {
  entry = spawnEntry(['dev/main.ts'], VARIABLES);
  const [, url] = await entry.waitForOutput(/^API: (\S+)$/m);
  client = supertest(url);
  return () => entry.stop('SIGINT');
});

describe('dev entry', () => {
  it('names its storage on the first line', async () => {
    const [firstLine] = await entry.waitForOutput(/.+/);

    expect(firstLine).toContain('in-memory');
  });

  it('signs the curator in through the mail log, more often than the hourly limit', async () => {
    for (let index = 0; index < 6; index += 1) {
      await client.post('/auth/magic').send({ email: CURATOR_EMAIL }).expect(202);
    }
    const { body: mails } = await client.get('/dev/mail');

    const response = await client
      .post('/auth/verify')
      .send(readSignInSecrets(mails, CURATOR_EMAIL));

    expect(response.body.profile.role).toBe('curator');
  });

  it('allows requests from the browser preview', async () => {
    await client.get('/health').expect('Access-Control-Allow-Origin', '*');
  });

  it("sends a desktop browser's link to the preview", async () => {
    await client
      .get('/links/sign-in?token=abc')
      .set('User-Agent', 'Mozilla/5.0 (X11; Linux x86_64)')
      .expect('Location', `${VARIABLES.PREVIEW_URL}/links/sign-in?token=abc`);
  });

  it('shows a phone the landing page', async () => {
    await client
      .get('/links/sign-in?token=abc')
      .set('User-Agent', 'Mozilla/5.0 (iPhone) Mobile/15E148')
      .expect(200);
  });
});

describe('PUT /dev/faults', () => {
  const setFaults = (rules, seed?) => client.put('/dev/faults').send({ rules, seed });
  afterEach(() => setFaults([]).expect(200));

  async function listHealthStatuses(count) {
    const statuses = [];
    while (statuses.length < count) statuses.push((await client.get('/health')).status);
    return statuses;
  }

  it('fails as many requests as `count` says', async () => {
    await setFaults([{ kind: 'error', status: 500, count: 2 }]);

    expect(await listHealthStatuses(3)).toEqual([500, 500, 200]);
  });

  it('refuses with the given code', async () => {
    await setFaults([{ kind: 'error', status: 422, code: 'pending_limit_reached' }]);

    const response = await client.post('/places').expect(422);

    expect(response.body.code).toBe('pending_limit_reached');
  });

  it.each([{ method: 'post' }, { path: '/heal' }])(
    'leaves GET /health alone with %j',
    async (matcher) => {
      await setFaults([{ kind: 'error', ...matcher }]).expect(200);

      await client.get('/health').expect(200);
    },
  );

  it('delays a response', async () => {
    await setFaults([{ kind: 'slow', delayMs: 600_000 }]);

    await expect(client.get('/health').timeout(200)).rejects.toThrow('Timeout');
  });

  it('loses a response after the write is committed', async () => {
    const feedback = { id: randomUUID(), text: 'Text' };
    await setFaults([{ kind: 'lost_response', path: '/feedback', count: 1 }]);

    await expect(client.post('/feedback').send(feedback)).rejects.toThrow();

    await client.post('/feedback').send(feedback).expect(200);
  });

  it('fails the same requests for the same seed', async () => {
    const rules = [{ kind: 'error', probability: 0.5 }];
    await setFaults(rules, 7);
    const firstStatuses = await listHealthStatuses(20);

    await setFaults(rules, 7);

    expect(new Set(firstStatuses)).toEqual(new Set([200, 503]));
    expect(await listHealthStatuses(20)).toEqual(firstStatuses);
  });

  it('refuses a misspelt field', async () => {
    await setFaults([{ kind: 'error', statusCode: 500 }]).expect(422);
  });
});
