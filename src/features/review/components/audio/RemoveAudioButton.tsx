import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '@/shared/api';
import { ConfirmSheet, IconButton } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useReviewService } from '../../hooks/useReviewService';

interface RemoveAudioButtonProps {
  placeId: string;
  language: Language;
}

export function RemoveAudioButton({ placeId, language }: RemoveAudioButtonProps): ReactElement {
  const { t } = useTranslation('review');
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction: removeAudio, isPending } = useAsyncAction(useReviewService().removeAudio);

  function confirmRemoval(): void {
    setIsConfirming(false);
    removeAudio(placeId, language);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('audio.remove')}
        isDisabled={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`audio.removeTitle.${language}`)}
          message={t('audio.removeMessage')}
          confirmAction={{
            label: t('audio.removeConfirm'),
            tone: 'error',
            onPress: confirmRemoval,
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
