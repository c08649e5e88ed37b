import { createServer } from 'node:http';
import express from 'express';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { createAppleClient } from '../../src/features/accounts/appleClient.ts';
import { closeServer, startListening } from '../../src/http/serverLifecycle.ts';

const ISSUER = 'https://appleid.apple.com';
const SETTINGS = { teamId: 'TEAM123456', bundleId: 'test.example.podrodze', keyId: 'KEY1234567' };

/** Serves Apple's key, token and revocation endpoints on loopback, with generated keys. */
export async function startAppleMock() {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const publicKey = { ...(await exportJWK(signingKeys.publicKey)), kid: 'apple-key', alg: 'RS256' };
  const state = { isAvailable: true, revokedTokens: [] };

  async function checkClientSecret({ body }, response, next) {
    const { protectedHeader } = await jwtVerify(body.client_secret, clientKeys.publicKey, {
      issuer: SETTINGS.teamId,
      subject: SETTINGS.bundleId,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
    });
    if (protectedHeader.kid === SETTINGS.keyId && body.client_id === SETTINGS.bundleId) next();
    else response.status(400).json({ error: 'invalid_client' });
  }

  const app = express()
    .use((_request, response, next) => (state.isAvailable ? next() : response.sendStatus(503)))
    .get('/auth/keys', (_request, response) => response.json({ keys: [publicKey] }))
    .use(express.urlencoded(), checkClientSecret)
    .post('/auth/token', ({ body }, response) =>
      body.grant_type === 'authorization_code'
        ? response.json({ refresh_token: `refresh-${body.code}` })
        : response.status(400).json({ error: 'unsupported_grant_type' }),
    )
    .post('/auth/revoke', ({ body }, response) => {
      state.revokedTokens.push(body.token);
      response.end();
    });
  const httpServer = createServer(app);
  const baseUrl = `http://127.0.0.1:${await startListening(httpServer, '127.0.0.1', 0)}`;
  const privateKeyPem = await exportPKCS8(clientKeys.privateKey);

  return Object.assign(state, {
    createClient: () => createAppleClient({ ...SETTINGS, privateKeyPem, baseUrl }),
    signIdentityToken(claims, { key = signingKeys.privateKey, kid = publicKey.kid } = {}) {
      const exp = Math.floor(Date.now() / 1000) + 600;
      return new SignJWT({ iss: ISSUER, aud: SETTINGS.bundleId, exp, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid })
        .sign(key);
    },
    stop: () => closeServer(httpServer, 0),
  });
}
