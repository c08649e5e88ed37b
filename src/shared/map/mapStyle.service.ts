import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters, MapStyle } from '@/platform';
import { ApiError, type ApiClient, type Language } from '../api';
import type { ThemeName } from '../design/tokens';
import { decodeStoredData, encodeStoredData, type StoredFormat } from '../utils/storedFormat';

interface MapStyleVariant {
  theme: ThemeName;
  language: Language;
}

export interface MapStyleService {
  /** Styles by `getMapStyleKey`. */
  store: StoreApi<Partial<Record<string, MapStyle>>>;
  /** Any variant serves for an offline pack: all use the same tiles and glyphs. */
  styleUrl: string;
  /** Publishes the stored style, then refreshes all variants so that each is available offline. */
  loadStyle(variant: MapStyleVariant): Promise<void>;
}

const STYLE_PATH = '/map/style.json';

const VARIANTS: MapStyleVariant[] = [
  { theme: 'light', language: 'pl' },
  { theme: 'light', language: 'en' },
  { theme: 'dark', language: 'pl' },
  { theme: 'dark', language: 'en' },
];

const styleOutlineSchema = z.object({
  version: z.literal(8),
  sources: z.object({}),
  layers: z.array(z.unknown()),
});

const styleFormat: StoredFormat<MapStyle> = {
  name: 'map style',
  version: 1,
  // MapLibre validates the sources and layers itself.
  schema: z.custom<MapStyle>((value) => styleOutlineSchema.safeParse(value).success),
};

export function getMapStyleKey({ theme, language }: MapStyleVariant): string {
  return `${theme}-${language}`;
}

function getFilePath(key: string): string {
  return `map-styles/${key}.json`;
}

export function createMapStyleService(
  { apiUrl, fileStore }: Pick<Adapters, 'apiUrl' | 'fileStore'>,
  apiClient: ApiClient,
): MapStyleService {
  const store = createStore<Partial<Record<string, MapStyle>>>(() => ({}));
  const requestedKeys = new Set<string>();

  async function restoreStyle(key: string): Promise<void> {
    const storedStyle = decodeStoredData(styleFormat, await fileStore.readText(getFilePath(key)));
    if (storedStyle) store.setState((styles) => ({ [key]: styles[key] ?? storedStyle }));
  }

  async function refreshStyle(variant: MapStyleVariant): Promise<void> {
    const key = getMapStyleKey(variant);
    if (requestedKeys.has(key)) return;
    requestedKeys.add(key);
    try {
      const style = await apiClient.fetchJson(
        { path: STYLE_PATH, query: { ...variant } },
        styleFormat.schema,
      );
      // Publishing an equal style would make every open map reload.
      if (JSON.stringify(style) === JSON.stringify(store.getState()[key])) return;
      store.setState({ [key]: style });
      await fileStore.writeText(getFilePath(key), encodeStoredData(styleFormat, style));
    } catch (error) {
      requestedKeys.delete(key);
      if (!(error instanceof ApiError)) throw error;
    }
  }

  return {
    store,
    styleUrl: `${apiUrl}${STYLE_PATH}`,
    async loadStyle(variant) {
      const key = getMapStyleKey(variant);
      if (!store.getState()[key]) await restoreStyle(key);
      await Promise.all([variant, ...VARIANTS].map(refreshStyle));
    },
  };
}
