/** Billing through StoreKit and Google Play Billing. */
import { findPlanId, PLAN_IDS, type PlanId, PRODUCT_IDS, type Store } from '@runback/core/pro';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, Plan, PurchaseResult, StorePurchase } from '../src/services/interfaces/billing';

const DEVICE_STORE: Store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
const MICROS_PER_UNIT = 1_000_000;

/** expo-iap reports these outcomes as errors. */
const STATUS_BY_ERROR_CODE: Partial<Record<Iap.ErrorCode, 'cancelled' | 'pending'>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
};

interface Offer {
  plan: Plan;
  /** Google Play only. */
  offerToken?: string;
}

/** `initConnection` is idempotent, and reconnects after Google Play has dropped the connection. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
}

function toOffer(id: PlanId, product: Iap.Product | Iap.ProductSubscription): Offer | undefined {
  if (product.platform === 'ios')
    return { plan: { id, displayPrice: product.displayPrice, price: product.price ?? undefined } };

  // On Android the product's own price can be that of a trial. The base plan has exactly one pricing phase.
  const basePlan = product.subscriptionOffers?.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !basePlan.offerTokenAndroid) return undefined;
  return {
    plan: {
      id,
      displayPrice: phase.formattedPrice,
      price: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
    },
    offerToken: basePlan.offerTokenAndroid,
  };
}

async function fetchOffers(): Promise<Offer[]> {
  await connectToStore();
  const products = await Iap.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'subs' });
  return PLAN_IDS.flatMap((planId) => {
    const product = products?.find(({ id }) => id === PRODUCT_IDS[planId]);
    return (product && toOffer(planId, product)) ?? [];
  });
}

function toStorePurchase(purchase: Iap.Purchase): StorePurchase | undefined {
  const { purchaseState, purchaseToken, productId } = purchase;
  if (purchaseState !== 'purchased' || !purchaseToken || !findPlanId(productId)) return undefined;
  return {
    store: DEVICE_STORE,
    token: purchaseToken,
    finishTransaction: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

async function getPurchases(): Promise<StorePurchase[]> {
  await connectToStore();
  return (await Iap.getAvailablePurchases()).flatMap((purchase) => toStorePurchase(purchase) ?? []);
}

/** The outcome arrives as an event. `requestPurchase` itself only reports a failure to start. */
function requestPayment({ plan, offerToken }: Offer, userId: string): Promise<Iap.Purchase> {
  const sku = PRODUCT_IDS[plan.id];
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : undefined;
  const request = {
    apple: { sku, appAccountToken: userId },
    google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers },
  };
  const listeners: { remove: () => void }[] = [];

  return new Promise<Iap.Purchase>((resolve, reject) => {
    listeners.push(
      Iap.purchaseErrorListener(reject),
      Iap.purchaseUpdatedListener((purchase) => {
        // StoreKit answers a change of plan with a transaction of the current plan, so any Pro product counts.
        if (findPlanId(purchase.productId)) resolve(purchase);
      }),
    );
    Iap.requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function purchasePlan(planId: PlanId, userId: string): Promise<PurchaseResult> {
  const offer = (await fetchOffers()).find(({ plan }) => plan.id === planId);
  if (!offer) throw new Error(`The store has no product for plan ${planId}`);
  try {
    const purchase = toStorePurchase(await requestPayment(offer, userId));
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  } catch (error) {
    const status = STATUS_BY_ERROR_CODE[(error as Iap.PurchaseError).code];
    if (!status) throw error;
    return { status };
  }
}

export const storeBilling: Billing = {
  store: DEVICE_STORE,
  getPlans: async () => (await fetchOffers()).map(({ plan }) => plan),
  purchase: purchasePlan,
  async restore() {
    await connectToStore();
    await Iap.restorePurchases();
    return getPurchases();
  },
  isPro: async () => (await getPurchases()).length > 0,
  getPurchases,
  onPurchase(handler) {
    const listener = Iap.purchaseUpdatedListener((event) => {
      const purchase = toStorePurchase(event);
      if (purchase) handler(purchase);
    });
    return () => listener.remove();
  },
  async openSubscriptionManagement() {
    await connectToStore();
    await Iap.deepLinkToSubscriptions({ packageNameAndroid: Constants.expoConfig?.android?.package });
  },
};
