import type { AxiosAdapter } from 'axios';
import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStore, KeyValueStore, TokenStore } from '@/platform';
import { createInMemoryFileStore, type FileContent } from '../../standIns/inMemoryFileStore';

const KEY_PREFIX = 'app/';
const TOKEN_KEY = 'keychain/sessionToken';

/** Reads from memory and writes through to IndexedDB, so that files survive a reload. */
export async function openBrowserFileStore(httpAdapter: AxiosAdapter): Promise<FileStore> {
  const database = createStore('podrodze-files', 'files');
  const objectUrls = new WeakMap<Uint8Array, string>();
  const fileStore = createInMemoryFileStore({
    httpAdapter,
    files: new Map(await entries<string, FileContent>(database)),
    persistFile: (path, content) => (content ? set(path, content, database) : del(path, database)),
  });

  return {
    ...fileStore,

    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await fileStore.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    },

    async getFileUri(path) {
      const bytes = fileStore.readBytes(path);
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrls.set(bytes, objectUrl);
      // The fragment makes the URI end in the file's name, as it does on a phone.
      return `${objectUrl}#/${path}`;
    },
  };
}

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
};

export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
