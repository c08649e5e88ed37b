import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as requestHttps } from 'node:https';
import supertest from 'supertest';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createEmail } from '../support/repositoryContract.ts';
import {
  createProductionEnvironment,
  spawnEntry,
  startProductionServer,
} from '../support/serverProcess.ts';
import { readSignInSecrets } from '../support/signInMail.ts';
import { createEmptyDatabase } from '../support/testDatabase.ts';

let environment;
let server;
let client;

beforeAll(async () => {
  const database = await createEmptyDatabase();
  environment = await createProductionEnvironment(database.url);
  server = await startProductionServer(environment.variables);
  client = supertest.agent(server.url).ca(environment.certificate);
  return async () => {
    await server.stop();
    await environment.remove();
    await database.drop();
  };
});

function runEntry(commandArguments, variables = {}) {
  return spawnEntry(commandArguments, { ...environment.variables, ...variables }).result;
}

async function signIn(email) {
  await client.post('/auth/magic').send({ email }).expect(202);
  const { code } = readSignInSecrets(environment.mails, email);
  return (await client.post('/auth/verify').send({ email, code }).expect(200)).body.profile;
}

describe('production entry', () => {
  it('gives the test curator no role', async () => {
    expect(await signIn('curator@example.test')).toMatchObject({ role: 'user' });
  });

  it.each([
    ['without HTTPS', () => ({ TLS_CERT_PATH: '', TLS_KEY_PATH: '' }), 'HTTPS is required'],
    ['with a missing certificate', () => ({ TLS_CERT_PATH: 'missing.pem' }), 'TLS_CERT_PATH'],
    ['with a malformed proxy address', () => ({ TRUSTED_PROXIES: 'true' }), 'TRUSTED_PROXIES'],
    [
      'with a missing database',
      () => ({ DATABASE_URL: environment.variables.DATABASE_URL.replace('_test_', '_missing_') }),
      'DATABASE_URL',
    ],
    ['on a busy port', () => ({ PORT: server.port }), 'address already in use'],
  ])('refuses to start %s, in one line', async (_description, getVariables, expectedText) => {
    const { exitCode, output } = await runEntry(['src/main.ts'], getVariables());

    expect(output.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
    expect(exitCode).toBe(1);
  });

  it('finishes a request in progress before it exits on SIGTERM', async () => {
    const instance = await startProductionServer(environment.variables);
    onTestFinished(() => instance.stop('SIGKILL'));
    const request = requestHttps(`${instance.url}/feedback`, {
      method: 'POST',
      ca: environment.certificate,
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    const result = instance.stop('SIGTERM');
    await instance.waitForOutput(/Shutting down/);
    const [response] = await once(
      request.end(JSON.stringify({ id: randomUUID(), text: 'Text' })),
      'response',
    );

    expect(response.resume().statusCode).toBe(201);
    expect(await result).toMatchObject({ exitCode: 0 });
  });
});

describe('grant:curator', () => {
  const grantCurator = (...commandArguments) =>
    runEntry(['src/cli/grantCurator.ts', ...commandArguments]);

  it('makes a curator of an address that has not signed in yet', async () => {
    const email = createEmail();

    await grantCurator(email.toUpperCase());

    expect(await signIn(email)).toMatchObject({ role: 'curator' });
  });

  it('takes the role away with --revoke', async () => {
    const email = createEmail();
    await grantCurator(email);

    expect(await grantCurator(email, '--revoke')).toEqual({
      exitCode: 0,
      output: `${email} now has role=user\n`,
    });
  });

  it('prints its usage for an argument that is no address', async () => {
    expect(await grantCurator('curator')).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Usage/),
    });
  });
});

describe('migrate', () => {
  it('applies the migrations once when two instances run it together', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);

    const results = await Promise.all(
      [1, 2].map(() => runEntry(['src/cli/migrate.ts'], { DATABASE_URL: database.url })),
    );

    expect(results.map(({ output }) => output).sort()).toEqual([
      expect.stringMatching(/^Applied 0001/),
      'The database is up to date\n',
    ]);
  });
});
