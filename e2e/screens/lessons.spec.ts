import { setAirplaneMode } from '../support/airplaneMode';
import { expect, test } from '../support/fixtures';
import {
  clickLessonButton,
  expectVideoProperty,
  LESSON_URL,
  tapSeekBar,
  VIDEO_URL,
} from '../support/lessons';
import { openDemoResult, openQuestion } from '../support/results';

const HAVE_ENOUGH_DATA = 4;

test.beforeEach(async ({ page, t, openFamily }) => {
  await openDemoResult({ page, t, openFamily }, 'tenQuestions');
  await openQuestion(page, t, 7);
});

test('player', async ({ page, t, captureScreen }) => {
  await captureScreen('lessons/question');
  await clickLessonButton(page, t, 'watch');
  await expectVideoProperty(page, 'readyState').toBe(HAVE_ENOUGH_DATA);
  await captureScreen('lessons/poster');

  await tapSeekBar(page, 0.42);
  await clickLessonButton(page, t, 'controls.startNarration');
  await expectVideoProperty(page, 'seeking').toBe(false);
  await captureScreen('lessons/paused');

  await page.getByRole('heading', { name: t('lessons.section.mistake') }).scrollIntoViewIfNeeded();
  await captureScreen('lessons/transcript');

  await clickLessonButton(page, t, 'controls.play');
  await tapSeekBar(page, 0.98);
  await expect(page.getByText(t('lessons.ended.title'))).toBeVisible();
  await page.locator('video').evaluate((video) => video.scrollIntoView({ block: 'center' }));
  await captureScreen('lessons/ended');
});

test('offline, loading and failed', async ({ page, t, captureScreen }) => {
  await setAirplaneMode(page, true);
  await clickLessonButton(page, t, 'watch');
  await expect(page.getByText(t('common.offline.title'))).toBeVisible();
  await captureScreen('lessons/offline');

  const heldRoute = new Promise((resolve) => void page.route(LESSON_URL, resolve, { times: 1 }));
  await setAirplaneMode(page, false);
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen('lessons/loading');

  await page.route(VIDEO_URL, (route) => route.fulfill({ status: 403 }));
  await (await heldRoute).continue();
  await expect(page.getByText(t('lessons.failed.title'))).toBeVisible();
  await captureScreen('lessons/failed');
});

test('locked', async ({ page, t, captureScreen }) => {
  const json = { code: 'quota_exceeded', message: 'the plan has expired', details: { quota: 'lessons' } };
  await page.route(LESSON_URL, (route) => route.fulfill({ status: 429, json }));
  await clickLessonButton(page, t, 'watch');
  await expect(page.getByText(t('lessons.locked.title'))).toBeVisible();
  await captureScreen('lessons/locked');

  await clickLessonButton(page, t, 'locked.action');
  await expect(page.getByText(t('billing.paywall.title.lessons'))).toBeVisible();
});
