import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Services } from './createServices.ts';
import { registerAccountRoutes } from './features/accounts/accounts.router.ts';
import { registerAddressRoutes } from './features/addresses/addresses.router.ts';
import { registerFeedbackRoutes } from './features/feedback/feedback.router.ts';
import { registerHealthRoutes } from './features/health/health.router.ts';
import type { AppIdentifiers } from './features/links/appAssociation.ts';
import { registerLinkRoutes } from './features/links/links.router.ts';
import { registerMapRoutes } from './features/map/map.router.ts';
import { registerMediaRoutes } from './features/media/media.router.ts';
import { registerPlaceRoutes } from './features/places/places.router.ts';
import { registerPublishedPlaceRoutes } from './features/places/publishedPlaces.router.ts';
import { registerRouteRoutes } from './features/routes/routes.router.ts';
import { registerTripRoutes } from './features/trips/trips.router.ts';
import { createApiRouter } from './http/apiRouter.ts';
import { handleError, handleUnknownPath } from './http/errorHandler.ts';
import type { RateLimiter } from './http/rateLimiter.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { requireHttps } from './http/requireHttps.ts';
import type { Logger } from './logger.ts';

interface AppDependencies {
  services: Services;
  rateLimiter: RateLimiter;
  logger: Logger;
  /** Addresses or subnets of the proxies that terminate TLS, in Express's `trust proxy` syntax. */
  trustedProxies?: string[];
  appIdentifiers?: AppIdentifiers;
}

export function createApp(dependencies: AppDependencies): Express {
  const { services, rateLimiter, logger, trustedProxies, appIdentifiers = {} } = dependencies;
  const app = express();

  app.use(createRequestLogger(logger));
  // Other origins may embed media: access depends on the bearer header, never on a cookie.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  if (trustedProxies) app.set('trust proxy', trustedProxies).use(requireHttps);
  app.use(compression());

  const api = createApiRouter(
    app,
    (token) => services.sessions.findSessionProfile(token),
    rateLimiter,
  );
  registerPublishedPlaceRoutes(api, services.publishedPlaces);
  registerMapRoutes(api, services.map);
  registerPlaceRoutes(api, services.places);
  registerMediaRoutes(api, services.media, services.mediaAccess);
  registerRouteRoutes(api, services.routes);
  registerAddressRoutes(api, services.addresses);
  registerAccountRoutes(api, services);
  registerTripRoutes(api, services.trips);
  registerFeedbackRoutes(api, services.feedback);
  registerLinkRoutes(api, (token) => services.routes.findSharedRoute(token), appIdentifiers);
  registerHealthRoutes(api, services.checkStorage);

  app.use(handleUnknownPath);
  app.use(handleError);
  return app;
}
