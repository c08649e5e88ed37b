import {
  createCatalogServices,
  type CatalogResources,
  type CatalogServices,
} from './catalog/catalogServices.ts';
import type { Clock } from './clock.ts';
import type { AccountServices } from './features/accounts/accounts.router.ts';
import type { AppleClient } from './features/accounts/appleClient.ts';
import { createAppleSignInService } from './features/accounts/appleSignIn.service.ts';
import { createDeletionService } from './features/accounts/deletion.service.ts';
import { createMagicLinkService } from './features/accounts/magicLink.service.ts';
import { createProfileService } from './features/accounts/profiles.service.ts';
import { createSessionService } from './features/accounts/sessions.service.ts';
import {
  createFeedbackService,
  type FeedbackService,
} from './features/feedback/feedback.service.ts';
import { createTripService, type TripService } from './features/trips/trips.service.ts';
import type { Logger } from './logger.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Repositories } from './repositories.ts';

/** Everything in which the production entry, the dev entry and tests differ. */
interface ServiceDependencies extends CatalogResources {
  repositories: Repositories;
  mailer: Mailer;
  appleClient: AppleClient | null;
  clock: Clock;
  logger: Logger;
  publicBaseUrl: string;
}

export interface Services extends AccountServices, CatalogServices {
  trips: TripService;
  feedback: FeedbackService;
  checkStorage: () => Promise<void>;
}

function createSignInServices(
  dependencies: ServiceDependencies,
): Omit<AccountServices, 'deletion'> {
  const { repositories, clock } = dependencies;
  const profileService = createProfileService(repositories.profiles, clock);
  const sessionService = createSessionService(repositories.sessions, clock);
  const signInDependencies = { ...dependencies, ...repositories, profileService, sessionService };
  return {
    profiles: profileService,
    sessions: sessionService,
    magicLink: createMagicLinkService(signInDependencies),
    appleSignIn: createAppleSignInService(signInDependencies),
  };
}

export function createServices(dependencies: ServiceDependencies): Services {
  const { repositories, clock, logger } = dependencies;
  const signInServices = createSignInServices(dependencies);
  const catalog = createCatalogServices(dependencies);

  return {
    ...signInServices,
    ...catalog,
    trips: createTripService({
      trips: repositories.trips,
      async assertOwnTrack(ownerId, path) {
        await catalog.media.resolveReference(path, 'track', { ownerId });
      },
      deleteTrackIfUnreferenced: (path) => catalog.mediaCleanup.deleteIfUnreferenced(path),
    }),
    feedback: createFeedbackService({
      repository: repositories.feedback,
      findPlaceName: async (id, caller) =>
        (await catalog.places.findPlace(id, caller))?.name ?? null,
      clock,
    }),
    deletion: createDeletionService({
      profiles: repositories.profiles,
      sessions: repositories.sessions,
      async withdrawUserContent(profileId) {
        await repositories.routes.clearShareTokensOfOwner(profileId);
        await catalog.places.withdrawPendingPlaces(profileId);
      },
      revokeAppleTokens: (profileId) => signInServices.appleSignIn.revokeTokens(profileId),
      async eraseUserData(profileId) {
        await repositories.trips.deleteTripsByOwner(profileId);
        await repositories.feedback.deleteFeedbackByUser(profileId);
        await catalog.eraseCatalogData(profileId);
      },
      clock,
      logger,
    }),
    checkStorage: repositories.checkStorage,
  };
}
