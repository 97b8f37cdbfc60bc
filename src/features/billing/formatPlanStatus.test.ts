import '@/services/i18n/i18n';

import i18next from 'i18next';

import { formatPlanStatus } from './formatPlanStatus';
import { createTierPlan } from '../../../test-support/billing';

test.each([
  ['No payment, no time limit', createTierPlan('free')],
  [
    'Your paid plan ended on 1\u00A0Jan 2020',
    createTierPlan('free', { tierExpiresAt: '2019-12-31T16:00:00Z' }),
  ],
  ['Renews on 7\u00A0Feb 2099', createTierPlan('pro')],
  ['Ends on 7\u00A0Feb 2099', createTierPlan('pro', { subscription: { renewalTier: null } })],
  ['Changes to Basic on 7\u00A0Feb 2099', createTierPlan('pro', { subscription: { renewalTier: 'basic' } })],
])('words a plan as %j', (expectedText, plan) => {
  expect(formatPlanStatus(i18next.t, plan)).toBe(expectedText);
});
