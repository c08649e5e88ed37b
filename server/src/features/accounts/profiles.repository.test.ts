import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  describeRepositoryContract,
  insertProfile,
} from '../../../test/support/repositoryContract.ts';

const createIdentity = (provider) => ({ provider, subject: randomUUID() });

describeRepositoryContract('ProfileRepository', (repositories) => {
  function findOrInsertProfile(...identities) {
    return repositories.profiles.findOrInsertProfile(identities, {
      id: randomUUID(),
      email: null,
      displayName: 'Zażółć',
      role: 'user',
      defaultMode: 'bike',
      triggerRadiusM: null,
      createdAt: '2027-05-01T08:00:00.123Z',
      deletionRequestedAt: null,
    });
  }

  it('stores one profile for concurrent first sign-ins', async () => {
    const identity = createIdentity('email');

    const [first, ...others] = await Promise.all(
      [1, 2, 3].map(() => findOrInsertProfile(identity)),
    );

    expect(others).toEqual([first, first]);
  });

  it('links an unknown identity to the profile of a known one', async () => {
    const [apple, email] = [createIdentity('apple'), createIdentity('email')];
    const profile = await findOrInsertProfile(email);

    await findOrInsertProfile(apple, email);

    expect(await findOrInsertProfile(apple)).toEqual(profile);
  });

  it('prefers the first identity and leaves the second with its own profile', async () => {
    const [apple, email] = [createIdentity('apple'), createIdentity('email')];
    const appleProfile = await findOrInsertProfile(apple);
    const emailProfile = await findOrInsertProfile(email);

    expect(await findOrInsertProfile(apple, email)).toEqual(appleProfile);
    expect(await findOrInsertProfile(email)).toEqual(emailProfile);
  });

  it.each([{}, { triggerRadiusM: 120 }])('applies changes=%j', async (changes) => {
    const profile = await insertProfile(repositories);

    const updatedProfile = await repositories.profiles.updateProfile(profile.id, changes);

    expect(updatedProfile).toEqual({ ...profile, ...changes });
  });

  it('lists only the profiles that are scheduled for deletion', async () => {
    const deletionRequestedAt = '2027-05-02T08:00:00.000Z';
    const [{ id }] = [await insertProfile(repositories), await insertProfile(repositories)];

    await repositories.profiles.updateProfile(id, { deletionRequestedAt });

    expect(await repositories.profiles.listProfilesScheduledForDeletion()).toEqual([
      { id, deletionRequestedAt },
    ]);
  });

  it('frees the identities of a deleted profile', async () => {
    const identity = createIdentity('email');
    const { id } = await findOrInsertProfile(identity);

    await repositories.profiles.deleteProfile(id);

    expect((await findOrInsertProfile(identity)).id).not.toBe(id);
  });

  it('lists an Apple refresh token until it is cleared', async () => {
    const { subject } = createIdentity('apple');
    const { id } = await findOrInsertProfile(
      { provider: 'apple', subject },
      createIdentity('email'),
    );

    await repositories.profiles.setAppleRefreshToken(subject, 'token');
    expect(await repositories.profiles.listAppleRefreshTokens(id)).toEqual([
      { subject, refreshToken: 'token' },
    ]);

    await repositories.profiles.setAppleRefreshToken(subject, null);
    expect(await repositories.profiles.listAppleRefreshTokens(id)).toEqual([]);
  });
});
