import { passPinPrompt } from './parent';

/** Goes from the child's side of the paywall to the prices. */
export async function unlockPaywall(page, t) {
  await page.getByRole('button', { name: t('billing.paywall.askParent') }).click();
  await passPinPrompt(page, t);
}

export function answerStoreDialog(page, actionLabel) {
  return page.getByTestId('dev-store-dialog').getByRole('button', { name: actionLabel }).click();
}

/** Runs one of the fake store's controls, such as "Expire the plan", from the parent side. */
export async function controlFakeStore(page, actionLabel) {
  await page.getByTestId('dev-store-tab').click();
  await answerStoreDialog(page, actionLabel);
}

/** Chooses `tierName` on the unlocked paywall and opens the store's dialog. */
export async function startPurchase(page, t, tierName) {
  await page.getByRole('radio', { name: tierName }).click();
  await page.getByRole('button', { name: t('billing.paywall.buy', { tier: tierName }) }).click();
}

/** Buys `tierName` on the unlocked paywall and continues to the interrupted action. */
export async function buyTier(page, t, tierName) {
  await startPurchase(page, t, tierName);
  await answerStoreDialog(page, 'Subscribe');
  await page.getByRole('button', { name: t('common.continue'), exact: true }).click();
}
