import {
  createRemoteJWKSet,
  errors,
  importPKCS8,
  jwtVerify,
  SignJWT,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/errors.ts';

const APPLE_ISSUER = 'https://appleid.apple.com';
// A sign-in makes up to two requests to Apple, and the app waits 10 s for it.
const APPLE_TIMEOUT_MS = 4000;

const claimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends either a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});
const tokenResponseSchema = z.object({ refresh_token: z.string() });

interface AppleSettings {
  teamId: string;
  bundleId: string;
  keyId: string;
  /** Content of the .p8 key file. */
  privateKeyPem: string;
  baseUrl?: string;
}

interface AppleIdentity {
  subject: string;
  nonce: string;
  verifiedEmail: string | null;
}

export interface AppleClient {
  /** Checks the signature, issuer, audience and expiry. The caller checks the nonce. */
  verifyIdentityToken(identityToken: string): Promise<AppleIdentity>;
  /** Returns the user's refresh token. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

/** Fetches Apple's keys, and tells an outage from a token that names an unknown key. */
function createKeyResolver(baseUrl: string): JWTVerifyGetKey {
  const getKey = createRemoteJWKSet(new URL('/auth/keys', baseUrl), {
    timeoutDuration: APPLE_TIMEOUT_MS,
  });
  return (header, token) =>
    getKey(header, token).catch((cause: unknown) => {
      if (
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys
      )
        throw cause;
      throw new ApiError('apple_unavailable', "Cannot fetch Apple's keys", undefined, { cause });
    });
}

export async function createAppleClient(settings: AppleSettings): Promise<AppleClient> {
  const { teamId, bundleId, keyId, baseUrl = APPLE_ISSUER } = settings;
  const privateKey = await importPKCS8(settings.privateKeyPem, 'ES256');
  const getKey = createKeyResolver(baseUrl);

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    });
    if (response.ok) return response;
    throw new Error(
      `Apple answered ${path} with status=${response.status}: ${await response.text()}`,
    );
  }

  return {
    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, getKey, {
          algorithms: ['RS256'],
          issuer: APPLE_ISSUER,
          audience: bundleId,
        });
        const { sub, nonce, email = null, email_verified } = claimsSchema.parse(payload);
        return { subject: sub, nonce, verifiedEmail: email_verified ? email : null };
      } catch (error) {
        if (error instanceof ApiError) throw error;
        const reason = error instanceof errors.JOSEError ? error.message : 'unexpected claims';
        throw new ApiError('invalid_apple_token', `identityToken is invalid: ${reason}`);
      }
    },

    async exchangeAuthorizationCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },

    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}
