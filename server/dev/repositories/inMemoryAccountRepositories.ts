import type { Tables } from '../../src/database/tables.ts';
import type { Profile } from '../../src/features/accounts/accounts.schema.ts';
import type {
  Identity,
  ProfileRepository,
} from '../../src/features/accounts/profiles.repository.ts';
import type {
  SessionRepository,
  StoredSession,
} from '../../src/features/accounts/sessions.repository.ts';
import { deleteMatching } from './collections.ts';

function getIdentityKey({ provider, subject }: Identity): string {
  return `${provider}:${subject}`;
}

function createProfileRepository(profiles: Map<string, Profile>): ProfileRepository {
  const storedIdentities = new Map<string, Tables['identities']>();

  return {
    async findOrInsertProfile(identities, newProfile) {
      const knownIdentity = identities
        .map((identity) => storedIdentities.get(getIdentityKey(identity)))
        .find(Boolean);
      const profile = (knownIdentity && profiles.get(knownIdentity.profileId)) ?? newProfile;
      profiles.set(profile.id, profile);
      for (const identity of identities) {
        const key = getIdentityKey(identity);
        if (storedIdentities.has(key)) continue;
        storedIdentities.set(key, { ...identity, profileId: profile.id, refreshToken: null });
      }
      return profile;
    },

    async updateProfile(id, changes) {
      const profile = profiles.get(id);
      if (!profile) throw new Error(`Profile id=${id} does not exist`);
      const updatedProfile = { ...profile, ...changes };
      profiles.set(id, updatedProfile);
      return updatedProfile;
    },

    async listProfilesScheduledForDeletion() {
      return [...profiles.values()].flatMap(({ id, deletionRequestedAt }) =>
        deletionRequestedAt ? [{ id, deletionRequestedAt }] : [],
      );
    },

    async deleteProfile(id) {
      profiles.delete(id);
      deleteMatching(storedIdentities, (identity) => identity.profileId === id);
    },

    async setAppleRefreshToken(subject, refreshToken) {
      const identity = storedIdentities.get(getIdentityKey({ provider: 'apple', subject }));
      if (identity) identity.refreshToken = refreshToken;
    },

    async listAppleRefreshTokens(profileId) {
      return [...storedIdentities.values()]
        .filter((identity) => identity.profileId === profileId)
        .flatMap(({ subject, refreshToken }) => (refreshToken ? [{ subject, refreshToken }] : []));
    },
  };
}

function createSessionRepository(profiles: Map<string, Profile>): SessionRepository {
  const sessions = new Map<string, StoredSession>();

  return {
    async insertSession(session) {
      sessions.set(session.tokenHash, { ...session });
    },

    async findSession(tokenHash) {
      const session = sessions.get(tokenHash);
      const profile = session && profiles.get(session.profileId);
      return profile ? { profile, expiresAt: session.expiresAt } : null;
    },

    async extendSession(tokenHash, expiresAt) {
      const session = sessions.get(tokenHash);
      if (session) session.expiresAt = expiresAt;
    },

    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },

    async deleteSessionsByProfile(profileId) {
      deleteMatching(sessions, (session) => session.profileId === profileId);
    },

    async deleteExpiredSessions(now) {
      deleteMatching(sessions, (session) => session.expiresAt <= now);
    },
  };
}

export function createInMemoryAccountRepositories(): {
  profiles: ProfileRepository;
  sessions: SessionRepository;
} {
  const profiles = new Map<string, Profile>();
  return {
    profiles: createProfileRepository(profiles),
    sessions: createSessionRepository(profiles),
  };
}
