import { createScanSummary } from '../../test-support/scanFixtures';
import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { submitPhotos, WORKSHEET_PHOTO } from '../support/scans';

const HISTORY_URL = '**/children/*/scans*';
const LONG_NAME = 'Maximilian Alexander Wong-Chan';
const DAY_MS = 86_400_000;
const SCAN_VARIANTS = [
  { verdictCounts: { correct: 8, incorrect: 2 } },
  { subject: 'english', verdictCounts: { correct: 6 } },
  { subject: 'chinese', status: 'unreadable' },
  { verdictCounts: { correct: 85, incorrect: 3, unsure: 2 } },
  { status: 'failed' },
  { subject: 'english', verdictCounts: { notMarked: 6 } },
  { verdictCounts: { correct: 3, incorrect: 5 }, openMistakeCount: 0 },
];

function createFirstHistoryPage() {
  const scans = Array.from({ length: 20 }, (_, index) =>
    createScanSummary({
      id: `scan-${index}`,
      createdAt: new Date(Date.now() - index * DAY_MS).toISOString(),
      ...SCAN_VARIANTS[index % SCAN_VARIANTS.length],
    }),
  );
  return { scans, nextCursor: 'next' };
}

test('home and history', async ({ page, t, openFamily, captureScreen }) => {
  await page.route(HISTORY_URL, (route) =>
    route.request().url().includes('cursor')
      ? route.abort()
      : route.fulfill({ json: createFirstHistoryPage() }),
  );
  await openFamily('basic', 'Amy');
  await expect(page.getByTestId('scan-row')).toHaveCount(5);
  await captureScreen('home/recent');

  await page.getByRole('button', { name: t('home.seeAll') }).click();
  await expect(page.getByText(t('home.outcome.allFixed')).first()).toBeAttached();
  await captureScreen('home/history');

  await expect(async () => {
    await page.getByTestId('history-list').hover();
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(t('errors.network'))).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
  await captureScreen('home/history-page-error');

  await setAirplaneMode(page, true);
  await page.getByText(t('common.offline.moreHint')).scrollIntoViewIfNeeded();
  await captureScreen('home/history-offline');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await submitPhotos(page, t, [WORKSHEET_PHOTO], 'chinese');
  await page.getByRole('button', { name: t('capture.backHome') }).click();
  await captureScreen('home/offline');
});

test('home that loads, fails and has no homework', async ({ page, t, openFamily, captureScreen }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(HISTORY_URL, (route) => failure.then(() => route.abort()));
  await openFamily('free', 'Amy');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('home/loading');

  failRequests();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeInViewport({ ratio: 1 });
  await captureScreen('home/error');

  await page.unroute(HISTORY_URL);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('home.firstPhoto.title'))).toBeVisible();
  await captureScreen('home/first-photo');
});

test('home with no scans left', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('limit', 'Amy');
  await expect(page.getByText(t('home.firstPhoto.title'))).toBeVisible();
  await captureScreen('home/quota-used-up');
});

test('home of a secondary student on an unlimited plan', async ({ page, t, openFamily, captureScreen }) => {
  const { api } = await openFamily('basic');
  await api.post('/children', { data: { name: LONG_NAME, grade: 'S4', avatarColor: 'green' } });
  const plan = await (await api.get('/plan')).json();
  const scans = { used: 0, limit: null, remaining: null };
  await page.route('**/plan', (route) => route.fulfill({ json: { ...plan, tier: 'ultra', scans } }));
  await page.reload();
  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(page.getByText(t('home.quota.unlimited'))).toBeVisible();
  await expect(page.getByText(t('home.firstPhoto.title'))).toBeVisible();
  await captureScreen('home/secondary-unlimited');
});

test('home of an archived child', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('expired', '晴晴');
  await expect(page.getByText(t('home.readOnly.noHomework'))).toBeVisible();
  await captureScreen('home/archived');
});

test('a render error', async ({ page, t, openFamily, captureScreen }) => {
  const malformedScan = { ...createScanSummary(), verdictCounts: null };
  await page.route(HISTORY_URL, (route) => route.fulfill({ json: { scans: [malformedScan] } }));
  await openFamily('free', 'Amy');
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await captureScreen('home/crash');
});
