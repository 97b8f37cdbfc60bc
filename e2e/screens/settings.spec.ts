import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { openParentArea, typePin } from '../support/parent';
import { getSheetButton, leaveHomeForParentArea, queueScan } from '../support/settings';
import { signIn } from '../support/signIn';

test('settings and export', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('free');
  await openParentArea(page, t, 'Settings');
  await captureScreen('settings/top');

  await page.getByText('Leklek 叻叻 ·').scrollIntoViewIfNeeded();
  await captureScreen('settings/bottom');

  const pendingRoute = new Promise((resolve) => void page.route('**/account/export', resolve));
  await page.getByRole('button', { name: t('settings.export.title') }).click();
  await getSheetButton(page, t('settings.export.confirm')).click();
  await captureScreen('settings/export-downloading');

  await (await pendingRoute).abort();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen('settings/export-error');
});

test('PIN change', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('free');
  await openParentArea(page, t, 'Settings');
  await page.getByRole('button', { name: t('settings.changePin') }).click();
  await captureScreen('settings/change-pin');

  await typePin(page, '1357');
  await typePin(page, '1357');
  await expect(page.getByTestId('pin-keypad')).toHaveCount(0);
  await captureScreen('settings/change-pin-done');
});

test('offline, with a queued scan', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('free');
  await openParentArea(page, t, 'Settings');
  await page.getByRole('button', { name: t('common.done') }).click();
  await page.getByRole('button', { name: 'Amy' }).click();
  await setAirplaneMode(page, true);
  await queueScan(page, t);
  await leaveHomeForParentArea(page, t, 'Settings');
  await page.getByRole('button', { name: t('settings.signOut.label') }).click();
  await captureScreen('settings/sign-out');

  await getSheetButton(page, t('common.cancel')).click();
  await page.getByRole('button', { name: t('settings.delete.title') }).click();
  await captureScreen('settings/delete-offline');
});

test('deletion', async ({ page, t, openFamily, captureScreen }) => {
  const { account } = await openFamily('free');
  await openParentArea(page, t, 'Settings');
  const deadlineResponse = page.waitForResponse('**/account/deletion');
  await page.getByRole('button', { name: t('settings.delete.title') }).click();
  await deadlineResponse;
  await captureScreen('settings/delete');

  await page.getByRole('button', { name: t('settings.delete.title') }).click();
  await captureScreen('settings/delete-confirm');

  await getSheetButton(page, t('settings.delete.confirm')).click();
  await expect(page.getByText(t('auth.deletionReceipt.title'))).toBeVisible();
  await captureScreen('settings/delete-requested');

  await page.getByRole('button', { name: t('common.done') }).click();
  await signIn(page, t, account.authUid);
  await expect(page.getByText(t('settings.pending.deadline', { date: '' }))).toBeVisible();
  await captureScreen('settings/deletion-pending');
});

for (const document of ['privacy', 'terms']) {
  test(document, async ({ page, t, captureScreen }) => {
    await page.goto('/');
    await page.getByRole('link', { name: t(`common.${document}`) }).click();
    await expect(page.getByText(t(`legal.${document}.summary`))).toBeVisible();
    await captureScreen(`settings/${document}`);
  });
}
