/** The client of Apple's OpenID Connect endpoints. */
import { later, MINUTE_MS } from '@runback/core/calendar';
import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { appleKeyFile, baseUrl } from '../settings';

const REQUEST_TIMEOUT_MS = 10_000;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

/** The errors that jose throws for the token itself. Any other means that the keys could not be fetched. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export const appleIdSettings = z.object({
  APPLE_SIGN_IN_URL: baseUrl,
  APPLE_SIGN_IN_CLIENT_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: appleKeyFile,
});

const identityClaims = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().optional(),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
const tokenResponse = z.object({ id_token: z.string(), refresh_token: z.string() });
const errorResponse = z.object({ error: z.string() });

export interface AppleIdentity {
  subject: string;
  nonceHash: string;
  verifiedEmail: string | null;
}

export interface AppleIdClient {
  clientId: string;
  buildAuthorizationUrl(request: { redirectUri: string; state: string; nonceHash: string }): string;
  /** Resolves with `null` when the signature, issuer, audience or expiry is invalid. */
  verifyIdentityToken(identityToken: string, now: Date): Promise<AppleIdentity | null>;
  /** Resolves with `null` when `code` is unknown, expired or already used. */
  exchangeCode(
    code: string,
    redirectUri: string,
    now: Date,
  ): Promise<{ subject: string | undefined; refreshToken: string } | null>;
  revokeRefreshToken(refreshToken: string, now: Date): Promise<void>;
}

export function createAppleIdClient({
  APPLE_SIGN_IN_URL: issuer,
  APPLE_SIGN_IN_CLIENT_ID: clientId,
  APPLE_SIGN_IN_TEAM_ID: teamId,
  APPLE_SIGN_IN_KEY_ID: keyId,
  APPLE_SIGN_IN_KEY_FILE: privateKey,
}: z.output<typeof appleIdSettings>): AppleIdClient {
  const publicKeys = createRemoteJWKSet(new URL(`${issuer}/auth/keys`));

  async function postForm(path: string, fields: Record<string, string>, now: Date): Promise<Response> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: issuer })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(now)
      .setExpirationTime(later(now, CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
    return fetch(issuer + path, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    clientId,

    buildAuthorizationUrl({ redirectUri, state, nonceHash }) {
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code id_token',
        response_mode: 'form_post',
        scope: 'email',
        state,
        nonce: nonceHash,
      });
      // Apple documents spaces as %20, and URLSearchParams encodes them as +.
      return `${issuer}/auth/authorize?${query.toString().replaceAll('+', '%20')}`;
    },

    async verifyIdentityToken(identityToken, now) {
      try {
        const { payload } = await jwtVerify(identityToken, publicKeys, {
          algorithms: ['RS256'],
          issuer,
          audience: clientId,
          requiredClaims: ['exp'],
          currentDate: now,
        });
        const claims = identityClaims.safeParse(payload).data;
        if (!claims) return null;
        const verifiedEmail = claims.email_verified && claims.email ? claims.email.toLowerCase() : null;
        return { subject: claims.sub, nonceHash: claims.nonce, verifiedEmail };
      } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },

    async exchangeCode(code, redirectUri, now) {
      const fields = { grant_type: 'authorization_code', code, redirect_uri: redirectUri };
      const response = await postForm('/auth/token', fields, now);
      const body: unknown = await response.json();
      if (!response.ok) {
        const errorCode = errorResponse.safeParse(body).data?.error;
        if (errorCode === 'invalid_grant') return null;
        throw new Error(`Apple's token endpoint responded with status ${response.status}: ${errorCode}`);
      }
      const tokens = tokenResponse.parse(body);
      return { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
    },

    async revokeRefreshToken(token, now) {
      const response = await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }, now);
      if (!response.ok) throw new Error(`Apple's revoke endpoint responded with status ${response.status}`);
    },
  };
}
