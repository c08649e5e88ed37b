import { runLockedTransaction, type Database } from '../../database/database.ts';

/** The secrets of one sign-in mail. Using either its token or its code consumes both. */
export interface SignInChallenge {
  tokenHash: string;
  codeHash: string;
  email: string;
  createdAt: string;
  expiresAt: string;
}

interface CodeAttempt {
  email: string;
  codeHash: string;
  now: string;
  maxWrongCodeCount: number;
}

/** Single-use sign-in secrets. Every method is atomic. */
export interface ChallengeRepository {
  /** Returns false, and stores nothing, if the address has maxCount challenges after `since`. */
  insertChallenge(
    challenge: SignInChallenge,
    limit: { maxCount: number; since: string },
  ): Promise<boolean>;
  deleteChallenge(tokenHash: string): Promise<void>;
  /** Returns the address of the open challenge with this token, or null. */
  consumeSignInToken(tokenHash: string, now: string): Promise<string | null>;
  /** A code that matches no open challenge of the address counts against all of them. */
  consumeSignInCode(attempt: CodeAttempt): Promise<boolean>;
  deleteChallengesCreatedBefore(timestamp: string): Promise<void>;
  insertAppleNonce(nonceHash: string, expiresAt: string): Promise<void>;
  consumeAppleNonce(nonceHash: string, now: string): Promise<boolean>;
  deleteExpiredAppleNonces(now: string): Promise<void>;
}

async function consumeCode(transaction: Database, attempt: CodeAttempt): Promise<boolean> {
  const openChallenges = transaction
    .updateTable('signInChallenges')
    .where('email', '=', attempt.email)
    .where('isConsumed', '=', false)
    .where('expiresAt', '>', attempt.now)
    .where('wrongCodeCount', '<', attempt.maxWrongCodeCount);

  const { numUpdatedRows } = await openChallenges
    .set({ isConsumed: true })
    .where('codeHash', '=', attempt.codeHash)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return true;

  await openChallenges
    .set((builder) => ({ wrongCodeCount: builder('wrongCodeCount', '+', 1) }))
    .execute();
  return false;
}

export function createPostgresChallengeRepository(database: Database): ChallengeRepository {
  return {
    insertChallenge(challenge, { maxCount, since }) {
      return runLockedTransaction(
        database,
        [`challenge:${challenge.email}`],
        async (transaction) => {
          const recentChallenges = await transaction
            .selectFrom('signInChallenges')
            .select('tokenHash')
            .where('email', '=', challenge.email)
            .where('createdAt', '>', since)
            .execute();
          if (recentChallenges.length >= maxCount) return false;
          await transaction.insertInto('signInChallenges').values(challenge).execute();
          return true;
        },
      );
    },

    async deleteChallenge(tokenHash) {
      await database.deleteFrom('signInChallenges').where('tokenHash', '=', tokenHash).execute();
    },

    async consumeSignInToken(tokenHash, now) {
      const challenge = await database
        .updateTable('signInChallenges')
        .set({ isConsumed: true })
        .where('tokenHash', '=', tokenHash)
        .where('isConsumed', '=', false)
        .where('expiresAt', '>', now)
        .returning('email')
        .executeTakeFirst();
      return challenge?.email ?? null;
    },

    consumeSignInCode(attempt) {
      return runLockedTransaction(database, [`challenge:${attempt.email}`], (transaction) =>
        consumeCode(transaction, attempt),
      );
    },

    async deleteChallengesCreatedBefore(timestamp) {
      await database.deleteFrom('signInChallenges').where('createdAt', '<', timestamp).execute();
    },

    async insertAppleNonce(nonceHash, expiresAt) {
      await database.insertInto('appleNonces').values({ nonceHash, expiresAt }).execute();
    },

    async consumeAppleNonce(nonceHash, now) {
      const { numDeletedRows } = await database
        .deleteFrom('appleNonces')
        .where('nonceHash', '=', nonceHash)
        .where('expiresAt', '>', now)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    async deleteExpiredAppleNonces(now) {
      await database.deleteFrom('appleNonces').where('expiresAt', '<=', now).execute();
    },
  };
}
