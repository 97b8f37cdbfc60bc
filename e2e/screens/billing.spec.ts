import { API_URL } from '../support/addresses';
import {
  answerStoreDialog,
  buyTier,
  controlFakeStore,
  startPurchase,
  unlockPaywall,
} from '../support/billing';
import { expect, test } from '../support/fixtures';
import { openParentArea } from '../support/parent';

test('paywall from the scan limit', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('limit', 'Amy');
  await page.getByRole('button', { name: t('home.snap') }).click();
  await expect(page.getByText(t('billing.paywall.title.scans'))).toBeVisible();
  await captureScreen('billing/paywall-child');

  await unlockPaywall(page, t);
  await expect(page.getByText('HK$48', { exact: true })).toBeVisible();
  await captureScreen('billing/paywall-parent');

  await page.getByRole('button', { name: t('billing.paywall.restore') }).click();
  await expect(page.getByText(t('billing.result.nothingToRestore', { store: 'App Store' }))).toBeVisible();
  await captureScreen('billing/paywall-nothing-to-restore');

  const actionByResult = { cancelled: 'Cancel', failed: 'Decline the payment', pending: 'Wait for approval' };
  for (const [result, actionLabel] of Object.entries(actionByResult)) {
    await startPurchase(page, t, 'Pro');
    await answerStoreDialog(page, actionLabel);
    await expect(page.getByText(t(`billing.result.${result}`))).toBeVisible();
    await captureScreen(`billing/paywall-${result}`);
  }

  await controlFakeStore(page, 'Approve the purchase');
  await expect(page.getByText(t('billing.paywall.successTitle', { tier: 'Pro' }))).toBeVisible();
  await captureScreen('billing/paywall-success');
});

test('paywall with connection faults', async ({ page, context, t, openFamily, captureScreen }) => {
  await openFamily('limit');
  await openParentArea(page, t, 'Plan');
  await captureScreen('billing/plan-free');

  await controlFakeStore(page, 'Stop responding');
  await page.getByRole('button', { name: t('billing.plan.upgrade') }).click();
  await expect(page.getByText(t('billing.paywall.loadingPrices'))).toBeVisible();
  await captureScreen('billing/paywall-loading');

  await controlFakeStore(page, 'Reconnect');
  await page.route('**/billing/purchases', (route) => route.abort());
  await startPurchase(page, t, 'Basic');
  await answerStoreDialog(page, 'Subscribe');
  await expect(page.getByText(t('billing.result.unconfirmed'))).toBeVisible();
  await captureScreen('billing/paywall-unconfirmed');

  await page.getByRole('button', { name: t('common.close') }).click();
  await controlFakeStore(page, 'Become unreachable');
  await page.getByRole('button', { name: t('billing.plan.upgrade') }).click();
  await expect(page.getByText(t('errors.store_unavailable'))).toBeVisible();
  await captureScreen('billing/paywall-unreachable');

  await context.setOffline(true);
  await expect(page.getByText(t('billing.paywall.offline'))).toBeVisible();
  await captureScreen('billing/paywall-offline');
});

test('paid plan', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('expired');
  await openParentArea(page, t, 'Plan');
  await page.getByRole('button', { name: t('billing.plan.upgrade') }).click();
  await buyTier(page, t, 'Ultra');
  await captureScreen('billing/plan-ultra');

  await page.getByRole('button', { name: t('billing.plan.change') }).click();
  await page.getByRole('radio', { name: 'Ultra' }).click();
  await expect(page.getByText(t('billing.paywall.currentPlan'))).toBeVisible();
  await captureScreen('billing/paywall-current');

  await startPurchase(page, t, 'Basic');
  await answerStoreDialog(page, 'Subscribe');
  await expect(page.getByText(t('billing.paywall.scheduledPlan'))).toBeVisible();
  await captureScreen('billing/paywall-downgrade');

  await page.getByRole('button', { name: t('common.close') }).click();
  await controlFakeStore(page, 'Start a grace period');
  await expect(page.getByText(t('billing.plan.paymentProblem', { store: 'App Store' }))).toBeVisible();
  await captureScreen('billing/plan-grace-period');
});

test('subscription of another account', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('free');
  await page.getByRole('button', { name: t('children.picker.add') }).click();
  await expect(page.getByText(t('billing.paywall.title.children'))).toBeVisible();
  await captureScreen('billing/paywall-children');

  const otherFamily = await (await page.request.post(`${API_URL}/dev/families/free?locale=en`)).json();
  const purchaseToken = `fake.${otherFamily.account.id}.pro.pro.active.${Date.now()}`;
  await page.route('**/billing/purchases', (route) =>
    route.continue({ postData: { store: 'apple', purchaseToken } }),
  );
  await unlockPaywall(page, t);
  await startPurchase(page, t, 'Basic');
  await answerStoreDialog(page, 'Subscribe');
  await expect(page.getByText(t('errors.purchase_owned_by_other_account'))).toBeVisible();
  await captureScreen('billing/paywall-other-account');
});

test('largest family, billed by the other store', async ({ page, t, openFamily, captureScreen }) => {
  const { api, account } = await openFamily('expired');
  const purchaseToken = `fake.${account.id}.ultra.ultra.active.${Date.now() + 86_400_000}`;
  await api.post('/billing/purchases', { data: { store: 'google', purchaseToken } });
  for (const name of ['Dan', 'Eva', 'Fay']) {
    await api.post('/children', { data: { name, grade: 'P1', avatarColor: 'yellow' } });
  }
  await page.reload();
  await expect(page.getByTestId('profile-card')).toHaveCount(6);
  await page.getByRole('button', { name: t('children.picker.add') }).click();
  await expect(page.getByText(t('billing.paywall.fullTitle'))).toBeVisible();
  await captureScreen('billing/paywall-family-full');

  await page.getByRole('button', { name: t('common.close') }).click();
  await openParentArea(page, t, 'Plan');
  await page.getByRole('button', { name: t('billing.plan.change') }).click();
  await expect(page.getByText(t('billing.paywall.otherStore', { store: 'Google Play' }))).toBeVisible();
  await captureScreen('billing/paywall-other-store');
});
