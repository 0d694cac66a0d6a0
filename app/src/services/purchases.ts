/** Passes purchases from the store to the server, which alone decides whether an account is Pro. */
import { submitPurchase } from '@runback/core/api/pro';
import type { PlanId } from '@runback/core/pro';
import { focusManager, onlineManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import type { Account } from './account';
import { hasErrorCode } from './api/apiError';
import type { Billing, StorePurchase } from './interfaces/billing';

/** `unconfirmed`: the store has a purchase that the server could not verify yet. `inactive`: none is active. */
export type PurchaseOutcome =
  'active' | 'inactive' | 'otherAccount' | 'unconfirmed' | 'pending' | 'cancelled';

/** The outcome that is reported when a store account has several purchases, highest priority first. */
const OUTCOME_PRIORITY: PurchaseOutcome[] = ['active', 'unconfirmed', 'otherAccount'];

async function verifyPurchase(account: Account, purchase: StorePurchase): Promise<PurchaseOutcome> {
  const { store, token } = purchase;
  try {
    const { isActive } = await account.callApi(submitPurchase, { body: { store, token } });
    // The purchase is recorded, and the store delivers an unfinished transaction again at the next launch.
    await purchase.finishTransaction().catch(noop);
    return isActive ? 'active' : 'inactive';
  } catch (error) {
    return hasErrorCode(error, 'purchase_in_use') ? 'otherAccount' : 'unconfirmed';
  }
}

async function verifyPurchases(account: Account, purchases: StorePurchase[]): Promise<PurchaseOutcome> {
  const outcomes = await Promise.all(purchases.map((purchase) => verifyPurchase(account, purchase)));
  return OUTCOME_PRIORITY.find((outcome) => outcomes.includes(outcome)) ?? 'inactive';
}

/** Rejects when the payment fails. */
export async function buyPlan(billing: Billing, account: Account, planId: PlanId): Promise<PurchaseOutcome> {
  // Google Play would charge for a second plan alongside the first.
  if (await billing.isPro()) {
    const existingOutcome = await verifyPurchases(account, await billing.getPurchases());
    if (existingOutcome !== 'inactive') return existingOutcome;
  }
  const result = await billing.purchase(planId, account.userId);
  return result.status === 'purchased' ? verifyPurchase(account, result.purchase) : result.status;
}

export async function restorePurchases(billing: Billing, account: Account): Promise<PurchaseOutcome> {
  return verifyPurchases(account, await billing.restore());
}

/**
 * Submits each of the store's purchases once per launch, which completes interrupted and pending ones. An
 * unconfirmed purchase is retried on reconnect and when the app is foregrounded. Returns the stop function.
 */
export function startPurchaseSync(billing: Billing, account: Account): () => void {
  const submittedTokens = new Set<string>();

  async function syncPurchase(purchase: StorePurchase): Promise<void> {
    if (submittedTokens.has(purchase.token)) return;
    submittedTokens.add(purchase.token);
    if ((await verifyPurchase(account, purchase)) === 'unconfirmed') submittedTokens.delete(purchase.token);
    else await account.cache.queryClient.invalidateQueries();
  }

  function syncPurchases(): void {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    // A device without a store account rejects. The Paywall reports that when the user opens it.
    billing
      .getPurchases()
      .then((purchases) => Promise.all(purchases.map(syncPurchase)))
      .catch(noop);
  }

  const unsubscribeFunctions = [
    billing.onPurchase((purchase) => void syncPurchase(purchase)),
    focusManager.subscribe(syncPurchases),
    onlineManager.subscribe(syncPurchases),
  ];
  syncPurchases();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
