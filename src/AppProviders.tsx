import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AccountServiceContext } from '@/features/account/ui';
import { FeedbackServiceContext } from '@/features/feedback/ui';
import { NarrationPlayerContext } from '@/features/narration/ui';
import { DownloadServiceContext } from '@/features/offline/ui';
import { PlaceServiceContext } from '@/features/places/ui';
import { ReviewServiceContext } from '@/features/review/ui';
import { RouteServiceContext } from '@/features/routes/ui';
import { SettingsServiceContext, ThemeProvider } from '@/features/settings/ui';
import { SyncQueueContext } from '@/features/sync/ui';
import { TourControllerContext } from '@/features/tour/ui';
import { TripServiceContext } from '@/features/trips/ui';
import { ErrorBoundary, ToastProvider } from '@/shared/components';
import { CoreServicesContext } from '@/shared/services/useCoreServices';
import type { AppServices } from './createAppServices';

interface ProviderProps {
  services: AppServices;
  children: ReactNode;
}

function ServiceProviders({ services, children }: ProviderProps): ReactElement {
  return (
    <CoreServicesContext value={services}>
      <SettingsServiceContext value={services.settingsService}>
        <SyncQueueContext value={services.syncQueue}>
          <AccountServiceContext value={services.accountService}>
            <NarrationPlayerContext value={services.narrationPlayer}>
              <PlaceServiceContext value={services.placeService}>
                <RouteServiceContext value={services.routeService}>
                  <TripServiceContext value={services.tripService}>
                    <DownloadServiceContext value={services.downloadService}>
                      <TourControllerContext value={services.tourController}>
                        <FeedbackServiceContext value={services.feedbackService}>
                          <ReviewServiceContext value={services.reviewService}>
                            {children}
                          </ReviewServiceContext>
                        </FeedbackServiceContext>
                      </TourControllerContext>
                    </DownloadServiceContext>
                  </TripServiceContext>
                </RouteServiceContext>
              </PlaceServiceContext>
            </NarrationPlayerContext>
          </AccountServiceContext>
        </SyncQueueContext>
      </SettingsServiceContext>
    </CoreServicesContext>
  );
}

export function AppProviders({ services, children }: ProviderProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <ServiceProviders services={services}>
        <I18nextProvider i18n={services.i18n}>
          <ThemeProvider>
            <ToastProvider>
              <ErrorBoundary>{children}</ErrorBoundary>
            </ToastProvider>
          </ThemeProvider>
        </I18nextProvider>
      </ServiceProviders>
    </GestureHandlerRootView>
  );
}
