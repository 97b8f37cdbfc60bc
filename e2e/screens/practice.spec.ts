import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import { openGenerateSheet, openPracticeTab, submitGenerateSheet } from '../support/practice';

const RESULT = { scanId: 'scan-1', markedPageCount: 1, scoreEarned: 8, scoreAvailable: 10, unsureCount: 0 };
const OUTCOMES = {
  english: { status: 'marked', result: RESULT },
  chinese: {
    status: 'partly_marked',
    pageCount: 2,
    result: { ...RESULT, scoreEarned: 3, scoreAvailable: 4, unsureCount: 1 },
  },
};

function addOutcome(worksheet) {
  return { ...worksheet, ...OUTCOMES[worksheet.subject] };
}

async function fulfillWithOutcomes(route) {
  const body = await (await route.fetch()).json();
  await route.fulfill({
    json: body.worksheets ? { ...body, worksheets: body.worksheets.map(addOutcome) } : addOutcome(body),
  });
}

test('list and worksheets', async ({ page, t, openFamily, captureScreen }) => {
  await page.route(/\/worksheets[/?][\w=-]+$/, fulfillWithOutcomes);
  await openFamily('practice', 'Amy');
  await openPracticeTab(page, t);
  await expect(page.getByTestId('worksheet-row')).toHaveCount(3);
  await captureScreen('practice/list');

  for (const [index, name] of ['unanswered', 'marked', 'partly-marked'].entries()) {
    await page.getByTestId('worksheet-row').nth(index).click();
    await expect(page.getByTestId('worksheet-question')).toHaveCount(10);
    await captureScreen(`practice/worksheet-${name}`);
    await page.getByRole('button', { name: t('common.back') }).click();
  }

  await setAirplaneMode(page, true);
  await page.getByText(t('practice.card.offline')).scrollIntoViewIfNeeded();
  await captureScreen('practice/offline');
});

test('making a kindergarten worksheet', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('practice', '晴晴');
  await openPracticeTab(page, t);
  await expect(page.getByText(t('practice.empty.title'))).toBeAttached();
  await captureScreen('practice/empty');

  await openGenerateSheet(page, t);
  await page.getByRole('radio', { name: '2', exact: true }).click();
  await captureScreen('practice/generate');

  const pendingRoute = new Promise((resolve) => page.route('**/worksheets', resolve, { times: 1 }));
  await submitGenerateSheet(page, t);
  await expect(page.getByText(t('practice.generate.working'))).toBeVisible();
  await captureScreen('practice/generating');

  await (await pendingRoute).abort();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen('practice/generate-failed');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByTestId('worksheet-question').nth(5).scrollIntoViewIfNeeded();
  await expect(page.getByText(t('practice.generate.title'))).toBeHidden();
  await captureScreen('practice/worksheet-pictures');
});

test('archived child and used quota', async ({ page, t, openFamily, captureScreen }) => {
  const { api } = await openFamily('expired', '晴晴');
  await openPracticeTab(page, t);
  await expect(page.getByText(t('practice.empty.title'))).toBeAttached();
  await captureScreen('practice/archived');

  const [amy] = await (await api.get('/children')).json();
  await api.post('/worksheets', {
    data: { id: crypto.randomUUID(), childId: amy.id, subject: 'maths', topicCount: 3 },
  });
  await page.goto('/');
  await page.getByRole('button', { name: 'Amy' }).click();
  await openPracticeTab(page, t);
  await expect(page.getByTestId('worksheet-row')).toHaveCount(1);
  await captureScreen('practice/quota-reached');
});
