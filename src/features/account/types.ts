import type { VerifySignInRequest } from '@/shared/api';

export interface AccountService {
  restoreState(): Promise<void>;
  requestSignInMail(email: string): Promise<void>;
  verifySignIn(request: VerifySignInRequest): Promise<void>;
  /** Resolves to false when the user cancels. */
  signInWithApple(): Promise<boolean>;
  updateDisplayName(displayName: string): Promise<void>;
  signOut(): Promise<void>;
  /** Needs a connection. Removes the account's data from the phone once the server has accepted. */
  deleteAccount(): Promise<void>;
  /** Remembers the action that opened Sign-in, so that it continues afterwards. */
  setPendingAction(action: (() => void) | null): void;
  runPendingAction(): void;
}
