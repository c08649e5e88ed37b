import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppButton, AppText, Banner, KeepScreenAwake, ModalSheet } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { describeError } from '@/shared/i18n/describeError';
import { formatKilometres } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useActiveTour } from '../hooks/useActiveTour';
import { useTourController } from '../hooks/useTourController';
import { getTourTitle } from '../services/tourTitle';

/** What a tour needs whichever screen is open. Mount it once, beside the tabs. */
export function TourOverlay(): ReactElement {
  const { store } = useTourController();
  const isAwaitingRecovery = useStore(store, ({ tour }) => tour?.isAwaitingRecovery);
  const needsScreenOn = useStore(
    store,
    ({ tour }) => tour?.session.status === 'running' && tour.warnings.includes('screenOnOnly'),
  );
  return (
    <>
      {isAwaitingRecovery && <RecoverySheet />}
      {needsScreenOn && <KeepScreenAwake />}
    </>
  );
}

function RecoverySheet(): ReactElement | null {
  const { t, i18n } = useTranslation('tour');
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { resumeTour, endTour } = useTourController();
  const tour = useActiveTour();
  const [error, setError] = useState<unknown>(null);

  const saving = useAsyncAction(async () => {
    const tripId = await endTour();
    if (tripId) navigation.navigate('TripDetail', { tripId, isSummary: true });
  }, setError);

  function continueTour(): void {
    resumeTour();
    navigation.navigate('ActiveTour');
  }

  if (!tour) return null;
  return (
    <ModalSheet
      title={t('recovery.title')}
      subtitle={`${getTourTitle(tour.plan, i18n)} · ${formatKilometres(tour.distanceM, language)}`}
      hasCloseButton={false}
      onClose={continueTour}
    >
      <AppText>{t('recovery.message')}</AppText>
      {error !== null && <Banner tone="error" message={describeError(error, i18n)} />}
      <AppButton size="tour" icon="play" label={t('recovery.continue')} onPress={continueTour} />
      <AppButton
        size="tour"
        tone="neutral"
        icon="check"
        label={t('end.save')}
        isLoading={saving.isPending}
        onPress={saving.runAction}
      />
    </ModalSheet>
  );
}
