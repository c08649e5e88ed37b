import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { setAudioMode } from './audioMode';
import type { AudioPlayback, AudioPlayer, AudioSource, PlaybackEvent } from './AudioPlayer';
import { BUNDLED_SOUNDS } from './bundledSounds';

const PROGRESS_INTERVAL_MS = 250;
/** iOS otherwise seeks with unlimited tolerance. */
const SEEK_TOLERANCE_MS = 0;

function toPlaybackEvent(status: AudioStatus): PlaybackEvent | null {
  if (status.error) return { type: 'failed', message: status.error };
  if (status.didJustFinish) return { type: 'finished' };
  if (!status.playing) return null;
  return { type: 'progress', positionS: status.currentTime, durationS: status.duration };
}

function createPlayback(
  source: AudioSource,
  listener: (event: PlaybackEvent) => void,
): AudioPlayback {
  const player = createAudioPlayer(
    source.kind === 'uri'
      ? { uri: source.uri, headers: source.headers }
      : BUNDLED_SOUNDS[source.kind],
    // keepAudioSessionActive holds the ducking until release, which lets speech duck too.
    { keepAudioSessionActive: true, updateInterval: PROGRESS_INTERVAL_MS },
  );
  const startPositionS = source.kind === 'uri' ? (source.startPositionS ?? 0) : 0;
  let state: 'loading' | 'seeking' | 'ready' | 'released' =
    startPositionS > 0 ? 'loading' : 'ready';
  let isPlayRequested = false;

  async function seekToStart(): Promise<void> {
    state = 'seeking';
    await player.seekTo(startPositionS, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS).catch(console.warn);
    if (state !== 'seeking') return;
    state = 'ready';
    if (isPlayRequested) player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (state === 'loading' && status.isLoaded) void seekToStart();
    const event = toPlaybackEvent(status);
    if (event && state !== 'released') listener(event);
  });

  return {
    play() {
      isPlayRequested = true;
      if (state === 'ready') player.play();
    },
    pause() {
      isPlayRequested = false;
      if (state === 'ready') player.pause();
    },
    release() {
      if (state === 'released') return;
      state = 'released';
      subscription.remove();
      player.pause();
      player.release();
    },
  };
}

export const deviceAudioPlayer: AudioPlayer = {
  createPlayback,
  configureAudioMode: () => setAudioMode('playback'),
};
