import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { flushPromises } from '../../../dev/standIns/simulatedClock';
import { deviceAudioPlayer } from './deviceAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function startPlayback(sourceFields = {}) {
  const nativeCalls = [];
  const events = [];
  const addListener = jest.fn(() => ({ remove: jest.fn() }));
  createAudioPlayer.mockReturnValue({
    addListener,
    play: () => nativeCalls.push('play'),
    pause: () => nativeCalls.push('pause'),
    release: () => nativeCalls.push('release'),
    seekTo: async (positionS) => nativeCalls.push(`seekTo ${positionS}`),
  });
  const source = { kind: 'uri', uri: 'file:///clip.m4a', ...sourceFields };
  const playback = deviceAudioPlayer.createPlayback(source, (event) => events.push(event));
  playback.play();
  return { playback, nativeCalls, events, emitStatus: addListener.mock.lastCall[1] };
}

it('plays in the background and in silent mode, ducking other apps', async () => {
  await deviceAudioPlayer.configureAudioMode();
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
    allowsRecording: false,
  });
});

it('keeps the audio session active after the sound ends', () => {
  startPlayback();
  expect(createAudioPlayer.mock.lastCall[1].keepAudioSessionActive).toBe(true);
});

it.each([
  [
    { playing: true, currentTime: 2, duration: 20 },
    [{ type: 'progress', positionS: 2, durationS: 20 }],
  ],
  [{ didJustFinish: true }, [{ type: 'finished' }]],
  [{ error: 'Source error' }, [{ type: 'failed', message: 'Source error' }]],
  [{ isLoaded: true, playing: false }, []],
])('converts status=%j', (status, expectedEvents) => {
  const { emitStatus, events } = startPlayback();
  emitStatus(status);
  expect(events).toEqual(expectedEvents);
});

it('pauses before the release and never calls a released player', () => {
  const { playback, nativeCalls } = startPlayback();
  playback.release();
  playback.release();
  playback.play();
  expect(nativeCalls).toEqual(['play', 'pause', 'release']);
});

it('delivers no event after the release', () => {
  const { playback, emitStatus, events } = startPlayback();
  playback.release();
  emitStatus({ didJustFinish: true });
  expect(events).toEqual([]);
});

it('seeks to the start position before it plays', async () => {
  const { emitStatus, nativeCalls } = startPlayback({ startPositionS: 12 });
  emitStatus({ isLoaded: true });
  await flushPromises();
  expect(nativeCalls).toEqual(['seekTo 12', 'play']);
});

it('does not play when released during the seek', async () => {
  const { playback, emitStatus, nativeCalls } = startPlayback({ startPositionS: 12 });
  emitStatus({ isLoaded: true });
  playback.release();
  await flushPromises();
  expect(nativeCalls).not.toContain('play');
});
