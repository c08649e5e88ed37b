import type { i18n as I18n } from 'i18next';
import type { Adapters } from '@/platform';
import { createApiClient, createSessionStore, type ApiClient, type SessionStore } from '../api';
import { createI18n } from '../i18n/createI18n';
import { createLocationService, type LocationService } from '../location/location.service';
import { createMapStyleService, type MapStyleService } from '../map/mapStyle.service';
import { createMediaCache, type MediaCache } from '../media/mediaCache';

/** Services that belong to no feature and that any feature may use. */
export interface CoreServices {
  adapters: Adapters;
  sessionStore: SessionStore;
  apiClient: ApiClient;
  i18n: I18n;
  mediaCache: MediaCache;
  locationService: LocationService;
  mapStyleService: MapStyleService;
}

export function createCoreServices(adapters: Adapters): CoreServices {
  const sessionStore = createSessionStore();
  const apiClient = createApiClient(adapters, sessionStore);
  return {
    adapters,
    sessionStore,
    apiClient,
    i18n: createI18n(),
    mediaCache: createMediaCache(adapters, sessionStore),
    locationService: createLocationService(adapters),
    mapStyleService: createMapStyleService(adapters, apiClient),
  };
}
