import { API_URL } from '../support/addresses';
import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { openParentArea } from '../support/parent';
import { openQuestion } from '../support/results';
import { leaveHomeForParentArea, waitForStoredCache } from '../support/settings';

async function expectLoadedImage(image) {
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

async function restartAsAmy(page) {
  await page.reload();
  await page.getByRole('button', { name: 'Amy' }).click();
}

test('after an offline cold start, the cache serves the family’s work', async ({ page, t, openFamily }) => {
  test.slow();
  const { account } = await openFamily('pro', 'Amy');
  await waitForStoredCache(page, account, 'cropPath');
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByTestId('worksheet-row').first().click();
  await expect(page.getByTestId('worksheet-question')).toHaveCount(10);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await leaveHomeForParentArea(page, t, 'Reports');
  await waitForStoredCache(page, account, '"report"');
  await setAirplaneMode(page, true);

  await test.step('history', async () => {
    await restartAsAmy(page);
    await page.getByRole('button', { name: t('home.seeAll') }).click();
    await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
    await expect(page.getByTestId('history-list').getByTestId('scan-row').nth(5)).toBeVisible();
  });

  await test.step('a result that was never opened, with its page and crop', async () => {
    await page.getByTestId('history-list').getByTestId('scan-row').first().click();
    await expectLoadedImage(page.getByAltText('Page 1'));
    await openQuestion(page, t, 1);
    await expectLoadedImage(page.getByAltText(t('results.photo.crop')));
  });

  await test.step('worksheets, without generation', async () => {
    await restartAsAmy(page);
    await page.getByRole('tab', { name: 'Practice' }).click();
    await expect(page.getByText('You can make a worksheet when you’re back online.')).toBeVisible();
    await page.getByTestId('worksheet-row').first().click();
    await expect(page.getByTestId('worksheet-question')).toHaveCount(10);
  });

  await test.step('reports', async () => {
    await page.reload();
    await openParentArea(page, t, 'Reports');
    await expect(page.getByTestId('trend-chart')).toBeVisible();
  });
});

test('an unreachable server signs nobody out', async ({ page, openFamily }) => {
  const { account } = await openFamily('two-scans', 'Amy');
  await waitForStoredCache(page, account, 'history');
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await restartAsAmy(page);

  await expect(page.getByTestId('scan-row')).toHaveCount(2);
});
