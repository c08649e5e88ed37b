import type { ApiRouter } from '../../http/apiRouter.ts';
import { sendCreateResult } from '../../http/createResult.ts';
import { tripOperations } from './trips.schema.ts';
import type { TripService } from './trips.service.ts';

export function registerTripRoutes(api: ApiRouter, service: TripService): void {
  api.handle(tripOperations.listTrips, async ({ caller, query, response }) => {
    response.json(await service.listTrips(caller.id, query.cursor));
  });

  api.handle(tripOperations.createTrip, async ({ caller, body, response }) => {
    sendCreateResult(response, await service.createTrip(caller.id, body));
  });

  api.handle(tripOperations.deleteTrip, async ({ caller, params, response }) => {
    await service.deleteTrip(caller.id, params.id);
    response.status(204).end();
  });
}
