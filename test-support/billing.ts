export const TIERS = [
  { tier: 'free', scans: 10, tutorTurns: 20, worksheets: 1, children: 1, hasLessons: false },
  { tier: 'basic', scans: 100, tutorTurns: 300, worksheets: 10, children: 2, hasLessons: true },
  { tier: 'pro', scans: 300, tutorTurns: 1000, worksheets: 40, children: 4, hasLessons: true },
  { tier: 'ultra', scans: null, tutorTurns: null, worksheets: null, children: 6, hasLessons: true },
];

/** Returns the server's plan for an unused month on `tier`. */
export function createTierPlan(tier, overrides = {}) {
  const limits = TIERS.find((candidate) => candidate.tier === tier);
  const createUsage = (limit) => ({ used: 0, limit, remaining: limit });
  return {
    tier,
    tierExpiresAt: tier === 'free' ? null : '2099-02-07T04:00:00Z',
    subscription: tier === 'free' ? null : { store: 'apple', status: 'active', renewalTier: tier },
    scans: createUsage(limits.scans),
    tutorTurns: createUsage(limits.tutorTurns),
    worksheets: createUsage(limits.worksheets),
    childLimit: limits.children,
    hasLessons: limits.hasLessons,
    resetsAt: '2099-02-01T00:00:00+08:00',
    ...overrides,
  };
}

/** Returns a BillingService with no subscription, whose purchases succeed. */
export function createTestBilling(overrides = {}) {
  return {
    store: 'apple',
    getProducts: jest.fn(async () => [
      { tier: 'basic', price: 'HK$48' },
      { tier: 'pro', price: 'HK$98' },
      { tier: 'ultra', price: 'HK$198' },
    ]),
    getEntitlement: jest.fn(async () => null),
    purchase: jest.fn(async () => ({ status: 'purchased', purchaseToken: 'new-token' })),
    restore: jest.fn(async () => null),
    openManage: jest.fn(async () => undefined),
    finishPurchase: jest.fn(async () => undefined),
    subscribeToPurchases: jest.fn(() => () => undefined),
    ...overrides,
  };
}
