import { StorageFullError } from '@/platform';
import { ApiError } from '@/shared/api';

const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 300_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

/** Between half and all of a ceiling that doubles with each failure. */
export function calculateBackoffMs(failureCount: number, randomFraction: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failureCount - 1));
  return Math.round((ceilingMs * (1 + randomFraction)) / 2);
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? Math.min(error.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS) : 0;
}

/** False when repeating the same request cannot succeed, so the user has to decide. */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof StorageFullError;
  const { code, status } = error;
  if (status === undefined || status === 401 || status === 429 || status >= 500) return true;
  // A reply outside the API's error format comes from a captive portal or a proxy.
  return code === 'unexpected_response' && status !== 413;
}
