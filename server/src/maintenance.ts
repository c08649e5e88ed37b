import { MINUTE_MS } from './clock.ts';
import type { Services } from './createServices.ts';
import type { Logger } from './logger.ts';

const MAINTENANCE_INTERVAL_MS = 15 * MINUTE_MS;

/** Runs every periodic job once. The jobs are idempotent, so every instance runs them. */
export async function runMaintenance(services: Services, logger: Logger): Promise<void> {
  const jobs: Record<string, () => Promise<unknown>> = {
    processDeletions: () => services.deletion.processDeletions(),
    deleteExpiredSessions: () => services.sessions.deleteExpiredSessions(),
    deleteOldChallenges: () => services.magicLink.deleteOldChallenges(),
    deleteExpiredNonces: () => services.appleSignIn.deleteExpiredNonces(),
    deleteUnreferencedUploads: () => services.mediaCleanup.deleteUnreferencedUploads(),
  };
  for (const [jobName, runJob] of Object.entries(jobs)) {
    try {
      await runJob();
    } catch (error) {
      logger.error({ err: error, jobName }, 'Maintenance job failed');
    }
  }
}

/** Runs the jobs now and periodically. The returned function stops them and awaits the last run. */
export function startMaintenance(services: Services, logger: Logger): () => Promise<void> {
  let lastRun = runMaintenance(services, logger);
  const timer = setInterval(() => {
    lastRun = lastRun.then(() => runMaintenance(services, logger));
  }, MAINTENANCE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
