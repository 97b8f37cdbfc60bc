import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { submitCorrection } from '../support/progress';
import { openDemoResult } from '../support/results';

async function openMistakeBook(page, t) {
  await page.getByRole('tab', { name: t('common.tab.Mistakes') }).click();
}

async function startFixing(page, t) {
  await page.getByRole('button', { name: t('results.actions.fixMistakes') }).click();
  await expect(page.getByAltText(t('results.photo.crop'))).toBeVisible();
}

test('mistake book', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('pro', 'Amy');
  await openMistakeBook(page, t);
  await expect(page.getByAltText(t('results.photo.crop')).first()).toBeVisible();
  await captureScreen('mistakes/book');

  await page.getByRole('radio', { name: t('common.subject.chinese') }).click();
  await expect(page.getByTestId('mistake-card').first()).toContainText('。');
  await captureScreen('mistakes/book-filtered');
  await setAirplaneMode(page, true);
  await captureScreen('mistakes/book-offline');
});

test('empty mistake book', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('free', 'Amy');
  await openMistakeBook(page, t);
  await expect(page.getByText(t('mistakes.empty.title'))).toBeVisible();
  await captureScreen('mistakes/book-empty');
});

test('mistake book of an archived child', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('marking', '晴晴');
  await openMistakeBook(page, t);
  await expect(page.getByAltText(t('results.photo.crop'))).toBeVisible();
  await captureScreen('mistakes/book-archived');
});

test('fixing calculations', async ({ page, t, openFamily, captureScreen }) => {
  await openDemoResult({ page, t, openFamily }, 'tenQuestions');
  await startFixing(page, t);
  await captureScreen('mistakes/fix');

  await submitCorrection(page, t, '73');
  await expect(page.getByText(t('mistakes.fix.notYet'))).toBeVisible();
  await captureScreen('mistakes/fix-wrong');
  await submitCorrection(page, t, '84');
  await expect(page.getByText(t('mistakes.fix.tricky'))).toBeVisible();
  await captureScreen('mistakes/fix-stuck');

  await page.getByRole('button', { name: t('mistakes.fix.skip') }).click();
  await submitCorrection(page, t, '34');
  await expect(page.getByText(t('mistakes.fix.corrected'), { exact: true })).toBeVisible();
  await captureScreen('mistakes/fix-right');
  await page.getByRole('button', { name: t('mistakes.fix.finish') }).click();
  await captureScreen('mistakes/fix-finished');
});

test('fixing a fraction', async ({ page, t, openFamily, captureScreen }) => {
  await openDemoResult({ page, t, openFamily }, 'secondaryRevision');
  await startFixing(page, t);
  await submitCorrection(page, t, '2');
  await expect(page.getByText(t('mistakes.fix.notYet'))).toBeVisible();
  await captureScreen('mistakes/fix-fraction');
});

test('fixing a word with a self-check', async ({ page, t, openFamily, captureScreen }) => {
  await openDemoResult({ page, t, openFamily }, 'pastTense');
  await startFixing(page, t);
  await page.getByRole('textbox').fill('travelled');
  await captureScreen('mistakes/fix-word');

  const json = { outcome: 'needs_self_check', hint: null, sampleAnswer: 'went' };
  await page.route('**/correction', (route) => route.fulfill({ json }));
  await page.getByRole('textbox').press('Enter');
  await expect(page.getByText(t('mistakes.selfCheck.compare.title'))).toBeVisible();
  await captureScreen('mistakes/fix-self-check');
});
