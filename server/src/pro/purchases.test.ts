/** Runs the real verifiers against local store servers. The tests share a database, and each has its own users. */
import { getMe } from '@runback/core/api/account';
import { getSubscription, submitPurchase } from '@runback/core/api/pro';
import { DAY_MS, HOUR_MS, later } from '@runback/core/calendar';
import { STORES } from '@runback/core/pro';
import { refusal } from '@runback/test/serverTest';
import { startStores } from '@runback/test/stores/startStores';
import { createWorld } from '@runback/test/world';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { recordSubscription } from './purchases';
import { createStoreServices } from './storeServices';

let stores;
let services;
let world;

beforeAll(async () => {
  stores = await startStores();
  services = createStoreServices(stores.settings);
  world = await createWorld({ services });
  // Several tests cause store errors on purpose.
  world.app.log.level = 'silent';
});
afterEach(() => world.query('delete from purchases'));
afterAll(() => Promise.all([world.close(), stores.close()]));

async function isPro(user) {
  return (await user.call(getMe, {})).isPro;
}

async function advanceTime(durationMs) {
  await world.passTo(later(world.clock.now(), durationMs));
  await world.jobs.drain();
}

/** Creates a user, and a 30-day subscription in the store that has not been submitted yet. */
async function createPurchase(store, overrides = {}) {
  const user = await world.listener();
  const expiresAt = later(world.clock.now(), 30 * DAY_MS);
  const subscription = { state: 'active', expiresAt, accountId: user.id, ...overrides };
  const token = await stores[store].issueToken(subscription);
  const submitAs = (submitter) => submitter.call(submitPurchase, { body: { store, token } });
  return { user, subscription, token, submitAs };
}

async function createSubscriber(store, overrides) {
  const purchase = await createPurchase(store, overrides);
  expect(await purchase.submitAs(purchase.user)).toEqual({ isActive: true });
  return purchase;
}

describe.each(STORES)('submitting a purchase from %s', (store) => {
  test('a valid purchase makes the user Pro', async () => {
    const { user, subscription } = await createSubscriber(store);
    expect(await user.call(getMe, {})).toMatchObject({ isPro: true, quota: { left: null } });
    expect(await user.call(getSubscription, {})).toEqual({
      subscription: {
        store,
        planId: 'monthly',
        expiresAt: subscription.expiresAt.toISOString(),
        willRenew: true,
      },
    });
  });

  test('a forged token is rejected', async () => {
    const { user, subscription } = await createPurchase(store);
    const token = await stores[store].forgeToken(subscription);
    expect(await refusal(user.call(submitPurchase, { body: { store, token } }))).toBe('400 invalid_purchase');
    expect(await isPro(user)).toBe(false);
  });

  test.each([
    ['another app', { appId: 'com.example.other' }],
    ['another product', { productId: 'coins_100' }],
  ])('a purchase of %s is rejected', async (_name, overrides) => {
    const { user, submitAs } = await createPurchase(store, overrides);
    expect(await refusal(submitAs(user))).toBe('400 invalid_purchase');
  });

  test('a malformed token is rejected', async () => {
    const user = await world.listener();
    for (const token of [
      '',
      '..',
      'a/b',
      'a\0',
      'a.b.c',
      'e30.e30.',
      'a'.repeat(19_000),
      'a'.repeat(30_000),
      7,
    ])
      expect(await refusal(user.call(submitPurchase, { body: { store, token } }))).toMatch(/^400 /);
  });

  test.each([
    ['cancelled', true],
    ['gracePeriod', true],
    ['onHold', false],
    ['expired', false],
    ['refunded', false],
  ])('a subscription in state %s gives isPro %s', async (state, expected) => {
    const { user, submitAs } = await createPurchase(store, { state });
    expect(await submitAs(user)).toEqual({ isActive: expected });
    expect(await isPro(user)).toBe(expected);
  });

  test('a subscription past its expiry time is inactive whatever its state', async () => {
    const { user, submitAs } = await createPurchase(store, { expiresAt: world.clock.now() });
    expect(await submitAs(user)).toEqual({ isActive: false });
  });

  test('submitting a token again changes nothing', async () => {
    const { user, submitAs } = await createSubscriber(store);
    const rowsBefore = await world.query('select * from purchases');
    await submitAs(user);
    expect(await world.query('select * from purchases')).toEqual(rowsBefore);
  });

  test("another account cannot use the buyer's token, even if it submits first", async () => {
    const { user: buyer, submitAs } = await createPurchase(store);
    const otherUser = await world.listener();
    expect(await refusal(submitAs(otherUser))).toBe('409 purchase_in_use');
    expect([await isPro(buyer), await isPro(otherUser)]).toEqual([true, false]);
  });

  test('a purchase without an account ID serves one of several concurrent submitters', async () => {
    const { user, submitAs } = await createPurchase(store, { accountId: undefined });
    const users = [user, await world.listener(), await world.listener()];
    await Promise.allSettled(users.map(submitAs));
    expect((await Promise.all(users.map(isPro))).filter(Boolean)).toHaveLength(1);
  });

  test('a subscription that is bought again for another account moves to it', async () => {
    const { user: firstUser, subscription, submitAs } = await createSubscriber(store);
    const secondUser = await world.listener();
    subscription.accountId = secondUser.id;
    await submitAs(secondUser);
    expect([await isPro(firstUser), await isPro(secondUser)]).toEqual([false, true]);
  });

  test('a store outage gives 503 and no Pro', async () => {
    const { user, submitAs } = await createPurchase(store, { isUnreachable: true });
    expect(await refusal(submitAs(user))).toBe('503 store_unreachable');
    expect(await isPro(user)).toBe(false);
  });
});

