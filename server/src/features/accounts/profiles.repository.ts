import { runLockedTransaction, type Database } from '../../database/database.ts';
import type { Profile } from './accounts.schema.ts';

export interface Identity {
  provider: 'email' | 'apple';
  subject: string;
}

export interface ProfileRepository {
  /**
   * Atomically returns the profile of the first known identity, or else stores newProfile.
   * The unknown identities are linked to the returned profile.
   */
  findOrInsertProfile(identities: Identity[], newProfile: Profile): Promise<Profile>;
  updateProfile(id: string, changes: Partial<Omit<Profile, 'id'>>): Promise<Profile>;
  listProfilesScheduledForDeletion(): Promise<{ id: string; deletionRequestedAt: string }[]>;
  /** Deletes the profile with its identities. */
  deleteProfile(id: string): Promise<void>;
  setAppleRefreshToken(subject: string, refreshToken: string | null): Promise<void>;
  listAppleRefreshTokens(profileId: string): Promise<{ subject: string; refreshToken: string }[]>;
}

async function findProfile(database: Database, identities: Identity[]): Promise<Profile | null> {
  for (const identity of identities) {
    const profile = await database
      .selectFrom('identities')
      .innerJoin('profiles', 'profiles.id', 'identities.profileId')
      .selectAll('profiles')
      .where('provider', '=', identity.provider)
      .where('subject', '=', identity.subject)
      .executeTakeFirst();
    if (profile) return profile;
  }
  return null;
}

export function createPostgresProfileRepository(database: Database): ProfileRepository {
  return {
    findOrInsertProfile(identities, newProfile) {
      const lockKeys = identities.map(({ provider, subject }) => `identity:${provider}:${subject}`);
      return runLockedTransaction(database, lockKeys, async (transaction) => {
        const knownProfile = await findProfile(transaction, identities);
        if (!knownProfile) await transaction.insertInto('profiles').values(newProfile).execute();
        const profile = knownProfile ?? newProfile;
        await transaction
          .insertInto('identities')
          .values(identities.map((identity) => ({ ...identity, profileId: profile.id })))
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        return profile;
      });
    },

    updateProfile(id, changes) {
      // Setting id keeps the statement valid when changes is empty.
      return database
        .updateTable('profiles')
        .set({ ...changes, id })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
    },

    listProfilesScheduledForDeletion() {
      return database
        .selectFrom('profiles')
        .select(['id', 'deletionRequestedAt'])
        .where('deletionRequestedAt', 'is not', null)
        .$narrowType<{ deletionRequestedAt: string }>()
        .execute();
    },

    async deleteProfile(id) {
      await database.deleteFrom('profiles').where('id', '=', id).execute();
    },

    async setAppleRefreshToken(subject, refreshToken) {
      await database
        .updateTable('identities')
        .set({ refreshToken })
        .where('provider', '=', 'apple')
        .where('subject', '=', subject)
        .execute();
    },

    listAppleRefreshTokens(profileId) {
      return database
        .selectFrom('identities')
        .select(['subject', 'refreshToken'])
        .where('profileId', '=', profileId)
        .where('refreshToken', 'is not', null)
        .$narrowType<{ refreshToken: string }>()
        .execute();
    },
  };
}
