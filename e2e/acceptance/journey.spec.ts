import { expect, test } from '../support/fixtures';
import { submitCorrection } from '../support/progress';
import {
  expectScore,
  getSamplePath,
  pickPhotos,
  submitPages,
  submitPhotos,
  WORKSHEET_PHOTO,
} from '../support/scans';
import { createPhoneNumber, signIn } from '../support/signIn';

test('a new family corrects one sheet, snaps another and is home after one Back', async ({ page, t }) => {
  await page.goto('/');
  await signIn(page, t, createPhoneNumber());
  await page.getByLabel('Name or nickname').fill('Amy');
  await page.getByRole('radio', { name: 'P3' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByTestId('profile-card').click();

  await submitPhotos(page, t, [WORKSHEET_PHOTO]);
  await expectScore(page, '8/10');
  await page.getByRole('button', { name: 'Fix my mistakes' }).click();
  await submitCorrection(page, t, '83');
  await page.getByRole('button', { name: 'Next' }).click();
  await submitCorrection(page, t, '34');
  await page.getByRole('button', { name: 'Finish' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Snap more homework' }).click();
  await pickPhotos(page, t, [getSamplePath('maths-p3-column-form.jpg')]);
  await submitPages(page, t);
  await expectScore(page, '7/9');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('scan-row').filter({ visible: true })).toContainText([
    '2 to fix',
    'All fixed',
  ]);
});
