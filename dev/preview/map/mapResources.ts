import { createStore, get } from 'idb-keyval';
import type { NetworkMonitor } from '@/platform';

/** Tiles and glyphs of offline packs, by URL. */
export const resourceDatabase = createStore('podrodze-map-resources', 'resources');

export const MAP_REQUEST_ERROR_PREFIX = 'Map request failed';

/** Reads a tile or glyph range from an offline pack, or else from the network. */
export async function loadMapResource(
  url: string,
  networkMonitor: NetworkMonitor,
  signal: AbortSignal,
): Promise<ArrayBuffer> {
  const storedResource = await get<ArrayBuffer>(new URL(url).href, resourceDatabase);
  if (storedResource) return storedResource;
  const response = networkMonitor.isOnline()
    ? await fetch(url, { signal }).catch(() => null)
    : null;
  signal.throwIfAborted();
  if (!response?.ok) {
    throw new Error(
      `${MAP_REQUEST_ERROR_PREFIX}: url=${url}, status=${response?.status ?? 'none'}`,
    );
  }
  return response.arrayBuffer();
}
