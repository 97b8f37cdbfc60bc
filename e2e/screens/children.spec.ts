import { expect, test } from '../support/fixtures';

test('picker and form', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('basic');
  await page.getByRole('button', { name: t('children.picker.add') }).click();
  await page.getByLabel(t('children.form.name')).fill('Maximilian Alexander Wong-Chan');
  await page.getByRole('radio', { name: t('common.shortGrade.S1') }).click();
  await captureScreen('children/add');

  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('children/discard');

  await page.getByRole('button', { name: t('children.discard.cancel') }).click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByTestId('profile-card').nth(1)).toBeVisible();
  await captureScreen('children/picker');
});

test('picker that fails to load', async ({ page, t, openFamily, captureScreen }) => {
  await page.route('**/children', (route) => route.abort());
  await openFamily('basic');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('children/picker-error');
});

test('editing a profile', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('free', 'Amy');
  await page.getByRole('button', { name: t('home.editProfile', { name: 'Amy' }) }).click();
  await expect(page.getByLabel(t('children.form.name'))).toHaveValue('Amy');
  await captureScreen('children/edit');
});
