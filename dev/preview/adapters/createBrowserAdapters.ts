import { getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { Adapters } from '@/platform';
import { recordPlaybacks, type RecordingAudioPlayer } from '../../standIns/recordPlaybacks';
import { createStandInHttpAdapter } from '../../standIns/standInHttpAdapter';
import {
  createStandInLocationProvider,
  type StandInLocationProvider,
} from '../../standIns/standInLocationProvider';
import {
  createStandInAppStateMonitor,
  createStandInNetworkMonitor,
  type StandInAppStateMonitor,
  type StandInNetworkMonitor,
} from '../../standIns/standInMonitors';
import { createBrowserMapView } from '../map/createBrowserMapView';
import { createBrowserOfflineMapStore } from '../map/browserOfflineMapStore';
import type { AdapterContext } from './AdapterContext';
import { blockMediaWhileOffline } from './blockMediaWhileOffline';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { createBrowserAudioRecorder } from './browserAudioRecorder';
import { browserFilePicker } from './browserFilePicker';
import { createBrowserFileSharer } from './browserFileSharer';
import { createBrowserSpeechSynthesizer } from './browserSpeechSynthesizer';
import { browserKeyValueStore, browserTokenStore, openBrowserFileStore } from './browserStorage';

export interface BrowserAdapters extends Adapters {
  appStateMonitor: StandInAppStateMonitor;
  audioPlayer: RecordingAudioPlayer;
  locationProvider: StandInLocationProvider;
  networkMonitor: StandInNetworkMonitor;
}

export async function createBrowserAdapters(context: AdapterContext): Promise<BrowserAdapters> {
  const { apiUrl, store, timeline } = context;
  const { clock } = timeline;
  const appStateMonitor = createStandInAppStateMonitor();
  const networkMonitor = createStandInNetworkMonitor();
  const locationProvider = createStandInLocationProvider({ clock, appStateMonitor });
  const httpAdapter = createStandInHttpAdapter(networkMonitor, (config) =>
    timeline.awaitInRealTime(getAdapter('xhr')(config)),
  );
  blockMediaWhileOffline(apiUrl, networkMonitor);

  return {
    apiUrl,
    deviceLanguageCode: new Intl.Locale(navigator.language).language,
    generateUuid: randomUUID,
    setColorScheme(scheme) {
      document.body.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
    },
    httpAdapter,
    clock,
    appStateMonitor,
    networkMonitor,
    appleAuthenticator: { isAvailable: async () => false, requestCredential: async () => null },
    audioPlayer: recordPlaybacks(createBrowserAudioPlayer(context), clock),
    audioRecorder: createBrowserAudioRecorder(),
    filePicker: browserFilePicker,
    fileSharer: createBrowserFileSharer(context),
    fileStore: await openBrowserFileStore(httpAdapter),
    keyValueStore: browserKeyValueStore,
    offlineMapStore: createBrowserOfflineMapStore(networkMonitor),
    speechSynthesizer: createBrowserSpeechSynthesizer(context),
    tokenStore: browserTokenStore,
    MapView: createBrowserMapView(networkMonitor),
    locationProvider: {
      ...locationProvider,
      async requestPermission(permission) {
        const request = locationProvider.requestPermission(permission);
        store.setState({ access: locationProvider.getCurrentAccess() });
        await request;
      },
    },
  };
}
