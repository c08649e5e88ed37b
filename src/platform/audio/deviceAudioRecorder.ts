import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder as NativeRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';
import { toPickedFile } from '../files/toPickedFile';
import { setAudioMode } from './audioMode';
import type { AudioRecorder } from './AudioRecorder';

// LOW_QUALITY records AMR on Android, which iOS cannot play.
const PRESET = RecordingPresets.HIGH_QUALITY;

export function createDeviceAudioRecorder(): AudioRecorder {
  let recorder: NativeRecorder | null = null;

  async function releaseRecorder(): Promise<void> {
    recorder?.release();
    recorder = null;
    await setAudioMode('playback');
  }

  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    async startRecording() {
      await setAudioMode('recording');
      try {
        // The constructor reads the current platform's options from the top level.
        const platformOptions = Platform.OS === 'ios' ? PRESET.ios : PRESET.android;
        recorder = new AudioModule.AudioRecorder({ ...PRESET, ...platformOptions });
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch (error) {
        await releaseRecorder();
        throw error;
      }
    },

    async stopRecording() {
      try {
        await recorder?.stop();
        if (!recorder?.uri) throw new Error('stopRecording was called without a recording');
        return toPickedFile({ uri: recorder.uri, name: 'recording.m4a', mimeType: 'audio/mp4' });
      } finally {
        await releaseRecorder();
      }
    },
  };
}
