import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  describeRepositoryContract,
  insertProfile,
} from '../../../test/support/repositoryContract.ts';

const EARLIER = '2027-05-01T08:00:00.000Z';
const LATER = '2027-06-01T08:00:00.000Z';

describeRepositoryContract('SessionRepository', (repositories) => {
  async function insertSession(expiresAt) {
    const profile = await insertProfile(repositories);
    const tokenHash = randomUUID();
    await repositories.sessions.insertSession({ tokenHash, profileId: profile.id, expiresAt });
    return { tokenHash, profile };
  }

  it('returns a session with its profile', async () => {
    const { tokenHash, profile } = await insertSession(EARLIER);

    expect(await repositories.sessions.findSession(tokenHash)).toEqual({
      profile,
      expiresAt: EARLIER,
    });
  });

  it('extends a session', async () => {
    const { tokenHash } = await insertSession(EARLIER);

    await repositories.sessions.extendSession(tokenHash, LATER);

    expect(await repositories.sessions.findSession(tokenHash)).toMatchObject({ expiresAt: LATER });
  });

  it.each([
    ['deleteSession', (session) => session.tokenHash],
    ['deleteSessionsByProfile', (session) => session.profile.id],
    ['deleteExpiredSessions', () => EARLIER],
  ])('%s deletes only the matching session', async (methodName, getArgument) => {
    const [matching, other] = [await insertSession(EARLIER), await insertSession(LATER)];

    await repositories.sessions[methodName](getArgument(matching));

    expect(await repositories.sessions.findSession(matching.tokenHash)).toBeNull();
    expect(await repositories.sessions.findSession(other.tokenHash)).not.toBeNull();
  });
});
