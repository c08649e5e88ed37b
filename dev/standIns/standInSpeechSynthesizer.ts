import type { CancelTimer, Clock, SpeechLanguage, SpeechSynthesizer } from '@/platform';

const START_DELAY_MS = 100;
const DURATION_PER_CHARACTER_MS = 65;

/** `dead` is Android's engine after the activity was destroyed: no sound and no event. */
type SpeechFault = 'dead' | 'fails' | 'missingFinish';

interface Utterance {
  text: string;
  language: SpeechLanguage;
  startedAtMs: number;
}

export interface StandInSpeechSynthesizer extends SpeechSynthesizer {
  /** Every utterance that started, oldest first. */
  utterances: Utterance[];
  getSpokenTexts(): string[];
  isSpeaking(): boolean;
  setFault(fault: SpeechFault | null): void;
  setVoiceLanguages(languages: SpeechLanguage[]): void;
}

export function createStandInSpeechSynthesizer(clock: Clock): StandInSpeechSynthesizer {
  const utterances: Utterance[] = [];
  const pendingTimers = new Set<CancelTimer>();
  let fault: SpeechFault | null = null;
  let voiceLanguages: SpeechLanguage[] = ['pl', 'en'];

  function scheduleEvent(callback: () => void, delayMs: number): void {
    const cancelTimer = clock.startTimeout(() => {
      pendingTimers.delete(cancelTimer);
      callback();
    }, delayMs);
    pendingTimers.add(cancelTimer);
  }

  return {
    utterances,
    getSpokenTexts: () => utterances.map(({ text }) => text),
    isSpeaking: () => pendingTimers.size > 0,
    hasVoice: async (language) => voiceLanguages.includes(language),

    speakText(text, language, listener) {
      if (fault === 'dead') return;
      if (fault === 'fails') return scheduleEvent(() => listener('failed'), START_DELAY_MS);
      const isFinishDelivered = fault !== 'missingFinish';
      scheduleEvent(() => {
        utterances.push({ text, language, startedAtMs: clock.getTimeMs() });
        listener('started');
      }, START_DELAY_MS);
      scheduleEvent(
        () => {
          if (isFinishDelivered) listener('finished');
        },
        START_DELAY_MS + text.length * DURATION_PER_CHARACTER_MS,
      );
    },

    stopSpeech() {
      pendingTimers.forEach((cancelTimer) => cancelTimer());
      pendingTimers.clear();
    },

    setFault(newFault) {
      fault = newFault;
    },

    setVoiceLanguages(languages) {
      voiceLanguages = languages;
    },
  };
}
