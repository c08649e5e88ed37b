import { measureLineLengthM } from '@/shared/geo';
import { createLineCursor } from './lineCursor';
import { DEFAULT_RIDE } from './sampleRides';
import type { Ride, Simulator, SimulatorState, SimulatorStore } from './types';

interface RideController extends Pick<Simulator, 'loadRide' | 'startRide' | 'stopRide'> {
  advanceRide(elapsedMs: number): void;
}

function createProgress({ name, points }: Ride): SimulatorState['ride'] {
  return { name, lengthM: measureLineLengthM(points), travelledM: 0 };
}

export function createRideController(store: SimulatorStore): RideController {
  let currentRide = DEFAULT_RIDE;
  let cursor = createLineCursor(currentRide.points);
  store.setState({ ride: createProgress(currentRide) });

  function loadRide(ride: Ride): void {
    cursor = createLineCursor(ride.points);
    currentRide = ride;
    store.setState({ ride: createProgress(ride), position: cursor.advanceBy(0), isRiding: false });
  }

  return {
    loadRide,
    stopRide: () => store.setState({ isRiding: false }),

    startRide(speedKmh = currentRide.speedKmh) {
      const { travelledM, lengthM } = store.getState().ride;
      currentRide = { ...currentRide, speedKmh };
      if (travelledM >= lengthM) loadRide(currentRide);
      store.setState({ isRiding: true, position: cursor.advanceBy(0) });
    },

    advanceRide(elapsedMs) {
      const { isRiding, ride } = store.getState();
      if (!isRiding) return;
      const stepM = (currentRide.speedKmh * elapsedMs) / 3600;
      const travelledM = Math.min(ride.lengthM, ride.travelledM + stepM);
      store.setState({
        position: cursor.advanceBy(stepM),
        ride: { ...ride, travelledM },
        isRiding: travelledM < ride.lengthM,
      });
    },
  };
}
