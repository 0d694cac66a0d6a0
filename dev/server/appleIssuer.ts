/** Stands in for Apple's sign-in service. It signs identity tokens for any address, with a key of its own. */
import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { later, MINUTE_MS } from '@runback/core/calendar';
import type { appleIdSettings } from '@runback/server/auth/appleIdClient';
import type { Clock } from '@runback/server/services';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { exportJWK, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { escape, once } from 'lodash-es';
import type { z } from 'zod';

const PATH_PREFIX = '/dev/apple';
const CLIENT_ID = 'app.runback.dev.signin';
const TEAM_ID = 'DEVTEAM001';
const TOKEN_LIFETIME_MS = 10 * MINUTE_MS;

// Helmet's form-action directive would block the callback's redirect to the app's link.
const ROUTE_OPTIONS = {
  schema: { hide: true },
  onRequest(_request: unknown, reply: FastifyReply, done: () => void): void {
    reply.raw.removeHeader('content-security-policy');
    done();
  },
};

type Fields = Record<string, string | undefined>;

export interface AppleIssuer {
  /** Points the server's real client at this issuer. */
  clientSettings: z.output<typeof appleIdSettings>;
  /** The refresh tokens that have been issued and not revoked. */
  refreshTokens: Set<string>;
  /** Issues an identity token and its single-use code. `claims` overrides the valid defaults. */
  issueCredential: (claims: JWTPayload) => Promise<{ id_token: string; code: string }>;
  registerRoutes: (app: FastifyInstance) => Promise<void>;
}

function renderForm(method: 'get' | 'post', action: string, hiddenFields: Fields, controls: string): string {
  const hiddenInputs = Object.entries(hiddenFields).map(
    ([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(value)}">`,
  );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Apple sign-in stand-in</title>
<body style="font: 17px system-ui; margin: 24px">
<h1>Apple sign-in stand-in</h1>
<form method="${method}" action="${escape(action)}">${hiddenInputs.join('')}${controls}</form>
</html>`;
}

export function createAppleIssuer(serverUrl: string, clock: Clock): AppleIssuer {
  const issuerUrl = serverUrl + PATH_PREFIX;
  const keyId = randomUUID();
  // Generating an RSA key is slow, and most test servers never need one.
  const getSigningKeys = once(() => generateKeyPair('RS256'));
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const identityTokensByCode = new Map<string, string>();
  const refreshTokens = new Set<string>();

  async function issueCredential(claims: JWTPayload): Promise<{ id_token: string; code: string }> {
    const exp = Math.floor(later(clock.now(), TOKEN_LIFETIME_MS).getTime() / 1000);
    const identityToken = await new SignJWT({ iss: issuerUrl, aud: CLIENT_ID, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: keyId })
      .sign((await getSigningKeys()).privateKey);
    const code = randomUUID();
    identityTokensByCode.set(code, identityToken);
    return { id_token: identityToken, code };
  }

  function authorizeEmail(email: string, nonce: string | undefined): ReturnType<typeof issueCredential> {
    return issueCredential({
      sub: hash('sha256', email.toLowerCase()),
      email,
      email_verified: 'true',
      nonce,
    });
  }

  async function hasValidClientSecret({ client_id, client_secret = '' }: Fields): Promise<boolean> {
    const expected = { issuer: TEAM_ID, subject: CLIENT_ID, audience: issuerUrl, currentDate: clock.now() };
    const verified = await jwtVerify(client_secret, clientKeys.publicKey, expected).catch(() => null);
    return verified !== null && client_id === CLIENT_ID;
  }

  async function registerEndpoints(app: FastifyInstance): Promise<void> {
    await app.register(formBody);

    app.get('/auth/keys', ROUTE_OPTIONS, async () => ({
      keys: [{ ...(await exportJWK((await getSigningKeys()).publicKey)), kid: keyId, alg: 'RS256' }],
    }));

    // The pages that a development build on a phone opens.
    app.get<{ Querystring: Fields }>('/auth/authorize', ROUTE_OPTIONS, async ({ query }, reply) => {
      const { email, nonce, state, redirect_uri = '' } = query;
      void reply.type('text/html; charset=utf-8');
      if (!email) {
        const controls =
          '<label>Apple ID <input type="email" name="email" required></label> <button>Next</button>';
        return renderForm('get', `${issuerUrl}/auth/authorize`, query, controls);
      }
      const result = { state, ...(await authorizeEmail(email, nonce)) };
      return renderForm('post', redirect_uri, result, `<button>Continue as ${escape(email)}</button>`);
    });

    // The same authorization as JSON, for the browser, which cannot open the app's link.
    app.post<{ Querystring: Fields; Body: { email: string } }>(
      '/auth/authorize',
      ROUTE_OPTIONS,
      ({ query, body }) => authorizeEmail(body.email, query.nonce),
    );

    app.post<{ Body: Fields }>('/auth/token', ROUTE_OPTIONS, async ({ body }, reply) => {
      if (!(await hasValidClientSecret(body))) return reply.status(400).send({ error: 'invalid_client' });
      const { code = '' } = body;
      const identityToken = identityTokensByCode.get(code);
      if (!identityTokensByCode.delete(code)) return reply.status(400).send({ error: 'invalid_grant' });
      const refreshToken = randomUUID();
      refreshTokens.add(refreshToken);
      return { id_token: identityToken, refresh_token: refreshToken };
    });

    app.post<{ Body: Fields }>('/auth/revoke', ROUTE_OPTIONS, async ({ body }, reply) => {
      if (!(await hasValidClientSecret(body))) return reply.status(400).send({ error: 'invalid_client' });
      refreshTokens.delete(body.token ?? '');
      return reply.send();
    });
  }

  return {
    clientSettings: {
      APPLE_SIGN_IN_URL: issuerUrl,
      APPLE_SIGN_IN_CLIENT_ID: CLIENT_ID,
      APPLE_SIGN_IN_TEAM_ID: TEAM_ID,
      APPLE_SIGN_IN_KEY_ID: 'DEVKEY0001',
      APPLE_SIGN_IN_KEY_FILE: clientKeys.privateKey,
    },
    refreshTokens,
    issueCredential,
    async registerRoutes(app) {
      await app.register(registerEndpoints, { prefix: PATH_PREFIX });
    },
  };
}
