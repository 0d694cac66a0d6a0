/** Runs the real Apple client against a local issuer with generated keys. The tests share a database. */
import { getMe, signInWithApple, startAppleSignIn } from '@runback/core/api/account';
import { MINUTE_MS } from '@runback/core/calendar';
import { apiCaller } from '@runback/dev/server/apiClient';
import { authorizeWithApple } from '@runback/test/appleSignIn';
import { refusal } from '@runback/test/serverTest';
import { createWorld } from '@runback/test/world';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

const REJECTED = '400 apple_sign_in_rejected';

let world;

beforeAll(async () => {
  world = await createWorld();
});
afterAll(() => world.close());

const submitCredential = (body) => world.anonymous(signInWithApple, { body });
const signIn = async (claims) => submitCredential(await authorizeWithApple(world, claims));

test('a valid token opens a session for a new account', async () => {
  const { token } = await signIn({ email: 'New@Example.test', email_verified: true });
  expect(await apiCaller(world.url, token)(getMe, {})).toMatchObject({
    email: 'new@example.test',
    handle: null,
  });
});

test('an Apple ID keeps its account when its address changes', async () => {
  const first = await signIn({ sub: 'stable', email: 'before@example.test', email_verified: true });
  const second = await signIn({ sub: 'stable', email: 'after@example.test', email_verified: true });
  expect(second.user.id).toBe(first.user.id);
});

test('concurrent first sign-ins without an address create one account', async () => {
  const results = await Promise.all([1, 2, 3].map(() => signIn({ sub: 'concurrent' })));
  expect(new Set(results.map(({ user }) => user.id)).size).toBe(1);
});

test.each([true, 'true'])('email_verified %j joins the account with that address', async (isVerified) => {
  const { id, email } = await (await world.listener()).call(getMe, {});
  expect((await signIn({ email: email.toUpperCase(), email_verified: isVerified })).user.id).toBe(id);
});

test.each([false, 'false', undefined])(
  'email_verified %j creates an account without an address',
  async (isVerified) => {
    const { email } = await (await world.listener()).call(getMe, {});
    expect((await signIn({ email, email_verified: isVerified })).user).toMatchObject({
      email: null,
      handle: null,
    });
  },
);

test.each([
  ['for another app', { aud: 'com.example.other' }],
  ['from another issuer', { iss: 'https://issuer.example.test' }],
  ['without an expiry', { exp: undefined }],
  ['without a nonce', { nonce: undefined }],
  ['without a subject', { sub: undefined }],
])('a token %s is rejected', async (_name, claims) => {
  expect(await refusal(signIn(claims))).toBe(REJECTED);
});

test('an expired token is rejected', async () => {
  const body = await authorizeWithApple(world);
  world.clock.advance(10 * MINUTE_MS);
  expect(await refusal(submitCredential(body))).toBe(REJECTED);
});

test('an expired nonce is rejected', async () => {
  const body = await authorizeWithApple(world, { exp: 2 ** 32 });
  world.clock.advance(15 * MINUTE_MS);
  expect(await refusal(submitCredential(body))).toBe(REJECTED);
});

test('a token signed with another key is rejected', async () => {
  const body = await authorizeWithApple(world);
  const identityToken = await new SignJWT(decodeJwt(body.identityToken))
    .setProtectedHeader(decodeProtectedHeader(body.identityToken))
    .sign((await generateKeyPair('RS256')).privateKey);
  expect(await refusal(submitCredential({ ...body, identityToken }))).toBe(REJECTED);
});

test('an unsigned or malformed token is rejected', async () => {
  const body = await authorizeWithApple(world);
  for (const identityToken of [new UnsecuredJWT(decodeJwt(body.identityToken)).encode(), 'a.b.c', '\0'])
    expect(await refusal(submitCredential({ ...body, identityToken }))).toBe(REJECTED);
});

test('a replayed token is rejected, even with an unused code', async () => {
  const body = await authorizeWithApple(world, { sub: 'replayed' });
  await submitCredential(body);
  const { authorizationCode } = await authorizeWithApple(world, { sub: 'replayed' });
  expect(await refusal(submitCredential({ ...body, authorizationCode }))).toBe(REJECTED);
});

test('a token is rejected without the nonce of its own request', async () => {
  const body = await authorizeWithApple(world);
  const otherRequest = await world.anonymous(startAppleSignIn, {});
  for (const nonce of [decodeJwt(body.identityToken).nonce, otherRequest.nonce])
    expect(await refusal(submitCredential({ ...body, nonce }))).toBe(REJECTED);
});

test("a token is rejected with an unknown code or another Apple ID's", async () => {
  for (const authorizationCode of ['unknown', (await authorizeWithApple(world)).authorizationCode])
    expect(await refusal(submitCredential({ ...(await authorizeWithApple(world)), authorizationCode }))).toBe(
      REJECTED,
    );
});

test("the callback redirects Apple's form to the app's link, without the name", async () => {
  const { authorizationUrl } = await world.anonymous(startAppleSignIn, {});
  const response = await fetch(new URL(authorizationUrl).searchParams.get('redirect_uri'), {
    method: 'POST',
    body: new URLSearchParams({ state: 'a&b', code: 'c', id_token: 'd', user: '{"name":"Ada"}' }),
    redirect: 'manual',
  });
  expect([response.status, response.headers.get('location')]).toEqual([
    303,
    'runback://auth/apple?state=a%26b&code=c&id_token=d',
  ]);
});

test("an outage of Apple's key endpoint gives 503", async () => {
  const outageWorld = await createWorld({
    prepare({ app }) {
      app.log.level = 'silent';
      app.addHook('onRequest', async ({ url }, reply) => {
        if (url.endsWith('/auth/keys')) await reply.status(502).send();
      });
    },
  });
  onTestFinished(outageWorld.close);
  const body = await authorizeWithApple(outageWorld);
  expect(await refusal(outageWorld.anonymous(signInWithApple, { body }))).toBe('503 apple_unreachable');
});
