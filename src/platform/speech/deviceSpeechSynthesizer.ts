import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechEvent, SpeechLanguage, SpeechSynthesizer } from './SpeechSynthesizer';

const IOS_LANGUAGE_TAGS: Record<SpeechLanguage, string> = { pl: 'pl-PL', en: 'en-GB' };

export function createDeviceSpeechSynthesizer(): SpeechSynthesizer {
  let stopCount = 0;

  return {
    speakText(text, language, listener) {
      const initialStopCount = stopCount;

      function emitEvent(event: SpeechEvent): void {
        if (stopCount === initialStopCount) listener(event);
      }

      speak(text, {
        // On Android, a tag with a region selects the device's language instead.
        language: Platform.OS === 'ios' ? IOS_LANGUAGE_TAGS[language] : language,
        onStart: () => emitEvent('started'),
        onDone: () => emitEvent('finished'),
        onStopped: () => emitEvent('failed'),
        onError: () => emitEvent('failed'),
      });
    },

    stopSpeech() {
      stopCount += 1;
      stop().catch(console.warn);
    },

    async hasVoice(language) {
      // Android rejects when its speech engine is missing or has shut down.
      const voices = await getAvailableVoicesAsync().catch(() => []);
      return voices.some((voice) => voice.language.split('-')[0] === language);
    },
  };
}
