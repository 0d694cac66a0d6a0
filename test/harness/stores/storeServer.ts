/** What the local App Store and Google Play servers have in common, so that one test covers both. */

/** A server keeps the object by reference, so a test changes the store's response by assigning to it. */
export interface TestSubscription {
  state: 'active' | 'cancelled' | 'gracePeriod' | 'onHold' | 'expired' | 'refunded';
  expiresAt: Date;
  accountId?: string;
  /** The bundle ID or package name. The default is Runback's. */
  appId?: string;
  productId?: string;
  /** Makes the store respond with a 5xx status. */
  isUnreachable?: boolean;
  /** App Store only. */
  environment?: string;
  /** Google Play only. */
  linkedPurchaseToken?: string;
  /** Google Play only. The store sets it. */
  isAcknowledged?: boolean;
}

export interface StoreServer {
  /** The environment variables that point the real verifier at this server. */
  settings: Record<string, string>;
  issueToken: (subscription: TestSubscription) => Promise<string>;
  /** Returns a well-formed token that the store did not issue. */
  forgeToken: (subscription: TestSubscription) => Promise<string>;
  close: () => Promise<void>;
}
