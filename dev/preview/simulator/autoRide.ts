import { decodeRouteLine } from '@/features/routes';
import type { ActiveTour, TourController, TourState } from '@/features/tour';
import { decodePolyline } from '@/shared/geo';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { SPEED_KMH_BY_MODE } from './sampleRides';
import type { Ride, Simulator } from './types';

function getTourRide({ plan: { route, guideLine }, session }: ActiveTour): Ride | null {
  const speedKmh = SPEED_KMH_BY_MODE[session.mode];
  if (route)
    return { name: getLocalizedName(route, 'en'), points: decodeRouteLine(route), speedKmh };
  return (
    guideLine && { name: guideLine.name, points: decodePolyline(guideLine.polyline), speedKmh }
  );
}

/** A rider stops for a manual pause, but does not notice the other kinds. */
function isRiderMoving({ tour }: TourState): boolean {
  if (!tour || tour.isAwaitingRecovery) return false;
  return tour.session.status !== 'ended' && tour.session.pauseReason !== 'manual';
}

/** Rides while a tour runs: along the tour's own line if it has one, otherwise the loaded line. */
export function startAutoRide(simulator: Simulator, tourController: TourController): void {
  tourController.store.subscribe((state, previousState) => {
    const isMoving = isRiderMoving(state);
    if (isMoving === isRiderMoving(previousState)) return;
    if (!simulator.store.getState().isAutoRideEnabled) return;
    if (!isMoving || !state.tour) return simulator.stopRide();

    const { position } = simulator.store.getState();
    const isRecovered = previousState.tour?.isAwaitingRecovery ?? false;
    const tourRide = !previousState.tour || isRecovered ? getTourRide(state.tour) : null;
    if (tourRide) simulator.loadRide(tourRide);
    if (isRecovered) simulator.skipRideTo(position);
    simulator.startRide(SPEED_KMH_BY_MODE[state.tour.session.mode]);
  });
}
