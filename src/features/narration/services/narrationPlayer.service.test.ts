import { createPlace } from '@test/records';
import { createCoreServices } from '@/shared/services/coreServices';
import { createStandInAdapters } from '../../../../dev/standIns/createStandInAdapters';
import { createNarrationPlayer } from './narrationPlayer.service';
import { createPlaceScript } from './narrationScript';

const textPlace = createPlace({ name: 'Barbican', description: 'A round fort.' });
const audioPlace = { ...textPlace, audioPath: 'barbican.m4a', audioDurationS: 30 };

async function createPlayer({ isClipCached = true } = {}) {
  const adapters = createStandInAdapters();
  const services = createCoreServices(adapters);
  if (isClipCached) await adapters.fileStore.writeText('media/barbican.m4a', 'audio');
  await services.mediaCache.restoreState();
  const player = createNarrationPlayer(services);
  const listener = { onStart: jest.fn(), onEnd: jest.fn() };

  function playClip(place) {
    const options = { purpose: 'clip', userLanguage: 'en', shouldReadDescription: false };
    return player.startNarration(createPlaceScript(place, options), listener);
  }

  return { ...adapters, ...listener, player, playClip };
}

test('plays the cached file of a clip to its end', async () => {
  const { audioPlayer, clock, onEnd, playClip } = await createPlayer();
  playClip(audioPlace);
  await clock.advanceTime(35_000);
  expect(audioPlayer.getPlayedUris()).toEqual(['file:///documents/media/barbican.m4a']);
  expect(onEnd.mock.calls).toEqual([['completed']]);
});

test('completes a five-minute clip while timers are frozen', async () => {
  const { audioPlayer, clock, onEnd, playClip } = await createPlayer();
  audioPlayer.setClipDurationS(300);
  clock.setTimersFrozen(true);
  playClip(audioPlace);
  await clock.advanceTime(305_000);
  expect(onEnd.mock.calls).toEqual([['completed']]);
});

describe('speech', () => {
  test('follows at least 800 ms of lead-in', async () => {
    const { audioPlayer, clock, playClip, speechSynthesizer } = await createPlayer();
    playClip(textPlace);
    await clock.advanceTime(5000);
    expect(
      speechSynthesizer.utterances[0].startedAtMs - audioPlayer.playbacks[0].startedAtMs,
    ).toBeGreaterThanOrEqual(800);
  });

  test('runs in the ducking audio mode, with focus held', async () => {
    const { audioPlayer, clock, playClip, speechSynthesizer } = await createPlayer();
    playClip(textPlace);
    await clock.advanceTime(1300);
    expect(speechSynthesizer.isSpeaking()).toBe(true);
    expect(audioPlayer.isAudioModeConfigured()).toBe(true);
    expect(audioPlayer.isAudioFocusHeld()).toBe(true);
  });

  test('gives a Polish name a Polish voice before an English description', async () => {
    const { clock, player, speechSynthesizer } = await createPlayer();
    const en = { name: 'Skałka', description: 'A church.', audioPath: null, audioDurationS: null };
    player.playPreview(createPlace({ name: 'Skałka', language: 'pl', translations: { en } }));
    await clock.advanceTime(5000);
    expect(speechSynthesizer.utterances).toMatchObject([
      { text: 'Skałka', language: 'pl' },
      { text: 'A church.', language: 'en' },
    ]);
  });

  test('replaces a clip that fails to load, with the description', async () => {
    const { audioPlayer, clock, onEnd, playClip, speechSynthesizer } = await createPlayer();
    audioPlayer.setFault('failsToLoad');
    playClip(audioPlace);
    await clock.advanceTime(10_000);
    expect(speechSynthesizer.getSpokenTexts()).toEqual(['Barbican', 'A round fort.']);
    expect(onEnd.mock.calls).toEqual([['completed']]);
  });

  test.each(['neverStarts', 'stalls'])('replaces a streamed clip that %s', async (fault) => {
    const { audioPlayer, clock, playClip, speechSynthesizer } = await createPlayer({
      isClipCached: false,
    });
    audioPlayer.setFault(fault);
    playClip(audioPlace);
    await clock.advanceTime(40_000);
    expect(speechSynthesizer.getSpokenTexts()).toContain('A round fort.');
  });

  test.each(['neverStarts', 'stalls'])('does not replace a cached clip that %s', async (fault) => {
    const { audioPlayer, clock, playClip, speechSynthesizer } = await createPlayer();
    audioPlayer.setFault(fault);
    playClip(audioPlace);
    await clock.advanceTime(60_000);
    expect(speechSynthesizer.utterances).toEqual([]);
  });

  test('is flagged as unresponsive until an utterance starts again', async () => {
    const { clock, player, playClip, speechSynthesizer } = await createPlayer();
    speechSynthesizer.setFault('dead');
    playClip(textPlace);
    await clock.advanceTime(10_000);
    expect(player.store.getState().isSpeechUnresponsive).toBe(true);
    speechSynthesizer.setFault(null);
    playClip(textPlace);
    await clock.advanceTime(10_000);
    expect(player.store.getState().isSpeechUnresponsive).toBe(false);
  });
});

