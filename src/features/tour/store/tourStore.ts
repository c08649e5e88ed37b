import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ActiveTour, TourState } from '../types';

export function createTourStore(): StoreApi<TourState> {
  return createStore<TourState>(() => ({ tour: null, savedTripId: null }));
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

/** Derived fields keep their identity while they are equal, so that selectors cause no render. */
export function publishTour(store: StoreApi<TourState>, tour: ActiveTour): void {
  const previous = store.getState().tour ?? tour;
  store.setState({
    savedTripId: null,
    tour: {
      ...tour,
      nextStop: reuseIfEqual(previous.nextStop, tour.nextStop),
      stopStatuses: reuseIfEqual(previous.stopStatuses, tour.stopStatuses),
      waitingPlaceIds: reuseIfEqual(previous.waitingPlaceIds, tour.waitingPlaceIds),
      warnings: reuseIfEqual(previous.warnings, tour.warnings),
    },
  });
}
