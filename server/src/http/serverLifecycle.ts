import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { explainFailure } from '../runCommand.ts';

const IDLE_CHECK_INTERVAL_MS = 100;
// Above the usual 60 s of proxies, which would otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Starts listening and returns the port, which the system picks when `port` is 0. */
export async function startListening(server: Server, host: string, port: number): Promise<number> {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await explainFailure(`Cannot listen on HOST=${host} PORT=${port}`, () =>
    once(server.listen(port, host), 'listening'),
  );
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections, and gives the requests in progress timeoutMs to finish. */
export async function closeServer(server: Server, timeoutMs: number): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Resolves on the first SIGINT or SIGTERM. Repeats are ignored, since npm forwards Ctrl-C. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
