import { hash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Request, RequestHandler, Response } from 'express';
import { z } from 'zod';
import { errorResponseSchema, type ErrorResponse } from '../src/http/errors.ts';

const matcherSchema = z.strictObject({
  method: z.string().toUpperCase().optional(),
  /** Matches this path and every path below it. */
  path: z.string().startsWith('/').optional(),
  /** How many requests the rule affects. Unlimited when omitted. */
  count: z.int().positive().optional(),
  probability: z.number().min(0).max(1).default(1),
});

const faultRuleSchema = z.discriminatedUnion('kind', [
  matcherSchema.extend({ kind: z.literal('slow'), delayMs: z.int().min(0).max(600_000) }),
  matcherSchema.extend({
    kind: z.literal('error'),
    status: z.int().min(400).max(599).default(503),
    code: errorResponseSchema.shape.code.optional(),
  }),
  matcherSchema.extend({ kind: z.literal('lost_response') }),
]);
type FaultRule = z.infer<typeof faultRuleSchema>;

export const faultConfigSchema = z.strictObject({
  rules: z.array(faultRuleSchema).default([]),
  seed: z.int().default(1),
});
type FaultConfig = z.infer<typeof faultConfigSchema>;

interface FaultInjector {
  /** Replaces all rules and restarts the random sequence. */
  setFaults(config: FaultConfig): void;
  injectFault: RequestHandler;
}

function matchesRequest({ method, path, count }: FaultRule, request: Request): boolean {
  const isPathMatch = !path || `${request.path}/`.startsWith(path.replace(/\/?$/, '/'));
  return count !== 0 && isPathMatch && (!method || method === request.method);
}

/** Lets the handler commit its work, then drops the connection before the response body. */
function dropResponse(response: Response): void {
  response.writeHead = () => {
    // A browser silently repeats a request whose connection closes before any response byte.
    response.socket?.write('HTTP/1.1 502 Bad Gateway\r\nContent-Length: invalid\r\n\r\n');
    return response.destroy();
  };
}

export function createFaultInjector(): FaultInjector {
  let config: FaultConfig = { rules: [], seed: 1 };
  let drawCount = 0;

  function drawRandomFraction(): number {
    drawCount += 1;
    return hash('sha256', `${config.seed}:${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  }

  return {
    setFaults(newConfig) {
      config = structuredClone(newConfig);
      drawCount = 0;
    },

    async injectFault(request, response, next) {
      const rule = config.rules.find(
        (candidate) =>
          matchesRequest(candidate, request) && drawRandomFraction() < candidate.probability,
      );
      if (rule?.count) rule.count -= 1;

      if (rule?.kind === 'error') {
        const code = rule.code ?? (rule.status >= 500 ? 'internal_error' : 'validation_failed');
        const body: ErrorResponse = { code, message: 'Injected through PUT /dev/faults' };
        response.status(rule.status).json(body);
        return;
      }
      if (rule?.kind === 'slow') await setTimeout(rule.delayMs);
      if (rule?.kind === 'lost_response') dropResponse(response);
      next();
    },
  };
}
