import type {
  ChallengeRepository,
  SignInChallenge,
} from '../../src/features/accounts/challenges.repository.ts';
import { deleteMatching } from './collections.ts';

interface StoredChallenge extends SignInChallenge {
  wrongCodeCount: number;
  isConsumed: boolean;
}

function isOpen(challenge: StoredChallenge, now: string): boolean {
  return !challenge.isConsumed && challenge.expiresAt > now;
}

export function createInMemoryChallengeRepository(): ChallengeRepository {
  const challenges = new Map<string, StoredChallenge>();
  const expiryByNonceHash = new Map<string, string>();

  function listChallenges(email: string): StoredChallenge[] {
    return [...challenges.values()].filter((challenge) => challenge.email === email);
  }

  return {
    async insertChallenge(challenge, { maxCount, since }) {
      const recentChallenges = listChallenges(challenge.email).filter(
        ({ createdAt }) => createdAt > since,
      );
      if (recentChallenges.length >= maxCount) return false;
      challenges.set(challenge.tokenHash, { ...challenge, wrongCodeCount: 0, isConsumed: false });
      return true;
    },

    async deleteChallenge(tokenHash) {
      challenges.delete(tokenHash);
    },

    async consumeSignInToken(tokenHash, now) {
      const challenge = challenges.get(tokenHash);
      if (!challenge || !isOpen(challenge, now)) return null;
      challenge.isConsumed = true;
      return challenge.email;
    },

    async consumeSignInCode({ email, codeHash, now, maxWrongCodeCount }) {
      const openChallenges = listChallenges(email).filter(
        (challenge) => isOpen(challenge, now) && challenge.wrongCodeCount < maxWrongCodeCount,
      );
      const match = openChallenges.find((challenge) => challenge.codeHash === codeHash);
      if (match) {
        match.isConsumed = true;
        return true;
      }
      for (const challenge of openChallenges) challenge.wrongCodeCount += 1;
      return false;
    },

    async deleteChallengesCreatedBefore(timestamp) {
      deleteMatching(challenges, (challenge) => challenge.createdAt < timestamp);
    },

    async insertAppleNonce(nonceHash, expiresAt) {
      expiryByNonceHash.set(nonceHash, expiresAt);
    },

    async consumeAppleNonce(nonceHash, now) {
      const expiresAt = expiryByNonceHash.get(nonceHash);
      return expiresAt !== undefined && expiresAt > now && expiryByNonceHash.delete(nonceHash);
    },

    async deleteExpiredAppleNonces(now) {
      deleteMatching(expiryByNonceHash, (expiresAt) => expiresAt <= now);
    },
  };
}
