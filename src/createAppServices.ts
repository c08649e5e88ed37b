import { createAccountService, type AccountService } from '@/features/account';
import { createFeedbackService, type FeedbackService } from '@/features/feedback';
import { createNarrationPlayer, type NarrationPlayer } from '@/features/narration';
import { createDownloadService, type DownloadService } from '@/features/offline';
import { createPlaceService, type PlaceService } from '@/features/places';
import { createReviewService, type ReviewService } from '@/features/review';
import { createRouteService, type RouteService } from '@/features/routes';
import { createSettingsService, type SettingsService } from '@/features/settings';
import { createSyncQueue, type SyncQueue } from '@/features/sync';
import { createTourController, type TourController } from '@/features/tour';
import { createTripService, type TripService } from '@/features/trips';
import type { Adapters } from '@/platform';
import { createCoreServices, type CoreServices } from '@/shared/services/coreServices';
import { logError } from '@/shared/utils/errors';

export interface AppServices extends CoreServices {
  settingsService: SettingsService;
  syncQueue: SyncQueue;
  accountService: AccountService;
  narrationPlayer: NarrationPlayer;
  placeService: PlaceService;
  routeService: RouteService;
  tripService: TripService;
  downloadService: DownloadService;
  tourController: TourController;
  feedbackService: FeedbackService;
  reviewService: ReviewService;
  /** Resolves when the stored state is loaded. It never rejects and never waits for the network. */
  restoration: Promise<void>;
}

/** Runs `operation` on each service in order. One service's failure does not stop the others. */
async function runForEachService<Service>(
  operationName: string,
  services: Record<string, Service>,
  operation: (service: Service) => Promise<unknown>,
): Promise<void> {
  for (const [serviceName, service] of Object.entries(services)) {
    await operation(service).catch((error: unknown) =>
      logError(`${operationName} of ${serviceName}`, error),
    );
  }
}

/** The composition root. The phone, the browser preview, replay and tests differ only in `adapters`. */
export function createAppServices(adapters: Adapters): AppServices {
  const core = createCoreServices(adapters);
  const settingsService = createSettingsService(core);
  const syncQueue = createSyncQueue(core);
  const accountService = createAccountService({
    ...core,
    settingsService,
    syncQueue,
    deleteAccountData,
  });
  const narrationPlayer = createNarrationPlayer(core);
  const placeService = createPlaceService({ ...core, syncQueue });
  const routeService = createRouteService({ ...core, syncQueue });
  const tripService = createTripService({ ...core, syncQueue });
  const downloadService = createDownloadService({
    ...core,
    settingsService,
    placeService,
    routeService,
  });
  const tourController = createTourController({
    ...core,
    settingsService,
    narrationPlayer,
    placeService,
    tripService,
    downloadService,
  });
  const feedbackService = createFeedbackService({ syncQueue });
  const reviewService = createReviewService({ ...core, placeService });

  // Android freezes the retry timer in the background, so tour events drive the retries there.
  tourController.store.subscribe(syncQueue.sendOverdueItems);

  function deleteAccountData(accountId: string): Promise<void> {
    return runForEachService(
      'Deleting the account data',
      { tourController, syncQueue, downloadService, tripService, routeService, placeService },
      (service) => service.deleteAccountData(accountId),
    );
  }

  async function restoreState(): Promise<void> {
    const { mediaCache, locationService } = core;
    await runForEachService(
      'Restoring the state',
      {
        mediaCache,
        locationService,
        settingsService,
        syncQueue,
        accountService,
        placeService,
        routeService,
        tripService,
        downloadService,
        tourController,
        reviewService,
      },
      (service) => service.restoreState(),
    );
    syncQueue.startProcessing();
  }

  return {
    ...core,
    settingsService,
    syncQueue,
    accountService,
    narrationPlayer,
    placeService,
    routeService,
    tripService,
    downloadService,
    tourController,
    feedbackService,
    reviewService,
    restoration: restoreState(),
  };
}
