import type { PlanId, Store } from '@runback/core/pro';

export interface Plan {
  id: PlanId;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
  price: number | undefined;
}

/** A paid purchase. It grants nothing until the server has verified `token`. */
export interface StorePurchase {
  store: Store;
  token: string;
  /** Tells the store that the purchase was delivered. Call it only after the server has recorded it. */
  finishTransaction: () => Promise<void>;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'pending' | 'cancelled' };

export interface Billing {
  store: Store;
  /** Returns only the plans that the store sells to this user. */
  getPlans: () => Promise<Plan[]>;
  /** Opens the store's payment sheet, and attaches `userId` to the purchase. Rejects when the payment fails. */
  purchase: (planId: PlanId, userId: string) => Promise<PurchaseResult>;
  /** Like `getPurchases`, but syncs with the store first, which can prompt for the store account's password. */
  restore: () => Promise<StorePurchase[]>;
  /** Whether the device's store account has a subscription. Access depends on the server's `isPro` only. */
  isPro: () => Promise<boolean>;
  /** Returns the store account's active subscriptions, without prompting. */
  getPurchases: () => Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `purchase`, such as a pending one. Returns the unsubscribe function. */
  onPurchase: (handler: (purchase: StorePurchase) => void) => () => void;
  openSubscriptionManagement: () => Promise<void>;
}
