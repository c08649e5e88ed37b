import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, Banner, ConfirmSheet } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { describeError } from '@/shared/i18n/describeError';
import { useTourController } from '../../hooks/useTourController';

interface EndTourSheetProps {
  playedPlaceCount: number;
  onCancel: () => void;
}

export function EndTourSheet({ playedPlaceCount, onCancel }: EndTourSheetProps): ReactElement {
  const { t, i18n } = useTranslation('tour', { keyPrefix: 'end' });
  const { isTripShort, endTour, discardTour } = useTourController();
  const [isShort] = useState(isTripShort);
  const [error, setError] = useState<unknown>(null);
  const saving = useAsyncAction(endTour, setError);
  const discarding = useAsyncAction(discardTour, setError);
  const message =
    playedPlaceCount > 0 ? t('playedMessage', { count: playedPlaceCount }) : t('message');

  return (
    <ConfirmSheet
      title={t(isShort ? 'shortTitle' : 'title')}
      message={isShort ? t('shortMessage') : message}
      confirmAction={{
        size: 'tour',
        icon: 'check',
        label: t('save'),
        isLoading: saving.isPending,
        onPress: saving.runAction,
      }}
      cancelLabel={t('cancel')}
      onCancel={onCancel}
    >
      {error !== null && <Banner tone="error" message={describeError(error, i18n)} />}
      {isShort && (
        <AppButton
          size="tour"
          tone="error"
          icon="trash-can-outline"
          label={t('discard')}
          isLoading={discarding.isPending}
          onPress={discarding.runAction}
        />
      )}
    </ConfirmSheet>
  );
}
