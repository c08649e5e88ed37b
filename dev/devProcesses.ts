import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

export const REPOSITORY_DIRECTORY = join(__dirname, '..');
export const PREVIEW_DIRECTORY = __dirname;
const SERVER_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server');
const POLL_INTERVAL_MS = 200;

/** A failure that the developer can fix. It is printed as one line, without a stack trace. */
export class SetupError extends Error {}

interface ProcessOptions {
  /** Added to this process's environment. */
  env?: Record<string, string>;
  stdout?: 'inherit' | 'ignore';
}

/** Variables that are already set take precedence. */
export function loadEnvFile(): void {
  const envFilePath = join(REPOSITORY_DIRECTORY, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
}

function toSpawnOptions(cwd: string, { env, stdout = 'inherit' }: ProcessOptions): SpawnOptions {
  return { cwd, env: { ...process.env, ...env }, stdio: ['ignore', stdout, 'inherit'] };
}

export function spawnDevServer(options: ProcessOptions): ChildProcess {
  if (!existsSync(join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new SetupError("The server's packages are missing. Run: npm ci --prefix server");
  }
  return spawn(process.execPath, ['dev/main.ts'], toSpawnOptions(SERVER_DIRECTORY, options));
}

export function spawnExpo(
  projectDirectory: string,
  args: string[],
  options: ProcessOptions,
): ChildProcess {
  const cliPath = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], toSpawnOptions(projectDirectory, options));
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves to true once `url` answers, or to false if `child` exits first. */
export async function waitForResponse(child: ChildProcess, url: string): Promise<boolean> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}
