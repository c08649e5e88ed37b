import type { Adapters } from '@/platform';
import { zProfile, type Profile, type Session } from '@/shared/api';
import { decodeStoredData, encodeStoredData, type StoredFormat } from '@/shared/utils/storedFormat';

const PROFILE_KEY = 'profile';

const profileFormat: StoredFormat<Profile> = { name: 'profile', version: 1, schema: zProfile };

export interface SessionRepository {
  readProfile(): Promise<Profile | null>;
  writeProfile(profile: Profile): Promise<void>;
  writeSession(session: Session): Promise<void>;
  deleteSession(): Promise<void>;
}

export function createSessionRepository({
  keyValueStore,
  tokenStore,
}: Pick<Adapters, 'keyValueStore' | 'tokenStore'>): SessionRepository {
  function writeProfile(profile: Profile): Promise<void> {
    return keyValueStore.setItem(PROFILE_KEY, encodeStoredData(profileFormat, profile));
  }

  return {
    writeProfile,

    readProfile: async () =>
      decodeStoredData(profileFormat, await keyValueStore.getItem(PROFILE_KEY)),

    async writeSession({ profile, sessionToken }) {
      // In this order, a kill never leaves one account's profile with another account's token.
      await tokenStore.deleteToken();
      await writeProfile(profile);
      await tokenStore.writeToken(sessionToken);
    },

    async deleteSession() {
      await keyValueStore.removeItem(PROFILE_KEY);
      await tokenStore.deleteToken();
    },
  };
}
