import { expect } from './fixtures';
import { openDemoResult, openQuestion } from './results';

/** Opens the chat about a question of the `marking` demo family, and returns the family. */
export async function openTutor(fixtures, scanName, questionNumber) {
  const { page, t } = fixtures;
  const family = await openDemoResult(fixtures, scanName);
  await openQuestion(page, t, questionNumber);
  await page.getByRole('button', { name: t('results.actions.askWhy') }).click();
  await expect(page.getByRole('heading', { name: t('tutor.title') })).toBeVisible();
  return family;
}

export async function sendMessage(page, t, text) {
  await page.getByLabel(t('tutor.composer.label')).fill(text);
  await page.getByRole('button', { name: t('tutor.composer.send'), exact: true }).click();
}

/** Sends `text`, waits for the whole reply and returns its bubble. */
export async function askTutor(page, t, text) {
  const response = page.waitForResponse((response) => response.request().method() === 'POST');
  await sendMessage(page, t, text);
  await response;
  await expect(page.getByLabel(t('tutor.typing'))).toBeHidden();
  return page.getByTestId('tutor-bubble').last();
}

/** Lets the next reply through only as far as its first text. */
export async function dropNextStream(page) {
  await page.route(
    '**/tutor/*',
    async (route) => {
      const response = await route.fetch();
      const [startEvent, textEvent] = (await response.text()).split('\r\n\r\n');
      await route.fulfill({ response, body: `${startEvent}\n\n${textEvent}\n\n` });
    },
    { times: 1 },
  );
}
