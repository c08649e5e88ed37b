import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findPlaceVersion } from '@/features/narration';
import { zLanguage, type Place } from '@/shared/api';
import { AppText, SegmentedControl } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useAudioDraft } from '../../hooks/useReviewService';
import { getOtherLanguage } from '../../services/placeContent';
import { SectionHeader } from '../SectionHeader';
import { AudioDraftPanel } from './AudioDraftPanel';
import { AudioSourceButtons } from './AudioSourceButtons';
import { ClipPreview } from './ClipPreview';
import { RemoveAudioButton } from './RemoveAudioButton';

/** Plays, records, uploads and removes a place's clip in each language. */
export function AudioSection({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const draft = useAudioDraft(place.id);
  const [language, setLanguage] = useState(draft?.language ?? place.language);
  if (draft) return <AudioDraftPanel place={place} draft={draft} />;

  const audioPath = findPlaceVersion(place, language)?.audioPath;
  const otherAudioPath = findPlaceVersion(place, getOtherLanguage(language))?.audioPath;
  const options = zLanguage.options.map((value) => ({
    value,
    label: t(`common:languages.${value}`),
  }));
  return (
    <View style={styles.section}>
      <SectionHeader title={t(audioPath ? 'audio.title' : 'audio.missingTitle')}>
        <SegmentedControl
          options={options}
          label={t('audio.language')}
          value={language}
          onChange={setLanguage}
        />
      </SectionHeader>
      {audioPath ? (
        <ClipPreview key={audioPath} place={place} language={language}>
          <RemoveAudioButton placeId={place.id} language={language} />
        </ClipPreview>
      ) : (
        <AppText variant="metadata" color="textSecondary">
          {t(otherAudioPath ? 'audio.missingInLanguage' : 'audio.missing')}
        </AppText>
      )}
      <AudioSourceButtons place={place} language={language} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
