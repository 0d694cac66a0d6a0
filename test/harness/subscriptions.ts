import { submitPurchase } from '@runback/core/api/pro';
import type { Listener } from '@runback/dev/server/apiClient';
import type { World } from './world';

/** Buys the monthly plan in the local store, with `user.id` as the customer ID. Returns the purchase token. */
export async function subscribeUser(world: World, user: Listener): Promise<string> {
  const { token } = world.store.createSubscription(user.id, {
    planId: 'monthly',
    accountId: user.id,
    state: 'active',
  });
  await user.call(submitPurchase, { body: { store: 'appStore', token } });
  return token;
}
