import { fireEvent, screen } from '@testing-library/react-native';

import { lockParentSide, unlockParentSide } from '@/services/parentPin/parentLock';

import { PaywallScreen } from './PaywallScreen';
import { createTestBilling, createTierPlan, TIERS } from '../../../../test-support/billing';
import { createErrorResponse } from '../../../../test-support/fakeApi';
import { renderScreen } from '../../../../test-support/render';

async function renderPaywall(reason, routes = {}) {
  const billing = createTestBilling();
  renderScreen(PaywallScreen, {
    params: { reason },
    services: { billing },
    routes: { 'GET /children': [{}], 'GET /plan': createTierPlan('free'), 'GET /tiers': TIERS, ...routes },
  });
  await screen.findByText('Ultra');
  return billing;
}

describe('before the PIN', () => {
  beforeEach(lockParentSide);

  test.each([
    ['scans', 'Your 10 scans come back on 1 Feb 2099.'],
    ['tutorTurns', 'Your 20 tutor turns come back on 1 Feb 2099.'],
    ['worksheets', 'You can make another worksheet on 1 Feb 2099.'],
    ['lessons', 'Lessons come with a paid plan'],
    ['children', 'Your plan covers 1 child.'],
  ])('the paywall explains the %s limit', async (reason, expectedText) => {
    await renderPaywall(reason);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('there is no price and nothing to buy or restore', async () => {
    const billing = await renderPaywall('scans');

    expect(billing.getProducts).not.toHaveBeenCalled();
    expect(screen.queryByText(/HK\$|Continue with|Restore/)).toBeNull();
  });

  test('closing the paywall rechecks the entitlement', async () => {
    const billing = await renderPaywall('scans');

    screen.unmount();

    expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
  });
});

describe('after the PIN', () => {
  beforeEach(() => unlockParentSide('2468'));

  test.each([
    ['free', 1, 'Basic'],
    ['free', 3, 'Pro'],
    ['free', 5, 'Ultra'],
    ['basic', 2, 'Pro'],
  ])('a %s family with %i children is offered %s', async (tier, childCount, expectedTier) => {
    await renderPaywall('children', {
      'GET /plan': createTierPlan(tier),
      'GET /children': Array(childCount).fill({}),
    });

    expect(await screen.findByText(`Continue with ${expectedTier}`)).toBeOnTheScreen();
  });

  test('a plan that renews in the other store cannot be bought again', async () => {
    const subscription = { store: 'google', status: 'active', renewalTier: 'basic' };
    await renderPaywall('upgrade', { 'GET /plan': createTierPlan('basic', { subscription }) });

    await screen.findByText('HK$98');

    expect(screen.getByText(/billed to your Google Play account/)).toBeOnTheScreen();
    expect(screen.queryByText(/Continue with/)).toBeNull();
  });

  test('an unconfirmed purchase is confirmed on retry, without a second charge', async () => {
    const submitPurchase = jest
      .fn(() => createTierPlan('basic'))
      .mockReturnValueOnce(createErrorResponse(503, 'store_unavailable'));
    const billing = await renderPaywall('scans', { 'POST /billing/purchases': submitPurchase });
    fireEvent.press(await screen.findByText('Continue with Basic'));
    const retryButton = await screen.findByText('Try again');
    billing.getEntitlement.mockResolvedValue('new-token');

    fireEvent.press(retryButton);

    expect(await screen.findByText('Welcome to Basic!')).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });
});
