import { createStoreBillingService } from './storeBillingService';

const PRO_PURCHASE = { productId: 'hk.leklek.pro.monthly', purchaseToken: 'pro-token' };

function createService(overrides = {}) {
  const nativeModule = {
    store: 'google',
    getPurchases: async () => [],
    purchase: jest.fn(async () => ({ status: 'cancelled' })),
    ...overrides,
  };
  return { nativeModule, billing: createStoreBillingService(nativeModule) };
}

test('products carry the store’s prices in tier order', async () => {
  const getProducts = async (ids) =>
    ids.map((productId, index) => ({ productId, price: `$${index}` })).reverse();

  expect(await createService({ getProducts }).billing.getProducts()).toEqual([
    { tier: 'basic', price: '$0' },
    { tier: 'pro', price: '$1' },
    { tier: 'ultra', price: '$2' },
  ]);
});

test('a store that lists no product is unavailable', async () => {
  const { billing } = createService({ getProducts: async () => [] });

  await expect(billing.getProducts()).rejects.toMatchObject({ code: 'store_unavailable' });
});

test('the entitlement is the purchase with the highest tier', async () => {
  const getPurchases = async () => [
    PRO_PURCHASE,
    { productId: 'hk.leklek.basic.monthly', purchaseToken: 'basic-token' },
    { productId: 'unknown', purchaseToken: 'unknown-token' },
  ];

  expect(await createService({ getPurchases }).billing.getEntitlement()).toBe('pro-token');
});

test.each([
  ['a first purchase', [], 'basic', { replacedPurchaseToken: null, isUpgrade: true }],
  ['an upgrade', [PRO_PURCHASE], 'ultra', { replacedPurchaseToken: 'pro-token', isUpgrade: true }],
  ['a downgrade', [PRO_PURCHASE], 'basic', { replacedPurchaseToken: 'pro-token', isUpgrade: false }],
])('%s names the account and the subscription that it replaces', async (_, purchases, tier, expected) => {
  const { billing, nativeModule } = createService({ getPurchases: async () => purchases });

  await billing.purchase(tier, 'account-1');

  expect(nativeModule.purchase).toHaveBeenCalledWith({
    productId: `hk.leklek.${tier}.monthly`,
    accountId: 'account-1',
    ...expected,
  });
});

test('restoring finds a purchase that arrives with the sync', async () => {
  const purchases = [];
  const { billing } = createService({
    getPurchases: async () => purchases,
    syncPurchases: async () => purchases.push(PRO_PURCHASE),
  });

  expect(await billing.restore()).toBe('pro-token');
});

test.each([
  ['getProducts', 'getProducts'],
  ['getEntitlement', 'getPurchases'],
  ['purchase', 'purchase'],
  ['restore', 'syncPurchases'],
  ['openManage', 'openManage'],
])('%s reports a native failure as store_unavailable', async (method, nativeMethod) => {
  const { billing } = createService({ [nativeMethod]: () => Promise.reject(new Error('disconnected')) });

  await expect(billing[method]('pro', 'account-1')).rejects.toMatchObject({ code: 'store_unavailable' });
});

test('purchase events reach a listener until it unsubscribes', () => {
  const nativeListeners = new Map();
  const addListener = (eventName, nativeListener) => {
    nativeListeners.set(eventName, nativeListener);
    return { remove: () => nativeListeners.delete(eventName) };
  };
  const listener = jest.fn();

  const unsubscribe = createService({ addListener }).billing.subscribeToPurchases(listener);
  nativeListeners.get('onPurchaseUpdate')(PRO_PURCHASE);
  unsubscribe();

  expect(listener).toHaveBeenCalledWith('pro-token');
  expect(nativeListeners.size).toBe(0);
});
