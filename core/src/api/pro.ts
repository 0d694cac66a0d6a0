/** Purchases and the vault. */
import { z } from 'zod';
import { PLAN_IDS, STORES } from '../pro';
import { listedAlbum } from './catalogue';
import { route } from './route';
import { instant, page, pageQuery } from './shapes';

const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

const subscription = z.object({
  store: z.enum(STORES),
  planId: z.enum(PLAN_IDS),
  expiresAt: instant,
  willRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscription>;

export const getSubscription = route({
  method: 'GET',
  path: '/me/subscription',
  summary: 'My active subscription, as of its last check with the store',
  reply: z.object({ subscription: subscription.nullable() }),
});

export const submitPurchase = route({
  method: 'POST',
  path: '/me/purchases',
  summary: 'Verify a purchase with its store, and set isPro from the result',
  body: z.object({
    store: z.enum(STORES),
    token: z
      .string()
      .max(MAX_PURCHASE_TOKEN_LENGTH)
      .regex(/^\w[\w.-]*$/, 'This is not a purchase token')
      .describe("The App Store's signed transaction, or Google Play's purchase token"),
  }),
  reply: z.object({ isActive: z.boolean() }),
});

export const listVaultAlbums = route({
  method: 'GET',
  path: '/vault',
  summary: 'Unreleased albums and eras, most recently added first',
  query: pageQuery,
  reply: page(listedAlbum),
});
