import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createEmail,
  describeRepositoryContract,
} from '../../../test/support/repositoryContract.ts';

const HOUR_AGO = '2027-05-01T07:00:00.000Z';
const NOW = '2027-05-01T08:00:00.000Z';
const EXPIRY = '2027-05-01T08:15:00.000Z';

async function countConcurrentSuccesses(runAttempt) {
  const results = await Promise.all(Array.from({ length: 5 }, () => runAttempt()));
  return results.filter(Boolean).length;
}

describeRepositoryContract('ChallengeRepository', (repositories) => {
  async function insertChallenge(email = createEmail(), since = HOUR_AGO) {
    const challenge = {
      tokenHash: randomUUID(),
      codeHash: randomUUID(),
      email,
      createdAt: NOW,
      expiresAt: EXPIRY,
    };
    const isInserted = await repositories.challenges.insertChallenge(challenge, {
      maxCount: 2,
      since,
    });
    return isInserted ? challenge : null;
  }

  async function insertNonce() {
    const nonceHash = randomUUID();
    await repositories.challenges.insertAppleNonce(nonceHash, EXPIRY);
    return nonceHash;
  }

  const consumeToken = ({ tokenHash }, now = NOW) =>
    repositories.challenges.consumeSignInToken(tokenHash, now);
  const consumeCode = ({ email, codeHash }, now = NOW) =>
    repositories.challenges.consumeSignInCode({ email, codeHash, now, maxWrongCodeCount: 2 });
  const consumeNonce = (nonceHash, now = NOW) =>
    repositories.challenges.consumeAppleNonce(nonceHash, now);

  const secretKinds = [
    ['token', insertChallenge, consumeToken],
    ['code', insertChallenge, consumeCode],
    ['nonce', insertNonce, consumeNonce],
  ];

  it.each(secretKinds)('consumes a %s once', async (_kind, insertSecret, consumeSecret) => {
    const secret = await insertSecret();

    expect(await countConcurrentSuccesses(() => consumeSecret(secret))).toBe(1);
  });

  it.each(secretKinds)('refuses a %s at its expiry', async (_kind, insertSecret, consumeSecret) => {
    expect(await consumeSecret(await insertSecret(), EXPIRY)).toBeFalsy();
  });

  it('returns the address of a consumed token', async () => {
    const challenge = await insertChallenge();

    expect(await consumeToken(challenge)).toBe(challenge.email);
  });

  it('stores at most maxCount challenges per address', async () => {
    const email = createEmail();

    expect(await countConcurrentSuccesses(() => insertChallenge(email))).toBe(2);
  });

  it('counts only the challenges after `since`', async () => {
    const email = createEmail();

    expect(await countConcurrentSuccesses(() => insertChallenge(email, NOW))).toBe(5);
  });

  it.each([
    [1, true],
    [2, false],
  ])('after %i wrong codes, answers the right one with %s', async (wrongCount, expected) => {
    const challenge = await insertChallenge();
    await Promise.all(
      Array.from({ length: wrongCount }, () => consumeCode({ ...challenge, codeHash: 'wrong' })),
    );

    expect(await consumeCode(challenge)).toBe(expected);
  });

  it('deletes a challenge by its token', async () => {
    const challenge = await insertChallenge();

    await repositories.challenges.deleteChallenge(challenge.tokenHash);

    expect(await consumeToken(challenge)).toBeNull();
  });

  it.each([
    [NOW, true],
    [EXPIRY, false],
  ])('after a cleanup at %s, keeps the secrets: %s', async (timestamp, isKept) => {
    const [challenge, nonceHash] = [await insertChallenge(), await insertNonce()];

    await repositories.challenges.deleteChallengesCreatedBefore(timestamp);
    await repositories.challenges.deleteExpiredAppleNonces(timestamp);

    expect([await consumeCode(challenge), await consumeNonce(nonceHash)]).toEqual([isKept, isKept]);
  });
});
