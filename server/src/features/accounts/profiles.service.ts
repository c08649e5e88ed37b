import { randomUUID } from 'node:crypto';
import { getTimestamp, type Clock } from '../../clock.ts';
import { ApiError } from '../../http/errors.ts';
import {
  MAX_DISPLAY_NAME_LENGTH,
  type Profile,
  type UpdateProfileRequest,
} from './accounts.schema.ts';
import type { Identity, ProfileRepository } from './profiles.repository.ts';

/** What a sign-in has proved about a user: an e-mail address, an Apple subject or both. */
interface VerifiedUser {
  email: string | null;
  appleSubject?: string;
  displayName?: string | null;
}

export interface ProfileService {
  findOrCreateProfile(user: VerifiedUser): Promise<Profile>;
  updateProfile(id: string, changes: UpdateProfileRequest): Promise<Profile>;
  /** Creates the account if the address has none yet. */
  setRole(email: string, role: Profile['role']): Promise<Profile>;
}

export function assertNotScheduledForDeletion({ deletionRequestedAt }: Profile): void {
  if (deletionRequestedAt === null) return;
  throw new ApiError('account_scheduled_for_deletion', 'The account is scheduled for deletion', {
    deletionRequestedAt,
  });
}

export function createProfileService(profiles: ProfileRepository, clock: Clock): ProfileService {
  function findOrCreateProfile({
    email,
    appleSubject,
    displayName,
  }: VerifiedUser): Promise<Profile> {
    // The Apple subject comes first: it stays the same when its e-mail address changes.
    const identities: Identity[] = [];
    if (appleSubject) identities.push({ provider: 'apple', subject: appleSubject });
    if (email) identities.push({ provider: 'email', subject: email });

    const emailLocalPart = email?.split('@')[0] ?? '';
    return profiles.findOrInsertProfile(identities, {
      id: randomUUID(),
      email,
      displayName: displayName || emailLocalPart.slice(0, MAX_DISPLAY_NAME_LENGTH),
      role: 'user',
      defaultMode: 'bike',
      triggerRadiusM: null,
      createdAt: getTimestamp(clock),
      deletionRequestedAt: null,
    });
  }

  return {
    findOrCreateProfile,

    updateProfile: (id, changes) => profiles.updateProfile(id, changes),

    async setRole(email, role) {
      const profile = await findOrCreateProfile({ email });
      assertNotScheduledForDeletion(profile);
      return profiles.updateProfile(profile.id, { role });
    },
  };
}
