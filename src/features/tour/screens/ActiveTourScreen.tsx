import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/shared/components';
import { useIsVisible } from '@/shared/hooks/useVisibleStore';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { TourDashboard } from '../components/active/TourDashboard';
import { useActiveTour } from '../hooks/useActiveTour';
import { useTourController } from '../hooks/useTourController';

export function ActiveTourScreen({ navigation }: RootScreenProps<'ActiveTour'>): ReactElement {
  const { store } = useTourController();
  const tour = useActiveTour();
  const shouldClose = useIsVisible() && tour === null;

  // The tour can also end by itself, after a long pause.
  useEffect(() => {
    if (!shouldClose) return;
    const { savedTripId } = store.getState();
    if (savedTripId) navigation.replace('TripDetail', { tripId: savedTripId, isSummary: true });
    else navigation.goBack();
  }, [shouldClose, navigation, store]);

  return <Screen>{tour && <TourDashboard tour={tour} />}</Screen>;
}
