import { expect, test } from '../support/fixtures';
import { createPhoneNumber, requestCode } from '../support/signIn';

test('welcome and contact', async ({ page, t, captureScreen }) => {
  const sendButton = page.getByRole('button', { name: t('auth.sendCode') });
  await page.goto('/');
  await expect(page.getByText(t('auth.welcome.tagline'))).toBeVisible();
  await captureScreen('auth/welcome');

  await page.getByRole('button', { name: t('auth.welcome.phone') }).click();
  await sendButton.click();
  await captureScreen('auth/phone-consent-missing');

  await page.getByRole('checkbox').click();
  await page.getByLabel(t('auth.phone.label')).fill('1234');
  await sendButton.click();
  await expect(page.getByText(t('errors.invalid_phone'))).toBeVisible();
  await captureScreen('auth/phone-invalid');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('auth.welcome.email') }).click();
  await page.getByLabel(t('auth.email.label')).fill('mum@example.com');
  await page.getByRole('checkbox').click();
  await page.route('**/auth/email-link', (route) => route.abort());
  await sendButton.click();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen('auth/email-unreachable');
});

test('code and first child', async ({ page, t, captureScreen }) => {
  const codeField = page.getByLabel(t('auth.code.label'));
  await page.goto('/');
  const code = await requestCode(page, t, createPhoneNumber());
  await codeField.fill(code.slice(0, 3));
  await captureScreen('auth/code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await captureScreen('auth/code-wrong');

  await codeField.fill(code);
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('children.form.nameRequired'))).toBeVisible();
  await captureScreen('children/first-child-invalid');
});

test('e-mail link', async ({ page, t, captureScreen }) => {
  const linkPath = '/sign-in?contact=mum%40example.com&code=482913';
  await page.addInitScript((path) => history.replaceState(null, '', path), linkPath);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: t('auth.code.linkTitle') })).toBeVisible();
  await captureScreen('auth/email-link');
});

test('expired session', async ({ page, t, openFamily, captureScreen }) => {
  const { api } = await openFamily('free');
  await expect(page.getByTestId('profile-card')).toBeVisible();
  await api.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByText(t('errors.unauthenticated'))).toBeVisible();
  await captureScreen('auth/session-expired');
});
