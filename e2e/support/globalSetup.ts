import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { Client } from 'pg';
import sirv from 'sirv';
import { loadEnvFile, spawnDevServer, stopProcess, waitForResponse } from '../../dev/devProcesses';
import { buildPreview } from './buildPreview';

const HOST = '127.0.0.1';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createDatabase(cleanup: AsyncDisposableStack): Promise<string> {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('Set DATABASE_URL to a PostgreSQL role that can create databases');
  const databaseName = `podrodze_e2e_${randomBytes(6).toString('hex')}`;
  await runStatement(adminUrl, `CREATE DATABASE ${databaseName}`);
  cleanup.defer(() => runStatement(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`));
  return Object.assign(new URL(adminUrl), { pathname: databaseName }).href;
}

async function startApiServer(cleanup: AsyncDisposableStack): Promise<string> {
  const databaseUrl = await createDatabase(cleanup);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'podrodze-e2e-'));
  cleanup.defer(() => rm(temporaryDirectory, { recursive: true }));
  const port = await getPort({ host: HOST });
  const apiUrl = `http://${HOST}:${port}`;
  const env = {
    HOST,
    PORT: String(port),
    PUBLIC_BASE_URL: apiUrl,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: join(temporaryDirectory, 'media'),
    // A missing directory, so that every clone runs on the starter catalog and fallback basemap.
    SAMPLE_DATA_DIR: join(temporaryDirectory, 'no-sample-data'),
    LOG_LEVEL: 'error',
  };
  const server = cleanup.adopt(spawnDevServer({ env, stdout: 'ignore' }), stopProcess);
  if (!(await waitForResponse(server, `${apiUrl}/health`))) {
    throw new Error(`The dev server exited with exitCode=${server.exitCode}`);
  }
  return apiUrl;
}

async function startPreviewServer(cleanup: AsyncDisposableStack): Promise<string> {
  const server = createServer(sirv(await buildPreview(), { single: true, etag: true }));
  await once(server.listen(0, HOST), 'listening');
  cleanup.use(server);
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

/** Passes both addresses to the workers through the environment, and returns the teardown. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  loadEnvFile();
  const cleanup = new AsyncDisposableStack();
  try {
    process.env.E2E_PREVIEW_URL = await startPreviewServer(cleanup);
    process.env.E2E_API_URL = await startApiServer(cleanup);
  } catch (error) {
    await cleanup.disposeAsync();
    throw error;
  }
  return () => cleanup.disposeAsync();
}
