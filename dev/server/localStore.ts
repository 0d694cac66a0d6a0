/** Stands in for the App Store. Its subscriptions are in memory, one per customer, and cost nothing. */
import { randomUUID } from 'node:crypto';
import { DAY_MS, later } from '@runback/core/calendar';
import { PLAN_IDS, type PlanId } from '@runback/core/pro';
import type { Db } from '@runback/server/db/connect';
import { recordSubscription } from '@runback/server/pro/purchases';
import type { PurchaseVerifier, StoreSubscription } from '@runback/server/pro/purchaseVerifier';
import type { Clock } from '@runback/server/services';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const PERIOD_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** `cancelled` has auto-renewal off, and runs until the end of its period. */
export const localSubscriptionState = z.enum(['pending', 'active', 'cancelled', 'lapsed']);
export type LocalSubscriptionState = z.infer<typeof localSubscriptionState>;

const purchaseRequest = z.object({
  planId: z.enum(PLAN_IDS),
  accountId: z.string(),
  state: localSubscriptionState,
});
type PurchaseRequest = z.infer<typeof purchaseRequest>;

export interface LocalSubscription extends PurchaseRequest {
  token: string;
  expiresAt: Date;
}

export interface LocalStore extends PurchaseVerifier {
  subscriptionsByCustomerId: Map<string, LocalSubscription>;
  createSubscription: (customerId: string, request: PurchaseRequest) => LocalSubscription;
  /** Also applies the change to the account at once, instead of at the next daily check. */
  setState: (db: Db, customerId: string, state: LocalSubscriptionState) => Promise<void>;
  registerRoutes: (app: FastifyInstance, db: Db) => void;
}

export function createLocalStore(clock: Clock): LocalStore {
  const subscriptionsByCustomerId = new Map<string, LocalSubscription>();

  function renewIfDue(subscription: LocalSubscription): void {
    while (subscription.state === 'active' && subscription.expiresAt <= clock.now())
      subscription.expiresAt = later(subscription.expiresAt, PERIOD_MS[subscription.planId]);
  }

  function getStatus(subscription: LocalSubscription): StoreSubscription {
    renewIfDue(subscription);
    const { token, planId, accountId, state, expiresAt } = subscription;
    const isEntitled = (state === 'active' || state === 'cancelled') && expiresAt > clock.now();
    return {
      store: 'appStore',
      storeKey: token,
      planId,
      accountId,
      isEntitled,
      willRenew: state === 'active',
      expiresAt,
    };
  }

  function fetchSubscription(storeKey: string): Promise<StoreSubscription | null> {
    const subscription = [...subscriptionsByCustomerId.values()].find(({ token }) => token === storeKey);
    return Promise.resolve(subscription ? getStatus(subscription) : null);
  }

  function createSubscription(customerId: string, request: PurchaseRequest): LocalSubscription {
    const expiresAt = later(clock.now(), PERIOD_MS[request.planId]);
    const subscription = { ...request, token: randomUUID(), expiresAt };
    subscriptionsByCustomerId.set(customerId, subscription);
    return subscription;
  }

  async function setState(db: Db, customerId: string, state: LocalSubscriptionState): Promise<void> {
    const subscription = subscriptionsByCustomerId.get(customerId);
    if (!subscription) return;
    subscription.state = state;
    await recordSubscription(db, getStatus(subscription), clock.now());
  }

  function registerRoutes(app: FastifyInstance, db: Db): void {
    const path = '/dev/store/:customerId';
    type Params = { customerId: string };

    app.get<{ Params: Params }>(path, { schema: { hide: true } }, ({ params }) => {
      const subscription = subscriptionsByCustomerId.get(params.customerId);
      return { token: subscription && getStatus(subscription).isEntitled ? subscription.token : null };
    });

    app.post<{ Params: Params; Body: PurchaseRequest }>(
      path,
      { schema: { hide: true, body: purchaseRequest } },
      ({ params, body }) => createSubscription(params.customerId, body),
    );

    app.patch<{ Params: Params; Body: Pick<PurchaseRequest, 'state'> }>(
      path,
      { schema: { hide: true, body: purchaseRequest.pick({ state: true }) } },
      async ({ params, body }) => {
        await setState(db, params.customerId, body.state);
        return body;
      },
    );
  }

  return {
    subscriptionsByCustomerId,
    verifyToken: fetchSubscription,
    fetchSubscription,
    createSubscription,
    setState,
    registerRoutes,
  };
}
