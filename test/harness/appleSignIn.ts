import { randomUUID } from 'node:crypto';
import { startAppleSignIn } from '@runback/core/api/account';
import type { World } from './world';

/** Returns the body of `POST /auth/apple` for a new Apple ID. `claims` overrides those of the identity token. */
export async function authorizeWithApple(world: World, claims = {}) {
  const { authorizationUrl, nonce } = await world.anonymous(startAppleSignIn, {});
  const { id_token, code } = await world.appleIssuer.issueCredential({
    sub: randomUUID(),
    nonce: new URL(authorizationUrl).searchParams.get('nonce'),
    ...claims,
  });
  return { identityToken: id_token, authorizationCode: code, nonce };
}
