import { DAY_MS, getTimestamp, type Clock } from '../../clock.ts';
import type { Logger } from '../../logger.ts';
import type { ProfileRepository } from './profiles.repository.ts';
import type { SessionRepository } from './sessions.repository.ts';

// Users are promised 30 days. The rest is margin for outages and for backups to expire.
const ERASURE_DELAY_MS = 14 * DAY_MS;

/** Idempotent, so that a run can be interrupted, repeated or overlap one on another instance. */
type DeletionStep = (profileId: string) => Promise<void>;

interface DeletionDependencies {
  profiles: ProfileRepository;
  sessions: SessionRepository;
  /** Ends the user's share links and takes their places out of the review queue. */
  withdrawUserContent: DeletionStep;
  revokeAppleTokens: DeletionStep;
  /** Erases or anonymises everything that other features hold about the user. */
  eraseUserData: DeletionStep;
  clock: Clock;
  logger: Logger;
}

export interface DeletionService {
  requestDeletion(profileId: string): Promise<void>;
  /** Revokes the Apple tokens of all flagged accounts, and erases those that are due. */
  processDeletions(): Promise<void>;
}

export function createDeletionService(dependencies: DeletionDependencies): DeletionService {
  const { profiles, sessions, clock, logger } = dependencies;
  const { withdrawUserContent, revokeAppleTokens, eraseUserData } = dependencies;

  async function eraseAccount(profileId: string): Promise<void> {
    await eraseUserData(profileId);
    // Last, because the flagged profile is what makes the next run finish an interrupted erasure.
    await profiles.deleteProfile(profileId);
  }

  /** A failed step holds up neither the other steps nor other accounts. The next run retries it. */
  async function attemptStep(step: DeletionStep, profileId: string): Promise<void> {
    try {
      await step(profileId);
    } catch (error) {
      logger.error({ err: error, step: step.name, profileId }, 'Account deletion step failed');
    }
  }

  return {
    async requestDeletion(profileId) {
      // Before the flag, which ends the session that a client needs to retry a failed request.
      await withdrawUserContent(profileId);
      await profiles.updateProfile(profileId, { deletionRequestedAt: getTimestamp(clock) });
      // Lets the operator repeat the request after restoring an older backup.
      logger.info({ profileId }, 'Account deletion requested');
      await sessions.deleteSessionsByProfile(profileId);
    },

    async processDeletions() {
      const dueTimestamp = getTimestamp(clock, -ERASURE_DELAY_MS);
      for (const { id, deletionRequestedAt } of await profiles.listProfilesScheduledForDeletion()) {
        // Again, for a request that was in progress when the account was flagged.
        await attemptStep(withdrawUserContent, id);
        await attemptStep(revokeAppleTokens, id);
        if (deletionRequestedAt <= dueTimestamp) await attemptStep(eraseAccount, id);
      }
    },
  };
}
