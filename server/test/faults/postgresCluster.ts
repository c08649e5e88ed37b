import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { closeServer, startListening } from '../../src/http/serverLifecycle.ts';

const runProgram = promisify(execFile);
const NOBODY_ID = 65_534;

async function findFreePort() {
  const server = createServer();
  const port = await startListening(server, '127.0.0.1', 0);
  await closeServer(server, 0);
  return port;
}

/** Starts a throwaway PostgreSQL on loopback, so that a restart never hits DATABASE_URL. */
export async function startPostgresCluster() {
  const programDirectory = (await runProgram('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(join(tmpdir(), 'podrodze-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : null;
  if (user) await chown(directory, user.uid, user.gid);

  function runPostgresProgram(name, ...programArguments) {
    const options = { ...user, cwd: directory };
    return runProgram(
      join(programDirectory, name),
      ['--pgdata=data', ...programArguments],
      options,
    );
  }

  const port = await findFreePort();
  const start = () =>
    runPostgresProgram('pg_ctl', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k ''`, 'start');
  // No shutdown checkpoint: the next start recovers from the write-ahead log, as after a crash.
  const crash = () => runPostgresProgram('pg_ctl', '--mode=immediate', 'stop');

  await runPostgresProgram(
    'initdb',
    '--username=test',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      await rm(directory, { recursive: true });
    },
  };
}
