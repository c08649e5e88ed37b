import { ApiError, zAppleNonce, zSession } from '@/shared/api';
import { logRejection } from '@/shared/utils/errors';
import type { AccountService } from '../types';
import { createProfileSync, type ProfileSyncDependencies } from './profileSync.service';
import { createSessionRepository } from './session.repository';

interface AccountDependencies extends ProfileSyncDependencies {
  deleteAccountData(accountId: string): Promise<void>;
}

export function createAccountService(dependencies: AccountDependencies): AccountService {
  const { adapters, sessionStore, apiClient, settingsService } = dependencies;
  const sessionRepository = createSessionRepository(adapters);
  const profileSync = createProfileSync(dependencies, sessionRepository);
  let pendingAction: (() => void) | null = null;
  let isTokenReadPending = false;
  // Apple sends the name once, so it is kept until the server has accepted a sign-in.
  let appleDisplayName: string | null = null;

  async function readToken(): Promise<void> {
    try {
      sessionStore.setState({ sessionToken: await adapters.tokenStore.readToken() });
      isTokenReadPending = false;
    } catch {
      // The keychain is locked. The read is repeated in the foreground.
      isTokenReadPending = true;
    }
  }

  async function refreshSession(): Promise<void> {
    if (!adapters.appStateMonitor.isForeground()) return;
    if (isTokenReadPending) await readToken();
    await profileSync.refreshProfile();
  }

  async function startSession(path: string, body: unknown): Promise<void> {
    const session = await apiClient.fetchJson({ method: 'POST', path, body }, zSession);
    await sessionRepository.writeSession(session);
    await settingsService.updateSettings({ isOnboardingComplete: true });
    sessionStore.setState(session);
    await profileSync.mergeSettingsAfterSignIn(session.profile);
  }

  async function endSession(): Promise<void> {
    sessionStore.setState({ profile: null, sessionToken: null });
    await sessionRepository.deleteSession();
  }

  async function revokeSession(sessionToken: string): Promise<void> {
    try {
      await apiClient
        .bindSessionToken(sessionToken)
        .sendRequest({ method: 'POST', path: '/auth/logout' });
    } catch (error) {
      // Offline, the only copy of the token is deleted and the session expires on the server.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  adapters.appStateMonitor.addListener(() =>
    logRejection('Refreshing the session', refreshSession()),
  );

  return {
    async restoreState() {
      const profile = await sessionRepository.readProfile();
      if (!profile) {
        // The iOS keychain keeps a token across a reinstallation.
        logRejection('Deleting a token without a profile', adapters.tokenStore.deleteToken());
        return;
      }
      sessionStore.setState({ profile });
      await readToken();
      logRejection('Refreshing the session', refreshSession());
    },

    requestSignInMail(email) {
      const { language } = settingsService.store.getState();
      return apiClient.sendRequest({
        method: 'POST',
        path: '/auth/magic',
        body: { email, language },
      });
    },

    verifySignIn: (request) => startSession('/auth/verify', request),

    async signInWithApple() {
      const { nonce } = await apiClient.fetchJson(
        { method: 'POST', path: '/auth/apple/nonce' },
        zAppleNonce,
      );
      const credential = await adapters.appleAuthenticator.requestCredential(nonce);
      if (!credential) return false;
      appleDisplayName = credential.displayName ?? appleDisplayName;
      await startSession('/auth/apple', { ...credential, displayName: appleDisplayName });
      appleDisplayName = null;
      return true;
    },

    updateDisplayName: (displayName) => profileSync.updateProfile({ displayName }),

    async signOut() {
      const { sessionToken } = sessionStore.getState();
      await endSession();
      if (sessionToken) logRejection('Revoking the session', revokeSession(sessionToken));
    },

    async deleteAccount() {
      const { profile } = sessionStore.getState();
      if (!profile) return;
      await apiClient.sendRequest({ method: 'DELETE', path: '/me' });
      await endSession();
      await dependencies.deleteAccountData(profile.id);
    },

    setPendingAction(action) {
      pendingAction = action;
    },

    runPendingAction() {
      const action = pendingAction;
      pendingAction = null;
      action?.();
    },
  };
}
