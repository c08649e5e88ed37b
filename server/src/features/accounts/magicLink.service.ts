import { randomInt } from 'node:crypto';
import { getTimestamp, HOUR_MS, MINUTE_MS, type Clock } from '../../clock.ts';
import { ApiError } from '../../http/errors.ts';
import type { Mailer } from '../../mail/mailer.ts';
import { createToken, hashToken } from '../../tokens.ts';
import type { MagicLinkRequest, Session, VerifySignInRequest } from './accounts.schema.ts';
import type { ChallengeRepository } from './challenges.repository.ts';
import type { ProfileService } from './profiles.service.ts';
import type { SessionService } from './sessions.service.ts';
import { renderSignInMail } from './signInMail.ts';

const CHALLENGE_LIFETIME_MINUTES = 15;
const MAX_WRONG_CODE_COUNT = 5;
const MAX_MAIL_COUNT_PER_HOUR = 5;

interface MagicLinkDependencies {
  challenges: ChallengeRepository;
  profileService: ProfileService;
  sessionService: SessionService;
  mailer: Mailer;
  clock: Clock;
  publicBaseUrl: string;
}

export interface MagicLinkService {
  sendSignInMail(request: MagicLinkRequest): Promise<void>;
  verifySignIn(request: VerifySignInRequest): Promise<Session>;
  deleteOldChallenges(): Promise<void>;
}

function hashCode(email: string, code: string): string {
  return hashToken(`${email}:${code}`);
}

export function createMagicLinkService(dependencies: MagicLinkDependencies): MagicLinkService {
  const { challenges, profileService, sessionService, mailer, clock, publicBaseUrl } = dependencies;

  async function createChallenge(email: string): Promise<{ token: string; code: string }> {
    const token = createToken();
    const code = randomInt(1_000_000).toString().padStart(6, '0');
    const isInserted = await challenges.insertChallenge(
      {
        tokenHash: hashToken(token),
        codeHash: hashCode(email, code),
        email,
        createdAt: getTimestamp(clock),
        expiresAt: getTimestamp(clock, CHALLENGE_LIFETIME_MINUTES * MINUTE_MS),
      },
      { maxCount: MAX_MAIL_COUNT_PER_HOUR, since: getTimestamp(clock, -HOUR_MS) },
    );
    if (isInserted) return { token, code };
    throw new ApiError(
      'rate_limited',
      `The limit is ${MAX_MAIL_COUNT_PER_HOUR} sign-in mails per address per hour`,
      { retryAfterS: HOUR_MS / 1000 },
    );
  }

  async function consumeToken(token: string): Promise<string> {
    const email = await challenges.consumeSignInToken(hashToken(token), getTimestamp(clock));
    if (email) return email;
    throw new ApiError('invalid_sign_in_token', 'token is unknown, used or expired');
  }

  async function consumeCode(email: string, code: string): Promise<string> {
    const isConsumed = await challenges.consumeSignInCode({
      email,
      codeHash: hashCode(email, code),
      now: getTimestamp(clock),
      maxWrongCodeCount: MAX_WRONG_CODE_COUNT,
    });
    if (isConsumed) return email;
    throw new ApiError(
      'invalid_sign_in_code',
      `code is wrong, used, expired or locked after ${MAX_WRONG_CODE_COUNT} wrong attempts`,
    );
  }

  return {
    async sendSignInMail({ email, language = 'pl' }) {
      const { token, code } = await createChallenge(email);
      const content = renderSignInMail({
        language,
        code,
        url: `${publicBaseUrl}/links/sign-in?token=${token}`,
        lifetimeMinutes: CHALLENGE_LIFETIME_MINUTES,
      });
      try {
        await mailer.sendMail({ to: email, ...content });
      } catch (cause) {
        // An SMTP outage must not use up the address's hourly limit.
        await challenges.deleteChallenge(hashToken(token));
        throw new ApiError(
          'mail_unavailable',
          'The SMTP server did not accept the mail',
          undefined,
          { cause },
        );
      }
    },

    async verifySignIn(request) {
      const email =
        'token' in request
          ? await consumeToken(request.token)
          : await consumeCode(request.email, request.code);
      return sessionService.createSession(await profileService.findOrCreateProfile({ email }));
    },

    deleteOldChallenges: () =>
      challenges.deleteChallengesCreatedBefore(getTimestamp(clock, -HOUR_MS)),
  };
}
