import { getTimestamp, MINUTE_MS, type Clock } from '../../clock.ts';
import { ApiError } from '../../http/errors.ts';
import type { Logger } from '../../logger.ts';
import { createToken, hashToken } from '../../tokens.ts';
import type { AppleSignInRequest, Session } from './accounts.schema.ts';
import type { AppleClient } from './appleClient.ts';
import type { ChallengeRepository } from './challenges.repository.ts';
import type { ProfileRepository } from './profiles.repository.ts';
import type { ProfileService } from './profiles.service.ts';
import type { SessionService } from './sessions.service.ts';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

interface AppleSignInDependencies {
  /** Null when the operator has not configured Sign in with Apple. */
  appleClient: AppleClient | null;
  challenges: ChallengeRepository;
  profiles: ProfileRepository;
  profileService: ProfileService;
  sessionService: SessionService;
  clock: Clock;
  logger: Logger;
}

export interface AppleSignInService {
  createNonce(): Promise<string>;
  signIn(request: AppleSignInRequest): Promise<Session>;
  revokeTokens(profileId: string): Promise<void>;
  deleteExpiredNonces(): Promise<void>;
}

export function createAppleSignInService(
  dependencies: AppleSignInDependencies,
): AppleSignInService {
  const { challenges, profiles, profileService, sessionService, clock, logger } = dependencies;

  function getAppleClient(): AppleClient {
    if (dependencies.appleClient) return dependencies.appleClient;
    throw new ApiError('apple_unavailable', 'Sign in with Apple is not configured on this server');
  }

  /** The identity token has already proved who the user is, so a failure is only logged. */
  async function storeRefreshToken(subject: string, authorizationCode: string): Promise<void> {
    try {
      const refreshToken = await getAppleClient().exchangeAuthorizationCode(authorizationCode);
      await profiles.setAppleRefreshToken(subject, refreshToken);
    } catch (error) {
      logger.error({ err: error }, 'Cannot exchange the Apple authorization code');
    }
  }

  return {
    async createNonce() {
      const nonce = createToken();
      await challenges.insertAppleNonce(hashToken(nonce), getTimestamp(clock, NONCE_LIFETIME_MS));
      return nonce;
    },

    async signIn({ identityToken, authorizationCode, displayName }) {
      const identity = await getAppleClient().verifyIdentityToken(identityToken);
      if (!(await challenges.consumeAppleNonce(hashToken(identity.nonce), getTimestamp(clock)))) {
        throw new ApiError('invalid_apple_token', 'The nonce claim is unknown, used or expired');
      }
      const profile = await profileService.findOrCreateProfile({
        appleSubject: identity.subject,
        email: identity.verifiedEmail,
        displayName,
      });
      if (authorizationCode) await storeRefreshToken(identity.subject, authorizationCode);
      return sessionService.createSession(profile);
    },

    async revokeTokens(profileId) {
      for (const { subject, refreshToken } of await profiles.listAppleRefreshTokens(profileId)) {
        await getAppleClient().revokeRefreshToken(refreshToken);
        await profiles.setAppleRefreshToken(subject, null);
      }
    },

    deleteExpiredNonces: () => challenges.deleteExpiredAppleNonces(getTimestamp(clock)),
  };
}
