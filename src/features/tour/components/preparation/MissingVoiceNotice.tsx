import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeechSynthesizer } from '@/platform';
import type { Language } from '@/shared/api';
import { Banner } from '@/shared/components';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { logRejection } from '@/shared/utils/errors';

/** Every user needs the Polish voice too, for places without a translation. */
async function findLanguageWithoutVoice(
  speechSynthesizer: SpeechSynthesizer,
  userLanguage: Language,
): Promise<Language | null> {
  for (const language of new Set<Language>([userLanguage, 'pl'])) {
    if (!(await speechSynthesizer.hasVoice(language))) return language;
  }
  return null;
}

export function MissingVoiceNotice(): ReactElement | null {
  const { t } = useTranslation('tour', { keyPrefix: 'preparation.missingVoice' });
  const { speechSynthesizer } = useCoreServices().adapters;
  const userLanguage = useLanguage();
  const [language, setLanguage] = useState<Language | null>(null);

  useEffect(() => {
    logRejection(
      'Checking voices',
      findLanguageWithoutVoice(speechSynthesizer, userLanguage).then(setLanguage),
    );
  }, [speechSynthesizer, userLanguage]);

  return (
    language && (
      <Banner
        tone="warning"
        icon="account-voice-off"
        title={t(`title.${language}`)}
        message={t('message')}
      />
    )
  );
}
