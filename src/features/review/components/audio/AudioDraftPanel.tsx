import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Language, MediaUpload, Place } from '@/shared/api';
import { AppButton, AppText, Badge } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { useReviewService } from '../../hooks/useReviewService';
import { isInvalidFileError } from '../../services/fileUpload';
import type { AudioDraft } from '../../types';
import { ButtonRow } from '../ButtonRow';
import { ErrorBanner } from '../ErrorBanner';
import { SectionHeader } from '../SectionHeader';
import { ClipPreview } from './ClipPreview';

/** The status makes the player send the session, without which an unattached clip is not served. */
function createPreviewPlace(place: Place, language: Language, upload: MediaUpload): Place {
  const { path: audioPath, audioDurationS } = upload;
  return {
    ...place,
    status: 'pending',
    language,
    description: '',
    translations: {},
    audioPath,
    audioDurationS,
  };
}

export function AudioDraftPanel({
  place,
  draft,
}: {
  place: Place;
  draft: AudioDraft;
}): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { saveAudioDraft, discardAudioDraft } = useReviewService();
  const { language, status, upload, error } = draft;
  const discardButton = (
    <AppButton
      label={t('draft.discard')}
      tone="neutral"
      size="small"
      isDisabled={status === 'saving'}
      onPress={() => discardAudioDraft(place.id)}
    />
  );

  return (
    <View style={styles.panel}>
      <SectionHeader title={t('draft.title')}>
        <Badge tone="secondary" label={t(`common:languages.${language}`)} />
      </SectionHeader>
      {upload && (
        <ClipPreview place={createPreviewPlace(place, language, upload)} language={language} />
      )}
      <ErrorBanner title={t('draft.errorTitle')} error={error} />
      {isInvalidFileError(error) ? (
        discardButton
      ) : (
        <>
          <AppText aria-live="polite" variant="metadata" color="textSecondary">
            {t(`draft.message.${status}`)}
          </AppText>
          <ButtonRow>
            {discardButton}
            <AppButton
              label={t(`draft.action.${status}`)}
              tone="secondary"
              size="small"
              isLoading={status === 'saving'}
              onPress={() => void saveAudioDraft(place)}
            />
          </ButtonRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm } });
