import { z } from 'zod';
import type { FileStore } from '@/platform';
import { zPlace, zPlaceCluster, type Place, type PlaceCluster } from '@/shared/api';
import { createDocumentDirectory, type DocumentDirectory } from '@/shared/utils/documentDirectory';

const CELL_DIRECTORY = 'places/cells';
const CLUSTER_DIRECTORY = 'places/clusters';
const OWN_PLACE_DIRECTORY = 'places/own';
const PHOTO_DIRECTORY = 'places/photos';

interface StoredCell {
  fetchedAtMs: number;
  places: Place[];
}

export interface PlaceRepository {
  /** Keyed by cell id. */
  cells: DocumentDirectory<StoredCell>;
  /** Keyed by category filter. */
  clusters: DocumentDirectory<PlaceCluster[]>;
  /** Keyed by account id. */
  ownPlaces: DocumentDirectory<Place[]>;
}

export function getPhotoDirectory(accountId: string): string {
  return `${PHOTO_DIRECTORY}/${accountId}`;
}

export function createPlaceRepository(fileStore: FileStore): PlaceRepository {
  return {
    cells: createDocumentDirectory(fileStore, CELL_DIRECTORY, {
      name: 'place cell',
      version: 1,
      schema: z.object({ fetchedAtMs: z.number(), places: z.array(zPlace) }),
    }),
    clusters: createDocumentDirectory(fileStore, CLUSTER_DIRECTORY, {
      name: 'place clusters',
      version: 1,
      schema: z.array(zPlaceCluster),
    }),
    ownPlaces: createDocumentDirectory(fileStore, OWN_PLACE_DIRECTORY, {
      name: 'own places',
      version: 1,
      schema: z.array(zPlace),
    }),
  };
}
