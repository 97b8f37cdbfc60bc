// Passes purchase tokens from the store to the server, which decides the tier.
import type { QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/services/api/ApiError';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Plan } from '@/services/api/types';
import type { BillingService } from '@/services/billing/types';
import { PLAN_QUERY_KEY } from '@/services/plan/queries';
import type { PaidTier } from '@/services/plan/tiers';

export interface PurchaseContext {
  api: ApiClient;
  billing: BillingService;
  queryClient: QueryClient;
  accountId: string;
}

/** `unconfirmed` means that the store took the purchase but the server has not verified it yet. */
export type PurchaseResult =
  'confirmed' | 'unconfirmed' | 'pending' | 'cancelled' | 'failed' | 'nothingToRestore';

export async function submitPurchase(
  { api, billing, queryClient }: PurchaseContext,
  purchaseToken: string,
): Promise<Plan> {
  const plan = await unwrapResponse(
    api.POST('/billing/purchases', { body: { store: billing.store, purchaseToken } }),
  );
  // A request that started before the purchase would overwrite the new plan.
  await queryClient.cancelQueries({ queryKey: PLAN_QUERY_KEY });
  queryClient.setQueryData(PLAN_QUERY_KEY, plan);
  await billing.finishPurchase(purchaseToken);
  return plan;
}

/** Submits the store account's current subscription. Resolves to null when it has none. */
async function submitEntitlement(context: PurchaseContext): Promise<Plan | null> {
  const purchaseToken = await context.billing.getEntitlement();
  return purchaseToken === null ? null : submitPurchase(context, purchaseToken);
}

/** Refreshes the plan through the store, or from the server alone if the store has nothing or fails. */
export async function recheckEntitlement(context: PurchaseContext): Promise<void> {
  const plan = await submitEntitlement(context).catch(() => null);
  if (plan === null) {
    await context.queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY }, { cancelRefetch: false });
  }
}

function isSubscribedTo(plan: Plan | null, tier: PaidTier): boolean {
  return plan?.tier === tier || plan?.subscription?.renewalTier === tier;
}

async function awaitConfirmation(submission: Promise<Plan | null>, tier: PaidTier): Promise<PurchaseResult> {
  try {
    return isSubscribedTo(await submission, tier) ? 'confirmed' : 'unconfirmed';
  } catch (error) {
    if (getErrorCode(error) === 'purchase_owned_by_other_account') {
      throw error;
    }
    return 'unconfirmed';
  }
}

export async function buyTier(context: PurchaseContext, tier: PaidTier): Promise<PurchaseResult> {
  // Before any charge, this finds an unconfirmed purchase and rejects another account's subscription.
  if (isSubscribedTo(await submitEntitlement(context), tier)) {
    return 'confirmed';
  }
  const outcome = await context.billing.purchase(tier, context.accountId);
  if (outcome.status === 'purchased') {
    return awaitConfirmation(submitPurchase(context, outcome.purchaseToken), tier);
  }
  if (outcome.status === 'pending' && outcome.purchaseToken) {
    // Lets the server see the payment while the app is closed. The app submits it again once it is paid.
    await submitPurchase(context, outcome.purchaseToken).catch(() => null);
  }
  return outcome.status;
}

/** Retries an `unconfirmed` purchase without opening the store's sheet. */
export function confirmPurchase(context: PurchaseContext, tier: PaidTier): Promise<PurchaseResult> {
  return awaitConfirmation(submitEntitlement(context), tier);
}

export async function restorePurchase(context: PurchaseContext): Promise<PurchaseResult> {
  const purchaseToken = await context.billing.restore();
  const plan = purchaseToken === null ? null : await submitPurchase(context, purchaseToken);
  return plan?.subscription ? 'confirmed' : 'nothingToRestore';
}

export async function manageSubscription(context: PurchaseContext): Promise<undefined> {
  await context.billing.openManage();
  await recheckEntitlement(context);
}
