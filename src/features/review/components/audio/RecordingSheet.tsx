import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { localizePlace } from '@/features/narration';
import type { PickedFile } from '@/platform';
import type { Language, Place } from '@/shared/api';
import { AppText, Banner, IconButton, ModalSheet, StickyBar } from '@/shared/components';
import { logRejection } from '@/shared/utils/errors';
import { useRecording } from '../../hooks/useRecording';
import { RecordingTimer } from './RecordingTimer';

interface RecordingSheetProps {
  place: Place;
  language: Language;
  onFinish: (file: PickedFile) => void;
  onCancel: () => void;
}

/** Shows the text to read. Dismissing the sheet during a recording saves that recording. */
export function RecordingSheet({
  place,
  language,
  onFinish,
  onCancel,
}: RecordingSheetProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { state, isPending, startRecording, finishRecording, discardRecording } =
    useRecording(onFinish);
  const { name, description, descriptionLanguage } = localizePlace(place, language);
  const isRecording = state.status === 'recording';

  const footer = isRecording ? (
    <StickyBar
      action={{
        label: t('recording.finish'),
        icon: 'stop',
        isLoading: isPending,
        onPress: finishRecording,
      }}
    >
      <RecordingTimer startedAtMs={state.startedAtMs} />
      <IconButton
        icon="trash-can-outline"
        variant="neutral"
        label={t('recording.discard')}
        onPress={discardRecording}
      />
    </StickyBar>
  ) : (
    <StickyBar
      action={{
        label: t('recording.start'),
        icon: 'microphone',
        isLoading: isPending,
        onPress: startRecording,
      }}
    />
  );

  return (
    <ModalSheet
      title={t(`recording.title.${language}`)}
      hasCloseButton={!isRecording}
      onClose={isRecording ? finishRecording : onCancel}
      footer={footer}
    >
      {state.status === 'permissionDenied' && (
        <Banner
          tone="warning"
          icon="microphone-off"
          title={t('recording.deniedTitle')}
          message={t('recording.deniedMessage')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => logRejection('Opening the settings', Linking.openSettings()),
          }}
        />
      )}
      {state.status === 'failed' && <Banner tone="error" message={t('recording.failed')} />}
      <AppText variant="metadata" color="textSecondary">
        {t(
          description && descriptionLanguage === language ? 'recording.hint' : 'recording.noScript',
        )}
      </AppText>
      <AppText variant="section">{name}</AppText>
      {description !== '' && <AppText style={styles.script}>{description}</AppText>}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ script: { fontSize: 18, lineHeight: 28 } });
