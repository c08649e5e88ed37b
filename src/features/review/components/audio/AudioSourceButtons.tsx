import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsTourActive } from '@/features/tour/ui';
import type { PickedFile } from '@/platform';
import type { Language, Place } from '@/shared/api';
import { AppButton, AppText } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useReviewService } from '../../hooks/useReviewService';
import { ButtonRow } from '../ButtonRow';
import { RecordingSheet } from './RecordingSheet';

interface AudioSourceButtonsProps {
  place: Place;
  language: Language;
}

export function AudioSourceButtons({ place, language }: AudioSourceButtonsProps): ReactElement {
  const { t } = useTranslation('review');
  const { filePicker } = useCoreServices().adapters;
  const { addAudio } = useReviewService();
  // Recording changes the app's audio mode, which would silence the tour.
  const isTourActive = useIsTourActive();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction: pickAudio } = useAsyncAction(async () => {
    const file = await filePicker.pickDocument('audio');
    if (file) await addAudio(place, language, file);
  });

  function saveRecording(file: PickedFile): void {
    setIsSheetOpen(false);
    void addAudio(place, language, file);
  }

  return (
    <>
      <ButtonRow>
        <AppButton
          label={t('audio.record')}
          icon="microphone-outline"
          tone="secondary"
          size="small"
          isDisabled={isTourActive}
          onPress={() => setIsSheetOpen(true)}
        />
        <AppButton
          label={t('audio.upload')}
          icon="tray-arrow-up"
          tone="secondary"
          size="small"
          onPress={pickAudio}
        />
      </ButtonRow>
      {isTourActive && (
        <AppText variant="metadata" color="textSecondary">
          {t('audio.tourActive')}
        </AppText>
      )}
      {isSheetOpen && (
        <RecordingSheet
          place={place}
          language={language}
          onFinish={saveRecording}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
