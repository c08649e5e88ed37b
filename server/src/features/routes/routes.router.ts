import type { ApiRouter } from '../../http/apiRouter.ts';
import { ApiError } from '../../http/errors.ts';
import { sendCreateResult } from '../../http/createResult.ts';
import { routeOperations } from './routes.schema.ts';
import type { RouteService } from './routes.service.ts';

export function registerRouteRoutes(api: ApiRouter, service: RouteService): void {
  api.handle(routeOperations.listRoutes, async ({ query, caller, response }) => {
    response.json(await service.listRoutes(caller, query.cursor));
  });

  api.handle(routeOperations.createRoute, async ({ body, caller, response }) => {
    sendCreateResult(response, await service.createRoute(body, caller));
  });

  api.handle(routeOperations.getRoute, async ({ params, caller, response }) => {
    response.json(await service.getRoute(params.id, caller));
  });

  api.handle(routeOperations.updateRoute, async ({ params, body, caller, response }) => {
    response.json(await service.updateRoute(params.id, body, caller));
  });

  api.handle(routeOperations.deleteRoute, async ({ params, caller, response }) => {
    await service.deleteRoute(params.id, caller);
    response.status(204).end();
  });

  api.handle(routeOperations.shareRoute, async ({ params, caller, response }) => {
    response.json(await service.shareRoute(params.id, caller));
  });

  api.handle(routeOperations.revokeRouteShare, async ({ params, caller, response }) => {
    await service.revokeShareLink(params.id, caller);
    response.status(204).end();
  });

  api.handle(routeOperations.getSharedRoute, async ({ params, response }) => {
    const route = await service.findSharedRoute(params.token);
    if (!route) throw new ApiError('not_found', 'The share token is unknown or revoked');
    response.json(route);
  });
}
