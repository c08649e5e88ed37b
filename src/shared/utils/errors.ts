export function logError(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed:`, error);
}

/** For work that no caller awaits: a rejection is logged instead of going unhandled. */
export function logRejection(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logError(operationName, error));
}
