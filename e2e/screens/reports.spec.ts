import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { openParentArea } from '../support/parent';
import { openReports } from '../support/progress';

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('report', async ({ page, t, openFamily, captureScreen }) => {
  await openReports({ page, t, openFamily }, 'pro');
  await captureScreen('reports/report');

  await page.getByRole('button', { name: t('reports.trend.showTable') }).click();
  await captureScreen('reports/table');
  await page.getByRole('button', { name: t('practice.generate.open') }).click();
  await expect(page.getByText(t('reports.worksheet.topics'))).toBeVisible();
  await captureScreen('reports/worksheet');
  await page.getByRole('button', { name: t('common.close') }).click();

  await scrollToHeading(page, t('reports.causes.title'));
  await captureScreen('reports/causes');
  await scrollToHeading(page, t('reports.mastery.title'));
  await captureScreen('reports/mastery');

  await page.getByRole('radio', { name: 'Ben' }).click();
  await expect(page.getByTestId('trend-chart')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen('reports/offline');
});

test('report loading, failing and without enough data', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('two-scans');
  const pendingRoute = new Promise((resolve) => void page.route('**/report', resolve, { times: 1 }));
  await openParentArea(page, t, 'Reports');
  await captureScreen('reports/loading');

  await page.route('**/report', (route) => route.abort());
  await (await pendingRoute).abort();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('reports/error');

  await page.unroute('**/report');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('reports.notEnough.title'))).toBeVisible();
  await captureScreen('reports/not-enough-data');
});

test('report with isolated and extreme scores', async ({ page, t, openFamily, captureScreen }) => {
  const mathsScores = [0, null, null, 35, 100, null, null, 60];
  await page.route('**/report', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.growth.weeks.forEach((week, index) =>
      Object.assign(week, {
        overall: mathsScores[index],
        maths: mathsScores[index],
        english: null,
        chinese: null,
      }),
    );
    await route.fulfill({ response, json });
  });
  await openReports({ page, t, openFamily }, 'marking');
  await captureScreen('reports/sparse');
});

test('review and homework management', async ({ page, t, openFamily, captureScreen }) => {
  await openReports({ page, t, openFamily }, 'marking');
  await page.getByRole('button', { name: t('review.title') }).click();
  await expect(page.getByAltText(t('results.photo.crop')).first()).toBeVisible();
  await captureScreen('review/list');
  await page
    .getByRole('button', { name: t('results.verdict.correct'), exact: true })
    .first()
    .click();
  await expect(page.getByRole('button', { name: t('review.changeTo.incorrect') })).toBeVisible();
  await captureScreen('review/saved');
  await setAirplaneMode(page, true);
  await captureScreen('review/offline');
  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('review.scans.title') }).click();
  await expect(page.getByTestId('scan-overview').first().getByRole('img')).toBeVisible();
  await captureScreen('review/scans');
  await page.getByTestId('scan-overview').first().getByRole('button').click();
  await captureScreen('review/delete-scan');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('radio', { name: '晴晴' }).click();
  await expect(page.getByText(t('common.archivedChild'))).toBeVisible();
  await captureScreen('reports/archived');
  await page.getByRole('button', { name: t('review.title') }).click();
  await expect(page.getByText(t('review.empty.title'))).toBeVisible();
  await captureScreen('review/empty');
});
