import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

const EMAIL_PATTERN = /[\w.+'-]+@[\w.-]+/g;

/** Keeps an allowlist of fields: database and SMTP errors carry users' data in the others. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_PATTERN, '[email]'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
