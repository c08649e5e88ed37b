import { randomUUID } from 'node:crypto';
import type { AxiosAdapter } from 'axios';
import type { Adapters } from '@/platform';
import { createInMemoryFileStore, type InMemoryFileStore } from './inMemoryFileStore';
import {
  createInMemoryKeyValueStore,
  createInMemoryTokenStore,
  type InMemoryKeyValueStore,
  type InMemoryTokenStore,
} from './inMemoryStorage';
import { createSimulatedClock, type SimulatedClock } from './simulatedClock';
import { createStandInAudioPlayer, type StandInAudioPlayer } from './standInAudioPlayer';
import {
  createStandInAppleAuthenticator,
  createStandInAudioRecorder,
  createStandInFilePicker,
  createStandInFileSharer,
  type StandInAppleAuthenticator,
  type StandInAudioRecorder,
  type StandInFilePicker,
  type StandInFileSharer,
} from './standInDialogs';
import { createStandInHttpAdapter } from './standInHttpAdapter';
import {
  createStandInLocationProvider,
  type StandInLocationProvider,
} from './standInLocationProvider';
import {
  createRecordingMapView,
  createStandInOfflineMapStore,
  type RecordingMapView,
  type StandInOfflineMapStore,
} from './standInMaps';
import {
  createStandInAppStateMonitor,
  createStandInNetworkMonitor,
  type StandInAppStateMonitor,
  type StandInNetworkMonitor,
} from './standInMonitors';
import {
  createStandInSpeechSynthesizer,
  type StandInSpeechSynthesizer,
} from './standInSpeechSynthesizer';

export interface StandInAdapters extends Adapters {
  appleAuthenticator: StandInAppleAuthenticator;
  appStateMonitor: StandInAppStateMonitor;
  audioPlayer: StandInAudioPlayer;
  audioRecorder: StandInAudioRecorder;
  clock: SimulatedClock;
  filePicker: StandInFilePicker;
  fileSharer: StandInFileSharer;
  fileStore: InMemoryFileStore;
  keyValueStore: InMemoryKeyValueStore;
  locationProvider: StandInLocationProvider;
  networkMonitor: StandInNetworkMonitor;
  offlineMapStore: StandInOfflineMapStore;
  speechSynthesizer: StandInSpeechSynthesizer;
  tokenStore: InMemoryTokenStore;
  MapView: RecordingMapView;
  /** Every value passed to `setColorScheme`, oldest first. */
  colorSchemes: string[];
  /** The `httpAdapter` override, which `httpAdapter` calls while the network is online. */
  serverAdapter: AxiosAdapter | undefined;
}

/**
 * A simulated phone for Node: online, unlocked, with every permission granted. No server is
 * reachable unless `overrides.httpAdapter` provides one.
 */
export function createStandInAdapters(overrides: Partial<StandInAdapters> = {}): StandInAdapters {
  const {
    clock = createSimulatedClock(),
    appStateMonitor = createStandInAppStateMonitor(),
    networkMonitor = createStandInNetworkMonitor(),
  } = overrides;
  const httpAdapter = createStandInHttpAdapter(networkMonitor, overrides.httpAdapter);
  const colorSchemes: string[] = [];
  return {
    apiUrl: 'https://api.example.test',
    deviceLanguageCode: 'en',
    generateUuid: () => randomUUID(),
    colorSchemes,
    setColorScheme: (scheme) => void colorSchemes.push(scheme),
    clock,
    appStateMonitor,
    networkMonitor,
    appleAuthenticator: createStandInAppleAuthenticator(),
    audioPlayer: createStandInAudioPlayer(clock.nativeClock, networkMonitor),
    audioRecorder: createStandInAudioRecorder(),
    filePicker: createStandInFilePicker(),
    fileSharer: createStandInFileSharer(),
    fileStore: createInMemoryFileStore({ httpAdapter }),
    keyValueStore: createInMemoryKeyValueStore(),
    locationProvider: createStandInLocationProvider({ clock, appStateMonitor }),
    offlineMapStore: createStandInOfflineMapStore(networkMonitor),
    speechSynthesizer: createStandInSpeechSynthesizer(clock.nativeClock),
    tokenStore: createInMemoryTokenStore(),
    MapView: createRecordingMapView(),
    ...overrides,
    httpAdapter,
    serverAdapter: overrides.httpAdapter,
  };
}
