import type { Simulator } from './types';

/** Starts and stops the ride together with the tour. */
export function startAutoRide(simulator: Simulator): void {
  simulator.store.subscribe(({ isAutoRideEnabled, tracking }, previous) => {
    if (!isAutoRideEnabled || tracking === previous.tracking) return;
    if (tracking) simulator.startRide();
    else simulator.stopRide();
  });
}
