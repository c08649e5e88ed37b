import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useTrips } from '../hooks/useTrips';
import { useTripService } from '../hooks/useTripService';

/**
 * Offers to upload the guest's trips after a sign-in. Mounted in the tabs' screen, it waits until
 * the user has finished the action for which they signed in.
 */
export function GuestTripsPrompt(): ReactElement | null {
  const { t } = useTranslation('trips');
  const { sessionStore } = useCoreServices();
  const tripService = useTripService();
  const count = useTrips((state) => state.guestTrips.length);
  const isFocused = useIsFocused();
  const [isOfferPending, setIsOfferPending] = useState(false);
  const adoption = useAsyncAction(() => {
    setIsOfferPending(false);
    return tripService.adoptGuestTrips();
  });

  useEffect(
    () =>
      sessionStore.subscribe(({ profile }, { profile: previousProfile }) => {
        if (profile?.id !== previousProfile?.id) setIsOfferPending(profile !== null);
      }),
    [sessionStore],
  );

  if (!isOfferPending || !isFocused || count === 0) return null;
  return (
    <ConfirmSheet
      title={t('guestTrips.title', { count })}
      message={t('guestTrips.message', { count })}
      confirmAction={{
        label: t('guestTrips.upload'),
        icon: 'cloud-upload-outline',
        onPress: adoption.runAction,
      }}
      cancelLabel={t('guestTrips.decline')}
      onCancel={() => setIsOfferPending(false)}
    />
  );
}
