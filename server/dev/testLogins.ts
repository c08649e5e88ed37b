import type { Services } from '../src/createServices.ts';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../src/http/rateLimiter.ts';
import type { Repositories } from '../src/repositories.ts';

export const CURATOR_EMAIL = 'curator@example.test';

/** Browser tests sign in far more users from one IP address than any tour group does. */
export const DEV_RATE_LIMITS: RateLimits = {
  ...DEFAULT_RATE_LIMITS,
  signIn: { ...DEFAULT_RATE_LIMITS.signIn, maxRequestCount: 5000 },
};

/** Creates the curator, and cancels a deletion that a developer tried out on that account. */
export async function seedCurator(services: Services, repositories: Repositories): Promise<void> {
  const { id } = await services.profiles.findOrCreateProfile({ email: CURATOR_EMAIL });
  await repositories.profiles.updateProfile(id, { role: 'curator', deletionRequestedAt: null });
}

/** Every test and developer shares the one curator, so its address has no hourly mail limit. */
export function exemptCuratorFromMailLimit(repositories: Repositories): Repositories {
  const { challenges } = repositories;
  return {
    ...repositories,
    challenges: {
      ...challenges,
      insertChallenge(challenge, limit) {
        const maxCount = challenge.email === CURATOR_EMAIL ? Infinity : limit.maxCount;
        return challenges.insertChallenge(challenge, { ...limit, maxCount });
      },
    },
  };
}
