/** Apple sign-in. docs/accounts.md describes the flow. */
import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { APPLE_RETURN_URL, signInWithApple, startAppleSignIn } from '@runback/core/api/account';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { readMe } from '../account/users';
import { transact } from '../db/query';
import type { FeatureHost } from '../feature';
import { hourlyLimit } from '../http/hourlyLimit';
import { badInput, Refusal, wrongState } from '../http/refusal';
import type { AppleIdClient } from './appleIdClient';
import {
  consumeNonce,
  hashNonce,
  issueNonce,
  linkAppleIdentity,
  REVOKE_APPLE_TOKEN_JOB,
} from './appleIdentities';
import { openSession } from './sessions';

const CALLBACK_PATH = '/auth/apple/callback';
const MAX_CALLBACK_BYTES = 8192;

const callbackForm = z
  .object({ state: z.string(), code: z.string(), id_token: z.string(), error: z.string() })
  .partial();
const revocationPayload = z.object({ refreshToken: z.string() });

/** Apple posts its result to an HTTPS address only, so this route redirects it to the app's link. */
async function registerCallback(app: FastifyInstance): Promise<void> {
  await app.register(formBody);
  app.post<{ Body: z.infer<typeof callbackForm> }>(
    CALLBACK_PATH,
    { schema: { hide: true, body: callbackForm }, bodyLimit: MAX_CALLBACK_BYTES },
    ({ body }, reply) => reply.redirect(`${APPLE_RETURN_URL}?${new URLSearchParams(body)}`, 303),
  );
}

function createRejection(): Refusal {
  return badInput("Apple didn't confirm that sign-in. Try again.", 'apple_sign_in_rejected');
}

export async function registerAppleRoutes(host: FeatureHost): Promise<void> {
  const { app, db, pool, settings, services, handle, job, whenDue } = host;
  const redirectUri = settings.PUBLIC_URL + CALLBACK_PATH;
  const limitClient = hourlyLimit(pool, 'Apple sign-ins from this network', 300);

  function requireClient(): AppleIdClient {
    if (services.appleId) return services.appleId;
    throw wrongState('apple_sign_in_off', "Apple sign-in isn't available. Use your e-mail address.");
  }

  function handleOutage(error: unknown): never {
    app.log.error(`A request to Apple's sign-in service failed: ${String(error)}`);
    throw new Refusal(503, 'apple_unreachable', "We couldn't reach Apple. Try again, or use your e-mail.");
  }

  if (services.appleId) await app.register(registerCallback);
  else app.log.info('Apple sign-in is off, because the APPLE_SIGN_IN_* settings are not set');

  handle(startAppleSignIn, async ({ now, request }) => {
    const client = requireClient();
    await limitClient(request.ip);
    const state = randomUUID();
    const nonce = await issueNonce(db, now);
    const authorizationUrl = client.buildAuthorizationUrl({
      redirectUri,
      state,
      nonceHash: hashNonce(nonce),
    });
    return { authorizationUrl, clientId: client.clientId, state, nonce };
  });

  handle(signInWithApple, async ({ body: { identityToken, authorizationCode, nonce }, now }) => {
    const client = requireClient();
    const identity = await client.verifyIdentityToken(identityToken, now).catch(handleOutage);
    // Another app can intercept the link that carries the token, but it does not have the unhashed nonce.
    if (!identity || identity.nonceHash !== hashNonce(nonce)) throw createRejection();
    if (!(await consumeNonce(db, nonce, now))) throw createRejection();

    const grant = await client.exchangeCode(authorizationCode, redirectUri, now).catch(handleOutage);
    if (!grant || grant.subject !== identity.subject) throw createRejection();

    const id = await transact(db, (tx) => linkAppleIdentity(tx, identity, grant.refreshToken, now));
    return { token: await openSession(db, id, now), user: await readMe(db, { id, now }) };
  });

  job(REVOKE_APPLE_TOKEN_JOB, (payload) =>
    requireClient().revokeRefreshToken(revocationPayload.parse(payload).refreshToken, services.clock.now()),
  );
  whenDue((now) => db.deleteFrom('apple_nonces').where('expires_at', '<=', now).execute());
}
