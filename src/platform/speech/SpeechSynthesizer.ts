export type SpeechLanguage = 'pl' | 'en';

/** Any of these may never arrive. */
export type SpeechEvent = 'started' | 'finished' | 'failed';

/** Speech does not duck other apps on Android: hold an `AudioPlayback` while speaking. */
export interface SpeechSynthesizer {
  speakText(text: string, language: SpeechLanguage, listener: (event: SpeechEvent) => void): void;
  /** No event is delivered for the stopped utterance. */
  stopSpeech(): void;
  hasVoice(language: SpeechLanguage): Promise<boolean>;
}
