// Interfaces only, so that importing this module loads no native code.
export * from './Adapters';
export * from './apple/AppleAuthenticator';
export * from './appState/AppStateMonitor';
export * from './audio/AudioPlayer';
export * from './audio/AudioRecorder';
export * from './clock/Clock';
export * from './files/FilePicker';
export * from './files/FileSharer';
export * from './files/FileStore';
export * from './location/LocationProvider';
export * from './map/MapView';
export * from './map/OfflineMapStore';
export * from './network/NetworkMonitor';
export * from './speech/SpeechSynthesizer';
export * from './storage/KeyValueStore';
export * from './storage/TokenStore';
export * from './types';
