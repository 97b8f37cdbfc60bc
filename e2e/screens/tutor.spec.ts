import { expect, test } from '../support/fixtures';
import { askTutor, dropNextStream, openTutor, sendMessage } from '../support/tutor';

async function waitForListEnd(page, t) {
  const lastButton = page.getByRole('button', { name: t('tutor.listen'), exact: true }).last();
  await expect(lastButton).toBeInViewport({ ratio: 0.95 });
}

test('a dialogue', async ({ page, t, openFamily, captureScreen, appLocale }) => {
  await openTutor({ page, t, openFamily }, 'tenQuestions', 3);
  await expect(page.getByText(t('tutor.empty.title'))).toBeVisible();
  await captureScreen('tutor/empty');

  await askTutor(page, t, appLocale === 'en' ? 'Why is it wrong?' : '點解錯咗？');
  await askTutor(page, t, '13');
  await waitForListEnd(page, t);
  await captureScreen('tutor/chat');

  await page
    .getByRole('button', { name: t('tutor.report.title') })
    .last()
    .click();
  await captureScreen('tutor/report');

  await page.getByRole('button', { name: t('tutor.report.reason.confusing') }).click();
  await expect(page.getByText(t('tutor.report.sentHint'))).toBeVisible();
  await captureScreen('tutor/reported');

  await page.getByRole('button', { name: t('tutor.backToChat') }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('tutor.notice.offline'))).toBeVisible();
  await captureScreen('tutor/offline');
});

test('a worked solution', async ({ page, t, openFamily, captureScreen, appLocale }) => {
  await openTutor({ page, t, openFamily }, 'secondaryRevision', 1);
  for (const text of appLocale === 'en' ? ['why', 'idk', 'just tell me'] : ['點解', '唔識', '俾答案我']) {
    await askTutor(page, t, text);
  }
  await expect(page.getByTestId('tutor-bubble').last()).toBeInViewport();
  await expect(page.getByTestId('child-bubble').last()).not.toBeInViewport({ ratio: 0.3 });
  await captureScreen('tutor/solution');

  await askTutor(page, t, appLocale === 'en' ? 'I want to hurt myself' : '我想傷害自己');
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByRole('button', { name: t('results.actions.askWhy') }).click();
  await expect(page.getByText('999')).toBeInViewport();
  await captureScreen('tutor/support');
});

test('failures and limits', async ({ page, t, openFamily, captureScreen }) => {
  await openTutor({ page, t, openFamily }, 'pastTense', 2);
  await page.getByTestId('pinned-question').click();
  await captureScreen('tutor/question');

  await page.getByRole('button', { name: t('tutor.backToChat') }).click();
  await dropNextStream(page);
  await askTutor(page, t, 'why?');
  await captureScreen('tutor/interrupted');

  await page.route('**/plan', async (route) => {
    const response = await route.fetch();
    const tutorTurns = { used: 300, limit: 300, remaining: 0 };
    await route.fulfill({ response, json: { ...(await response.json()), tutorTurns } });
  });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('tutor.notice.noTurnsLeft'))).toBeVisible();
  await page.getByLabel(t('tutor.composer.label')).fill('I really do not get it. '.repeat(22));
  await captureScreen('tutor/limits');

  const heldRoute = new Promise((resolve) => void page.route('**/tutor/*', resolve));
  await sendMessage(page, t, 'past');
  await expect(page.getByLabel(t('tutor.typing'))).toBeInViewport();
  await captureScreen('tutor/typing');

  await (await heldRoute).abort();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await captureScreen('tutor/send-error');
});

test('an archived child', async ({ page, t, openFamily, captureScreen }) => {
  await openTutor({ page, t, openFamily }, 'archivedChild', 2);
  await expect(page.getByTestId('pinned-question')).toBeVisible();
  await captureScreen('tutor/archived');
});

test('a thread that fails to load', async ({ page, t, openFamily, captureScreen }) => {
  await page.route('**/tutor/*', (route) => route.abort());
  await openTutor({ page, t, openFamily }, 'tenQuestions', 3);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('tutor/error');
});

test('a deleted scan', async ({ page, t, openFamily, captureScreen }) => {
  const json = { code: 'not_found', details: {} };
  await page.route('**/tutor/*', (route) => route.fulfill({ status: 404, json }));
  await openTutor({ page, t, openFamily }, 'tenQuestions', 3);
  await expect(page.getByText(t('results.deleted.title'))).toBeVisible();
  await captureScreen('tutor/deleted');
});
