/** A store that sells both plans, has no purchases, and whose payment sheet the user cancels. */
export function createBillingStub(overrides = {}) {
  return {
    store: 'appStore',
    getPlans: async () => [
      { id: 'yearly', displayPrice: '¥3,600', price: 3600 },
      { id: 'monthly', displayPrice: '¥600', price: 600 },
    ],
    purchase: jest.fn(async () => ({ status: 'cancelled' })),
    restore: async () => [],
    isPro: async () => false,
    getPurchases: async () => [],
    onPurchase: jest.fn(() => jest.fn()),
    openSubscriptionManagement: jest.fn(async () => undefined),
    ...overrides,
  };
}
