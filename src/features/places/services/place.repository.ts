import { z } from 'zod';
import type { FileStore } from '@/platform';
import { zPlace, zPlaceCluster, type Place, type PlaceCluster } from '@/shared/api';
import { decodeStoredData, encodeStoredData, type StoredFormat } from '@/shared/utils/storedFormat';

const CELL_DIRECTORY = 'places/cells';
const CLUSTER_DIRECTORY = 'places/clusters';
const OWN_PLACE_DIRECTORY = 'places/own';
const PHOTO_DIRECTORY = 'places/photos';

interface StoredCell {
  fetchedAtMs: number;
  places: Place[];
}

/** A directory with one JSON file per key. */
export interface DocumentCollection<Data> {
  listKeys(): Promise<string[]>;
  /** Null for a missing or corrupt file. */
  readDocument(key: string): Promise<Data | null>;
  writeDocument(key: string, data: Data): Promise<void>;
  deleteDocument(key: string): Promise<void>;
}

export interface PlaceRepository {
  /** Keyed by cell id. */
  cells: DocumentCollection<StoredCell>;
  /** Keyed by category filter. */
  clusters: DocumentCollection<PlaceCluster[]>;
  /** Keyed by account id. */
  ownPlaces: DocumentCollection<Place[]>;
}

export function getPhotoDirectory(accountId: string): string {
  return `${PHOTO_DIRECTORY}/${accountId}`;
}

function createCollection<Data>(
  fileStore: FileStore,
  directory: string,
  format: StoredFormat<Data>,
): DocumentCollection<Data> {
  const getPath = (key: string): string => `${directory}/${key}.json`;
  return {
    listKeys: async () =>
      (await fileStore.listFiles(directory)).map(({ name }) => name.replace(/\.json$/, '')),
    readDocument: async (key) => decodeStoredData(format, await fileStore.readText(getPath(key))),
    writeDocument: (key, data) => fileStore.writeText(getPath(key), encodeStoredData(format, data)),
    deleteDocument: (key) => fileStore.deletePath(getPath(key)),
  };
}

export function createPlaceRepository(fileStore: FileStore): PlaceRepository {
  return {
    cells: createCollection(fileStore, CELL_DIRECTORY, {
      name: 'place cell',
      version: 1,
      schema: z.object({ fetchedAtMs: z.number(), places: z.array(zPlace) }),
    }),
    clusters: createCollection(fileStore, CLUSTER_DIRECTORY, {
      name: 'place clusters',
      version: 1,
      schema: z.array(zPlaceCluster),
    }),
    ownPlaces: createCollection(fileStore, OWN_PLACE_DIRECTORY, {
      name: 'own places',
      version: 1,
      schema: z.array(zPlace),
    }),
  };
}
