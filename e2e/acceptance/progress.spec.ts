import { expect, test } from '../support/fixtures';
import { openParentArea } from '../support/parent';
import { openReports, submitCorrection } from '../support/progress';
import { openDemoResult, openQuestion } from '../support/results';
import { expectScore, submitPhotos, WORKSHEET_PHOTO } from '../support/scans';
import { leaveHomeForParentArea } from '../support/settings';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Goes from a screen opened on Reports to Amy's home. */
async function returnToChildHome(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Done');
  await pressButton(page, /Amy/);
}

test('check 10: the report shows its charts after the third marked scan', async ({ page, t, openFamily }) => {
  await openReports({ page, t, openFamily }, 'two-scans');
  await expect(page.getByText('Not enough data yet')).toBeVisible();
  await expect(page.getByText(/1 more marked scan /)).toBeVisible();

  await pressButton(page, 'Done');
  await pressButton(page, /Amy/);
  await submitPhotos(page, t, WORKSHEET_PHOTO);
  await expectScore(page, '8/10');
  await pressButton(page, 'Back');
  await pressButton(page, 'Switch profile');
  await openParentArea(page, t, 'Reports');

  await expect(page.getByTestId('trend-chart')).toHaveAccessibleName(/Maths: from 20% to 80%/);
  await expect(page.getByTestId('weakest-topics')).toContainText('Subtraction with borrowing');
  await expect(page.getByText('Not enough data yet')).toHaveCount(0);
});

test('fixing the mistakes of a result is celebrated and keeps its score', async ({ page, t, openFamily }) => {
  await openDemoResult({ page, t, openFamily }, 'tenQuestions');
  await pressButton(page, 'Fix my mistakes');
  await expect(page.getByTestId('earlier-answer')).toHaveText('73');

  await submitCorrection(page, t, '84');
  await expect(page.getByText('Not yet. Have another go!')).toBeVisible();
  await submitCorrection(page, t, '83');
  await pressButton(page, 'Next');
  await submitCorrection(page, t, '34');
  await pressButton(page, 'Finish');
  await expect(page.getByRole('heading', { name: 'All fixed!' })).toBeVisible();

  await pressButton(page, 'Done');
  await expectScore(page, '8/10');
  await expect(page.getByRole('button', { name: 'Snap more homework' })).toBeVisible();
});

test('the report opens with the last active child in view', async ({ page, t, openFamily }) => {
  await openFamily('marking', '晴晴');

  await leaveHomeForParentArea(page, t, 'Reports');

  await expect(page.getByRole('radio', { name: '晴晴', checked: true })).toBeInViewport({ ratio: 1 });
});

test('a corrected mistake leaves the mistake book', async ({ page, t, openFamily }) => {
  await openFamily('two-scans', 'Amy');
  await page.getByRole('tab', { name: 'Mistakes' }).click();
  const card = page.getByTestId('mistake-card').filter({ hasText: 'Question 1' });

  await card.click();
  await submitCorrection(page, t, '34');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Done');

  await expect(page.getByRole('heading', { name: '3 mistakes to fix' })).toBeVisible();
  await expect(card).toHaveCount(0);
});

test('a parent’s verdict changes the score and is named on the question', async ({ page, t, openFamily }) => {
  await openReports({ page, t, openFamily }, 'pro');
  await pressButton(page, 'To review 4');

  const card = page.getByTestId('review-card').filter({ hasText: 'My answer is right' });
  await card.getByRole('button', { name: 'Right' }).click();
  await expect(card).toHaveCount(0);

  await returnToChildHome(page);
  const mathsRows = page.getByTestId('scan-row').filter({ hasText: 'Maths' });
  await mathsRows.nth(1).click();
  await expectScore(page, '10/12');
  await openQuestion(page, t, 5);
  await expect(page.getByText('Marked by a parent')).toBeVisible();
});

test('deleting a scan removes it from the history and the mistake book', async ({ page, t, openFamily }) => {
  await openReports({ page, t, openFamily }, 'two-scans');
  await pressButton(page, 'Manage homework');

  await page.getByTestId('scan-overview').filter({ hasText: '1/5' }).getByRole('button').click();
  await pressButton(page, 'Delete homework');
  await expect(page.getByTestId('scan-overview')).toHaveCount(1);

  await returnToChildHome(page);
  await expect(page.getByTestId('scan-row')).toHaveCount(1);
  await page.getByRole('tab', { name: 'Mistakes' }).click();
  await expect(page.getByText('Nothing to fix')).toBeVisible();
});

test('the report makes a worksheet on the weakest topics', async ({ page, t, openFamily }) => {
  await openReports({ page, t, openFamily }, 'pro');
  await page.getByRole('radio', { name: 'Ben' }).click();

  await pressButton(page, 'Make a worksheet');
  await page.getByRole('dialog').getByRole('radio', { name: 'Maths' }).click();
  await pressButton(page, 'Make it');

  await expect(page.getByRole('heading', { name: /Directed numbers/ }).first()).toBeVisible();
});
