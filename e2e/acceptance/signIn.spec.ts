import { expect, test } from '../support/fixtures';
import { createPhoneNumber, requestCode, signIn } from '../support/signIn';

test('acceptance 1: the first sign-in leads through Add Child to a picker with one card', async ({
  page,
  t,
}) => {
  await page.goto('/');
  await signIn(page, t, createPhoneNumber());
  await expect(page.getByRole('heading', { name: 'Add a child' })).toBeVisible();

  await page.getByLabel('Name or nickname').fill('Amy');
  await page.getByRole('radio', { name: 'P3' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByTestId('profile-card')).toHaveText([/Amy.*Primary 3/]);
});

test('the e-mail link signs in to the existing account on a cold start', async ({ page, t, openFamily }) => {
  const { account, api } = await openFamily('free');
  await api.post('/auth/sign-out');
  await page.reload();
  const code = await requestCode(page, t, account.authUid.toUpperCase());

  const linkPath = `/sign-in?${new URLSearchParams({ contact: account.authUid, code })}`;
  await page.addInitScript((path) => history.replaceState(null, '', path), linkPath);
  await page.reload();
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByTestId('profile-card')).toHaveText([/Amy/]);
});

test('a revoked session returns to sign-in with a notice', async ({ page, openFamily }) => {
  const { api } = await openFamily('free');
  await expect(page.getByTestId('profile-card')).toBeVisible();

  await api.post('/auth/sign-out');
  await page.reload();

  await expect(page.getByText('Please sign in again')).toBeVisible();
});
