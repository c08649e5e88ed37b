import { DAY_MS, getTimestamp, type Clock } from '../../clock.ts';
import { createToken, hashToken } from '../../tokens.ts';
import type { Profile, Session } from './accounts.schema.ts';
import { assertNotScheduledForDeletion } from './profiles.service.ts';
import type { SessionRepository } from './sessions.repository.ts';

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

export interface SessionService {
  createSession(profile: Profile): Promise<Session>;
  /** Returns null for an unknown, expired or revoked token. Use extends the session. */
  findSessionProfile(sessionToken: string): Promise<Profile | null>;
  revokeSession(sessionToken: string): Promise<void>;
  deleteExpiredSessions(): Promise<void>;
}

export function createSessionService(sessions: SessionRepository, clock: Clock): SessionService {
  return {
    async createSession(profile) {
      assertNotScheduledForDeletion(profile);
      const sessionToken = createToken();
      await sessions.insertSession({
        tokenHash: hashToken(sessionToken),
        profileId: profile.id,
        expiresAt: getTimestamp(clock, SESSION_IDLE_TIMEOUT_MS),
      });
      return { sessionToken, profile };
    },

    async findSessionProfile(sessionToken) {
      const tokenHash = hashToken(sessionToken);
      const session = await sessions.findSession(tokenHash);
      // The flag also ends a session that was created while the deletion request ran.
      if (!session || session.profile.deletionRequestedAt !== null) return null;

      const remainingMs = Date.parse(session.expiresAt) - clock.now().getTime();
      if (remainingMs <= 0) return null;
      if (remainingMs < SESSION_IDLE_TIMEOUT_MS - SESSION_RENEWAL_INTERVAL_MS) {
        await sessions.extendSession(tokenHash, getTimestamp(clock, SESSION_IDLE_TIMEOUT_MS));
      }
      return session.profile;
    },

    revokeSession: (sessionToken) => sessions.deleteSession(hashToken(sessionToken)),

    deleteExpiredSessions: () => sessions.deleteExpiredSessions(getTimestamp(clock)),
  };
}
