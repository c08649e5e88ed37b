import { z } from 'zod';
import { defineOperations } from '../../http/operation.ts';

export const healthOperations = defineOperations({
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'public',
    responses: {
      200: {
        description: 'Ready for requests.',
        schema: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
      },
    },
    errorCodes: ['service_unavailable'],
  },
});
