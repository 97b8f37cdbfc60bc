import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { openParentArea, PARENT_PIN, passPinPrompt, switchAppAndReturn, typePin } from '../support/parent';
import { readDevCode } from '../support/signIn';

function openPinPrompt(page, t) {
  return page.getByRole('button', { name: t('children.picker.parentArea') }).click();
}

function getPlanTab(page, t) {
  return page.getByRole('tab', { name: t('common.tab.Plan') });
}

test('leaving the parent area locks it', async ({ page, t, openFamily }) => {
  await openFamily('free');
  await openParentArea(page, t, 'Plan');

  await page.getByRole('button', { name: t('common.done') }).click();
  await openPinPrompt(page, t);

  await expect(page.getByText(t('parent.pin.enterTitle'))).toBeVisible();
});

test('backgrounding locks the parent area, and the PIN returns to the same screen', async ({
  page,
  t,
  openFamily,
}) => {
  await openFamily('expired');
  await openParentArea(page, t, 'Plan');
  await page.getByRole('button', { name: t('parent.children.title') }).click();
  await page.getByRole('button', { name: t('parent.children.choose') }).click();

  await switchAppAndReturn(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await passPinPrompt(page, t);

  await expect(page.getByRole('heading', { name: t('parent.children.title') })).toBeVisible();
});

test('the PIN opens the parent area after an offline restart', async ({ page, t, openFamily }) => {
  await openFamily('expired');
  await openParentArea(page, t, 'Plan');
  await page.waitForFunction(() =>
    Object.values(localStorage).some(
      (value) => value.includes('tierExpiresAt') && value.includes('hasPin') && value.includes('Amy'),
    ),
  );
  await setAirplaneMode(page, true);

  await page.reload();
  await openParentArea(page, t, 'Plan');

  await expect(page.getByRole('heading', { name: t('billing.planName.free') })).toBeVisible();
});

test('five wrong PINs cause a lockout that survives a restart', async ({ page, t, openFamily }) => {
  await openFamily('expired');
  await openPinPrompt(page, t);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await typePin(page, '0000');
  }
  await expect(page.getByRole('timer')).toBeVisible();

  await page.reload();
  await openPinPrompt(page, t);

  await expect(page.getByRole('timer')).toBeVisible();
});

test('a forgotten PIN is reset with a code fetched from another app', async ({ page, t, openFamily }) => {
  const { api } = await openFamily('expired');
  await openPinPrompt(page, t);
  await page.getByRole('button', { name: t('parent.pin.forgot') }).click();
  await page.getByRole('button', { name: t('parent.reset.send') }).click();
  const code = await readDevCode(page);

  await switchAppAndReturn(page);
  await page.getByLabel(t('auth.code.label')).fill(code);
  await typePin(page, '1357');
  await typePin(page, '1357');

  await expect(getPlanTab(page, t)).toBeVisible();
  await expect(await api.post('/parent-pin/verify', { data: { pin: PARENT_PIN } })).not.toBeOK();
});

test('the parent chooses who stays active', async ({ page, t, openFamily }) => {
  const { api } = await openFamily('expired');
  await openParentArea(page, t, 'Plan');
  await page.getByRole('button', { name: t('parent.children.title') }).click();

  await page.getByRole('button', { name: t('parent.children.choose') }).click();
  await page.getByRole('radio', { name: '晴晴' }).click();
  await page.getByRole('button', { name: t('common.save') }).click();

  await expect(page.getByRole('radio')).toHaveCount(0);
  const children = await (await api.get('/children')).json();
  expect(children.map(({ archived }) => archived)).toEqual([true, true, false]);
});

test('deleting a child takes the PIN and their typed name', async ({ page, t, openFamily }) => {
  await openFamily('expired');
  await openParentArea(page, t, 'Plan');
  await page.getByRole('button', { name: t('parent.children.title') }).click();
  await page.getByRole('button', { name: 'Amy' }).click();
  await switchAppAndReturn(page);
  await page.getByRole('button', { name: t('children.form.delete') }).click();

  await passPinPrompt(page, t);
  const deleteButton = page.getByRole('button', { name: t('parent.deleteChild.confirm') });
  await expect(deleteButton).toBeDisabled();
  await page.getByLabel(t('parent.deleteChild.label')).fill('amy');
  await deleteButton.click();
  await page.getByRole('button', { name: t('common.done') }).click();

  await expect(page.getByRole('heading', { name: t('parent.children.title') })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Amy' })).toHaveCount(0);
});