describe('audio focus', () => {
  test('is held for 400 ms after the last word', async () => {
    const { audioPlayer, clock, playClip } = await createPlayer();
    playClip(audioPlace);
    await clock.advanceTime(35_000);
    const { startedAtMs, releasedAtMs } = audioPlayer.playbacks[1];
    expect(releasedAtMs - startedAtMs).toBeGreaterThanOrEqual(30_400);
  });

  test.each([
    ['audioPlayer', null, 'completed'],
    ['audioPlayer', 'missingFinish', 'completed'],
    ['audioPlayer', 'stalls', 'failed'],
    ['audioPlayer', 'neverStarts', 'failed'],
    ['speechSynthesizer', 'missingFinish', 'completed'],
    ['speechSynthesizer', 'fails', 'failed'],
    ['speechSynthesizer', 'dead', 'failed'],
  ])(
    'is released when %s has fault=%s, with result=%s',
    async (adapterName, fault, expectedResult) => {
      const context = await createPlayer();
      context[adapterName].setFault(fault);
      context.playClip(adapterName === 'audioPlayer' ? audioPlace : textPlace);
      await context.clock.advanceTime(40_000);
      expect(context.onEnd.mock.calls).toEqual([[expectedResult]]);
      expect(context.audioPlayer.isAudioFocusHeld()).toBe(false);
    },
  );

  test.each(['pause', 'stop'])('is released by %s', async (command) => {
    const { audioPlayer, clock, playClip } = await createPlayer();
    const handle = playClip(audioPlace);
    await clock.advanceTime(5000);
    handle[command]();
    expect(audioPlayer.isAudioFocusHeld()).toBe(false);
  });

  test('is never taken by a narration that is stopped at once', async () => {
    const { audioPlayer, clock, playClip } = await createPlayer();
    playClip(audioPlace).stop();
    await clock.advanceTime(5000);
    expect(audioPlayer.playbacks).toEqual([]);
  });

  test('when refused, blocks speech too', async () => {
    const { audioPlayer, clock, onEnd, playClip, speechSynthesizer } = await createPlayer();
    audioPlayer.setFault('neverStarts', () => true);
    playClip(textPlace);
    await clock.advanceTime(15_000);
    expect(onEnd.mock.calls).toEqual([['blocked']]);
    expect(speechSynthesizer.utterances).toEqual([]);
  });
});

test('resumes a paused clip from its position', async () => {
  const { audioPlayer, clock, playClip } = await createPlayer();
  const handle = playClip(audioPlace);
  await clock.advanceTime(11_000);
  handle.pause();
  await clock.advanceTime(60_000);
  handle.resume();
  await clock.advanceTime(2000);
  expect(audioPlayer.playbacks.at(-1)).toMatchObject({
    state: 'playing',
    source: { startPositionS: 10 },
  });
});

test('a preview replaces the clip that is playing', async () => {
  const { audioPlayer, clock, onEnd, player, playClip } = await createPlayer();
  playClip(audioPlace);
  await clock.advanceTime(5000);
  player.playPreview(audioPlace);
  await clock.advanceTime(5000);
  expect(onEnd.mock.calls).toEqual([['stopped']]);
  expect(audioPlayer.getPlayingCount()).toBe(1);
});

test('stopPreview leaves a tour clip playing', async () => {
  const { onEnd, player, playClip } = await createPlayer();
  playClip(audioPlace);
  player.stopPreview();
  expect(onEnd).not.toHaveBeenCalled();
});

test('the sound test plays the chime and a sentence', async () => {
  const { audioPlayer, clock, player, speechSynthesizer } = await createPlayer();
  const outcome = player.playSoundTest();
  await clock.advanceTime(10_000);
  expect(await outcome).toBe('completed');
  expect(audioPlayer.playbacks[0].source).toEqual({ kind: 'chime' });
  expect(speechSynthesizer.utterances).toHaveLength(1);
});
