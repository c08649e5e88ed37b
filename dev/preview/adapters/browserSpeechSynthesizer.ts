import type { SpeechLanguage, SpeechSynthesizer } from '@/platform';
import { createStandInSpeechSynthesizer } from '../../standIns/standInSpeechSynthesizer';
import type { AdapterContext } from './AdapterContext';

/** Remote voices are excluded: they send the text to the browser's vendor. */
function findVoice(language: SpeechLanguage): SpeechSynthesisVoice | undefined {
  return speechSynthesis
    .getVoices()
    .find(({ lang, localService }) => localService && lang.startsWith(language));
}

/** Without a voice for the language, an utterance takes its time but makes no sound. */
export function createBrowserSpeechSynthesizer({
  store,
  timeline,
  logOutput,
}: AdapterContext): SpeechSynthesizer {
  const silentSynthesizer = createStandInSpeechSynthesizer(timeline.clock.nativeClock);
  let eventController = new AbortController();
  // Chromium starts loading its voices on the first call.
  speechSynthesis.getVoices();

  return {
    hasVoice: silentSynthesizer.hasVoice,

    speakText(text, language, listener) {
      logOutput('speech', text);
      const voice = store.getState().isAudioAccelerated ? undefined : findVoice(language);
      if (!voice) return silentSynthesizer.speakText(text, language, listener);
      const { signal } = eventController;
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.addEventListener('start', () => listener('started'), { signal });
      utterance.addEventListener('end', () => listener('finished'), { signal });
      utterance.addEventListener('error', () => listener('failed'), { signal });
      speechSynthesis.speak(utterance);
    },

    stopSpeech() {
      eventController.abort();
      eventController = new AbortController();
      speechSynthesis.cancel();
      silentSynthesizer.stopSpeech();
    },
  };
}
