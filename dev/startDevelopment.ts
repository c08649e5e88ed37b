import type { ChildProcess } from 'node:child_process';
import getPort from 'get-port';
import { lanNetwork } from 'lan-network';
import { copyMapWorker } from './copyMapWorker';
import {
  loadEnvFile,
  PREVIEW_DIRECTORY,
  REPOSITORY_DIRECTORY,
  SetupError,
  spawnDevServer,
  spawnExpo,
  stopProcess,
  waitForResponse,
} from './devProcesses';

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAllProcesses(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

/** When one process exits, the others are stopped. */
function superviseProcess(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', (exitCode) => void stopAllProcesses(exitCode ?? 1));
}

async function readFreePort(variableName: string, defaultPort: number): Promise<string> {
  const value = process.env[variableName] || String(defaultPort);
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
    throw new SetupError(`${variableName}=${value} is not a port number from 1024 to 65535.`);
  }
  if ((await getPort({ port })) !== port) {
    throw new SetupError(
      `Port ${port} is in use. Free it, or set ${variableName} to another port.`,
    );
  }
  return value;
}

async function findLanAddress(): Promise<string> {
  const { address, internal } = await lanNetwork();
  if (internal) throw new SetupError('--lan needs a network connection, but none was found.');
  return address;
}

async function startDevelopment(args: string[]): Promise<void> {
  if (args.some((arg) => arg !== '--lan')) throw new SetupError('Usage: npm run dev [-- --lan]');
  const isLan = args.includes('--lan');
  loadEnvFile();

  const serverPort = await readFreePort('PORT', 4000);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 8082);
  const host = isLan ? await findLanAddress() : '127.0.0.1';
  const apiUrl = `http://${host}:${serverPort}`;
  const metroUrl = `http://${isLan ? host : 'localhost'}:${metroPort}`;
  const previewUrl = `http://localhost:${previewPort}`;

  const server = spawnDevServer({
    env: { HOST: host, PORT: serverPort, PUBLIC_BASE_URL: apiUrl, PREVIEW_URL: previewUrl },
  });
  if (!(await waitForResponse(superviseProcess(server), `${apiUrl}/health`))) return;

  copyMapWorker();
  const options = { env: { EXPO_PUBLIC_API_URL: apiUrl } };
  const hostFlag = isLan ? '--lan' : '--localhost';
  const metro = spawnExpo(
    REPOSITORY_DIRECTORY,
    ['start', '--dev-client', hostFlag, '--port', metroPort],
    options,
  );
  const preview = spawnExpo(
    PREVIEW_DIRECTORY,
    ['start', '--localhost', '--port', previewPort],
    options,
  );
  const responses = await Promise.all([
    waitForResponse(superviseProcess(metro), `${metroUrl}/status`),
    waitForResponse(superviseProcess(preview), `${previewUrl}/status`),
  ]);
  if (responses.includes(false)) return;

  console.log(`
  Browser preview     ${previewUrl}
  API server          ${apiUrl}
  Metro for a phone   ${metroUrl}

  Press Ctrl-C to stop.
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopAllProcesses(0));
}

startDevelopment(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  return stopAllProcesses(1);
});
