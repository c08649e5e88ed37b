import type { Request, RequestHandler, Response } from 'express';
import { pinoHttp } from 'pino-http';
import { serializeError, type Logger } from '../logger.ts';

/**
 * Logs the route pattern and never the URL, headers or client address, which hold tokens,
 * search terms and positions (a tile's coordinates are a position too).
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response<unknown, { errorCode?: string }>) => ({
        route: (response.req.route as { path: string } | undefined)?.path,
        statusCode: response.statusCode,
        errorCode: response.locals.errorCode,
      }),
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
}
