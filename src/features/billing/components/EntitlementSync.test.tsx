import { act, waitFor } from '@testing-library/react-native';

import { EntitlementSync } from './EntitlementSync';
import { createTestBilling, createTierPlan, TIERS } from '../../../../test-support/billing';
import { renderScreen } from '../../../../test-support/render';

const ROUTES = {
  'GET /plan': createTierPlan('free'),
  'GET /tiers': TIERS,
  'POST /billing/purchases': createTierPlan('pro'),
};

test('the entitlement is rechecked at app start', async () => {
  const billing = createTestBilling({ getEntitlement: async () => 'token' });

  const { queryClient } = renderScreen(EntitlementSync, { routes: ROUTES, services: { billing } });

  await waitFor(() => expect(queryClient.getQueryData(['plan'])?.tier).toBe('pro'));
});

test('an unfinished purchase that the store reports is verified and finished', async () => {
  const billing = createTestBilling();
  renderScreen(EntitlementSync, { routes: ROUTES, services: { billing } });
  const [listener] = billing.subscribeToPurchases.mock.calls[0];

  act(() => listener('unfinished-token'));

  await waitFor(() => expect(billing.finishPurchase).toHaveBeenCalledWith('unfinished-token'));
});
