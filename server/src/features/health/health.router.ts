import type { ApiRouter } from '../../http/apiRouter.ts';
import { healthOperations } from './health.schema.ts';

export function registerHealthRoutes(api: ApiRouter, checkStorage: () => Promise<void>): void {
  api.handle(healthOperations.getHealth, async ({ response }) => {
    await checkStorage();
    response.json({ status: 'ok' });
  });
}
