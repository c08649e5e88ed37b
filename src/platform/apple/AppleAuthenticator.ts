export interface AppleCredential {
  identityToken: string;
  authorizationCode: string | null;
  /** Apple sends the name with the first authorization only. */
  displayName: string | null;
}

export interface AppleAuthenticator {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
