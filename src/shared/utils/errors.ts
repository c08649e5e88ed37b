import { ApiError } from '../api/ApiError';

export function logError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed:`, error);
}

/** Skips an `ApiError`, which is routine on a phone that is often offline. */
export function logUnexpectedError(operationName: string, error: unknown): void {
  if (!(error instanceof ApiError)) logError(operationName, error);
}

/** For work that no caller awaits: a rejection is logged instead of going unhandled. */
export function logRejection(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logError(operationName, error));
}
