import { DAY_MS, getTimestamp, type Clock } from '../../clock.ts';

/** A phone may upload a file and stay offline for weeks before it sends the record. */
const RETENTION_MS = 30 * DAY_MS;

export function getRetentionEnd(clock: Clock): string {
  return getTimestamp(clock, RETENTION_MS);
}
