import { buyTier, unlockPaywall } from '../support/billing';
import { expect, test } from '../support/fixtures';
import { clickLessonButton, expectVideoProperty, tapSeekBar, VIDEO_URL } from '../support/lessons';
import { switchAppAndReturn } from '../support/parent';
import { openDemoResult, openQuestion } from '../support/results';

async function openCarryingLesson({ page, t, openFamily }) {
  await openDemoResult({ page, t, openFamily }, 'tenQuestions');
  await openQuestion(page, t, 3);
  await clickLessonButton(page, t, 'watch');
}

async function playVideo(page, t) {
  await clickLessonButton(page, t, 'controls.play');
  await expectVideoProperty(page, 'currentTime').toBeGreaterThan(0.5);
}

for (const { appLocale, title } of [
  { appLocale: 'en', title: 'Ten ones make a ten' },
  { appLocale: 'zh-Hant', title: '進位加法' },
]) {
  test.describe(appLocale, () => {
    test.use({ appLocale });

    test('a Basic family plays the lesson of a wrong answer', async ({ page, t, openFamily }) => {
      await openCarryingLesson({ page, t, openFamily });

      await playVideo(page, t);

      await expect(page.getByRole('heading', { name: title })).toBeVisible();
      await expectVideoProperty(page, 'currentSrc').toContain(`carrying.${appLocale}.mp4`);
      await clickLessonButton(page, t, 'backToQuestion');
      await expect(page.getByTestId('student-answer')).toBeVisible();
    });
  });
}

test('a Free family meets the paywall, and the lesson after upgrading', async ({ page, t, openFamily }) => {
  await openFamily('two-scans', 'Amy');
  await page.getByTestId('scan-row').nth(1).click();
  await page.getByTestId('question-row').first().click();

  await clickLessonButton(page, t, 'watch');

  await expect(page.getByText(t('billing.paywall.title.lessons'))).toBeVisible();
  await unlockPaywall(page, t);
  await buyTier(page, t, 'Basic');
  await playVideo(page, t);
});

test('a lesson pauses in the background', async ({ page, t, openFamily }) => {
  await openCarryingLesson({ page, t, openFamily });
  await playVideo(page, t);

  await switchAppAndReturn(page);

  await expectVideoProperty(page, 'paused').toBe(true);
});

test('a lesson dragged to its end can be watched again', async ({ page, t, openFamily }) => {
  await openCarryingLesson({ page, t, openFamily });
  await playVideo(page, t);
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();

  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await clickLessonButton(page, t, 'ended.replay');

  await expectVideoProperty(page, 'currentTime').toBeLessThan(20);
  await expectVideoProperty(page, 'paused').toBe(false);
});

test('a tap on the seek bar moves the video', async ({ page, t, openFamily }) => {
  await openCarryingLesson({ page, t, openFamily });

  await tapSeekBar(page, 0.5);

  await expectVideoProperty(page, 'currentTime').toBeGreaterThan(30);
});

test('a video that failed to load plays after a retry', async ({ page, t, openFamily }) => {
  await page.route(VIDEO_URL, (route) => route.fulfill({ status: 403 }), { times: 1 });
  await openCarryingLesson({ page, t, openFamily });

  await page.getByRole('button', { name: t('common.retry') }).click();

  await playVideo(page, t);
});
