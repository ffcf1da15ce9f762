import { MemoryFileStorage } from '../../../dev/standIns/MemoryFileStorage';
import { StoreBilling } from '../../../src/services/billing/StoreBilling';

const FREE_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free', priceAmountMicros: '0' };
const PAID_PHASE = { billingPeriod: 'P1Y', formattedPrice: '24,99 €', priceAmountMicros: '24990000' };
const YEARLY_PRODUCT = { id: 'pro.yearly', type: 'subs', currency: 'EUR' };
const SUSPENDED_PLAN = { productId: 'pro.monthly', purchaseToken: 'paused', isSuspendedAndroid: true };
const PRODUCTS_BY_STORE = {
  apple: {
    ...YEARLY_PRODUCT,
    platform: 'ios',
    displayPrice: '24,99 €',
    price: 24.99,
    subscriptionGroupIdIOS: 'pro',
    subscriptionOffers: [
      { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
    ],
  },
  google: {
    ...YEARLY_PRODUCT,
    platform: 'android',
    displayPrice: 'Free',
    price: 0,
    subscriptionOffers: [
      { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] } },
      { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, PAID_PHASE] } },
    ],
  },
};

function createBilling(store, iapOverrides = {}) {
  const iap = {
    initConnection: async () => true,
    fetchProducts: async () => [PRODUCTS_BY_STORE[store]],
    isEligibleForIntroOfferIOS: async () => true,
    getAvailablePurchases: async () => [],
    purchaseUpdatedListener: () => ({ remove() {} }),
    purchaseErrorListener: () => ({ remove() {} }),
    ...iapOverrides,
  };
  return new StoreBilling({ iap, store, fileStorage: new MemoryFileStorage() });
}

function createPlayListing(purchases) {
  return async (options) =>
    purchases.filter(({ isSuspendedAndroid }) => options?.includeSuspendedAndroid || !isSuspendedAndroid);
}

async function capturePlayRequest(ownedPurchases) {
  const requestPurchase = jest.fn().mockRejectedValue({ code: 'user-cancelled' });
  await createBilling('google', {
    requestPurchase,
    getAvailablePurchases: createPlayListing(ownedPurchases),
  }).purchaseProduct('pro.yearly');
  return requestPurchase.mock.calls[0][0].request.google;
}

it.each(['apple', 'google'])('offers the billed price with its trial on %s', async (store) => {
  expect(await createBilling(store).loadOffers(['pro.yearly'])).toEqual([
    { productId: 'pro.yearly', displayPrice: '24,99 €', price: 24.99, currency: 'EUR', trialDayCount: 7 },
  ]);
});

it('offers no trial to an App Store user who has had one', async () => {
  const [offer] = await createBilling('apple', { isEligibleForIntroOfferIOS: async () => false }).loadOffers([
    'pro.yearly',
  ]);
  expect(offer.trialDayCount).toBeUndefined();
});

it('buys the Play offer that has the trial', async () => {
  expect((await capturePlayRequest([])).subscriptionOffers).toEqual([
    { sku: 'pro.yearly', offerToken: 'trial' },
  ]);
});

it('replaces the current Play plan instead of adding a second one', async () => {
  expect(await capturePlayRequest([{ productId: 'pro.monthly', purchaseToken: 'current' }])).toMatchObject({
    purchaseToken: 'current',
    subscriptionProductReplacementParams: { oldProductId: 'pro.monthly' },
  });
});

it('replaces a suspended Play plan, which would bill again when it resumes', async () => {
  expect(await capturePlayRequest([SUSPENDED_PLAN])).toMatchObject({ purchaseToken: 'paused' });
});

it('opens the management page of a suspended Play plan', async () => {
  const deepLinkToSubscriptions = jest.fn();
  const getAvailablePurchases = createPlayListing([SUSPENDED_PLAN]);
  await createBilling('google', {
    deepLinkToSubscriptions,
    getAvailablePurchases,
  }).openSubscriptionManagement();
  expect(deepLinkToSubscriptions).toHaveBeenCalledWith({ skuAndroid: 'pro.monthly' });
});

it('connects again after a failed connection', async () => {
  const initConnection = jest.fn().mockRejectedValueOnce({ code: 'init-connection' }).mockResolvedValue(true);
  const billing = createBilling('google', { initConnection });
  await billing.refreshEntitlement();
  expect(await billing.refreshEntitlement()).toEqual({ kind: 'noPurchases' });
});

it('connects again after Play Billing disconnects', async () => {
  const getAvailablePurchases = jest.fn();
  const initConnection = async () => Boolean(getAvailablePurchases.mockResolvedValue([]));
  const billing = createBilling('google', { initConnection, getAvailablePurchases });
  await billing.refreshEntitlement();
  getAvailablePurchases.mockRejectedValue({ code: 'service-error' });
  expect(await billing.refreshEntitlement()).toEqual({ kind: 'noPurchases' });
});

it.each(['query-product', 'not-prepared'])('reports %s before the payment sheet as offline', async (code) => {
  const billing = createBilling('google', { fetchProducts: jest.fn().mockRejectedValue({ code }) });
  expect(await billing.purchaseProduct('pro.yearly')).toEqual({ kind: 'offline' });
});

it('reports a restore that fails without an error code as offline', async () => {
  const restorePurchases = jest.fn().mockRejectedValue(new Error('syncIOS failed'));
  expect(await createBilling('apple', { restorePurchases }).restorePurchases()).toEqual({ kind: 'offline' });
});

it('ignores the failure of another call while the App Store sheet is open', async () => {
  const billing = createBilling('apple', {
    purchaseErrorListener: (listener) => {
      listener({ code: 'query-product' });
      return { remove() {} };
    },
    requestPurchase: jest.fn().mockRejectedValue({ code: 'deferred-payment' }),
  });
  expect(await billing.purchaseProduct('pro.yearly')).toEqual({ kind: 'pending' });
});

it('reports a restore as refused while Screen Time forbids purchases', async () => {
  const billing = createBilling('apple', { initConnection: async () => false });
  expect(await billing.restorePurchases()).toEqual({ kind: 'refused' });
});

it('reports a dismissed sign-in during restore as cancelled', async () => {
  const restorePurchases = jest.fn().mockRejectedValue({ code: 'user-cancelled' });
  expect(await createBilling('apple', { restorePurchases }).restorePurchases()).toEqual({
    kind: 'cancelled',
  });
});
