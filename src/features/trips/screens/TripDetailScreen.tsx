import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScreenHeader } from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { TripDetail } from '../components/TripDetail';
import { useTrips } from '../hooks/useTrips';

export function TripDetailScreen({
  route,
  navigation,
}: RootScreenProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation('trips');
  const { tripId, isSummary = false } = route.params;
  // A tour that a guest started ends as a guest's trip, even after a sign-in on the way.
  const trip = useTrips(({ trips, guestTrips }) =>
    [...trips, ...guestTrips].find(({ id }) => id === tripId),
  );
  // A deleted trip stays on the screen during the closing transition.
  const [closingTrip, setClosingTrip] = useState<typeof trip>();
  const visibleTrip = trip ?? closingTrip;

  function showTrips(): void {
    setClosingTrip(trip);
    navigation.popTo('Tabs', { screen: 'Trips' });
  }

  if (visibleTrip)
    return <TripDetail key={tripId} trip={visibleTrip} isSummary={isSummary} onClose={showTrips} />;
  return (
    <Screen>
      <ScreenHeader title={t('missing.header')} />
      <EmptyState
        illustration={artwork.emptyTrips}
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: showTrips }}
      />
    </Screen>
  );
}
