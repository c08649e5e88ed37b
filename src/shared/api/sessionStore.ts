import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Profile } from './generated/types.gen';

export interface SessionState {
  /** Null for a guest. It stays set when the session expires, so local data keeps its owner. */
  profile: Profile | null;
  /** Null for a guest and after the server has answered 401. */
  sessionToken: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ profile: null, sessionToken: null }));
}

/** The id of the account that owns new local data, or null for a guest. */
export function selectAccountId({ profile }: SessionState): string | null {
  return profile?.id ?? null;
}
