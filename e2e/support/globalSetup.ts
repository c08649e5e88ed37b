import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { loadEnvFile } from '../../dev/devProcesses';
import { startDevServer } from '../../test/devServer';
import { buildPreview } from './buildPreview';

/** Passes both addresses to the workers through the environment, and returns the teardown. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  loadEnvFile();
  const previewServer = createServer(sirv(await buildPreview(), { single: true, etag: true }));
  const { apiUrl, stopServer } = await startDevServer();
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
  return async () => {
    previewServer.close();
    await stopServer();
  };
}
