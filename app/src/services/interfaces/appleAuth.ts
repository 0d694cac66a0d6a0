export interface AppleAuthRequest {
  authorizationUrl: string;
  clientId: string;
  state: string;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface AppleAuth {
  /** Opens Apple's sign-in page. Resolves with `null` when the user cancels. */
  requestCredential: (request: AppleAuthRequest) => Promise<AppleCredential | null>;
}
