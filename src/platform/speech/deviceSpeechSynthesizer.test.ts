import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';
import { createDeviceSpeechSynthesizer } from './deviceSpeechSynthesizer';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: async () => {},
}));

const synthesizer = createDeviceSpeechSynthesizer();

function startUtterance() {
  const events = [];
  synthesizer.speakText('Wawel', 'pl', (event) => events.push(event));
  return { events, options: speak.mock.lastCall[1] };
}

it('names the language without a region on Android only', () => {
  expect(startUtterance().options.language).toBe(Platform.select({ android: 'pl', ios: 'pl-PL' }));
});

it.each([
  ['onStart', 'started'],
  ['onDone', 'finished'],
  ['onError', 'failed'],
  ['onStopped', 'failed'],
])('reports %s as %s', (callbackName, expectedEvent) => {
  const { events, options } = startUtterance();
  options[callbackName]();
  expect(events).toEqual([expectedEvent]);
});

it('delivers no event for an utterance that the app stopped', () => {
  const { events, options } = startUtterance();
  synthesizer.stopSpeech();
  options.onStopped();
  expect(events).toEqual([]);
});

it('finds a voice by its language, whatever the region', async () => {
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-US' }]);
  expect(await synthesizer.hasVoice('en')).toBe(true);
  expect(await synthesizer.hasVoice('pl')).toBe(false);
});

it('has no voice when the speech engine fails', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
  expect(await synthesizer.hasVoice('en')).toBe(false);
});
