import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Place } from '@/shared/api';
import type { ReviewState } from '../types';

type PlaceState = Pick<ReviewState, 'placeById' | 'pendingPlaces'>;

export function createReviewStore(): StoreApi<ReviewState> {
  return createStore<ReviewState>(() => ({
    placeById: {},
    pendingPlaces: null,
    lastReviewedPlaceId: null,
    audioDraftByPlaceId: {},
    feedbackItems: null,
  }));
}

/** A slow response must not undo a later edit or decision. */
function selectNewerVersion({ placeById }: PlaceState, place: Place): Place {
  const storedPlace = placeById[place.id];
  const isStoredCurrent =
    storedPlace && Date.parse(storedPlace.updatedAt) >= Date.parse(place.updatedAt);
  return isStoredCurrent ? storedPlace : place;
}

function listPendingPlaces(placeById: PlaceState['placeById']): Place[] {
  return Object.values(placeById)
    .filter(({ status }) => status === 'pending')
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function mergePlace(state: PlaceState, place: Place): PlaceState {
  const placeById = { ...state.placeById, [place.id]: selectNewerVersion(state, place) };
  return { placeById, pendingPlaces: state.pendingPlaces && listPendingPlaces(placeById) };
}

/** Drops pending places that are missing from `queuedPlaces`: another curator reviewed them. */
export function mergeQueue(state: PlaceState, queuedPlaces: Place[]): PlaceState {
  const places = [
    ...Object.values(state.placeById).filter(({ status }) => status !== 'pending'),
    ...queuedPlaces.map((place) => selectNewerVersion(state, place)),
  ];
  const placeById = Object.fromEntries(places.map((place) => [place.id, place]));
  return { placeById, pendingPlaces: listPendingPlaces(placeById) };
}
