import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';
import { isConnectionError } from '../database/isConnectionError.ts';
import { ApiError, STATUS_BY_ERROR_CODE, type ErrorResponse } from './errors.ts';

/** How Express and its middleware report a fault in the request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  message: z.string(),
});

/** Headers that a handler may have set for the body that it then failed to send. */
const BODY_HEADER_NAMES = ['Content-Type', 'Content-Encoding', 'ETag', 'Last-Modified'];

function convertClientError({
  status,
  type,
  message,
}: z.infer<typeof clientErrorSchema>): ApiError {
  if (type === 'entity.parse.failed') {
    return new ApiError('invalid_json', 'The request body is not a valid JSON object');
  }
  switch (status) {
    case 404:
      return new ApiError('not_found', 'The file does not exist');
    case 413:
      return new ApiError('payload_too_large', 'The limit for a JSON body is 1 MB');
    case 415:
      return new ApiError('unsupported_media_type', message);
    case 416:
      return new ApiError('range_not_satisfiable', 'Range lies outside the file');
    default:
      return new ApiError('invalid_request', message);
  }
}

function convertError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = clientErrorSchema.safeParse(error);
  if (clientError.success) return convertClientError(clientError.data);
  return isConnectionError(error)
    ? new ApiError('service_unavailable', 'The database is unavailable; retry later')
    : new ApiError('internal_error', 'The server failed to handle the request');
}

export const handleUnknownPath: RequestHandler = (request) => {
  throw new ApiError('not_found', `No ${request.method} operation has this path`);
};

export const handleError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const { code, message, details } = convertError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  // The request logger reads these two.
  response.locals.errorCode = code;
  if (status >= 500) response.err = error;

  if (response.headersSent) {
    response.destroy();
    return;
  }
  for (const name of BODY_HEADER_NAMES) response.removeHeader(name);
  response.setHeader('Cache-Control', 'no-store');
  if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  if (typeof details?.retryAfterS === 'number')
    response.setHeader('Retry-After', details.retryAfterS);
  response.status(status).json({ code, message, details } satisfies ErrorResponse);
};
