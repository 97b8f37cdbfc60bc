import { randomInt } from 'node:crypto';

export function createPhoneNumber() {
  return `912${randomInt(10_000, 100_000)}`;
}

export async function readDevCode(page) {
  const bannerText = await page.getByTestId('dev-code').innerText();
  return bannerText.replace(/\D/g, '');
}

/** Goes from the welcome screen to the code screen, and returns the code that the dev entry point shows. */
export async function requestCode(page, t, contact) {
  const method = contact.includes('@') ? 'email' : 'phone';
  await page.getByRole('button', { name: t(`auth.welcome.${method}`) }).click();
  await page.getByLabel(t(`auth.${method}.label`)).fill(contact);
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  return readDevCode(page);
}

export async function signIn(page, t, contact) {
  const code = await requestCode(page, t, contact);
  await page.getByLabel(t('auth.code.label')).fill(code);
}
