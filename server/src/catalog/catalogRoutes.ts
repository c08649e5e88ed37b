import { registerAddressRoutes } from '../features/addresses/addresses.router.ts';
import { registerMapRoutes } from '../features/map/map.router.ts';
import { registerMediaRoutes } from '../features/media/media.router.ts';
import { registerPlaceRoutes } from '../features/places/places.router.ts';
import { registerPublishedPlaceRoutes } from '../features/places/publishedPlaces.router.ts';
import { registerRouteRoutes } from '../features/routes/routes.router.ts';
import type { ApiRouter } from '../http/apiRouter.ts';
import type { CatalogServices } from './catalogServices.ts';

export function registerCatalogRoutes(api: ApiRouter, services: CatalogServices): void {
  registerMapRoutes(api, services.map);
  registerPublishedPlaceRoutes(api, services.publishedPlaces);
  registerPlaceRoutes(api, services.places);
  registerMediaRoutes(api, services.media, services.mediaAccess);
  registerRouteRoutes(api, services.routes);
  registerAddressRoutes(api, services.addresses);
}
