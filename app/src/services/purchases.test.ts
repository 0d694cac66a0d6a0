import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createBillingStub } from '../../../test/components/billingStub';
import { ApiError } from './api/apiError';
import { buyPlan, startPurchaseSync } from './purchases';

const NETWORK_ERROR = new ApiError(0, 'network_error', 'Network Error');

function createFixtures() {
  const purchase = { store: 'appStore', token: 'token', finishTransaction: jest.fn(async () => undefined) };
  const billing = createBillingStub({ purchase: jest.fn(async () => ({ status: 'purchased', purchase })) });
  const account = {
    userId: 'user',
    callApi: jest.fn(async () => ({ isActive: true })),
    cache: { queryClient: { invalidateQueries: jest.fn() } },
  };
  return { purchase, billing, account };
}

test('a purchase that the server has recorded is finished', async () => {
  const { purchase, billing, account } = createFixtures();
  expect(await buyPlan(billing, account, 'yearly')).toBe('active');
  expect(purchase.finishTransaction).toHaveBeenCalled();
});

test('a purchase that the server has not recorded stays unfinished', async () => {
  const { purchase, billing, account } = createFixtures();
  account.callApi.mockRejectedValue(NETWORK_ERROR);
  expect(await buyPlan(billing, account, 'yearly')).toBe('unconfirmed');
  expect(purchase.finishTransaction).not.toHaveBeenCalled();
});

test("the payment sheet does not open when the store account has another user's subscription", async () => {
  const { purchase, billing, account } = createFixtures();
  Object.assign(billing, { isPro: async () => true, getPurchases: async () => [purchase] });
  account.callApi.mockRejectedValue(new ApiError(409, 'purchase_in_use', ''));
  expect(await buyPlan(billing, account, 'yearly')).toBe('otherAccount');
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('the sync submits a purchase that the store reports later', async () => {
  const { purchase, billing, account } = createFixtures();
  const stopSync = startPurchaseSync(billing, account);
  billing.onPurchase.mock.lastCall[0](purchase);
  await waitFor(() => expect(account.cache.queryClient.invalidateQueries).toHaveBeenCalled());
  stopSync();
});

test('the sync retries an unconfirmed purchase on reconnect', async () => {
  const { purchase, billing, account } = createFixtures();
  billing.getPurchases = async () => [purchase];
  account.callApi.mockRejectedValueOnce(NETWORK_ERROR);
  const stopSync = startPurchaseSync(billing, account);
  await waitFor(() => expect(account.callApi).toHaveBeenCalledTimes(1));

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  await waitFor(() => expect(purchase.finishTransaction).toHaveBeenCalled());
  stopSync();
});
