import { expect, test } from '../support/fixtures';
import { openDemoResult, openQuestion } from '../support/results';

test('a wrong answer opens with the correct answer, its likely cause and steps', async ({
  page,
  t,
  openFamily,
}) => {
  await openDemoResult({ page, t, openFamily }, 'tenQuestions');

  await page.getByTestId('question-row').filter({ hasText: 'Q3' }).click();

  await expect(page.getByTestId('student-answer')).toContainText('73');
  await expect(page.getByTestId('correct-answer')).toContainText('83');
  await expect(page.getByText(/carried/).first()).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: '6 + 7 = 13' })).toBeVisible();
});

test('confirming each doubtful reading marks it and updates the score', async ({ page, t, openFamily }) => {
  await openDemoResult({ page, t, openFamily }, 'doubtfulReadings');
  await expect(page.getByTestId('score-card')).toContainText('3/4');

  await page.getByRole('button', { name: 'Confirm 2 answers' }).click();
  await expect(page.getByTestId('answer-display')).toHaveText('88');
  await expect(page.getByTestId('correct-answer')).toHaveCount(0);
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: '3', exact: true }).click();
  await page.getByRole('button', { name: 'Mark it' }).click();

  await expect(page.getByText('Question 1: Right')).toBeVisible();
  await page.getByRole('button', { name: 'Mark it' }).click();
  await expect(page.getByTestId('correct-answer')).toContainText('7…3');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('score-card')).toContainText('4/6');
});

test('reporting a wrong mark flags the question with its reason', async ({ page, t, openFamily }) => {
  await openDemoResult({ page, t, openFamily }, 'tenQuestions');
  await openQuestion(page, t, 3);

  await page.getByRole('button', { name: 'Report a wrong mark' }).click();
  await page.getByRole('radio', { name: 'That’s not what I wrote' }).click();
  const flagResponse = page.waitForResponse('**/flag');
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  const { questions } = await (await flagResponse).json();
  expect(questions[2]).toMatchObject({ flaggedWrong: true, flagReason: 'answer_misread' });
  await expect(page.getByText(t('results.report.note'))).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('pinching enlarges the page in the viewer', async ({ page, t, openFamily }) => {
    await openDemoResult({ page, t, openFamily }, 'tenQuestions');
    await page.getByRole('button', { name: 'Zoom' }).click();
    const mark = page.getByRole('dialog').getByTestId('page-mark').first();
    const fittedWidth = (await mark.boundingBox()).width;

    const devTools = await page.context().newCDPSession(page);
    for (let spread = 30; spread <= 150; spread += 10) {
      const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 420 }));
      await devTools.send('Input.dispatchTouchEvent', {
        type: spread === 30 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await mark.boundingBox()).width).toBeGreaterThan(2 * fittedWidth);
  });
});
