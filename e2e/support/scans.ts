import path from 'node:path';

import { expect } from './fixtures';

// OCR on a busy machine, including the worker's first model load.
export const MARKING_TIMEOUT_MS = 90_000;

export function getSamplePath(fileName) {
  return path.join(__dirname, '../../dev/samples', fileName);
}

export const WORKSHEET_PHOTO = getSamplePath('maths-p3-ten-questions.jpg');
export const BLANK_WALL_PHOTO = getSamplePath('blank-wall.jpg');

/** Goes from a child's home to Capture. */
export async function openCapture(page, t) {
  await page.getByRole('button', { name: t('home.snap') }).click();
}

/** Adds `photos` (paths or Playwright file payloads) on Capture through the library picker. */
export async function pickPhotos(page, t, photos) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('capture.library') }).click();
  await (await fileChooser).setFiles(photos);
}

export async function submitPages(page, t) {
  await page.getByRole('button', { name: t('capture.submit'), exact: true }).click();
}

/** Submits `photos` from a child's home. Processing follows, then Result once they are marked. */
export async function submitPhotos(page, t, photos, subject = 'maths') {
  await openCapture(page, t);
  await page.getByRole('radio', { name: t(`common.subject.${subject}`) }).click();
  await pickPhotos(page, t, photos);
  await submitPages(page, t);
}

/** Waits for Result to show `score`, such as "8/10". */
export async function expectScore(page, score) {
  await expect(page.getByTestId('score-card')).toContainText(score, { timeout: MARKING_TIMEOUT_MS });
}

/** Chromium denies every permission that a grant leaves out. */
export async function denyCameraPermission(page) {
  await page.context().grantPermissions([]);
}
