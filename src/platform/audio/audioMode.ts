import { setAudioModeAsync } from 'expo-audio';

/** `setAudioModeAsync` resets every omitted field, so each call passes all of them. */
export function setAudioMode(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    interruptionMode: 'duckOthers',
    allowsRecording: purpose === 'recording',
  });
}
