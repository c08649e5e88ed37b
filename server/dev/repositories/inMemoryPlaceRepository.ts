import { randomUUID } from 'node:crypto';
import { listMediaPaths } from '../../src/features/places/placeRules.ts';
import type { PlaceRepository } from '../../src/features/places/places.repository.ts';
import type { Place } from '../../src/features/places/places.schema.ts';
import { isInBoundingBox } from '../../src/geo/coordinates.ts';
import { listNewestFirst, listOldestFirst } from './collections.ts';
import { createInMemoryPublishedPlaceQueries } from './inMemoryPublishedPlaceQueries.ts';

export function createInMemoryPlaceRepository(): PlaceRepository {
  const placesById = new Map<string, Place>();
  let catalogVersion = randomUUID();

  function filterPlaces(isMatch: (place: Place) => boolean): Place[] {
    return [...placesById.values()].filter(isMatch);
  }

  function storePlace(place: Place): void {
    const wasPublished = placesById.get(place.id)?.status === 'published';
    if (wasPublished || place.status === 'published') catalogVersion = randomUUID();
    placesById.set(place.id, place);
  }

  return {
    ...createInMemoryPublishedPlaceQueries(() =>
      filterPlaces(({ status }) => status === 'published'),
    ),
    getCatalogVersion: async () => catalogVersion,
    async insertPendingPlace(place, maxPendingCount) {
      if (placesById.has(place.id)) return 'id_exists';
      const pendingPlaces = filterPlaces(
        ({ status, createdBy }) => status === 'pending' && createdBy === place.createdBy,
      );
      if (pendingPlaces.length >= maxPendingCount) return 'limit_reached';
      storePlace(place);
      return 'inserted';
    },
    async insertPlaces(places) {
      const newPlaces = places.filter(({ id }) => !placesById.has(id));
      newPlaces.forEach(storePlace);
      return newPlaces.map(({ id }) => id);
    },
    async updatePlace(place, expectedUpdatedAt) {
      const storedPlace = placesById.get(place.id);
      if (storedPlace?.updatedAt !== expectedUpdatedAt) return false;
      storePlace({ ...place, createdBy: storedPlace.createdBy });
      return true;
    },
    async rejectPendingByCreator(userId, changes) {
      for (const place of filterPlaces(({ createdBy }) => createdBy === userId)) {
        if (place.status === 'pending') storePlace({ ...place, ...changes, status: 'rejected' });
      }
    },
    async eraseCreator(userId) {
      for (const place of filterPlaces(({ createdBy }) => createdBy === userId)) {
        if (place.status === 'published') storePlace({ ...place, createdBy: null });
        else placesById.delete(place.id);
      }
    },
    findByIds: async (ids) => [...new Set(ids)].flatMap((id) => placesById.get(id) ?? []),
    findByMediaPaths: async (paths) =>
      filterPlaces((place) => listMediaPaths(place).some((path) => paths.includes(path))),
    findInBoundingBoxes: async (boxes) =>
      filterPlaces((place) => boxes.some((bbox) => isInBoundingBox(place, bbox))),
    async listByCreator(userId, after, limit) {
      const ownPlaces = filterPlaces(({ createdBy }) => createdBy === userId);
      return listNewestFirst(ownPlaces, (place) => place.createdAt, after, limit);
    },
    async listPending(after, limit) {
      const pendingPlaces = filterPlaces(({ status }) => status === 'pending');
      return listOldestFirst(pendingPlaces, after, limit);
    },
  };
}
