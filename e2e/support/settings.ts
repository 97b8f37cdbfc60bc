import { expect } from './fixtures';
import { openParentArea } from './parent';
import { submitPhotos, WORKSHEET_PHOTO } from './scans';

export function getSheetButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** Goes from a child's home to a parent tab. */
export async function leaveHomeForParentArea(page, t, tabName) {
  await page.getByRole('button', { name: t('home.switchProfile') }).click();
  await openParentArea(page, t, tabName);
}

/** Submits a photo while offline, and returns to the child's home. */
export async function queueScan(page, t) {
  await submitPhotos(page, t, [WORKSHEET_PHOTO]);
  await expect(page.getByRole('heading', { name: t('capture.stage.queued.title') })).toBeVisible();
  await page.getByRole('button', { name: t('common.close') }).click();
}

/** Goes from Settings to the receipt of a deletion request. */
export async function requestDeletion(page, t) {
  await page.getByRole('button', { name: t('settings.delete.title') }).click();
  await page.getByRole('heading', { name: t('settings.delete.screenTitle') }).waitFor();
  await page.getByRole('button', { name: t('settings.delete.title') }).click();
  await getSheetButton(page, t('settings.delete.confirm')).click();
}

/** Returns each stored key with its value, and each stored file's path. */
export function listStoredData(page) {
  return page.evaluate(async () => {
    const files = await (await caches.open('documents')).keys();
    return [...Object.entries(localStorage).map((entry) => entry.join('=')), ...files.map(({ url }) => url)];
  });
}

/** Waits for the stored query cache, which is written at most once a second, to contain `text`. */
export function waitForStoredCache(page, account, text) {
  return page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [`leklek.${account.id}.queries`, text],
  );
}