describe.each(STORES)('the periodic check with %s', (store) => {
  const createExpiringSubscriber = () =>
    createSubscriber(store, { expiresAt: later(world.clock.now(), HOUR_MS) });

  test('a refund ends Pro within a day', async () => {
    const { user, subscription } = await createSubscriber(store);
    subscription.state = 'refunded';
    await advanceTime(DAY_MS);
    expect(await isPro(user)).toBe(false);
  });

  test('a renewal extends the subscription at expiry', async () => {
    const { user, subscription } = await createExpiringSubscriber();
    subscription.expiresAt = later(subscription.expiresAt, 30 * DAY_MS);
    await advanceTime(HOUR_MS);
    expect((await user.call(getSubscription, {})).subscription.expiresAt).toBe(
      subscription.expiresAt.toISOString(),
    );
  });

  test('a cancelled subscription lasts exactly until expiry', async () => {
    const { user, subscription } = await createSubscriber(store);
    subscription.state = 'cancelled';
    await advanceTime(30 * DAY_MS - 1);
    expect((await user.call(getSubscription, {})).subscription.willRenew).toBe(false);
    await advanceTime(1);
    expect(await isPro(user)).toBe(false);
  });

  test('Pro returns when a failed payment recovers', async () => {
    const { user, subscription, submitAs } = await createPurchase(store, { state: 'onHold' });
    await submitAs(user);
    subscription.state = 'active';
    await advanceTime(DAY_MS);
    expect(await isPro(user)).toBe(true);
  });

  test('during a store outage Pro lasts for three days past expiry', async () => {
    const { user, subscription } = await createExpiringSubscriber();
    subscription.isUnreachable = true;
    await advanceTime(3 * DAY_MS);
    expect(await isPro(user)).toBe(true);
    await advanceTime(HOUR_MS);
    expect(await isPro(user)).toBe(false);
  });
});

test('the periodic check does not change a user who has no purchase', async () => {
  const user = await world.listener({ isPro: true });
  await createSubscriber('appStore');
  await advanceTime(DAY_MS);
  expect(await isPro(user)).toBe(true);
});

test('a user with two subscriptions stays Pro when one is refunded', async () => {
  const { user, subscription } = await createSubscriber('appStore');
  await (await createPurchase('googlePlay', { accountId: user.id })).submitAs(user);
  subscription.state = 'refunded';
  await advanceTime(DAY_MS);
  expect(await isPro(user)).toBe(true);
});

test('an earlier response from the store does not overwrite a later one', async () => {
  const { user, subscription, token } = await createSubscriber('googlePlay');
  const earlierTime = world.clock.now();
  const earlierResponse = await services.purchaseVerifiers.googlePlay.verifyToken(token);
  subscription.state = 'refunded';
  await advanceTime(DAY_MS);
  await recordSubscription(world.db, earlierResponse, earlierTime);
  expect(await isPro(user)).toBe(false);
});

test('a Google Play purchase is acknowledged', async () => {
  expect((await createSubscriber('googlePlay')).subscription.isAcknowledged).toBe(true);
});

test('a Google Play token that a later purchase replaced cannot be activated again', async () => {
  const { user, token, submitAs } = await createSubscriber('googlePlay');
  await createSubscriber('googlePlay', { linkedPurchaseToken: token });
  expect(await isPro(user)).toBe(false);
  expect(await submitAs(user)).toEqual({ isActive: false });
});

test.each(['Sandbox', 'Xcode', 'LocalTesting'])(
  'an App Store purchase from %s is rejected',
  async (environment) => {
    const { user, submitAs } = await createPurchase('appStore', { environment });
    expect(await refusal(submitAs(user))).toBe('400 invalid_purchase');
  },
);

test('a Sandbox purchase verifies when APP_STORE_SANDBOX_API_URL is set', async () => {
  const settings = { ...stores.settings, APP_STORE_SANDBOX_API_URL: stores.settings.APP_STORE_API_URL };
  const verifier = createStoreServices(settings).purchaseVerifiers.appStore;
  const { token } = await createPurchase('appStore', { environment: 'Sandbox' });
  const { storeKey } = await verifier.verifyToken(token);
  expect(await verifier.fetchSubscription(storeKey)).toMatchObject({ isEntitled: true });
});

test.each([
  [{ APP_STORE_KEY_ID: '' }, 'APP_STORE_KEY_ID is not set'],
  [{ GOOGLE_PLAY_KEY_FILE: 'missing.json' }, 'GOOGLE_PLAY_KEY_FILE must be the path of a readable'],
  [{ APPLE_SIGN_IN_TEAM_ID: 'TEAM' }, 'APPLE_SIGN_IN_URL is not set'],
])('incomplete settings %j fail at start-up', (overrides, expectedMessage) => {
  expect(() => createStoreServices({ ...stores.settings, ...overrides })).toThrow(expectedMessage);
});
