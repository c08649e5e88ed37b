import { createStore, delMany, keys, set, values } from 'idb-keyval';
import pLimit from 'p-limit';
import type { MapStyle, NetworkMonitor, OfflineMapStore } from '@/platform';
import { listPackUrls } from './listPackUrls';
import { loadMapResource, resourceDatabase } from './mapResources';

const MAX_CONCURRENT_REQUESTS = 6;

export function createBrowserOfflineMapStore(networkMonitor: NetworkMonitor): OfflineMapStore {
  const urlsByPackName = createStore('podrodze-map-packs', 'packs');

  return {
    async downloadPack(request) {
      const { name, styleUrl, signal, onProgress } = request;
      const styleBytes = await loadMapResource(styleUrl, networkMonitor, signal);
      const style = JSON.parse(new TextDecoder().decode(styleBytes)) as MapStyle;
      const urls = listPackUrls(style, request);
      await set(name, urls, urlsByPackName);

      let completedCount = 0;
      let sizeBytes = 0;
      await pLimit(MAX_CONCURRENT_REQUESTS).map(urls, async (url) => {
        const resource = await loadMapResource(url, networkMonitor, signal);
        await set(url, resource, resourceDatabase);
        sizeBytes += resource.byteLength;
        completedCount += 1;
        onProgress(completedCount / urls.length);
      });
      return sizeBytes;
    },

    async deletePacks(namePrefix) {
      const packNames = await keys<string>(urlsByPackName);
      const deletedNames = packNames.filter((name) => name.startsWith(namePrefix));
      await delMany(deletedNames, urlsByPackName);

      const referencedUrls = new Set((await values<string[]>(urlsByPackName)).flat());
      const storedUrls = await keys<string>(resourceDatabase);
      const unreferencedUrls = storedUrls.filter((url) => !referencedUrls.has(url));
      await delMany(unreferencedUrls, resourceDatabase);
    },
  };
}
