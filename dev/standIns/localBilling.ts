/** Billing against the dev server's local store. Its dialogs simulate every outcome of a purchase. */
import { createHttpClient } from '@runback/app/src/services/api/httpClient';
import type { Billing, Plan, StorePurchase } from '@runback/app/src/services/interfaces/billing';

const PLANS: Plan[] = [
  { id: 'yearly', displayPrice: '$29.99', price: 29.99 },
  { id: 'monthly', displayPrice: '$3.99', price: 3.99 },
];

/** Resolves with `null` when the user cancels. */
export type ChooseOption = <Option extends string>(
  title: string,
  options: Option[],
) => Promise<Option | null>;

interface LocalBillingOptions {
  apiUrl: string;
  /** The equivalent of the device's store account. */
  customerId: string;
  chooseOption: ChooseOption;
}

function toStorePurchase(token: string): StorePurchase {
  return { store: 'appStore', token, finishTransaction: () => Promise.resolve() };
}

export function createLocalBilling({ apiUrl, customerId, chooseOption }: LocalBillingOptions): Billing {
  const httpClient = createHttpClient({ apiUrl });
  const customerPath = `/dev/store/${customerId}`;

  async function getPurchases(): Promise<StorePurchase[]> {
    const { data } = await httpClient.get<{ token: string | null }>(customerPath);
    return data.token ? [toStorePurchase(data.token)] : [];
  }

  return {
    store: 'appStore',
    getPlans: () => Promise.resolve(PLANS),
    async purchase(planId, accountId) {
      const choice = await chooseOption(`Local store: ${planId} plan`, ['Pay', 'Leave pending', 'Fail']);
      if (choice === null) return { status: 'cancelled' };
      if (choice === 'Fail') throw new Error('Simulated payment failure');

      const state = choice === 'Pay' ? 'active' : 'pending';
      const { data } = await httpClient.post<{ token: string }>(customerPath, { planId, accountId, state });
      return state === 'active'
        ? { status: 'purchased', purchase: toStorePurchase(data.token) }
        : { status: state };
    },
    restore: getPurchases,
    isPro: async () => (await getPurchases()).length > 0,
    getPurchases,
    // The local store has no events. The app finds an approved purchase when it is next foregrounded.
    onPurchase: () => () => undefined,
    async openSubscriptionManagement() {
      const choice = await chooseOption('Local store: subscription', ['Cancel renewal', 'Lapse now']);
      if (choice)
        await httpClient.patch(customerPath, { state: choice === 'Lapse now' ? 'lapsed' : 'cancelled' });
    },
  };
}
