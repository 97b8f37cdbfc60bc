import type { BillingService } from './types';
import type { NativePurchase, StoreBillingModule } from '../../../modules/store-billing/types';
import { ApiError } from '../api/ApiError';
import { isHigherTier, type PaidTier } from '../plan/tiers';

const PAID_TIERS: PaidTier[] = ['basic', 'pro', 'ultra'];

type TierPurchase = NativePurchase & { tier: PaidTier };

function getProductId(tier: PaidTier): string {
  return `hk.leklek.${tier}.monthly`;
}

/** Returns the `items` whose product is a tier, in ascending order of tier. */
function attachTiers<Item extends { productId: string }>(items: Item[]): (Item & { tier: PaidTier })[] {
  return PAID_TIERS.flatMap((tier) =>
    items.filter(({ productId }) => productId === getProductId(tier)).map((item) => ({ ...item, tier })),
  );
}

function throwStoreUnavailable(): never {
  throw new ApiError('store_unavailable');
}

export function createStoreBillingService(nativeModule: StoreBillingModule): BillingService {
  async function findCurrentPurchase(): Promise<TierPurchase | undefined> {
    return attachTiers(await nativeModule.getPurchases().catch(throwStoreUnavailable)).at(-1);
  }

  async function getEntitlement(): Promise<string | null> {
    return (await findCurrentPurchase())?.purchaseToken ?? null;
  }

  return {
    store: nativeModule.store,
    getEntitlement,
    getProducts: async () => {
      const products = await nativeModule
        .getProducts(PAID_TIERS.map(getProductId))
        .catch(throwStoreUnavailable);
      // Both stores omit a product that they cannot sell instead of failing.
      if (products.length === 0) {
        throwStoreUnavailable();
      }
      return attachTiers(products).map(({ tier, price }) => ({ tier, price }));
    },
    purchase: async (tier, accountId) => {
      const currentPurchase = await findCurrentPurchase();
      return nativeModule
        .purchase({
          productId: getProductId(tier),
          accountId,
          replacedPurchaseToken: currentPurchase?.purchaseToken ?? null,
          isUpgrade: isHigherTier(tier, currentPurchase?.tier ?? 'free'),
        })
        .catch(throwStoreUnavailable);
    },
    restore: async () => {
      await nativeModule.syncPurchases().catch(throwStoreUnavailable);
      return getEntitlement();
    },
    openManage: () => nativeModule.openManage().catch(throwStoreUnavailable),
    finishPurchase: (purchaseToken) => nativeModule.finishPurchase(purchaseToken),
    subscribeToPurchases: (listener) => {
      const subscription = nativeModule.addListener('onPurchaseUpdate', ({ purchaseToken }) =>
        listener(purchaseToken),
      );
      return () => subscription.remove();
    },
  };
}
