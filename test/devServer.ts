import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { create as createAxios } from 'axios';
import { Client } from 'pg';
import { fetchSignInMails } from '../dev/devMail';

const SERVER_DIRECTORY = resolve(__dirname, '../server');

async function runQuery(connectionString, sql) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

async function createDatabase() {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('Set DATABASE_URL to a role that may create databases');
  const name = `podrodze_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    databaseUrl: url.href,
    dropDatabase: () => runQuery(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** The server prints its address once it is seeded. */
function waitForApiUrl(serverProcess) {
  return new Promise((resolveUrl, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      if (line.startsWith('API: ')) resolveUrl(line.slice('API: '.length));
    });
    serverProcess.on('exit', (code) =>
      reject(new Error(`The dev server exited with code=${code}`)),
    );
  });
}

/**
 * Starts the server's dev entry on its own PostgreSQL database, by default on a free port and
 * without sample data.
 */
export async function startDevServer({ port = 0, sampleDataDirectory = undefined } = {}) {
  const { databaseUrl, dropDatabase } = await createDatabase();
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'podrodze-test-'));
  const serverProcess = spawn(process.execPath, ['dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_BASE_URL: '',
      DATABASE_URL: databaseUrl,
      MEDIA_DIR: join(temporaryDirectory, 'media'),
      SAMPLE_DATA_DIR: sampleDataDirectory ?? join(temporaryDirectory, 'missing'),
      LOG_LEVEL: 'error',
    },
  });
  const exit = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill();
    await exit;
    await Promise.all([dropDatabase(), rm(temporaryDirectory, { recursive: true })]);
  }

  const apiUrl = await waitForApiUrl(serverProcess).catch(async (error) => {
    await stopServer();
    throw error;
  });
  const http = createAxios({ baseURL: apiUrl });

  async function requestSignInCode(email) {
    await http.post('/auth/magic', { email, language: 'en' });
    return (await fetchSignInMails(apiUrl)).findLast((mail) => mail.email === email).code;
  }

  /** Resolves to `{ sessionToken, profile }`. */
  async function signIn(email = `${randomUUID()}@example.test`) {
    return (await http.post('/auth/verify', { email, code: await requestSignInCode(email) })).data;
  }

  return {
    apiUrl,
    requestSignInCode,
    signIn,
    stopServer,
    setFaults: (faultConfig) => http.put('/dev/faults', faultConfig),
    queryDatabase: (sql) => runQuery(databaseUrl, sql),
  };
}
