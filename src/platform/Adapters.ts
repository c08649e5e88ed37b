import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { AppleAuthenticator } from './apple/AppleAuthenticator';
import type { AppStateMonitor } from './appState/AppStateMonitor';
import type { AudioPlayer } from './audio/AudioPlayer';
import type { AudioRecorder } from './audio/AudioRecorder';
import type { Clock } from './clock/Clock';
import type { FilePicker } from './files/FilePicker';
import type { FileSharer } from './files/FileSharer';
import type { FileStore } from './files/FileStore';
import type { LocationProvider } from './location/LocationProvider';
import type { MapViewProps } from './map/MapView';
import type { OfflineMapStore } from './map/OfflineMapStore';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { SpeechSynthesizer } from './speech/SpeechSynthesizer';
import type { KeyValueStore } from './storage/KeyValueStore';
import type { TokenStore } from './storage/TokenStore';

/** Every capability that an entry point passes to `createAppServices`. */
export interface Adapters {
  apiUrl: string;
  /** ISO 639-1 code of the device's preferred language. */
  deviceLanguageCode: string;
  generateUuid(): string;
  /** Sets the scheme of the keyboard and of native dialogs. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
  httpAdapter: AxiosAdapter;
  appleAuthenticator: AppleAuthenticator;
  appStateMonitor: AppStateMonitor;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  clock: Clock;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  offlineMapStore: OfflineMapStore;
  speechSynthesizer: SpeechSynthesizer;
  tokenStore: TokenStore;
  MapView: ComponentType<MapViewProps>;
}
