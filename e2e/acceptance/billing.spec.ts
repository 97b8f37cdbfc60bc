import {
  answerStoreDialog,
  buyTier,
  controlFakeStore,
  startPurchase,
  unlockPaywall,
} from '../support/billing';
import { expect, test } from '../support/fixtures';
import { openParentArea, switchAppAndReturn } from '../support/parent';

async function openScanPaywall(page, t, openFamily) {
  const family = await openFamily('limit', 'Amy');
  await expect(page.getByText('No scans left')).toBeVisible();
  await page.getByRole('button', { name: t('home.snap') }).click();
  return family;
}

function getCaptureScreen(page, t) {
  return page.getByRole('radio', { name: t('common.subject.maths') });
}

test('acceptance 6: with 10 free scans used, Snap opens the paywall and not the camera', async ({
  page,
  t,
  openFamily,
}) => {
  await openScanPaywall(page, t, openFamily);

  await expect(page.getByRole('heading', { name: t('billing.paywall.title.scans') })).toBeVisible();
  await expect(getCaptureScreen(page, t)).toHaveCount(0);
  await expect(page.locator('video')).toHaveCount(0);
});

test('acceptance 7: a second child prompts an upgrade, and is added after buying Basic', async ({
  page,
  t,
  openFamily,
}) => {
  await openFamily('free');
  await page.getByRole('button', { name: t('children.picker.add') }).click();
  await expect(page.getByRole('heading', { name: t('billing.paywall.title.children') })).toBeVisible();

  await unlockPaywall(page, t);
  await buyTier(page, t, 'Basic');
  await page.getByLabel(t('children.form.name')).fill('Ben');
  await page.getByRole('radio', { name: 'S1' }).click();
  await page.getByRole('button', { name: t('common.save') }).click();

  await expect(page.getByTestId('profile-card')).toContainText(['Amy', 'Ben']);
});

test('a store sheet that backgrounds the app still leads to the interrupted action', async ({
  page,
  t,
  openFamily,
}) => {
  await openScanPaywall(page, t, openFamily);
  await unlockPaywall(page, t);
  await startPurchase(page, t, 'Pro');

  await switchAppAndReturn(page);
  await answerStoreDialog(page, 'Subscribe');
  await page.getByRole('button', { name: t('common.continue'), exact: true }).click();

  await expect(getCaptureScreen(page, t)).toBeVisible();
});

test('a bought tier survives a reload', async ({ page, t, openFamily }) => {
  await openFamily('free');
  await openParentArea(page, t, 'Plan');
  await page.getByRole('button', { name: t('billing.plan.upgrade') }).click();
  await buyTier(page, t, 'Pro');

  await page.reload();
  await openParentArea(page, t, 'Plan');

  await expect(page.getByRole('heading', { name: t('billing.planName.pro') })).toBeVisible();
});

test('an upgrade restores archived children, and expiry archives them again', async ({
  page,
  t,
  openFamily,
}) => {
  await openFamily('expired');
  await openParentArea(page, t, 'Plan');
  const childrenRow = page.getByRole('button', { name: t('parent.children.title') });
  await page.getByRole('button', { name: t('billing.plan.upgrade') }).click();

  await buyTier(page, t, 'Pro');
  await expect(childrenRow).toContainText('3 of 4');

  await controlFakeStore(page, 'Expire the plan');
  await expect(childrenRow).toContainText('2 are read-only');
});

test('closing the paywall hides its prices again', async ({ page, t, openFamily }) => {
  await openScanPaywall(page, t, openFamily);
  await unlockPaywall(page, t);
  await expect(page.getByText('HK$48', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('home.snap') }).click();

  await expect(page.getByRole('button', { name: t('billing.paywall.askParent') })).toBeVisible();
  await expect(page.getByText('HK$')).toHaveCount(0);
});
