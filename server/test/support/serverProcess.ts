import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSmtpServer } from './signInMail.ts';
import { PUBLIC_BASE_URL } from './testServer.ts';
import { encodePmtilesArchive } from './mapFixtures.ts';

const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

/** Runs an entry point in a child process that sees only the given environment variables. */
export function spawnEntry(commandArguments, environment) {
  const child = spawn(process.execPath, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: environment,
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  return {
    result,
    /** Returns the match, or rejects if the process exits first. */
    async waitForOutput(pattern) {
      while (!pattern.test(output)) {
        const event = await Promise.race([once(child.stdout, 'data'), result]);
        if ('exitCode' in event) throw new Error(`Exited before printing ${pattern}: ${output}`);
      }
      return pattern.exec(output);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return result;
    },
  };
}

export async function startProductionServer(environment) {
  const entry = spawnEntry(['src/main.ts'], environment);
  const [, port] = await entry.waitForOutput(/"port":(\d+).*"Listening"/);
  return {
    ...entry,
    port,
    url: `${environment.TLS_CERT_PATH ? 'https' : 'http'}://127.0.0.1:${port}`,
  };
}

/** Provides what production needs beside a database: a certificate, SMTP, media and map files. */
export async function createProductionEnvironment(databaseUrl) {
  const directory = await mkdtemp(join(tmpdir(), 'podrodze-production-'));
  const smtp = await startSmtpServer();
  const variables = {
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_BASE_URL,
    DATABASE_URL: databaseUrl,
    TLS_CERT_PATH: join(directory, 'cert.pem'),
    TLS_KEY_PATH: join(directory, 'key.pem'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'sign-in@example.test',
    MEDIA_DIR: join(directory, 'media'),
    MAP_ARCHIVE_PATH: join(directory, 'map.pmtiles'),
  };
  await writeFile(variables.MAP_ARCHIVE_PATH, encodePmtilesArchive());
  const opensslCommand =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 ' +
    '-subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync('openssl', opensslCommand.split(' '), { cwd: directory, stdio: 'pipe' });

  return {
    variables,
    certificate: await readFile(variables.TLS_CERT_PATH),
    mails: smtp.mails,
    async remove() {
      await smtp.stop();
      await rm(directory, { recursive: true });
    },
  };
}
