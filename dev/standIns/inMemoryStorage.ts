import type { KeyValueStore, TokenStore } from '@/platform';

/** Android writes a larger value but cannot read it back. */
const MAX_READABLE_VALUE_LENGTH = 2_000_000;

export interface InMemoryKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
}

export interface InMemoryTokenStore extends TokenStore {
  getStoredToken(): string | null;
  /** While true, `readToken` rejects, as on an iPhone before its first unlock. */
  setKeychainLocked(isLocked: boolean): void;
}

export function createInMemoryKeyValueStore(
  items = new Map<string, string>(),
): InMemoryKeyValueStore {
  return {
    items,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
    async getItem(key) {
      const value = items.get(key) ?? null;
      if (value && value.length > MAX_READABLE_VALUE_LENGTH) {
        throw new Error(`Value of key=${key} is too large to read: length=${value.length}`);
      }
      return value;
    },
  };
}

export function createInMemoryTokenStore(initialToken: string | null = null): InMemoryTokenStore {
  let storedToken = initialToken;
  let isKeychainLocked = false;
  return {
    getStoredToken: () => storedToken,
    async readToken() {
      if (isKeychainLocked) throw new Error('The keychain is locked');
      return storedToken;
    },
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
    setKeychainLocked(isLocked) {
      isKeychainLocked = isLocked;
    },
  };
}
