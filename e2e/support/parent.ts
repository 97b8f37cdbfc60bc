import { expect } from '@playwright/test';

/** The PIN of the demo families that have one, and the PIN that these helpers set for the others. */
export const PARENT_PIN = '2468';

export async function typePin(page, pin) {
  // The pad ignores keys while it checks the previous entry.
  await expect(page.locator('[role="status"][aria-busy="true"]')).toHaveCount(0);
  for (const digit of pin) {
    await page.getByTestId('pin-keypad').getByRole('button', { name: digit, exact: true }).click();
  }
}

/** Passes the PIN prompt that is on screen, setting the PIN on first use. */
export async function passPinPrompt(page, t) {
  const setHeading = page.getByRole('heading', { name: t('parent.pin.setTitle') });
  await setHeading.or(page.getByRole('heading', { name: t('parent.pin.enterTitle') })).waitFor();
  if (await setHeading.isVisible()) {
    await typePin(page, PARENT_PIN);
  }
  await typePin(page, PARENT_PIN);
  await expect(page.getByTestId('pin-keypad')).toHaveCount(0);
}

/** Goes from the profile picker to a parent tab: Reports, Plan or Settings. */
export async function openParentArea(page, t, tabName) {
  await page.getByRole('button', { name: t('children.picker.parentArea') }).click();
  await passPinPrompt(page, t);
  await page.getByRole('tab', { name: t(`common.tab.${tabName}`) }).click();
}

/** Sends the app to the background and brings it back. */
export async function switchAppAndReturn(page) {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
