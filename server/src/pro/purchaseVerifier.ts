/** What the server needs from an app store. */
import type { PlanId, Store } from '@runback/core/pro';

export const STORE_TIMEOUT_MS = 8000;

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription {
  store: Store;
  /** Identifies the subscription across renewals. */
  storeKey: string;
  planId: PlanId;
  /** The user ID that the app attached to the purchase. */
  accountId: string | undefined;
  /** Whether the store grants access until `expiresAt`. False when pending, on hold, expired or refunded. */
  isEntitled: boolean;
  willRenew: boolean;
  /** Includes any billing grace period. */
  expiresAt: Date;
  /** The `storeKey` of the subscription that this one replaces. */
  replacedKey?: string;
  /** Present while the store is waiting for confirmation that the purchase was delivered. */
  acknowledgePurchase?: () => Promise<void>;
}

/** Both methods resolve with `null` for anything but a Pro subscription of this app, and reject on an outage. */
export interface PurchaseVerifier {
  verifyToken(token: string): Promise<StoreSubscription | null>;
  fetchSubscription(storeKey: string): Promise<StoreSubscription | null>;
}

export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;
