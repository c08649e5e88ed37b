import type { Download } from '../types';

const REFRESH_AGE_MS = 24 * 3_600_000;
/** After this time the ride for which an area was requested is over. */
const MAX_AREA_RESUME_AGE_MS = 6 * 3_600_000;

interface MaintenanceConditions {
  nowMs: number;
  isMetered: boolean;
  isOutdated: boolean;
}

/** Whether a download resumes or refreshes by itself, now that there is a connection. */
export function shouldRestartDownload(
  { source, status, interruption, startedAtMs }: Download,
  { nowMs, isMetered, isOutdated }: MaintenanceConditions,
): boolean {
  const ageMs = nowMs - startedAtMs;
  const canResume =
    interruption === 'offline' ||
    interruption === 'failed' ||
    (status === 'awaitingConsent' && !isMetered);
  switch (source.kind) {
    case 'lookAhead':
      return false;
    case 'area':
      return canResume && ageMs < MAX_AREA_RESUME_AGE_MS;
    case 'line':
      return (
        canResume ||
        (status === 'complete' && !isMetered && (isOutdated || ageMs >= REFRESH_AGE_MS))
      );
  }
}
