/** Runs expo-iap's own JavaScript, and replaces only its native module. */
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { storeBilling } from './storeBilling';

const IS_IOS = Platform.OS === 'ios';
const USER_ID = '0b6f1c1e-6d0a-4a55-9a53-1f6f0d1f2a3b';
const SKU = 'runback_pro_monthly';

const events = new EventEmitter();
const nativeModule = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(async () => [IS_IOS ? IOS_PRODUCT : ANDROID_PRODUCT]),
  getAvailableItems: jest.fn(async () => []),
  requestPurchase: jest.fn(),
  syncIOS: jest.fn(async () => true),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
};
const nativeFinish = IS_IOS ? nativeModule.finishTransaction : nativeModule.acknowledgePurchaseAndroid;

// expo-iap resolves its native module at the first call.
jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule').mockReturnValue(nativeModule);

function createAndroidOffer(offerTokenAndroid, phases) {
  const pricingPhaseList = phases.map(([formattedPrice, priceAmountMicros]) => ({
    formattedPrice,
    priceAmountMicros,
  }));
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

const IOS_PRODUCT = { id: SKU, platform: 'ios', type: 'subs', displayPrice: '4,49 €', price: 4.49 };
const ANDROID_PRODUCT = {
  id: SKU,
  platform: 'android',
  type: 'subs',
  displayPrice: 'Free',
  subscriptionOffers: [
    createAndroidOffer('trial', [
      ['Free', '0'],
      ['4,49 €', '4490000'],
    ]),
    createAndroidOffer('base', [['4,49 €', '4490000']]),
  ],
};

function createNativePurchase(overrides = {}) {
  const id = randomUUID();
  return {
    id,
    transactionId: id,
    productId: SKU,
    purchaseToken: 'signed-token',
    purchaseState: 'purchased',
    store: IS_IOS ? 'apple' : 'google',
    transactionDate: 1,
    quantity: 1,
    isAutoRenewing: true,
    ...overrides,
  };
}

function purchaseWithEvent(eventName, payload) {
  nativeModule.requestPurchase.mockImplementationOnce(async () => void events.emit(eventName, payload));
  return storeBilling.purchase('monthly', USER_ID);
}

beforeEach(() => jest.clearAllMocks());

test("getPlans returns the store's recurring price, and omits a product that it does not sell", async () => {
  expect(await storeBilling.getPlans()).toEqual([{ id: 'monthly', displayPrice: '4,49 €', price: 4.49 }]);
});

test('getPlans rejects when the store is unavailable', async () => {
  nativeModule.initConnection.mockResolvedValueOnce(false);
  await expect(storeBilling.getPlans()).rejects.toThrow('initConnection');
});

test('purchase attaches the user ID to the request', async () => {
  await purchaseWithEvent('purchase-updated', createNativePurchase());
  expect(nativeModule.requestPurchase.mock.lastCall[0]).toMatchObject(
    IS_IOS
      ? { type: 'subs', request: { apple: { sku: SKU, appAccountToken: USER_ID } } }
      : {
          type: 'subs',
          obfuscatedAccountId: USER_ID,
          subscriptionOffers: [{ sku: SKU, offerToken: 'base' }],
        },
  );
});

test('a transaction stays unfinished until finishTransaction is called', async () => {
  const { purchase } = await purchaseWithEvent('purchase-updated', createNativePurchase());
  expect(nativeFinish).not.toHaveBeenCalled();
  await purchase.finishTransaction();
  expect(nativeFinish).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', 'purchase-error', { code: 'user-cancelled' }],
  ['pending', 'purchase-error', { code: 'deferred-payment' }],
  ['pending', 'purchase-updated', createNativePurchase({ purchaseState: 'pending' })],
])('purchase resolves as %s after the matching %s event', async (status, eventName, payload) => {
  expect(await purchaseWithEvent(eventName, payload)).toEqual({ status });
});

test('purchase resolves as cancelled when the native call rejects with that code', async () => {
  nativeModule.requestPurchase.mockRejectedValueOnce({ code: 'user-cancelled', message: 'Cancelled' });
  expect(await storeBilling.purchase('monthly', USER_ID)).toEqual({ status: 'cancelled' });
});

test('a failed payment rejects and leaves no listener', async () => {
  await expect(purchaseWithEvent('purchase-error', { code: 'network-error' })).rejects.toEqual({
    code: 'network-error',
  });
  expect(events.eventNames()).toEqual([]);
});

test('restore returns only paid Pro purchases', async () => {
  nativeModule.getAvailableItems.mockResolvedValue([
    createNativePurchase({ purchaseState: 'pending' }),
    createNativePurchase({ productId: 'coins' }),
    createNativePurchase({ purchaseToken: 'paid' }),
  ]);
  expect(await storeBilling.restore()).toMatchObject([
    { store: IS_IOS ? 'appStore' : 'googlePlay', token: 'paid' },
  ]);
});

test('onPurchase reports a pending purchase only once it is paid', () => {
  const handler = jest.fn();
  const unsubscribe = storeBilling.onPurchase(handler);
  events.emit('purchase-updated', createNativePurchase({ purchaseState: 'pending' }));
  events.emit('purchase-updated', createNativePurchase({ purchaseToken: 'paid' }));
  unsubscribe();
  expect(handler.mock.calls).toMatchObject([[{ token: 'paid' }]]);
});
