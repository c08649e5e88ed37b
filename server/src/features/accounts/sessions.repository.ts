import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { Profile } from './accounts.schema.ts';

export type StoredSession = Tables['sessions'];

export interface SessionRepository {
  insertSession(session: StoredSession): Promise<void>;
  findSession(tokenHash: string): Promise<{ profile: Profile; expiresAt: string } | null>;
  extendSession(tokenHash: string, expiresAt: string): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;
  deleteSessionsByProfile(profileId: string): Promise<void>;
  deleteExpiredSessions(now: string): Promise<void>;
}

export function createPostgresSessionRepository(database: Database): SessionRepository {
  return {
    async insertSession(session) {
      await database.insertInto('sessions').values(session).execute();
    },

    async findSession(tokenHash) {
      const row = await database
        .selectFrom('sessions')
        .innerJoin('profiles', 'profiles.id', 'sessions.profileId')
        .selectAll('profiles')
        .select('expiresAt')
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst();
      if (!row) return null;
      const { expiresAt, ...profile } = row;
      return { profile, expiresAt };
    },

    async extendSession(tokenHash, expiresAt) {
      await database
        .updateTable('sessions')
        .set({ expiresAt })
        .where('tokenHash', '=', tokenHash)
        .execute();
    },

    async deleteSession(tokenHash) {
      await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },

    async deleteSessionsByProfile(profileId) {
      await database.deleteFrom('sessions').where('profileId', '=', profileId).execute();
    },

    async deleteExpiredSessions(now) {
      await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    },
  };
}
