// Socket errors, and SQLSTATE connection exception, too many connections and server shutdown.
const CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53300|57P0.)$/;
// pg reports a dropped connection and a pool timeout without a code.
const MESSAGE_PATTERN = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

/** Tells an unreachable database, which a retry can overcome, from a defect. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return 'code' in error
    ? CODE_PATTERN.test(String(error.code))
    : MESSAGE_PATTERN.test(error.message);
}
