import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_json: 400,
  invalid_cursor: 400,
  unauthenticated: 401,
  invalid_sign_in_token: 401,
  invalid_sign_in_code: 401,
  invalid_apple_token: 401,
  forbidden: 403,
  https_required: 403,
  account_scheduled_for_deletion: 403,
  not_found: 404,
  id_conflict: 409,
  route_conflict: 409,
  record_deleted: 410,
  payload_too_large: 413,
  file_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  validation_failed: 422,
  outside_coverage_area: 422,
  pending_limit_reached: 422,
  possible_duplicate: 422,
  too_few_stops: 422,
  too_many_stops: 422,
  stop_unavailable: 422,
  invalid_leg: 422,
  invalid_media: 422,
  invalid_media_reference: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
  apple_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string().describe('For developers. Clients translate `code` for users.'),
    details: z
      .record(z.string(), z.unknown())
      .optional()
      .describe(
        '`possible_duplicate` has `places: Place[]`, `validation_failed` has ' +
          '`issues: {path, message}[]` and `rate_limited` has `retryAfterS`.',
      ),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** A refusal that the error handler sends as an ErrorResponse. The code decides the status. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorResponse['details'];

  constructor(
    code: ErrorCode,
    message: string,
    details?: ErrorResponse['details'],
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}
