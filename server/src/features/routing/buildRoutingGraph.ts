import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

interface RoutingGraphOptions {
  /** An OpenStreetMap extract: .osm.pbf or .osm. */
  osmExtractPath: string;
  /** Must not exist, because a running server may be reading an existing graph. */
  outputDirectory: string;
  /** Passes Valhalla's log on to stderr. */
  isVerbose?: boolean;
}

const VALHALLA_CLI_PATH = join(import.meta.dirname, '../../../node_modules/.bin/valhalla');

/** Builds a Valhalla graph. outputDirectory appears only when the graph is complete. */
export async function buildRoutingGraph(options: RoutingGraphOptions): Promise<void> {
  const outputDirectory = resolve(options.outputDirectory);
  if (!existsSync(options.osmExtractPath)) {
    throw new Error(`osmExtractPath=${options.osmExtractPath} does not exist`);
  }
  if (existsSync(outputDirectory)) {
    throw new Error(`outputDirectory=${outputDirectory} already exists; name a new directory`);
  }
  await mkdir(dirname(outputDirectory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${outputDirectory}.partial-`);
  try {
    await runBuildSteps({ ...options, outputDirectory: stagingDirectory });
    await chmod(stagingDirectory, 0o755);
    await rename(stagingDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

async function runBuildSteps(options: RoutingGraphOptions): Promise<void> {
  const { osmExtractPath, outputDirectory, isVerbose = false } = options;
  const adminDatabasePath = join(outputDirectory, 'admins.sqlite');
  const config = {
    logging: { type: 'std_err', color: false },
    mjolnir: { tile_dir: outputDirectory, admin: adminDatabasePath },
  };
  const stepArguments = ['--inline-config', JSON.stringify(config), resolve(osmExtractPath)];
  // The executables run directly, because the CLI exits with 0 when a signal kills its child.
  const { stdout } = await promisify(execFile)(process.execPath, [
    VALHALLA_CLI_PATH,
    'print_bin_path',
  ]);
  // National borders come first: they select each country's access rules for paths.
  for (const executableName of ['valhalla_build_admins', 'valhalla_build_tiles']) {
    await runExecutable(join(stdout.trim(), executableName), stepArguments, isVerbose);
  }
  await rm(adminDatabasePath, { force: true });
}

async function runExecutable(path: string, args: string[], isVerbose: boolean): Promise<void> {
  const child = spawn(path, args, { stdio: isVerbose ? 'inherit' : 'ignore' });
  const killChild = (): void => void child.kill();
  process.once('exit', killChild);
  await once(child, 'close').finally(() => process.off('exit', killChild));
  if (child.exitCode !== 0) {
    const { exitCode, signalCode } = child;
    throw new Error(
      `${basename(path)} failed: exitCode=${String(exitCode)}, signal=${String(signalCode)}`,
    );
  }
}
