/** Resolves to null where a native dialog rejects because the user dismissed it. */
export function catchCancellation<Result>(
  dialogResult: Promise<Result>,
  cancellationCodes: string[],
): Promise<Result | null> {
  return dialogResult.catch((error: Error & { code?: string }) => {
    if (error.code && cancellationCodes.includes(error.code)) return null;
    throw error;
  });
}
