import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';

import { createPlatformStore } from './platform-store';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-iap', () => ({
  ErrorCode: {
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    Pending: 'pending',
    AlreadyOwned: 'already-owned',
  },
  initConnection: vi.fn(async () => true),
  getAvailablePurchases: vi.fn(async () => []),
  fetchProducts: vi.fn(),
  requestPurchase: vi.fn(),
  finishTransaction: vi.fn(),
}));

const MONTHLY_PHASE = { formattedPrice: '4,99 €', billingPeriod: 'P1M' };
const ANDROID_PRODUCT = {
  id: 'tornado_radar_pro',
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: {
        pricingPhaseList: [{ formattedPrice: 'Free', billingPeriod: 'P1W' }, MONTHLY_PHASE],
      },
    },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [MONTHLY_PHASE] } },
  ],
};

function createPurchase(tier: string, purchaseState = 'purchased') {
  return { productId: `tornado_radar_${tier}`, purchaseState, purchaseToken: `${tier}-token` };
}

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = 'android';
  Iap.fetchProducts.mockResolvedValue([ANDROID_PRODUCT]);
});

test("shows Google Play's recurring price", async () => {
  expect(await createPlatformStore().listOffers()).toMatchObject([
    { tier: 'pro', price: '4,99 €', period: 'month' },
  ]);
});

test("shows the App Store's price and period", async () => {
  Iap.fetchProducts.mockResolvedValue([
    {
      id: 'tornado_radar_plus',
      type: 'subs',
      platform: 'ios',
      displayPrice: '¥600',
      subscriptionPeriodNumberIOS: '3',
      subscriptionPeriodUnitIOS: 'month',
    },
  ]);
  expect(await createPlatformStore().listOffers()).toEqual([
    { tier: 'plus', price: '¥600', period: '3 months' },
  ]);
});

test('returns an App Store purchase unfinished', async () => {
  Platform.OS = 'ios';
  Iap.requestPurchase.mockResolvedValue(createPurchase('pro'));
  expect(await createPlatformStore().requestPurchase('pro')).toMatchObject({
    store: 'apple',
    receipt: 'pro-token',
  });
  expect(Iap.finishTransaction).not.toHaveBeenCalled();
});

test.each([
  ['plus', 'with-time-proration'],
  ['ultra', 'deferred'],
])('on Google Play, Pro replaces %s in mode %s', async (tier, replacementMode) => {
  Iap.getAvailablePurchases.mockResolvedValue([createPurchase(tier)]);
  await createPlatformStore().requestPurchase('pro');
  expect(Iap.requestPurchase.mock.calls[0][0].request.google).toEqual({
    skus: ['tornado_radar_pro'],
    subscriptionOffers: [{ sku: 'tornado_radar_pro', offerToken: 'base' }],
    purchaseToken: `${tier}-token`,
    subscriptionProductReplacementParams: {
      oldProductId: `tornado_radar_${tier}`,
      replacementMode,
    },
  });
});

test('an unpaid Google Play purchase is pending', async () => {
  Iap.requestPurchase.mockResolvedValue([createPurchase('pro', 'pending')]);
  expect(await createPlatformStore().requestPurchase('pro')).toBe('pending');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
])('error %s is %s', async (code, expectedResult) => {
  Iap.requestPurchase.mockRejectedValue({ code });
  expect(await createPlatformStore().requestPurchase('pro')).toBe(expectedResult);
});

test('buying a tier that is already owned returns the existing purchase', async () => {
  Iap.getAvailablePurchases.mockResolvedValue([createPurchase('pro')]);
  Iap.requestPurchase.mockRejectedValue({ code: 'already-owned' });
  expect(await createPlatformStore().requestPurchase('pro')).toMatchObject({
    store: 'google',
    receipt: 'pro-token',
  });
});

test('a failed connection is retried', async () => {
  const store = createPlatformStore();
  Iap.initConnection.mockRejectedValueOnce(new Error('Billing unavailable'));
  await expect(store.listOffers()).rejects.toThrow('Billing unavailable');
  expect(await store.listOffers()).toHaveLength(1);
});
