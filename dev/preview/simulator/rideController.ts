import type { LatLon } from '@/platform';
import { measureLineLengthM } from '@/shared/geo';
import { createLineIndex } from '@/shared/geo/lineIndex';
import { createLineCursor } from './lineCursor';
import { DEFAULT_RIDE } from './sampleRides';
import type { Ride, Simulator, SimulatorState, SimulatorStore } from './types';

const ON_LINE_TOLERANCE_M = 5;

interface RideController extends Pick<
  Simulator,
  'loadRide' | 'skipRideTo' | 'startRide' | 'stopRide'
> {
  advanceRide(elapsedMs: number): void;
}

function createProgress({ name, points }: Ride): SimulatorState['ride'] {
  return { name, lengthM: measureLineLengthM(points), travelledM: 0 };
}

export function createRideController(store: SimulatorStore): RideController {
  let currentRide = DEFAULT_RIDE;
  let cursor = createLineCursor(currentRide.points);

  function loadRide(ride: Ride): void {
    cursor = createLineCursor(ride.points);
    currentRide = ride;
    store.setState({ ride: createProgress(ride), position: cursor.advanceBy(0), isRiding: false });
  }

  function skipRideTo(position: LatLon): void {
    const [pass] = createLineIndex(currentRide.points).findPasses(position, ON_LINE_TOLERANCE_M);
    const travelledM = pass?.distanceAlongM ?? 0;
    cursor = createLineCursor(currentRide.points);
    cursor.advanceBy(travelledM);
    store.setState({ ride: { ...createProgress(currentRide), travelledM } });
  }

  skipRideTo(store.getState().position);

  return {
    loadRide,
    skipRideTo,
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
