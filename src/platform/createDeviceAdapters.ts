import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';
import type { Adapters } from './Adapters';
import { deviceAppleAuthenticator } from './apple/deviceAppleAuthenticator';
import { createDeviceAppStateMonitor } from './appState/deviceAppStateMonitor';
import { deviceAudioPlayer } from './audio/deviceAudioPlayer';
import { createDeviceAudioRecorder } from './audio/deviceAudioRecorder';
import { systemClock } from './clock/systemClock';
import { deviceFilePicker } from './files/deviceFilePicker';
import { deviceFileSharer } from './files/deviceFileSharer';
import { deviceFileStore } from './files/deviceFileStore';
import { createDeviceLocationProvider } from './location/deviceLocationProvider';
import { DeviceMapView } from './map/DeviceMapView';
import { deviceOfflineMapStore } from './map/deviceOfflineMapStore';
import { parseApiUrl } from './network/apiUrl';
import { createDeviceNetworkMonitor } from './network/deviceNetworkMonitor';
import { createDeviceSpeechSynthesizer } from './speech/deviceSpeechSynthesizer';
import { deviceTokenStore } from './storage/deviceTokenStore';

export function createDeviceAdapters(): Adapters {
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
    deviceLanguageCode: getLocales()[0].languageCode ?? 'en',
    generateUuid: randomUUID,
    setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),
    // Expo's fetch rejects the file parts of a React Native FormData.
    httpAdapter: getAdapter('xhr'),
    appleAuthenticator: deviceAppleAuthenticator,
    appStateMonitor: createDeviceAppStateMonitor(),
    audioPlayer: deviceAudioPlayer,
    audioRecorder: createDeviceAudioRecorder(),
    clock: systemClock,
    filePicker: deviceFilePicker,
    fileSharer: deviceFileSharer,
    fileStore: deviceFileStore,
    keyValueStore: AsyncStorage,
    locationProvider: createDeviceLocationProvider(),
    networkMonitor: createDeviceNetworkMonitor(),
    offlineMapStore: deviceOfflineMapStore,
    speechSynthesizer: createDeviceSpeechSynthesizer(),
    tokenStore: deviceTokenStore,
    MapView: DeviceMapView,
  };
}
