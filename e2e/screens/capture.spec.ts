import { takePhoto, test } from '../support/fakeCamera';
import { expect } from '../support/fixtures';
import { denyCameraPermission, getSamplePath, openCapture, pickPhotos } from '../support/scans';

const OVERSIZED_PHOTO = { name: 'large.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(11 * 1024 * 1024) };

test('camera and pages', async ({ page, t, openFamily, captureScreen }) => {
  await page.context().grantPermissions(['camera']);
  await openFamily('basic', 'Amy');
  await openCapture(page, t);
  await page.getByRole('button', { name: t('capture.torchOn') }).click();
  await captureScreen('capture/camera');

  await takePhoto(page, t);
  await page.getByRole('button', { name: t('capture.page.open', { pageNumber: 1 }) }).click();
  await captureScreen('capture/page-preview');

  await page.getByRole('button', { name: t('capture.page.keep') }).click();
  await pickPhotos(page, t, [OVERSIZED_PHOTO]);
  await expect(page.getByText(t('capture.error.tooLarge'))).toBeVisible();
  await captureScreen('capture/too-large');

  await pickPhotos(page, t, Array(3).fill(getSamplePath('maths-p5-fractions.jpg')));
  await expect(page.getByText(t('capture.hint.full'))).toBeVisible();
  await captureScreen('capture/four-pages');

  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await expect(page.getByText(t('capture.discard.message'))).toBeVisible();
  await captureScreen('capture/discard');
});

test('camera permission and failure', async ({ page, t, openFamily, captureScreen }) => {
  await openFamily('basic', 'Amy');
  await openCapture(page, t);
  await expect(page.getByText(t('capture.camera.undetermined.title'))).toBeVisible();
  await captureScreen('capture/permission-request');

  await denyCameraPermission(page);
  await page.getByRole('button', { name: t('capture.camera.undetermined.action') }).click();
  await expect(page.getByText(t('capture.camera.denied.title'))).toBeVisible();
  await captureScreen('capture/permission-denied');

  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('in use', 'NotReadableError'));
  });
  await openCapture(page, t);
  await expect(page.getByText(t('capture.camera.failed.title'))).toBeVisible();
  await captureScreen('capture/camera-failed');
});
