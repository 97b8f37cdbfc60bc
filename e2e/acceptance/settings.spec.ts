import { readFile } from 'node:fs/promises';

import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { openParentArea, passPinPrompt } from '../support/parent';
import {
  getSheetButton,
  leaveHomeForParentArea,
  listStoredData,
  queueScan,
  requestDeletion,
  waitForStoredCache,
} from '../support/settings';
import { createPhoneNumber, signIn } from '../support/signIn';

async function fetchAccountLocale(api) {
  return (await (await api.get('/account')).json()).locale;
}

async function listAccountData(page, account) {
  return (await listStoredData(page)).filter((item) => item.includes(account.id) || item.includes('"Amy"'));
}

test('acceptance 8: switching to Chinese in Settings changes every label at once', async ({
  page,
  t,
  openFamily,
}) => {
  const { api } = await openFamily('free');
  await openParentArea(page, t, 'Settings');

  await page.getByRole('radio', { name: '繁體中文' }).click();

  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  await expect(page.getByRole('tab', { name: '計劃' })).toBeVisible();
  await page.getByRole('button', { name: '完成' }).click();
  await expect(page.getByRole('button', { name: '家長專區' })).toBeVisible();
  await expect.poll(() => fetchAccountLocale(api)).toBe('zh-Hant');
});

test('a language chosen offline reaches the account after a restart and reconnection', async ({
  page,
  t,
  openFamily,
}) => {
  const { api } = await openFamily('free');
  await openParentArea(page, t, 'Settings');
  await setAirplaneMode(page, true);
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await page.reload();
  await expect(page.getByText('離線', { exact: true })).toBeVisible();

  await setAirplaneMode(page, false);

  await expect.poll(() => fetchAccountLocale(api)).toBe('zh-Hant');
});

test('acceptance 11: deletion signs out, and the next sign-in offers "Cancel deletion"', async ({
  page,
  t,
  openFamily,
}) => {
  const { account } = await openFamily('free');
  await openParentArea(page, t, 'Settings');

  await requestDeletion(page, t);
  await expect(page.getByText('Your data will be deleted')).toBeVisible();
  await expect.poll(() => listAccountData(page, account)).toEqual([]);

  await page.getByRole('button', { name: 'Done' }).click();
  await signIn(page, t, account.authUid);
  await expect(page.getByText('Last day to cancel')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button')).toHaveText(['Cancel deletion', 'Sign out']);

  await page.getByRole('button', { name: 'Cancel deletion' }).click();
  await expect(page.getByTestId('profile-card')).toHaveText([/Amy/]);
});

test('an account with no child can delete its data', async ({ page, t }) => {
  await page.goto('/');
  await signIn(page, t, createPhoneNumber());
  await page.getByRole('button', { name: 'Settings' }).click();
  await passPinPrompt(page, t);

  await requestDeletion(page, t);

  await expect(page.getByText('Your data will be deleted')).toBeVisible();
});

test('after sign-out, the next account finds nothing of the last', async ({ page, t, openFamily }) => {
  const { account, api } = await openFamily('two-scans', 'Amy');
  await waitForStoredCache(page, account, 'cropPath');
  await leaveHomeForParentArea(page, t, 'Settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await getSheetButton(page, 'Sign out').click();
  await signIn(page, t, createPhoneNumber());

  await expect(page.getByRole('heading', { name: 'Add a child' })).toBeVisible();
  expect(await listAccountData(page, account)).toEqual([]);
  expect((await api.get('/account')).status()).toBe(401);
});

test('signing out offline warns of a queued scan, and revokes the session on reconnection', async ({
  page,
  t,
  openFamily,
}) => {
  const { account, api } = await openFamily('free');
  await openParentArea(page, t, 'Settings');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Amy' }).click();
  await setAirplaneMode(page, true);
  await queueScan(page, t);
  await leaveHomeForParentArea(page, t, 'Settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 scan hasn’t been sent yet')).toBeVisible();
  await getSheetButton(page, 'Sign out anyway').click();
  await expect.poll(() => listAccountData(page, account)).toEqual([]);

  await setAirplaneMode(page, false);
  await expect.poll(async () => (await api.get('/account')).status()).toBe(401);
});

test('an expired session keeps only its queued scan, which another account does not get', async ({
  page,
  t,
  openFamily,
}) => {
  const { account, api } = await openFamily('free', 'Amy');
  await waitForStoredCache(page, account, 'history');
  await setAirplaneMode(page, true);
  await queueScan(page, t);
  await api.post('/auth/sign-out');
  await setAirplaneMode(page, false);

  await signIn(page, t, createPhoneNumber());
  await page.getByRole('button', { name: 'Settings' }).click();
  await passPinPrompt(page, t);
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(getSheetButton(page, 'Sign out')).toBeVisible();
  expect(await listAccountData(page, account)).toEqual([
    expect.stringContaining('.scanQueue.'),
    expect.stringContaining('/scans/'),
  ]);
});

test('"Export my data" shares an archive of records and photos', async ({ page, t, openFamily }) => {
  await openFamily('two-scans');
  await openParentArea(page, t, 'Settings');
  await page.getByRole('button', { name: 'Export my data' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getSheetButton(page, 'Download and share').click(),
  ]);

  const archive = await readFile(await download.path(), 'latin1');
  expect(download.suggestedFilename()).toMatch(/^Leklek-[\d-]+\.zip$/);
  expect(archive.slice(-22, -18), 'end-of-archive signature').toBe('PK\x05\x06');
  expect(['records/children.json', 'page-0-0.jpg'].filter((name) => !archive.includes(name))).toEqual([]);
});

test('the consent box links to the privacy notice and keeps what was typed', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with phone' }).click();
  await page.getByLabel('Mobile number').fill('5123');

  await page.getByRole('button', { name: 'Read the privacy notice' }).click();
  await expect(page.getByText('a name, class or school written on a page')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByLabel('Mobile number')).toHaveValue('5123');
});
