import type { RequestHandler } from 'express';
import { ApiError } from './errors.ts';

/** Refuses what did not reach a trusted proxy over TLS. A load balancer probes /health directly. */
export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure && request.path !== '/health') {
    throw new ApiError('https_required', 'Expected X-Forwarded-Proto: https from a trusted proxy');
  }
  next();
};
