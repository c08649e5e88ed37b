import type { ApiRouter } from '../../http/apiRouter.ts';
import { sendCreateResult } from '../../http/createResult.ts';
import { placeOperations } from './places.schema.ts';
import type { PlaceService } from './places.service.ts';

export function registerPlaceRoutes(api: ApiRouter, service: PlaceService): void {
  api.handle(placeOperations.getPlace, async ({ params, caller, response }) => {
    response.json(await service.getPlace(params.id, caller));
  });

  api.handle(placeOperations.listSimilarPlaces, async ({ params, caller, response }) => {
    response.json(await service.listSimilarPlaces(params.id, caller));
  });

  api.handle(placeOperations.listOwnPlaces, async ({ query, caller, response }) => {
    response.json(await service.listOwnPlaces(caller, query.cursor));
  });

  api.handle(placeOperations.listPendingPlaces, async ({ query, response }) => {
    response.json(await service.listPendingPlaces(query.cursor));
  });

  api.handle(placeOperations.createPlace, async ({ body, caller, response }) => {
    sendCreateResult(response, await service.createPlace(body, caller));
  });

  api.handle(placeOperations.updatePlace, async ({ params, body, caller, response }) => {
    response.json(await service.updatePlace(params.id, body, caller));
  });

  api.handle(placeOperations.reviewPlace, async ({ params, body, caller, response }) => {
    response.json(await service.reviewPlace(params.id, body, caller));
  });
}
