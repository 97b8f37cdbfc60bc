import { expect } from './fixtures';
import { openParentArea } from './parent';

/** Types `digits` on the maths keypad and checks them. */
export async function submitCorrection(page, t, digits) {
  for (const digit of digits) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
  await page.getByRole('button', { name: t('mistakes.fix.check'), exact: true }).click();
}

/** Opens a demo family on its first child's report. */
export async function openReports({ page, t, openFamily }, familyName) {
  const family = await openFamily(familyName);
  await openParentArea(page, t, 'Reports');
  await expect(page.getByRole('button', { name: t('review.title') })).toBeVisible();
  return family;
}
