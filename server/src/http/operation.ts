import type { z } from 'zod';
import type { ErrorCode } from './errors.ts';

/**
 * - public: the Authorization header is ignored, so the response is the same for everyone.
 * - optional: guests pass; a bearer token, when sent, must be valid.
 * - user, curator: a valid session, and for the latter the curator role.
 */
export type Access = 'public' | 'optional' | 'user' | 'curator';

export type RateLimitName = 'signIn' | 'upload' | 'write';

export interface OperationResponse {
  description: string;
  /** Schema of a JSON body. */
  schema?: z.ZodType;
  /** Content type of any other body. */
  contentType?: string;
}

/** One API call. The same declaration validates requests and generates openapi.json. */
export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/places/:id`. */
  path: string;
  summary: string;
  description?: string;
  access: Access;
  /** Defaults to 'write' for every method but GET. */
  rateLimit?: RateLimitName;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Documentation only: the handler reads the multipart stream itself. */
  multipartBody?: z.ZodType;
  responses: Record<number, OperationResponse>;
  /** Codes beyond those that follow from `access`, the schemas and the rate limit. */
  errorCodes?: ErrorCode[];
}

/** Declares a feature's operations. Each key is the operationId. */
export function defineOperations<const Operations extends Record<string, Operation>>(
  operations: Operations,
): Operations {
  return operations;
}

export function getRateLimitName(operation: Operation): RateLimitName | undefined {
  return operation.rateLimit ?? (operation.method === 'get' ? undefined : 'write');
}
