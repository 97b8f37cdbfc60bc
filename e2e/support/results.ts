import { expect } from './fixtures';

// The scans of the `marking` demo family, newest first.
const SCAN_NAMES_BY_CHILD = {
  Amy: [
    'tenQuestions',
    'pastTense',
    'measureWords',
    'doubtfulReadings',
    'severalPages',
    'allCorrect',
    'lowScore',
    'ninetyQuestions',
    'nothingAnswered',
    'nothingMarked',
    'doubtfulPlurals',
  ],
  Ethan: ['secondaryRevision', 'doubtfulAlgebra'],
  晴晴: ['archivedChild'],
};

/** Opens the `marking` family and returns the list row of the scan `scanName`, with the family's API client. */
export async function findDemoScan({ page, t, openFamily }, scanName) {
  const [childName, scanNames] = Object.entries(SCAN_NAMES_BY_CHILD).find(([, names]) =>
    names.includes(scanName),
  );
  const family = await openFamily('marking', childName);
  const rows = page.getByTestId('scan-row').filter({ visible: true });
  if (childName === 'Amy') {
    await page.getByRole('button', { name: t('home.seeAll') }).click();
    await expect(page.getByRole('heading', { name: t('home.history.title') })).toBeVisible();
  }
  // The list is virtualised, so a row exists only once the one before it is in view.
  for (let index = 0; index < scanNames.indexOf(scanName); index++) {
    await rows.nth(index).scrollIntoViewIfNeeded();
  }
  return { ...family, row: rows.nth(scanNames.indexOf(scanName)) };
}

export async function openDemoResult(fixtures, scanName) {
  const { row, ...family } = await findDemoScan(fixtures, scanName);
  await row.click();
  await expect(fixtures.page.getByTestId('page-mark').first()).toBeVisible();
  return family;
}

/** Goes from Result to a question on the page that it shows. */
export async function openQuestion(page, t, number) {
  await page
    .getByTestId('page-mark')
    .nth(number - 1)
    .click();
  await expect(page.getByAltText(t('results.photo.crop'))).toBeVisible();
}
