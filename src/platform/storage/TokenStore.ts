export interface TokenStore {
  /** Rejects while the keychain is locked, which does not mean that the user signed out. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
