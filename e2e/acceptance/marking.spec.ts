import { setAirplaneMode } from '../support/airplaneMode';
import { buyTier, unlockPaywall } from '../support/billing';
import { expect, test } from '../support/fixtures';
import {
  BLANK_WALL_PHOTO,
  denyCameraPermission,
  expectScore,
  MARKING_TIMEOUT_MS,
  openCapture,
  pickPhotos,
  submitPages,
  submitPhotos,
  WORKSHEET_PHOTO,
} from '../support/scans';

async function getUsedScanCount(api) {
  const plan = await (await api.get('/plan')).json();
  return plan.scans.used;
}

/** Counts the upload queue's files, without the marked pages that are saved for offline use. */
function countQueuedPages(page) {
  return page.evaluate(async () => {
    const files = await (await caches.open('documents')).keys();
    return files.filter(({ url }) => url.includes('/scans/')).length;
  });
}

test('acceptance 2: a ten-question worksheet is marked and uses one scan', async ({
  page,
  t,
  openFamily,
}) => {
  const { api } = await openFamily('free', 'Amy');

  await submitPhotos(page, t, [WORKSHEET_PHOTO]);

  await expectScore(page, '8/10');
  await expect(page.getByTestId('page-mark')).toHaveCount(10);
  expect(await getUsedScanCount(api)).toBe(1);
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await expect(page.getByText('9 scans left this month')).toBeVisible();
  await expect(page.getByTestId('scan-row')).toContainText('Today · 2 to fix');
});

test('acceptance 3: a scan queued offline survives a restart and is marked on reconnect', async ({
  page,
  t,
  openFamily,
}) => {
  const { account } = await openFamily('free', 'Amy');
  // The query cache is written at most once a second.
  await page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('history'),
    `leklek.${account.id}.queries`,
  );
  await setAirplaneMode(page, true);
  await page.reload();
  await page.getByRole('button', { name: 'Amy' }).click();

  await submitPhotos(page, t, [WORKSHEET_PHOTO]);
  await expect(page.getByRole('heading', { name: 'Queued' })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Amy' }).click();
  await expect(page.getByTestId('scan-row')).toContainText('Queued');
  expect(await countQueuedPages(page)).toBe(1);

  await setAirplaneMode(page, false);
  await expect(page.getByTestId('scan-row')).toContainText('8/10', { timeout: MARKING_TIMEOUT_MS });
  expect(await countQueuedPages(page)).toBe(0);
});

test('acceptance 4: a blank wall is unreadable and uses no scan', async ({ page, t, openFamily }) => {
  const { api } = await openFamily('free', 'Amy');

  await submitPhotos(page, t, [BLANK_WALL_PHOTO]);

  await expect(page.getByText('Couldn’t read this page — retake in better light')).toBeVisible({
    timeout: MARKING_TIMEOUT_MS,
  });
  const [child] = await (await api.get('/children')).json();
  const { scans } = await (await api.get(`/children/${child.id}/scans`)).json();
  expect(scans).toMatchObject([{ status: 'unreadable' }]);
  expect(await getUsedScanCount(api)).toBe(0);
  await page.getByRole('button', { name: t('capture.backHome') }).click();
  await expect(page.getByText('10 scans left this month')).toBeVisible();
});

test('acceptance 12: without camera permission, Capture explains and the library works', async ({
  page,
  t,
  openFamily,
}) => {
  await openFamily('free', 'Amy');
  await denyCameraPermission(page);

  await openCapture(page, t);
  await expect(page.getByText(t('capture.camera.denied.hint'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  await pickPhotos(page, t, [WORKSHEET_PHOTO]);
  await submitPages(page, t);
  await expectScore(page, '8/10');
});

test('a scan that the quota refuses is marked after an upgrade', async ({ page, t, openFamily }) => {
  // Without a plan, the app cannot know that the quota is used up.
  await page.route('**/plan', (route) => route.abort());
  await openFamily('limit', 'Amy');
  await openCapture(page, t);
  await pickPhotos(page, t, [WORKSHEET_PHOTO]);
  await page.unroute('**/plan');
  await submitPages(page, t);

  await unlockPaywall(page, t);
  await buyTier(page, t, 'Basic');

  await expectScore(page, '8/10');
});
