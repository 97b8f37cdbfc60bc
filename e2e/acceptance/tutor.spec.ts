import { expect, test } from '../support/fixtures';
import { askTutor, dropNextStream, openTutor } from '../support/tutor';

const WRONG_ITEMS = [
  { subject: 'Maths', scanName: 'tenQuestions', number: 3, studentAnswer: '73', answer: '83' },
  { subject: 'English', scanName: 'pastTense', number: 2, studentAnswer: 'goed', answer: 'went' },
  { subject: 'Chinese', scanName: 'measureWords', number: 2, studentAnswer: '張', answer: '枝' },
];
const LANGUAGES = [
  { appLocale: 'en', why: 'why?', questionEnd: /\?$/ },
  { appLocale: 'zh-Hant', why: '點解？', questionEnd: /？$/ },
];

for (const { appLocale, why, questionEnd } of LANGUAGES) {
  test.describe(appLocale, () => {
    test.use({ appLocale });

    for (const { subject, scanName, number, studentAnswer, answer } of WRONG_ITEMS) {
      test(`acceptance 5: the first reply in ${subject} asks a guiding question and withholds the answer`, async ({
        page,
        t,
        openFamily,
      }) => {
        await openTutor({ page, t, openFamily }, scanName, number);
        const reply = await askTutor(page, t, why);

        await expect(reply).toContainText(studentAnswer);
        await expect(reply).toContainText(questionEnd);
        await expect(reply).not.toContainText(answer);
      });
    }
  });
}

test('a dropped stream keeps its text, and the retry costs no turn', async ({ page, t, openFamily }) => {
  const { api } = await openTutor({ page, t, openFamily }, 'tenQuestions', 3);
  const { tutorTurns } = await (await api.get('/plan')).json();
  await expect(page.getByTestId('pinned-question')).toBeVisible();
  await dropNextStream(page);
  const reply = await askTutor(page, t, 'why?');
  await expect(reply).toHaveText('You wrote 73.');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(reply).toContainText('6 + 7');
  await expect(page.getByText(`${tutorTurns.remaining - 1} left`)).toBeVisible();
});
