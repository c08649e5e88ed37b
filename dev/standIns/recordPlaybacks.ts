import type { AudioPlayer, AudioSource, Clock } from '@/platform';

interface PlaybackRecord {
  source: AudioSource;
  /** `stopped` means released before the end. */
  state: 'created' | 'playing' | 'paused' | 'finished' | 'failed' | 'stopped';
  positionS: number;
  startedAtMs: number | null;
  releasedAtMs: number | null;
}

export interface RecordingAudioPlayer extends AudioPlayer {
  /** Every playback, including chimes and silences, oldest first. */
  playbacks: PlaybackRecord[];
  /** URIs of the clips whose position advanced, oldest first. A resumed clip is listed once. */
  getPlayedUris(): string[];
  /** The number of sounds that are playing at this moment. */
  getPlayingCount(): number;
  /** True while other apps' audio is ducked. */
  isAudioFocusHeld(): boolean;
}

export function recordPlaybacks(player: AudioPlayer, clock: Clock): RecordingAudioPlayer {
  const playbacks: PlaybackRecord[] = [];
  const focusHolders = new Set<PlaybackRecord>();

  return {
    playbacks,
    configureAudioMode: () => player.configureAudioMode(),
    isAudioFocusHeld: () => focusHolders.size > 0,
    getPlayingCount: () => [...focusHolders].filter(({ state }) => state === 'playing').length,
    getPlayedUris: () =>
      playbacks.flatMap(({ source, positionS }) =>
        source.kind === 'uri' && !source.startPositionS && positionS > 0 ? [source.uri] : [],
      ),

    createPlayback(source, listener) {
      const record: PlaybackRecord = {
        source,
        state: 'created',
        positionS: 0,
        startedAtMs: null,
        releasedAtMs: null,
      };
      playbacks.push(record);

      function updateState(state: PlaybackRecord['state']): void {
        if (record.state !== 'finished' && record.state !== 'failed') record.state = state;
      }

      const playback = player.createPlayback(source, (event) => {
        if (record.releasedAtMs !== null) return;
        if (event.type === 'progress') record.positionS = event.positionS;
        else updateState(event.type);
        listener(event);
      });

      return {
        play() {
          if (record.releasedAtMs !== null) return;
          record.startedAtMs ??= clock.getTimeMs();
          focusHolders.add(record);
          updateState('playing');
          playback.play();
        },
        pause() {
          if (record.releasedAtMs !== null) return;
          updateState('paused');
          playback.pause();
        },
        release() {
          record.releasedAtMs ??= clock.getTimeMs();
          focusHolders.delete(record);
          updateState('stopped');
          playback.release();
        },
      };
    },
  };
}
