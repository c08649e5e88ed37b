import { isAxiosError } from 'axios';
import type { ErrorCode } from './generated/types.gen';
import { zErrorResponse } from './generated/zod.gen';

export type ApiErrorCode =
  ErrorCode | 'network_unreachable' | 'request_timed_out' | 'unexpected_response';

interface ApiErrorFields {
  code: ApiErrorCode;
  status?: number;
  details?: unknown;
  retryAfterMs?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status?: number;
  readonly details?: unknown;
  readonly retryAfterMs?: number;

  constructor({ code, status, details, retryAfterMs, cause }: ApiErrorFields) {
    super(`API request failed with code=${code}, status=${status ?? 'none'}`, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The axios error is not kept as the cause, because it holds the bearer token. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return new ApiError({ code: 'unexpected_response', cause: error });
  if (!error.response) {
    return new ApiError({
      code: error.code === 'ETIMEDOUT' ? 'request_timed_out' : 'network_unreachable',
    });
  }
  const { status, data, headers } = error.response;
  const body = zErrorResponse.safeParse(data).data;
  const retryAfterS = Number(headers['retry-after']);
  return new ApiError({
    code: body?.code ?? 'unexpected_response',
    status,
    details: body?.details,
    retryAfterMs: retryAfterS > 0 ? retryAfterS * 1000 : undefined,
  });
}
