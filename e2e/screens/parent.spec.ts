import { expect, test } from '../support/fixtures';
import { openParentArea, PARENT_PIN, typePin } from '../support/parent';

test('first PIN', async ({ page, context, t, openFamily, captureScreen }) => {
  await openFamily('free');
  await page.getByRole('button', { name: t('children.picker.parentArea') }).click();
  await typePin(page, '24');
  await captureScreen('parent/pin-set');

  await typePin(page, '68');
  await captureScreen('parent/pin-confirm');

  await typePin(page, '0000');
  await expect(page.getByText(t('parent.pin.mismatch'))).toBeVisible();
  await captureScreen('parent/pin-mismatch');

  await context.setOffline(true);
  await expect(page.getByText(t('parent.pin.offlineTitle'))).toBeVisible();
  await captureScreen('parent/pin-set-offline');
});

test('wrong and forgotten PIN', async ({ page, context, t, openFamily, captureScreen }) => {
  const { api } = await openFamily('expired');
  await page.getByRole('button', { name: t('children.picker.parentArea') }).click();
  await typePin(page, '0000');
  await expect(page.getByText(t('parent.pin.incorrect', { count: 4 }))).toBeVisible();
  await captureScreen('parent/pin-wrong');

  await context.setOffline(true);
  await typePin(page, PARENT_PIN);
  await expect(page.getByText(t('parent.pin.needsConnection'))).toBeVisible();
  await captureScreen('parent/pin-offline');

  await context.setOffline(false);
  await Promise.all(['1111', '2222', '3333'].map((pin) => api.post('/parent-pin/verify', { data: { pin } })));
  await typePin(page, '0000');
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen('parent/pin-locked');

  await page.getByRole('button', { name: t('parent.pin.forgot') }).click();
  await captureScreen('parent/pin-forgot');

  await page.getByRole('button', { name: t('parent.reset.send') }).click();
  await page.getByLabel(t('auth.code.label')).fill('000000');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await captureScreen('parent/pin-code');
});

test('children', async ({ page, t, openFamily, captureScreen }) => {
  const childName = 'Maximilian Alexander Wong-Chan';
  await openFamily('expired');
  await openParentArea(page, t, 'Plan');
  await captureScreen('billing/plan-expired');

  await page.getByRole('button', { name: t('parent.children.title') }).click();
  await captureScreen('parent/children');

  await page.getByRole('button', { name: t('parent.children.choose') }).click();
  await captureScreen('parent/children-choose');

  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('button', { name: childName }).click();
  await page.getByRole('button', { name: t('children.form.delete') }).click();
  await page.getByLabel(t('parent.deleteChild.label')).fill(childName);
  await captureScreen('parent/delete-child');

  await page.getByRole('button', { name: t('parent.deleteChild.confirm') }).click();
  await expect(page.getByText(t('parent.deleteChild.doneTitle'))).toBeVisible();
  await captureScreen('parent/delete-child-done');
});
