import type { ApiRouter } from '../../http/apiRouter.ts';
import { addressOperations } from './addresses.schema.ts';
import type { AddressService } from './addresses.service.ts';

export function registerAddressRoutes(api: ApiRouter, service: AddressService): void {
  api.handle(addressOperations.getAddressSuggestion, async ({ query, response }) => {
    response.json(await service.suggestAddress(query));
  });
}
