import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { openGenerateSheet, openPracticeTab, submitGenerateSheet } from '../support/practice';
import { expectScore, getSamplePath, pickPhotos, submitPages } from '../support/scans';

test('check 9: a worksheet includes the topic with 3 attempts and 1 correct', async ({
  page,
  t,
  openFamily,
}) => {
  await openFamily('practice', 'Amy');
  await openPracticeTab(page, t);
  await expect(page.getByTestId('generate-card')).toContainText('7 worksheets left');

  await openGenerateSheet(page, t);
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await submitGenerateSheet(page, t);

  await expect(page.getByRole('heading', { name: 'Division with remainders' })).toBeVisible();
  await expect(page.getByTestId('worksheet-question')).toHaveCount(10);
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(
    page.getByTestId('worksheet-row').filter({ hasText: 'Division with remainders' }),
  ).toContainText('To do');
  await expect(page.getByTestId('generate-card')).toContainText('6 worksheets left');
});

test('a worksheet is printed, answered and scanned back', async ({ page, t, openFamily }) => {
  await openFamily('practice', 'Amy');
  await openPracticeTab(page, t);
  await page.getByTestId('worksheet-row').filter({ hasText: 'Simple past' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('practice.worksheet.print') }).click();
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF/);

  await page.getByRole('button', { name: t('practice.worksheet.snap') }).click();
  await pickPhotos(page, t, [getSamplePath('practice-english.jpg')]);
  await submitPages(page, t);
  await expectScore(page, '8/10');

  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByTestId('worksheet-result')).toContainText('8/10');
});
