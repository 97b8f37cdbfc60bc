import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/services/api/client';
import { PLAN_QUERY_KEY } from '@/services/plan/queries';

import { buyTier, recheckEntitlement, restorePurchase } from './purchases';
import { createTestBilling, createTierPlan } from '../../../test-support/billing';
import { createErrorResponse } from '../../../test-support/fakeApi';
import { createTestServices } from '../../../test-support/render';

const STORE_DOWN = createErrorResponse(503, 'store_unavailable');

function createContext(serverResponse, billingOverrides) {
  const submittedBodies = [];
  const handlePurchase = async (request) => {
    submittedBodies.push(await request.json());
    return serverResponse;
  };
  return {
    api: createApiClient(createTestServices({ 'POST /billing/purchases': handlePurchase })),
    billing: createTestBilling(billingOverrides),
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
    accountId: 'account-1',
    submittedBodies,
  };
}

test('a purchase sends the server its token and no tier', async () => {
  const context = createContext(createTierPlan('pro'));

  expect(await buyTier(context, 'pro')).toBe('confirmed');
  expect(context.submittedBodies).toEqual([{ store: 'apple', purchaseToken: 'new-token' }]);
});

test('a verified purchase is finished', async () => {
  const context = createContext(createTierPlan('pro'));

  await buyTier(context, 'pro');

  expect(context.billing.finishPurchase).toHaveBeenCalledWith('new-token');
});

test('a purchase that the server cannot verify stays unfinished', async () => {
  const context = createContext(STORE_DOWN);

  expect(await buyTier(context, 'pro')).toBe('unconfirmed');
  expect(context.billing.finishPurchase).not.toHaveBeenCalled();
});

test('buying a tier that the store already sold charges nothing', async () => {
  const context = createContext(createTierPlan('pro'), { getEntitlement: async () => 'token' });

  expect(await buyTier(context, 'pro')).toBe('confirmed');
  expect(context.billing.purchase).not.toHaveBeenCalled();
});

test('another account’s subscription stops a purchase before the charge', async () => {
  const refusal = createErrorResponse(409, 'purchase_owned_by_other_account');
  const context = createContext(refusal, { getEntitlement: async () => 'token' });

  await expect(buyTier(context, 'pro')).rejects.toMatchObject({ code: 'purchase_owned_by_other_account' });
  expect(context.billing.purchase).not.toHaveBeenCalled();
});

test.each(['cancelled', 'failed', 'pending'])(
  'a %s purchase without a token submits nothing',
  async (status) => {
    const context = createContext(createTierPlan('pro'), { purchase: async () => ({ status }) });

    expect(await buyTier(context, 'pro')).toBe(status);
    expect(context.submittedBodies).toEqual([]);
  },
);

test('a pending purchase’s token is given to the server', async () => {
  const context = createContext(createTierPlan('free'), {
    purchase: async () => ({ status: 'pending', purchaseToken: 'token' }),
  });

  expect(await buyTier(context, 'pro')).toBe('pending');
  expect(context.submittedBodies).toHaveLength(1);
});

test.each([
  [null, 'pro', 'nothingToRestore'],
  ['expired-token', 'free', 'nothingToRestore'],
  ['active-token', 'pro', 'confirmed'],
])('restoring %s to the %s plan gives %s', async (token, tier, expectedResult) => {
  const context = createContext(createTierPlan(tier), { restore: async () => token });

  expect(await restorePurchase(context)).toBe(expectedResult);
});

test.each([
  ['has no purchase', async () => null],
  ['is unreachable', () => Promise.reject(new Error('unreachable'))],
])('a recheck defers to the server when the store %s', async (_, getEntitlement) => {
  const context = createContext(STORE_DOWN, { getEntitlement });
  context.queryClient.setQueryData(PLAN_QUERY_KEY, createTierPlan('pro'));

  await recheckEntitlement(context);

  expect(context.queryClient.getQueryState(PLAN_QUERY_KEY)).toMatchObject({
    data: { tier: 'pro' },
    isInvalidated: true,
  });
});
