import { promisify } from 'node:util';
import { json, type IRouter, type Request, type Response } from 'express';
import type { z } from 'zod';
import type { Profile } from '../features/accounts/accounts.schema.ts';
import { authenticateCaller, type FindSessionProfile } from './authentication.ts';
import { ApiError } from './errors.ts';
import { getRateLimitName, type Operation } from './operation.ts';
import type { RateLimiter } from './rateLimiter.ts';

const MAX_REPORTED_ISSUE_COUNT = 10;

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface CallerByAccess {
  public: null;
  optional: Profile | null;
  user: Profile;
  curator: Profile;
}

interface OperationContext<Declaration extends Operation> {
  params: Parsed<Declaration['params']>;
  query: Parsed<Declaration['query']>;
  body: Parsed<Declaration['body']>;
  caller: CallerByAccess[Declaration['access']];
  request: Request;
  response: Response;
}

export interface ApiRouter {
  /** Serves an operation. The handler runs after the access check, rate limit and validation. */
  handle<Declaration extends Operation>(
    operation: Declaration,
    handler: (context: OperationContext<Declaration>) => Promise<void> | void,
  ): void;
}

const runJsonParser = promisify(json({ limit: '1mb' }));

async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  if (request.is('application/json') === false) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be application/json');
  }
  await runJsonParser(request, response);
  return request.body;
}

function parseInput(
  schema: z.ZodType,
  input: unknown,
  errorCode: 'invalid_request' | 'validation_failed',
): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = issues.map(({ path, message }) => `${path || 'request'}: ${message}`).join('; ');
  throw new ApiError(errorCode, summary, { issues });
}

export function createApiRouter(
  router: IRouter,
  findSessionProfile: FindSessionProfile,
  rateLimiter: RateLimiter,
): ApiRouter {
  return {
    handle(operation, handler) {
      const { method, path, access, params, query, body } = operation;
      const rateLimitName = getRateLimitName(operation);

      router.route(path)[method](async (request: Request, response: Response) => {
        const caller = await authenticateCaller(request, access, findSessionProfile);
        if (rateLimitName) {
          await rateLimiter.countRequest(rateLimitName, caller?.id ?? request.ip ?? '');
        }
        // A handler whose response may be cached replaces this header.
        response.setHeader('Cache-Control', 'no-store');
        await handler({
          params: params && parseInput(params, request.params, 'invalid_request'),
          query: query && parseInput(query, request.query, 'invalid_request'),
          body:
            body && parseInput(body, await readJsonBody(request, response), 'validation_failed'),
          caller,
          request,
          response,
        } as OperationContext<typeof operation>);
      });
    },
  };
}
