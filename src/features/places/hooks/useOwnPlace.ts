import { useStore } from 'zustand';
import type { OwnPlace } from '../types';
import { usePlaceService } from './usePlaceService';

export function useOwnPlace(placeId: string | undefined): OwnPlace | undefined {
  return useStore(usePlaceService().store, ({ ownPlaces }) =>
    ownPlaces.find(({ place }) => place.id === placeId),
  );
}
