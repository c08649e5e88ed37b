import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { catchCancellation } from '../catchCancellation';
import type { AppleAuthenticator } from './AppleAuthenticator';

export const deviceAppleAuthenticator: AppleAuthenticator = {
  isAvailable: isAvailableAsync,

  async requestCredential(nonce) {
    const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
    const credential = await catchCancellation(signInAsync({ nonce, requestedScopes }), [
      'ERR_REQUEST_CANCELED',
    ]);
    if (!credential) return null;
    const { identityToken, authorizationCode, fullName } = credential;
    if (!identityToken) throw new Error('The Apple credential has no identityToken');
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, authorizationCode, displayName: displayName || null };
  },
};
