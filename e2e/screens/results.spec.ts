import { expect, test } from '../support/fixtures';
import { findDemoScan, openDemoResult, openQuestion } from '../support/results';
import { getSamplePath, MARKING_TIMEOUT_MS, submitPhotos } from '../support/scans';

const SCAN_URL = /\/scans\/[\w-]+\?/;

/** Fails the first download with which the app saves recent results for offline use. */
function preventOfflineSaving(page) {
  return page.route('**/image', (route) => route.abort());
}

async function scrollToEnd(page) {
  await page.getByTestId('score-card').hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByTestId('score-card')).not.toBeInViewport({ ratio: 1 });
}

test('result, question and report', async ({ page, t, openFamily, captureScreen }) => {
  await openDemoResult({ page, t, openFamily }, 'tenQuestions');
  await captureScreen('results/result');

  await page.getByRole('button', { name: t('results.report.title') }).click();
  await captureScreen('results/report-question');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('results.question.title', { number: 7 }) })
    .click();
  await page.getByRole('radio', { name: t('results.report.reason.answer_misread') }).click();
  await captureScreen('results/report-reason');
  await page.getByRole('button', { name: t('results.report.send') }).click();
  await expect(page.getByText(t('results.report.sentTitle'))).toBeVisible();
  await captureScreen('results/report-sent');
  await page.getByRole('button', { name: t('common.done') }).click();

  await openQuestion(page, t, 3);
  await captureScreen('results/question');
});

for (const { scanName, screenshotName, questionNumber } of [
  { scanName: 'pastTense', screenshotName: 'english', questionNumber: 2 },
  { scanName: 'measureWords', screenshotName: 'chinese', questionNumber: 2 },
  { scanName: 'allCorrect', screenshotName: 'correct', questionNumber: 5 },
  { scanName: 'lowScore', screenshotName: 'low-score', questionNumber: 1 },
  { scanName: 'nothingAnswered', screenshotName: 'unanswered', questionNumber: 1 },
  { scanName: 'nothingMarked', screenshotName: 'not-marked', questionNumber: 1 },
  { scanName: 'doubtfulPlurals', screenshotName: 'unsure-word', questionNumber: 1 },
  { scanName: 'doubtfulAlgebra', screenshotName: 'unsure-algebra', questionNumber: 1 },
  { scanName: 'archivedChild', screenshotName: 'archived', questionNumber: 2 },
]) {
  test(`result and question: ${screenshotName}`, async ({ page, t, openFamily, captureScreen }) => {
    await openDemoResult({ page, t, openFamily }, scanName);
    await captureScreen(`results/result-${screenshotName}`);
    await openQuestion(page, t, questionNumber);
    await captureScreen(`results/question-${screenshotName}`);
  });
}

test('secondary maths', async ({ page, t, openFamily, captureScreen }) => {
  await openDemoResult({ page, t, openFamily }, 'secondaryRevision');
  await captureScreen('results/result-secondary');
  await openQuestion(page, t, 1);
  await captureScreen('results/question-fractions');
  await page.getByRole('button', { name: t('results.question.next') }).click();
  await expect(page.getByAltText(t('results.photo.crop'))).toBeVisible();
  await captureScreen('results/question-roots');
});

test('readings to confirm', async ({ page, t, openFamily, captureScreen }) => {
  await openDemoResult({ page, t, openFamily }, 'doubtfulReadings');
  await captureScreen('results/result-unsure');
  await openQuestion(page, t, 1);
  await captureScreen('results/question-unsure');
  await page.getByRole('button', { name: t('results.reading.confirm'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('results.keys.remainder') })).toBeVisible();
  await expect(page.getByAltText(t('results.photo.crop'))).toBeVisible();
  await captureScreen('results/question-unsure-next');
});

test('several pages, one unreadable', async ({ page, t, openFamily, captureScreen }) => {
  await openDemoResult({ page, t, openFamily }, 'severalPages');
  await page.getByRole('radio', { name: t('results.photo.page', { number: 3 }) }).click();
  await expect(page.getByAltText(t('results.photo.page', { number: 3 }))).toBeVisible();
  await captureScreen('results/result-unreadable-page');

  await page.getByRole('radio', { name: t('results.photo.page', { number: 2 }) }).click();
  await expect(page.getByTestId('page-mark')).toHaveCount(2);
  await captureScreen('results/result-several-pages');

  await page.getByRole('radio', { name: t('results.list.all', { total: 12 }) }).click();
  await scrollToEnd(page);
  await captureScreen('results/result-list');

  await openQuestion(page, t, 1);
  await captureScreen('results/question-word-problem');
});

test('ninety questions and the viewer', async ({ page, t, openFamily, captureScreen }) => {
  await openDemoResult({ page, t, openFamily }, 'ninetyQuestions');
  await captureScreen('results/result-ninety');
  await page.getByRole('button', { name: t('results.photo.enlarge') }).click();
  await expect(page.getByRole('dialog').getByTestId('page-mark')).toHaveCount(90);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('results.photo.zoomIn') })
    .click();
  await captureScreen('results/viewer');
});

test('loading, failed and deleted', async ({ page, t, openFamily, captureScreen }) => {
  await preventOfflineSaving(page);
  const { row } = await findDemoScan({ page, t, openFamily }, 'secondaryRevision');
  const pendingRoute = new Promise((resolve) => page.route(SCAN_URL, resolve, { times: 1 }));
  await row.click();
  await captureScreen('results/result-loading');

  await page.route(SCAN_URL, (route) => route.abort());
  await (await pendingRoute).abort();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('results/result-error');

  await page.route(SCAN_URL, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', details: {} } }),
  );
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('results.deleted.title'))).toBeVisible();
  await captureScreen('results/result-deleted');
});

test('offline', async ({ page, t, openFamily, captureScreen }) => {
  await preventOfflineSaving(page);
  await openDemoResult({ page, t, openFamily }, 'secondaryRevision');
  await page.context().setOffline(true);
  await page.getByTestId('page-mark').first().click();
  await expect(page.getByLabel(t('results.photo.unavailable'))).toBeVisible();
  await captureScreen('results/question-offline');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByTestId('scan-row').nth(1).click();
  await expect(page.getByText(t('common.offline.title'))).toBeVisible();
  await captureScreen('results/result-offline');
});

test('a question that needs a model', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('basic', 'Amy');
  await submitPhotos(page, t, [getSamplePath('english-p3-past-tense.jpg')], 'english');
  await expect(page.getByTestId('score-card')).toBeVisible({ timeout: MARKING_TIMEOUT_MS });
  await openQuestion(page, t, 2);
  await captureScreen('results/question-no-model');
});
